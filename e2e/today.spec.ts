import { expect, test } from "./support/fixtures";

test("Today keeps its position while a booking is open", async ({ page, business, openApp }) => {
  const kayak = await business.createFleetItem({ name: "Kayak 1" });
  for (let hour = 11; hour <= 20; hour++) {
    await business.createBooking({
      startsAt: business.getTimeToday(`${hour}:00`),
      lines: [{ fleetItemId: kayak.id, durationMinutes: 30 }],
    });
  }
  await openApp();
  const laterBooking = page.getByRole("button", { name: /4:00 – 4:30 PM/ });

  await laterBooking.click();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await expect(laterBooking).toBeInViewport();
});
