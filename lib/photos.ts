import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { calculateUploadSize, PHOTO_JPEG_QUALITY } from "./photo-size";

export type PhotoSource = "camera" | "library";

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"] };

/** Resolves to the chosen image's URI, or null if cancelled. A denied camera opens the library. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const canUseCamera =
    source === "camera" && (await ImagePicker.requestCameraPermissionsAsync()).granted;
  const { assets } = await (canUseCamera
    ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
    : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  return assets?.[0]?.uri ?? null;
}

/** Resolves to the URI of an upright copy at upload size. */
export async function resizePhoto(uri: string, keepsTransparency: boolean): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own dimensions can be zero, or precede the EXIF rotation.
  const original = await context.renderAsync();
  const resized = await context.resize(calculateUploadSize(original)).renderAsync();
  const result = await resized.saveAsync({
    format: keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
  });
  // A full-size bitmap takes tens of megabytes of native memory until it is released.
  for (const sharedObject of [original, resized, context]) sharedObject.release();
  return result.uri;
}
