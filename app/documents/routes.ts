import type { FeatureRoutes } from "@/app/navigation/types";
import type { BookingEmailKind } from "@/hooks/use-booking-emails";

import { BookingDocumentsScreen } from "./booking-documents-screen";
import { BusinessDetailsScreen } from "./business-details-screen";
import { SendEmailScreen } from "./send-email-screen";

declare module "@/app/navigation/types" {
  interface StackParams {
    SendEmail: { bookingId: string; kind?: BookingEmailKind; failedMessageId?: string };
  }
}

export const routes: FeatureRoutes = {
  screens: { BookingDocuments: BookingDocumentsScreen },
  modals: { BusinessDetails: BusinessDetailsScreen, SendEmail: SendEmailScreen },
};
