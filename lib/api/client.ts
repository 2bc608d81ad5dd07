import createClient from "openapi-fetch";

import { endSession, useSessionStore } from "@/lib/session-store";

import { fetchWithTimeout } from "./fetch-with-timeout";
import type { paths } from "./schema";

export { unwrapResponse } from "./response";

const API_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "");
if (!API_URL) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address");

/** Resolves a server path. An absolute URL is returned unchanged. */
export function getApiUrl(path: string): string {
  return path.startsWith("/") ? `${API_URL}${path}` : path;
}

export function getAuthHeaders(): Record<string, string> {
  const { credentials } = useSessionStore.getState();
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

export const api = createClient<paths>({
  baseUrl: API_URL,
  fetch: (request) => fetchWithTimeout(request),
});

api.use({
  onRequest({ request }) {
    const { Authorization: authorization } = getAuthHeaders();
    if (authorization && !request.headers.has("Authorization")) {
      request.headers.set("Authorization", authorization);
    }
  },
  onResponse({ request, response }) {
    // A late answer to an earlier session's request must not end the current session.
    const isCurrentToken = request.headers.get("Authorization") === getAuthHeaders().Authorization;
    if (response.status === 401 && isCurrentToken) endSession({ hasExpired: true });
  },
});
