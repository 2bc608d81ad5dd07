import type { ScreenProps } from "@/app/navigation/types";
import { STAFF_ERROR_MESSAGES } from "@/app/staff/error-messages";
import {
  ActionBar,
  Banner,
  Button,
  FormSkeleton,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  showToast,
  StackHeader,
  Text,
} from "@/components/ui";
import { usePendingChanges } from "@/hooks/use-pending-changes";
import { useSession } from "@/hooks/use-session";
import { useDeleteAccountMutation, useStaffQuery } from "@/hooks/use-staff";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import { useServices } from "@/lib/services";
import { endSession } from "@/lib/session-store";
import { formatCount } from "@/lib/text";

import { useSignInAddress } from "./use-sign-in-address";

const ERROR_MESSAGES: ErrorMessages = {
  ...STAFF_ERROR_MESSAGES,
  business_has_bookings: ({ bookingCount }) =>
    `Customers are still expecting you. Finish or cancel ${formatCount(Number(bookingCount), "upcoming booking")} first.`,
};

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">) {
  const { business, staffMember } = useSession();
  const { dialogs, notifications } = useServices();
  const address = useSignInAddress();
  const staffQuery = useStaffQuery();
  const deleteMutation = useDeleteAccountMutation();
  const pendingChangeCount = usePendingChanges().length;

  const colleagues = staffQuery.data?.filter(
    ({ id, hasJoined }) => hasJoined && id !== staffMember.id,
  );
  const isOnlyMember = colleagues?.length === 0;
  const needsSuccessor = !isOnlyMember && !colleagues?.some(({ role }) => role === "owner");

  async function deleteAccount() {
    const isConfirmed = await dialogs.confirm({
      title: isOnlyMember
        ? `Delete your account and close ${business.name}?`
        : "Delete your account?",
      message: "This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(isOnlyMember, {
      onSuccess: () => {
        endSession();
        void notifications.dismissAll();
        showToast({ message: "Your account was deleted" });
      },
    });
  }

  const footer = colleagues && (
    <ActionBar
      notice={
        deleteMutation.error && (
          <Banner tone="error" message={getErrorMessage(deleteMutation.error, ERROR_MESSAGES)} />
        )
      }
    >
      {needsSuccessor ? (
        <Button flex label="Choose another owner" onPress={() => navigation.navigate("Staff")} />
      ) : (
        <Button
          flex
          variant="destructive"
          label="Delete my account"
          isLoading={deleteMutation.isPending}
          onPress={deleteAccount}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen header={<StackHeader title="Delete account" leading="close" />} footer={footer}>
      <QueryState query={staffQuery} skeleton={<FormSkeleton count={3} />}>
        {() => (
          <>
            {needsSuccessor && (
              <Banner
                tone="warning"
                title="You’re the only owner"
                message="Make someone else an owner before you delete your account."
              />
            )}
            {isOnlyMember && (
              <Banner
                tone="warning"
                title={`This closes ${business.name}`}
                message="Your booking page goes offline and no one can open your records again. Export what you need from Reports first."
              />
            )}
            {pendingChangeCount > 0 && (
              <Banner
                tone="warning"
                message={`${formatCount(pendingChangeCount, "change")} on this phone will be lost before syncing.`}
              />
            )}
            <Text role="heading" variant="heading">
              What happens
            </Text>
            <ListGroup>
              <ListRow
                icon="logout"
                title="You’re signed out everywhere"
                subtitle={`You lose access to ${business.name} straight away.`}
              />
              <ListRow
                icon="eraser"
                title="Your sign-in is erased"
                subtitle={`${address} is removed from your account.`}
              />
              <ListRow
                icon="history"
                title="Business records stay"
                subtitle="Payments and check-outs you recorded keep your name."
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
