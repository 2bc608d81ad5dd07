import { apiClient, type Schemas, unwrapResponse } from "../shared/api";
import { setConventions } from "../shared/format";

export type WidgetConfig = Schemas["WidgetConfig"];
export type FleetItem = Schemas["WidgetFleetItem"];
export type Quote = Schemas["WidgetQuote"];
export type Booking = Schemas["OnlineBookingDetail"];
export type BookingRequest = Schemas["OnlineBookingCreate"];
export type SlotSearch = { fleetItemId: string[]; date: string; durationMinutes: number };

/** The page is served at /book/{widgetKey}. */
export const widgetKey = decodeURIComponent(location.pathname.split("/")[2] ?? "");

const path = { widgetKey };

export async function getCatalog() {
  const [config, fleetItems] = await Promise.all([
    unwrapResponse(apiClient.GET("/public/widgets/{widgetKey}", { params: { path } })),
    unwrapResponse(apiClient.GET("/public/widgets/{widgetKey}/fleet-items", { params: { path } })),
  ]);
  setConventions(config.conventions);
  return { config, fleetItems };
}

export function listDurations(fleetItemId: string[]) {
  const params = { path, query: { fleetItemId } };
  return unwrapResponse(apiClient.GET("/public/widgets/{widgetKey}/durations", { params }));
}

export function listSlots(query: SlotSearch) {
  const params = { path, query };
  return unwrapResponse(apiClient.GET("/public/widgets/{widgetKey}/slots", { params }));
}

export function getAlternatives(query: SlotSearch) {
  const params = { path, query };
  return unwrapResponse(apiClient.GET("/public/widgets/{widgetKey}/alternatives", { params }));
}

export function getQuote(body: Schemas["WidgetQuoteRequest"]) {
  return unwrapResponse(
    apiClient.POST("/public/widgets/{widgetKey}/quote", { params: { path }, body }),
  );
}

export function createBooking(body: BookingRequest, idempotencyKey: string) {
  const params = { path, header: { "Idempotency-Key": idempotencyKey } };
  return unwrapResponse(apiClient.POST("/public/widgets/{widgetKey}/bookings", { params, body }));
}

export function getBooking(token: string) {
  const params = { path: { widgetKey, token } };
  return unwrapResponse(apiClient.GET("/public/widgets/{widgetKey}/bookings/{token}", { params }));
}

export function payDeposit(token: string, body: Schemas["DepositCreate"]) {
  const params = { path: { widgetKey, token } };
  return unwrapResponse(
    apiClient.POST("/public/widgets/{widgetKey}/bookings/{token}/deposit", { params, body }),
  );
}

export function releaseBooking(token: string) {
  const params = { path: { widgetKey, token } };
  return unwrapResponse(
    apiClient.POST("/public/widgets/{widgetKey}/bookings/{token}/release", { params }),
  );
}
