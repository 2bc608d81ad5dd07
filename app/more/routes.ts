import type { FeatureRoutes } from "@/app/navigation/types";

import { MoreScreen } from "./more-screen";

export const routes: FeatureRoutes = { tabs: { More: MoreScreen } };
