import type { Locator, Page } from "@playwright/test";

import { HOUR_WIDTH, ROW_HEIGHT } from "@/app/calendar/layout/metrics";

import { unwrapResponse } from "./support/api";
import type { TestBusiness } from "./support/business";
import { expect, test } from "./support/fixtures";
import { pickDate } from "./support/stand-ins";

const LIVE_UPDATE_TIMEOUT_MS = 5000;

function bookHour(business: TestBusiness, fleetItemId: string, startsAt: string) {
  return business.createBooking({ startsAt, lines: [{ fleetItemId, durationMinutes: 60 }] });
}

async function openCalendar(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Calendar" }).click();
  await page.getByTestId("now-line").waitFor();
}

function getBlock(page: Page, fleetItemName: string, time = ""): Locator {
  return page
    .getByTestId("timeline")
    .getByRole("button", { name: `Elena Sousa, ${fleetItemName}, ${time}` });
}

async function getBox(locator: Locator) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${String(locator)} has no bounding box`);
  return box;
}

/** Long-presses `block` and moves it, leaving the button down. */
async function liftBlock(page: Page, block: Locator, offsetX: number, offsetY: number) {
  const { x, y, height } = await getBox(block);
  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  await page.getByTestId("lifted-block").waitFor();
  await page.mouse.move(x + 20 + offsetX, y + height / 2 + offsetY, { steps: 5 });
}

async function swipeToNextPeriod(page: Page, startX: number) {
  await page.mouse.move(startX, 280);
  await page.mouse.down();
  await page.mouse.move(startX - 95, 280, { steps: 10 });
  await page.mouse.up();
}

/** The clock starts at 10:42 and runs on, so each test works on tomorrow's unchanging layout. */
async function openTomorrow(page: Page): Promise<void> {
  await openCalendar(page);
  await page.getByRole("button", { name: "Sunday, June 13" }).click();
}

test("drags a rental to another craft and time at the new price", async ({
  page,
  business,
  openApp,
}) => {
  const spark = await business.createFleetItem();
  const cruiser = await business.createFleetItem({ name: "VX Cruiser", hourlyPrice: "80" });
  const booking = await bookHour(business, spark.id, business.getTimeToday("10:00", 1));
  await openApp();
  await openTomorrow(page);

  await liftBlock(page, getBlock(page, "Spark 1"), 1.3 * HOUR_WIDTH, ROW_HEIGHT);
  await page.mouse.up();
  await page.getByRole("radio", { name: "Change it to $88.00" }).click();
  await page.getByRole("button", { name: "Move", exact: true }).click();

  await expect(getBlock(page, "VX Cruiser", "11:15 AM – 12:15 PM")).toBeVisible();
  await expect(page.getByRole("button", { name: "Tell the customer" })).toBeVisible();
  expect(await business.readBooking(booking.id)).toMatchObject({
    total: "88.00",
    lines: [{ fleetItemId: cruiser.id }],
  });
});

test("returns a dragged rental to its origin on a conflict", async ({
  page,
  business,
  openApp,
}) => {
  const spark = await business.createFleetItem();
  const booking = await bookHour(business, spark.id, business.getTimeToday("10:00", 1));
  await bookHour(business, spark.id, business.getTimeToday("12:00", 1));
  await openApp();
  await openTomorrow(page);

  await liftBlock(page, getBlock(page, "Spark 1", "10:00"), HOUR_WIDTH, 0);
  await expect(page.getByText("11:00 AM – 12:00 PM · Not free")).toBeVisible();
  await page.mouse.up();

  await expect(page.getByText(/Spark 1 is booked for Elena Sousa/)).toBeVisible();
  await expect(page.getByTestId("lifted-block")).toBeHidden();
  expect((await business.readBooking(booking.id)).version).toBe(booking.version);
});

test("scrolls a large fleet while a rental is held at the edge", async ({
  page,
  business,
  openApp,
}) => {
  const body = { name: "Kayak", type: "kayak", capacity: 1, hourlyPrice: "25", count: 30 } as const;
  const { fleetItems } = await unwrapResponse(business.api.POST("/fleet-items/batch", { body }));
  await bookHour(business, fleetItems[0]!.id, business.getTimeToday("10:00", 1));
  await openApp();
  await openTomorrow(page);
  const grid = await getBox(page.getByTestId("fleet-grid"));

  await liftBlock(page, getBlock(page, "Kayak 1"), 0, grid.height - 70);
  await expect(page.getByRole("button", { name: "Kayak 30, options" })).toBeInViewport({
    ratio: 0.95,
  });
  await page.mouse.up();

  await expect(page.getByRole("dialog").getByText("Kayak 30")).toBeVisible();
});

test("shows another device's booking and its cancellation within 5 seconds", async ({
  page,
  business,
  openApp,
}) => {
  const spark = await business.createFleetItem();
  await openApp();
  await openCalendar(page);
  await expect(page.getByRole("progressbar")).toBeHidden();

  const { id } = await bookHour(business, spark.id, business.getTimeToday("12:00"));
  await expect(getBlock(page, "Spark 1")).toBeVisible({ timeout: LIVE_UPDATE_TIMEOUT_MS });

  await unwrapResponse(business.api.POST("/bookings/{id}/cancel", { params: { path: { id } } }));
  await expect(getBlock(page, "Spark 1")).toBeHidden({ timeout: LIVE_UPDATE_TIMEOUT_MS });
});

test("swipes through days, weeks and months, and returns to today", async ({
  page,
  business,
  openApp,
}) => {
  await business.createFleetItem();
  await openApp();
  await openCalendar(page);

  await swipeToNextPeriod(page, 105);
  await expect(page.getByRole("button", { name: "Sunday, June 13" })).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await page.getByTestId("timeline").hover();
  await page.mouse.wheel(2000, 0);
  await expect(page.getByText("6 PM")).toBeInViewport({ ratio: 0.99 });
  await swipeToNextPeriod(page, 300);
  await expect(page.getByRole("button", { name: "Monday, June 14" })).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await page.getByRole("radio", { name: "Week" }).click();
  await swipeToNextPeriod(page, 300);
  await expect(page.getByText("Jun 21 – 27")).toBeVisible();
  await page.getByRole("radio", { name: "Month" }).click();
  await swipeToNextPeriod(page, 300);
  await expect(page.getByText("Wednesday, July 21")).toBeVisible();
  await page.getByRole("button", { name: "Go to today" }).click();

  await expect(page.getByText("June 2027")).toBeVisible();
});

test("opens offline after a cold start without having been viewed", async ({
  page,
  business,
  openApp,
  network,
}) => {
  const spark = await business.createFleetItem();
  await bookHour(business, spark.id, business.getTimeToday("12:00"));
  await openApp();
  await page.waitForFunction(() =>
    ['["calendar","day","2027-06-12"]', '["fleet-items"]'].every((queryKey) =>
      Object.values(localStorage).join().includes(queryKey),
    ),
  );
  await network.disconnect();
  await page.reload();

  await openCalendar(page);

  await expect(getBlock(page, "Spark 1")).toBeVisible();
});

test.describe("on a device in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("a tap on 10 July at 10:00 books 14:00Z", async ({ page, business, openApp }) => {
    await business.createFleetItem();
    await business.createCustomer();
    await openApp();
    await openCalendar(page);
    await page.getByRole("button", { name: "go to date" }).click();
    await pickDate(page, "2027-07-10");
    await expect(page.getByText("July 2027")).toBeVisible();
    await expect(page.getByRole("progressbar")).toBeHidden();

    const { x } = await getBox(page.getByText("10 AM"));
    const { y } = await getBox(page.getByRole("button", { name: "Spark 1, options" }));
    await page.mouse.click(x + 10, y + ROW_HEIGHT / 2);
    await page.getByRole("button", { name: /^Elena Sousa/ }).click();
    await page.getByRole("button", { name: "Save booking" }).click();
    await expect(page.getByRole("heading", { name: /^Booking #/ })).toBeVisible();

    const query = { startDate: "2027-07-10", endDate: "2027-07-10" };
    const bookings = await unwrapResponse(business.api.GET("/bookings", { params: { query } }));
    expect(bookings).toMatchObject([{ startsAt: "2027-07-10T14:00:00Z" }]);
  });

  test("an overnight rental across the autumn change is on both days", async ({
    page,
    business,
    openApp,
  }) => {
    const spark = await business.createFleetItem();
    const lines = [{ fleetItemId: spark.id, durationMinutes: 4 * 60 }];
    await business.createBooking({ startsAt: "2027-11-06T23:00:00-04:00", lines });
    await openApp();
    await openCalendar(page);
    const block = getBlock(page, "Spark 1", "Nov 6, 11:00 PM – Nov 7, 2:00 AM");

    await page.getByRole("button", { name: "go to date" }).click();
    await pickDate(page, "2027-11-06");
    await expect(block).toHaveCSS("width", `${HOUR_WIDTH}px`);
    await page.getByRole("button", { name: "Sunday, November 7" }).click();

    await expect(block).toHaveCSS("width", `${3 * HOUR_WIDTH}px`);
    await expect(page.getByText("1 AM", { exact: true })).toHaveCount(2);
  });
});
