import { DateTime, IANAZone } from "luxon";

import { formatTime } from "@/lib/time";
import { getZone, isSameTimeZone } from "@/lib/time-zone";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["America/New_York", "2027-03-13"],
  ["America/New_York", "2027-11-06"],
  ["Australia/Lord_Howe", "2027-04-02"],
  ["America/Santiago", "2027-09-04"],
])("gives the offsets of %s through the transition after %s", (timeZone, date) => {
  const startMs = DateTime.fromISO(date, { zone: "utc" }).toMillis();
  const timestamps = Array.from({ length: 3 * 96 }, (_, index) => startMs + index * 15 * 60_000);
  const expectedOffsets = timestamps.map((timestamp) =>
    IANAZone.create(timeZone).offset(timestamp),
  );
  expect(new Set(expectedOffsets).size).toBe(2);
  expect(timestamps.map((timestamp) => getZone(timeZone).offset(timestamp))).toEqual(
    expectedOffsets,
  );
});

test("calls Intl twice for all the times of a day", () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts");
  for (let hour = 10; hour < 20; hour++) formatTime(`2027-06-12T${hour}:00:00Z`, "Europe/Paris");
  expect(formatToParts).toHaveBeenCalledTimes(2);
});

test("formats a zone that the system knows only by its former name", () => {
  const SystemFormat = Intl.DateTimeFormat;
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locales, options) => {
    if (options?.timeZone === "Asia/Kolkata") throw new RangeError("Incorrect timeZone");
    return new SystemFormat(locales, options);
  });
  expect(formatTime("2027-06-12T04:30:00Z", "Asia/Kolkata")).toBe("10:00 AM");
});

test("matches a device that reports the former name of its zone", () => {
  expect(isSameTimeZone("Asia/Kolkata", "Asia/Calcutta")).toBe(true);
  expect(isSameTimeZone("America/Ciudad_Juarez", "America/Denver")).toBe(false);
  expect(isSameTimeZone("Europe/Paris", undefined)).toBe(false);
});
