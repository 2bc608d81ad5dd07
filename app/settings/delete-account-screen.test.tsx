import { screen, waitFor } from "@testing-library/react-native";

import { useSessionStore } from "@/lib/session-store";
import { buildOwnStaffMember, buildStaffMember } from "@/test/factories/staff-member";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { DeleteAccountScreen } from "./delete-account-screen";

test.each([
  ["true", []],
  ["false", [buildStaffMember({ role: "owner" })]],
])("deletes with closeBusiness=%s and signs out", async (closeBusiness, colleagues) => {
  mockApi.GET("/staff", [buildOwnStaffMember(), ...colleagues]);
  const remove = mockApi.DELETE("/account", undefined);
  const { user } = await renderScreen(DeleteAccountScreen);

  await user.press(await screen.findByRole("button", { name: "Delete my account" }));

  await waitFor(() => expect(useSessionStore.getState().credentials).toBeNull());
  expect(remove.mock.lastCall?.[0].query).toEqual({ closeBusiness });
});

test("sends the last owner of a team to choose another owner", async () => {
  mockApi.GET("/staff", [buildOwnStaffMember(), buildStaffMember()]);
  const { user, getCurrentRoute } = await renderScreen(DeleteAccountScreen);

  await user.press(await screen.findByRole("button", { name: "Choose another owner" }));

  expect(getCurrentRoute().name).toBe("Staff");
});

test("stays signed in when upcoming bookings prevent closing the business", async () => {
  mockApi.GET("/staff", [buildOwnStaffMember()]);
  mockApi.DELETE("/account", apiError(409, "business_has_bookings", { bookingCount: 3 }));
  const { user } = await renderScreen(DeleteAccountScreen);

  await user.press(await screen.findByRole("button", { name: "Delete my account" }));

  expect(await screen.findByText(/cancel 3 upcoming bookings/)).toBeOnTheScreen();
  expect(useSessionStore.getState().credentials).not.toBeNull();
});
