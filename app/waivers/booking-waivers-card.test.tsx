import { screen, waitFor } from "@testing-library/react-native";

import type { BookingDetail } from "@/lib/api/schema";
import { buildBooking } from "@/test/factories/booking";
import { buildWaiver } from "@/test/factories/waiver";
import { apiError, mockApi } from "@/test/mock-api";
import { renderWithProviders, type RenderOptions } from "@/test/render";

import { BookingWaiversCard } from "./booking-waivers-card";

const LINK_URL = "https://slipway.test/waiver/token";

async function renderCard(overrides: Partial<BookingDetail> = {}, options?: RenderOptions) {
  mockApi.GET("/bookings/{id}/waiver-link", { url: LINK_URL });
  const booking = buildBooking(overrides);
  const view = await renderWithProviders(<BookingWaiversCard booking={booking} />, options);
  const press = async (name: string | RegExp) =>
    view.user.press(await screen.findByRole("button", { name, disabled: false }));
  return { ...view, press };
}

test("lists who has signed, and shows the others as sent once the link has gone out", async () => {
  await renderCard({
    riderCount: 2,
    signedWaiverCount: 1,
    waivers: [buildWaiver()],
    waiverLinkSentAt: "2027-06-10T13:00:00Z",
  });
  expect(screen.getByRole("button", { name: "Elena Sousa, Signed Jun 10" })).toBeOnTheScreen();
  expect(screen.getByText("Rider 2")).toBeOnTheScreen();
  expect(screen.getByText("Sent")).toBeOnTheScreen();
});

test("marks void and repeated waivers, which do not count", async () => {
  const waivers = [
    buildWaiver({ id: "waiver-1", status: "void" }),
    buildWaiver({ id: "waiver-2" }),
    buildWaiver({ id: "waiver-3" }),
  ];
  const { press, getCurrentRoute } = await renderCard({ signedWaiverCount: 1, waivers });
  expect(screen.getByText("Void")).toBeOnTheScreen();
  await press("Elena Sousa, Signed again");
  expect(getCurrentRoute()).toEqual({ name: "WaiverDetail", params: { waiverId: "waiver-3" } });
});

test("puts a large unsigned party in one row", async () => {
  await renderCard({ riderCount: 10 });
  expect(screen.getByText("Riders 1–10")).toBeOnTheScreen();
});

test("offers no signing for a completed booking", async () => {
  await renderCard({ status: "completed", signedWaiverCount: 1, waivers: [buildWaiver()] });
  expect(screen.queryByRole("button", { name: "Sign here" })).toBeNull();
});

test("texts the link to the customer's number", async () => {
  const sendLink = mockApi.POST("/bookings/{id}/waiver-links", buildBooking());
  const { press } = await renderCard();
  await press("Send link");
  await press("Send text");
  await screen.findByText(/Link on its way/);
  expect(sendLink.mock.calls[0]?.[0].body).toEqual({ channel: "sms", recipient: "(305) 555-0142" });
});

test("offers only email without an SMS service, and keeps a refused address", async () => {
  mockApi.POST("/bookings/{id}/waiver-links", apiError(422, "invalid_email"));
  const { press, user } = await renderCard({}, { connectedServices: { sms: false } });
  await press("Send link");
  expect(screen.queryByRole("radio", { name: "Text" })).toBeNull();
  await user.paste(screen.getByLabelText("Email address"), "elena@");
  await press("Send email");
  expect(await screen.findByText("Enter a valid email address.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("elena@");
});

test("shows the link as a QR code and shares it", async () => {
  const { press, services } = await renderCard();
  await press("QR code");
  expect(await screen.findByLabelText("QR code of the waiver link")).toBeOnTheScreen();
  await press("Share link");
  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(LINK_URL));
});

test.each(["Share link", "Copy link"])("marks riders as sent after %s", async (label) => {
  const markShared = mockApi.POST("/bookings/{id}/waiver-link/mark-shared", buildBooking());
  const { press } = await renderCard();
  await press("QR code");
  await screen.findByLabelText("QR code of the waiver link");
  await press(label);
  await waitFor(() => expect(markShared).toHaveBeenCalledTimes(1));
});
