import type { FleetItemAvailability } from "@/lib/api/schema";
import type { Formatters } from "@/lib/formatters";

/** A craft tile's caption: the price, or when the item is free after `startsAt`. */
export function describeAvailability(
  { status, price, nextFreeAt }: FleetItemAvailability,
  { startsAt, isOverdue }: { startsAt: string; isOverdue: boolean },
  formatters: Formatters,
): string {
  const { formatDate, formatMoney, formatTime, toIsoDate } = formatters;
  if (status === "free") {
    const priceText = formatMoney(price, { trimZeros: true });
    return isOverdue ? `${priceText} · still out` : priceText;
  }
  if (status === "overdue") return "Still out";
  if (status === "maintenance") return "Maintenance";
  if (!nextFreeAt) return status === "closed" ? "Closed" : "Booked";
  const isSameDay = toIsoDate(nextFreeAt) === toIsoDate(startsAt);
  return `Free ${isSameDay ? formatTime(nextFreeAt) : formatDate(nextFreeAt, "short")}`;
}
