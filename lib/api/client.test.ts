import { api, unwrapResponse } from "@/lib/api/client";
import { NetworkError } from "@/lib/api/errors";
import { REQUEST_TIMEOUT_MS } from "@/lib/api/fetch-with-timeout";
import { startSession, useSessionStore } from "@/lib/session-store";
import { apiError, mockApi } from "@/test/mock-api";

const requestRevision = () => unwrapResponse(api.GET("/changes"));

beforeEach(() => startSession({ token: "first-token", accountId: "account-1" }));
afterEach(() => jest.useRealTimers());

test("sends the session token as a bearer header", async () => {
  const getChanges = mockApi.GET("/changes", { revision: 7 });
  await expect(requestRevision()).resolves.toEqual({ revision: 7 });
  expect(getChanges.mock.calls[0]?.[0].headers.authorization).toBe("Bearer first-token");
});

test("rejects with the status, code and details of an error response", async () => {
  mockApi.GET("/changes", apiError(409, "booking_conflict", { conflicts: [] }));
  await expect(requestRevision()).rejects.toMatchObject({
    status: 409,
    code: "booking_conflict",
    details: { conflicts: [] },
  });
});

test("rejects with a NetworkError after the timeout", async () => {
  jest.useFakeTimers();
  mockApi.GET("/changes", () => new Promise(() => {}));
  const result = requestRevision().catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toBeInstanceOf(NetworkError);
});

test("rejects with a NetworkError when the body never arrives and ignores the abort", async () => {
  jest.useFakeTimers();
  const response = new Response(null, { headers: { "Content-Type": "application/json" } });
  response.text = () => new Promise(() => {});
  globalThis.fetch = async () => response;
  const result = requestRevision().catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toBeInstanceOf(NetworkError);
});

test("ends the session when the server rejects its token", async () => {
  mockApi.GET("/changes", apiError(401, "invalid_token"));
  await expect(requestRevision()).rejects.toThrow();
  expect(useSessionStore.getState()).toMatchObject({ credentials: null, hasExpired: true });
});

test("keeps a new session when an earlier session's request is rejected", async () => {
  mockApi.GET("/changes", () => {
    startSession({ token: "second-token", accountId: "account-2" });
    return apiError(401, "invalid_token");
  });
  await expect(requestRevision()).rejects.toThrow();
  expect(useSessionStore.getState().credentials?.token).toBe("second-token");
});
