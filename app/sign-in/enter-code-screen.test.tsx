import { screen, waitFor } from "@testing-library/react-native";

import { EnterCodeScreen } from "@/app/sign-in/enter-code-screen";
import { useSessionStore } from "@/lib/session-store";
import { setNow } from "@/test/clock";
import { buildSession } from "@/test/factories/session";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

const params = { address: { email: "dana@example.com" } };

const getToken = () => useSessionStore.getState().credentials?.token;

async function enterCode(code: string) {
  const view = await renderScreen(EnterCodeScreen, { params });
  await view.user.paste(screen.getByLabelText("6-digit code"), code);
  return view;
}

test("signs in as soon as six digits are pasted, whatever their spacing", async () => {
  const createSession = mockApi.POST("/auth/sessions", { token: "new-token" });
  mockApi.GET("/auth/session", buildSession());
  await enterCode("123 456");
  await waitFor(() => expect(getToken()).toBe("new-token"));
  expect(createSession.mock.calls[0]?.[0].body).toEqual({ ...params.address, code: "123456" });
});

test.each([
  ["invalid_code", /isn’t right/],
  ["expired_code", /no longer works/],
])("explains %s and clears the boxes", async (code, expectedText) => {
  mockApi.POST("/auth/sessions", apiError(401, code));
  await enterCode("123456");
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

test("does not spend the code again when loading the account failed", async () => {
  const createSession = mockApi.POST("/auth/sessions", { token: "new-token" });
  mockApi.GET("/auth/session", networkFailure());
  const { user } = await enterCode("123456");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockApi.GET("/auth/session", buildSession());
  await user.press(retryButton);
  await waitFor(() => expect(getToken()).toBe("new-token"));
  expect(createSession).toHaveBeenCalledTimes(1);
});

test("offers a new code after the countdown", async () => {
  mockApi.POST("/auth/codes", { expiresInSeconds: 600 });
  const { user } = await renderScreen(EnterCodeScreen, { params });
  expect(screen.queryByRole("button", { name: "Send a new code" })).not.toBeOnTheScreen();
  setNow("2027-06-12T10:50:00-04:00");
  await user.press(await screen.findByRole("button", { name: "Send a new code" }));
  expect(await screen.findByText("New code sent")).toBeOnTheScreen();
});
