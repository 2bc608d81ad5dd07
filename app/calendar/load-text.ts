import type { DayLoad } from "@/lib/api/schema";
import { formatCount } from "@/lib/text";

/** "14 rentals · 81% booked", "No rentals" or "Closed". */
export function formatLoad({ bookingCount, bookedPct, isClosed }: DayLoad): string {
  if (bookingCount === 0) return isClosed ? "Closed" : "No rentals";
  return `${formatCount(bookingCount, "rental")} · ${isClosed ? "Closed" : `${bookedPct}% booked`}`;
}
