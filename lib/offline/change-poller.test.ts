import { focusManager, onlineManager, QueryClient, QueryObserver } from "@tanstack/react-query";

import { POLL_INTERVAL_MS, pollChanges } from "@/lib/offline/change-poller";
import { mockApi, networkFailure } from "@/test/mock-api";

let queryClient: QueryClient;
let stopPolling: () => void;

const runNextPoll = () => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
const isInvalidated = (key: string) => queryClient.getQueryState([key])?.isInvalidated;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  focusManager.setFocused(true);
  mockApi.GET("/changes", { revision: 1 });
  queryClient = new QueryClient();
  stopPolling = pollChanges(queryClient, () => {});
  await runNextPoll();
  queryClient.setQueryData(["bookings"], []);
});

afterEach(() => {
  stopPolling();
  jest.useRealTimers();
});

test("leaves the cache alone while the revision stays", async () => {
  await runNextPoll();
  expect(isInvalidated("bookings")).toBe(false);
});

test("invalidates live queries when the revision moves", async () => {
  await queryClient.prefetchQuery({
    queryKey: ["locales"],
    queryFn: () => [],
    meta: { isLive: false },
  });
  mockApi.GET("/changes", { revision: 2 });
  await runNextPoll();
  expect([isInvalidated("bookings"), isInvalidated("locales")]).toEqual([true, false]);
});

test("does not poll in the background", async () => {
  const getChanges = mockApi.GET("/changes", { revision: 2 });
  focusManager.setFocused(false);
  await runNextPoll();
  expect(getChanges).not.toHaveBeenCalled();
});

test("goes offline after two lost polls, and online after an answer", async () => {
  mockApi.GET("/changes", networkFailure());
  await runNextPoll();
  expect(onlineManager.isOnline()).toBe(true);
  await runNextPoll();
  expect(onlineManager.isOnline()).toBe(false);
  mockApi.GET("/changes", { revision: 1 });
  await runNextPoll();
  expect(onlineManager.isOnline()).toBe(true);
});

test("keeps polling during a slow refetch without restarting it", async () => {
  const queryFn = jest.fn(() => new Promise<never>(() => {}));
  new QueryObserver(queryClient, {
    queryKey: ["bookings"],
    queryFn,
    staleTime: Infinity,
  }).subscribe(() => {});
  mockApi.GET("/changes", { revision: 2 });
  await runNextPoll();
  const getChanges = mockApi.GET("/changes", { revision: 3 });
  await runNextPoll();
  expect(getChanges).toHaveBeenCalledTimes(1);
  expect(queryFn).toHaveBeenCalledTimes(1);
});
