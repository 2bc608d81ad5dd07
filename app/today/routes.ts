import type { FeatureRoutes } from "@/app/navigation/types";

import { TodayScreen } from "./today-screen";

export const routes: FeatureRoutes = { tabs: { Today: TodayScreen } };
