import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";

import { NetworkError } from "@/lib/api/errors";
import { uploadMedia } from "@/lib/media";
import { addChange, updateChange, useQueueStore } from "@/lib/offline/queue-store";
import { calculateBackoffMs, syncChanges, useSyncStore } from "@/lib/offline/queue-sync";
import { FOREGROUND_WAIT_MS, submitChange } from "@/lib/offline/submit-change";
import { startSession } from "@/lib/session-store";
import { setNow } from "@/test/clock";
import { buildBooking } from "@/test/factories/booking";
import { buildQueuedInspection, buildQueuedPayment } from "@/test/factories/queued-change";
import { createFakeServices } from "@/test/fake-services";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";
import { createTestQueryClient } from "@/test/render";

jest.mock("@/lib/media");

const PAYMENTS_PATH = "/bookings/{id}/payments";
const INSPECTIONS_PATH = "/booking-lines/{id}/inspections";

const booking = buildBooking();
const paymentDraft = { booking, request: buildQueuedPayment().request };

const getQueue = () => useQueueStore.getState().changes;

function signIn(accountId = "account-1", businessId = "business-1") {
  startSession({ token: `${accountId}-token`, accountId });
  return {
    accountId,
    businessId,
    files: createFakeServices().files,
    queryClient: createTestQueryClient(),
  };
}

afterEach(() => jest.useRealTimers());

describe("submitChange", () => {
  test("returns and caches the server's answer when online", async () => {
    const context = signIn();
    const paidBooking = buildBooking({ balance: "60.00" });
    mockApi.POST(PAYMENTS_PATH, paidBooking);
    expect(await submitChange(paymentDraft, context)).toEqual({
      status: "saved",
      booking: paidBooking,
    });
    expect(context.queryClient.getQueryData(["bookings", "detail", booking.id])).toEqual(
      paidBooking,
    );
    expect(getQueue()).toEqual([]);
  });

  test("rejects with a refusal and queues nothing", async () => {
    mockApi.POST(PAYMENTS_PATH, apiError(422, "validation_failed"));
    await expect(submitChange(paymentDraft, signIn())).rejects.toMatchObject({ status: 422 });
    expect(getQueue()).toEqual([]);
  });

  test("stores the change durably when offline", async () => {
    onlineManager.setOnline(false);
    expect(await submitChange(paymentDraft, signIn())).toEqual({ status: "queued" });
    expect(await AsyncStorage.getItem("slipway.change-queue")).toContain('"method":"zelle"');
  });

  test("rejects when the device cannot store the change", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk is full"));
    await expect(submitChange(paymentDraft, signIn())).rejects.toThrow("disk is full");
    expect(getQueue()).toEqual([]);
  });

  test("stops waiting for a slow server", async () => {
    jest.useFakeTimers();
    mockApi.POST(PAYMENTS_PATH, () => new Promise(() => {}));
    const result = submitChange(paymentDraft, signIn());
    await jest.advanceTimersByTimeAsync(FOREGROUND_WAIT_MS);
    expect(await result).toEqual({ status: "queued" });
  });
});

