import { buildBookingRequest, EMPTY_DRAFT, getRiderCount, reconcileDraft } from "./draft";

const CONFIG = { today: "2027-06-12", firstBookableDate: "2027-06-13", deliveryZones: [] };
const DELIVERY = { ...EMPTY_DRAFT.delivery, isEnabled: true, address: "Slip 4", postcode: "33141" };

test("drops fleet items that are no longer listed", () => {
  const stored = { ...EMPTY_DRAFT, fleetItemIds: ["hidden", "listed"] };

  expect(reconcileDraft(stored, CONFIG, [{ id: "listed" }]).draft.fleetItemIds).toEqual(["listed"]);
});

test("replaces a past date with the first bookable date", () => {
  const stored = { ...EMPTY_DRAFT, date: "2027-06-11" };

  expect(reconcileDraft(stored, CONFIG, []).draft.date).toBe("2027-06-13");
});

test("turns delivery off when no zone remains", () => {
  const stored = { ...EMPTY_DRAFT, delivery: { ...DELIVERY, zoneId: "deleted" } };

  expect(reconcileDraft(stored, CONFIG, []).draft.delivery).toMatchObject({
    isEnabled: false,
    zoneId: "",
  });
});

test.each([
  [1, 2],
  [3, 3],
  [9, 4],
])("limits %d riders to %d for capacities 1 and 3", (riderCount, expected) => {
  expect(getRiderCount({ ...EMPTY_DRAFT, riderCount }, [{ capacity: 1 }, { capacity: 3 }])).toBe(
    expected,
  );
});

test("sends the chosen zone without a postcode that was typed earlier", () => {
  const draft = { ...EMPTY_DRAFT, delivery: { ...DELIVERY, zoneId: "marina" } };
  const values = { startsAt: "2027-06-13T14:00:00Z", riderCount: 1, expectedTotal: "55.00" };

  expect(buildBookingRequest(draft, values).delivery).toEqual({
    kind: "dropoff",
    address: "Slip 4",
    zoneId: "marina",
  });
});
