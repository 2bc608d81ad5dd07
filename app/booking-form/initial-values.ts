import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { getAmountSign } from "@/lib/money";
import { MINUTE_MS } from "@/lib/time";

import type { BookingFormValues, LineValue, SelectedCustomer } from "./form-values";

export const DEFAULT_DURATION_MINUTES = 60;

export const BLANK_VALUES: BookingFormValues = {
  customer: null,
  customerSearch: "",
  isNewCustomer: false,
  name: "",
  phone: "",
  email: "",
  startsAt: null,
  durationMinutes: DEFAULT_DURATION_MINUTES,
  lines: [],
  riderCount: null,
  notes: "",
  hasDelivery: false,
  deliveryKind: "dropoff",
  address: "",
  postcode: "",
  zoneId: null,
};

interface Prefill {
  customer?: SelectedCustomer;
  fleetItemId?: string;
  startsAt?: string;
}

export function buildNewValues({ customer, fleetItemId, startsAt }: Prefill): BookingFormValues {
  return {
    ...BLANK_VALUES,
    customer: customer ?? null,
    startsAt: startsAt ?? null,
    lines: fleetItemId
      ? [{ fleetItemId, durationMinutes: DEFAULT_DURATION_MINUTES, offsetMs: 0 }]
      : [],
  };
}

function copyBooking(booking: BookingDetail, lines: LineValue[]): BookingFormValues {
  const { customer, delivery, riderCount } = booking;
  return {
    ...BLANK_VALUES,
    customer: { id: booking.customerId, name: customer.name, phone: customer.phone },
    durationMinutes: lines[0]?.durationMinutes ?? DEFAULT_DURATION_MINUTES,
    lines,
    riderCount: riderCount === lines.length ? null : riderCount,
    ...(delivery && {
      hasDelivery: true,
      deliveryKind: delivery.kind,
      address: delivery.address,
      postcode: delivery.postcode,
      zoneId: delivery.zoneId,
    }),
  };
}

/** Returned lines are left out, because an edit never alters them. */
export function buildEditValues(booking: BookingDetail): BookingFormValues {
  const lines = booking.lines
    .filter((line) => line.state !== "returned")
    .map(({ id, fleetItemId, durationMinutes, startsAt, state }) => ({
      id,
      fleetItemId,
      durationMinutes,
      offsetMs: Date.parse(startsAt) - Date.parse(booking.startsAt),
      isOut: state === "out",
    }));
  return { ...copyBooking(booking, lines), startsAt: booking.startsAt, notes: booking.notes };
}

/** A mid-rental swap adds a line that starts in the time left when an earlier line came back. */
function isReplacementLine(line: BookingLineDetail, earlierLines: BookingLineDetail[]): boolean {
  const startsAtMs = Date.parse(line.startsAt);
  return earlierLines.some(
    ({ startsAt, returnedAt, endsAt }) =>
      returnedAt !== null &&
      startsAtMs > Date.parse(returnedAt) - MINUTE_MS &&
      startsAtMs < Date.parse(endsAt) &&
      (startsAtMs > Date.parse(startsAt) || getAmountSign(line.price) === 0),
  );
}

/** The same customer, delivery and riders, on those fleet items that `offeredIds` still has. */
export function buildRepeatValues(booking: BookingDetail, offeredIds: string[]): BookingFormValues {
  const bookedLines = booking.lines.filter(
    (line, index) => !isReplacementLine(line, booking.lines.slice(0, index)),
  );
  const linesByFleetItem = new Map(bookedLines.map((line) => [line.fleetItemId, line]));
  const lines = [...linesByFleetItem.values()]
    .filter(({ fleetItemId }) => offeredIds.includes(fleetItemId))
    .map(({ fleetItemId, durationMinutes }) => ({ fleetItemId, durationMinutes, offsetMs: 0 }));
  return copyBooking(booking, lines);
}
