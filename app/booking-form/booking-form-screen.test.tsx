import { screen, waitFor } from "@testing-library/react-native";

import { FLEET_ITEMS, mockBookingFormApi, renderBookingForm } from "@/test/booking-form";
import { buildBooking } from "@/test/factories/booking";
import { buildAvailability, buildQuote } from "@/test/factories/quote";
import { mockApi } from "@/test/mock-api";
import { setOnline } from "@/test/render";

const PREFILL = { customerId: "customer-1", fleetItemId: "fleet-item-1" };

beforeEach(mockBookingFormApi);

function mockCreate() {
  const createBooking = mockApi.POST("/bookings", buildBooking());
  return async () => {
    await screen.findByText("Booking saved");
    return createBooking.mock.lastCall?.[0].body;
  };
}

it("saves a walk-up for a recent customer and opens the booking", async () => {
  const readSavedBody = mockCreate();
  const { pressButton, pressTile, getCurrentRoute } = await renderBookingForm();

  await pressButton("Elena Sousa");
  await pressTile("Spark 1");
  await screen.findByText("$55.00");
  await pressButton("Save booking");

  expect(await readSavedBody()).toMatchObject({
    source: "walkup",
    startsAt: null,
    customerId: "customer-1",
    riderCount: 1,
    lines: [{ fleetItemId: "fleet-item-1", durationMinutes: 60 }],
  });
  expect(getCurrentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "booking-1" } });
});

it("starts a new customer from the typed name", async () => {
  const readSavedBody = mockCreate();
  const { user, pressButton } = await renderBookingForm({ fleetItemId: "fleet-item-1" });

  await user.paste(await screen.findByLabelText("Customer"), "Marcus Webb");
  await pressButton("New customer, Marcus Webb");
  await user.paste(screen.getByLabelText("Phone"), "202 555 0142");
  await pressButton("Save booking");

  expect(await readSavedBody()).toMatchObject({
    customer: { name: "Marcus Webb", phone: "202 555 0142", email: null },
  });
});

it("offers the customer who has the entered phone number", async () => {
  const { user, pressButton } = await renderBookingForm();

  await pressButton("New customer");
  await user.paste(screen.getByLabelText("Phone"), "305-555-0142");
  await pressButton("Book for Elena Sousa");

  expect(screen.getByRole("button", { name: "Change customer" })).toBeOnTheScreen();
});

it("names the missing customer and craft without sending a request", async () => {
  const createBooking = mockApi.POST("/bookings", buildBooking());
  const { pressButton } = await renderBookingForm();

  await pressButton("Save booking");

  expect(await screen.findByText("Choose a customer or add a new one.")).toBeOnTheScreen();
  expect(screen.getByText("Choose at least one craft.")).toBeOnTheScreen();
  expect(createBooking).not.toHaveBeenCalled();
});

it("books the picked date and time in the business's time zone", async () => {
  const readSavedBody = mockCreate();
  const { services, pressButton } = await renderBookingForm(PREFILL);
  services.dateTimePicker.pickDate.mockResolvedValue("2027-07-10");
  services.dateTimePicker.pickTime.mockResolvedValue("10:05");

  await pressButton("Date");
  await pressButton("Other start time");
  await screen.findByRole("button", { name: "10:05 AM", selected: true });
  await pressButton("Save booking");

  expect(await readSavedBody()).toMatchObject({
    source: "manual",
    startsAt: "2027-07-10T10:05:00-04:00",
  });
});

it("lists free craft with their price before busy craft with their next free time", async () => {
  mockApi.GET("/fleet-items", FLEET_ITEMS.slice(0, 3));
  mockApi.GET("/availability", [
    buildAvailability("fleet-item-1", { status: "overdue" }),
    buildAvailability("fleet-item-2", { status: "booked", nextFreeAt: "2027-06-12T18:15:00Z" }),
    buildAvailability("kayak-1", { price: "25.00" }),
  ]);
  await renderBookingForm();

  const tiles = await screen.findAllByRole("checkbox");

  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
    "Kayak 1, $25",
    "Spark 1, Still out",
    "Spark 2, Free 2:15 PM",
  ]);
});

