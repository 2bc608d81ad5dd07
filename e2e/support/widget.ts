import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import type { FrameLocator, Page } from "@playwright/test";

import { createUniqueEmail, unwrapResponse } from "./api";
import type { TestBusiness } from "./business";
import { SERVER_URL } from "./environment";
import { test as baseTest } from "./fixtures";

const APPROVED_CARD_NUMBER = "4242424242424242";
export const DECLINED_CARD_NUMBER = "4000000000000002";

/** A customer's actions in the widget, whether it is framed or a page of its own. */
export function createWidgetDriver(root: Page | FrameLocator) {
  const email = createUniqueEmail("rider");
  const pressButton = (name: string | RegExp) => root.getByRole("button", { name }).click();
  const pickOption = (name: string | RegExp) => root.getByRole("radio", { name }).check();

  return {
    root,
    email,
    pressButton,
    pickOption,
    slots: root.getByRole("radiogroup", { name: "Start time" }).getByRole("radio"),

    async chooseFleetItems(...names: string[]) {
      for (const name of names) await root.getByRole("checkbox", { name }).check();
      await pressButton("Continue");
    },

    /** Picks 10:00 on the day after the server's start date. */
    async pickTomorrowMorning() {
      await pickOption("Sunday, June 13");
      await pickOption("10:00 AM");
    },

    async fillContact(phone = "(305) 555-0199") {
      await root.getByLabel("Full name").fill("Noah Brandt");
      await root.getByLabel("Phone").fill(phone);
      await root.getByLabel("Email").fill(email);
    },

    async fillCard(number = APPROVED_CARD_NUMBER) {
      await root.getByLabel("Name on card").fill("Noah Brandt");
      await root.getByLabel("Card number").fill(number);
      await root.getByLabel("Expiry").fill("12/31");
      await root.getByLabel("Security code").fill("123");
    },

    async goToDetails(fleetItemName = "Spark 1") {
      await this.chooseFleetItems(fleetItemName);
      await this.pickTomorrowMorning();
      await pressButton("Continue");
      await this.fillContact();
    },

    async goToDeposit() {
      await this.goToDetails();
      await pressButton("Continue");
      await root.getByLabel("Card number").waitFor();
    },
  };
}

export function getBookingUrl(business: TestBusiness): string {
  return `${SERVER_URL}/book/${business.widgetKey}`;
}

export async function listTomorrowsBookings(business: TestBusiness) {
  const query = { startDate: "2027-06-13", endDate: "2027-06-13" };
  return unwrapResponse(business.api.GET("/bookings", { params: { query } }));
}

interface WidgetFixtures {
  /** The business's own website: a page on another origin that holds the embed code. */
  websiteUrl: string;
  openWidget: (page?: Page) => Promise<ReturnType<typeof createWidgetDriver>>;
}

export const test = baseTest.extend<WidgetFixtures>({
  websiteUrl: async ({ business }, use) => {
    const { embedCode } = await unwrapResponse(business.api.GET("/business/widget"));
    const server = createServer((_, response) => {
      response.setHeader("Content-Type", "text/html; charset=utf-8");
      response.end(`<!doctype html><html lang="en"><title>Rentals</title>
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <h1>Rent with us</h1>${embedCode}<footer>Harbor Watersports</footer>`);
    }).listen(0, "127.0.0.1");
    await once(server, "listening");
    await use(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    server.closeAllConnections();
    server.close();
  },

  openWidget: async ({ page, websiteUrl }, use) => {
    await use(async (websitePage = page) => {
      await websitePage.goto(websiteUrl);
      return createWidgetDriver(websitePage.frameLocator("iframe[title='Book online']"));
    });
  },
});
