import { createUniqueEmail, readOutbox, signIn, unwrapResponse } from "./support/api";
import { openSetting } from "./support/app";
import { expect, test } from "./support/fixtures";
import { confirmDialog } from "./support/stand-ins";

test("an invitee joins, is promoted and loses access on removal", async ({ page, openApp }) => {
  const email = createUniqueEmail("ivy");
  await openApp();
  await openSetting(page, "Staff");

  await page.getByRole("button", { name: "Invite someone" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Ivy Lin");
  await page.getByRole("textbox", { name: "Email address" }).fill(email.toUpperCase());
  await page.getByRole("button", { name: "Send invitation" }).click();
  await expect(page.getByRole("button", { name: /Ivy Lin.*Sent/ })).toBeVisible();
  expect(await readOutbox(email)).toMatchObject([
    { subject: "Join Harbor Watersports on Slipway" },
  ]);

  const invitee = await signIn(email);
  const { invitations } = await unwrapResponse(invitee.api.GET("/auth/session"));
  const path = { staffId: invitations[0]!.staffId };
  await unwrapResponse(invitee.api.POST("/invitations/{staffId}/accept", { params: { path } }));
  await expect(page.getByRole("heading", { name: "Invited" })).toHaveCount(0);

  await page.getByRole("button", { name: "Ivy Lin, Staff" }).click();
  await page.getByRole("button", { name: "Make owner" }).click();
  await confirmDialog(page, "Make owner");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.getByRole("button", { name: "Ivy Lin, Owner" }).click();
  await page.getByRole("button", { name: "Remove from the team" }).click();
  await confirmDialog(page, "Remove");

  await expect(page.getByRole("heading", { name: "Just you so far" })).toBeVisible();
  expect((await invitee.api.GET("/fleet-items")).response.status).toBe(403);
});

test("an owner changes the tax rate and the time zone", async ({ page, openApp }) => {
  await openApp();
  await openSetting(page, "Tax and region");

  await page.getByRole("textbox", { name: "Sales tax" }).fill("7,25");
  await page.getByRole("button", { name: /^Time zone/ }).click();
  await page.getByRole("searchbox").fill("los angeles");
  await page.getByRole("radio", { name: "Los Angeles" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("7.25% tax · USD · Los Angeles")).toBeVisible();
});

test("deleting an account signs out and invalidates its token", async ({
  page,
  business,
  openApp,
}) => {
  const staffMember = await business.createStaffMember();
  await openApp(staffMember);
  await openSetting(page, "Delete account");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await confirmDialog(page, "Delete");

  await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
  expect((await staffMember.api.GET("/auth/session")).response.status).toBe(401);
});
