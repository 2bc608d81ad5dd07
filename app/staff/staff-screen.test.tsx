import { screen } from "@testing-library/react-native";

import { buildOwnStaffMember, buildStaffMember } from "@/test/factories/staff-member";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { StaffScreen } from "./staff-screen";

const invitation = buildStaffMember({
  id: "staff-3",
  name: "Ivy Lin",
  hasJoined: false,
  invitationStatus: "failed",
});

beforeEach(() => {
  mockApi.GET("/staff", [buildOwnStaffMember(), buildStaffMember(), invitation]);
});

async function chooseAction(person: RegExp, action: string) {
  const view = await renderScreen(StaffScreen);
  await view.user.press(await screen.findByRole("button", { name: person }));
  await view.user.press(screen.getByRole("button", { name: action }));
  return view;
}

test("resends an invitation that could not be delivered", async () => {
  const resend = mockApi.POST("/staff/{id}/resend", invitation);

  await chooseAction(/Ivy Lin.*Couldn’t be delivered/, "Resend invitation");

  expect(await screen.findByText("Invitation resent to Ivy Lin")).toBeOnTheScreen();
  expect(resend.mock.lastCall?.[0].params).toEqual({ id: "staff-3" });
});

test("promotes a member after a confirmation", async () => {
  const update = mockApi.PATCH("/staff/{id}", buildStaffMember({ role: "owner" }));

  const { services } = await chooseAction(/Leo Grant/, "Make owner");

  await screen.findByText("Leo Grant is now an owner");
  expect(services.dialogs.confirm).toHaveBeenCalled();
  expect(update.mock.lastCall?.[0].body).toEqual({ role: "owner" });
});

test("explains a removal that would leave no owner", async () => {
  mockApi.DELETE("/staff/{id}", apiError(409, "last_owner"));

  await chooseAction(/Leo Grant/, "Remove from the team");

  expect(await screen.findByText(/A business needs an owner/)).toBeOnTheScreen();
});

test("offers no actions on the last owner", async () => {
  await renderScreen(StaffScreen);
  await screen.findByText("Dana Reyes (you)");

  expect(screen.queryByRole("button", { name: /Dana Reyes/ })).not.toBeOnTheScreen();
});

test("is read-only for staff", async () => {
  await renderScreen(StaffScreen, { role: "staff" });
  await screen.findByText("Leo Grant");

  expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Back" })]);
});
