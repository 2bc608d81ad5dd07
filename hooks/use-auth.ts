import { useMutation, useQuery } from "@tanstack/react-query";
import { useRef } from "react";

import { api, unwrapResponse } from "@/lib/api/client";
import { startSession } from "@/lib/session-store";

export type SignInAddress = { email: string } | { phone: string };

export function useSignInMethodsQuery() {
  return useQuery({
    queryKey: ["sign-in-methods"],
    queryFn: ({ signal }) => unwrapResponse(api.GET("/auth/methods", { signal })),
    // Fails instead of pausing when offline, so that the screen can offer a retry.
    networkMode: "always",
    refetchOnReconnect: true,
    retry: false,
  });
}

export function useRequestCodeMutation() {
  return useMutation({
    mutationFn: (address: SignInAddress) =>
      unwrapResponse(api.POST("/auth/codes", { body: address })),
  });
}

export function useSignInMutation(address: SignInAddress) {
  // A code works once, so a retry after the second request failed must reuse the token.
  const issuedToken = useRef<string>(undefined);

  return useMutation({
    async mutationFn(code: string) {
      issuedToken.current ??= (
        await unwrapResponse(api.POST("/auth/sessions", { body: { ...address, code } }))
      ).token;
      const token = issuedToken.current;
      const headers = { Authorization: `Bearer ${token}` };
      const { account } = await unwrapResponse(api.GET("/auth/session", { headers }));
      return { token, accountId: account.id };
    },
    onSuccess: (credentials) => startSession(credentials),
  });
}
