import type { FeatureRoutes } from "@/app/navigation/types";

import { CalendarScreen } from "./calendar-screen";

export const routes: FeatureRoutes = { tabs: { Calendar: CalendarScreen } };
