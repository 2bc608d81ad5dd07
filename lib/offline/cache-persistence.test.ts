import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, QueryClient } from "@tanstack/react-query";

import {
  MAX_CACHE_LENGTH,
  MAX_QUERY_AGE_MS,
  persistCache,
  restoreCache,
  SAVE_DELAY_MS,
} from "@/lib/offline/cache-persistence";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function storeCache(fillCache: (queryClient: QueryClient) => unknown) {
  const queryClient = new QueryClient();
  const unsubscribe = persistCache(queryClient, "account-a");
  await fillCache(queryClient);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  unsubscribe();
}

async function restartAs(accountId: string | undefined) {
  const queryClient = new QueryClient();
  await restoreCache(queryClient, accountId);
  return queryClient;
}

test("restores bookings after a restart", async () => {
  await storeCache((client) => client.setQueryData(["bookings", "detail", "1"], { number: 1048 }));
  const queryClient = await restartAs("account-a");
  expect(queryClient.getQueryData(["bookings", "detail", "1"])).toEqual({ number: 1048 });
});

test("stores a change at once when the app moves to the background", async () => {
  const queryClient = new QueryClient();
  const unsubscribe = persistCache(queryClient, "account-a");
  queryClient.setQueryData(["fleet-items"], ["Spark 1"]);
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(0);
  unsubscribe();
  focusManager.setFocused(undefined);
  expect((await restartAs("account-a")).getQueryData(["fleet-items"])).toEqual(["Spark 1"]);
});

test("keeps data whose last refetch failed", async () => {
  await storeCache(async (client) => {
    client.setQueryData(["fleet-items"], ["Spark 1"]);
    await client.prefetchQuery({ queryKey: ["fleet-items"], queryFn: () => Promise.reject() });
  });
  expect((await restartAs("account-a")).getQueryData(["fleet-items"])).toEqual(["Spark 1"]);
});

test("does not store queries outside the offline set", async () => {
  await storeCache((client) => client.setQueryData(["reports"], { revenue: "100.00" }));
  expect((await restartAs("account-a")).getQueryData(["reports"])).toBeUndefined();
});

test.each(["account-b", undefined])(
  "deletes the cache when the account is %s",
  async (accountId) => {
    await storeCache((client) => client.setQueryData(["fleet-items"], ["Spark 1"]));
    expect((await restartAs(accountId)).getQueryData(["fleet-items"])).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  },
);

test("drops the oldest queries, never the session, when the cache is too large", async () => {
  const largeValue = "🚤".repeat(MAX_CACHE_LENGTH * 0.3);
  await storeCache((client) => {
    client.setQueryData(["session"], "session", { updatedAt: 1 });
    client.setQueryData(["calendar", "old"], largeValue, { updatedAt: Date.now() - 1 });
    client.setQueryData(["calendar", "new"], largeValue);
  });
  const queryClient = await restartAs("account-a");
  expect(queryClient.getQueryData(["session"])).toBe("session");
  expect(queryClient.getQueryData(["calendar", "old"])).toBeUndefined();
  expect(queryClient.getQueryData(["calendar", "new"]) === largeValue).toBe(true);
});

test("drops a query that has not been updated for days", async () => {
  const updatedAt = Date.now() - MAX_QUERY_AGE_MS;
  await storeCache((client) => client.setQueryData(["calendar"], "outdated", { updatedAt }));
  expect((await restartAs("account-a")).getQueryData(["calendar"])).toBeUndefined();
});

test("starts empty when the stored cache is corrupt", async () => {
  await AsyncStorage.multiSet([
    ["slipway.cache", "1"],
    ["slipway.cache:0", "{"],
  ]);
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(console, "warn").mockImplementation(() => {});
  expect((await restartAs("account-a")).getQueryCache().getAll()).toEqual([]);
});

test("does not save again after a refetch with an equal response", async () => {
  const queryClient = new QueryClient();
  const unsubscribe = persistCache(queryClient, "account-a");
  queryClient.setQueryData(["fleet-items"], ["Spark 1"]);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  await AsyncStorage.clear();
  queryClient.setQueryData(["fleet-items"], ["Spark 1"]);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  unsubscribe();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
