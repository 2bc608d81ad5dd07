import { screen } from "@testing-library/react-native";

import { findButton } from "@/test/calendar-screen";
import { buildClosure } from "@/test/factories/calendar";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { ClosuresScreen } from "./closures-screen";

test("lists a closure with its affected bookings and opens it", async () => {
  mockApi.GET("/unavailability-periods", [{ ...buildClosure(), affectedBookingCount: 3 }]);
  const { user, getCurrentRoute } = await renderScreen(ClosuresScreen);

  await user.press(
    await findButton("Whole fleet · Weather, Sat, Jun 12, 2:00 – 6:00 PM, 3 bookings affected"),
  );

  expect(getCurrentRoute()).toEqual({ name: "ClosureDetail", params: { closureId: "closure-1" } });
});

test("the empty state adds a closure on the calendar's date", async () => {
  mockApi.GET("/unavailability-periods", []);
  const { user, getCurrentRoute } = await renderScreen(ClosuresScreen, {
    params: { date: "2027-06-20" },
  });
  await screen.findByText("Nothing is closed");

  await user.press(await findButton("Add closure"));

  expect(getCurrentRoute()).toEqual({ name: "ClosureForm", params: { date: "2027-06-20" } });
});
