import { screen } from "@testing-library/react-native";

import type { BookingDetail } from "@/lib/api/schema";
import { buildBooking } from "@/test/factories/booking";
import { buildMessage } from "@/test/factories/documents";
import { mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { SendEmailScreen } from "./send-email-screen";

const WITHOUT_EMAIL = { customer: { ...buildBooking().customer, email: null } };

async function renderForm(overrides: Partial<BookingDetail> = {}, params: object = {}) {
  const booking = buildBooking(overrides);
  mockApi.GET("/bookings/{id}", booking);
  const sendEmail = mockApi.POST("/bookings/{id}/emails", booking);
  const view = await renderScreen(SendEmailScreen, {
    params: { bookingId: booking.id, kind: "invoice", ...params },
  });
  const field = await screen.findByLabelText("Email address");
  const pressButton = (name: string) => view.user.press(screen.getByRole("button", { name }));
  return { ...view, sendEmail, field, pressButton };
}

it("sends to the customer's address and closes", async () => {
  const { sendEmail, pressButton, getCurrentRoute } = await renderForm();

  await pressButton("Send invoice");

  await screen.findByText("Invoice is on its way to elena@example.com");
  expect(sendEmail.mock.calls[0]?.[0].body).toEqual({
    kind: "invoice",
    recipientEmail: "elena@example.com",
    saveRecipient: false,
  });
  expect(getCurrentRoute().name).toBe("Previous");
});

it("saves the typed address by default when the customer has none", async () => {
  const { user, field, sendEmail, pressButton } = await renderForm(WITHOUT_EMAIL);

  await user.paste(field, " new@example.com ");
  await pressButton("Send invoice");

  await screen.findByText(/on its way/);
  expect(sendEmail.mock.calls[0]?.[0].body).toMatchObject({
    recipientEmail: "new@example.com",
    saveRecipient: true,
  });
});

it("does not replace a stored address by default", async () => {
  const { user, field } = await renderForm();

  await user.paste(field, "accounts@example.com");

  expect(screen.getByRole("checkbox", { name: /Save as/ })).not.toBeChecked();
});

it("shows a malformed address at the field and sends nothing", async () => {
  const { user, field, sendEmail, pressButton } = await renderForm(WITHOUT_EMAIL);

  await user.paste(field, "elena@example");
  await pressButton("Send invoice");

  expect(await screen.findByText("Enter a valid email address.")).toBeOnTheScreen();
  expect(sendEmail).not.toHaveBeenCalled();
});

it("keeps the address and the idempotency key after a lost response", async () => {
  const { user, field, pressButton } = await renderForm(WITHOUT_EMAIL);
  const lostRequest = mockApi.POST("/bookings/{id}/emails", networkFailure());
  await user.paste(field, "new@example.com");
  await pressButton("Send invoice");
  await screen.findByText(/Can’t reach Slipway/);
  const retriedRequest = mockApi.POST("/bookings/{id}/emails", buildBooking());

  await pressButton("Send invoice");

  await screen.findByText(/on its way/);
  expect(retriedRequest.mock.calls[0]).toEqual(lostRequest.mock.calls[0]);
});

it("offers only the emails that suit a cancelled booking", async () => {
  await renderForm({ status: "cancelled" }, { kind: undefined });

  expect(screen.getByRole("button", { name: "Send cancellation" })).toBeOnTheScreen();
  expect(screen.queryByText("Confirmation")).toBeNull();
  expect(screen.queryByText("Receipt")).toBeNull();
});

it("resends a failed message to the corrected address and saves it", async () => {
  const messages = [buildMessage({ status: "failed", kind: "waiver_link" })];
  const resendEmail = mockApi.POST("/messages/{id}/resend", buildBooking());
  const { user, field, pressButton } = await renderForm(
    { messages },
    { failedMessageId: "message-1" },
  );

  await user.paste(field, "elena.sousa@example.com");
  await pressButton("Resend waiver link");

  await screen.findByText(/on its way/);
  expect(resendEmail.mock.calls[0]?.[0]).toMatchObject({
    params: { id: "message-1" },
    body: { recipientEmail: "elena.sousa@example.com", saveRecipient: true },
  });
});
