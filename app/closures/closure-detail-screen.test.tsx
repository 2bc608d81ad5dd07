import { screen, waitFor } from "@testing-library/react-native";

import type { BookingMove, UnavailabilityPeriodDetail } from "@/lib/api/schema";
import { findButton } from "@/test/calendar-screen";
import { buildBooking, buildBookingLine } from "@/test/factories/booking";
import { buildClosure, getInstant } from "@/test/factories/calendar";
import { buildFleetItem } from "@/test/factories/fleet-item";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { ClosureDetailScreen } from "./closure-detail-screen";

const PARAMS = { closureId: "closure-1" };
const BOOKINGS = [
  buildBooking(),
  buildBooking({ id: "booking-2", number: 1049, balance: "85.00" }),
  buildBooking({ id: "booking-3", number: 1050, status: "checked_out" }),
];

function buildMove(bookingId: string, failure: BookingMove["failure"] = null): BookingMove {
  return { bookingId, failure, lines: failure ? [] : [buildBookingLine()] };
}

function renderClosure(closure: Partial<UnavailabilityPeriodDetail> = {}, role?: "staff") {
  mockApi.GET("/fleet-items", [buildFleetItem()]);
  mockApi.GET(
    "/unavailability-periods/{id}",
    buildClosure({ affectedBookings: BOOKINGS, ...closure }),
  );
  return renderScreen(ClosureDetailScreen, { params: PARAMS, role });
}

test("cancels together every booking that has not gone out", async () => {
  const bookingIds = ["booking-1", "booking-2"];
  const cancelBookings = mockApi.POST("/booking-cancellations", {
    cancelledBookingIds: bookingIds,
  });
  const { user } = await renderClosure();

  await user.press(await findButton("Cancel all 2"));
  expect(await screen.findByText("$25.00 paid")).toBeOnTheScreen();
  await user.press(await findButton("Yes, cancel"));

  expect(await screen.findByText("2 bookings cancelled")).toBeOnTheScreen();
  expect(cancelBookings.mock.lastCall?.[0].body).toEqual({ bookingIds, notifyCustomers: true });
});

test("cancels one selected booking and offers to tell its customer", async () => {
  const cancelBookings = mockApi.POST("/booking-cancellations", {
    cancelledBookingIds: ["booking-2"],
  });
  const { user } = await renderClosure();

  await user.press(await screen.findByRole("checkbox", { name: "Elena Sousa, #1049" }));
  await user.press(await findButton("Cancel 1"));
  await user.press(await findButton("Yes, cancel"));

  expect(await findButton("Tell the customer")).toBeOnTheScreen();
  expect(cancelBookings.mock.lastCall?.[0].body).toEqual({
    bookingIds: ["booking-2"],
    notifyCustomers: false,
  });
});

test("moves the bookings that fit to the day after a fleet closure", async () => {
  mockApi.POST("/booking-moves/preview", {
    moves: [buildMove("booking-1"), buildMove("booking-2", "no_free_fleet_item")],
  });
  const moveBookings = mockApi.POST("/booking-moves", { moves: [buildMove("booking-1")] });
  const { user } = await renderClosure();

  await user.press(await findButton("Move all 2"));
  expect(await screen.findByText("Can’t move: no similar craft is free then")).toBeOnTheScreen();
  await user.press(await findButton("Move 1 booking"));

  expect(await screen.findByText("1 of 2 bookings moved")).toBeOnTheScreen();
  expect(moveBookings.mock.lastCall?.[0].body).toEqual({
    bookingIds: ["booking-1"],
    date: "2027-06-13",
    notifyCustomers: true,
  });
});

test("a craft's closure first tries another craft on the same day", async () => {
  const previewMoves = mockApi.POST("/booking-moves/preview", { moves: [buildMove("booking-1")] });
  const { user } = await renderClosure({
    fleetItemId: "fleet-item-1",
    affectedBookings: [buildBooking()],
  });

  await user.press(await findButton("Move booking"));
  await findButton("Move 1 booking");
  await user.press(await findButton("Sat, Jun 19"));

  await waitFor(() =>
    expect(previewMoves.mock.calls.map(([{ body }]) => body.date)).toEqual([null, "2027-06-19"]),
  );
});

test("an owner removes the closure after confirming", async () => {
  const deleteClosure = mockApi.DELETE("/unavailability-periods/{id}", undefined);
  const { user, services, getCurrentRoute } = await renderClosure();

  await user.press(await findButton("Closure options"));
  await user.press(await findButton("Remove closure"));

  await waitFor(() => expect(getCurrentRoute().name).toBe("Previous"));
  expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(deleteClosure).toHaveBeenCalledTimes(1);
});

test("staff can reopen a current closure but not remove it", async () => {
  const updateClosure = mockApi.PUT("/unavailability-periods/{id}", buildClosure());
  const { user } = await renderClosure({ startsAt: getInstant("08:00") }, "staff");

  await user.press(await findButton("Closure options"));
  expect(screen.queryByRole("button", { name: "Remove closure" })).toBeNull();
  await user.press(await findButton("Reopen now"));

  await waitFor(() =>
    expect(updateClosure.mock.lastCall?.[0].body.endsAt).toBe(getInstant("10:42")),
  );
});

test("says so when another device has removed the closure", async () => {
  mockApi.GET("/unavailability-periods/{id}", apiError(404, "not_found"));
  await renderScreen(ClosureDetailScreen, { params: PARAMS });

  expect(await screen.findByText("This closure was removed")).toBeOnTheScreen();
});
