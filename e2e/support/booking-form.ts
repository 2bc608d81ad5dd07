import type { Locator, Page } from "@playwright/test";

import { getButton } from "./app";
import { pickTime } from "./stand-ins";

export function getFleetTile(page: Page, name: string): Locator {
  return page.getByRole("checkbox", { name: new RegExp(`^${name},`) });
}

/** Opens the form from Today. Its customer field then has the focus. */
export async function openBookingForm(page: Page): Promise<void> {
  await getButton(page, "New booking").click();
  await page.getByRole("searchbox", { name: "Customer" }).and(page.locator(":focus")).waitFor();
}

/** Two fields are typed into, but only one tap is needed. */
export async function enterNewCustomer(page: Page, name: string, phone: string): Promise<void> {
  await page.keyboard.type(name);
  await getButton(page, `New customer, ${name}`).click();
  await page.getByRole("textbox", { name: "Phone" }).and(page.locator(":focus")).waitFor();
  await page.keyboard.type(phone);
}

/** `time` is `HH:mm`. */
export async function chooseStart(
  page: Page,
  day: "Today" | "Tomorrow",
  time: string,
): Promise<void> {
  await getButton(page, day).click();
  await getButton(page, "Other start time").click();
  await pickTime(page, time);
}

/** Saves the form and waits for Booking detail. */
export async function saveBooking(page: Page): Promise<void> {
  await getButton(page, "Save booking").click();
  await page.getByRole("heading", { name: /^Booking #\d+$/ }).waitFor();
}
