import {
  addDays,
  findNearestTimes,
  getMonthStart,
  getWeekdayIndex,
  getWeekStart,
  listMonthDays,
} from "./dates";

test("adds days across a daylight-saving change", () => {
  expect(addDays("2027-03-13", 2)).toBe("2027-03-15");
});

test("numbers weekdays from Monday", () => {
  expect(["2027-06-14", "2027-06-13"].map(getWeekdayIndex)).toEqual([0, 6]);
});

test.each([
  ["2027-06-18", "2027-06-12"],
  ["2027-06-19", "2027-06-19"],
])("puts %s on the page that starts at %s", (date, expected) => {
  expect(getWeekStart(date, "2027-06-12")).toBe(expected);
});

test("moves from the end of a long month to the next month", () => {
  expect(getMonthStart("2027-01-31", 1)).toBe("2027-02-01");
});

test("lists the 29 days of a leap February", () => {
  expect(listMonthDays("2028-02-10")).toHaveLength(29);
});

test("finds the nearest times on both sides, in order", () => {
  const times = ["12:00", "12:30", "15:30", "16:00", "20:00"].map(
    (time) => `2027-06-13T${time}:00Z`,
  );

  expect(findNearestTimes(times, "2027-06-13T14:10:00Z", 3)).toEqual(times.slice(1, 4));
});
