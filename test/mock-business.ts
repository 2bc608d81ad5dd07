import { mockBookingFormApi } from "./booking-form";
import { mockCalendar } from "./calendar-screen";
import { buildAssistantMessage } from "./factories/assistant";
import { buildBooking, buildBookingLine } from "./factories/booking";
import { buildClosure } from "./factories/calendar";
import { buildDocuments, buildInvoicePreview } from "./factories/documents";
import { buildNotification } from "./factories/notification";
import { buildInspection, buildPayment } from "./factories/payment";
import { buildBalances, buildEndOfDay, buildReport } from "./factories/report";
import { buildOwnStaffMember, buildStaffMember } from "./factories/staff-member";
import { buildWaiver, buildWaiverForm } from "./factories/waiver";
import { mockApi } from "./mock-api";

/** Mocks every route that a screen reads on opening. The booking has one line out, one reserved. */
export function mockBusinessApi(): void {
  const booking = buildBooking({
    status: "checked_out",
    lines: [
      buildBookingLine({ state: "out" }),
      buildBookingLine({ id: "line-2", fleetItemId: "fleet-item-2", fleetItemName: "Spark 2" }),
    ],
    payments: [buildPayment()],
    inspections: [buildInspection()],
  });
  const closure = buildClosure({ affectedBookings: [buildBooking()] });

  mockCalendar();
  mockBookingFormApi();
  mockApi.GET("/business/currency-status", { isFixed: true });
  mockApi.GET("/assistant/messages", [buildAssistantMessage()]);
  mockApi.GET("/bookings", [booking]);
  mockApi.GET("/bookings/{id}", booking);
  mockApi.GET("/bookings/{id}/documents", buildDocuments());
  mockApi.GET("/bookings/{id}/history", []);
  mockApi.GET("/bookings/{id}/waiver-form", buildWaiverForm());
  mockApi.GET("/business/sample-invoice", buildInvoicePreview());
  mockApi.GET("/business/widget", {
    bookingUrl: "https://api.slipway.test/book/widget-key",
    embedCode: "<script></script>",
    listedFleetItemCount: 2,
  });
  mockApi.GET("/flagged-bookings", []);
  mockApi.GET("/fleet-items/{id}/upcoming-bookings", [booking]);
  mockApi.GET("/locales", { countries: [], currencies: [], timeZones: [] });
  mockApi.GET("/notification-preferences", { pushOptIn: true, mutedKinds: [] });
  mockApi.GET("/notifications", [buildNotification({ isRead: true })]);
  mockApi.GET("/reports/balances", buildBalances());
  mockApi.GET("/reports/end-of-day", buildEndOfDay());
  mockApi.GET("/reports/summary", buildReport());
  mockApi.GET("/staff", [buildOwnStaffMember(), buildStaffMember()]);
  mockApi.GET("/unavailability-periods", [{ ...closure, affectedBookingCount: 1 }]);
  mockApi.GET("/unavailability-periods/{id}", closure);
  mockApi.POST("/unavailability-periods/preview", []);
  mockApi.GET("/waiver-template", {
    text: "# Safety",
    version: 1,
    maxLength: 100,
    placeholders: [],
  });
  mockApi.GET("/waivers/{id}", buildWaiver());
}
