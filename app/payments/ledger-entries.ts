/** The payments and refunds of a booking, in the words that the ledger shows. */

import type { Tone } from "@/constants/theme";
import type { BookingDetail, PaymentResponse, RefundResponse } from "@/lib/api/schema";
import type { Formatters } from "@/lib/formatters";
import { negateAmount } from "@/lib/money";
import type { QueuedChange } from "@/lib/offline/queued-change";
import { PAYMENT_METHOD_LABELS } from "@/lib/payment-labels";
import { joinDetails } from "@/lib/text";

export interface LedgerEntry {
  label: string;
  detail?: string;
  /** Its effect on the balance. */
  amount: string;
  /** Set when the entry does not count, or does not count yet. */
  badge?: { label: string; tone: Tone };
  isCounted?: boolean;
}

export interface MoneyMovement extends LedgerEntry {
  id: string;
  occurredAt: string;
  payment?: PaymentResponse;
}

const BADGES: Partial<Record<PaymentResponse["status"], LedgerEntry["badge"]>> = {
  pending: { label: "Waiting for the bank", tone: "warning" },
  failed: { label: "Declined", tone: "error" },
  voided: { label: "Voided", tone: "muted" },
};

const DECLINE_REASON_LABELS: Record<NonNullable<PaymentResponse["declineReason"]>, string> = {
  declined: "Refused by the bank",
  insufficient_funds: "Not enough funds",
  expired_card: "Card expired",
  invalid_card: "Wrong card details",
};

export function describePayment(payment: PaymentResponse, formatters: Formatters): MoneyMovement {
  const { id, occurredAt, status, declineReason } = payment;
  const badge = BADGES[status];
  const method = payment.cardLabel ?? PAYMENT_METHOD_LABELS[payment.method];
  return {
    id,
    occurredAt,
    payment,
    label: badge ? method : `Paid · ${method}`,
    detail: joinDetails(
      payment.staffName ?? "Online",
      formatters.formatDateTime(occurredAt),
      payment.reference,
      payment.voidReason,
      declineReason && DECLINE_REASON_LABELS[declineReason],
    ),
    amount: negateAmount(payment.amount),
    badge,
    isCounted: !badge,
  };
}

function describeRefund(
  booking: BookingDetail,
  refund: RefundResponse,
  { formatDateTime }: Formatters,
): MoneyMovement {
  const { id, occurredAt, amount, status } = refund;
  const payment = booking.payments.find((candidate) => candidate.id === refund.paymentId);
  return {
    id,
    occurredAt,
    label: joinDetails("Refund", payment && PAYMENT_METHOD_LABELS[payment.method]),
    detail: joinDetails(refund.staffName, formatDateTime(occurredAt), refund.reason),
    amount,
    badge: BADGES[status],
    isCounted: status === "succeeded",
  };
}

function describeQueuedPayment(
  booking: BookingDetail,
  { id, occurredAt, request }: QueuedChange,
  { formatDateTime }: Formatters,
): MoneyMovement[] {
  // The server has the payment already if only its response was lost.
  const isRecorded = booking.payments.some(
    (payment) => Date.parse(payment.occurredAt) === Date.parse(occurredAt),
  );
  if (request.kind !== "payment" || isRecorded) return [];
  return [
    {
      id,
      occurredAt,
      label: `Paid · ${PAYMENT_METHOD_LABELS[request.body.method]}`,
      detail: joinDetails(formatDateTime(occurredAt), request.body.reference),
      amount: negateAmount(request.body.amount),
      badge: { label: "Pending", tone: "warning" },
    },
  ];
}

/** Oldest first. */
export function listMoneyMovements(
  booking: BookingDetail,
  pendingChanges: QueuedChange[],
  formatters: Formatters,
): MoneyMovement[] {
  return [
    ...booking.payments.map((payment) => describePayment(payment, formatters)),
    ...booking.refunds.map((refund) => describeRefund(booking, refund, formatters)),
    ...pendingChanges.flatMap((change) => describeQueuedPayment(booking, change, formatters)),
  ].sort((left, right) => Date.parse(left.occurredAt) - Date.parse(right.occurredAt));
}
