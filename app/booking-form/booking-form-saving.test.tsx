import { act, screen } from "@testing-library/react-native";

import { storeBooking } from "@/lib/booking-cache";
import { mockBookingFormApi, renderBookingForm } from "@/test/booking-form";
import { buildBooking, buildBookingLine } from "@/test/factories/booking";
import { buildConflict, buildQuote } from "@/test/factories/quote";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";

const PREFILL = { customerId: "customer-1", fleetItemId: "fleet-item-1" };
const SAVED_MESSAGE = "Booking saved";

beforeEach(mockBookingFormApi);

describe("a conflict", () => {
  function mockConflict() {
    mockApi.POST("/bookings/quote", ({ body }) =>
      buildQuote(body, { conflicts: [buildConflict()] }),
    );
  }

  beforeEach(() => {
    mockApi.POST("/bookings/alternatives", {
      replacements: [
        { lineIndex: 0, fleetItemId: "fleet-item-2", fleetItemName: "Spark 2", price: "60.00" },
      ],
      startTimes: ["2027-06-12T15:15:00Z"],
    });
  });

  it("shows the clashing booking and keeps the input when another device saved first", async () => {
    mockApi.POST("/bookings", apiError(409, "booking_conflict"));
    const { user, pressButton } = await renderBookingForm(PREFILL);
    await screen.findByText("$55.00");
    await user.paste(screen.getByLabelText("Note for the dock"), "Bring a dry bag");

    mockConflict();
    await pressButton("Save booking");

    expect(await screen.findByText("Marcus Webb · #1040")).toBeOnTheScreen();
    expect(screen.getByText("Already booked")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note for the dock")).toHaveDisplayValue("Bring a dry bag");
  });

  it("is fixed in one tap by another craft", async () => {
    mockConflict();
    const { pressButton } = await renderBookingForm(PREFILL);

    await pressButton("Use Spark 2 · $60");

    expect(screen.getByRole("checkbox", { name: /^Spark 2/ })).toBeChecked();
    expect(screen.queryByText("Already booked")).toBeNull();
  });

  it("is fixed in one tap by the nearest free time", async () => {
    mockConflict();
    const { pressButton } = await renderBookingForm(PREFILL);

    await pressButton("Start at 11:15 AM");

    expect(screen.getByText("Craft for 11:15 AM – 12:15 PM")).toBeOnTheScreen();
  });
});

describe("a save without an answer", () => {
  async function saveWithoutAnswer() {
    const lostRequest = mockApi.POST("/bookings", networkFailure());
    const view = await renderBookingForm(PREFILL);
    await view.pressButton("Save booking");
    await screen.findByText(/it won’t be booked twice/);
    return { ...view, lostRequest: lostRequest.mock.lastCall?.[0] };
  }

  it("is retried with the same idempotency key", async () => {
    const { pressButton, lostRequest } = await saveWithoutAnswer();
    const createBooking = mockApi.POST("/bookings", buildBooking());

    await pressButton("Save booking");

    await screen.findByText(SAVED_MESSAGE);
    expect(createBooking.mock.lastCall?.[0].headers["idempotency-key"]).toBe(
      lostRequest?.headers["idempotency-key"],
    );
  });

  it("is replayed and then updated when the form has changed", async () => {
    const { pressButton, lostRequest } = await saveWithoutAnswer();
    const createBooking = mockApi.POST("/bookings", buildBooking());
    const updateBooking = mockApi.PUT("/bookings/{id}", buildBooking());

    await pressButton("2 h");
    await pressButton("Save booking");

    await screen.findByText(SAVED_MESSAGE);
    expect(createBooking.mock.calls.map(([{ body }]) => body)).toEqual([lostRequest?.body]);
    expect(updateBooking.mock.lastCall?.[0].body).toMatchObject({
      version: 1,
      lines: [{ durationMinutes: 120 }],
    });
  });
});

describe("an edit", () => {
  it("moves every line with the start and names the stored version", async () => {
    const laterLine = buildBookingLine({
      id: "line-2",
      fleetItemId: "fleet-item-2",
      startsAt: "2027-06-12T15:30:00Z",
    });
    mockApi.GET(
      "/bookings/{id}",
      buildBooking({ version: 3, lines: [buildBookingLine(), laterLine] }),
    );
    const updateBooking = mockApi.PUT("/bookings/{id}", buildBooking({ version: 4 }));
    const { pressButton, getCurrentRoute } = await renderBookingForm({ bookingId: "booking-1" });

    await pressButton("2:00 PM");
    await pressButton("Save booking");

    await screen.findByText(SAVED_MESSAGE);
    expect(updateBooking.mock.lastCall?.[0].body).toMatchObject({
      version: 3,
      startsAt: "2027-06-12T18:00:00.000Z",
      lines: [{ id: "line-1" }, { id: "line-2", startsAt: "2027-06-12T18:30:00.000Z" }],
    });
    expect(getCurrentRoute().name).toBe("Previous");
  });

  it("locks the start and the craft that is out", async () => {
    mockApi.GET(
      "/bookings/{id}",
      buildBooking({ status: "checked_out", lines: [buildBookingLine({ state: "out" })] }),
    );
    await renderBookingForm({ bookingId: "booking-1" });

    expect(await screen.findByRole("checkbox", { name: "Spark 1, Out now" })).toBeDisabled();
    expect(screen.queryByRole("button", { name: "Tomorrow" })).toBeNull();
  });

  it("keeps its input when another device changes the booking, until told to reload", async () => {
    mockApi.GET("/bookings/{id}", buildBooking());
    const { user, queryClient, pressButton } = await renderBookingForm({ bookingId: "booking-1" });
    await user.paste(await screen.findByLabelText("Note for the dock"), "Mine");

    act(() => storeBooking(queryClient, buildBooking({ version: 2, notes: "Theirs" })));

    await screen.findByText(/Someone else has changed this booking/);
    expect(screen.getByLabelText("Note for the dock")).toHaveDisplayValue("Mine");
    await pressButton("Start again from their version");
    expect(screen.getByLabelText("Note for the dock")).toHaveDisplayValue("Theirs");
  });
});

it("books the same customer and craft again as a new booking", async () => {
  mockApi.GET(
    "/bookings/{id}",
    buildBooking({ status: "completed", lines: [buildBookingLine({ state: "returned" })] }),
  );
  const createBooking = mockApi.POST("/bookings", buildBooking());
  const { pressButton } = await renderBookingForm({ repeatBookingId: "booking-1" });

  await pressButton("Save booking");

  await screen.findByText(SAVED_MESSAGE);
  const body = createBooking.mock.lastCall?.[0].body;
  expect(body?.customerId).toBe("customer-1");
  expect(body?.lines).toEqual([{ fleetItemId: "fleet-item-1", durationMinutes: 120 }]);
});
