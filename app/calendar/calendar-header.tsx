import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import {
  Button,
  Column,
  Icon,
  IconButton,
  Row,
  SegmentedControl,
  SelectSheet,
  TabHeader,
  Text,
  Touchable,
  type SelectOption,
} from "@/components/ui";
import { sizes } from "@/constants/theme";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { formatPeriodTitle, type CalendarView } from "@/lib/calendar-periods";
import {
  FLEET_ITEM_TYPE_LABELS,
  FLEET_ITEM_TYPES,
  type FleetItemType,
} from "@/lib/fleet-item-types";
import { useServices } from "@/lib/services";

const VIEW_OPTIONS: SelectOption<CalendarView>[] = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
];

/** The dates that the server accepts, less a margin for the adjacent periods. */
const DATE_LIMITS = { minDate: "2001-01-01", maxDate: "2098-12-31" };

function buildTypeOptions(fleetItems: FleetItem[]): SelectOption<FleetItemType | "all">[] {
  const types = FLEET_ITEM_TYPES.filter((type) => fleetItems.some((item) => item.type === type));
  return [
    { value: "all", label: "All craft" },
    ...types.map((type) => ({ value: type, label: FLEET_ITEM_TYPE_LABELS[type].plural })),
  ];
}

interface CalendarHeaderProps {
  view: CalendarView;
  date: string;
  type: FleetItemType | undefined;
  fleetItems: FleetItem[];
  onViewChange: (view: CalendarView) => void;
  onDateChange: (date: string) => void;
  onTodayPress: () => void;
  onTypeChange: (type: FleetItemType | undefined) => void;
}

export function CalendarHeader({
  view,
  date,
  type,
  fleetItems,
  onViewChange,
  onDateChange,
  onTodayPress,
  onTypeChange,
}: CalendarHeaderProps) {
  const navigation = useNavigation();
  const { dateTimePicker } = useServices();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const title = formatPeriodTitle(view, date);
  const typeLabel = type && FLEET_ITEM_TYPE_LABELS[type].plural;

  async function pickDate() {
    const options = { title: "Go to date", value: date, ...DATE_LIMITS };
    const pickedDate = await dateTimePicker.pickDate(options);
    if (pickedDate) onDateChange(pickedDate);
  }

  return (
    <TabHeader
      title={
        <Touchable
          label={`${title}, go to date`}
          style={styles.title}
          onPress={() => void pickDate()}
        >
          <Column style={styles.titleText}>
            <Text
              variant="title"
              color="onHeader"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={title.length <= 12 && styles.shortTitle}
            >
              {title}
            </Text>
            {typeLabel && (
              <Text variant="micro" color="onHeaderMuted" numberOfLines={1}>
                {typeLabel} only
              </Text>
            )}
          </Column>
          <Icon name="chevron-down" size={22} color="onHeader" />
        </Touchable>
      }
      actions={
        <>
          <Button
            variant="header"
            size="small"
            label="Today"
            accessibilityLabel="Go to today"
            onPress={onTodayPress}
          />
          <IconButton
            variant="header"
            icon="filter-variant"
            label={typeLabel ? `Filter by type, ${typeLabel} only` : "Filter by type"}
            hasDot={type !== undefined}
            onPress={() => setIsFilterOpen(true)}
          />
        </>
      }
    >
      <Row>
        <Column flex>
          <SegmentedControl
            onHeader
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={onViewChange}
          />
        </Column>
        <IconButton
          variant="header"
          icon="calendar-remove-outline"
          label="Closures"
          onPress={() => navigation.navigate("Closures", { date })}
        />
      </Row>
      <SelectSheet
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        title="Show"
        options={buildTypeOptions(fleetItems)}
        value={type ?? "all"}
        onSelect={(value) => onTypeChange(value === "all" ? undefined : value)}
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 2,
  },
  titleText: { flexShrink: 1 },
  shortTitle: { fontSize: 24, lineHeight: 28, letterSpacing: -0.4 },
});
