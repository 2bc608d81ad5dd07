import { screen } from "@testing-library/react-native";

import { renderScreen } from "@/test/render";

import { MoreScreen } from "./more-screen";

test.each([
  [/^Your profile/, "Profile"],
  [/^Customers/, "Customers"],
  [/^Delivery zones/, "Zones"],
  [/^End of day/, "EndOfDay"],
  [/^Reports/, "Reports"],
  [/^Settings/, "Settings"],
])("opens the screen of %s", async (name, routeName) => {
  const { user, getCurrentRoute } = await renderScreen(MoreScreen);

  await user.press(screen.getByRole("button", { name }));

  expect(getCurrentRoute().name).toBe(routeName);
});

test("hides reports from staff", async () => {
  await renderScreen(MoreScreen, { role: "staff" });

  expect(screen.queryByText("Reports")).not.toBeOnTheScreen();
});
