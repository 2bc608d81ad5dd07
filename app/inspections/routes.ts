import type { FeatureRoutes } from "@/app/navigation/types";

import { CheckInScreen } from "./check-in-screen";
import { CheckOutScreen } from "./check-out-screen";
import { DockRatesScreen } from "./dock-rates-screen";
import { ExtraChargesScreen } from "./extra-charges-screen";
import { SwapOutScreen } from "./swap-out-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    ExtraCharges: { bookingId: string };
    /** Swaps the fleet item of a line that is out. */
    SwapOut: { bookingId: string; lineId: string };
  }
}

export const routes: FeatureRoutes = {
  modals: {
    CheckOut: CheckOutScreen,
    CheckIn: CheckInScreen,
    SwapOut: SwapOutScreen,
    ExtraCharges: ExtraChargesScreen,
    DockRates: DockRatesScreen,
  },
};
