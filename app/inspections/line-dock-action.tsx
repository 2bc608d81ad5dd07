import type { BookingDetail } from "@/lib/api/schema";

export function LineDockAction(_props: { booking: BookingDetail; line: BookingDetail["lines"][number] }) {
  return null;
}
