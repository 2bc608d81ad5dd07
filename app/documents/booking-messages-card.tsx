import type { BookingDetail } from "@/lib/api/schema";

export function BookingMessagesCard(_props: { booking: BookingDetail }) {
  return null;
}
