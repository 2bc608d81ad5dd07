import { readOutbox, unwrapResponse, type TestAccount } from "./support/api";
import type { TestBusiness } from "./support/business";
import { expect, test } from "./support/fixtures";
import { confirmDialog, getDeviceCalls } from "./support/stand-ins";

async function bookAs(account: TestAccount, business: TestBusiness, customerName: string) {
  const { id: fleetItemId } = await business.createFleetItem({ name: `Ski for ${customerName}` });
  const body = {
    customer: { name: customerName, phone: "+13055550177" },
    startsAt: business.getTimeToday("17:00"),
    lines: [{ fleetItemId, durationMinutes: 60 }],
  };
  return unwrapResponse(account.api.POST("/bookings", { body }));
}

test("a colleague's booking appears on Today, in a banner and under the bell", async ({
  page,
  business,
  openApp,
}) => {
  const colleague = await business.createStaffMember();
  const initialList = page.waitForResponse("**/notifications");
  await openApp();
  await initialList;
  const booking = await bookAs(colleague, business, "Priya Raman");

  await expect(page.getByText("Priya Raman booked for 5:00 PM.")).toBeVisible();
  await expect(page.getByText("Priya Raman", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Notifications, 1 unread" }).click();
  await page.getByRole("button", { name: /^Unread. New booking/ }).click();
  await expect(page.getByRole("heading", { name: `Booking #${booking.number}` })).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();
});

test("with permission, a new event is a system notification and a push", async ({
  page,
  business,
  openApp,
}) => {
  const colleague = await business.createStaffMember();
  await openApp(colleague);
  await page.getByRole("button", { name: "Notifications" }).click();
  await page.getByRole("button", { name: "Choose your alerts" }).click();
  await page.getByRole("button", { name: "Allow notifications" }).click();
  await confirmDialog(page, "Allow");
  await bookAs(business.owner, business, "Tom Okafor");

  await expect
    .poll(() => getDeviceCalls(page))
    .toEqual([{ method: "showNotification", argument: "New booking" }]);
  await expect.poll(() => readOutbox(colleague.staffId)).toMatchObject([{ channel: "push" }]);
});
