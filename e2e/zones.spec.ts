import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { confirmDialog } from "./support/stand-ins";

async function openZones(page: Page) {
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Delivery zones" }).click();
}

test("the zone editor is read-only for staff", async ({ page, business, openApp }) => {
  const zone = await business.createZone({ name: "North Beach", fee: "20", postcodes: ["33141"] });
  const staffMember = await business.createStaffMember();
  await openApp(staffMember);
  await openZones(page);

  await expect(page.getByText("Only an owner can change delivery zones.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Add zone" })).toHaveCount(0);
  await page.getByRole("button", { name: "North Beach" }).click();

  await expect(page.getByRole("textbox", { name: "Fee" })).toHaveValue("20.00");
  for (const name of ["Name", "Fee", "Postcodes"]) {
    await expect(page.getByRole("textbox", { name })).not.toBeEditable();
  }
  await expect(page.getByRole("button", { name: /Save zone|Delete zone/ })).toHaveCount(0);
  const { response } = await staffMember.api.PATCH("/delivery-zones/{id}", {
    params: { path: { id: zone.id } },
    body: { fee: "1" },
  });
  expect(response.status).toBe(403);
});

test("an owner adds, edits and deletes a zone", async ({ page, openApp }) => {
  await openApp();
  await openZones(page);

  await page.getByRole("button", { name: "Add your first zone" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("North Beach");
  await page.getByRole("textbox", { name: "Fee" }).fill("35,50");
  await page.getByRole("textbox", { name: "Postcodes" }).fill("33140 33141");
  await page.getByRole("button", { name: "Save zone" }).click();
  await page.getByRole("button", { name: "North Beach, $35.50" }).click();

  await expect(page.getByRole("textbox", { name: "Postcodes" })).toHaveValue("33140, 33141");
  await page.getByRole("textbox", { name: "Fee" }).fill("0");
  await page.getByRole("button", { name: "Save zone" }).click();
  await page.getByRole("button", { name: "North Beach, Free" }).click();

  await page.getByRole("button", { name: "Delete zone" }).click();
  await confirmDialog(page, "Delete");
  await expect(page.getByRole("heading", { name: "No delivery zones yet" })).toBeVisible();
});
