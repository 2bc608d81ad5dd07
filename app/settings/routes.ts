import type { FeatureRoutes } from "@/app/navigation/types";

import { ConnectedServicesScreen } from "./connected-services-screen";
import { DeleteAccountScreen } from "./delete-account-screen";
import { ProfileScreen } from "./profile-screen";
import { RegionScreen } from "./region-screen";
import { SettingsScreen } from "./settings-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    ConnectedServices: undefined;
    DeleteAccount: undefined;
    Profile: undefined;
    Region: undefined;
  }
}

export const routes: FeatureRoutes = {
  screens: { Settings: SettingsScreen, ConnectedServices: ConnectedServicesScreen },
  modals: { Profile: ProfileScreen, Region: RegionScreen, DeleteAccount: DeleteAccountScreen },
};
