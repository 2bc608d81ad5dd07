import type { Page } from "@playwright/test";

import { unwrapResponse } from "./support/api";
import { createBusiness, type TestBusiness } from "./support/business";
import { expect, test } from "./support/fixtures";
import { signInThroughApp, signOutThroughApp } from "./support/sign-in";
import { confirmDialog } from "./support/stand-ins";
import { PHOTO_PATH } from "./support/waivers";

const PENDING_BANNER = "Offline – 1 change pending";

const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** One hour at 50.00 plus 10% tax. */
async function createRental(business: TestBusiness, name = "Elena Sousa", dayOffset = 0) {
  const { id: fleetItemId } = await business.createFleetItem({ name: `Spark ${dayOffset + 1}` });
  return business.createBooking({
    customer: { name, phone: `+1305555014${dayOffset}` },
    startsAt: dayOffset === 0 ? undefined : business.getTimeToday("11:00", dayOffset),
    lines: [{ fleetItemId, durationMinutes: 60 }],
  });
}

function inspectByApi(business: TestBusiness, lineId: string, phase: "out" | "in") {
  return unwrapResponse(
    business.api.POST("/booking-lines/{id}/inspections", {
      params: { path: { id: lineId } },
      body: { phase, fuelPct: 100, vestCount: 2, overrideReason: "Signed on paper" },
    }),
  );
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => Object.values(localStorage).join());
}

async function waitUntilStored(page: Page, ...queryKeys: string[][]) {
  for (const queryKey of queryKeys) {
    const keyPrefix = `"queryKey":${JSON.stringify(queryKey).slice(0, -1)}`;
    await expect
      .poll(async () => (await readStorage(page)).includes(keyPrefix), keyPrefix)
      .toBe(true);
  }
}

function waitUntilAvailableOffline(page: Page, business: TestBusiness, bookingId: string) {
  return waitUntilStored(
    page,
    ["bookings", "list", business.today],
    ["bookings", "detail", bookingId],
  );
}

async function recordZellePayment(page: Page) {
  await getButton(page, /Elena Sousa/).click();
  await getButton(page, "Record payment").click();
  await page.getByLabel("Amount", { exact: true }).fill("20");
  await page.getByRole("radio", { name: "Zelle" }).click();
  await getButton(page, "Record $20.00").click();
}

async function expectOnePayment(page: Page, business: TestBusiness, bookingId: string) {
  await expect.poll(async () => (await business.readBooking(bookingId)).balance).toBe("35.00");
  await expect(getButton(page, /1 change/)).toBeHidden();
  const { payments } = await business.readBooking(bookingId);
  expect(payments).toMatchObject([{ method: "zelle", amount: "20.00" }]);
}

test("an offline payment shows as pending, then syncs", async ({
  page,
  business,
  openApp,
  network,
}) => {
  const booking = await createRental(business);
  await openApp();
  await waitUntilAvailableOffline(page, business, booking.id);
  await network.disconnect();

  await recordZellePayment(page);
  await expect(getButton(page, PENDING_BANNER)).toBeVisible();
  await expect(getVisibleText(page, /^\$35\.00$/)).toBeVisible();
  expect((await business.readBooking(booking.id)).payments).toEqual([]);

  await network.reconnect();
  await expectOnePayment(page, business, booking.id);
  await expect(getVisibleText(page, /^\$35\.00$/)).toBeVisible();
});

test("a queued payment survives two restarts and is recorded once", async ({
  page,
  business,
  openApp,
  network,
}) => {
  const booking = await createRental(business);
  await openApp();
  await waitUntilAvailableOffline(page, business, booking.id);
  await network.disconnect();
  await recordZellePayment(page);
  await getButton(page, PENDING_BANNER).waitFor();

  for (let restartCount = 0; restartCount < 2; restartCount++) {
    await page.reload();
    await expect(getButton(page, PENDING_BANNER)).toBeVisible();
    await expect(getVisibleText(page, "$35.00 due")).toBeVisible();
  }
  await network.reconnect();
  await expectOnePayment(page, business, booking.id);
});

