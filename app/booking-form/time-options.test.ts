import { formatTime, toDateTime } from "@/lib/time";
import { buildFleetItem } from "@/test/factories/fleet-item";

import { listDurations, listStartTimes } from "./time-options";

const TIME_ZONE = "America/New_York";
const SCHEDULE = {
  timeZone: TIME_ZONE,
  weeklyHours: Array.from({ length: 7 }, () => ({
    isOpen: true,
    opensAt: "08:00:00",
    closesAt: "18:00:00",
  })),
};

function listLabels(date: string, now: string) {
  return listStartTimes(date, SCHEDULE, toDateTime(now, TIME_ZONE)).map((time) =>
    formatTime(time, TIME_ZONE),
  );
}

function buildWithPresets(...durations: number[]) {
  return buildFleetItem({
    presets: durations.map((durationMinutes) => ({ durationMinutes, price: "10.00" })),
  });
}

it("covers the opening hours of another day", () => {
  const labels = listLabels("2027-06-13", "2027-06-12T10:42");

  expect([labels.at(0), labels.at(-1), labels.length]).toEqual(["8:00 AM", "5:30 PM", 20]);
});

it("starts at the next half hour today", () => {
  expect(listLabels("2027-06-12", "2027-06-12T10:42")[0]).toBe("11:00 AM");
});

it("offers times after closing, but not past midnight", () => {
  expect(listLabels("2027-06-12", "2027-06-12T22:40")).toEqual(["11:00 PM", "11:30 PM"]);
});

it("opens at 08:00 local time on both sides of a daylight-saving change", () => {
  const now = toDateTime("2027-03-01", TIME_ZONE);

  expect(listStartTimes("2027-03-13", SCHEDULE, now)[0]).toBe("2027-03-13T13:00:00.000Z");
  expect(listStartTimes("2027-03-14", SCHEDULE, now)[0]).toBe("2027-03-14T12:00:00.000Z");
});

it("offers standard durations for a fleet without presets", () => {
  expect(listDurations([buildFleetItem()], [], 60)).toEqual([30, 60, 120, 240]);
});

it("adds a rare preset only once its craft is selected", () => {
  const boat = buildWithPresets(1440);
  const fleetItems = [boat, buildWithPresets(30, 90, 120, 240), buildWithPresets(30, 90, 120, 240)];

  expect(listDurations(fleetItems, [], 60)).toEqual([30, 60, 90, 120, 240]);
  expect(listDurations(fleetItems, [boat], 60)).toContain(1440);
});
