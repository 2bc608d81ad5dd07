import { screen, within } from "@testing-library/react-native";

import type { BookingDetail } from "@/lib/api/schema";
import { setNow } from "@/test/clock";
import { buildBooking, buildBookingLine } from "@/test/factories/booking";
import { buildFleetItem } from "@/test/factories/fleet-item";
import { buildPayment } from "@/test/factories/payment";
import { buildAvailability, buildConflict, buildQuote } from "@/test/factories/quote";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen, type RenderOptions } from "@/test/render";

import { BookingDetailScreen } from "./booking-detail-screen";

const PARAMS = { bookingId: "booking-1" };
const OUT_BOOKING: Partial<BookingDetail> = {
  status: "checked_out",
  lines: [buildBookingLine({ state: "out" })],
};

async function renderDetail(overrides: Partial<BookingDetail> = {}, options: RenderOptions = {}) {
  mockApi.GET("/bookings/{id}", buildBooking(overrides));
  const view = await renderScreen(BookingDetailScreen, { params: PARAMS, ...options });
  await screen.findByText("Booking #1048");
  const pressButton = async (name: string | RegExp) =>
    view.user.press(await screen.findByRole("button", { name }));

  async function chooseAction(name: string) {
    await pressButton("More actions");
    await view.user.press(
      within(screen.getByLabelText("Booking #1048")).getByRole("button", { name }),
    );
  }

  return { ...view, pressButton, chooseAction };
}

