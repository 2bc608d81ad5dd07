import { test as baseTest } from "@playwright/test";

import { CREDENTIALS_STORAGE_KEY } from "@/lib/session-store";

import { readServerTime, type TestAccount } from "./api";
import { createBusiness, type TestBusiness } from "./business";
import { createNetwork, type Network } from "./network";

export { expect } from "@playwright/test";

interface Fixtures {
  /** A new business in New York with USD and 10% tax. */
  business: TestBusiness;
  /** Opens the app signed in as `account`, by default the owner of `business`. */
  openApp: (account?: TestAccount) => Promise<void>;
  network: Network;
  /** Returns the number of taps in the page since the test began. */
  getTapCount: () => number;
}

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, use) => {
    // Only the date is shifted: Playwright's clock would also replace timers and animation frames.
    const offsetMs = (await readServerTime()).getTime() - Date.now();
    await context.addInitScript((clockOffsetMs) => {
      const SystemDate = Date;
      const getNow = () => SystemDate.now() + clockOffsetMs;
      window.Date = new Proxy(SystemDate, {
        construct: (target, values) =>
          Reflect.construct(target, values.length ? values : [getNow()]),
        get: (target, key) => (key === "now" ? getNow : Reflect.get(target, key)),
      });
    }, offsetMs);
    await use(context);
  },

  page: async ({ page }, use) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await use(page);
    baseTest.expect(pageErrors, "uncaught errors in the page").toEqual([]);
  },

  business: async ({}, use) => use(await createBusiness()),

  openApp: async ({ page, business }, use) => {
    await use(async ({ token, accountId } = business.owner) => {
      // Any document of the preview's origin gives access to its storage.
      await page.goto("/status");
      await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
        CREDENTIALS_STORAGE_KEY,
        JSON.stringify({ token, accountId }),
      ] as const);
      await page.goto("/");
      await page.getByRole("tablist").waitFor();
    });
  },

  network: async ({ page }, use) => use(await createNetwork(page)),

  getTapCount: async ({ page }, use) => {
    let tapCount = 0;
    await page.exposeFunction("countTap", () => (tapCount += 1));
    await page.addInitScript(`addEventListener("pointerdown", () => countTap(), true)`);
    await use(() => tapCount);
  },
});
