import type { DateTime } from "luxon";

import type { IconName, Tone } from "@/components/ui";
import type { FleetItem } from "@/hooks/use-fleet-items";
import type { Formatters } from "@/lib/formatters";
import { formatDuration, getMinutesBetween } from "@/lib/time";

export interface FleetItemState {
  kind: "free" | "out" | "unavailable" | "retired";
  label: string;
  detail: string;
  tone: Tone;
  icon: IconName;
}

/** Describes a fleet item at `now`. Being out takes precedence, since it is still on the water. */
export function getFleetItemState(
  { status, dueBackAt, closedUntil }: FleetItem,
  now: DateTime,
  { formatTime, formatDateTime, toIsoDate }: Formatters,
): FleetItemState {
  const formatEnd = (time: string) =>
    toIsoDate(time) === toIsoDate(now) ? formatTime(time) : formatDateTime(time);

  if (dueBackAt) {
    const lateMinutes = getMinutesBetween(dueBackAt, now);
    if (lateMinutes > 0) {
      const label = `${formatDuration(lateMinutes)} late`;
      return {
        kind: "out",
        label,
        detail: `Was due ${formatEnd(dueBackAt)}`,
        tone: "error",
        icon: "clock-alert-outline",
      };
    }
    return {
      kind: "out",
      label: "Out",
      detail: `Out until ${formatEnd(dueBackAt)}`,
      tone: "checkedOut",
      icon: "clock-outline",
    };
  }
  if (status === "retired") {
    return {
      kind: "retired",
      label: "Retired",
      detail: "No longer rented out",
      tone: "muted",
      icon: "archive-outline",
    };
  }
  if (status === "maintenance") {
    return {
      kind: "unavailable",
      label: "Maintenance",
      detail: "Can’t be booked",
      tone: "warning",
      icon: "wrench-outline",
    };
  }
  if (closedUntil && getMinutesBetween(now, closedUntil) > 0) {
    return {
      kind: "unavailable",
      label: "Closed",
      detail: `Closed until ${formatEnd(closedUntil)}`,
      tone: "muted",
      icon: "calendar-remove-outline",
    };
  }
  return { kind: "free", label: "Free", detail: "At the dock", tone: "success", icon: "anchor" };
}
