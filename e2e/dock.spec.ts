import type { Page } from "@playwright/test";

import { unwrapResponse } from "./support/api";
import { getButton } from "./support/app";
import { getFleetTile, openBookingForm, saveBooking } from "./support/booking-form";
import type { TestBusiness } from "./support/business";
import { expect, test } from "./support/fixtures";
import { confirmDialog } from "./support/stand-ins";
import { PHOTO_PATH, signWaiverByApi, signWaiverOnDevice } from "./support/waivers";

// Booking 4, opening the waiver 1, signing 9, payment 2 and check-out 1.
const MAX_WALK_UP_TO_WATER_TAP_COUNT = 17;

/** A one-hour rental that is out with a full tank, two vests and a card on file. */
async function createOutBooking(business: TestBusiness) {
  const jetSki = await business.createFleetItem();
  const booking = await business.createBooking({
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 60 }],
  });
  await signWaiverByApi(business, booking);
  await unwrapResponse(
    business.api.POST("/booking-lines/{id}/inspections", {
      params: { path: { id: booking.lines[0]!.id } },
      body: { phase: "out", fuelPct: 100, vestCount: 2 },
    }),
  );
  return () => business.readBooking(booking.id);
}

async function openCheckIn(page: Page) {
  await getButton(page, /Elena Sousa/).click();
  await getButton(page, "Check in Spark 1").click();
}

test("a vest shortfall completes the booking and flags it", async ({ page, business, openApp }) => {
  const readBooking = await createOutBooking(business);
  await openApp();
  await openCheckIn(page);
  await page.getByRole("radio", { name: "½ tank" }).click();
  await getButton(page, "Decrease Life vests returned").click();
  await getButton(page, "Check in").click();

  await expect(page.getByText("Needs your review")).toBeVisible();
  expect(await readBooking()).toMatchObject({ status: "completed", reviewFlag: true });
});

test("missing fuel is charged at the owner's rate", async ({ page, business, openApp }) => {
  await unwrapResponse(business.api.PATCH("/business", { body: { fuelQuarterFee: "15" } }));
  const readBooking = await createOutBooking(business);
  await openApp();
  await openCheckIn(page);
  await page.getByRole("radio", { name: "½ tank" }).click();
  await getButton(page, "Check in").click();
  await getButton(page, "Add $30.00").click();

  await expect(page.getByText("Added to the balance")).toBeVisible();
  expect((await readBooking()).total).toBe("88.00");
});

test("an owner bills photographed damage to the card on file", async ({
  page,
  business,
  openApp,
}) => {
  const readBooking = await createOutBooking(business);
  await openApp();
  await openCheckIn(page);
  await page.getByRole("switch", { name: "Damage" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Take a photo").click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await getButton(page, "Remove photo 1").waitFor();
  await getButton(page, "Check in").click();
  await getButton(page, "Check-in photo 1").waitFor();

  await getButton(page, "Bill damage").click();
  await page.getByRole("textbox", { name: "Amount" }).fill("100");
  await page.getByRole("textbox", { name: "Reason" }).fill("Cracked mirror");
  await getButton(page, "Add to booking").click();
  await getButton(page, "Charge card on file").click();
  await expect(page.getByText("Card on file · Elena Sousa")).toBeVisible();
  await getButton(page, "Charge $165.00").click();
  await page.getByText("$165.00 charged").waitFor();
  await getButton(page, "Resolve").click();
  await confirmDialog(page, "Resolve");

  await expect.poll(readBooking).toMatchObject({ balance: "0.00", reviewFlag: false });
});

test("a craft that is out is swapped at no charge", async ({ page, business, openApp }) => {
  const readBooking = await createOutBooking(business);
  await business.createFleetItem({ name: "Spark 2" });
  await openApp();
  await getButton(page, /Elena Sousa/).click();
  await getButton(page, "Swap Spark 1").click();
  await page.getByLabel(/^Swap for/).click();
  await page.getByRole("radio", { name: /^Spark 2/ }).click();
  await getButton(page, "Check in and swap").click();
  await getButton(page, "Check out").click();

  await expect.poll(readBooking).toMatchObject({
    total: "55.00",
    lines: [{ state: "returned" }, { state: "out", fleetItemName: "Spark 2" }],
  });
});

test("a walk-up is booked, signed, paid and checked out in few taps", async ({
  page,
  business,
  openApp,
  getTapCount,
}) => {
  await business.createFleetItem();
  const customer = await business.createCustomer();
  await openApp();
  await openBookingForm(page);
  await getButton(page, /^Elena Sousa/).click();
  await getFleetTile(page, "Spark 1").click();
  await saveBooking(page);
  await getButton(page, "Sign waiver").click();
  await signWaiverOnDevice(page);
  await getButton(page, "Take payment").click();
  await getButton(page, "Record $55.00").click();
  await page.getByText("$55.00 recorded").waitFor();
  await getButton(page, "Check out").click();
  await page.getByText("Spark 1 checked out").waitFor();

  const params = { path: { id: customer.id } };
  const { bookings } = await unwrapResponse(business.api.GET("/customers/{id}", { params }));
  expect(bookings).toMatchObject([{ status: "checked_out", balance: "0.00" }]);
  expect(getTapCount()).toBeLessThanOrEqual(MAX_WALK_UP_TO_WATER_TAP_COUNT);
});
