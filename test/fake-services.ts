import { TextInput } from "react-native";

import type { DeviceServices } from "@/lib/services";

export type FakeServices = jest.MockedObjectDeep<DeviceServices>;

/** Every method is a `jest.fn`. Dialogs confirm and pickers are dismissed unless overridden. */
export function createFakeServices(): FakeServices {
  const tokens = new Map<string, string>();
  const createAsyncMock = () => jest.fn(async () => {});
  const services: DeviceServices = {
    tokenStorage: {
      getItem: jest.fn(async (key) => tokens.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void tokens.set(key, value)),
      removeItem: jest.fn(async (key) => void tokens.delete(key)),
    },
    dateTimePicker: { pickDate: jest.fn(async () => null), pickTime: jest.fn(async () => null) },
    dialogs: { confirm: jest.fn(async () => true) },
    sharing: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    printing: { printPdf: createAsyncMock() },
    links: {
      openInBrowser: createAsyncMock(),
      openExternally: createAsyncMock(),
      openAppSettings: createAsyncMock(),
    },
    notifications: {
      getPermission: jest.fn(async () => "undetermined"),
      requestPermission: jest.fn(async () => "granted"),
      showNotification: createAsyncMock(),
      dismissAll: createAsyncMock(),
      addPressListener: jest.fn(() => () => {}),
    },
    files: {
      readFile: jest.fn(async (uri) => new Blob([uri], { type: "image/jpeg" })),
      storeFile: jest.fn(async (uri) => `stored-${uri.split("/").pop()}`),
      getStoredFileUri: jest.fn(async (fileKey) => `file:///documents/${fileKey}`),
      deleteStoredFile: createAsyncMock(),
    },
    SheetTextInput: TextInput,
    Overlay: () => null,
  };
  return jest.mocked(services);
}
