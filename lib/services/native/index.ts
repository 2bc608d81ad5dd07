import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import * as SecureStore from "expo-secure-store";
import * as WebBrowser from "expo-web-browser";
import { Linking } from "react-native";

import type { DeviceServices } from "../types";
import { dateTimePicker, IosPickerOverlay } from "./date-time-picker";
import { dialogs } from "./dialogs";
import { files, printing, sharing } from "./files";
import { notifications } from "./notifications";

export const nativeServices: DeviceServices = {
  tokenStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  links: {
    async openInBrowser(url) {
      await WebBrowser.openBrowserAsync(url);
    },
    openExternally: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  },
  dateTimePicker,
  dialogs,
  sharing,
  printing,
  notifications,
  files,
  // The library types its ref as the gesture handler's wrapper, but forwards it to a TextInput.
  SheetTextInput: BottomSheetTextInput as DeviceServices["SheetTextInput"],
  Overlay: IosPickerOverlay,
};
