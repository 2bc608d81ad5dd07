import type { Page } from "@playwright/test";

import type { DeviceCall } from "@/dev/services/device-calls";

/** Presses a button of the open confirmation dialog. */
export async function confirmDialog(page: Page, buttonLabel: string): Promise<void> {
  const dialog = page.getByRole("alertdialog");
  await dialog.getByRole("button", { name: buttonLabel, exact: true }).click();
}

/** Answers the open date picker with a `YYYY-MM-DD` date. */
export async function pickDate(page: Page, date: string): Promise<void> {
  await page.getByRole("alertdialog").getByLabel("Date", { exact: true }).fill(date);
  await confirmDialog(page, "Done");
}

/** Answers the open time picker with an `HH:mm` time. */
export async function pickTime(page: Page, time: string): Promise<void> {
  await page.getByRole("alertdialog").getByLabel("Time", { exact: true }).fill(time);
  await confirmDialog(page, "Done");
}

/** Lists what the app shared, printed, opened or showed as a notification since it loaded. */
export function getDeviceCalls(page: Page): Promise<DeviceCall[]> {
  return page.evaluate(() => window.deviceCalls ?? []);
}
