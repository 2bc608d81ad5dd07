import { act, screen } from "@testing-library/react-native";
import { State, type PanGesture } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { CalendarDay, FleetItemResponse } from "@/lib/api/schema";
import { listDates } from "@/lib/calendar-periods";

import { buildCalendarLine, buildDayLoad } from "./factories/calendar";
import { buildFleetItem } from "./factories/fleet-item";
import { mockApi } from "./mock-api";

export const TODAY = "2027-06-12";

const FLEET_ITEMS = [
  buildFleetItem(),
  buildFleetItem({ id: "fleet-item-2", name: "Spark 2" }),
  buildFleetItem({ id: "kayak-1", name: "Kayak 1", type: "kayak" }),
];

/** Mocks every calendar route. Only today has bookings: by default, `buildCalendarLine()`. */
export function mockCalendar(
  today: Partial<CalendarDay> = {},
  fleetItems: FleetItemResponse[] = FLEET_ITEMS,
) {
  const { lines = [buildCalendarLine()], periods = [] } = today;
  mockApi.GET("/fleet-items", fleetItems);
  mockApi.GET("/bookings", []);
  return {
    getDay: mockApi.GET("/calendar/day", ({ query }) =>
      query.date === TODAY ? { lines, periods } : { lines: [], periods: [] },
    ),
    getWeek: mockApi.GET("/calendar/week", {
      fleetItems: lines.map((line) => ({ fleetItemId: line.fleetItemId, occupancies: [line] })),
      periods,
    }),
    getLoads: mockApi.GET("/calendar/loads", ({ query: { startDate = "", endDate = "" } }) =>
      listDates({ startDate, endDate }).map((date) =>
        buildDayLoad(date, date === TODAY ? { bookingCount: 14, bookedPct: 81 } : {}),
      ),
    ),
  };
}

type PanEvents = NonNullable<Parameters<typeof fireGestureHandler<PanGesture>>[1]>;

export async function firePan(testId: string, events: PanEvents): Promise<void> {
  await act(async () => fireGestureHandler<PanGesture>(getByGestureTestId(testId), events));
}

/** A negative `translationX` swipes to the next period. `x` is where the finger lands. */
export function fireSwipe(testId: string, translationX: number, x = 50): Promise<void> {
  return firePan(testId, [
    { state: State.BEGAN, x },
    { state: State.ACTIVE, translationX, velocityX: 0 },
    { state: State.END, translationX, velocityX: 0 },
  ]);
}

export function findButton(name: string | RegExp, options: { selected?: boolean } = {}) {
  return screen.findByRole("button", { name, ...options });
}
