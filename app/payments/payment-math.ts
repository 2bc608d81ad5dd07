import type { BookingDetail, PaymentResponse } from "@/lib/api/schema";
import { addAmounts, getAmountSign, subtractAmounts } from "@/lib/money";

const BANKNOTE_VALUES = [5, 20, 50, 100];
const MAX_TENDER_COUNT = 3;

/** The round sums above `amount` that a customer is likely to hand over. */
export function suggestCashTenders(amount: string): string[] {
  const value = Number(amount);
  const scale = value >= 2000 ? 100 : 1;
  const tenders = BANKNOTE_VALUES.map((note) => Math.ceil(value / (note * scale)) * note * scale);
  return [...new Set(tenders)]
    .filter((tender) => tender > value)
    .slice(-MAX_TENDER_COUNT)
    .map(String);
}

/** One of `shareCount` equal shares of a positive `amount`, rounded up to its last decimal place. */
export function splitAmount(amount: string, shareCount: number): string {
  const precision = amount.split(".")[1]?.length ?? 0;
  const minorUnitCount = Math.ceil(Number(amount.replace(".", "")) / shareCount);
  return (minorUnitCount / 10 ** precision).toFixed(precision);
}

export function getRefundableAmount(booking: BookingDetail, payment: PaymentResponse): string {
  const refunds = booking.refunds.filter(
    ({ paymentId, status }) => paymentId === payment.id && status !== "failed",
  );
  return subtractAmounts(payment.amount, addAmounts(...refunds.map(({ amount }) => amount)));
}

export function isRefundable(booking: BookingDetail, payment: PaymentResponse): boolean {
  return payment.status === "succeeded" && getAmountSign(getRefundableAmount(booking, payment)) > 0;
}
