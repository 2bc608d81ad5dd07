import { unwrapResponse } from "./support/api";
import { expect, test } from "./support/fixtures";
import { confirmDialog } from "./support/stand-ins";

test("an owner adds two identical craft and hides one online", async ({
  page,
  business,
  openApp,
}) => {
  await openApp();
  await page.getByRole("tab", { name: "Fleet" }).click();

  await page.getByRole("button", { name: "Add your first craft" }).click();
  await page.getByRole("radio", { name: "Kayak" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Kayak");
  await page.getByRole("textbox", { name: "Hourly price" }).fill("25");
  await page.getByRole("button", { name: "Increase How many" }).click();
  await page.getByRole("button", { name: "Add a price for another length" }).click();
  await page.getByRole("button", { name: "Add 3 h" }).click();
  await page.getByRole("textbox", { name: "Price for 3 h" }).fill("60");
  await page.getByRole("button", { name: "Add 2 craft" }).dblclick();

  await page.getByRole("switch", { name: "Show Kayak 2 online" }).click();
  await expect(page.getByText("Kayak 2 is hidden from your website")).toBeVisible();
  expect(await unwrapResponse(business.api.GET("/fleet-items"))).toMatchObject([
    { name: "Kayak 1", showOnline: true, presets: [{ durationMinutes: 180, price: "60.00" }] },
    { name: "Kayak 2", showOnline: false },
  ]);
});

test("retiring a craft lists the bookings to move", async ({ page, business, openApp }) => {
  const jetSki = await business.createFleetItem();
  await business.createBooking({
    startsAt: business.getTimeToday("12:00", 1),
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 60 }],
  });
  await openApp();
  await page.getByRole("tab", { name: "Fleet" }).click();

  await page.getByRole("button", { name: "Spark 1, Free" }).click();
  await page.getByRole("button", { name: "Edit craft" }).click();
  await page.getByRole("radio", { name: "Retired" }).click();
  await page.getByRole("button", { name: "Save craft" }).click();

  await expect(page.getByText("1 booking needs another craft")).toBeVisible();
  await expect(page.getByRole("button", { name: /Elena Sousa.*Tomorrow/ })).toBeVisible();
});

test("deleting a craft returns to the fleet without it", async ({ page, business, openApp }) => {
  await business.createFleetItem();
  await openApp();
  await page.getByRole("tab", { name: "Fleet" }).click();

  await page.getByRole("button", { name: "Spark 1, Free" }).click();
  await page.getByRole("button", { name: "Edit craft" }).click();
  await page.getByRole("button", { name: "Delete craft" }).click();
  await confirmDialog(page, "Delete");

  await expect(page.getByRole("heading", { name: "No craft yet" })).toBeVisible();
});
