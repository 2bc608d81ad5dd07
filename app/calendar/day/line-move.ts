import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import type { LineChanges } from "@/lib/booking-update";

export interface MoveTarget {
  fleetItemId: string;
  startMs: number;
}

export interface MoveOptions {
  keepPrice: boolean;
  /** Shifts the booking's other reserved lines by the same time. */
  includesOtherLines: boolean;
}

export function getTimeShiftMs(line: BookingLineDetail, target: MoveTarget): number {
  return target.startMs - Date.parse(line.startsAt);
}

export function listOtherReservedLines(booking: BookingDetail, line: BookingLineDetail) {
  return booking.lines.filter(({ id, state }) => id !== line.id && state === "reserved");
}

export function buildMoveChanges(
  booking: BookingDetail,
  line: BookingLineDetail,
  target: MoveTarget,
  { keepPrice, includesOtherLines }: MoveOptions,
): LineChanges {
  const shiftMs = getTimeShiftMs(line, target);
  const shiftStart = ({ startsAt }: BookingLineDetail) =>
    new Date(Date.parse(startsAt) + shiftMs).toISOString();
  const otherLines = includesOtherLines ? listOtherReservedLines(booking, line) : [];
  return {
    ...Object.fromEntries(otherLines.map((other) => [other.id, { startsAt: shiftStart(other) }])),
    [line.id]: { fleetItemId: target.fleetItemId, startsAt: shiftStart(line), keepPrice },
  };
}
