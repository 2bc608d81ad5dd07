import * as ImagePicker from "expo-image-picker";

import { calculateUploadSize } from "./photo-size";
import { pickPhoto } from "./photos";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: "camera.jpg" }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: "library.jpg" }] })),
}));

test.each([
  [true, "camera.jpg"],
  [false, "library.jpg"],
])("with camera permission granted=%s the photo is %s", async (granted, expectedUri) => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as ImagePicker.CameraPermissionResponse);
  expect(await pickPhoto("camera")).toBe(expectedUri);
});

test("a cancelled picker gives no photo", async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPhoto("library")).toBeNull();
});

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [640, 480, 640, 480],
])("a %i × %i photo is uploaded at %i × %i", (width, height, expectedWidth, expectedHeight) => {
  expect(calculateUploadSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
