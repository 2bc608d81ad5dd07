/** Puts a booking's history entries into a dock worker's words. */

import type { IconName, Tone } from "@/components/ui";
import type { FieldChange, HistoryEntryResponse } from "@/lib/api/schema";
import type { Formatters } from "@/lib/formatters";
import { ADJUSTMENT_KIND_LABELS, PAYMENT_METHOD_LABELS } from "@/lib/payment-labels";
import { joinDetails } from "@/lib/text";
import { formatDuration } from "@/lib/time";

interface EntryStyle {
  title: string;
  icon: IconName;
  tone: Tone;
}

export const ENTRY_STYLES: Record<HistoryEntryResponse["kind"], EntryStyle> = {
  created: { title: "Booked", icon: "calendar-plus", tone: "info" },
  edited: { title: "Changed", icon: "pencil-outline", tone: "primary" },
  confirmed: { title: "Confirmed", icon: "check", tone: "info" },
  cancelled: { title: "Cancelled", icon: "calendar-remove-outline", tone: "error" },
  released: { title: "Released, deposit not paid", icon: "timer-sand", tone: "muted" },
  no_show: { title: "Marked no-show", icon: "account-off-outline", tone: "error" },
  deleted: { title: "Deleted", icon: "trash-can-outline", tone: "error" },
  payment_recorded: { title: "Payment taken", icon: "cash", tone: "success" },
  payment_failed: { title: "Payment failed", icon: "credit-card-off-outline", tone: "error" },
  payment_voided: { title: "Payment voided", icon: "cash-remove", tone: "warning" },
  refund_recorded: { title: "Refunded", icon: "cash-refund", tone: "warning" },
  adjustment_added: {
    title: "Charge or discount added",
    icon: "tag-plus-outline",
    tone: "primary",
  },
  adjustment_removed: {
    title: "Charge or discount removed",
    icon: "tag-minus-outline",
    tone: "primary",
  },
  checked_out: { title: "Checked out", icon: "logout", tone: "checkedOut" },
  checked_in: { title: "Checked in", icon: "login", tone: "checkedOut" },
  line_swapped: { title: "Craft swapped", icon: "swap-horizontal", tone: "primary" },
  waiver_link_sent: { title: "Waiver link sent", icon: "send-outline", tone: "info" },
  waiver_signed: { title: "Waiver signed", icon: "draw", tone: "success" },
  waiver_voided: { title: "Waiver voided", icon: "file-cancel-outline", tone: "warning" },
  waiver_overridden: { title: "Went out without every waiver", icon: "alert", tone: "warning" },
  review_resolved: { title: "Review resolved", icon: "flag-checkered", tone: "success" },
};

const FIELD_LABELS: Record<FieldChange["field"], string> = {
  customer: "Customer",
  line: "Craft",
  fleet_item: "Craft",
  starts_at: "Start",
  duration_minutes: "Length",
  rider_count: "Riders",
  delivery: "Delivery",
  notes: "Note",
  total: "Total",
};

function formatChangedValue(
  field: FieldChange["field"],
  value: string | null,
  formatters: Formatters,
): string {
  if (!value) return "none";
  if (field === "starts_at") return formatters.formatDateTime(value);
  if (field === "duration_minutes") return formatDuration(Number(value));
  return field === "total" ? formatters.formatMoney(value) : value;
}

function describeChange(
  { field, fleetItemName, before, after }: FieldChange,
  formatters: Formatters,
): string {
  if (field === "line") return after ? `Added ${after}` : `Removed ${before}`;
  const label = fleetItemName
    ? `${fleetItemName} ${FIELD_LABELS[field].toLowerCase()}`
    : FIELD_LABELS[field];
  const values = [before, after].map((value) => formatChangedValue(field, value, formatters));
  return `${label}: ${values.join(" → ")}`;
}

const CATEGORY_LABELS: Record<string, string> = {
  ...PAYMENT_METHOD_LABELS,
  ...ADJUSTMENT_KIND_LABELS,
};

export function describeEntryDetails(
  { kind, details }: HistoryEntryResponse,
  formatters: Formatters,
): string[] {
  const { amount, category, subjectName, reason, changes } = details;
  const amountPrefix = kind === "cancelled" || kind === "no_show" ? "Fee " : "";
  const summary = [
    subjectName,
    amount && amountPrefix + formatters.formatMoney(amount),
    category && CATEGORY_LABELS[category],
  ];
  return [
    joinDetails(...summary),
    ...changes.map((change) => describeChange(change, formatters)),
    reason ? `“${reason}”` : "",
  ].filter(Boolean);
}

export function describeEntryAuthor({ kind, staffName }: HistoryEntryResponse): string {
  if (staffName) return staffName;
  return kind === "released" ? "Automatic" : "Online";
}
