import type { FeatureRoutes } from "@/app/navigation/types";

import { InvitationFormScreen } from "./invitation-form-screen";
import { StaffScreen } from "./staff-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    InvitationForm: undefined;
  }
}

export const routes: FeatureRoutes = {
  screens: { Staff: StaffScreen },
  modals: { InvitationForm: InvitationFormScreen },
};
