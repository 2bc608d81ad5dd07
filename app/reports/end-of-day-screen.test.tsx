import { screen } from "@testing-library/react-native";

import { buildEndOfDay } from "@/test/factories/report";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { EndOfDayScreen } from "./end-of-day-screen";

beforeEach(() => void mockApi.GET("/reports/end-of-day", buildEndOfDay()));

it.each([
  ["250", "The cash matches"],
  ["249,90", "$0.10 short"],
  [" $255.00 ", "$5.00 over"],
])("compares a count of %s with starting cash plus cash taken", async (counted, expected) => {
  const { user } = await renderScreen(EndOfDayScreen);

  await user.paste(await screen.findByLabelText("Starting cash"), "100");
  await user.paste(screen.getByLabelText("Counted cash"), counted);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("shows no result for an unreadable count", async () => {
  const { user } = await renderScreen(EndOfDayScreen);

  await user.paste(await screen.findByLabelText("Counted cash"), "1..5");

  expect(screen.queryByText(/The drawer should hold/)).toBeNull();
});

it("shares the count and what is still open", async () => {
  const { user, services } = await renderScreen(EndOfDayScreen);
  await user.paste(await screen.findByLabelText("Counted cash"), "140");

  await user.press(screen.getByRole("button", { name: "Share summary" }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining("$10.00 short\nStill to collect: $82.00\nCraft still out: 2"),
  );
});

it("keeps each day's count separate", async () => {
  const { user } = await renderScreen(EndOfDayScreen);
  await user.paste(await screen.findByLabelText("Counted cash"), "140");

  await user.press(screen.getByRole("button", { name: "Previous day" }));

  expect(await screen.findByLabelText("Counted cash")).toHaveDisplayValue("");
});

it("gives staff no way to another day", async () => {
  await renderScreen(EndOfDayScreen, { role: "staff" });

  expect(await screen.findByText("Expected cash today")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Previous day" })).toBeNull();
});
