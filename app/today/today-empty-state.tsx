import { useNavigation } from "@react-navigation/native";

import { useOpenTab } from "@/app/navigation/use-open-tab";
import { EmptyState } from "@/components/ui";
import { useIsOwner } from "@/hooks/use-session";

import type { TodayFilter } from "./today-rows";

export function TodayEmptyState({
  filter,
  hasNoFleet,
}: {
  filter: TodayFilter;
  hasNoFleet: boolean;
}) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isOwner = useIsOwner();

  if (filter === "dueOut") {
    return (
      <EmptyState
        illustration="kayak"
        title="Nothing due out"
        message="No one else is booked to go out today."
      />
    );
  }
  if (filter === "outNow") {
    return (
      <EmptyState
        illustration="boat"
        title="Nothing out now"
        message="Every craft is at the dock."
      />
    );
  }
  if (hasNoFleet && isOwner) {
    return (
      <EmptyState
        illustration="jet_ski"
        title="No rentals today"
        message="Start with what you rent out. Your first booking comes right after."
        action={{
          label: "Add your first craft",
          onPress: () => navigation.navigate("FleetItemForm"),
        }}
        secondaryAction={{ label: "Ask the assistant", onPress: () => openTab("Assistant") }}
      />
    );
  }
  return (
    <EmptyState
      illustration="jet_ski"
      title="No rentals today"
      message={
        hasNoFleet
          ? "You can take bookings once an owner has added the fleet."
          : "Today’s bookings will show up here."
      }
      action={
        hasNoFleet
          ? undefined
          : { label: "Take a booking", onPress: () => navigation.navigate("BookingForm") }
      }
    />
  );
}
