import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { OnlineBookingScreen } from "./online-booking-screen";

jest.mock("expo-clipboard");

const SETUP = {
  bookingUrl: "https://book.slipway.test/book/widget-key",
  embedCode:
    '<script src="https://book.slipway.test/embed.js" data-widget-key="widget-key" async></script>',
  listedFleetItemCount: 4,
};

beforeEach(() => {
  mockApi.GET("/business/widget", SETUP);
});

test("copies the embed code", async () => {
  const { user } = await renderScreen(OnlineBookingScreen);

  await user.press(await screen.findByRole("button", { name: "Copy embed code" }));

  expect(setStringAsync).toHaveBeenCalledWith(SETUP.embedCode);
  expect(await screen.findByText("Embed code copied")).toBeOnTheScreen();
});

test.each([
  ["Share link", SETUP.bookingUrl],
  ["Share embed code", SETUP.embedCode],
])("%s opens the share sheet", async (name, expected) => {
  const { user, services } = await renderScreen(OnlineBookingScreen);

  await user.press(await screen.findByRole("button", { name }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(expected);
});

test("shows the QR code and previews the booking page", async () => {
  const { user, services } = await renderScreen(OnlineBookingScreen);

  await user.press(await screen.findByRole("button", { name: "Preview" }));

  expect(screen.getByLabelText("QR code of your booking page")).toBeOnTheScreen();
  expect(services.links.openInBrowser).toHaveBeenCalledWith(SETUP.bookingUrl);
});

test("warns when no fleet item is listed", async () => {
  mockApi.GET("/business/widget", { ...SETUP, listedFleetItemCount: 0 });
  await renderScreen(OnlineBookingScreen);

  expect(await screen.findByText(/Customers can’t book yet/)).toBeOnTheScreen();
});

test("loads the link on retry after an error", async () => {
  mockApi.GET("/business/widget", apiError(400, "bad_request"));
  const { user } = await renderScreen(OnlineBookingScreen);
  const retryButton = await screen.findByRole("button", { name: /Retry|Try again/ });
  mockApi.GET("/business/widget", SETUP);

  await user.press(retryButton);

  expect(await screen.findByText(SETUP.bookingUrl)).toBeOnTheScreen();
});

test("opens the rules form for an owner", async () => {
  const { user, getCurrentRoute } = await renderScreen(OnlineBookingScreen);
  await screen.findByText(SETUP.bookingUrl);

  await user.press(screen.getByRole("button", { name: "Minimum notice, 1 h" }));

  expect(getCurrentRoute()?.name).toBe("BookingRules");
});

test("shows staff the rules without a way to edit them", async () => {
  await renderScreen(OnlineBookingScreen, { role: "staff" });
  await screen.findByText(SETUP.bookingUrl);

  expect(screen.getByText("180 days ahead")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Edit|Deposit/ })).toBeNull();
});
