import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui";
import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";

const ACTIONS = {
  reserved: { label: "Check out", icon: "logout", routeName: "CheckOut" },
  out: { label: "Check in", icon: "login", routeName: "CheckIn" },
} as const;

interface LineDockActionProps {
  booking: BookingDetail;
  line: BookingLineDetail;
}

export function LineDockAction({ booking, line }: LineDockActionProps) {
  const navigation = useNavigation();
  if (line.state !== "reserved" && line.state !== "out") return null;
  const { label, icon, routeName } = ACTIONS[line.state];
  return (
    <Button
      variant="tonal"
      size="small"
      icon={icon}
      label={label}
      accessibilityLabel={`${label} ${line.fleetItemName}`}
      onPress={() => navigation.navigate(routeName, { bookingId: booking.id, lineId: line.id })}
    />
  );
}
