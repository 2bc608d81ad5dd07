import { screen } from "@testing-library/react-native";

import type { MessageSummary } from "@/lib/api/schema";
import { buildBooking } from "@/test/factories/booking";
import { buildMessage } from "@/test/factories/documents";
import { renderWithProviders } from "@/test/render";

import { BookingMessagesCard } from "./booking-messages-card";

const RESEND_LABEL = "Fix address and resend";

function renderCard(...overrides: Partial<MessageSummary>[]) {
  const messages = overrides.map((values, index) => buildMessage({ id: `m${index}`, ...values }));
  return renderWithProviders(<BookingMessagesCard booking={buildBooking({ messages })} />);
}

it("lists what was sent, to whom, when and by whom", async () => {
  await renderCard({});

  for (const text of ["Invoice", "Sent", "elena@example.com", "Jun 12, 10:01 AM · Dana Reyes"])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it("shows a retrying email as pending", async () => {
  await renderCard({ status: "pending", sentAt: null, attemptCount: 2 });

  expect(screen.getByText("Email pending")).toBeOnTheScreen();
  expect(screen.getByText(/keeps trying/)).toBeOnTheScreen();
});

it("formats the recipient of a text message", async () => {
  await renderCard({ channel: "sms", kind: "waiver_link", recipient: "+13055550142" });

  expect(screen.getByText("(305) 555-0142")).toBeOnTheScreen();
});

it("opens the correction form for a failed email", async () => {
  const { user, getCurrentRoute } = await renderCard({ status: "failed" });

  await user.press(screen.getByRole("button", { name: RESEND_LABEL }));

  expect(getCurrentRoute()).toEqual({
    name: "SendEmail",
    params: { bookingId: "booking-1", failedMessageId: "m0" },
  });
});

it("stops offering to resend once a later email of that kind exists", async () => {
  await renderCard({ status: "failed" }, { status: "sent" });

  expect(screen.queryByRole("button", { name: RESEND_LABEL })).toBeNull();
});

it("collapses older messages but never an unresolved failure", async () => {
  const { user } = await renderCard({ kind: "confirmation", status: "failed" }, {}, {}, {}, {});
  expect(screen.getAllByText("Invoice")).toHaveLength(3);
  expect(screen.getByText("Failed")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Show all 5 messages" }));

  expect(screen.getAllByText("Invoice")).toHaveLength(4);
});

it("offers to send an email when nothing was sent", async () => {
  const { user, getCurrentRoute } = await renderCard();

  await user.press(screen.getByRole("button", { name: "Send email" }));

  expect(getCurrentRoute().name).toBe("SendEmail");
});
