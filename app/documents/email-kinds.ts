import type { IconName } from "@/components/ui";
import type { BookingEmailKind } from "@/hooks/use-booking-emails";
import type { ErrorMessages } from "@/lib/api/error-messages";
import type { BookingDetail } from "@/lib/api/schema";

interface MessageKindText {
  label: string;
  icon: IconName;
  description: string;
}

const EMAIL_KIND_TEXTS: Record<BookingEmailKind, MessageKindText> = {
  confirmation: {
    label: "Confirmation",
    icon: "calendar-check-outline",
    description: "The time, craft and price, with the waiver link if anyone still has to sign.",
  },
  change: {
    label: "Booking update",
    icon: "calendar-edit",
    description: "Says that the booking has changed, with the new time, craft and price.",
  },
  cancellation: {
    label: "Cancellation",
    icon: "calendar-remove-outline",
    description: "Says that the booking is cancelled, with any fee or credit.",
  },
  invoice: {
    label: "Invoice",
    icon: "file-document-outline",
    description: "The charges and the balance, with the invoice attached as a PDF.",
  },
  receipt: {
    label: "Receipt",
    icon: "receipt-text-outline",
    description: "Every payment and refund so far, with the receipt attached as a PDF.",
  },
};

const MESSAGE_KIND_TEXTS: Record<string, MessageKindText> = {
  ...EMAIL_KIND_TEXTS,
  waiver_link: {
    label: "Waiver link",
    icon: "draw",
    description: "The link where everyone in the group signs.",
  },
};

const UNKNOWN_KIND_TEXT: MessageKindText = {
  label: "Message",
  icon: "email-outline",
  description: "The same message as before.",
};

export const EMAIL_ERROR_MESSAGES: ErrorMessages = {
  no_payments: "There’s no receipt yet. Record a payment first.",
  invalid_booking_status: "The booking has changed, so this email no longer applies.",
  message_not_resendable: "This message can’t be sent again.",
  rate_limited: "You’ve sent a lot of emails this hour. Try again later.",
};

/** `kind` is that of any message on a booking, including one that another feature sent. */
export function describeMessageKind(kind: string): MessageKindText {
  return MESSAGE_KIND_TEXTS[kind] ?? UNKNOWN_KIND_TEXT;
}

export function formatSendingMessage(kind: string, recipient: string): string {
  return `${describeMessageKind(kind).label} is on its way to ${recipient}`;
}

/** The emails that suit the booking now, the most likely first. There is always an invoice. */
export function listEmailKinds({ status, payments }: BookingDetail): BookingEmailKind[] {
  const kinds: BookingEmailKind[] = [];
  if (status === "confirmed" || status === "checked_out") kinds.push("confirmation", "change");
  if (status === "cancelled") kinds.push("cancellation");
  if (payments.some((payment) => payment.status === "succeeded" || payment.status === "refunded"))
    kinds.push("receipt");
  return [...kinds, "invoice"];
}
