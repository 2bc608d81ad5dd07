import type { FeatureRoutes } from "@/app/navigation/types";

import { PendingChangesScreen } from "./pending-changes-screen";

export const routes: FeatureRoutes = { screens: { PendingChanges: PendingChangesScreen } };
