import type { FeatureRoutes } from "@/app/navigation/types";

import { AssistantScreen } from "./assistant-screen";

export const routes: FeatureRoutes = { tabs: { Assistant: AssistantScreen } };
