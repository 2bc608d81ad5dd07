import type { FeatureRoutes } from "@/app/navigation/types";

import { BookingDetailScreen } from "./booking-detail-screen";
import { BookingHistoryScreen } from "./booking-history-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    BookingHistory: { bookingId: string };
  }
}

export const routes: FeatureRoutes = {
  screens: { BookingDetail: BookingDetailScreen, BookingHistory: BookingHistoryScreen },
};
