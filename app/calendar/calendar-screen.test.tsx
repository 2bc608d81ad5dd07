import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { findButton, fireSwipe, mockCalendar, TODAY } from "@/test/calendar-screen";
import { setNow } from "@/test/clock";
import { buildBooking } from "@/test/factories/booking";
import { buildCalendarLine, buildClosure, getInstant } from "@/test/factories/calendar";
import { buildFleetItem } from "@/test/factories/fleet-item";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen, setOnline, type RenderOptions } from "@/test/render";

import { CalendarScreen } from "./calendar-screen";
import { HOUR_WIDTH, NAME_COLUMN_WIDTH } from "./layout/metrics";

const BLOCK_LABEL = "Elena Sousa, Spark 1, 11:00 AM – 1:00 PM, Confirmed";

async function renderView(view: "Day" | "Week" | "Month", options?: RenderOptions) {
  const result = await renderScreen(CalendarScreen, options);
  await result.user.press(await screen.findByRole("radio", { name: view }));
  return result;
}

describe("day view", () => {
  test("opens the booking of a block", async () => {
    mockCalendar();
    const { user, getCurrentRoute } = await renderView("Day");

    await user.press(await findButton(BLOCK_LABEL));

    expect(getCurrentRoute()).toEqual({
      name: "BookingDetail",
      params: { bookingId: "booking-1" },
    });
  });

  test("starts a booking at the craft and time of an empty slot", async () => {
    mockCalendar();
    const { getCurrentRoute } = await renderView("Day");
    await findButton(BLOCK_LABEL);

    // The test window is wide enough for the timeline to open at its first hour, 7 AM.
    const nativeEvent = { pageX: NAME_COLUMN_WIDTH + 2.6 * HOUR_WIDTH, pageY: 0 };
    fireEvent.press(await findButton("Book Spark 2"), { nativeEvent });

    expect(getCurrentRoute()).toEqual({
      name: "BookingForm",
      params: { fleetItemId: "fleet-item-2", startsAt: getInstant("09:30") },
    });
  });

  test("says how late an overdue craft is", async () => {
    const dueAt = getInstant("10:30");
    mockCalendar({
      lines: [
        buildCalendarLine({ status: "out", startsAt: getInstant("09:30"), endsAt: dueAt, dueAt }),
      ],
    });
    await renderView("Day");

    expect(
      await findButton("Elena Sousa, Spark 1, 9:30 – 10:30 AM, 12 min late"),
    ).toBeOnTheScreen();
  });

  test("offers no slot on a craft in maintenance", async () => {
    mockCalendar({ lines: [] }, [buildFleetItem({ status: "maintenance" })]);
    await renderView("Day");

    expect(await findButton("Spark 1, in maintenance")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Book Spark 1" })).toBeNull();
  });

  test("opens a closure from any of its rows", async () => {
    mockCalendar({ periods: [buildClosure()] });
    const { user, getCurrentRoute } = await renderView("Day");

    await user.press(await findButton("Kayak 1, closed: Weather, Sat, Jun 12, 2:00 – 6:00 PM"));

    expect(getCurrentRoute()).toEqual({
      name: "ClosureDetail",
      params: { closureId: "closure-1" },
    });
  });

  test("starts a closure from a craft's name", async () => {
    mockCalendar();
    const { user, getCurrentRoute } = await renderView("Day");

    await user.press(await findButton("Kayak 1, options"));
    await user.press(await findButton("Close for a period"));

    expect(getCurrentRoute()).toEqual({
      name: "ClosureForm",
      params: { fleetItemId: "kayak-1", date: TODAY },
    });
  });

  test("mounts only the rows near the viewport of a large fleet", async () => {
    mockCalendar(
      {},
      Array.from({ length: 60 }, (_, index) =>
        buildFleetItem({ id: `id-${index}`, name: `Ski ${index}` }),
      ),
    );
    await renderView("Day");
    await findButton("Ski 0, options");
    expect(screen.queryByText("Ski 59")).toBeNull();

    fireEvent.scroll(screen.getByTestId("fleet-grid"), {
      nativeEvent: { contentOffset: { x: 0, y: 2500 } },
    });

    expect(await screen.findByText("Ski 59")).toBeOnTheScreen();
    expect(screen.queryByText("Ski 0")).toBeNull();
  });

  test("opens on the business's date when the UTC date differs", async () => {
    setNow("2027-06-12T23:30:00-04:00");
    mockCalendar();
    await renderView("Day");

    expect(await findButton("Saturday, June 12, today", { selected: true })).toBeOnTheScreen();
  });
});

describe("navigation", () => {
  test("a swipe from the names opens the next day", async () => {
    mockCalendar();
    await renderView("Day");
    await findButton(BLOCK_LABEL);

    await fireSwipe("day-swipe", -120);

    expect(await findButton("Sunday, June 13", { selected: true })).toBeOnTheScreen();
    expect(screen.queryByTestId("now-line")).toBeNull();
  });

  test("a swipe that can still scroll the hours keeps the day", async () => {
    mockCalendar();
    await renderView("Day");
    await findButton(BLOCK_LABEL);

    await fireSwipe("day-swipe", -120, NAME_COLUMN_WIDTH + 100);

    expect(await findButton(BLOCK_LABEL)).toBeOnTheScreen();
  });

  test.each([
    ["Week", "week-swipe", "May 31 – Jun 6"],
    ["Month", "month-swipe", "May 2027"],
  ] as const)("a swipe opens the previous %s", async (view, testId, title) => {
    mockCalendar();
    await renderView(view);
    await screen.findByTestId(testId);

    await fireSwipe(testId, 120);

    expect(await findButton(`${title}, go to date`)).toBeOnTheScreen();
  });

  test("jumps to a picked date and returns to today", async () => {
    mockCalendar();
    const { user, services } = await renderView("Day");
    services.dateTimePicker.pickDate.mockResolvedValue("2027-08-03");

    await user.press(await findButton("June 2027, go to date"));
    expect(await findButton("Tuesday, August 3", { selected: true })).toBeOnTheScreen();
    await user.press(await findButton("Go to today"));

    expect(await findButton(BLOCK_LABEL)).toBeOnTheScreen();
  });

  test("opens on the date in the route and then leaves it freely", async () => {
    mockCalendar();
    const { user } = await renderView("Day", { params: { date: "2027-06-10" } });
    expect(await findButton("Thursday, June 10", { selected: true })).toBeOnTheScreen();

    await user.press(await findButton("Friday, June 11"));

    expect(await findButton("Friday, June 11", { selected: true })).toBeOnTheScreen();
  });

  test("prefetches the adjacent days", async () => {
    const { getDay } = mockCalendar();
    await renderView("Day");

    await waitFor(() =>
      expect(getDay.mock.calls.map(([{ query }]) => query.date).sort()).toEqual([
        "2027-06-11",
        TODAY,
        "2027-06-13",
      ]),
    );
  });

  test("the type filter limits the rows and the loads", async () => {
    const { getLoads } = mockCalendar();
    const { user } = await renderView("Week");
    await findButton("Spark 1, options");

    await user.press(await findButton("Filter by type"));
    await user.press(await screen.findByRole("radio", { name: "Kayaks" }));

    expect(await findButton("Kayak 1, options")).toBeOnTheScreen();
    expect(screen.queryByText("Spark 1")).toBeNull();
    await waitFor(() => expect(getLoads.mock.lastCall?.[0].query.type).toBe("kayak"));
  });
});

describe("week view", () => {
  test("shows each craft's rentals and each day's share booked", async () => {
    mockCalendar();
    await renderView("Week");

    expect(await findButton("Spark 1, 1 rental")).toBeOnTheScreen();
    expect(await screen.findByText("81%")).toBeOnTheScreen();
  });

  test("a tap on a lane opens the day under it", async () => {
    mockCalendar();
    await renderView("Week");

    fireEvent.press(await findButton("Spark 1, 1 rental"), {
      nativeEvent: { pageX: NAME_COLUMN_WIDTH + 5, pageY: 0 },
    });

    expect(await findButton("Monday, June 7", { selected: true })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Day" })).toBeChecked();
  });
});

describe("month view", () => {
  test("lists the selected day's bookings, without cancelled ones", async () => {
    mockCalendar();
    const cancelledBooking = buildBooking({ id: "booking-2", status: "cancelled" });
    mockApi.GET("/bookings", ({ query }) =>
      query.startDate === "2027-06-15" ? [buildBooking(), cancelledBooking] : [],
    );
    const { user } = await renderView("Month");
    expect(await screen.findByText("14 rentals · 81% booked")).toBeOnTheScreen();

    await user.press(await findButton(/^Tuesday, June 15/));

    expect(await screen.findAllByText("Elena Sousa")).toHaveLength(1);
  });

  test("leads into the day view", async () => {
    mockCalendar();
    const { user } = await renderView("Month");

    await user.press(await findButton("Open Saturday, June 12 in the day view"));

    expect(await findButton(BLOCK_LABEL)).toBeOnTheScreen();
  });

  test("an empty day offers a booking on that date", async () => {
    mockCalendar();
    const { user, getCurrentRoute } = await renderView("Month");

    await user.press(await findButton("Add a booking"));

    expect(getCurrentRoute()).toEqual({ name: "BookingForm", params: { date: TODAY } });
  });
});

describe("states", () => {
  test("shows a skeleton beside the names while the day loads", async () => {
    mockCalendar();
    mockApi.GET("/calendar/day", () => new Promise(() => {}));
    await renderView("Day");

    await findButton("Spark 1, options");

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  test("retries a day that failed", async () => {
    mockCalendar();
    mockApi.GET("/calendar/day", apiError(500, "internal_error"));
    const { user } = await renderView("Day");
    const retryButton = await findButton("Retry");
    mockCalendar();

    await user.press(retryButton);

    expect(await findButton(BLOCK_LABEL)).toBeOnTheScreen();
  });

  test("offline, an uncached day says so and a cached one still shows", async () => {
    mockCalendar();
    const { user } = await renderView("Day");
    await findButton(BLOCK_LABEL);
    setOnline(false);

    await user.press(await findButton("Monday, June 7"));
    expect(await screen.findByText(/offline/i)).toBeOnTheScreen();
    await user.press(await findButton("Go to today"));

    expect(await findButton(BLOCK_LABEL)).toBeOnTheScreen();
  });

  test.each([
    ["owner", 1],
    ["staff", 0],
  ] as const)("with no fleet, %s gets %d add button", async (role, expectedCount) => {
    mockCalendar({}, []);
    await renderView("Day", { role });

    await screen.findByText("No craft yet");

    expect(screen.queryAllByRole("button", { name: "Add your first craft" })).toHaveLength(
      expectedCount,
    );
  });
});
