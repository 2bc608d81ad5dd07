import type { BookingDetail, WaiverSummary } from "@/lib/api/schema";

export function listCardsOnFile(booking: BookingDetail): WaiverSummary[] {
  const waivers = booking.waivers.filter(
    ({ status, cardLabel }) => status === "signed" && cardLabel,
  );
  // A guardian's card is on the waiver of each child.
  const uniqueWaivers = new Map(
    waivers.map((waiver) => [`${waiver.cardLabel} ${waiver.cardholderName}`, waiver]),
  );
  return [...uniqueWaivers.values()];
}
