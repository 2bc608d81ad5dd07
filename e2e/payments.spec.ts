import type { Page } from "@playwright/test";

import { getButton } from "./support/app";
import type { TestBusiness } from "./support/business";
import { SERVER_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { confirmDialog } from "./support/stand-ins";
import { createSigningDriver } from "./support/waivers";

/** A booking of 110.00, with `paidAmount` already paid in cash. */
async function createBooking(business: TestBusiness, paidAmount?: string) {
  const jetSki = await business.createFleetItem();
  const { id } = await business.createBooking({
    startsAt: business.getTimeToday("21:00"),
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 120 }],
  });
  if (paidAmount) await business.recordPayment(id, paidAmount);
  return () => business.readBooking(id);
}

async function openPaymentForm(page: Page) {
  await getButton(page, /Elena Sousa/).click();
  await getButton(page, "Record payment").click();
}

test("a declined card says why, and another card then pays", async ({
  page,
  business,
  openApp,
}) => {
  const readBooking = await createBooking(business);
  const { fillCard } = createSigningDriver(page);
  await openApp();
  await openPaymentForm(page);
  await page.getByRole("radio", { name: "Card" }).click();
  await getButton(page, "Charge card").click();
  await fillCard("4000000000009995");
  await getButton(page, "Charge $110.00").click();
  await expect(page.getByText("This card has insufficient funds")).toBeVisible();
  await fillCard();
  await getButton(page, "Charge $110.00").click();

  await expect(page.getByText("Paid · Visa •••• 4242")).toBeVisible();
  expect((await readBooking()).payments.map(({ status }) => status)).toEqual([
    "failed",
    "succeeded",
  ]);
});

test("a payment whose response is lost is recorded once", async ({ page, business, openApp }) => {
  const readBooking = await createBooking(business);
  await openApp();
  await page.route(
    `${SERVER_URL}/bookings/*/payments`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openPaymentForm(page);
  const retryResponse = page.waitForResponse("**/payments");
  await getButton(page, "Record $110.00").click();
  await retryResponse;

  expect((await readBooking()).payments).toHaveLength(1);
});

test("an owner refunds an overpayment", async ({ page, business, openApp }) => {
  const readBooking = await createBooking(business, "130");
  await openApp();
  await getButton(page, /Elena Sousa/).click();
  await expect(page.getByText("Credit", { exact: true })).toBeVisible();
  await getButton(page, /^Paid · Cash/).click();
  await getButton(page, /^Refund/).click();
  await getButton(page, "Refund $20.00").click();
  await confirmDialog(page, "Refund");

  await expect(page.getByText("Refund · Cash")).toBeVisible();
  expect((await readBooking()).balance).toBe("0.00");
});

test("a mistyped payment is voided", async ({ page, business, openApp }) => {
  const readBooking = await createBooking(business, "1100");
  await openApp();
  await getButton(page, /Elena Sousa/).click();
  await getButton(page, /^Paid · Cash/).click();
  await getButton(page, /^Void/).click();
  await page.getByRole("textbox", { name: "Reason" }).fill("One zero too many");
  await getButton(page, "Void payment").click();

  await expect(page.getByText("Voided", { exact: true })).toBeVisible();
  expect((await readBooking()).balance).toBe("110.00");
});
