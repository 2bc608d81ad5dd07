import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "More" }).click();
  await getButton(page, /^Settings/).click();
}

/** Opens the row of Settings whose label starts with `title`. */
export async function openSetting(page: Page, title: string): Promise<void> {
  await openSettings(page);
  await getButton(page, new RegExp(`^${title}`)).click();
}
