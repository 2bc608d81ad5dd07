import type { BookingLink } from "@/lib/api/schema";

export interface TextSegment {
  text: string;
  bookingId?: string;
}

function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
}

/** Splits `text` around each customer name that identifies exactly one of `bookings`. */
export function splitLinkSegments(text: string, bookings: BookingLink[]): TextSegment[] {
  const names = bookings.map((booking) => booking.customerName);
  if (names.length === 0) return [{ text }];
  const alternatives = [...names].sort((left, right) => right.length - left.length);
  const parts = text.split(new RegExp(`(${alternatives.map(escapePattern).join("|")})(?!\\w)`));
  return parts.map((part, index) => {
    const matches = bookings.filter((booking) => booking.customerName === part);
    const isName = index % 2 === 1 && !/\w$/.test(parts[index - 1] ?? "");
    return {
      text: part,
      bookingId: isName && matches.length === 1 ? matches[0]?.bookingId : undefined,
    };
  });
}
