import { getInstant } from "@/test/factories/calendar";

import { formatClosureRange } from "./closure-text";

test.each([
  [getInstant("14:00"), getInstant("18:00"), "Sat, Jun 12, 2:00 – 6:00 PM"],
  [getInstant("00:00"), getInstant("00:00", "2027-06-13"), "Sat, Jun 12, all day"],
  [getInstant("00:00"), getInstant("00:00", "2027-06-15"), "Sat, Jun 12 – Mon, Jun 14"],
  [getInstant("00:00", "2027-11-07"), getInstant("00:00", "2027-11-08"), "Sun, Nov 7, all day"],
  [getInstant("14:00"), getInstant("09:00", "2027-06-13"), "Jun 12, 2:00 PM – Jun 13, 9:00 AM"],
])("formats %s to %s as %s", (startsAt, endsAt, expected) => {
  expect(formatClosureRange({ startsAt, endsAt }, "America/New_York")).toBe(expected);
});
