import type {
  BookingDetail,
  BookingLineDetail,
  BookingLineInput,
  BookingUpdate,
  QuoteRequest,
} from "./api/schema";

/** Changed values by line ID. `null` drops the line. */
export type LineChanges = Record<string, Partial<Omit<BookingLineInput, "id">> | null>;

function toLineInput(line: BookingLineDetail): BookingLineInput {
  const { id, fleetItemId, startsAt, durationMinutes } = line;
  return { id, fleetItemId, startsAt, durationMinutes };
}

/** The `PUT /bookings/{id}` body that changes nothing but `lineChanges`. */
export function buildBookingUpdate(
  booking: BookingDetail,
  lineChanges: LineChanges = {},
): BookingUpdate {
  const { version, customerId, delivery } = booking;
  return {
    version,
    customerId,
    lines: booking.lines
      .filter((line) => lineChanges[line.id] !== null)
      .map((line) => ({ ...toLineInput(line), ...lineChanges[line.id] })),
    delivery: delivery && {
      kind: delivery.kind,
      address: delivery.address,
      postcode: delivery.postcode || null,
      zoneId: delivery.zoneId,
    },
  };
}

/** The `POST /bookings/quote` body that previews `update`. */
export function buildUpdateQuoteRequest(bookingId: string, update: BookingUpdate): QuoteRequest {
  return { bookingId, startsAt: update.startsAt, lines: update.lines, delivery: update.delivery };
}
