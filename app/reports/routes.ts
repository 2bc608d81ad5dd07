import type { FeatureRoutes } from "@/app/navigation/types";

import { BalancesScreen } from "./balances-screen";
import { EndOfDayScreen } from "./end-of-day-screen";
import { ReportsScreen } from "./reports-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    OutstandingBalances: undefined;
  }
}

export const routes: FeatureRoutes = {
  screens: {
    Reports: ReportsScreen,
    EndOfDay: EndOfDayScreen,
    OutstandingBalances: BalancesScreen,
  },
};
