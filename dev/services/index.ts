import { TextInput } from "react-native";

import type { DeviceServices } from "@/lib/services";

import { DialogOverlay, dateTimePicker, dialogs } from "./dialogs";
import { files } from "./files";
import { links, notifications, printing, sharing } from "./system-apps";

export const previewServices: DeviceServices = {
  tokenStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  dateTimePicker,
  dialogs,
  sharing,
  printing,
  links,
  notifications,
  files,
  SheetTextInput: TextInput,
  Overlay: DialogOverlay,
};
