import { renderAsync, screen, userEvent, waitFor } from "@testing-library/react-native";

import { App } from "@/app/app";
import { CREDENTIALS_STORAGE_KEY, useSessionStore } from "@/lib/session-store";
import { buildSession } from "@/test/factories/session";
import { createFakeServices } from "@/test/fake-services";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";

jest.mock("@/lib/query-client", () => {
  const { QueryClient } = jest.requireActual("@tanstack/react-query");
  const queries = { retry: false, gcTime: Infinity };
  return { createQueryClient: () => new QueryClient({ defaultOptions: { queries } }) };
});

async function launchApp({ isSignedIn }: { isSignedIn: boolean }) {
  useSessionStore.setState(useSessionStore.getInitialState());
  const services = createFakeServices();
  if (isSignedIn) {
    const credentials = { token: "stored-token", accountId: "account-1" };
    await services.tokenStorage.setItem(CREDENTIALS_STORAGE_KEY, JSON.stringify(credentials));
  }
  await renderAsync(<App services={services} />);
  return services;
}

test("opens sign-in without stored credentials", async () => {
  await launchApp({ isSignedIn: false });
  expect(await screen.findByLabelText("Email address")).toBeOnTheScreen();
});

test("opens the tabs for a member, and switches between them", async () => {
  mockApi.GET("/auth/session", buildSession());
  await launchApp({ isSignedIn: true });
  await userEvent.press(await screen.findByLabelText("More"));
  expect(screen.getByLabelText("More")).toBeSelected();
});

test("opens Create business for an account without a business", async () => {
  mockApi.GET("/locales", { countries: [], currencies: [], timeZones: [] });
  mockApi.GET("/auth/session", { ...buildSession(), business: null, staffMember: null });
  await launchApp({ isSignedIn: true });
  expect(await screen.findByLabelText("Business name")).toBeOnTheScreen();
});

test("offers a retry when the first session request fails", async () => {
  mockApi.GET("/auth/session", networkFailure());
  await launchApp({ isSignedIn: true });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockApi.GET("/auth/session", buildSession());
  await userEvent.press(retryButton);
  expect(await screen.findByLabelText("More")).toBeOnTheScreen();
});

test("deletes an expired token and says why sign-in is shown", async () => {
  mockApi.GET("/auth/session", apiError(401, "invalid_token"));
  const { tokenStorage } = await launchApp({ isSignedIn: true });
  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  await waitFor(async () => expect(await tokenStorage.getItem(CREDENTIALS_STORAGE_KEY)).toBeNull());
});
