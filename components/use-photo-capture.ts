import { useRef, useState } from "react";

import { pickPhoto, resizePhoto, type PhotoSource } from "@/lib/photos";

import { showToast } from "./ui";

interface PhotoCapture {
  /** Resolves to a local URI, or null if cancelled or unreadable. It never rejects. */
  capturePhoto: (source?: PhotoSource) => Promise<string | null>;
  /** True from the choice of a photo until it is resized. */
  isProcessing: boolean;
}

/** `keepsTransparency` saves a PNG, as a logo needs; the default is a JPEG. */
export function usePhotoCapture({ keepsTransparency = false } = {}): PhotoCapture {
  const [isProcessing, setIsProcessing] = useState(false);
  const isCapturing = useRef(false);

  async function capturePhoto(source: PhotoSource = "camera"): Promise<string | null> {
    // A double tap would launch a second picker, which the system refuses.
    if (isCapturing.current) return null;
    isCapturing.current = true;
    try {
      const uri = await pickPhoto(source);
      if (!uri) return null;
      setIsProcessing(true);
      return await resizePhoto(uri, keepsTransparency);
    } catch {
      showToast({ tone: "error", message: "That photo couldn’t be opened. Try another one." });
      return null;
    } finally {
      isCapturing.current = false;
      setIsProcessing(false);
    }
  }

  return { capturePhoto, isProcessing };
}
