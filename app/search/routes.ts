import type { FeatureRoutes } from "@/app/navigation/types";

import { BookingSearchScreen } from "./booking-search-screen";

export const routes: FeatureRoutes = { screens: { BookingSearch: BookingSearchScreen } };
