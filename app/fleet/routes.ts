import type { FeatureRoutes } from "@/app/navigation/types";

import { FleetItemDetailScreen } from "./fleet-item-detail-screen";
import { FleetItemFormScreen } from "./fleet-item-form-screen";
import { FleetScreen } from "./fleet-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    FleetItemDetail: { fleetItemId: string };
  }
}

export const routes: FeatureRoutes = {
  tabs: { Fleet: FleetScreen },
  screens: { FleetItemDetail: FleetItemDetailScreen },
  modals: { FleetItemForm: FleetItemFormScreen },
};
