import type { CalendarLine } from "@/lib/api/schema";
import { buildSpan, getTimeMs } from "@/test/calendar-layout";
import { buildCalendarLine, getInstant } from "@/test/factories/calendar";

import { calculateDayLayout, calculateLaneLayout, getSlotStart, listLineSpans } from "./day-layout";
import { BLOCK_HEIGHT, HOUR_WIDTH } from "./metrics";

const axis = buildSpan("07:00", "19:00");
const outLine = buildCalendarLine({
  status: "out",
  startsAt: getInstant("09:00"),
  endsAt: getInstant("10:00"),
  dueAt: getInstant("10:00"),
});

function layOutLane(lines: CalendarLine[], { now = "08:00", bufferMinutes = 15 } = {}) {
  return calculateLaneLayout(listLineSpans(lines, getTimeMs(now)), axis, bufferMinutes);
}

test("positions a block by its times, followed by its turnaround", () => {
  expect(layOutLane([buildCalendarLine()])).toMatchObject({
    blocks: [
      { x: 4 * HOUR_WIDTH, width: 2 * HOUR_WIDTH, height: BLOCK_HEIGHT, status: "confirmed" },
    ],
    turnarounds: [{ x: 6 * HOUR_WIDTH, width: HOUR_WIDTH / 4 }],
  });
});

test("draws no turnaround without a buffer", () => {
  expect(layOutLane([buildCalendarLine()], { bufferMinutes: 0 }).turnarounds).toEqual([]);
});

test("a line that is out is not overdue in the minute that it is due", () => {
  expect(layOutLane([outLine], { now: "10:00" }).blocks).toMatchObject([
    { status: "out", width: HOUR_WIDTH },
  ]);
});

test("an overdue line and its turnaround grow to the device's current time", () => {
  expect(layOutLane([outLine], { now: "10:30" })).toMatchObject({
    blocks: [{ status: "overdue", width: 1.5 * HOUR_WIDTH }],
    turnarounds: [{ x: 3.5 * HOUR_WIDTH }],
  });
});

test("an overdue line shares the row only with the bookings that it runs into", () => {
  const laterLine = buildCalendarLine({
    startsAt: getInstant("15:00"),
    endsAt: getInstant("16:00"),
  });

  const [overdue, next, later] = layOutLane([laterLine, buildCalendarLine(), outLine], {
    now: "11:30",
  }).blocks;

  expect(overdue!.y + overdue!.height).toBeLessThan(next!.y);
  expect(later!.height).toBe(BLOCK_HEIGHT);
});

test("clips a multi-day rental to the axis and marks both open ends", () => {
  const line = buildCalendarLine({
    startsAt: getInstant("16:00", "2027-06-11"),
    endsAt: getInstant("10:00", "2027-06-13"),
  });

  expect(layOutLane([line])).toMatchObject({
    blocks: [{ x: 0, width: 12 * HOUR_WIDTH, startsBeforeAxis: true, endsAfterAxis: true }],
    turnarounds: [],
  });
});

test("a line returned in the minute that it went out is still visible", () => {
  const line = buildCalendarLine({ status: "returned", endsAt: getInstant("11:00") });
  expect(layOutLane([line]).blocks[0]?.width).toBeGreaterThan(0);
});

test("lays out each fleet item's lines separately", () => {
  const lines = [buildCalendarLine(), buildCalendarLine({ id: "line-2", fleetItemId: "kayak" })];

  const lanes = calculateDayLayout(listLineSpans(lines, 0), axis, 15);

  expect(lanes.get("kayak")?.blocks).toMatchObject([
    { line: { id: "line-2" }, height: BLOCK_HEIGHT },
  ]);
});

test.each([
  ["14:10", "14:00"],
  ["14:50", "14:30"],
  ["11:20", "11:15"],
  ["11:05", "11:15"],
  ["09:10", "09:00"],
])("a tap at %s beside a 10:00–11:15 block starts at %s", (tappedTime, expectedTime) => {
  expect(getSlotStart(axis, getTimeMs(tappedTime), [buildSpan("10:00", "11:15")])).toBe(
    getTimeMs(expectedTime),
  );
});
