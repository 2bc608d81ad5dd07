import { openAsBlob } from "node:fs";
import path from "node:path";

import { expect, type Locator, type Page } from "@playwright/test";

import { unwrapResponse } from "./api";
import type { TestBusiness } from "./business";
import { confirmDialog } from "./stand-ins";

export const PHOTO_PATH = path.join(__dirname, "../../assets/images/icon.png");

async function drawSignature(page: Page, pad: Locator): Promise<void> {
  await pad.scrollIntoViewIfNeeded();
  await pad.hover({ position: { x: 40, y: 100 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (const [offsetX, offsetY] of [
    [80, 30],
    [110, 110],
    [160, 50],
    [240, 90],
  ] as const) {
    await page.mouse.move(x + offsetX, y + offsetY, { steps: 4 });
  }
  await page.mouse.up();
}

/** A rider's actions, on the staff device or on the web page, whose labels are the same. */
export function createSigningDriver(page: Page) {
  const pressButton = (name: string) => page.getByRole("button", { name, exact: true }).click();
  const getField = (name: string | RegExp) => page.getByRole("textbox", { name });

  return {
    pressButton,
    signaturePad: page.getByLabel("Signature pad"),

    /** `personIndex` is 0 for the signer, and counts the children from 1. */
    async fillPerson(name: string, dateOfBirth = "1990-05-14", personIndex = 0) {
      const [year = "", month = "", day = ""] = dateOfBirth.split("-");
      await getField("Full name").nth(personIndex).fill(name);
      await getField(/Month/).nth(personIndex).fill(month);
      await getField(/Day/).nth(personIndex).fill(day);
      await getField(/Year/).nth(personIndex).fill(year);
    },

    async acceptAndSign() {
      await page.getByRole("checkbox", { name: "I have read the agreement" }).click();
      await drawSignature(page, this.signaturePad);
      await pressButton("Next: photo of your ID");
    },

    /** Drags a finger down the pad, which would otherwise scroll the form towards its top. */
    async swipeDownOnPad() {
      await this.signaturePad.hover();
      const { x, y } = (await this.signaturePad.boundingBox())!;
      const session = await page.context().newCDPSession(page);
      const sendTouch = (type: "touchStart" | "touchMove", offsetY: number) =>
        session.send("Input.dispatchTouchEvent", {
          type,
          touchPoints: [{ x: x + 100, y: y + offsetY }],
        });
      await sendTouch("touchStart", 20);
      for (const offsetY of [40, 60, 80, 100, 120]) await sendTouch("touchMove", offsetY);
      const scrolledPixels = (await this.signaturePad.boundingBox())!.y - y;
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
      return { scrolledPixels };
    },

    async addIdPhoto() {
      const fileChooser = page.waitForEvent("filechooser");
      await page.getByRole("button", { name: /^Take.* photo$/ }).click();
      await (await fileChooser).setFiles(PHOTO_PATH);
      await page.getByText("Retake photo").waitFor();
    },

    async fillCard(number = "4242424242424242") {
      await getField("Card number").fill(number);
      await getField("Expiry").fill("12/31");
      await getField("Security code").fill("123");
    },

    /** Continues from the filled-in details to the card step. */
    async goToCard() {
      await pressButton("Next: read and sign");
      await this.acceptAndSign();
      await this.addIdPhoto();
      await pressButton("Next: card on file");
    },

    async signWithCard(name = "Elena Sousa") {
      await this.fillPerson(name);
      await this.goToCard();
      await this.fillCard();
      await pressButton("Save card and finish");
      await expect(page.getByRole("heading", { name: "You’re all set" })).toBeVisible();
    },
  };
}

/** Signs as the only rider on the open signing screen, then takes the phone back as staff. */
export async function signWaiverOnDevice(page: Page, name?: string): Promise<void> {
  const rider = createSigningDriver(page);
  await rider.signWithCard(name);
  await rider.pressButton("Hand back to staff");
  await confirmDialog(page, "I’m staff");
}

export async function readWaiverUrl(business: TestBusiness, booking: { id: string }) {
  const params = { path: { id: booking.id } };
  return (await unwrapResponse(business.api.GET("/bookings/{id}/waiver-link", { params }))).url;
}

/** Signs with a card on file, without a browser. */
export async function signWaiverByApi(
  { api }: TestBusiness,
  booking: { id: string },
  name = "Elena Sousa",
) {
  const params = { path: { id: booking.id } };
  const signer = { name, dateOfBirth: "1990-05-14" };
  const agreement = await unwrapResponse(
    api.POST("/bookings/{id}/waiver-agreement", { params, body: { signer } }),
  );
  const formData = new FormData();
  formData.append("file", await openAsBlob(PHOTO_PATH));
  const photo = await unwrapResponse(
    api.POST("/media", { body: { file: "" }, bodySerializer: () => formData }),
  );
  const card = {
    number: "4242424242424242",
    expiryMonth: 12,
    expiryYear: 2031,
    securityCode: "123",
  };
  return unwrapResponse(
    api.POST("/bookings/{id}/waivers", {
      params,
      body: {
        signer,
        agreementSha256: agreement.sha256,
        hasAccepted: true,
        signature: [
          [
            { x: 10, y: 80 },
            { x: 90, y: 20 },
            { x: 200, y: 70 },
          ],
        ],
        idPhotoKey: photo.key,
        card: { ...card, holderName: name },
      },
    }),
  );
}
