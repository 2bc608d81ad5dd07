import AxeBuilder from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

import { expect } from "./support/fixtures";
import { createWidgetDriver, DECLINED_CARD_NUMBER, getBookingUrl, test } from "./support/widget";

const MAX_TAB_COUNT = 30;

async function expectAccessibleLayout(page: Page) {
  await expect(page.locator(".skeleton")).toHaveCount(0);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
    page.viewportSize()!.width,
  );
}

async function tabTo(page: Page, target: Locator) {
  await target.waitFor();
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
  }
  throw new Error(`${target} has no focus after tabCount=${MAX_TAB_COUNT}`);
}

for (const [colorScheme, width] of [
  ["light", 320],
  ["dark", 320],
  ["light", 1280],
] as const) {
  test(`has no axe violation or overflow in ${colorScheme} at ${width} px`, async ({
    page,
    business,
  }) => {
    const name = "Bennington 22 Tritoon with Bimini Top and Bluetooth Speakers";
    const boat = await business.createFleetItem({ name, type: "boat", hourlyPrice: "123456" });
    await business.createFleetItem({ name: "Whaler 17", type: "boat" });
    await business.createFleetItem({ name: "SUP 1", type: "paddleboard" });
    await business.createZone({ postcodes: ["33141"] });
    await business.createZone({ name: "Sandbar" });
    await business.createBooking({
      startsAt: business.getTimeToday("08:00"),
      lines: [{ fleetItemId: boat.id, durationMinutes: 600 }],
    });
    await page.setViewportSize({ width, height: 720 });
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await page.goto(getBookingUrl(business));
    const widget = createWidgetDriver(page);

    await page.getByRole("checkbox", { name }).check();
    await expectAccessibleLayout(page);
    await widget.pressButton("Continue");
    await page.getByText("No times left on this day").waitFor();
    await expectAccessibleLayout(page);

    await widget.pickOption("Sunday, June 13");
    await page.getByRole("switch").check();
    await widget.pressButton("Continue");
    await page.getByText("Enter the address.").waitFor();
    await expectAccessibleLayout(page);
    await page.getByRole("switch").uncheck();
    await widget.pickOption("10:00 AM");
    await widget.pressButton("Continue");

    await widget.fillContact();
    await expectAccessibleLayout(page);
    await widget.pressButton("Continue");
    await widget.fillCard(DECLINED_CARD_NUMBER);
    await widget.pressButton(/^Pay/);
    await page.getByRole("alert").waitFor();
    await expectAccessibleLayout(page);

    await widget.fillCard();
    await widget.pressButton(/^Pay/);
    await page.getByRole("heading", { name: "You’re booked" }).waitFor();
    await expectAccessibleLayout(page);
  });
}

test("can be completed with the keyboard alone", async ({ page, business }) => {
  await business.createFleetItem();
  await page.goto(getBookingUrl(business));
  const { keyboard } = page;
  async function typeInto(label: string, text: string) {
    await tabTo(page, page.getByLabel(label));
    await keyboard.type(text);
  }

  await tabTo(page, page.getByRole("checkbox"));
  await keyboard.press("Space");
  await keyboard.press("Enter");
  await expect(page.getByText("Pick a time", { exact: true })).toBeFocused();
  await tabTo(page, page.getByRole("radio", { name: "Saturday, June 12" }));
  await keyboard.press("ArrowRight");
  await tabTo(page, page.getByRole("radio", { name: "8:00 AM" }));
  await keyboard.press("ArrowRight");
  await keyboard.press("Enter");
  await typeInto("Full name", "Noah Brandt");
  await typeInto("Phone", "3055550199");
  await typeInto("Email", "noah@example.com");
  await page.getByRole("region", { name: "Your booking" }).waitFor();
  await keyboard.press("Enter");
  await typeInto("Card number", "4242424242424242");
  await typeInto("Expiry", "1231");
  await typeInto("Security code", "123");
  await keyboard.press("Enter");

  await expect(page.getByText("Booking confirmed")).toBeFocused();
  await expect(page.getByText("8:30 AM – 9:30 AM")).toBeVisible();
});

test("the browser's Back button returns to the previous step", async ({ page, business }) => {
  await business.createFleetItem();
  await page.goto(getBookingUrl(business));
  await createWidgetDriver(page).goToDetails();

  await page.goBack();

  await expect(page.getByRole("radio", { name: "10:00 AM" })).toBeChecked();
});

test("the frame follows its content's height and sets no cookie", async ({
  page,
  context,
  business,
  openWidget,
}) => {
  for (let index = 1; index <= 14; index += 1)
    await business.createFleetItem({ name: `Spark ${index}` });
  await business.createFleetItem({ name: "Tandem A", type: "kayak" });
  const widget = await openWidget();
  const getFrameHeight = async () => (await page.locator("iframe").boundingBox())!.height;
  const getOverflow = () =>
    widget.root.locator("html").evaluate((root) => root.scrollHeight - root.clientHeight);

  await expect.poll(getFrameHeight).toBeGreaterThan(1400);
  await expect.poll(getOverflow).toBe(0);
  await expect(widget.root.getByRole("button", { name: "Continue" })).toBeInViewport();

  await widget.pickOption("Kayaks");
  await expect.poll(getFrameHeight).toBeLessThan(500);
  expect(await context.cookies()).toEqual([]);
});

test("finds the held booking after a reload in a frame that is denied storage", async ({
  page,
  business,
  openWidget,
}) => {
  await business.createFleetItem();
  await page.addInitScript(() => {
    if (window === window.top) return;
    Object.defineProperty(window, "sessionStorage", {
      get() {
        throw new DOMException("Access is denied for this document", "SecurityError");
      },
    });
  });
  const widget = await openWidget();
  await widget.goToDeposit();

  await page.reload();

  await expect(widget.root.getByRole("button", { name: "Pay $13.75 deposit" })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toMatch(/Noah|0199|@/);
});

test("keeps typed details across a reload of the direct link", async ({ page, business }) => {
  await business.createFleetItem();
  await page.goto(getBookingUrl(business));
  await createWidgetDriver(page).goToDetails();

  await page.reload();

  await expect(page.getByLabel("Full name")).toHaveValue("Noah Brandt");
});

test.describe("on a device in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("shows two-hour slots from 8:00 to 16:00 business time", async ({
    business,
    openWidget,
  }) => {
    await business.createFleetItem();
    const widget = await openWidget();
    await widget.chooseFleetItems("Spark 1");

    await widget.pickOption("2 h");
    await widget.pickOption("Sunday, June 13");

    await expect(widget.slots.first()).toHaveAccessibleName("8:00 AM");
    await expect(widget.slots.last()).toHaveAccessibleName("4:00 PM");
  });
});
