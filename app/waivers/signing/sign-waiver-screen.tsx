import type { ScreenProps } from "@/app/navigation/types";
import { EmptyState, FormSkeleton, QueryState, Screen, StackHeader } from "@/components/ui";
import { useBookingQuery } from "@/hooks/use-bookings";
import { useWaiverFormQuery } from "@/hooks/use-waivers";
import { isApiError } from "@/lib/api/errors";

import { SigningSteps } from "./signing-steps";

export function SignWaiverScreen({ navigation, route }: ScreenProps<"SignWaiver">) {
  const { bookingId, nextRoute, riderCount } = route.params;
  const formQuery = useWaiverFormQuery(route.params);
  const { data: booking } = useBookingQuery(bookingId);

  function leaveScreen(isCompleteOnDevice: boolean) {
    // The last rider may have signed through the link meanwhile.
    const isComplete =
      isCompleteOnDevice ||
      (booking && booking.signedWaiverCount >= (riderCount ?? booking.riderCount));
    // `popTo` replaces this screen when the route is not in the stack yet.
    if (nextRoute && isComplete) navigation.popTo(nextRoute, { bookingId }, { merge: true });
    else navigation.goBack();
  }

  if (formQuery.data) {
    return (
      <SigningSteps
        target={route.params}
        form={formQuery.data}
        signerName={booking?.waivers.length === 0 ? booking.customer.name : undefined}
        onHandBack={leaveScreen}
      />
    );
  }
  return (
    <Screen header={<StackHeader title="Sign waiver" leading="close" />}>
      {isApiError(formQuery.error, "waiver_closed") ? (
        <EmptyState
          illustration="calendar-remove-outline"
          title="There’s nothing to sign"
          message="This booking was cancelled or is over."
          action={{ label: "Back to booking", onPress: navigation.goBack }}
        />
      ) : (
        <QueryState query={formQuery} skeleton={<FormSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
