import type { FeatureRoutes } from "@/app/navigation/types";

import { CustomerDetailScreen } from "./customer-detail-screen";
import { CustomerFormScreen } from "./customer-form-screen";
import { CustomersScreen } from "./customers-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    CustomerForm: { customerId?: string; shouldFocusNotes?: boolean } | undefined;
  }
}

export const routes: FeatureRoutes = {
  screens: { Customers: CustomersScreen, CustomerDetail: CustomerDetailScreen },
  modals: { CustomerForm: CustomerFormScreen },
};
