import { readOutbox } from "./support/api";
import { expect, test } from "./support/fixtures";
import { confirmDialog } from "./support/stand-ins";

test("closes the fleet, cancels one booking and moves the others together", async ({
  page,
  business,
  openApp,
}) => {
  const spark = await business.createFleetItem();
  const email = `rider-${business.id}@example.com`;
  const bookings = [];
  for (const time of ["09:00", "12:00", "15:00"]) {
    bookings.push(
      await business.createBooking({
        customer: { name: "Elena Sousa", phone: "+13055550142", email },
        startsAt: business.getTimeToday(time, 1),
        lines: [{ fleetItemId: spark.id, durationMinutes: 60 }],
      }),
    );
  }
  await openApp(await business.createStaffMember());
  await page.getByRole("tab", { name: "Calendar" }).click();
  await page.getByRole("button", { name: "Sunday, June 13" }).click();
  await page.getByRole("button", { name: "Closures" }).click();
  await page.getByText("Nothing is closed").waitFor();
  await page.getByRole("button", { name: "Add closure" }).click();
  await expect(page.getByText("3 bookings affected")).toBeVisible();
  await page.getByRole("button", { name: "Save closure" }).click();

  await page.getByRole("checkbox").first().click();
  await page.getByRole("button", { name: "Cancel 1" }).click();
  await page.getByRole("button", { name: "Yes, cancel" }).click();
  await page.getByRole("button", { name: "Move all 2" }).click();
  await page.getByRole("button", { name: "Move 2 bookings" }).click();

  await expect(page.getByText("No bookings affected")).toBeVisible();
  expect(await Promise.all(bookings.map(({ id }) => business.readBooking(id)))).toMatchObject([
    { status: "cancelled" },
    { status: "confirmed", startsAt: "2027-06-14T16:00:00Z" },
    { status: "confirmed", startsAt: "2027-06-14T19:00:00Z" },
  ]);
  await expect
    .poll(async () => (await readOutbox()).filter(({ recipient }) => recipient === email))
    .toHaveLength(2);
});

test("closes one craft from its name, then removes the closure", async ({
  page,
  business,
  openApp,
}) => {
  await business.createFleetItem();
  await openApp();
  await page.getByRole("tab", { name: "Calendar" }).click();
  await page.getByRole("button", { name: "Spark 1, options" }).click();
  await page.getByRole("button", { name: "Close for a period" }).click();
  await page.getByRole("button", { name: "Save closure" }).click();
  const closedBlock = page.getByRole("button", { name: "Spark 1, closed: Repair" });

  await closedBlock.click();
  await page.getByRole("button", { name: "Closure options" }).click();
  await page.getByRole("button", { name: "Remove closure" }).click();
  await confirmDialog(page, "Remove");

  await expect(page.getByRole("button", { name: "Book Spark 1" })).toBeVisible();
  await expect(closedBlock).toBeHidden();
});
