import { listDates } from "@/lib/calendar-periods";
import { buildDay, buildSpan, getTimeMs } from "@/test/calendar-layout";

import type { TimeSpan } from "./occupancy";
import { buildWeekColumns, findColumnIndex, projectWeekSpan } from "./week-layout";

const COLUMN_WIDTH = 103;

function buildColumns(spans: TimeSpan[], startDate = "2027-06-07", endDate = "2027-06-13") {
  const days = listDates({ startDate, endDate }).map((date) => buildDay(date));
  return buildWeekColumns(days, spans, 7 * COLUMN_WIDTH);
}

const project = (span: TimeSpan) => projectWeekSpan(buildColumns([span]), span);

test("scales a column to its opening hours", () => {
  expect(project(buildSpan("10:00", "13:00", "2027-06-08"))).toEqual({
    x: COLUMN_WIDTH + 21.5,
    width: 30,
  });
});

test("keeps a rental outside the opening hours inside its column", () => {
  const { x, width } = project(buildSpan("21:00", "23:00", "2027-06-07"))!;
  expect(width).toBeGreaterThan(10);
  expect(x + width).toBeLessThanOrEqual(COLUMN_WIDTH);
});

test("draws a multi-day rental as one bar", () => {
  const span = {
    startMs: getTimeMs("13:00", "2027-06-07"),
    endMs: getTimeMs("13:00", "2027-06-09"),
  };
  expect(project(span)).toEqual({ x: 51.5, width: 2 * COLUMN_WIDTH });
});

test("fills exactly one column for a whole day", () => {
  expect(project(buildDay("2027-06-09"))).toEqual({ x: 2 * COLUMN_WIDTH, width: COLUMN_WIDTH });
});

test("clips a rental that outlasts the week", () => {
  const span = {
    startMs: getTimeMs("10:00", "2027-06-01"),
    endMs: getTimeMs("10:00", "2027-06-20"),
  };
  expect(project(span)).toEqual({ x: 0, width: 7 * COLUMN_WIDTH });
});

test("omits a rental of another week", () => {
  expect(project(buildSpan("10:00", "11:00", "2027-06-14"))).toBeNull();
});

test("positions the same local time alike on both sides of a daylight-saving change", () => {
  const columns = buildColumns([], "2027-03-08", "2027-03-14");
  const getX = (date: string) => projectWeekSpan(columns, buildSpan("10:00", "12:00", date))!.x;
  expect(getX("2027-03-14") - getX("2027-03-13")).toBe(COLUMN_WIDTH);
});

test.each([
  [-5, 0],
  [2.5 * COLUMN_WIDTH, 2],
  [9 * COLUMN_WIDTH, 6],
])("x=%d is in column %d", (x, expected) => {
  expect(findColumnIndex(buildColumns([]), x)).toBe(expected);
});
