import { screen } from "@testing-library/react-native";

import type { BookingDetail } from "@/lib/api/schema";
import { buildBooking, buildBookingLine } from "@/test/factories/booking";
import { buildFleetItem } from "@/test/factories/fleet-item";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen, type RenderOptions } from "@/test/render";

import { CheckOutScreen } from "./check-out-screen";

const ON_TIME = { startsAt: "2027-06-12T14:45:00Z" };
const TWO_LINES = [
  buildBookingLine(ON_TIME),
  buildBookingLine({ ...ON_TIME, id: "line-2", fleetItemName: "Kayak", fleetItemType: "kayak" }),
];

async function renderCheckOut(overrides: Partial<BookingDetail> = {}, options?: RenderOptions) {
  const booking = buildBooking({ ...ON_TIME, signedWaiverCount: 1, ...overrides });
  mockApi.GET("/bookings/{id}", booking);
  const inspect = mockApi.POST("/booking-lines/{id}/inspections", booking);
  const view = await renderScreen(CheckOutScreen, {
    params: { bookingId: booking.id },
    ...options,
  });
  await screen.findByText("Riders");
  const press = async (name: string | RegExp, role = "button") =>
    view.user.press(await screen.findByRole(role, { name }));
  const listBodies = () => inspect.mock.calls.map(([request]) => request.body);
  return { ...view, press, listBodies };
}

test("checks out with a full tank and the standard vests by default", async () => {
  const { press, listBodies } = await renderCheckOut();
  await press("Check out");
  await screen.findByText("Spark 1 checked out");
  expect(listBodies()).toMatchObject([{ phase: "out", fuelPct: 100, vestCount: 2 }]);
});

test("leads to signing while a rider has not signed", async () => {
  const { press, getCurrentRoute } = await renderCheckOut({ signedWaiverCount: 0 });
  expect(screen.getByText("Elena Sousa")).toBeVisible();
  await press("Sign waiver");
  expect(getCurrentRoute()).toMatchObject({
    name: "SignWaiver",
    params: { nextRoute: "CheckOut" },
  });
});

test("signs for the head count taken at check-out", async () => {
  const { press, getCurrentRoute } = await renderCheckOut({ riderCount: 2, signedWaiverCount: 0 });
  await press("Decrease Riders");
  await press("Sign waiver");
  expect(getCurrentRoute()).toMatchObject({ name: "SignWaiver", params: { riderCount: 1 } });
});

test("leads to the check-in of a craft that is still out", async () => {
  mockApi.GET("/fleet-items", [buildFleetItem({ outBookingId: "earlier" })]);
  const line = buildBookingLine({ ...ON_TIME, fleetItemDueBackAt: "2027-06-12T14:30:00Z" });
  const { press, getCurrentRoute } = await renderCheckOut({ lines: [line] });
  await press("Check it in");
  expect(getCurrentRoute()).toEqual({ name: "CheckIn", params: { bookingId: "earlier" } });
});

test("unblocks when the head count is lowered to the signed riders", async () => {
  const { press, listBodies } = await renderCheckOut({ riderCount: 2 });
  await press("Decrease Riders");
  await press("Check out");
  await screen.findByText("Spark 1 checked out");
  expect(listBodies()).toMatchObject([{ riderCount: 1 }]);
});

test("sends the owner's reason for skipping waivers", async () => {
  const { user, press, listBodies } = await renderCheckOut({ signedWaiverCount: 0 });
  await press("Check out without waivers");
  await user.paste(screen.getByLabelText("Reason"), "Signed on paper");
  await press("Continue without waivers");
  await press("Check out");
  await screen.findByText("Spark 1 checked out");
  expect(listBodies()).toMatchObject([{ overrideReason: "Signed on paper" }]);
});

test("offers staff no way around the waivers", async () => {
  await renderCheckOut({ signedWaiverCount: 0 }, { role: "staff" });
  expect(screen.queryByRole("button", { name: "Check out without waivers" })).toBeNull();
});

test("shows the balance due", async () => {
  await renderCheckOut();
  expect(screen.getByText("$110.00 due")).toBeVisible();
});

test.each([
  ["walkup", "Start now, same length"],
  ["manual", "Keep return time"],
] as const)("defaults a late %s booking to %s", async (source, expectedChoice) => {
  await renderCheckOut({ source, startsAt: "2027-06-12T14:00:00Z" });
  expect(screen.getByRole("radio", { name: new RegExp(expectedChoice) })).toBeChecked();
});

test("moves straight to the next craft", async () => {
  const { press } = await renderCheckOut({ lines: TWO_LINES });
  await press("Check out · next Kayak");
  expect(await screen.findByText("2 of 2")).toBeVisible();
});

test("checks out every craft in one tap", async () => {
  const { press, listBodies } = await renderCheckOut({ lines: TWO_LINES });
  await press(/check out both/);
  await screen.findByText("Spark 1, Kayak checked out");
  expect(listBodies()).toMatchObject([{ fuelPct: 100 }, { fuelPct: null }]);
});

test("drops a craft that is not going out", async () => {
  const updateBooking = mockApi.PUT("/bookings/{id}", buildBooking());
  const { press } = await renderCheckOut({ lines: TWO_LINES });
  await press("This craft isn’t going out");
  await screen.findByText("Spark 1 removed");
  expect(updateBooking.mock.calls[0]?.[0].body).toMatchObject({ lines: [{ id: "line-2" }] });
});

test("shows why the server refused", async () => {
  const { press } = await renderCheckOut();
  mockApi.POST(
    "/booking-lines/{id}/inspections",
    apiError(409, "invalid_line_state", { state: "out" }),
  );
  await press("Check out");
  expect(await screen.findByText("Someone has already checked this craft out.")).toBeVisible();
});
