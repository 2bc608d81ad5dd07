import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";

import { api, unwrapResponse } from "@/lib/api/client";
import type { SessionResponse } from "@/lib/api/schema";

export type Business = NonNullable<SessionResponse["business"]>;

/** The session of an account that belongs to a business. */
export interface MemberSession extends SessionResponse {
  business: Business;
  staffMember: NonNullable<SessionResponse["staffMember"]>;
}

export const sessionQueryOptions = queryOptions({
  queryKey: ["session"],
  queryFn: ({ signal }) => unwrapResponse(api.GET("/auth/session", { signal })),
});

const INVITATION_POLL_INTERVAL_MS = 5000;

export function useSessionQuery({ enabled = true } = {}): UseQueryResult<SessionResponse> {
  return useQuery({
    ...sessionQueryOptions,
    enabled,
    // An account without a business has no change feed, and may be waiting for an invitation.
    refetchInterval: ({ state }) =>
      state.data?.business === null ? INVITATION_POLL_INTERVAL_MS : false,
  });
}

export function isMemberSession(session: SessionResponse | undefined): session is MemberSession {
  return Boolean(session?.business && session.staffMember);
}

export const SessionContext = createContext<MemberSession | null>(null);

export function useSession(): MemberSession {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a signed-in member of a business");
  return session;
}

export function useBusiness(): Business {
  return useSession().business;
}

export function useIsOwner(): boolean {
  return useSession().staffMember.role === "owner";
}
