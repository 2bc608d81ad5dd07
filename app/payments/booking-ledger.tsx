import type { BookingDetail } from "@/lib/api/schema";

export function BookingLedger(_props: { booking: BookingDetail }) {
  return null;
}
