import { formatLateness } from "@/lib/booking-status";
import type { Formatters } from "@/lib/formatters";

import { BLOCK_STATUSES } from "../block-statuses";
import type { LineSpan } from "../layout/day-layout";
import { MINUTE_MS } from "../layout/metrics";

/** "Marcus Webb" is "Marcus W."; a single name stays whole. */
export function formatShortName(name: string): string {
  const [firstName, ...otherNames] = name.split(" ");
  const [initial] = otherNames.at(-1) ?? "";
  return initial ? `${firstName} ${initial}.` : name;
}

/** "Marcus Webb" is "MW". */
export function formatInitials(name: string): string {
  const [firstName = "", ...otherNames] = name.split(" ");
  return [firstName, ...otherNames.slice(-1)].map(([initial]) => initial).join("");
}

export function formatLineStatus({ line, status, endMs }: LineSpan): string {
  if (status !== "overdue" || line.dueAt === null) return BLOCK_STATUSES[status].label;
  return formatLateness(Math.max(1, Math.floor((endMs - Date.parse(line.dueAt)) / MINUTE_MS)));
}

/** The scheduled end of a line that is out, however late it is. */
export function formatLineTime({ line }: LineSpan, { formatTimeRange }: Formatters): string {
  return formatTimeRange(line.startsAt, line.dueAt ?? line.endsAt);
}
