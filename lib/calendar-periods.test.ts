import { formatPeriodTitle, getPeriodRange, listDates, shiftPeriod } from "./calendar-periods";

test.each([
  ["day", "2027-06-12", "2027-06-12", "2027-06-12"],
  ["week", "2027-06-13", "2027-06-07", "2027-06-13"],
  ["week", "2027-01-01", "2026-12-28", "2027-01-03"],
  ["month", "2028-02-10", "2028-02-01", "2028-02-29"],
] as const)("the %s of %s runs from %s to %s", (view, date, startDate, endDate) => {
  expect(getPeriodRange(view, date)).toEqual({ startDate, endDate });
});

test.each([
  ["day", "2027-12-31", 1, "2028-01-01"],
  ["week", "2027-03-15", -1, "2027-03-08"],
  ["month", "2027-01-31", 1, "2027-02-28"],
] as const)("shifts the %s of %s by %d to %s", (view, date, direction, expected) => {
  expect(shiftPeriod(view, date, direction)).toBe(expected);
});

test("lists each date of a range once across a daylight-saving change", () => {
  expect(listDates({ startDate: "2027-11-06", endDate: "2027-11-08" })).toEqual([
    "2027-11-06",
    "2027-11-07",
    "2027-11-08",
  ]);
});

test.each([
  ["day", "2027-06-12", "June 2027"],
  ["week", "2027-06-12", "Jun 7 – 13"],
  ["week", "2027-07-01", "Jun 28 – Jul 4"],
] as const)("titles the %s of %s as %s", (view, date, expected) => {
  expect(formatPeriodTitle(view, date)).toBe(expected);
});
