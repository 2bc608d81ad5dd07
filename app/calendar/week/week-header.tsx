import { View } from "react-native";

import { Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useToday } from "@/hooks/use-now";
import { createThemedStyles } from "@/hooks/use-theme";
import type { DayLoad } from "@/lib/api/schema";

import { DateStrip } from "../date-strip";
import { MAX_GRID_FONT_SCALE, NAME_COLUMN_WIDTH, RULER_HEIGHT } from "../layout/metrics";
import { formatLoad } from "../load-text";

interface WeekHeaderProps {
  date: string;
  dates: string[];
  loads: DayLoad[] | undefined;
  onOpenDay: (date: string) => void;
}

export function WeekHeader({ date, dates, loads, onOpenDay }: WeekHeaderProps) {
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={styles.header}>
      <View style={styles.dates}>
        <DateStrip date={date} highlightedDate={today} onSelect={onOpenDay} />
      </View>
      <View style={styles.loads}>
        <View style={[styles.cell, styles.title]}>
          <Text variant="micro" color="muted" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            Booked
          </Text>
        </View>
        {dates.map((day, index) => {
          const load = loads?.[index];
          const hasFigure = load && !(load.isClosed && load.bookingCount === 0);
          return (
            <View key={day} style={[styles.cell, styles.load]}>
              <Text
                aria-label={load && formatLoad(load)}
                variant={day === today ? "micro" : "caption"}
                color={day === today ? "foreground" : "muted"}
                maxFontSizeMultiplier={1}
                style={styles.figure}
              >
                {hasFigure ? `${load.bookedPct}%` : "–"}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  dates: { paddingLeft: NAME_COLUMN_WIDTH },
  loads: {
    height: RULER_HEIGHT,
    flexDirection: "row",
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  cell: { justifyContent: "center", borderRightWidth: 1, borderColor: colors.border },
  title: { width: NAME_COLUMN_WIDTH, paddingLeft: spacing.sm },
  load: { flex: 1, alignItems: "center" },
  figure: { fontSize: 12, letterSpacing: -0.2 },
}));
