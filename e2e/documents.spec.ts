import type { Page } from "@playwright/test";

import { createUniqueEmail, readOutbox } from "./support/api";
import { getButton } from "./support/app";
import type { TestBusiness } from "./support/business";
import { expect, test } from "./support/fixtures";
import { getDeviceCalls } from "./support/stand-ins";

async function openInvoice(page: Page) {
  await getButton(page, /Elena Sousa/).click();
  await getButton(page, "Invoice").click();
}

async function createBooking(business: TestBusiness, email: string | null) {
  const jetSki = await business.createFleetItem();
  return business.createBooking({
    customer: { name: "Elena Sousa", phone: "+13055550142", email },
    startsAt: business.getTimeToday("16:00"),
    lines: [{ fleetItemId: jetSki.id, durationMinutes: 120 }],
  });
}

async function expectEmail(recipient: string, subject: string) {
  const listSubjects = async () => (await readOutbox(recipient)).map((email) => email.subject);
  await expect.poll(listSubjects).toEqual([subject]);
}

test("opens the invoice by a link that needs no session", async ({
  page,
  business,
  openApp,
  request,
}) => {
  await createBooking(business, null);
  await openApp();
  await openInvoice(page);

  await getButton(page, "Print PDF").click();

  await expect(page.getByTestId("document-preview")).toContainText("INV-000001");
  const [call] = await getDeviceCalls(page);
  const response = await request.get(call?.argument ?? "");
  expect(response.headers()["content-type"]).toBe("application/pdf");
});

test("corrects a rejected address, resends and saves it", async ({ page, business, openApp }) => {
  const email = createUniqueEmail("elena");
  const booking = await createBooking(business, "elena@rejected.example.com");
  await openApp();
  await openInvoice(page);
  await getButton(page, "Email invoice").click();
  await getButton(page, "Send invoice").click();

  await getButton(page, "Fix address and resend").click();
  await page.getByLabel("Email address").fill(email);
  await getButton(page, "Resend invoice").click();

  await expectEmail(email, "Invoice INV-000001 from Harbor Watersports");
  await expect(page.getByText("Sent", { exact: true }).filter({ visible: true })).toBeVisible();
  expect((await business.readBooking(booking.id)).customer.email).toBe(email);
});

test("tells a customer without an address about a cancellation", async ({
  page,
  business,
  openApp,
}) => {
  const email = createUniqueEmail("elena");
  await createBooking(business, null);
  await openApp();
  await getButton(page, /Elena Sousa/).click();
  await getButton(page, /More actions/).click();
  await getButton(page, /^Cancel booking/).click();
  await page.getByRole("button", { name: "Keep booking" }).waitFor();
  await page.getByRole("button", { name: "Cancel booking" }).last().click();

  await getButton(page, "Tell the customer").click();
  await page.getByLabel("Email address").fill(email);
  await getButton(page, "Send cancellation").click();

  await expectEmail(email, "Booking #1001 with Harbor Watersports is cancelled");
});

test("puts saved business details and a logo on the invoice", async ({
  page,
  business,
  openApp,
}) => {
  await createBooking(business, null);
  await openApp();
  await openInvoice(page);
  await getButton(page, "Add business details").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Add logo").click();
  await (await fileChooser).setFiles("assets/images/icon.png");
  await page.getByRole("button", { name: "Change logo" }).waitFor();
  await page.getByLabel("Address", { exact: true }).fill("12 Marina Way");

  await getButton(page, "Save details").click();

  await page.getByText("Business details saved").waitFor();
  const preview = page.getByTestId("document-preview").filter({ hasText: "Elena Sousa" });
  await expect(preview).toContainText("12 Marina Way");
  await expect(preview.getByRole("img", { name: "Business logo" })).toBeVisible();
});
