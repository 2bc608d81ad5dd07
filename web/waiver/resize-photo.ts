import { calculateUploadSize, PHOTO_JPEG_QUALITY } from "../../lib/photo-size";
import type { IdPhoto } from "../../lib/waivers/signing-state";

/** Returns an upright JPEG at upload size. Rejects if the browser cannot decode `file`. */
export async function resizePhoto(file: File): Promise<IdPhoto> {
  const bitmap = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement("canvas"), calculateUploadSize(bitmap));
  const context = canvas.getContext("2d", { alpha: false });
  if (!context) throw new Error("The canvas has no 2d context");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", PHOTO_JPEG_QUALITY),
  );
  if (!blob) throw new Error(`Encoding failed for width=${canvas.width} height=${canvas.height}`);
  return { uri: URL.createObjectURL(blob), readFile: async () => blob };
}
