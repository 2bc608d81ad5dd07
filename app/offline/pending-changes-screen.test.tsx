import { screen } from "@testing-library/react-native";

import { OfflineBanner } from "@/app/offline/offline-banner";
import { PendingChangesScreen } from "@/app/offline/pending-changes-screen";
import { useQueueReplay } from "@/hooks/use-queue-replay";
import { addChange } from "@/lib/offline/queue-store";
import { buildBooking } from "@/test/factories/booking";
import { buildQueuedInspection, buildQueuedPayment } from "@/test/factories/queued-change";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen, setOnline } from "@/test/render";

const WAIVER_FAILURE = { status: 409, details: { code: "waivers_missing", missingCount: 2 } };

function ReplayingScreen() {
  useQueueReplay();
  return (
    <>
      <OfflineBanner />
      <PendingChangesScreen />
    </>
  );
}

test("counts pending changes in the banner and sends them after reconnecting", async () => {
  mockApi.POST("/bookings/{id}/payments", buildBooking());
  await addChange(buildQueuedPayment({ id: "first" }));
  await addChange(buildQueuedPayment({ id: "second" }));
  setOnline(false);
  await renderScreen(ReplayingScreen);
  expect(screen.getByText("Offline – 2 changes pending")).toBeOnTheScreen();
  setOnline(true);
  expect(await screen.findByText("Everything is saved")).toBeOnTheScreen();
});

test("retries by itself after a server error", async () => {
  const recordPayment = mockApi.POST("/bookings/{id}/payments", buildBooking());
  recordPayment.mockReturnValueOnce(apiError(500, "internal"));
  await addChange(buildQueuedPayment());
  await renderScreen(ReplayingScreen);
  expect(await screen.findByText("Everything is saved")).toBeOnTheScreen();
  expect(recordPayment).toHaveBeenCalledTimes(2);
});

test("shows a refusal's reason and the check-in that it holds back", async () => {
  await addChange(buildQueuedInspection({ phase: "out" }, { failure: WAIVER_FAILURE }));
  await addChange(buildQueuedInspection({ phase: "in" }));
  await renderScreen(ReplayingScreen);
  expect(screen.getByText("1 change couldn’t be saved")).toBeOnTheScreen();
  expect(screen.getByText("2 riders have not signed a waiver.")).toBeOnTheScreen();
  expect(screen.getByText("Waiting for its check-out")).toBeOnTheScreen();
});

test("sends a failed change again on Retry", async () => {
  mockApi.POST("/booking-lines/{id}/inspections", buildBooking());
  await addChange(buildQueuedInspection({ phase: "out" }, { failure: WAIVER_FAILURE }));
  const { user } = await renderScreen(ReplayingScreen);
  await user.press(screen.getByRole("button", { name: /^Retry/ }));
  expect(await screen.findByText("Everything is saved")).toBeOnTheScreen();
});

test("discards a change and its photos only after confirmation", async () => {
  const photos = [{ fileKey: "photo.jpg" }];
  await addChange(buildQueuedInspection({ phase: "out" }, { failure: WAIVER_FAILURE, photos }));
  const { user, services } = await renderScreen(ReplayingScreen);
  services.dialogs.confirm.mockResolvedValueOnce(false);
  await user.press(screen.getByRole("button", { name: /^Discard/ }));
  expect(services.files.deleteStoredFile).not.toHaveBeenCalled();
  await user.press(screen.getByRole("button", { name: /^Discard/ }));
  expect(await screen.findByText("Everything is saved")).toBeOnTheScreen();
  expect(services.files.deleteStoredFile).toHaveBeenCalledWith("photo.jpg");
});

test("shows nothing of another account's queue", async () => {
  await addChange(buildQueuedPayment({ accountId: "account-2" }));
  await renderScreen(ReplayingScreen);
  expect(screen.getByText("Everything is saved")).toBeOnTheScreen();
});
