import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/ui";
import { useFleetItemsQuery } from "@/hooks/use-fleet-items";
import { usePendingChanges } from "@/hooks/use-pending-changes";
import type { BookingLineDetail } from "@/lib/api/schema";

/** Warns before signing and before an offline check-out that the server would refuse later. */
export function StillOutNotice({ line }: { line: BookingLineDetail }) {
  const navigation = useNavigation();
  const { data: fleetItems } = useFleetItemsQuery();
  const pendingChanges = usePendingChanges();
  const bookingId = fleetItems?.find(({ id }) => id === line.fleetItemId)?.outBookingId;
  const isCheckInPending = pendingChanges.some(
    ({ request, fleetItemName }) =>
      request.kind === "inspection" &&
      request.body.phase === "in" &&
      fleetItemName === line.fleetItemName,
  );
  if (!line.fleetItemDueBackAt || !bookingId || isCheckInPending) return null;

  return (
    <Banner
      tone="error"
      title={`${line.fleetItemName} is still out`}
      message="Check it in from its last rental first, or go back and swap it."
      action={{
        label: "Check it in",
        onPress: () => navigation.navigate("CheckIn", { bookingId }),
      }}
    />
  );
}
