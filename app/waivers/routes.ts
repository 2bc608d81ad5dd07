import type { FeatureRoutes } from "@/app/navigation/types";

import { SignWaiverScreen } from "./signing/sign-waiver-screen";
import { WaiverTemplateScreen } from "./template/waiver-template-screen";
import { WaiverDetailScreen } from "./waiver-detail-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    WaiverDetail: { waiverId: string };
  }
}

export const routes: FeatureRoutes = {
  screens: { WaiverDetail: WaiverDetailScreen },
  modals: { SignWaiver: SignWaiverScreen, WaiverTemplate: WaiverTemplateScreen },
};
