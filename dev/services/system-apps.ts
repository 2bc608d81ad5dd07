import { showToast } from "@/components/ui";
import type {
  Links,
  LocalNotifications,
  NotificationPermission,
  Printing,
  RemoteFile,
  Sharing,
} from "@/lib/services";

import { recordDeviceCall } from "./device-calls";
import { dialogs } from "./dialogs";

const PERMISSION_STORAGE_KEY = "preview.notification-permission";

async function downloadFile({ url, fileName, headers }: Omit<RemoteFile, "mimeType">) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Download failed with status=${response.status}`);
  const anchor = document.createElement("a");
  anchor.href = URL.createObjectURL(await response.blob());
  anchor.download = fileName;
  anchor.click();
}

export const sharing: Sharing = {
  async shareText(text) {
    recordDeviceCall("shareText", text);
    const shouldCopy = await dialogs.confirm({
      title: "Share",
      message: text,
      confirmLabel: "Copy",
      cancelLabel: "Close",
    });
    if (shouldCopy) await navigator.clipboard.writeText(text);
  },
  async shareFile(file) {
    recordDeviceCall("shareFile", file.url);
    await downloadFile(file);
  },
};

export const printing: Printing = {
  async printPdf(file) {
    recordDeviceCall("printPdf", file.url);
    await downloadFile(file);
  },
};

export const links: Links = {
  async openInBrowser(url) {
    recordDeviceCall("openInBrowser", url);
    window.open(url, "_blank", "noopener");
  },
  async openExternally(url) {
    recordDeviceCall("openExternally", url);
    showToast({ tone: "info", message: `On a phone this opens ${url}` });
  },
  async openAppSettings() {
    localStorage.removeItem(PERMISSION_STORAGE_KEY);
    showToast({ tone: "info", message: "On a phone this opens Settings" });
  },
};

const pressListeners = new Set<Parameters<LocalNotifications["addPressListener"]>[0]>();

export const notifications: LocalNotifications = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_STORAGE_KEY) as NotificationPermission) ?? "undetermined",
  async requestPermission() {
    const isAllowed = await dialogs.confirm({
      title: "Allow Slipway to send you notifications?",
      confirmLabel: "Allow",
      cancelLabel: "Don’t allow",
    });
    localStorage.setItem(PERMISSION_STORAGE_KEY, isAllowed ? "granted" : "denied");
    return notifications.getPermission();
  },
  async showNotification({ title, body, data }) {
    recordDeviceCall("showNotification", title);
    showToast({
      tone: "info",
      message: `${title}\n${body}`,
      action: { label: "Open", onPress: () => pressListeners.forEach((notify) => notify(data)) },
    });
  },
  dismissAll: async () => {},
  addPressListener(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
