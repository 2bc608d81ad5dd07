import { addDays } from "@/lib/time";

import { readServerTime, unwrapResponse } from "./support/api";
import { getButton } from "./support/app";
import {
  chooseStart,
  enterNewCustomer,
  getFleetTile,
  openBookingForm,
  saveBooking,
} from "./support/booking-form";
import type { TestBusiness } from "./support/business";
import { SERVER_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { pickDate } from "./support/stand-ins";

function listBookings({ api, today }: TestBusiness, startDate = today, endDate = startDate) {
  return unwrapResponse(api.GET("/bookings", { params: { query: { startDate, endDate } } }));
}

test("blocks a double booking and shows the clashing booking", async ({
  page,
  business,
  openApp,
}) => {
  const jetSki = await business.createFleetItem();
  const existing = await business.createBooking({
    startsAt: business.getTimeToday("10:00", 1),
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 60 }],
  });
  const tomorrow = addDays(business.today, 1);
  await openApp();

  await openBookingForm(page);
  await enterNewCustomer(page, "Marcus Webb", "(202) 555-0142");
  await chooseStart(page, "Tomorrow", "10:30");
  await getFleetTile(page, "Spark 1").click();
  const refusal = page.waitForResponse(`${SERVER_URL}/bookings`);
  await getButton(page, "Save booking").click();

  expect((await refusal).status()).toBe(409);
  await expect(page.getByRole("heading", { name: "Already booked" })).toBeInViewport();
  await expect(
    getButton(page, `Elena Sousa · #${existing.number}, Spark 1 · 10:00 – 11:00 AM`),
  ).toBeVisible();
  expect(await listBookings(business, tomorrow)).toHaveLength(1);

  await getButton(page, "Start at 11:15 AM").click();
  await saveBooking(page);
  await expect(getButton(page, "Open customer Marcus Webb")).toBeVisible();
  await expect(page.getByRole("group", { name: "11:15 AM – 12:15 PM, 1 h" })).toBeVisible();
});

test("fixes a conflict with another free craft of the same type", async ({
  page,
  business,
  openApp,
}) => {
  const jetSki = await business.createFleetItem();
  await business.createFleetItem({ name: "Spark 2", hourlyPrice: "60" });
  await business.createBooking({ lines: [{ fleetItemId: jetSki.id, durationMinutes: 60 }] });
  await openApp();

  await openBookingForm(page);
  await getButton(page, "Elena Sousa").click();
  await getFleetTile(page, "Spark 1").click();
  await getButton(page, "Use Spark 2 · $60").click();
  await saveBooking(page);

  await expect(getButton(page, "Swap Spark 2")).toBeVisible();
});

test("shows a walk-up with two craft on Today, starting now", async ({
  page,
  business,
  openApp,
}) => {
  await business.createFleetItem();
  await business.createFleetItem({ name: "Kayak A", type: "kayak", hourlyPrice: "25" });
  await openApp();
  const startedMs = (await readServerTime()).setSeconds(0, 0);

  await openBookingForm(page);
  await enterNewCustomer(page, "Marcus Webb", "202 555 0142");
  await getFleetTile(page, "Spark 1").click();
  await getFleetTile(page, "Kayak A").click();
  await saveBooking(page);
  await getButton(page, "Back").click();

  await expect(getButton(page, /^Marcus Webb, Spark 1, Kayak A, Confirmed/)).toBeVisible();
  const [booking] = await listBookings(business);
  expect(booking).toMatchObject({ source: "walkup", customer: { phone: "+12025550142" } });
  expect(booking?.lines).toHaveLength(2);
  expect(Date.parse(booking?.startsAt ?? "")).toBeGreaterThanOrEqual(startedMs);
  expect(Date.parse(booking?.startsAt ?? "")).toBeLessThanOrEqual(
    (await readServerTime()).getTime(),
  );
});

test("totals two hours with delivery to 132.00, leaving 82.00 after 50 in cash", async ({
  page,
  business,
  openApp,
}) => {
  await business.createFleetItem();
  await business.createZone({ postcodes: ["33141"] });
  await openApp();

  await openBookingForm(page);
  await enterNewCustomer(page, "Elena Sousa", "305 555 0142");
  await getButton(page, "2 h").click();
  await getFleetTile(page, "Spark 1").click();
  await page.getByRole("switch", { name: "Delivery" }).click();
  await page.getByRole("textbox", { name: "Address" }).fill("12 Ocean Drive");
  await page.getByRole("textbox", { name: "Postcode" }).fill("33 141");
  await expect(getButton(page, "Zone: North Beach · $20.00")).toBeVisible();
  await expect(page.getByRole("status", { name: /^Total \$132\.00/ })).toBeVisible();
  await saveBooking(page);

  await getButton(page, "Record payment").click();
  await page.getByRole("textbox", { name: "Amount", exact: true }).fill("50");
  await page.getByRole("radio", { name: "Cash" }).click();
  await getButton(page, /^Record /).click();

  await expect(page.getByText("$82.00", { exact: true }).filter({ visible: true })).toBeVisible();
  expect(await listBookings(business)).toMatchObject([{ total: "132.00", balance: "82.00" }]);
});

test("books a returning customer's one-hour walk-up in 4 taps", async ({
  page,
  business,
  openApp,
  getTapCount,
}) => {
  await business.createFleetItem();
  await business.createCustomer({ name: "José Núñez" });
  await openApp();

  await openBookingForm(page);
  await page.keyboard.type("nunez");
  await getButton(page, "José Núñez, (305) 555-0142").click();
  await getFleetTile(page, "Spark 1").click();
  await saveBooking(page);

  expect(getTapCount()).toBe(4);
  expect(await listBookings(business)).toMatchObject([{ source: "walkup", total: "55.00" }]);
});

test("books a new customer's one-hour walk-up in 4 taps", async ({
  page,
  business,
  openApp,
  getTapCount,
}) => {
  await business.createFleetItem();
  await openApp();

  await openBookingForm(page);
  await enterNewCustomer(page, "Marcus Webb", "2025550142");
  await getFleetTile(page, "Spark 1").click();
  await saveBooking(page);

  expect(getTapCount()).toBe(4);
  expect(await listBookings(business)).toMatchObject([{ customer: { name: "Marcus Webb" } }]);
});

test("books once when the response is lost and the form changes before the retry", async ({
  page,
  business,
  openApp,
}) => {
  await business.createFleetItem();
  await openApp();
  await openBookingForm(page);
  await enterNewCustomer(page, "Marcus Webb", "2025550142");
  await getFleetTile(page, "Spark 1").click();
  await page.route(
    `${SERVER_URL}/bookings`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, "Save booking").click();
  await expect(page.getByText("it won’t be booked twice")).toBeVisible();
  await getButton(page, "2 h").click();
  await saveBooking(page);

  expect(await listBookings(business)).toMatchObject([{ total: "110.00" }]);
});

test.describe("on a device in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("stores 10 July, 10:00 in the business's time zone", async ({ page, business, openApp }) => {
    await business.createFleetItem();
    await business.createCustomer();
    await openApp();

    await openBookingForm(page);
    await getButton(page, "Elena Sousa").click();
    await getButton(page, "Date").click();
    await pickDate(page, "2027-07-10");
    await getButton(page, "10:00 AM").click();
    await getFleetTile(page, "Spark 1").click();
    await saveBooking(page);

    await expect(page.getByRole("group", { name: "10:00 – 11:00 AM, 1 h" })).toBeVisible();
    expect(await listBookings(business, "2027-07-10")).toMatchObject([
      { startsAt: "2027-07-10T14:00:00Z" },
    ]);
  });
});
