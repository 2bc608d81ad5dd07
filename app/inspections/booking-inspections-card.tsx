import type { BookingDetail } from "@/lib/api/schema";

export function BookingInspectionsCard(_props: { booking: BookingDetail }) {
  return null;
}
