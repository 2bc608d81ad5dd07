import { screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import type { BookingDetail, Quote } from "@/lib/api/schema";
import { findButton, firePan, mockCalendar } from "@/test/calendar-screen";
import { buildBooking, buildBookingLine } from "@/test/factories/booking";
import { getInstant } from "@/test/factories/calendar";
import { buildConflict, buildQuote } from "@/test/factories/quote";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen, setOnline } from "@/test/render";

import { CalendarScreen } from "../calendar-screen";
import { GROUP_ROW_HEIGHT, HOUR_WIDTH, ROW_HEIGHT } from "../layout/metrics";

/** Inside the 11:00 block of the first row, on an axis that starts at 7:00. */
const ORIGIN = {
  x: 4.5 * HOUR_WIDTH,
  y: GROUP_ROW_HEIGHT + ROW_HEIGHT / 2,
  absoluteX: 0,
  absoluteY: 0,
};

async function renderDay({
  booking = buildBooking(),
  quote = {},
}: { booking?: BookingDetail; quote?: Partial<Quote> } = {}) {
  mockCalendar();
  mockApi.GET("/bookings/{id}", booking);
  const quoteBooking = mockApi.POST("/bookings/quote", ({ body }) =>
    buildQuote(body, { total: booking.total, ...quote }),
  );
  const updateBooking = mockApi.PUT("/bookings/{id}", booking);
  const result = await renderScreen(CalendarScreen);
  await findButton(/^Elena Sousa/);
  return { ...result, quoteBooking, updateBooking };
}

function dragBlock({ hourCount = 0, rowCount = 0 }) {
  const position = { absoluteX: hourCount * HOUR_WIDTH, absoluteY: rowCount * ROW_HEIGHT };
  return firePan("line-drag", [
    { state: State.BEGAN, ...ORIGIN },
    { state: State.ACTIVE, ...ORIGIN },
    { state: State.ACTIVE, ...position },
    { state: State.END, ...position },
  ]);
}

const waitForReturn = () =>
  waitFor(() => expect(screen.queryByTestId("lifted-block")).not.toBeOnTheScreen());

test("saves a drop at the snapped time and craft after confirmation", async () => {
  const { user, updateBooking } = await renderDay();

  await dragBlock({ hourCount: 1.3, rowCount: 1 });
  expect(await screen.findByText("The total stays $110.00.")).toBeOnTheScreen();
  expect(updateBooking).not.toHaveBeenCalled();
  await user.press(await findButton("Move"));

  expect(await findButton("Tell the customer")).toBeOnTheScreen();
  expect(updateBooking.mock.lastCall?.[0].body.lines).toEqual([
    {
      id: "line-1",
      fleetItemId: "fleet-item-2",
      startsAt: getInstant("12:15"),
      durationMinutes: 120,
      keepPrice: true,
    },
  ]);
});

test("shows a price change and applies it on request", async () => {
  const { user, updateBooking } = await renderDay({ quote: { total: "132.00" } });

  await dragBlock({ rowCount: 1 });
  expect(await screen.findByText("+$22.00 at the usual price of Spark 2")).toBeOnTheScreen();
  await user.press(screen.getByRole("radio", { name: "Change it to $132.00" }));
  await user.press(await findButton("Move"));

  await waitFor(() =>
    expect(updateBooking.mock.lastCall?.[0].body.lines[0]?.keepPrice).toBe(false),
  );
});

test("shifts the booking's other craft on request", async () => {
  const otherLine = buildBookingLine({
    id: "line-2",
    fleetItemId: "kayak-1",
    fleetItemName: "Kayak 1",
  });
  const { user, updateBooking } = await renderDay({
    booking: buildBooking({ lines: [buildBookingLine(), otherLine] }),
  });

  await dragBlock({ hourCount: 1 });
  await user.press(await screen.findByRole("switch", { name: "Move Kayak 1 too" }));
  await user.press(await findButton("Move"));

  await waitFor(() =>
    expect(updateBooking.mock.lastCall?.[0].body.lines[1]).toMatchObject({
      fleetItemId: "kayak-1",
      startsAt: getInstant("12:00"),
    }),
  );
});

test("a conflict names the other booking and returns the block", async () => {
  const conflict = buildConflict({ fleetItemName: "Spark 2", customerName: "Noah Brandt" });
  const { updateBooking } = await renderDay({ quote: { conflicts: [conflict] } });

  await dragBlock({ rowCount: 1 });

  expect(await screen.findByText(/Spark 2 is booked for Noah Brandt/)).toBeOnTheScreen();
  await waitForReturn();
  expect(updateBooking).not.toHaveBeenCalled();
});

test("a conflict at the save returns the block", async () => {
  const { user } = await renderDay();
  mockApi.PUT("/bookings/{id}", apiError(409, "booking_conflict"));

  await dragBlock({ hourCount: 1 });
  await user.press(await findButton("Move"));

  expect(await screen.findByText(/^Already booked/)).toBeOnTheScreen();
  await waitForReturn();
});

test("a lost connection keeps the confirmation open for a retry", async () => {
  const { user } = await renderDay();
  mockApi.PUT("/bookings/{id}", networkFailure());

  await dragBlock({ hourCount: 1 });
  await user.press(await findButton("Move"));

  expect(await screen.findByText(/^Can’t reach Slipway/)).toBeOnTheScreen();
  expect(await findButton("Move")).toBeEnabled();
});

test("declining the confirmation returns the block", async () => {
  const { user, updateBooking } = await renderDay();

  await dragBlock({ hourCount: 1 });
  await user.press(await findButton("Leave it"));

  await waitForReturn();
  expect(updateBooking).not.toHaveBeenCalled();
});

test("a drop at the origin asks nothing", async () => {
  const { quoteBooking } = await renderDay();

  await dragBlock({ hourCount: 0.05 });

  await waitForReturn();
  expect(quoteBooking).not.toHaveBeenCalled();
});

test("offline, a drop says that it needs a connection", async () => {
  await renderDay();
  setOnline(false);

  await dragBlock({ hourCount: 1 });

  expect(await screen.findByText("Moving a booking needs a connection.")).toBeOnTheScreen();
  await waitForReturn();
});
