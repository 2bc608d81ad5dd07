const MAX_PHOTO_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is uploaded. A small photo is never enlarged. */
export function calculateUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
