import type { FeatureRoutes } from "@/app/navigation/types";

import { BookingFormScreen } from "./booking-form-screen";

export const routes: FeatureRoutes = { modals: { BookingForm: BookingFormScreen } };
