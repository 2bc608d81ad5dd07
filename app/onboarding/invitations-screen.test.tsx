import { screen } from "@testing-library/react-native";

import { InvitationsScreen } from "@/app/onboarding/invitations-screen";
import { buildSession } from "@/test/factories/session";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

async function acceptInvitation() {
  mockApi.GET("/auth/session", buildSession());
  const { user } = await renderScreen(InvitationsScreen, {
    session: { invitations: [{ staffId: "staff-2", businessName: "Bay Boats", role: "staff" }] },
  });
  await user.press(screen.getByRole("button", { name: "Join Bay Boats" }));
}

test("accepts the chosen invitation", async () => {
  const accept = mockApi.POST("/invitations/{staffId}/accept", buildSession());
  await acceptInvitation();
  expect(await screen.findByText("Welcome to Bay Boats")).toBeOnTheScreen();
  expect(accept.mock.calls[0]?.[0].params).toEqual({ staffId: "staff-2" });
});

test("explains a withdrawn invitation", async () => {
  mockApi.POST("/invitations/{staffId}/accept", apiError(404, "not_found"));
  await acceptInvitation();
  expect(await screen.findByText("That invitation was withdrawn.")).toBeOnTheScreen();
});
