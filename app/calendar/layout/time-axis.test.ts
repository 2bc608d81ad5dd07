import { buildDay, buildSpan, getTimeMs } from "@/test/calendar-layout";

import { HOUR_WIDTH } from "./metrics";
import {
  convertTimeToX,
  convertXToTime,
  getDayAxis,
  getInitialScrollX,
  listClosedRanges,
  listHourTicks,
  projectSpan,
} from "./time-axis";

const day = buildDay();
const axis = buildSpan("07:00", "19:00");

describe("getDayAxis", () => {
  test("covers the opening hours and one more hour on each side", () => {
    expect(getDayAxis(day, [])).toEqual(axis);
  });

  test("widens to whole hours around rentals outside the opening hours", () => {
    expect(getDayAxis(day, [buildSpan("05:40", "06:40"), buildSpan("19:00", "20:10")])).toEqual(
      buildSpan("04:00", "22:00"),
    );
  });

  test("stops at midnight", () => {
    const spans = [
      { startMs: getTimeMs("22:00", "2027-06-11"), endMs: getTimeMs("00:30") },
      { startMs: getTimeMs("23:30"), endMs: getTimeMs("01:00", "2027-06-13") },
    ];
    expect(getDayAxis(day, spans)).toEqual({ startMs: day.startMs, endMs: day.endMs });
  });

  test("shows all of an overnight rental that ends before opening", () => {
    const span = { startMs: getTimeMs("23:00", "2027-06-11"), endMs: getTimeMs("03:00") };
    expect(getDayAxis(day, [span])).toEqual(buildSpan("00:00", "19:00"));
  });

  test("is not widened by a rental that lasts the whole day", () => {
    const span = {
      startMs: getTimeMs("09:00", "2027-06-11"),
      endMs: getTimeMs("09:00", "2027-06-13"),
    };
    expect(getDayAxis(day, [span])).toEqual(axis);
  });
});

describe("listHourTicks", () => {
  const listLabels = (date: string, timeZone = "America/New_York") =>
    listHourTicks(buildDay(date, { timeZone }), timeZone).map(({ label }) => label);

  test("skips 2 AM on the 23-hour day", () => {
    expect(listLabels("2027-03-14")).toHaveLength(23);
    expect(listLabels("2027-03-14").slice(0, 3)).toEqual(["12 AM", "1 AM", "3 AM"]);
  });

  test("repeats 1 AM on the 25-hour day", () => {
    expect(listLabels("2027-11-07")).toHaveLength(25);
    expect(listLabels("2027-11-07").slice(0, 4)).toEqual(["12 AM", "1 AM", "1 AM", "2 AM"]);
  });

  test("starts at 1 AM where daylight saving skips midnight", () => {
    expect(listLabels("2027-03-14", "America/Havana").slice(0, 2)).toEqual(["1 AM", "2 AM"]);
  });

  test("labels local hours in a zone with a fractional offset", () => {
    const timeZone = "Asia/Kathmandu";
    const [firstTick] = listHourTicks(
      getDayAxis(buildDay("2027-06-12", { timeZone }), []),
      timeZone,
    );
    expect(firstTick).toEqual({ x: 0, label: "7 AM" });
  });
});

test("a span across the daylight-saving gap is as wide as its elapsed time", () => {
  const span = buildSpan("01:00", "04:00", "2027-03-14");
  expect(projectSpan(buildDay("2027-03-14"), span)).toEqual({
    x: HOUR_WIDTH,
    width: 2 * HOUR_WIDTH,
  });
});

test("a span that only touches the axis is not projected", () => {
  expect(projectSpan(axis, buildSpan("06:00", "07:00"))).toBeNull();
});

test("converts any minute to a position and back without drift", () => {
  const timeMs = getTimeMs("10:43");
  expect(convertXToTime(axis, convertTimeToX(axis, timeMs))).toBe(timeMs);
});

describe("listClosedRanges", () => {
  test("shades the hours before opening and after closing", () => {
    expect(listClosedRanges(axis, day)).toEqual([
      { x: 0, width: HOUR_WIDTH },
      { x: 11 * HOUR_WIDTH, width: HOUR_WIDTH },
    ]);
  });

  test("shades all of a closed date", () => {
    const closedDay = buildDay("2027-06-12", { closedDates: ["2027-06-12"] });
    expect(listClosedRanges(axis, closedDay)).toEqual([{ x: 0, width: 12 * HOUR_WIDTH }]);
  });
});

describe("getInitialScrollX", () => {
  const viewportWidth = 4 * HOUR_WIDTH;
  const otherDayMs = getTimeMs("10:00", "2027-06-01");

  test("opens today with the current time in view", () => {
    expect(getInitialScrollX(axis, day, [], getTimeMs("14:42"), viewportWidth)).toBe(
      6 * HOUR_WIDTH,
    );
  });

  test("does not scroll past the end of the axis", () => {
    expect(getInitialScrollX(axis, day, [], getTimeMs("17:55"), viewportWidth)).toBe(
      8 * HOUR_WIDTH,
    );
  });

  test("opens another day at its first rental", () => {
    expect(
      getInitialScrollX(axis, day, [buildSpan("11:30", "12:00")], otherDayMs, viewportWidth),
    ).toBe(4 * HOUR_WIDTH);
  });

  test("opens an empty day at the opening time", () => {
    expect(getInitialScrollX(axis, day, [], otherDayMs, viewportWidth)).toBe(HOUR_WIDTH);
  });
});
