import type { FeatureRoutes } from "@/app/navigation/types";

import { BookingRulesScreen } from "./booking-rules-screen";
import { HoursScreen } from "./hours-screen";
import { OnlineBookingScreen } from "./online-booking-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    BookingRules: undefined;
  }
}

export const routes: FeatureRoutes = {
  screens: { OnlineBooking: OnlineBookingScreen },
  modals: { BookingRules: BookingRulesScreen, Hours: HoursScreen },
};
