import { readOutbox, unwrapResponse } from "./support/api";
import { expect } from "./support/fixtures";
import { DECLINED_CARD_NUMBER, listTomorrowsBookings, test } from "./support/widget";

test("a kayak that is toggled off leaves the widget", async ({
  page,
  context,
  business,
  openApp,
  openWidget,
}) => {
  await business.createFleetItem();
  await business.createFleetItem({ name: "Tandem A", type: "kayak" });
  const websitePage = await context.newPage();
  const { root } = await openWidget(websitePage);
  await expect(root.getByRole("checkbox", { name: "Tandem A" })).toBeVisible();

  await page.bringToFront();
  await openApp();
  await page.getByRole("tab", { name: "Fleet" }).click();
  await page.getByRole("switch", { name: "Show Tandem A online" }).click();
  await expect(page.getByText("Tandem A is hidden from your website")).toBeVisible();

  await websitePage.reload();
  await expect(root.getByRole("checkbox", { name: "Spark 1" })).toBeVisible();
  await expect(root.getByRole("checkbox", { name: "Tandem A" })).toHaveCount(0);
});

test("a paid deposit confirms the booking and pushes to the owner", async ({
  business,
  openWidget,
}) => {
  await business.createFleetItem();
  const { staffMember } = await unwrapResponse(business.api.GET("/auth/session"));
  const readPushes = () => readOutbox(staffMember!.id);
  const widget = await openWidget();

  await widget.goToDeposit();
  expect(await listTomorrowsBookings(business)).toMatchObject([
    { status: "pending", source: "online" },
  ]);
  expect(await readPushes()).toEqual([]);

  await widget.fillCard();
  await widget.pressButton("Pay $13.75 deposit");
  await expect(widget.root.getByRole("heading", { name: "You’re booked" })).toBeVisible();
  expect(await listTomorrowsBookings(business)).toMatchObject([
    { status: "confirmed", source: "online", balance: "41.25" },
  ]);
  await expect
    .poll(readPushes, { timeout: 60_000 })
    .toMatchObject([{ channel: "push", body: expect.stringContaining("Noah Brandt") }]);
});

test("books several craft with delivery and sends the receipt and waiver link", async ({
  business,
  openWidget,
}) => {
  await business.createFleetItem();
  await business.createFleetItem({ name: "Tandem A", type: "kayak", hourlyPrice: "25" });
  await business.createZone({ postcodes: ["33141"] });
  const widget = await openWidget();
  const { root } = widget;

  await root.getByRole("checkbox", { name: "Spark 1" }).check();
  await widget.pickOption("Kayaks");
  await expect(root.getByRole("checkbox")).toHaveCount(1);
  await widget.chooseFleetItems("Tandem A");
  await widget.pickOption("2 h $150");
  await widget.pickTomorrowMorning();
  await widget.pressButton("More riders");
  await root.getByRole("switch", { name: "Add delivery" }).check();
  await root.getByLabel("Address").fill("1 Ocean Drive");
  await root.getByLabel("Postcode").fill("90210");
  await widget.pressButton("Continue");
  await expect(root.getByText("Outside delivery area")).toBeVisible();
  await root.getByLabel("Postcode").fill("33141");
  await widget.pressButton("Continue");

  await expect(root.getByRole("region", { name: "Your booking" })).toContainText(
    /Delivery · North Beach\$20.00Tax 10%\$17.00Total\$187.00/,
  );
  await widget.fillContact();
  await widget.pressButton("Continue");
  await widget.fillCard();
  await widget.pressButton("Pay $46.75 deposit");

  const waiverUrl = await root.getByRole("link", { name: "Sign the waiver" }).getAttribute("href");
  expect(await listTomorrowsBookings(business)).toMatchObject([
    { riderCount: 3, total: "187.00", deliveryKind: "dropoff", lines: { length: 2 } },
  ]);
  await expect
    .poll(() => readOutbox(widget.email))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ subject: expect.stringMatching(/receipt/i) }),
        expect.objectContaining({ body: expect.stringContaining(waiverUrl!) }),
      ]),
    );
});

test("confirms at once as pay at the dock without a deposit", async ({ business, openWidget }) => {
  await business.createFleetItem();
  await business.api.PATCH("/business", { body: { depositPct: "0" } });
  const widget = await openWidget();

  await widget.goToDetails();
  await widget.pressButton("Book now");

  await expect(widget.root.getByRole("heading", { name: "You’re booked" })).toBeVisible();
  await expect(widget.root.getByText("Pay at the dock$55.00")).toBeVisible();
});

test("charges once after a decline, a reload and a double click", async ({
  page,
  business,
  openWidget,
}) => {
  await business.createFleetItem();
  const widget = await openWidget();
  const { root } = widget;
  await widget.goToDeposit();

  await widget.fillCard(DECLINED_CARD_NUMBER);
  await widget.pressButton(/^Pay/);
  await expect(root.getByRole("alert")).toContainText("This card was declined");
  await page.reload();
  await expect(root.getByLabel("Card number")).toHaveValue("");
  await widget.fillCard();
  await root.getByRole("button", { name: /^Pay/ }).dblclick();
  await root.getByRole("heading", { name: "You’re booked" }).waitFor();
  await page.reload();

  await expect(root.getByRole("heading", { name: "You’re booked" })).toBeVisible();
  const [booking, ...otherBookings] = await listTomorrowsBookings(business);
  const { payments } = await business.readBooking(booking!.id);
  expect(payments.map(({ status }) => status)).toEqual(["failed", "succeeded"]);
  expect(otherBookings).toEqual([]);
});
