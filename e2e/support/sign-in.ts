import type { Page } from "@playwright/test";

import { readSignInCode } from "./api";
import { openSettings } from "./app";
import { confirmDialog } from "./stand-ins";

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
}

export async function signInThroughApp(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  const codeInput = page.getByLabel("6-digit code");
  await codeInput.waitFor();
  await codeInput.fill(await readSignInCode(email));
}

export async function signOutThroughApp(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole("button", { name: "Sign out" }).click();
  await confirmDialog(page, "Sign out");
  await page.getByLabel("Email address").waitFor();
}
