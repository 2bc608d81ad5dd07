import { buildClosure, getInstant } from "@/test/factories/calendar";

import { getNewClosureValues, getStoredClosureValues, toClosureInput } from "./closure-form-values";

const TIME_ZONE = "America/New_York";

test("an all-day closure runs between the business's midnights on a 25-hour day", () => {
  expect(toClosureInput(getNewClosureValues("2027-11-07"), TIME_ZONE)).toMatchObject({
    fleetItemId: null,
    startsAt: "2027-11-07T04:00:00.000Z",
    endsAt: "2027-11-08T05:00:00.000Z",
  });
});

test.each([
  ["timed", getInstant("14:00"), getInstant("09:30", "2027-06-13")],
  ["all-day", getInstant("00:00"), getInstant("00:00", "2027-06-15")],
])("a stored %s closure survives the form unchanged", (_name, startsAt, endsAt) => {
  const values = getStoredClosureValues(buildClosure({ startsAt, endsAt }), TIME_ZONE);
  expect(toClosureInput(values, TIME_ZONE)).toMatchObject({ startsAt, endsAt });
});
