import { screen } from "@testing-library/react-native";

import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { buildBooking, buildBookingLine } from "@/test/factories/booking";
import { buildFleetItem } from "@/test/factories/fleet-item";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { TodayScreen } from "./today-screen";

const STATUS_BY_STATE = {
  reserved: "confirmed",
  out: "checked_out",
  returned: "completed",
  cancelled: "cancelled",
} as const;

/** `start` and `end` are times of the test clock's day, on which it is 10:42. */
function buildRental(
  name: string,
  state: BookingLineDetail["state"],
  start: string,
  end: string,
  overrides: Partial<BookingDetail> = {},
) {
  const times = { startsAt: `2027-06-12T${start}:00-04:00`, endsAt: `2027-06-12T${end}:00-04:00` };
  const customer = { ...buildBooking().customer, name: `Guest ${name}` };
  return buildBooking({
    id: name,
    customer,
    status: STATUS_BY_STATE[state],
    ...times,
    lines: [buildBookingLine({ state, ...times })],
    ...overrides,
  });
}

const BOOKINGS = [
  buildRental("Done", "returned", "08:00", "09:00", { balance: "0.00" }),
  buildRental("Long", "out", "09:00", "15:00", { balance: "-20.00" }),
  buildRental("Late", "out", "09:30", "10:30", { balance: "0.00" }),
  buildRental("Next", "reserved", "11:00", "12:00", { balance: "82.00" }),
  buildRental("Cancelled", "cancelled", "13:00", "14:00", { balance: "0.00" }),
];

function listGuests() {
  return screen
    .getAllByText(/^Guest /)
    .map((text) => String(text.props.children).slice("Guest ".length));
}

async function renderToday(bookings = BOOKINGS) {
  mockApi.GET("/bookings", bookings);
  const view = await renderScreen(TodayScreen);
  const pressButton = async (name: string | RegExp) =>
    view.user.press(await screen.findByRole("button", { name }));
  return { ...view, pressButton };
}

beforeEach(() => {
  mockApi.GET("/flagged-bookings", []);
  mockApi.GET("/fleet-items", [buildFleetItem()]);
});

it("sums up the day without cancelled bookings or credits", async () => {
  await renderToday();

  for (const label of ["Rentals: 4", "Out now: 2", "Unsigned: 1", "To collect: $82"]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

it("lists open bookings by start time and collapses finished ones", async () => {
  const { pressButton } = await renderToday();
  await screen.findByLabelText("Now, 10:42 AM");
  expect(listGuests()).toEqual(["Long", "Late", "Next"]);

  await pressButton("Show 2 finished");

  expect(screen.getByText("Guest Done")).toBeOnTheScreen();
});

it("orders Out now by the time due back", async () => {
  const { pressButton } = await renderToday();

  await pressButton("Out now 2");

  expect(listGuests()).toEqual(["Late", "Long"]);
});

it("filters Due out to bookings with a reserved line", async () => {
  const { pressButton } = await renderToday();

  await pressButton("Due out 1");

  expect(listGuests()).toEqual(["Next"]);
});

it("gathers overdue bookings and flagged ones of any date", async () => {
  const lastWeek = { startsAt: "2027-06-05T14:00:00Z", endsAt: "2027-06-05T15:00:00Z" };
  mockApi.GET("/flagged-bookings", [
    buildRental("Flagged", "returned", "08:00", "09:00", { ...lastWeek, reviewFlag: true }),
  ]);
  const { pressButton } = await renderToday();

  await pressButton("1 overdue · 1 to review");

  expect(listGuests()).toEqual(["Late", "Flagged"]);
  expect(screen.getByText("12 min late")).toBeOnTheScreen();
  expect(screen.getByText("Needs review")).toBeOnTheScreen();
});

it("warns on a booking whose craft is overdue", async () => {
  await renderToday([
    buildBooking({ lines: [buildBookingLine({ fleetItemDueBackAt: "2027-06-12T14:30:00Z" })] }),
  ]);

  expect(await screen.findByText("Spark 1 isn’t back yet")).toBeOnTheScreen();
});

it("opens a booking from its card, which shows who has signed and the balance", async () => {
  const { pressButton, getCurrentRoute } = await renderToday();

  await pressButton(/^Guest Next.*0 of 1 signed, \$82\.00 due/);

  expect(getCurrentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "Next" } });
});

it("offers a booking on an empty day", async () => {
  const { pressButton, getCurrentRoute } = await renderToday([]);

  await pressButton("Take a booking");

  expect(screen.getByText("No rentals today")).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("BookingForm");
});

it("leads a new business to its first craft", async () => {
  mockApi.GET("/fleet-items", []);
  const { pressButton, getCurrentRoute } = await renderToday([]);

  await pressButton("Add your first craft");

  expect(getCurrentRoute().name).toBe("FleetItemForm");
});

it("retries after a failed load", async () => {
  mockApi.GET("/bookings", apiError(500, "internal_error"));
  const { user } = await renderScreen(TodayScreen);
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockApi.GET("/bookings", BOOKINGS);

  await user.press(retryButton);

  expect(await screen.findByText("Guest Next")).toBeOnTheScreen();
});
