import { screen } from "@testing-library/react-native";

import { BookingFormScreen } from "@/app/booking-form/booking-form-screen";

import { buildBooking } from "./factories/booking";
import { buildCustomer } from "./factories/customer";
import { buildFleetItem } from "./factories/fleet-item";
import { buildAvailability, buildQuote } from "./factories/quote";
import { buildZone } from "./factories/zone";
import { mockApi } from "./mock-api";
import { renderScreen, type RenderOptions } from "./render";

export const FLEET_ITEMS = [
  buildFleetItem(),
  buildFleetItem({ id: "fleet-item-2", name: "Spark 2" }),
  ...[1, 2, 3, 4, 5].map((number) =>
    buildFleetItem({ id: `kayak-${number}`, name: `Kayak ${number}`, type: "kayak", capacity: 1 }),
  ),
];

/** Every fleet item is free, and Elena Sousa is the only customer. */
export function mockBookingFormApi(): void {
  mockApi.GET("/fleet-items", FLEET_ITEMS);
  mockApi.GET(
    "/availability",
    FLEET_ITEMS.map(({ id }) => buildAvailability(id)),
  );
  mockApi.GET("/customers", ({ query }) =>
    /^(|ele.*|\+13055550142)$/i.test(query.search ?? "") ? [buildCustomer()] : [],
  );
  mockApi.GET("/customers/{id}", buildCustomer());
  mockApi.GET("/delivery-zones", [buildZone()]);
  mockApi.POST("/bookings/quote", ({ body }) => buildQuote(body));
  mockApi.POST("/bookings", buildBooking());
}

export async function renderBookingForm(params?: object, options?: RenderOptions) {
  const view = await renderScreen(BookingFormScreen, { params, ...options });
  return {
    ...view,
    pressButton: async (name: string | RegExp) =>
      view.user.press(await screen.findByRole("button", { name })),
    pressTile: async (name: string) =>
      view.user.press(await screen.findByRole("checkbox", { name: new RegExp(`^${name},`) })),
  };
}
