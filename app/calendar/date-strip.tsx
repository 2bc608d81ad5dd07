import { memo } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useToday } from "@/hooks/use-now";
import { createThemedStyles } from "@/hooks/use-theme";
import { getDayOfMonth, getPeriodRange, listDates } from "@/lib/calendar-periods";
import { formatDate } from "@/lib/time";

import { MAX_GRID_FONT_SCALE } from "./layout/metrics";
import { TapTarget } from "./tap-target";

export const WEEKDAY_LABELS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

export function formatDateLabel(date: string, today: string): string {
  return `${formatDate(date, "utc")}${date === today ? ", today" : ""}`;
}

interface DateStripProps {
  /** Any date of the week to show. */
  date: string;
  highlightedDate: string;
  onSelect: (date: string) => void;
}

export const DateStrip = memo(function DateStrip({
  date,
  highlightedDate,
  onSelect,
}: DateStripProps) {
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={styles.strip}>
      {listDates(getPeriodRange("week", date)).map((day, index) => {
        const isHighlighted = day === highlightedDate;
        return (
          <TapTarget
            key={day}
            label={formatDateLabel(day, today)}
            aria-selected={isHighlighted}
            style={styles.day}
            onPress={() => onSelect(day)}
          >
            <Text
              variant="caption"
              color="muted"
              style={styles.weekday}
              maxFontSizeMultiplier={1.1}
            >
              {WEEKDAY_LABELS[index]}
            </Text>
            <View
              style={[
                styles.number,
                day === today && styles.today,
                isHighlighted && styles.highlighted,
              ]}
            >
              <Text
                variant="bodyStrong"
                color={isHighlighted ? "onAccent" : "foreground"}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              >
                {getDayOfMonth(day)}
              </Text>
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  weekday: { fontSize: 12, lineHeight: spacing.lg },
  number: {
    width: 33,
    height: 33,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
  },
  today: { borderWidth: 2, borderColor: colors.accent },
  highlighted: { backgroundColor: colors.accent },
}));
