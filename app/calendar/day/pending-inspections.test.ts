import { buildCalendarLine, getInstant } from "@/test/factories/calendar";
import { buildQueuedInspection, buildQueuedPayment } from "@/test/factories/queued-change";

import { applyPendingInspections } from "./pending-inspections";

const checkOut = buildQueuedInspection({ phase: "out" }, { occurredAt: getInstant("10:40") });

test("a queued early check-out starts the block then and keeps its return time", () => {
  expect(applyPendingInspections([buildCalendarLine()], [checkOut])).toMatchObject([
    { status: "out", startsAt: getInstant("10:40"), dueAt: getInstant("13:00") },
  ]);
});

test("a queued check-out that starts now keeps the duration", () => {
  const change = buildQueuedInspection(
    { phase: "out", timing: "start_now" },
    { occurredAt: getInstant("11:30") },
  );

  expect(applyPendingInspections([buildCalendarLine()], [change])).toMatchObject([
    { startsAt: getInstant("11:30"), dueAt: getInstant("13:30") },
  ]);
});

test("a queued check-in ends the block at its time", () => {
  const checkIn = buildQueuedInspection({ phase: "in" }, { occurredAt: getInstant("12:00") });

  expect(applyPendingInspections([buildCalendarLine()], [checkOut, checkIn])).toMatchObject([
    { status: "returned", endsAt: getInstant("12:00"), dueAt: null },
  ]);
});

test("other changes leave a line as it is", () => {
  const line = buildCalendarLine({ id: "line-2" });

  expect(applyPendingInspections([line], [checkOut, buildQueuedPayment()])).toEqual([line]);
});
