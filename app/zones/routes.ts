import type { FeatureRoutes } from "@/app/navigation/types";

import { ZoneFormScreen } from "./zone-form-screen";
import { ZonesScreen } from "./zones-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    ZoneForm: { zoneId?: string } | undefined;
  }
}

export const routes: FeatureRoutes = {
  screens: { Zones: ZonesScreen },
  modals: { ZoneForm: ZoneFormScreen },
};
