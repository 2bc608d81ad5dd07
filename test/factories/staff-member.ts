import type { StaffMemberResponse } from "@/lib/api/schema";

export function buildStaffMember(
  overrides: Partial<StaffMemberResponse> = {},
): StaffMemberResponse {
  return {
    id: "staff-2",
    name: "Leo Grant",
    role: "staff",
    email: "leo@example.com",
    phone: null,
    hasJoined: true,
    invitationStatus: null,
    invitationSentAt: null,
    ...overrides,
  };
}

/** The member that `buildSession` signs in. */
export function buildOwnStaffMember(
  overrides: Partial<StaffMemberResponse> = {},
): StaffMemberResponse {
  return buildStaffMember({
    id: "staff-1",
    name: "Dana Reyes",
    role: "owner",
    email: "dana@example.com",
    ...overrides,
  });
}
