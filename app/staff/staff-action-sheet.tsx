import { ActionSheet, showToast, type SheetAction } from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useSession } from "@/hooks/use-session";
import {
  useChangeRoleMutation,
  useRemoveStaffMutation,
  useResendInvitationMutation,
  type StaffMember,
} from "@/hooks/use-staff";
import { getErrorMessage } from "@/lib/api/error-messages";

import { STAFF_ERROR_MESSAGES } from "./error-messages";
import { ROLE_LABELS } from "./roles";

interface StaffActionSheetProps {
  /** The sheet is open while this is set. */
  person: StaffMember | undefined;
  onClose: () => void;
}

export function StaffActionSheet({ person, onClose }: StaffActionSheetProps) {
  const session = useSession();
  const runConfirmedAction = useConfirmedAction();
  const resendMutation = useResendInvitationMutation();
  const roleMutation = useChangeRoleMutation();
  const removeMutation = useRemoveStaffMutation();
  if (!person) return null;

  const { id, name, role, hasJoined } = person;
  const isSelf = id === session.staffMember.id;
  const isPromotion = role === "staff";
  const roleLabel = isPromotion ? "Make owner" : "Change to staff";

  const resendAction: SheetAction = {
    label: "Resend invitation",
    icon: "send-outline",
    onPress: () =>
      resendMutation.mutateAsync(id).then(
        () => showToast({ message: `Invitation resent to ${name}` }),
        (error: unknown) =>
          showToast({ tone: "error", message: getErrorMessage(error, STAFF_ERROR_MESSAGES) }),
      ),
  };

  const roleAction: SheetAction = {
    label: roleLabel,
    icon: isPromotion ? "shield-account-outline" : "account-outline",
    onPress: () =>
      runConfirmedAction({
        confirmation: {
          title: isPromotion
            ? `Make ${name} an owner?`
            : `Change ${isSelf ? "yourself" : name} to staff?`,
          message: isPromotion
            ? "Owners can change prices and settings, give refunds and remove anyone, including you."
            : "Staff can’t change prices or settings, give refunds or see reports.",
          confirmLabel: roleLabel,
          isDestructive: !isPromotion,
        },
        run: () => roleMutation.mutateAsync({ id, role: isPromotion ? "owner" : "staff" }),
        successMessage: `${name} is now ${isPromotion ? "an owner" : "staff"}`,
        errorMessages: STAFF_ERROR_MESSAGES,
      }),
  };

  const removal = getRemovalText(person, isSelf);
  const removeAction: SheetAction = {
    label: removal.label,
    icon: "account-remove-outline",
    destructive: true,
    onPress: () =>
      runConfirmedAction({
        confirmation: removal.confirmation,
        run: () => removeMutation.mutateAsync(id),
        successMessage: removal.successMessage,
        errorMessages: STAFF_ERROR_MESSAGES,
      }),
  };

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={name}
      subtitle={hasJoined ? ROLE_LABELS[role] : `Invited as ${ROLE_LABELS[role].toLowerCase()}`}
      actions={[...(hasJoined ? [] : [resendAction]), roleAction, removeAction]}
    />
  );
}

function getRemovalText({ name, hasJoined }: StaffMember, isSelf: boolean) {
  if (!hasJoined) {
    return {
      label: "Revoke invitation",
      confirmation: {
        title: `Revoke ${name}’s invitation?`,
        message: "They won’t be able to join unless you invite them again.",
        confirmLabel: "Revoke",
      },
      successMessage: "Invitation revoked",
    };
  }
  if (isSelf) {
    return {
      label: "Leave the team",
      confirmation: {
        title: "Leave the team?",
        message: "You lose access straight away and need a new invitation to come back.",
        confirmLabel: "Leave",
      },
      successMessage: "You left the team",
    };
  }
  return {
    label: "Remove from the team",
    confirmation: {
      title: `Remove ${name}?`,
      message: "They lose access straight away. What they recorded stays in your records.",
      confirmLabel: "Remove",
    },
    successMessage: `${name} was removed`,
  };
}
