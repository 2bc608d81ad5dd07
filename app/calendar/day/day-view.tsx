import { View } from "react-native";

import { spacing } from "@/constants/theme";
import { useCalendarDayQuery } from "@/hooks/use-calendar";
import { createThemedStyles } from "@/hooks/use-theme";
import { shiftPeriod } from "@/lib/calendar-periods";

import { DateStrip } from "../date-strip";
import { isQueryUnavailable, PeriodState } from "../grid/period-state";
import { PeriodSwipe } from "../period-swipe";
import type { CalendarViewProps } from "../view-props";
import { DayGrid } from "./day-grid";

interface DayViewProps extends CalendarViewProps {
  /** Each increment scrolls back to the day's initial time. */
  resetCount: number;
}

export function DayView(props: DayViewProps) {
  const { date, onDateChange, onSwipe } = props;
  const styles = useStyles();
  const dayQuery = useCalendarDayQuery(date);
  return (
    <>
      <View style={styles.strip}>
        <PeriodSwipe
          testID="date-strip-swipe"
          periodKey={date}
          onSwipe={(direction) => onDateChange(shiftPeriod("week", date, direction))}
        >
          <DateStrip date={date} highlightedDate={date} onSelect={onDateChange} />
        </PeriodSwipe>
      </View>
      {isQueryUnavailable(dayQuery) ? (
        <PeriodSwipe flex testID="day-swipe" periodKey={date} onSwipe={onSwipe}>
          <PeriodState query={dayQuery} />
        </PeriodSwipe>
      ) : (
        <DayGrid {...props} calendarDay={dayQuery.data} onRefresh={dayQuery.refetch} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
