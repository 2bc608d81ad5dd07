import { screen } from "@testing-library/react-native";

import { buildStaffMember } from "@/test/factories/staff-member";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { InvitationFormScreen } from "./invitation-form-screen";

test("sends only the address of the chosen channel", async () => {
  const invite = mockApi.POST("/staff", buildStaffMember());
  const { user } = await renderScreen(InvitationFormScreen);

  await user.paste(screen.getByLabelText("Name"), "Leo Grant");
  await user.paste(screen.getByLabelText("Email address"), "leo@");
  await user.press(screen.getByRole("radio", { name: "Text message" }));
  await user.paste(screen.getByLabelText("Mobile number"), "(202) 555-0177");
  await user.press(screen.getByRole("radio", { name: "Owner" }));
  await user.press(screen.getByRole("button", { name: "Send invitation" }));

  await screen.findByText("Leo Grant is invited");
  expect(invite.mock.lastCall?.[0].body).toEqual({
    name: "Leo Grant",
    role: "owner",
    phone: "+12025550177",
  });
});

test("names the member who already has the address", async () => {
  mockApi.POST("/staff", apiError(409, "already_on_staff", { name: "Leo Grant", hasJoined: true }));
  const { user } = await renderScreen(InvitationFormScreen);

  await user.paste(screen.getByLabelText("Name"), "Leo");
  await user.paste(screen.getByLabelText("Email address"), " leo@example.com ");
  await user.press(screen.getByRole("button", { name: "Send invitation" }));

  expect(await screen.findByText("Leo Grant is already on your team.")).toBeOnTheScreen();
});

test("offers email only when SMS is not connected", async () => {
  await renderScreen(InvitationFormScreen, { connectedServices: { sms: false } });

  expect(screen.queryByRole("radio", { name: "Text message" })).not.toBeOnTheScreen();
});
