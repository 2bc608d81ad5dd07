import type { Page } from "@playwright/test";

import type { TestBusiness } from "./support/business";
import { expect } from "./support/fixtures";
import { listTomorrowsBookings, test } from "./support/widget";

function bookTomorrow(
  business: TestBusiness,
  fleetItemId: string,
  time: string,
  durationMinutes: number,
) {
  const startsAt = business.getTimeToday(time, 1);
  return business.createBooking({ startsAt, lines: [{ fleetItemId, durationMinutes }] });
}

/** The server handles the next request to `url`, but its response never arrives. */
function dropNextResponse(page: Page, url: string) {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test("offers other craft of the type, then the next free day", async ({ business, openWidget }) => {
  const jetSki = await business.createFleetItem();
  await business.createFleetItem({ name: "Spark 2" });
  await bookTomorrow(business, jetSki.id, "08:00", 600);
  const widget = await openWidget();
  await widget.chooseFleetItems("Spark 1");

  await widget.pickOption("Sunday, June 13");
  await widget.pressButton("Next free day: Mon, Jun 14");
  await expect(widget.root.getByRole("radio", { name: "Monday, June 14" })).toBeChecked();
  await expect(widget.slots).toHaveCount(19);

  await widget.pickOption("Sunday, June 13");
  await widget.pressButton("Spark 2 19 times from 8:00 AM");
  await expect(widget.slots).toHaveCount(19);
  await expect(widget.root.getByText("Spark 1")).toHaveCount(0);
});

test("keeps the typed details and offers the nearest times after a lost race", async ({
  business,
  openWidget,
}) => {
  const jetSki = await business.createFleetItem();
  const widget = await openWidget();
  const { root } = widget;
  await widget.goToDetails();

  await bookTomorrow(business, jetSki.id, "10:00", 60);
  await widget.pressButton("Continue");

  await expect(root.getByRole("alert")).toContainText("10:00 AM is no longer available");
  await expect(root.getByRole("radiogroup", { name: "Nearest times" })).toHaveText(
    "8:00 AM8:30 AM11:30 AM",
  );
  await expect(root.getByLabel("Email")).toHaveValue(widget.email);
  await widget.pickOption("11:30 AM");
  await widget.pressButton("Continue");
  await expect(root.getByLabel("Card number")).toBeVisible();
  await expect(root.getByText("11:30 AM – 12:30 PM")).toBeVisible();
});

test("asks for another time when the booking was released and its slot resold", async ({
  business,
  openWidget,
}) => {
  const jetSki = await business.createFleetItem();
  const widget = await openWidget();
  await widget.goToDeposit();
  await widget.fillCard();
  const { id } = (await listTomorrowsBookings(business))[0]!;
  await business.api.POST("/bookings/{id}/cancel", { params: { path: { id } }, body: {} });
  await bookTomorrow(business, jetSki.id, "10:00", 60);

  await widget.pressButton(/^Pay/);

  await expect(widget.root.getByRole("alert")).toContainText("Pick a time to book again");
  await expect(widget.slots).toHaveCount(14);
  expect((await business.readBooking(id)).payments).toEqual([]);
});

test("frees the held slot when the customer goes back from the deposit", async ({
  business,
  openWidget,
}) => {
  await business.createFleetItem();
  const widget = await openWidget();
  await widget.goToDeposit();

  await widget.pressButton("Back");
  await expect(widget.root.getByLabel("Full name")).toHaveValue("Noah Brandt");
  await widget.pressButton("Continue");

  await expect(widget.root.getByLabel("Card number")).toBeVisible();
  const statuses = (await listTomorrowsBookings(business)).map(({ status }) => status);
  expect(statuses).toEqual(["pending"]);
});

test("books and charges once when both responses are lost", async ({
  page,
  business,
  openWidget,
}) => {
  await business.createFleetItem();
  const widget = await openWidget();
  await widget.goToDetails();

  await dropNextResponse(page, "**/bookings");
  await widget.pressButton("Continue");
  await expect(widget.root.getByRole("alert")).toContainText("We couldn’t connect");
  await page.reload();
  await widget.fillContact();
  await widget.pressButton("Continue");
  await widget.fillCard();
  await dropNextResponse(page, "**/deposit");
  await widget.pressButton(/^Pay/);

  await expect(widget.root.getByRole("heading", { name: "You’re booked" })).toBeVisible();
  expect(await listTomorrowsBookings(business)).toMatchObject([{ balance: "41.25" }]);
});

test("returns to the list when the chosen craft is hidden meanwhile", async ({
  business,
  openWidget,
}) => {
  const { id } = await business.createFleetItem();
  await business.createFleetItem({ name: "Spark 2" });
  const widget = await openWidget();
  await widget.goToDetails();
  await widget.root.getByRole("region", { name: "Your booking" }).waitFor();

  await business.api.PATCH("/fleet-items/{id}", {
    params: { path: { id } },
    body: { showOnline: false },
  });
  await widget.pressButton("Continue");

  await expect(widget.root.getByRole("alert")).toContainText("no longer available");
  await expect(widget.root.getByRole("checkbox")).toHaveCount(1);
});

test("shows a rejected phone number at its field", async ({ business, openWidget }) => {
  await business.createFleetItem();
  const widget = await openWidget();
  await widget.goToDetails();

  await widget.fillContact("12345");
  await widget.pressButton("Continue");

  await expect(widget.root.getByLabel("Phone")).toHaveAccessibleDescription(/Check this number/);
  await expect(widget.root.getByLabel("Phone")).toBeFocused();
});

test("returns to the times when the countdown ends on a released booking", async ({
  page,
  business,
  openWidget,
}) => {
  await business.createFleetItem();
  await page.route("**/public/**/bookings", async (route) => {
    const booking = await (await route.fetch()).json();
    await page.request.post(`${route.request().url()}/${booking.token}/release`);
    await route.fulfill({ json: { ...booking, expiresInSeconds: 1 } });
  });
  const widget = await openWidget();
  await widget.goToDetails();

  await widget.pressButton("Continue");

  await expect(widget.root.getByRole("alert")).toContainText("Your time is no longer held");
  await expect(widget.root.getByRole("radio", { name: "10:00 AM" })).toBeChecked();
});

test("reports a charge that is declined after a gateway timeout", async ({
  page,
  business,
  openWidget,
}) => {
  await business.createFleetItem();
  await page.route("**/deposit", async (route) => {
    const response = await page.request.get(
      route
        .request()
        .url()
        .replace(/\/deposit$/, ""),
    );
    await route.fulfill({ json: { ...(await response.json()), isPaymentProcessing: true } });
  });
  const widget = await openWidget();
  await widget.goToDeposit();
  await widget.fillCard();

  await widget.pressButton(/^Pay/);

  await expect(widget.root.getByRole("alert")).toContainText("That payment didn’t go through");
});
