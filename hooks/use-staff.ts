import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { ProfileUpdate, StaffInvitationCreate, StaffMemberResponse } from "@/lib/api/schema";

import { useIdempotentRequest } from "./use-idempotent-request";
import { sessionQueryOptions } from "./use-session";

export type StaffMember = StaffMemberResponse;
export type StaffRole = StaffMember["role"];

const STAFF_KEY = ["staff"];

/** Members and open invitations, ordered by name. */
export function useStaffQuery() {
  return useQuery({
    queryKey: STAFF_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/staff", { signal })),
  });
}

/** Also refetches the session, because the changed member may be the caller. */
function useStaffMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(
        [STAFF_KEY, sessionQueryOptions.queryKey].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}

export function useInviteStaffMutation() {
  const sendIdempotently = useIdempotentRequest();
  return useStaffMutation((body: StaffInvitationCreate) =>
    sendIdempotently(body, (headers) => unwrapResponse(api.POST("/staff", { body, headers }))),
  );
}

export function useResendInvitationMutation() {
  const sendIdempotently = useIdempotentRequest();
  return useStaffMutation((id: string) =>
    sendIdempotently(id, (headers) =>
      unwrapResponse(api.POST("/staff/{id}/resend", { params: { path: { id } }, headers })),
    ),
  );
}

export function useChangeRoleMutation() {
  return useStaffMutation(({ id, role }: { id: string; role: StaffRole }) =>
    unwrapResponse(api.PATCH("/staff/{id}", { params: { path: { id } }, body: { role } })),
  );
}

/** Removes a member or revokes an invitation. */
export function useRemoveStaffMutation() {
  return useStaffMutation((id: string) =>
    unwrapResponse(api.DELETE("/staff/{id}", { params: { path: { id } } })),
  );
}

export function useUpdateProfileMutation() {
  return useStaffMutation((body: ProfileUpdate) => unwrapResponse(api.PATCH("/profile", { body })));
}

export function useDeleteAccountMutation() {
  return useMutation({
    mutationFn: (closeBusiness: boolean) =>
      unwrapResponse(api.DELETE("/account", { params: { query: { closeBusiness } } })),
  });
}
