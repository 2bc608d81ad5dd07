import type { BookingDetail } from "@/lib/api/schema";

export function BookingWaiversCard(_props: { booking: BookingDetail }) {
  return null;
}
