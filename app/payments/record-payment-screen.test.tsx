import { screen } from "@testing-library/react-native";

import { useQueueStore } from "@/lib/offline/queue-store";
import { buildBooking } from "@/test/factories/booking";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen, setOnline, type RenderOptions } from "@/test/render";

import { RecordPaymentScreen } from "./record-payment-screen";

const booking = buildBooking();
const WITH_GATEWAY = { connectedServices: { cardGateway: true } };

async function renderPayment(options: RenderOptions = {}) {
  mockApi.GET("/bookings/{id}", booking);
  const recordPayment = mockApi.POST("/bookings/{id}/payments", booking);
  const view = await renderScreen(RecordPaymentScreen, {
    params: { bookingId: booking.id },
    ...options,
  });
  const amountField = await screen.findByLabelText("Amount");
  const press = (name: string | RegExp, role = "button") =>
    view.user.press(screen.getByRole(role, { name }));
  return { ...view, press, amountField, recordPayment };
}

test("records the balance in cash by default", async () => {
  const { press, recordPayment } = await renderPayment();
  await press("Record $110.00");
  await screen.findByText("$110.00 recorded");
  expect(recordPayment.mock.calls[0]?.[0].body).toMatchObject({ amount: "110.00", method: "cash" });
});

test("reads a decimal comma", async () => {
  const { user, amountField } = await renderPayment();
  await user.paste(amountField, "35,50");
  expect(screen.getByText("Leaves $74.50 to pay.")).toBeVisible();
});

test("names the cause of an ambiguous amount", async () => {
  const { user, press, amountField } = await renderPayment();
  await user.paste(amountField, "1,250");
  await press("Record payment");
  expect(await screen.findByText(/could be thousands or decimals/)).toBeVisible();
});

test("announces an overpayment as credit", async () => {
  const { user, amountField } = await renderPayment();
  await user.paste(amountField, "120");
  expect(screen.getByText("Leaves a credit of $10.00.")).toBeVisible();
});

test("splits the balance in half", async () => {
  const { press, amountField } = await renderPayment();
  await press("Half");
  expect(amountField).toHaveDisplayValue("55.00");
});

test("works out the change for cash", async () => {
  const { press } = await renderPayment();
  await press("$150");
  expect(screen.getByText("$40.00")).toBeVisible();
});

test("sends the receipt to the customer's address", async () => {
  const { press, recordPayment } = await renderPayment();
  await press("Email receipt", "switch");
  await press("Record $110.00");
  await screen.findByText("$110.00 recorded");
  expect(recordPayment.mock.calls[0]?.[0].body).toMatchObject({
    receiptEmail: "elena@example.com",
  });
});

test("queues the payment while offline", async () => {
  const { press } = await renderPayment();
  setOnline(false);
  await press("Record $110.00");
  await screen.findByText(/saved on this phone/);
  expect(useQueueStore.getState().changes).toHaveLength(1);
});

test("stays open when the server refuses the payment", async () => {
  const { press, getCurrentRoute } = await renderPayment();
  mockApi.POST("/bookings/{id}/payments", apiError(404, "not_found"));
  await press("Record $110.00");
  await screen.findByText("This booking or craft has been removed.");
  expect(getCurrentRoute()?.name).not.toBe("Previous");
});

test("has no Charge card button without a gateway", async () => {
  const { press } = await renderPayment();
  await press("Card", "radio");
  expect(screen.queryByRole("button", { name: "Charge card" })).toBeNull();
});

test("has no Charge card button for another method", async () => {
  await renderPayment(WITH_GATEWAY);
  expect(screen.queryByRole("button", { name: "Charge card" })).toBeNull();
});

test("says why a card was declined", async () => {
  mockApi.POST("/bookings/{id}/card-charges", {
    paymentId: "payment-1",
    status: "failed",
    declineReason: "insufficient_funds",
    booking,
  });
  const { user, press } = await renderPayment(WITH_GATEWAY);
  await press("Card", "radio");
  await press("Charge card");
  await user.paste(await screen.findByLabelText("Card number"), "4000000000009995");
  await user.paste(screen.getByLabelText("Expiry"), "1231");
  await user.paste(screen.getByLabelText("Security code"), "123");
  await press("Charge $110.00");
  expect(await screen.findByText(/insufficient funds/)).toBeVisible();
});
