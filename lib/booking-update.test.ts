import { buildBooking, buildBookingLine } from "@/test/factories/booking";

import { buildBookingUpdate } from "./booking-update";

const BOOKING = buildBooking({
  version: 4,
  lines: [buildBookingLine(), buildBookingLine({ id: "line-2", fleetItemId: "fleet-item-2" })],
  delivery: {
    kind: "pickup",
    address: "12 Ocean Drive",
    postcode: "",
    zoneId: "zone-1",
    zoneName: "North Beach",
    fee: "20.00",
  },
});

it("restates the version, customer and delivery", () => {
  expect(buildBookingUpdate(BOOKING)).toMatchObject({
    version: 4,
    customerId: "customer-1",
    delivery: { kind: "pickup", address: "12 Ocean Drive", postcode: null, zoneId: "zone-1" },
  });
});

it("changes only the named line", () => {
  const { lines } = buildBookingUpdate(BOOKING, { "line-2": { durationMinutes: 30 } });

  expect(lines.map((line) => line.durationMinutes)).toEqual([120, 30]);
});

it("drops a line whose change is null", () => {
  expect(buildBookingUpdate(BOOKING, { "line-1": null }).lines.map((line) => line.id)).toEqual([
    "line-2",
  ]);
});
