import { screen } from "@testing-library/react-native";

import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { ProfileScreen } from "./profile-screen";

test("lets staff change their own name", async () => {
  const update = mockApi.PATCH("/profile", undefined);
  const { user } = await renderScreen(ProfileScreen, { role: "staff" });

  await user.paste(screen.getByLabelText("Name"), "Dana Cole");
  await user.press(screen.getByRole("button", { name: "Save profile" }));

  await screen.findByText("Profile saved");
  expect(update.mock.lastCall?.[0].body).toEqual({ name: "Dana Cole" });
});
