import type { IconName, Tone } from "@/components/ui";
import type { NotificationResponse } from "@/lib/api/schema";

export type EventKind = NotificationResponse["kind"];

interface EventKindDisplay {
  icon: IconName;
  tone: Tone;
  label: string;
  description: string;
}

/** In the order of the preferences screen. */
export const EVENT_KINDS: Record<EventKind, EventKindDisplay> = {
  booking_created: {
    icon: "calendar-plus",
    tone: "info",
    label: "New bookings",
    description: "Online, or taken by a teammate",
  },
  waiver_signed: {
    icon: "check-decagram",
    tone: "success",
    label: "Signed waivers",
    description: "Each time a rider signs",
  },
  return_overdue: {
    icon: "clock-alert-outline",
    tone: "error",
    label: "Overdue returns",
    description: "When the grace period ends",
  },
  check_in_flagged: {
    icon: "flag",
    tone: "warning",
    label: "Flagged check-ins",
    description: "Damage or missing vests",
  },
  no_show_due: {
    icon: "account-clock-outline",
    tone: "warning",
    label: "Possible no-shows",
    description: "An hour after the start",
  },
  morning_summary: {
    icon: "white-balance-sunny",
    tone: "primary",
    label: "Morning summary",
    description: "The day’s numbers at 7:00 AM",
  },
};
