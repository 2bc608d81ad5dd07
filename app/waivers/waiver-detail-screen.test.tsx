import { screen, waitFor } from "@testing-library/react-native";

import { buildBooking } from "@/test/factories/booking";
import { buildWaiver } from "@/test/factories/waiver";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { WaiverDetailScreen } from "./waiver-detail-screen";

const params = { waiverId: "waiver-1" };

beforeEach(() => mockApi.GET("/waivers/{id}", buildWaiver()));

test("shows the date of birth unshifted by the time zone", async () => {
  await renderScreen(WaiverDetailScreen, { params });
  expect(await screen.findByText("Born May 14, 1990")).toBeOnTheScreen();
});

test("staff download the PDF but cannot void the waiver", async () => {
  const url = "https://slipway.test/waiver-copy/token";
  mockApi.GET("/waivers/{id}/pdf-link", { pdfUrl: url, fileName: "Waiver-1048.pdf" });
  const { user, services } = await renderScreen(WaiverDetailScreen, { params, role: "staff" });
  await user.press(await screen.findByRole("button", { name: "Download PDF" }));
  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ url })),
  );
  expect(screen.queryByRole("button", { name: "Void waiver" })).toBeNull();
});

test("the owner voids the waiver with a required reason", async () => {
  const voidWaiver = mockApi.POST("/waivers/{id}/void", buildBooking());
  const { user } = await renderScreen(WaiverDetailScreen, { params });
  const pressVoid = async () =>
    user.press((await screen.findAllByRole("button", { name: "Void waiver" })).at(-1)!);
  await pressVoid();
  await pressVoid();
  expect(screen.getByText("Enter a reason.")).toBeOnTheScreen();

  const voidFields = { status: "void", voidedAt: "2027-06-12T14:42:00Z" } as const;
  mockApi.GET("/waivers/{id}", buildWaiver(voidFields));
  await user.paste(screen.getByLabelText("Reason"), "Wrong ID");
  await pressVoid();
  expect(await screen.findByText(/^Voided Jun 12/)).toBeOnTheScreen();
  expect(voidWaiver.mock.calls[0]?.[0].body).toEqual({ reason: "Wrong ID" });
});
