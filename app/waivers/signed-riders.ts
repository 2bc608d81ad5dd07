import type { BookingDetail, WaiverSummary } from "@/lib/api/schema";

/** The earliest valid waiver of each rider, which are the ones that `signedWaiverCount` counts. */
export function listSignedRiders(booking: Pick<BookingDetail, "waivers">): WaiverSummary[] {
  return booking.waivers
    .filter((waiver) => waiver.status === "signed")
    .filter(
      (waiver, index, waivers) =>
        waivers.findIndex(({ riderId }) => riderId === waiver.riderId) === index,
    );
}
