import { screen } from "@testing-library/react-native";

import type { HistoryDetails, HistoryEntryResponse } from "@/lib/api/schema";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { BookingHistoryScreen } from "./booking-history-screen";

async function renderEntry(kind: HistoryEntryResponse["kind"], details: Partial<HistoryDetails>) {
  mockApi.GET("/bookings/{id}/history", [
    {
      id: "entry-1",
      kind,
      createdAt: "2027-06-12T13:05:00Z",
      staffName: "Leo Grant",
      details: {
        amount: null,
        category: null,
        subjectName: null,
        reason: null,
        changes: [],
        ...details,
      },
    },
  ]);
  await renderScreen(BookingHistoryScreen, { params: { bookingId: "booking-1" } });
  await screen.findByText("Leo Grant · Jun 12, 9:05 AM");
}

it("shows who changed what, in the business's time zone and currency", async () => {
  await renderEntry("edited", {
    changes: [
      {
        field: "starts_at",
        fleetItemName: "Spark 1",
        before: "2027-06-12T14:00:00+00:00",
        after: "2027-06-12T15:00:00+00:00",
      },
      { field: "line", fleetItemName: "Kayak A", before: null, after: "Kayak A" },
      { field: "total", fleetItemName: null, before: "55.00", after: "82.50" },
    ],
  });

  expect(screen.getByText("Spark 1 start: Jun 12, 10:00 AM → Jun 12, 11:00 AM")).toBeOnTheScreen();
  expect(screen.getByText("Added Kayak A")).toBeOnTheScreen();
  expect(screen.getByText("Total: $55.00 → $82.50")).toBeOnTheScreen();
});

it("shows the amount, kind and reason of a charge", async () => {
  await renderEntry("adjustment_added", {
    amount: "40.00",
    category: "lost_item",
    reason: "One vest",
  });

  expect(screen.getByText("$40.00 · Lost item")).toBeOnTheScreen();
  expect(screen.getByText("“One vest”")).toBeOnTheScreen();
});
