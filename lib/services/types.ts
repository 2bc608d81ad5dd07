import type { ComponentType, Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Dates are `YYYY-MM-DD`, with no time zone. */
export interface DatePickerOptions {
  title: string;
  value: string;
  minDate?: string;
  maxDate?: string;
}

/** Times are `HH:mm`, with no time zone. */
export interface TimePickerOptions {
  title: string;
  value: string;
  minuteInterval?: 1 | 5 | 10 | 15 | 30;
}

/** Both methods resolve to null when the picker is dismissed. */
export interface DateTimePicker {
  pickDate(options: DatePickerOptions): Promise<string | null>;
  pickTime(options: TimePickerOptions): Promise<string | null>;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
}

export interface RemoteFile {
  url: string;
  fileName: string;
  mimeType: string;
  headers?: Record<string, string>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Downloads the file and opens the share sheet. Rejects when the download fails. */
  shareFile(file: RemoteFile): Promise<void>;
}

export interface Printing {
  /** Downloads the PDF and opens the print dialog. Rejects when the download fails. */
  printPdf(file: Omit<RemoteFile, "mimeType">): Promise<void>;
}

export interface Links {
  /** Opens a web page or PDF in the in-app browser. */
  openInBrowser(url: string): Promise<void>;
  /** Hands a `tel:`, `sms:`, `mailto:` or map URL to the app that handles it. */
  openExternally(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface LocalNotification {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Calls `listener` with the data of a tapped notification. Returns the unsubscribe function. */
  addPressListener(listener: (data: LocalNotification["data"]) => void): () => void;
}

export interface FileStorage {
  /** Opens a local URI, such as an image picker's result, as a body for `FormData`. */
  readFile(uri: string): Promise<Blob>;
  /** Copies a local URI to storage that the system never purges. Returns the copy's key. */
  storeFile(uri: string): Promise<string>;
  /** Returns a local URI for a stored file. It is valid until the app restarts. */
  getStoredFileUri(fileKey: string): Promise<string>;
  deleteStoredFile(fileKey: string): Promise<void>;
}

/** Everything that only a phone provides. The entry point passes an implementation to `<App>`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  dateTimePicker: DateTimePicker;
  dialogs: Dialogs;
  sharing: Sharing;
  printing: Printing;
  links: Links;
  notifications: LocalNotifications;
  files: FileStorage;
  /** The text input to use inside a bottom sheet. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** Rendered once above the app, for the services that draw their own views. */
  Overlay: ComponentType;
}
