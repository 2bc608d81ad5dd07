import { screen, waitFor } from "@testing-library/react-native";

import { buildBooking, buildBookingLine } from "@/test/factories/booking";
import { buildFleetItem } from "@/test/factories/fleet-item";
import { buildInspection } from "@/test/factories/payment";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { BookingInspectionsCard } from "./booking-inspections-card";
import { CheckInScreen } from "./check-in-screen";
import { ExtraChargesScreen } from "./extra-charges-screen";
import { SwapOutScreen } from "./swap-out-screen";

const outBooking = buildBooking({
  status: "checked_out",
  lines: [buildBookingLine({ state: "out" })],
  inspections: [buildInspection({ fuelPct: 75, photoKeys: ["photo-1"] })],
});
const returnedBooking = buildBooking({
  reviewFlag: true,
  inspections: [
    buildInspection(),
    buildInspection({
      id: "inspection-2",
      phase: "in",
      missingVestCount: 1,
      suggestedCharges: [
        { kind: "fuel", amount: "15.00", reason: "Spark 1, ¼ tank of fuel" },
        { kind: "lost_item", amount: "40.00", reason: "Spark 1, 1 vest not returned" },
      ],
    }),
  ],
});
const params = { bookingId: outBooking.id, lineId: "line-1" };

describe("CheckInScreen", () => {
  beforeEach(() => {
    mockApi.GET("/bookings/{id}", outBooking);
  });

  test("shows the check-out's readings and photos", async () => {
    await renderScreen(CheckInScreen, { params });
    expect(await screen.findByText("Out 9:32 AM · ¾ tank · 2 vests")).toBeVisible();
    expect(screen.getByRole("button", { name: "Check-out photo 1" })).toBeVisible();
  });

  test("warns that a missing vest flags the booking", async () => {
    const { user } = await renderScreen(CheckInScreen, { params });
    await user.press(await screen.findByRole("button", { name: "Decrease Life vests returned" }));
    expect(screen.getByText("1 vest missing")).toBeVisible();
  });

  test("continues to the charges that the server suggests", async () => {
    mockApi.POST("/booking-lines/{id}/inspections", returnedBooking);
    const { user, getCurrentRoute } = await renderScreen(CheckInScreen, {
      params,
      screens: { ExtraCharges: () => null },
    });
    await user.press(await screen.findByRole("button", { name: "Check in" }));
    await waitFor(() => expect(getCurrentRoute()?.name).toBe("ExtraCharges"));
  });

  test("says so when no craft is out", async () => {
    mockApi.GET("/bookings/{id}", buildBooking());
    await renderScreen(CheckInScreen, { params });
    expect(await screen.findByText("No craft is out on this booking.")).toBeVisible();
  });
});

describe("ExtraChargesScreen", () => {
  test.each([
    ["Add $40.00", ["lost_item"]],
    ["Skip", []],
  ])("%s sends kinds=%j once the fuel is switched off", async (buttonName, expectedKinds) => {
    mockApi.GET("/bookings/{id}", returnedBooking);
    const decide = mockApi.POST("/inspections/{id}/charges", returnedBooking);
    const { user } = await renderScreen(ExtraChargesScreen, { params });
    await user.press(await screen.findByRole("switch", { name: /^Fuel/ }));
    await user.press(screen.getByRole("button", { name: buttonName }));
    await waitFor(() => expect(decide.mock.calls[0]?.[0].body).toEqual({ kinds: expectedKinds }));
  });
});

describe("SwapOutScreen", () => {
  test("swaps for a free craft", async () => {
    mockApi.GET("/bookings/{id}", outBooking);
    mockApi.GET("/fleet-items", [buildFleetItem({ id: "spare", name: "Spark 2" })]);
    mockApi.GET("/availability", [
      { fleetItemId: "spare", status: "free", price: "50.00", nextFreeAt: null },
    ]);
    const swap = mockApi.POST("/booking-lines/{id}/swaps", outBooking);
    const { user } = await renderScreen(SwapOutScreen, {
      params,
      screens: { CheckOut: () => null },
    });
    await user.press(await screen.findByLabelText(/^Swap for/));
    await user.press(await screen.findByRole("radio", { name: /^Spark 2/ }));
    await user.press(screen.getByRole("button", { name: "Check in and swap" }));
    await screen.findByText("Spark 1 checked in");
    expect(swap.mock.calls[0]?.[0].body).toMatchObject({ fleetItemId: "spare", fuelPct: 75 });
  });
});

describe("BookingInspectionsCard", () => {
  const Card = () => <BookingInspectionsCard booking={returnedBooking} />;

  test("lets an owner resolve the flag", async () => {
    mockApi.POST("/bookings/{id}/resolve-review", buildBooking());
    const { user } = await renderScreen(Card);
    await user.press(screen.getByRole("button", { name: "Resolve" }));
    expect(await screen.findByText("Review resolved")).toBeOnTheScreen();
  });

  test("shows staff the reason for the flag without its actions", async () => {
    await renderScreen(Card, { role: "staff" });
    expect(screen.getByText("Spark 1: 1 vest missing")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Resolve" })).toBeNull();
  });
});
