import type { FeatureRoutes } from "@/app/navigation/types";

import { ClosureDetailScreen } from "./closure-detail-screen";
import { EditClosureScreen, NewClosureScreen } from "./closure-form-screen";
import { ClosuresScreen } from "./closures-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    /** `date` is where a new closure starts. */
    Closures: { date?: string } | undefined;
    ClosureDetail: { closureId: string };
    EditClosure: { closureId: string };
  }
}

export const routes: FeatureRoutes = {
  screens: { Closures: ClosuresScreen, ClosureDetail: ClosureDetailScreen },
  modals: { ClosureForm: NewClosureScreen, EditClosure: EditClosureScreen },
};
