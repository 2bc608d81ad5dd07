import type { Page } from "@playwright/test";

import { createUniqueEmail, readSignInCode, unwrapResponse } from "./support/api";
import { expect, test } from "./support/fixtures";
import { requestCode, signInThroughApp, signOutThroughApp } from "./support/sign-in";

async function createBusinessThroughApp(page: Page, name: string) {
  await page.getByLabel("Business name").fill(name);
  await page.getByLabel("Your name").fill("Rui Costa");
  await page.getByLabel("Sales tax").fill("23");
  await page.getByRole("button", { name: "Create business" }).click();
}

test.describe("on a device in Portugal", () => {
  test.use({ locale: "pt-PT", timezoneId: "Europe/Lisbon" });

  test("a new owner creates a business with the device's settings and lands on Today", async ({
    page,
  }) => {
    await page.goto("/");
    await signInThroughApp(page, createUniqueEmail("new-owner"));
    for (const text of ["Portugal", "Lisbon", "Euro (EUR)"]) {
      await expect(page.getByText(text, { exact: true })).toBeVisible();
    }
    await createBusinessThroughApp(page, "Cascais Jet");
    await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();

    await page.reload();
    await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
  });
});

test("signs in by phone after a wrong code", async ({ page }) => {
  const phone = `+1202${String(2_000_000 + Math.floor(Math.random() * 7_000_000))}`;
  await page.goto("/");
  await page.getByRole("radio", { name: "Phone" }).click();
  await page.getByLabel("Mobile number").fill(phone.slice(2));
  await page.getByRole("button", { name: "Send me a code" }).click();
  const code = await readSignInCode(phone);

  await page.getByLabel("6-digit code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("That code isn’t right")).toBeVisible();
  await page.getByLabel("6-digit code").fill(code);
  await expect(page.getByLabel("Business name")).toBeVisible();
});

test("an unreachable server shows a retry banner", async ({ page, network }) => {
  await page.goto("/");
  await page.getByRole("radio", { name: "Phone" }).waitFor();
  await network.disconnect({ isDetected: false });
  await requestCode(page, createUniqueEmail("owner"));
  await expect(page.getByText("Can’t reach Slipway")).toBeVisible();

  await network.reconnect();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByLabel("6-digit code")).toBeAttached();
});

test("an invited person joins, and loses access when removed", async ({ page, business }) => {
  const email = createUniqueEmail("staff");
  const { id } = await unwrapResponse(
    business.api.POST("/staff", { body: { name: "Leo Grant", email, role: "staff" } }),
  );
  await page.goto("/");
  await signInThroughApp(page, email);
  await page.getByRole("button", { name: `Join ${business.name}` }).click();
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();

  await unwrapResponse(business.api.DELETE("/staff/{id}", { params: { path: { id } } }));
  await expect(page.getByLabel("Business name")).toBeVisible();
});

test("signing out survives a restart", async ({ page, openApp }) => {
  await openApp();
  await signOutThroughApp(page);
  await page.reload();
  await expect(page.getByLabel("Email address")).toBeVisible();
});
