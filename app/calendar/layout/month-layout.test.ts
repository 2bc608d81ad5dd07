import { buildMonthWeeks, getHeatOpacity } from "./month-layout";

test.each([
  ["2027-02-10", 4],
  ["2027-06-12", 5],
  ["2027-05-01", 6],
])("the month of %s has %d weeks", (date, expected) => {
  expect(buildMonthWeeks(date)).toHaveLength(expected);
});

test("pads the first and the last week", () => {
  const weeks = buildMonthWeeks("2027-06-12");
  expect(weeks[0]?.slice(0, 2)).toEqual([null, "2027-06-01"]);
  expect(weeks.at(-1)?.slice(2, 4)).toEqual(["2027-06-30", null]);
});

test("a busier day has more heat", () => {
  expect(getHeatOpacity(60, 80)).toBeGreaterThan(getHeatOpacity(30, 80));
});

test("an empty month has the heat of an empty day", () => {
  expect(getHeatOpacity(0, 0)).toBe(getHeatOpacity(0, 80));
});
