import { readFile } from "node:fs/promises";

import type { TestBusiness } from "./support/business";
import { expect, test } from "./support/fixtures";

/** Books 110.00 for today and records 50.00 in cash and 20.00 by Zelle. */
async function createPartlyPaidBooking(business: TestBusiness): Promise<void> {
  const jetSki = await business.createFleetItem();
  const { id } = await business.createBooking({
    startsAt: business.getTimeToday("12:00"),
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 120 }],
  });
  await business.recordPayment(id, "50");
  await business.recordPayment(id, "20", "zelle");
}

test("an owner reads the report and exports its payments", async ({ page, business, openApp }) => {
  await createPartlyPaidBooking(business);
  await openApp();
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: /^Reports/ }).click();

  await expect(page.getByLabel("Payments received: $70.00. 2 payments")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Elena Sousa.*\$40\.00$/ })).toBeVisible();

  await page.getByRole("button", { name: "Export" }).click();
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Payments and refunds/ }).click();
  const content = await readFile(await (await downloadPromise).path(), "utf8");
  expect(content).toContain("Payment,Cash,50.00,USD");
  expect(content).toContain("Payment,Zelle,20.00,USD");
});

test("staff count the day's cash", async ({ page, business, openApp }) => {
  await createPartlyPaidBooking(business);
  await openApp(await business.createStaffMember());
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: /^End of day/ }).click();

  await expect(page.getByLabel(/^Expected cash today: \$50\.00/)).toBeVisible();
  await page.getByRole("textbox", { name: "Counted cash" }).fill("45,50");

  await expect(page.getByText("$4.50 short")).toBeVisible();
  await expect(page.getByText("Zelle")).toHaveCount(0);
});
