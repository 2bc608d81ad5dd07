import { expect, test } from "./support/fixtures";
import { confirmDialog } from "./support/stand-ins";

test("staff find a customer by phone, see the balance and add a note", async ({
  page,
  business,
  openApp,
}) => {
  const jetSki = await business.createFleetItem();
  await business.createBooking({
    startsAt: business.getTimeToday("12:00", 1),
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 60 }],
  });
  await business.createCustomer({ name: "Tom Okafor", phone: "+12025550199", email: null });
  await openApp(await business.createStaffMember());
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Customers" }).click();
  await expect(page.getByRole("button", { name: "Tom Okafor" })).toBeVisible();

  await page.getByRole("searchbox").fill("555-0142");
  await expect(page.getByRole("button", { name: "Tom Okafor" })).toHaveCount(0);
  await page.getByRole("button", { name: "Elena Sousa" }).click();
  await expect(page.getByRole("group", { name: "Balance: $55" })).toBeVisible();

  await page.getByRole("button", { name: "Add a note" }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Prefers the tandem");
  await page.getByRole("button", { name: "Save customer" }).click();

  await expect(page.getByRole("button", { name: "Edit notes" })).toBeVisible();
  await expect(page.getByText("Prefers the tandem")).toBeVisible();
});

test("an owner adds and deletes a customer", async ({ page, openApp }) => {
  await openApp();
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Customers" }).click();

  await page.getByRole("button", { name: "Add customer" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Tom Okafor");
  await page.getByRole("textbox", { name: "Phone" }).fill("202 555 0199");
  await page.getByRole("button", { name: "Save customer" }).click();
  await page.getByRole("button", { name: "Edit customer" }).click();
  await page.getByRole("button", { name: "Delete customer" }).click();
  await confirmDialog(page, "Delete");

  await expect(page.getByRole("heading", { name: "No customers yet" })).toBeVisible();
});
