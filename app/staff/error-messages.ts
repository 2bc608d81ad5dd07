import type { ErrorMessages } from "@/lib/api/error-messages";

export const STAFF_ERROR_MESSAGES: ErrorMessages = {
  already_on_staff: ({ name, hasJoined }) =>
    hasJoined
      ? `${name} is already on your team.`
      : `${name} is already invited. You can resend it from Staff.`,
  invitation_accepted: "They’ve already joined.",
  last_owner: "A business needs an owner. Make someone else an owner first.",
  sms_unavailable: "Text messages aren’t connected. Invite them by email instead.",
  rate_limited: "That’s a lot of invitations in a short time. Try again later.",
};
