import { useNavigation } from "@react-navigation/native";

import { ActionSheet, type SheetAction } from "@/components/ui";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";

interface FleetItemActionsProps {
  fleetItem: FleetItem;
  date: string;
  onClose: () => void;
}

export function FleetItemActions({ fleetItem, date, onClose }: FleetItemActionsProps) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const fleetItemId = fleetItem.id;
  const scheduleActions: SheetAction[] = [
    {
      label: "Book this craft",
      icon: "plus",
      onPress: () => navigation.navigate("BookingForm", { fleetItemId, date }),
    },
    {
      label: "Close for a period",
      description: "Repair, weather or private use",
      icon: "calendar-remove-outline",
      onPress: () => navigation.navigate("ClosureForm", { fleetItemId, date }),
    },
  ];
  const detailsAction: SheetAction = {
    label: "Craft details",
    icon: "information-outline",
    onPress: () => navigation.navigate("FleetItemForm", { fleetItemId }),
  };
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={fleetItem.name}
      subtitle={formatDate(date)}
      actions={[...(fleetItem.status === "active" ? scheduleActions : []), detailsAction]}
    />
  );
}