it("picks a number of free kayaks in one step", async () => {
  mockApi.GET(
    "/availability",
    FLEET_ITEMS.map(({ id }) =>
      buildAvailability(id, id === "kayak-2" ? { status: "booked" } : {}),
    ),
  );
  const readSavedBody = mockCreate();
  const { pressButton } = await renderBookingForm({ customerId: "customer-1" });

  await pressButton("Kayaks");
  await pressButton("4 kayaks");
  await pressButton("Save booking");

  const body = await readSavedBody();
  expect(body?.lines.map((line) => line.fleetItemId)).toEqual([
    "kayak-1",
    "kayak-3",
    "kayak-4",
    "kayak-5",
  ]);
  expect(body?.riderCount).toBe(4);
});

it("gives one line its own custom length", async () => {
  const readSavedBody = mockCreate();
  const { pressButton, pressTile } = await renderBookingForm(PREFILL);

  await pressTile("Kayak 1");
  await pressButton("Length for Kayak 1: 1 h");
  await pressButton("Increase Days");
  await pressButton("Set to 1 day 1 h");
  await pressButton("Save booking");

  expect((await readSavedBody())?.lines.map((line) => line.durationMinutes)).toEqual([60, 1500]);
});

it("offers a longer preset that costs less", async () => {
  mockApi.POST("/bookings/quote", ({ body }) => {
    const quote = buildQuote(body);
    const cheaperPreset = { durationMinutes: 240, price: "45.00" };
    return { ...quote, lines: quote.lines.map((line) => ({ ...line, cheaperPreset })) };
  });
  const { pressButton } = await renderBookingForm(PREFILL);

  await screen.findByText("4 h costs less: $45.00");
  await pressButton("Make it 4 h");

  expect(screen.getByRole("button", { name: "Length for Spark 1: 4 h" })).toBeOnTheScreen();
});

it("quotes delivery with the zone that the postcode selects", async () => {
  mockApi.GET("/delivery-zones/match", { zoneId: "zone-1" });
  const quoteBooking = mockApi.POST("/bookings/quote", ({ body }) => buildQuote(body));
  const { user } = await renderBookingForm(PREFILL);

  await user.press(await screen.findByRole("switch", { name: "Delivery" }));
  await user.paste(screen.getByLabelText("Postcode"), "33141");

  expect(await screen.findByText("North Beach · $20.00")).toBeOnTheScreen();
  await waitFor(() => expect(quoteBooking.mock.lastCall?.[0].body.delivery?.zoneId).toBe("zone-1"));
});

it("lets staff choose a zone for a postcode outside the delivery area", async () => {
  mockApi.GET("/delivery-zones/match", { zoneId: null });
  const readSavedBody = mockCreate();
  const { user, pressButton } = await renderBookingForm(PREFILL);
  await user.press(await screen.findByRole("switch", { name: "Delivery" }));
  await user.paste(screen.getByLabelText("Address"), "1 Far Road");
  await user.paste(screen.getByLabelText("Postcode"), "99999");
  await screen.findByText("Outside delivery area");

  await pressButton(/^Zone:/);
  await user.press(screen.getByRole("radio", { name: "North Beach · $20.00" }));
  await pressButton("Save booking");

  expect((await readSavedBody())?.delivery).toEqual({
    kind: "dropoff",
    address: "1 Far Road",
    postcode: "99999",
    zoneId: "zone-1",
  });
});

it("says that a new booking needs a connection while offline", async () => {
  await renderBookingForm(PREFILL);
  await screen.findByText("$55.00");

  setOnline(false);

  expect(screen.getByText(/New bookings need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save booking" })).toBeDisabled();
});

it("asks before discarding input", async () => {
  const { services, pressButton, pressTile, getCurrentRoute } = await renderBookingForm();
  services.dialogs.confirm.mockResolvedValue(false);

  await pressTile("Spark 1");
  await pressButton("Close");

  expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(getCurrentRoute().name).toBe("Subject");
});

it("leads an owner without a fleet to the first craft", async () => {
  mockApi.GET("/fleet-items", []);
  const { pressButton, getCurrentRoute } = await renderBookingForm();

  await pressButton("Add your first craft");

  expect(getCurrentRoute().name).toBe("FleetItemForm");
});

it("marks an overdue craft that is bookable later today, and picks it last", async () => {
  const dueBackAt = "2027-06-12T14:30:00Z";
  mockApi.GET(
    "/fleet-items",
    FLEET_ITEMS.map((item) => (item.id === "kayak-1" ? { ...item, dueBackAt } : item)),
  );
  const { pressButton } = await renderBookingForm({ startsAt: "2027-06-12T18:00:00Z" });

  await pressButton("Kayaks");
  await pressButton("4 kayaks");

  expect(screen.getByRole("checkbox", { name: /^Kayak 1, .* still out$/ })).not.toBeChecked();
});