test("nothing of business A is shown or replayed for business B", async ({
  page,
  business,
  openApp,
  network,
}) => {
  const booking = await createRental(business);
  const otherBusiness = await createBusiness({ name: "Other Marina" });
  await openApp();
  await waitUntilAvailableOffline(page, business, booking.id);
  await network.disconnect();
  await recordZellePayment(page);
  await getButton(page, "Back").click();
  await signOutThroughApp(page);

  const paymentUrls: string[] = [];
  page.on(
    "request",
    (request) => request.url().endsWith("/payments") && paymentUrls.push(request.url()),
  );
  await network.reconnect();
  await signInThroughApp(page, otherBusiness.owner.email);
  await waitUntilStored(page, ["bookings", "list", otherBusiness.today]);
  await expect(page.getByText(/Elena Sousa|1 change/)).toHaveCount(0);
  expect(await readStorage(page)).not.toContain(business.name);
  expect(paymentUrls).toEqual([]);

  await signOutThroughApp(page);
  await signInThroughApp(page, business.owner.email);
  await expectOnePayment(page, business, booking.id);
});

test("the calendar and tomorrow's booking open after a cold start, never viewed", async ({
  page,
  business,
  openApp,
  network,
}) => {
  await createRental(business);
  const booking = await createRental(business, "Tom Okafor", 1);
  await openApp();
  await waitUntilAvailableOffline(page, business, booking.id);
  await waitUntilStored(
    page,
    ["fleet-items"],
    ["calendar", "day", business.today],
    ["calendar", "day", booking.startsAt.slice(0, 10)],
  );
  await network.disconnect();
  await page.reload();

  await page.getByRole("tab", { name: "Calendar" }).click();
  await expect(getButton(page, /Elena/)).toBeVisible();
  await page.getByLabel(/Sunday, June 13/).click();
  await getButton(page, /Tom Okafor/).click();
  await expect(page.getByRole("heading", { name: `Booking #${booking.number}` })).toBeVisible();
  await expect(getButton(page, "Record payment")).toBeVisible();
});

test("a payment whose response is lost is retried and recorded once", async ({
  page,
  business,
  openApp,
}) => {
  const booking = await createRental(business);
  await openApp();
  await page.route(
    "**/payments",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const replayResponse = page.waitForResponse("**/payments");
  await recordZellePayment(page);
  expect((await replayResponse).ok()).toBe(true);
  await expectOnePayment(page, business, booking.id);
});

test("a check-in in a dead zone keeps its photo and its time", async ({
  page,
  business,
  openApp,
  network,
}) => {
  const booking = await createRental(business);
  await inspectByApi(business, booking.lines[0]!.id, "out");
  await openApp();
  await waitUntilAvailableOffline(page, business, booking.id);
  await network.disconnect({ isDetected: false });

  await getButton(page, /Elena Sousa/).click();
  await getButton(page, "Check in Spark 1").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a photo").click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await getButton(page, "Remove photo 1").waitFor();
  await getButton(page, /^Check in$/).click();
  await getButton(page, PENDING_BANNER).waitFor();
  const queuedBy = await page.evaluate(() => Date.now());

  await page.reload();
  await getButton(page, PENDING_BANNER).waitFor();
  await network.reconnect();
  await expect.poll(async () => (await business.readBooking(booking.id)).status).toBe("completed");
  const checkIn = (await business.readBooking(booking.id)).inspections.find(
    ({ phase }) => phase === "in",
  );
  expect(checkIn?.photoKeys).toHaveLength(1);
  expect(Date.parse(checkIn!.occurredAt)).toBeLessThanOrEqual(queuedBy);
});

test("a refused check-in is listed with its reason and can be discarded", async ({
  page,
  business,
  openApp,
  network,
}) => {
  const booking = await createRental(business);
  const lineId = booking.lines[0]!.id;
  await inspectByApi(business, lineId, "out");
  await openApp();
  await waitUntilAvailableOffline(page, business, booking.id);
  await network.disconnect();
  await getButton(page, /Elena Sousa/).click();
  await getButton(page, "Check in Spark 1").click();
  await getButton(page, /^Check in$/).click();
  await getButton(page, PENDING_BANNER).waitFor();

  await inspectByApi(business, lineId, "in");
  await network.reconnect();
  await getButton(page, "1 change couldn’t be saved").click();
  await expect(page.getByText("Someone has already checked this craft in.")).toBeVisible();
  await getButton(page, /^Discard/).click();
  await confirmDialog(page, "Discard");
  await expect(page.getByText("Everything is saved")).toBeVisible();
});

test("a payment taken on another device appears in an open booking", async ({
  page,
  business,
  openApp,
}) => {
  const { id } = await createRental(business);
  await openApp();
  await getButton(page, /Elena Sousa/).click();
  await getButton(page, "Record payment").waitFor();
  await business.recordPayment(id, "20");
  await expect(getVisibleText(page, /^\$35\.00$/)).toBeVisible();
});
