import type { Page } from "@playwright/test";

import { getButton } from "./support/app";
import { chooseStart, getFleetTile, saveBooking } from "./support/booking-form";
import type { TestBusiness } from "./support/business";
import { expect, test } from "./support/fixtures";
import { confirmDialog } from "./support/stand-ins";

/** Books Spark 1 for Elena Sousa tomorrow from 10:00 to 11:00, for 55.00. */
async function createTomorrowBooking(business: TestBusiness) {
  const jetSki = await business.createFleetItem();
  return business.createBooking({
    startsAt: business.getTimeToday("10:00", 1),
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 60 }],
  });
}

async function openBySearch(page: Page, search: string): Promise<void> {
  await getButton(page, "Search bookings").click();
  await page.getByRole("searchbox").fill(search);
  await getButton(page, /^Elena Sousa, #/).click();
}

async function chooseAction(page: Page, label: string): Promise<void> {
  await getButton(page, "More actions").click();
  await page.getByRole("dialog").getByRole("button", { name: label, exact: true }).click();
}

test("extends a booking after showing the price difference, and logs who did", async ({
  page,
  business,
  openApp,
}) => {
  const booking = await createTomorrowBooking(business);
  await openApp();
  await openBySearch(page, `#${booking.number}`);

  await chooseAction(page, "Extend");
  await expect(page.getByText("+$27.50")).toBeVisible();
  await getButton(page, "Extend by 30 min").click();

  await expect(page.getByRole("group", { name: "10:00 – 11:30 AM, 1 h 30 min" })).toBeVisible();
  await chooseAction(page, "History");
  await expect(page.getByText("Spark 1 length: 1 h → 1 h 30 min")).toBeVisible();
  await expect(page.getByText(/^Dana Reyes · /).filter({ visible: true })).toHaveCount(2);
});

test("swaps a reserved craft and keeps its price", async ({ page, business, openApp }) => {
  const booking = await createTomorrowBooking(business);
  await business.createFleetItem({ name: "VX Cruiser", hourlyPrice: "120" });
  await openApp();
  await openBySearch(page, "555-0142");

  await getButton(page, "Swap Spark 1").click();
  await getButton(page, /^VX Cruiser/).click();
  await getButton(page, "Swap craft").click();

  await expect(getButton(page, "Swap VX Cruiser")).toBeVisible();
  expect((await business.readBooking(booking.id)).total).toBe("55.00");
});

test("moves a booking over its own time", async ({ page, business, openApp }) => {
  await createTomorrowBooking(business);
  await openApp();
  await openBySearch(page, "sousa");

  await chooseAction(page, "Edit booking");
  await expect(getFleetTile(page, "Spark 1")).toBeChecked();
  await chooseStart(page, "Tomorrow", "10:15");
  await saveBooking(page);

  await expect(page.getByRole("group", { name: "10:15 – 11:15 AM, 1 h" })).toBeVisible();
});

test("cancels with a fee and leaves the rest of the payment as credit", async ({
  page,
  business,
  openApp,
}) => {
  const booking = await createTomorrowBooking(business);
  await business.recordPayment(booking.id, "55");
  await openApp();
  await openBySearch(page, "elena");

  await chooseAction(page, "Cancel booking");
  await page.getByRole("textbox", { name: "Cancellation fee" }).fill("20,50");
  await page
    .getByRole("dialog", { name: "Cancel this booking?" })
    .getByRole("button", { name: "Cancel booking" })
    .click();

  await expect(page.getByText("Booking cancelled")).toBeVisible();
  expect(await business.readBooking(booking.id)).toMatchObject({
    status: "cancelled",
    total: "20.50",
    balance: "-34.50",
  });
});

test("deletes a booking without payments", async ({ page, business, openApp }) => {
  await createTomorrowBooking(business);
  await openApp();
  await openBySearch(page, "elena");

  await chooseAction(page, "Delete booking");
  await confirmDialog(page, "Delete");

  await expect(page.getByRole("heading", { name: "No bookings found" })).toBeVisible();
});
