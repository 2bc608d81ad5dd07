import type { FeatureRoutes } from "@/app/navigation/types";

export const routes: FeatureRoutes = {};
