import { execFileSync } from "node:child_process";

import type { Page } from "@playwright/test";

import { createUniqueEmail, readOutbox, unwrapResponse } from "./support/api";
import { openSetting } from "./support/app";
import type { TestBusiness } from "./support/business";
import { expect, test } from "./support/fixtures";
import { confirmDialog, getDeviceCalls } from "./support/stand-ins";
import { createSigningDriver, signWaiverByApi, signWaiverOnDevice } from "./support/waivers";

const READ_PDF_SCRIPT = `
import io, json, sys, pypdf
pages = pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages
text = " ".join(" ".join(page.extract_text() for page in pages).split())
print(json.dumps({"text": text, "imageCount": sum(len(page.images) for page in pages)}))
`;

function readPdf(content: Buffer): { text: string; imageCount: number } {
  const options = { input: content, encoding: "utf8", stdio: "pipe" } as const;
  return JSON.parse(execFileSync("server/.venv/bin/python", ["-c", READ_PDF_SCRIPT], options));
}

async function createBooking(business: TestBusiness, riderCount = 1) {
  const jetSki = await business.createFleetItem();
  return business.createBooking({
    startsAt: business.getTimeToday("23:00"),
    riderCount,
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 30 }],
  });
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).click();
}

test("check-out is blocked until the rider signs on the device", async ({
  page,
  business,
  openApp,
}) => {
  const booking = await createBooking(business);
  await openApp();
  await pressButton(page, /Elena Sousa/);
  await pressButton(page, "Check out Spark 1");
  await expect(page.getByText("1 rider hasn’t signed")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Check out$/ })).toBeHidden();

  await pressButton(page, "Sign waiver");
  await signWaiverOnDevice(page);
  await pressButton(page, /^Check out$/);
  await expect
    .poll(async () => (await business.readBooking(booking.id)).status)
    .toBe("checked_out");
});

test("a signed waiver's PDF holds the text, name, signature, date and ID image", async ({
  page,
  business,
  openApp,
}) => {
  await createBooking(business);
  await openApp();
  await pressButton(page, /Elena Sousa/);
  await pressButton(page, "Sign here");
  await signWaiverOnDevice(page);
  await pressButton(page, /^Elena Sousa, Visa.*Signed/);
  await pressButton(page, "Download PDF");

  await expect.poll(async () => (await getDeviceCalls(page)).length).toBe(1);
  const pdfUrl = /http[^"]+waiver-copy[^"]+/.exec(JSON.stringify(await getDeviceCalls(page)))![0];
  const { text, imageCount } = readPdf(await (await page.request.get(pdfUrl)).body());
  expect(text).toContain("I will wear a fastened life vest");
  expect(text).toContain("Elena Sousa, born May 14, 1990");
  expect(text).toMatch(/Signature Elena Sousa June 12, 2027.*Photo ID/);
  expect(imageCount).toBe(2);
});

test("a rider sees nothing else of the business until staff take the phone back", async ({
  page,
  business,
  openApp,
}) => {
  await createBooking(business, 2);
  await openApp();
  await pressButton(page, /Elena Sousa/);
  await pressButton(page, "Sign here");
  const rider = createSigningDriver(page);
  await rider.signWithCard();
  await rider.pressButton("Next rider");
  await expect(page.getByRole("textbox", { name: "Full name" })).toHaveValue("");
  await expect(page.getByRole("tablist")).toBeHidden();

  await rider.pressButton("Staff exit");
  await confirmDialog(page, "Stay here");
  await expect(page.getByRole("heading", { name: "Your details" })).toBeVisible();
  await rider.pressButton("Staff exit");
  await confirmDialog(page, "I’m staff");
  await expect(page.getByRole("button", { name: /^Elena Sousa, Visa.*Signed/ })).toBeVisible();
});

test("a vertical stroke is drawn without scrolling, and an empty pad is refused", async ({
  page,
  business,
  openApp,
}) => {
  await createBooking(business);
  await openApp();
  await pressButton(page, /Elena Sousa/);
  await pressButton(page, "Sign here");
  const rider = createSigningDriver(page);
  await rider.fillPerson("Elena Sousa");
  await rider.pressButton("Next: read and sign");
  await page.getByRole("checkbox").click();
  await rider.pressButton("Next: photo of your ID");
  await expect(page.getByText("Sign in the box to continue.")).toBeVisible();

  expect(await rider.swipeDownOnPad()).toEqual({ scrolledPixels: 0 });
  await rider.pressButton("Next: photo of your ID");
  await expect(page.getByRole("heading", { name: "Photo of your ID" })).toBeVisible();
});

test("an emailed link shows the rider as sent, and a signature appears by itself", async ({
  page,
  business,
  openApp,
}) => {
  const booking = await createBooking(business);
  const recipient = createUniqueEmail("rider");
  await openApp();
  await pressButton(page, /Elena Sousa/);
  await pressButton(page, "Send link");
  await page.getByRole("radio", { name: "Email" }).click();
  await page.getByRole("textbox", { name: "Email address" }).fill(recipient);
  await page.getByRole("dialog").getByRole("button", { name: "Send email" }).click();
  await expect(page.getByText("Sent", { exact: true }).first()).toBeVisible();
  expect(await readOutbox(recipient)).toHaveLength(1);

  await pressButton(page, "QR code");
  await signWaiverByApi(business, booking);
  await expect(page.getByRole("dialog").getByText("1 of 1 signed")).toBeVisible();
});

test("the owner edits the template, previews it and saves a new version", async ({
  page,
  business,
  openApp,
}) => {
  await openApp();
  await openSetting(page, "Waiver template");
  const editor = page.getByRole("textbox", { name: "Agreement" });
  await editor.clear();
  await editor.pressSequentially("I rent from ");
  await pressButton(page, "Insert Business name");
  await page.getByRole("radio", { name: "Preview" }).click();
  await expect(page.getByText("I rent from Harbor Watersports")).toBeVisible();
  await pressButton(page, "Save as new version");

  await expect(page.getByText("Riders now sign version 2")).toBeVisible();
  const template = await unwrapResponse(business.api.GET("/waiver-template"));
  expect(template.text).toBe("I rent from {{business_name}}");
});
