import type { Page } from "@playwright/test";

import { unwrapResponse } from "./support/api";
import { expect, test } from "./support/fixtures";

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { name: "Send" }).click();
}

test("assistant proposals need Apply", async ({ page, business, openApp }) => {
  const listFleetItems = () => unwrapResponse(business.api.GET("/fleet-items"));
  await openApp();
  await page.getByRole("tab", { name: "Fleet" }).click();
  await page.getByRole("button", { name: "Ask the assistant" }).click();

  await sendMessage(page, "Add three paddleboards at 25/h");
  await expect(page.getByRole("heading", { name: "Add 3 craft" })).toBeVisible();
  await expect(page.getByText("Not saved yet")).toBeVisible();
  expect(await listFleetItems()).toEqual([]);

  await page.getByRole("button", { name: "Apply" }).click();
  await page.getByRole("button", { name: "Open Fleet" }).click();
  await expect(page.getByRole("button", { name: /^Paddleboard \d/ })).toHaveCount(3);
  expect(await listFleetItems()).toMatchObject(
    Array(3).fill({ type: "paddleboard", hourlyPrice: "25.00" }),
  );
});

test("asks for a missing price, and keeps a discarded draft in the history", async ({
  page,
  business,
  openApp,
}) => {
  await openApp();
  await page.getByRole("tab", { name: "Assistant" }).click();

  await sendMessage(page, "we have two WaveRunners");
  await expect(page.getByText(/What do you charge per hour/)).toBeVisible();
  await sendMessage(page, "$95");
  await page.getByRole("button", { name: "Discard" }).click();
  await expect(page.getByText("Discarded")).toBeVisible();

  await page.reload();
  await page.getByRole("tab", { name: "Assistant" }).click();
  await expect(page.getByText("WaveRunner 2")).toBeVisible();
  await expect(page.getByText("Discarded")).toBeVisible();
  expect(await unwrapResponse(business.api.GET("/fleet-items"))).toEqual([]);
});

test("an answer opens its booking", async ({ page, business, openApp }) => {
  const jetSki = await business.createFleetItem();
  const booking = await business.createBooking({
    startsAt: business.getTimeToday("12:00", 1),
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 60 }],
  });
  await openApp();
  await page.getByRole("tab", { name: "Assistant" }).click();

  await page.getByRole("button", { name: "Tomorrow’s rentals" }).click();
  await page.getByRole("button", { name: /^Elena Sousa/ }).click();

  await expect(page.getByRole("heading", { name: `Booking #${booking.number}` })).toBeVisible();
});
