import type { Page } from "@playwright/test";

import { readOutbox, createUniqueEmail, unwrapResponse } from "./support/api";
import type { TestBusiness } from "./support/business";
import { expect, test } from "./support/fixtures";
import { createSigningDriver, readWaiverUrl } from "./support/waivers";

async function createBooking(business: TestBusiness, riderCount: number) {
  const boat = await business.createFleetItem({ name: "Bennington 22", type: "boat", capacity: 8 });
  return business.createBooking({
    startsAt: business.getTimeToday("11:00", 1),
    riderCount,
    lines: [{ fleetItemId: boat.id, durationMinutes: 120 }],
  });
}

async function openWaiverPage(page: Page, business: TestBusiness, riderCount = 1) {
  const booking = await createBooking(business, riderCount);
  await page.goto(await readWaiverUrl(business, booking));
  return { booking, rider: createSigningDriver(page) };
}

test("a party signs through the emailed link, and each gets their own copy", async ({
  page,
  business,
}) => {
  const booking = await createBooking(business, 2);
  const recipient = createUniqueEmail("rider");
  await unwrapResponse(
    business.api.POST("/bookings/{id}/waiver-links", {
      params: { path: { id: booking.id } },
      body: { channel: "email", recipient },
    }),
  );
  await expect.poll(async () => (await readOutbox(recipient)).length).toBe(1);
  const [message] = await readOutbox(recipient);
  await page.goto(/http\S+\/waiver\/[\w-]+/.exec(message!.body)![0]);

  const rider = createSigningDriver(page);
  const copyLink = page.getByRole("link", { name: "Download your copy" });
  await rider.signWithCard("Elena Sousa");
  await expect(page.getByText("1 more rider needs to sign.")).toBeVisible();
  const firstCopyUrl = (await copyLink.getAttribute("href"))!;
  expect((await page.request.get(firstCopyUrl)).headers()["content-type"]).toBe("application/pdf");

  await rider.pressButton("Next rider");
  await expect(page.getByLabel("Full name")).toHaveValue("");
  await rider.fillPerson("Tom Okafor");
  await rider.goToCard();
  await rider.pressButton("Skip card and finish");
  await expect(page.getByText("Everyone on this booking has signed.")).toBeVisible();
  await expect(copyLink).not.toHaveAttribute("href", firstCopyUrl);
  expect((await business.readBooking(booking.id)).waivers).toMatchObject([
    { riderName: "Elena Sousa", cardLabel: "Visa •••• 4242" },
    { riderName: "Tom Okafor", cardLabel: null },
  ]);
});

test("a guardian takes over from a rider under 18 and signs for the family", async ({
  page,
  business,
}) => {
  const { booking, rider } = await openWaiverPage(page, business, 3);
  await rider.fillPerson("Mia Sousa", "2015-03-02");
  await rider.pressButton("Next: read and sign");
  await rider.pressButton("Sign as their guardian");
  await page.getByRole("radio", { name: "Me + kids" }).check();
  await page.getByRole("radio", { name: "Mother" }).check();
  await rider.pressButton("Add another child");
  await rider.fillPerson("Leo Sousa", "2018-09-30", 2);
  await rider.signWithCard("Elena Sousa");

  const { signedWaiverCount, waivers } = await business.readBooking(booking.id);
  expect(signedWaiverCount).toBe(3);
  expect(waivers.filter(({ guardianName }) => guardianName === "Elena Sousa")).toHaveLength(2);
});

test("a rider who opened an older version reads and signs the new one", async ({
  page,
  business,
}) => {
  const { rider } = await openWaiverPage(page, business);
  await rider.fillPerson("Elena Sousa");
  await rider.goToCard();
  await rider.fillCard();
  await business.api.PUT("/waiver-template", {
    body: { text: "No wake jumping, {{rider_name}}." },
  });
  await rider.pressButton("Save card and finish");

  await expect(page.getByText("No wake jumping, Elena Sousa.")).toBeVisible();
  await expect(page.getByRole("checkbox")).not.toBeChecked();
  await rider.acceptAndSign();
  await rider.pressButton("Next: card on file");
  await rider.pressButton("Save card and finish");
  await expect(page.getByText("You’re all set")).toBeVisible();
});

test("a failed upload keeps the form for a retry", async ({ page, business }) => {
  const { rider } = await openWaiverPage(page, business);
  await rider.fillPerson("Elena Sousa");
  await rider.goToCard();
  await rider.fillCard();
  await page.route("**/media", (route) => route.abort(), { times: 1 });
  await rider.pressButton("Save card and finish");
  await expect(page.getByRole("alert")).toContainText("Nothing you entered is lost");
  await rider.pressButton("Save card and finish");
  await expect(page.getByText("You’re all set")).toBeVisible();
});

test("a file that is not a photo is refused at the field", async ({ page, business }) => {
  const { rider } = await openWaiverPage(page, business);
  await rider.fillPerson("Elena Sousa");
  await rider.pressButton("Next: read and sign");
  await rider.acceptAndSign();
  await page
    .getByLabel("Take or choose a photo")
    .setInputFiles({ name: "id.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a photo") });
  await expect(page.getByRole("alert")).toContainText("isn’t a photo we can read");
});

test("a vertical stroke is drawn without scrolling, and an empty pad is refused", async ({
  page,
  business,
}) => {
  const { rider } = await openWaiverPage(page, business);
  await rider.fillPerson("Elena Sousa");
  await rider.pressButton("Next: read and sign");
  await page.getByRole("checkbox").check();
  await rider.pressButton("Next: photo of your ID");
  await expect(page.getByText("Sign in the box to continue.")).toBeVisible();

  expect(await rider.swipeDownOnPad()).toEqual({ scrolledPixels: 0 });
  await rider.pressButton("Next: photo of your ID");
  await expect(page.getByRole("heading", { name: "Photo of your ID" })).toBeVisible();
});

test("the link of a cancelled booking cannot be signed", async ({ page, business }) => {
  const { booking, rider } = await openWaiverPage(page, business);
  await rider.fillPerson("Elena Sousa");
  await business.api.POST("/bookings/{id}/cancel", {
    params: { path: { id: booking.id } },
    body: {},
  });
  await rider.pressButton("Next: read and sign");
  await expect(page.getByText("There’s nothing to sign")).toBeVisible();
  await page.reload();
  await expect(page.getByText("There’s nothing to sign")).toBeVisible();
});
