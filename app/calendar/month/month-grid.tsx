import { memo, useMemo } from "react";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useToday } from "@/hooks/use-now";
import { createThemedStyles } from "@/hooks/use-theme";
import type { DayLoad } from "@/lib/api/schema";
import { getDayOfMonth } from "@/lib/calendar-periods";

import { formatDateLabel, WEEKDAY_LABELS } from "../date-strip";
import { MAX_GRID_FONT_SCALE } from "../layout/metrics";
import { buildMonthWeeks, getHeatOpacity } from "../layout/month-layout";
import { formatLoad } from "../load-text";
import { TapTarget } from "../tap-target";

interface MonthGridProps {
  selectedDate: string;
  loads: DayLoad[] | undefined;
  onSelect: (date: string) => void;
  onOpenDay: (date: string) => void;
}

export function MonthGrid({ selectedDate, loads = [], onSelect, onOpenDay }: MonthGridProps) {
  const styles = useStyles();
  const today = useToday();
  const weeks = useMemo(() => buildMonthWeeks(selectedDate), [selectedDate]);
  const maxBookedPct = Math.max(0, ...loads.map((load) => (load.isClosed ? 0 : load.bookedPct)));
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_LABELS.map((label) => (
          <Text
            key={label}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {label}
          </Text>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, weekdayIndex) =>
            date ? (
              <DayCell
                key={weekdayIndex}
                date={date}
                today={today}
                load={loads[getDayOfMonth(date) - 1]}
                maxBookedPct={maxBookedPct}
                isSelected={date === selectedDate}
                onPress={date === selectedDate ? onOpenDay : onSelect}
              />
            ) : (
              <View key={weekdayIndex} style={styles.weekday} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps {
  date: string;
  today: string;
  load: DayLoad | undefined;
  maxBookedPct: number;
  isSelected: boolean;
  onPress: (date: string) => void;
}

const DayCell = memo(function DayCell({
  date,
  today,
  load,
  maxBookedPct,
  isSelected,
  onPress,
}: DayCellProps) {
  const styles = useStyles();
  const color = isSelected ? "onAccent" : "foreground";
  const hasHeat = load !== undefined && !load.isClosed && !isSelected;
  const label = [
    formatDateLabel(date, today),
    load && formatLoad(load),
    load?.hasPeriod && "has a closure",
  ];
  return (
    <TapTarget
      label={label.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      style={[styles.cell, !hasHeat && styles.plain, isSelected && styles.selected]}
      onPress={() => onPress(date)}
    >
      {hasHeat && (
        <View style={[styles.heat, { opacity: getHeatOpacity(load.bookedPct, maxBookedPct) }]} />
      )}
      {date === today && <View style={styles.today} />}
      <Text
        variant="bodyStrong"
        color={load?.isClosed && !isSelected ? "muted" : color}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.number}
      >
        {getDayOfMonth(date)}
      </Text>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.count}
      >
        {load && (load.bookingCount || (load.isClosed ? "Closed" : "–"))}
      </Text>
      {load?.hasPeriod && (
        <View style={styles.closureMark}>
          <Icon name="cancel" size={10} color={color} />
        </View>
      )}
    </TapTarget>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  week: { flexDirection: "row", gap: spacing.xs },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
  },
  plain: { backgroundColor: colors.background },
  selected: { backgroundColor: colors.accent },
  heat: { position: "absolute", inset: 0, borderRadius: radii.input, backgroundColor: colors.info },
  today: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.input,
  },
  number: { lineHeight: 19 },
  count: { height: 15, fontSize: 11, lineHeight: 15 },
  closureMark: { position: "absolute", top: 3, right: 3 },
}));