describe("syncChanges", () => {
  test.each([
    ["a lost response", networkFailure()],
    ["429", apiError(429, "rate_limited")],
    ["503", apiError(503, "database_unavailable")],
  ])("replays with the original time and key after %s", async (_name, failure) => {
    const context = signIn();
    const firstAttempt = mockApi.POST(PAYMENTS_PATH, failure);
    await submitChange(paymentDraft, context);
    setNow("2027-06-12T13:00:00-04:00");
    const secondAttempt = mockApi.POST(PAYMENTS_PATH, booking);
    await syncChanges(context);
    expect(secondAttempt.mock.calls).toEqual(firstAttempt.mock.calls);
    expect(secondAttempt.mock.calls[0]?.[0]).toMatchObject({
      headers: { "idempotency-key": expect.any(String) },
      body: { occurredAt: expect.stringContaining("2027-06-12T14:42") },
    });
  });

  test("sends nothing past a change without a final answer", async () => {
    await addChange(buildQueuedPayment());
    await addChange(buildQueuedInspection({ phase: "out" }));
    mockApi.POST(PAYMENTS_PATH, networkFailure());
    const createInspection = mockApi.POST(INSPECTIONS_PATH, booking);
    await syncChanges(signIn());
    expect(createInspection).not.toHaveBeenCalled();
    expect(useSyncStore.getState().failedAttemptCount).toBe(1);
  });

  test("holds a check-in behind its failed check-out, and sends other changes", async () => {
    await addChange(buildQueuedInspection({ phase: "out" }));
    await addChange(buildQueuedInspection({ phase: "in" }));
    await addChange(buildQueuedPayment());
    const createInspection = mockApi.POST(INSPECTIONS_PATH, apiError(409, "waivers_missing"));
    mockApi.POST(PAYMENTS_PATH, booking);
    await syncChanges(signIn());
    expect(createInspection).toHaveBeenCalledTimes(1);
    expect(getQueue().map(({ id, failure }) => [id, failure?.status])).toEqual([
      ["check-out-change", 409],
      ["check-in-change", undefined],
    ]);
  });

  test("sends a retried check-out and its check-in in order", async () => {
    await addChange(buildQueuedInspection({ phase: "out" }, { failure: { status: 409 } }));
    await addChange(buildQueuedInspection({ phase: "in" }));
    const createInspection = mockApi.POST(INSPECTIONS_PATH, booking);
    await updateChange("check-out-change", { failure: undefined });
    await syncChanges(signIn());
    expect(createInspection.mock.calls.map(([{ body }]) => body.phase)).toEqual(["out", "in"]);
  });

  test("uploads each photo once across attempts, then deletes the copies", async () => {
    const context = signIn();
    const createInspection = mockApi.POST(INSPECTIONS_PATH, booking);
    jest
      .mocked(uploadMedia)
      .mockResolvedValueOnce("media-1")
      .mockRejectedValueOnce(new NetworkError())
      .mockResolvedValueOnce("media-2");
    const { request } = buildQueuedInspection({ phase: "out" });
    await submitChange(
      { booking, request, photoUris: ["file:///a.jpg", "file:///b.jpg"] },
      context,
    );
    expect(context.files.deleteStoredFile).not.toHaveBeenCalled();
    await syncChanges(context);
    expect(createInspection.mock.calls[0]?.[0].body.photoKeys).toEqual(["media-1", "media-2"]);
    expect(context.files.deleteStoredFile.mock.calls).toEqual([["stored-a.jpg"], ["stored-b.jpg"]]);
  });

  test("keeps a change through an expired session until the same account returns", async () => {
    await addChange(buildQueuedPayment());
    mockApi.POST(PAYMENTS_PATH, apiError(401, "invalid_token"));
    await syncChanges(signIn());
    const recordPayment = mockApi.POST(PAYMENTS_PATH, booking);
    await syncChanges(signIn("account-2"));
    await syncChanges(signIn("account-1", "business-2"));
    expect(recordPayment).not.toHaveBeenCalled();
    await syncChanges(signIn());
    expect(recordPayment).toHaveBeenCalledTimes(1);
  });

  test("sends a change once when called twice at the same time", async () => {
    await addChange(buildQueuedPayment());
    const recordPayment = mockApi.POST(PAYMENTS_PATH, booking);
    const context = signIn();
    await Promise.all([syncChanges(context), syncChanges(context)]);
    expect(recordPayment).toHaveBeenCalledTimes(1);
  });
});

test("the backoff doubles up to a minute", () => {
  expect([1, 2, 3, 6, 40].map(calculateBackoffMs)).toEqual([2000, 4000, 8000, 60_000, 60_000]);
});
