import { screen } from "@testing-library/react-native";

import { SignInScreen } from "@/app/sign-in/sign-in-screen";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

const SENT_CODE = { expiresInSeconds: 600 };

beforeEach(() => {
  mockApi.GET("/auth/methods", { email: true, phone: true });
});

async function submitEmail(email: string) {
  const view = await renderScreen(SignInScreen);
  await view.user.paste(screen.getByLabelText("Email address"), email);
  await view.user.press(screen.getByRole("button", { name: "Send me a code" }));
  return view;
}

test("requests a code for the trimmed, lower-case email", async () => {
  mockApi.POST("/auth/codes", SENT_CODE);
  const { getCurrentRoute } = await submitEmail(" Dana@Example.com ");
  expect(getCurrentRoute()).toEqual({
    name: "EnterCode",
    params: { address: { email: "dana@example.com" } },
  });
});

test("requests a code for a national phone number in E.164 form", async () => {
  const requestCode = mockApi.POST("/auth/codes", SENT_CODE);
  const { user } = await renderScreen(SignInScreen);
  await user.press(await screen.findByRole("radio", { name: "Phone" }));
  await user.paste(screen.getByLabelText("Mobile number"), "(202) 555-0142");
  await user.press(screen.getByRole("button", { name: "Send me a code" }));
  expect(requestCode.mock.calls[0]?.[0].body).toEqual({ phone: "+12025550142" });
});

test("shows an invalid email at the field without a request", async () => {
  const requestCode = mockApi.POST("/auth/codes", SENT_CODE);
  await submitEmail("dana");
  expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
  expect(requestCode).not.toHaveBeenCalled();
});

test("offers email only when the server cannot send texts", async () => {
  mockApi.GET("/auth/methods", { email: true, phone: false });
  mockApi.POST("/auth/codes", SENT_CODE);
  await submitEmail("dana@example.com");
  expect(screen.queryByRole("radio", { name: "Phone" })).not.toBeOnTheScreen();
});

test("retries from the banner when the server was unreachable", async () => {
  mockApi.POST("/auth/codes", networkFailure());
  const { user, getCurrentRoute } = await submitEmail("dana@example.com");
  mockApi.POST("/auth/codes", SENT_CODE);
  await user.press(await screen.findByRole("button", { name: "Retry" }));
  expect(getCurrentRoute().name).toBe("EnterCode");
});

test("explains the rate limit", async () => {
  mockApi.POST("/auth/codes", apiError(429, "rate_limited"));
  await submitEmail("dana@example.com");
  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});
