import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useOpenTab } from "@/app/navigation/use-open-tab";

/** Returns a function that opens an event's booking, or Today for an event without one. */
export function useOpenNotification(): (bookingId: string | null) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return useCallback(
    (bookingId) =>
      bookingId ? navigation.navigate("BookingDetail", { bookingId }) : openTab("Today"),
    [navigation, openTab],
  );
}
