import { routes as assistantRoutes } from "@/app/assistant/routes";
import { routes as bookingDetailRoutes } from "@/app/booking-detail/routes";
import { routes as bookingFormRoutes } from "@/app/booking-form/routes";
import { routes as calendarRoutes } from "@/app/calendar/routes";
import { routes as closuresRoutes } from "@/app/closures/routes";
import { routes as customersRoutes } from "@/app/customers/routes";
import { routes as documentsRoutes } from "@/app/documents/routes";
import { routes as fleetRoutes } from "@/app/fleet/routes";
import { routes as inspectionsRoutes } from "@/app/inspections/routes";
import { routes as moreRoutes } from "@/app/more/routes";
import { routes as notificationsRoutes } from "@/app/notifications/routes";
import { routes as offlineRoutes } from "@/app/offline/routes";
import { routes as onlineBookingRoutes } from "@/app/online-booking/routes";
import { routes as paymentsRoutes } from "@/app/payments/routes";
import { routes as reportsRoutes } from "@/app/reports/routes";
import { routes as searchRoutes } from "@/app/search/routes";
import { routes as settingsRoutes } from "@/app/settings/routes";
import { routes as staffRoutes } from "@/app/staff/routes";
import { routes as todayRoutes } from "@/app/today/routes";
import { routes as waiversRoutes } from "@/app/waivers/routes";
import { routes as zonesRoutes } from "@/app/zones/routes";

import type { FeatureRoutes } from "./types";

export const FEATURE_ROUTES: FeatureRoutes[] = [
  assistantRoutes,
  bookingDetailRoutes,
  bookingFormRoutes,
  calendarRoutes,
  closuresRoutes,
  customersRoutes,
  documentsRoutes,
  fleetRoutes,
  inspectionsRoutes,
  moreRoutes,
  notificationsRoutes,
  offlineRoutes,
  onlineBookingRoutes,
  paymentsRoutes,
  reportsRoutes,
  searchRoutes,
  settingsRoutes,
  staffRoutes,
  todayRoutes,
  waiversRoutes,
  zonesRoutes,
];
