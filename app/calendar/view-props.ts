import type { SharedValue } from "react-native-reanimated";

import type { FleetItem } from "@/hooks/use-fleet-items";
import type { PeriodDirection } from "@/lib/calendar-periods";
import type { FleetItemType } from "@/lib/fleet-item-types";

/** What the screen gives each of its three views. */
export interface CalendarViewProps {
  date: string;
  type: FleetItemType | undefined;
  /** The fleet items of `type`. */
  fleetItems: FleetItem[];
  /** The vertical offset that the day and week grids share, so both show the same rows. */
  scrollY: SharedValue<number>;
  onDateChange: (date: string) => void;
  onOpenDay: (date: string) => void;
  onSwipe: (direction: PeriodDirection) => void;
}
