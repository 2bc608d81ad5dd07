import type { EndOfDayResponse } from "@/lib/api/schema";
import type { Formatters } from "@/lib/formatters";
import { addAmounts, getAmountSign, negateAmount, subtractAmounts } from "@/lib/money";

export interface CashCountInput {
  openingText: string;
  countedText: string;
}

export interface CashCount {
  openingError?: string;
  countedError?: string;
  /** Present once the counted cash is entered and both fields are valid. */
  result?: { opening: string; counted: string; expected: string; difference: string };
}

export function calculateCashCount(
  { openingText, countedText }: CashCountInput,
  netCashAmount: string,
  { parseAmount }: Formatters,
): CashCount {
  const opening = parseAmount(openingText.trim() || "0");
  const counted = parseAmount(countedText.trim() || "0");
  if (opening.amount === undefined || counted.amount === undefined || !countedText.trim()) {
    return { openingError: opening.error, countedError: counted.error };
  }
  const expected = addAmounts(opening.amount, netCashAmount);
  const difference = subtractAmounts(counted.amount, expected);
  return { result: { opening: opening.amount, counted: counted.amount, expected, difference } };
}

export function formatDifference(difference: string, { formatMoney }: Formatters): string {
  const sign = getAmountSign(difference);
  if (sign === 0) return "The cash matches";
  return sign > 0
    ? `${formatMoney(difference)} over`
    : `${formatMoney(negateAmount(difference))} short`;
}

export function formatDaySummary(
  businessName: string,
  { date, cash, unpaid, outFleetItemCount }: EndOfDayResponse,
  { result }: CashCount,
  formatters: Formatters,
): string {
  const { formatDate, formatMoney } = formatters;
  return [
    `${businessName}: end of day, ${formatDate(date, "full")}`,
    `Cash taken: ${formatMoney(cash.receivedAmount)}`,
    `Cash refunded: ${formatMoney(cash.refundedAmount)}`,
    result && `Starting cash: ${formatMoney(result.opening)}`,
    `Expected cash: ${formatMoney(result?.expected ?? cash.netAmount)}`,
    result && `Counted cash: ${formatMoney(result.counted)}`,
    result && formatDifference(result.difference, formatters),
    unpaid.bookingCount > 0 && `Still to collect: ${formatMoney(unpaid.totalAmount)}`,
    outFleetItemCount > 0 && `Craft still out: ${outFleetItemCount}`,
  ]
    .filter(Boolean)
    .join("\n");
}
