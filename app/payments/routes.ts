import type { FeatureRoutes } from "@/app/navigation/types";
import type { AdjustmentKind } from "@/lib/payment-labels";

import { AdjustmentScreen } from "./adjustment-screen";
import { RecordPaymentScreen } from "./record-payment-screen";
import { RefundScreen } from "./refund-screen";
import { VoidPaymentScreen } from "./void-payment-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    Adjustment: { bookingId: string; kind: AdjustmentKind };
    Refund: { bookingId: string; paymentId: string };
    VoidPayment: { bookingId: string; paymentId: string };
  }
}

export const routes: FeatureRoutes = {
  modals: {
    RecordPayment: RecordPaymentScreen,
    Adjustment: AdjustmentScreen,
    Refund: RefundScreen,
    VoidPayment: VoidPaymentScreen,
  },
};
