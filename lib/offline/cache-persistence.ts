import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, type Query, type QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client";

import { chunkedStorage } from "./chunked-storage";

/** Increment when the shape of a persisted response changes. */
const CACHE_VERSION = 1;
const STORAGE_KEY = "slipway.cache";
const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_AGE_MS = 14 * DAY_MS;

export const MAX_QUERY_AGE_MS = 3 * DAY_MS;
export const SAVE_DELAY_MS = 1000;

/** Leaves room for the change queue in the 6 MB that Android gives AsyncStorage. */
export const MAX_CACHE_LENGTH = 3_000_000;

export const PERSISTED_QUERY_PREFIXES = [
  "session",
  "bookings",
  "calendar",
  "fleet-items",
  "delivery-zones",
  "notifications",
];

function shouldPersistQuery({ queryKey, meta, state }: Query): boolean {
  // The test is on data, not status: a query keeps its data through a failed refetch.
  if (state.data === undefined) return false;
  return meta?.isPersisted ?? PERSISTED_QUERY_PREFIXES.includes(String(queryKey[0]));
}

/** Keeps the session, then the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(client: PersistedClient): string {
  const getPriority = ({ queryKey, state }: Pick<Query, "queryKey" | "state">): number =>
    queryKey[0] === "session" ? Infinity : state.dataUpdatedAt;
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .filter((query) => getPriority(query) > client.timestamp - MAX_QUERY_AGE_MS)
    .sort((left, right) => getPriority(right) - getPriority(left))
    .map((query) =>
      JSON.stringify({
        ...query,
        promise: undefined,
        state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
      }),
    )
    .filter((queryJson) => (remainingLength -= queryJson.length) >= 0);
  // Joining the measured strings halves the time for which a save blocks the UI.
  const clientState = `{"mutations":[],"queries":[${queries.join()}]}`;
  return `{"buster":${JSON.stringify(client.buster)},"timestamp":${client.timestamp},"clientState":${clientState}}`;
}

function createPersister(): Persister {
  return createAsyncStoragePersister({
    storage: chunkedStorage,
    key: STORAGE_KEY,
    serialize: serializeCache,
    throttleTime: 0,
  });
}

/** The account is part of the buster, so a restore deletes the cache of any other account. */
function getBuster(accountId: string | undefined): string {
  return `${CACHE_VERSION}:${accountId}`;
}

export async function restoreCache(
  queryClient: QueryClient,
  accountId: string | undefined,
): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister: createPersister(),
    buster: getBuster(accountId),
    maxAge: MAX_AGE_MS,
    // The library deletes an unreadable cache before it rejects.
  }).catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: "none" });
}

/** Stores the cache shortly after it changes. Returns the unsubscribe function. */
export function persistCache(queryClient: QueryClient, accountId: string): () => void {
  const persister = createPersister();
  // A refetch with an equal response keeps the same object, and needs no save.
  const storedData = new WeakMap<object, unknown>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    clearTimeout(timer);
    timer = undefined;
    void persistQueryClientSave({
      queryClient,
      persister,
      buster: getBuster(accountId),
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    });
  }

  // The library's own subscription dehydrates the whole cache on every event, which is quadratic
  // when a day's bookings arrive at once.
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { type, query } = event;
    const hasNewData =
      type === "updated" &&
      event.action.type === "success" &&
      query.state.data !== storedData.get(query);
    if ((hasNewData || type === "removed") && shouldPersistQuery(query)) {
      storedData.set(query, query.state.data);
      timer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });
  // Timers stop in the background, where the system may end the process without notice.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused && timer !== undefined) saveCache();
  });
  return () => {
    unsubscribe();
    unsubscribeFromFocus();
    clearTimeout(timer);
  };
}
