import { useRef } from "react";

import { uploadMedia } from "@/lib/media";
import { useServices } from "@/lib/services";

/** Returns a function from a local URI to its media key. A retried save uploads nothing twice. */
export function useUploadMedia(): (uri: string) => Promise<string> {
  const { files } = useServices();
  const keysByUri = useRef(new Map<string, string>());

  return async (uri) => {
    const mediaKey = keysByUri.current.get(uri) ?? (await uploadMedia(await files.readFile(uri)));
    keysByUri.current.set(uri, mediaKey);
    return mediaKey;
  };
}
