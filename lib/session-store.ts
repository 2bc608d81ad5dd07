import { create } from "zustand";

import type { TokenStorage } from "./services";

export interface Credentials {
  token: string;
  accountId: string;
}

interface SessionState {
  isRestored: boolean;
  credentials: Credentials | null;
  /** Whether the server ended the last session, as opposed to the user signing out. */
  hasExpired: boolean;
}

export const CREDENTIALS_STORAGE_KEY = "slipway.credentials";

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  credentials: null,
  hasExpired: false,
}));

/** Loads the stored credentials, then stores each change. Returns the unsubscribe function. */
export function persistCredentials(storage: TokenStorage): () => void {
  void storage
    .getItem(CREDENTIALS_STORAGE_KEY)
    .then((json) => JSON.parse(json ?? "null") as Credentials | null)
    // An unreadable keychain entry is equivalent to being signed out.
    .catch(() => null)
    .then((credentials) => useSessionStore.setState({ isRestored: true, credentials }));

  return useSessionStore.subscribe(({ credentials }, previous) => {
    if (!previous.isRestored || credentials === previous.credentials) return;
    void (credentials
      ? storage.setItem(CREDENTIALS_STORAGE_KEY, JSON.stringify(credentials))
      : storage.removeItem(CREDENTIALS_STORAGE_KEY));
  });
}

export function startSession(credentials: Credentials): void {
  useSessionStore.setState({ credentials, hasExpired: false });
}

export function endSession({ hasExpired = false } = {}): void {
  useSessionStore.setState({ credentials: null, hasExpired });
}
