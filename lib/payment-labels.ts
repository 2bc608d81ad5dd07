import type { AdjustmentResponse, PaymentResponse } from "./api/schema";

export type PaymentMethod = PaymentResponse["method"];
export type AdjustmentKind = AdjustmentResponse["kind"];

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: "Cash",
  card: "Card",
  zelle: "Zelle",
  clover: "Clover",
};

export const ADJUSTMENT_KIND_LABELS: Record<AdjustmentKind, string> = {
  fuel: "Fuel",
  late: "Late return",
  damage: "Damage",
  lost_item: "Lost item",
  other: "Extra charge",
  discount: "Discount",
};
