import {
  addDays,
  combineDateAndTime,
  formatDate,
  formatDuration,
  formatRelativeDay,
  formatTimeRange,
  getMinutesBetween,
  toIsoDate,
} from "@/lib/time";
import { setNow } from "@/test/clock";

const TIME_ZONE = "America/New_York";

test("takes the date from the business's time zone", () => {
  expect(toIsoDate("2027-06-13T02:00:00Z", TIME_ZONE)).toBe("2027-06-12");
});

test("does not shift a date without a time", () => {
  expect(formatDate("2027-06-12", TIME_ZONE)).toBe("Saturday, June 12");
});

test.each([
  ["2027-03-13", "2027-03-13T08:00:00-05:00"],
  ["2027-03-14", "2027-03-14T08:00:00-04:00"],
])("combines %s and 08:00 with that day's offset", (date, expected) => {
  expect(combineDateAndTime(date, "08:00", TIME_ZONE)).toBe(expected);
});

test("adds days across a month boundary", () => {
  expect(addDays("2027-02-28", 1)).toBe("2027-03-01");
});

test("measures elapsed minutes across a daylight-saving change", () => {
  expect(getMinutesBetween("2027-03-14T01:30-05:00", "2027-03-14T03:30-04:00")).toBe(60);
});

test.each([
  ["2027-06-12T13:30Z", "2027-06-12T14:30Z", "9:30 – 10:30 AM"],
  ["2027-06-12T15:00Z", "2027-06-12T17:00Z", "11:00 AM – 1:00 PM"],
  ["2027-06-12T15:00Z", "2027-06-13T15:00Z", "Jun 12, 11:00 AM – Jun 13, 11:00 AM"],
])("formats the range from %s to %s", (start, end, expected) => {
  expect(formatTimeRange(start, end, TIME_ZONE)).toBe(expected);
});

test.each([
  ["2027-06-12", "Today"],
  ["2027-06-13", "Tomorrow"],
  ["2027-06-11", "Yesterday"],
  ["2027-06-19", "Sat, Jun 19"],
  ["2026-06-19", "Jun 19, 2026"],
])("names the day %s late on 12 June", (date, expected) => {
  setNow("2027-06-12T23:30:00-04:00");
  expect(formatRelativeDay(date, TIME_ZONE)).toBe(expected);
});

test.each([
  [0, "0 min"],
  [30, "30 min"],
  [90, "1 h 30 min"],
  [1680, "1 day 4 h"],
  [2880, "2 days"],
])("formats %d minutes", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
