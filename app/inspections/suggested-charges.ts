import type { BookingDetail, SuggestedCharge } from "@/lib/api/schema";

export interface OfferedCharge extends SuggestedCharge {
  key: string;
  inspectionId: string;
}

/** The charges that the booking's check-ins offer and that nobody has added or skipped yet. */
export function listSuggestedCharges(booking: BookingDetail): OfferedCharge[] {
  return booking.inspections.flatMap(({ id, suggestedCharges }) =>
    suggestedCharges.map((charge) => ({
      ...charge,
      key: `${id}:${charge.kind}`,
      inspectionId: id,
    })),
  );
}