it.each([
  ["Sign waiver", {}, { name: "SignWaiver", params: { ...PARAMS, nextRoute: "CheckOut" } }],
  [
    "Sign waiver",
    { startsAt: "2027-06-20T15:00:00Z", endsAt: "2027-06-20T17:00:00Z" },
    { name: "SignWaiver", params: PARAMS },
  ],
  ["Check out", { signedWaiverCount: 1 }, { name: "CheckOut", params: PARAMS }],
  ["Check in", OUT_BOOKING, { name: "CheckIn", params: PARAMS }],
  ["Record payment", {}, { name: "RecordPayment", params: PARAMS }],
  ["Invoice", {}, { name: "BookingDocuments", params: { ...PARAMS, kind: "invoice" } }],
  ["Swap Spark 1", OUT_BOOKING, { name: "SwapOut", params: { ...PARAMS, lineId: "line-1" } }],
])("navigates from %s (case %#)", async (label, overrides, expectedRoute) => {
  const { user, getCurrentRoute } = await renderDetail(overrides);

  await user.press(screen.getByLabelText(label));

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

it.each([
  ["Call", "tel:+13055550142"],
  ["Text", "sms:+13055550142"],
])("hands %s to the phone", async (label, expectedUrl) => {
  const { pressButton, services } = await renderDetail();

  await pressButton(label);

  expect(services.links.openExternally).toHaveBeenCalledWith(expectedUrl);
});

it("shows the price difference before extending", async () => {
  mockApi.POST("/bookings/quote", ({ body }) => buildQuote(body));
  const updateBooking = mockApi.PUT("/bookings/{id}", buildBooking());
  const { user, chooseAction, pressButton } = await renderDetail();

  await chooseAction("Extend");
  await user.press(screen.getByRole("radio", { name: "60 minutes" }));
  await screen.findByText("+$55.00");
  await pressButton("Extend by 1 h");

  expect(await screen.findByRole("button", { name: "Tell the customer" })).toBeOnTheScreen();
  expect(updateBooking.mock.lastCall?.[0].body.lines).toMatchObject([
    { id: "line-1", durationMinutes: 180 },
  ]);
});

it("blocks an extension into the next booking and names it", async () => {
  mockApi.POST("/bookings/quote", ({ body }) => buildQuote(body, { conflicts: [buildConflict()] }));
  const { chooseAction } = await renderDetail();

  await chooseAction("Extend");

  expect(await screen.findByText(/booked for Marcus Webb \(#1040\)/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Extend by 30 min" })).toBeDisabled();
});

it.each([
  ["Keep $100.00", true],
  ["Charge $240.00", false],
])("swaps a reserved craft with %s", async (option, keepPrice) => {
  mockApi.GET("/fleet-items", [
    buildFleetItem(),
    buildFleetItem({ id: "cruiser", name: "VX Cruiser" }),
  ]);
  mockApi.GET("/availability", [
    buildAvailability("fleet-item-1"),
    buildAvailability("cruiser", { price: "240.00" }),
  ]);
  const updateBooking = mockApi.PUT("/bookings/{id}", buildBooking());
  const { user, pressButton } = await renderDetail();

  await pressButton("Swap Spark 1");
  await pressButton(/^VX Cruiser/);
  await user.press(screen.getByRole("radio", { name: option }));
  await pressButton("Swap craft");

  await screen.findByText("Swapped to VX Cruiser");
  expect(updateBooking.mock.lastCall?.[0].body.lines).toMatchObject([
    { id: "line-1", fleetItemId: "cruiser", keepPrice },
  ]);
});

it("says which craft offered for a swap is overdue", async () => {
  const dueBackAt = "2027-06-12T14:30:00Z";
  mockApi.GET("/fleet-items", [buildFleetItem({ id: "cruiser", name: "VX Cruiser", dueBackAt })]);
  mockApi.GET("/availability", [buildAvailability("cruiser")]);
  const { pressButton } = await renderDetail();

  await pressButton("Swap Spark 1");

  expect(await screen.findByText("Overdue, not back yet")).toBeOnTheScreen();
});

const CREDITED_BOOKING: Partial<BookingDetail> = {
  status: "cancelled",
  lines: [buildBookingLine({ state: "cancelled" })],
  balance: "-50.00",
  payments: [buildPayment({ id: "deposit" })],
};

it("leads an owner from a credit to its refund", async () => {
  const { pressButton, getCurrentRoute } = await renderDetail(CREDITED_BOOKING);

  await pressButton("Refund credit");

  expect(getCurrentRoute()).toEqual({
    name: "Refund",
    params: { ...PARAMS, paymentId: "deposit" },
  });
});

it("does not offer staff the refund of a credit", async () => {
  await renderDetail(CREDITED_BOOKING, { role: "staff" });

  expect(screen.queryByRole("button", { name: "Refund credit" })).not.toBeOnTheScreen();
});

it("warns about a reserved craft that is in maintenance", async () => {
  mockApi.GET("/fleet-items", [buildFleetItem({ status: "maintenance" })]);
  await renderDetail();

  expect(await screen.findByText("Spark 1 is out of service")).toBeOnTheScreen();
});

it("cancels without a fee by default and says what becomes credit", async () => {
  const cancelBooking = mockApi.POST(
    "/bookings/{id}/cancel",
    buildBooking({ status: "cancelled" }),
  );
  const { chooseAction, pressButton } = await renderDetail({ paidAmount: "50.00" });

  await chooseAction("Cancel booking");
  expect(screen.getByText(/\$50\.00 of what was paid becomes a credit/)).toBeOnTheScreen();
  await pressButton("Cancel booking");

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
  expect(cancelBooking.mock.lastCall?.[0].body).toEqual({ cancellationFee: "0.00" });
});

it("keeps the sheet and the fee when cancelling fails", async () => {
  mockApi.POST("/bookings/{id}/cancel", apiError(409, "invalid_booking_status"));
  const { user, chooseAction, pressButton } = await renderDetail();

  await chooseAction("Cancel booking");
  await user.paste(screen.getByLabelText("Cancellation fee"), "25");
  await pressButton("Cancel booking");

  expect(await screen.findByText(/has moved on since you opened it/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Cancellation fee")).toHaveDisplayValue("25");
});

it("does not offer no-show 59 minutes after the start", async () => {
  setNow("2027-06-12T15:59:00Z");
  const { pressButton } = await renderDetail();

  await pressButton("More actions");

  expect(screen.queryByRole("button", { name: "Mark no-show" })).toBeNull();
});

it("marks a no-show after 60 minutes, with the amount paid as its fee", async () => {
  setNow("2027-06-12T16:00:00Z");
  const markNoShow = mockApi.POST("/bookings/{id}/no-show", buildBooking({ status: "no_show" }));
  const { user, chooseAction } = await renderDetail({ paidAmount: "30.00" });

  await chooseAction("Mark no-show");
  await user.press(
    within(screen.getByLabelText("Mark as a no-show?")).getByRole("button", {
      name: "Mark no-show",
    }),
  );

  await screen.findByText("Marked as a no-show");
  expect(markNoShow.mock.lastCall?.[0].body).toEqual({ cancellationFee: "30.00" });
});

it("lets an owner delete after confirming", async () => {
  const deleteBooking = mockApi.DELETE("/bookings/{id}", undefined);
  const { services, chooseAction, getCurrentRoute } = await renderDetail();

  await chooseAction("Delete booking");

  await screen.findByText("Booking deleted");
  expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(deleteBooking).toHaveBeenCalledTimes(1);
  expect(getCurrentRoute().name).toBe("Previous");
});

it("does not offer staff to delete", async () => {
  const { pressButton } = await renderDetail({}, { role: "staff" });

  await pressButton("More actions");

  expect(screen.getByRole("button", { name: "Cancel booking" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete booking" })).toBeNull();
});

it("warns that the craft is overdue from another rental", async () => {
  await renderDetail({ lines: [buildBookingLine({ fleetItemDueBackAt: "2027-06-12T14:30:00Z" })] });

  expect(screen.getByText("It was due back from another rental at 10:30 AM.")).toBeOnTheScreen();
});

it("says when the booking has been deleted", async () => {
  mockApi.GET("/bookings/{id}", apiError(404, "not_found"));
  await renderScreen(BookingDetailScreen, { params: PARAMS });

  expect(await screen.findByText("This booking is gone")).toBeOnTheScreen();
});
