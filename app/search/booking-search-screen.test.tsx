import { screen } from "@testing-library/react-native";

import { buildBooking } from "@/test/factories/booking";
import { mockApi } from "@/test/mock-api";
import { renderScreen, setOnline } from "@/test/render";

import { BookingSearchScreen } from "./booking-search-screen";

beforeEach(() => {
  mockApi.GET("/bookings", [buildBooking()]);
});

it("opens a booking that the server finds", async () => {
  const searchBookings = mockApi.GET("/bookings/search", [buildBooking()]);
  const { user, getCurrentRoute } = await renderScreen(BookingSearchScreen);

  await user.paste(screen.getByLabelText("Search bookings"), " sousa ");
  await user.press(await screen.findByRole("button", { name: /^Elena Sousa, #1048/ }));

  expect(searchBookings.mock.lastCall?.[0].query).toEqual({ search: "sousa" });
  expect(getCurrentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "booking-1" } });
});

it("says when nothing matches", async () => {
  mockApi.GET("/bookings/search", []);
  const { user } = await renderScreen(BookingSearchScreen);

  await user.paste(screen.getByLabelText("Search bookings"), "nobody");

  expect(await screen.findByText("No bookings found")).toBeOnTheScreen();
});

it("searches today's cached bookings while offline", async () => {
  const { user } = await renderScreen(BookingSearchScreen, {
    prepareCache: (queryClient) =>
      queryClient.setQueryData(["bookings", "list", "2027-06-12", "2027-06-12"], [buildBooking()]),
  });
  setOnline(false);

  await user.paste(screen.getByLabelText("Search bookings"), "(305) 555-01");

  expect(await screen.findByText("Elena Sousa")).toBeOnTheScreen();
  expect(screen.getByText(/only today’s bookings/)).toBeOnTheScreen();
});
