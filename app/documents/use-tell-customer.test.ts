import { act, screen } from "@testing-library/react-native";

import { getBookingDetailKey } from "@/lib/booking-cache";
import { buildBooking } from "@/test/factories/booking";
import { mockApi, networkFailure } from "@/test/mock-api";
import { renderHookWithProviders } from "@/test/render";

import { useTellCustomer } from "./use-tell-customer";

async function showOffer(email: string | null) {
  const booking = buildBooking({ customer: { ...buildBooking().customer, email } });
  const view = await renderHookWithProviders(useTellCustomer, {
    prepareCache: (queryClient) =>
      queryClient.setQueryData(getBookingDetailKey(booking.id), booking),
  });
  act(() => view.result.current(booking.id, "change", "Booking moved"));
  const pressButton = async (name: string) =>
    view.user.press(await screen.findByRole("button", { name }));
  return { ...view, pressButton };
}

it("sends only when the offer is accepted", async () => {
  const sendEmail = mockApi.POST("/bookings/{id}/emails", buildBooking());
  const { pressButton } = await showOffer("elena@example.com");
  expect(screen.getByText("Booking moved")).toBeOnTheScreen();
  expect(sendEmail).not.toHaveBeenCalled();

  await pressButton("Tell the customer");

  await screen.findByText("Booking update is on its way to elena@example.com");
  expect(sendEmail.mock.calls[0]?.[0].body).toEqual({ kind: "change" });
});

it("asks for an address when the customer has none", async () => {
  const { pressButton, getCurrentRoute } = await showOffer(null);

  await pressButton("Tell the customer");

  expect(getCurrentRoute()).toEqual({
    name: "SendEmail",
    params: { bookingId: "booking-1", kind: "change" },
  });
});

it("offers another try after a failure", async () => {
  mockApi.POST("/bookings/{id}/emails", networkFailure());
  const { pressButton } = await showOffer("elena@example.com");
  await pressButton("Tell the customer");
  await screen.findByText(/Can’t reach Slipway/);
  mockApi.POST("/bookings/{id}/emails", buildBooking());

  await pressButton("Try again");

  expect(await screen.findByText(/on its way/)).toBeOnTheScreen();
});
