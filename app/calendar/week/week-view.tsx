import { useDeferredValue, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";

import { useCalendarWeekQuery, useDayLoadsQuery } from "@/hooks/use-calendar";
import { useNow, useToday } from "@/hooks/use-now";
import { useBusiness } from "@/hooks/use-session";
import { createThemedStyles } from "@/hooks/use-theme";
import type { CalendarWeek } from "@/lib/api/schema";
import { getPeriodRange, listDates } from "@/lib/calendar-periods";

import { FleetGrid, GroupBands } from "../grid/fleet-grid";
import { LaneSkeleton } from "../grid/lane-skeleton";
import { Legend } from "../grid/legend";
import { MountedRows } from "../grid/mounted-rows";
import { PeriodState } from "../grid/period-state";
import { useFleetRows } from "../grid/use-fleet-rows";
import { useGridScroll } from "../grid/use-grid-scroll";
import { buildBusinessDay } from "../layout/business-day";
import { NAME_COLUMN_WIDTH } from "../layout/metrics";
import { getOccupiedSpan } from "../layout/occupancy";
import { buildWeekColumns } from "../layout/week-layout";
import { PeriodSwipe } from "../period-swipe";
import type { CalendarViewProps } from "../view-props";
import { WeekHeader } from "./week-header";
import { WeekLane } from "./week-lane";

export function WeekView(props: CalendarViewProps) {
  const { date, type, onOpenDay, onSwipe } = props;
  const weekQuery = useCalendarWeekQuery(date);
  const loadsQuery = useDayLoadsQuery("week", date, type);
  const dates = useMemo(() => listDates(getPeriodRange("week", date)), [date]);
  return (
    <PeriodSwipe flex testID="week-swipe" periodKey={date} onSwipe={onSwipe}>
      <WeekHeader date={date} dates={dates} loads={loadsQuery.data} onOpenDay={onOpenDay} />
      <PeriodState query={weekQuery}>
        <WeekGrid
          {...props}
          dates={dates}
          week={weekQuery.data}
          onRefresh={() => Promise.all([weekQuery.refetch(), loadsQuery.refetch()])}
        />
      </PeriodState>
    </PeriodSwipe>
  );
}

interface WeekGridProps extends CalendarViewProps {
  dates: string[];
  week: CalendarWeek | undefined;
  onRefresh: () => unknown;
}

function WeekGrid({ date, dates, week, fleetItems, scrollY, onOpenDay, onRefresh }: WeekGridProps) {
  const styles = useStyles();
  const business = useBusiness();
  const today = useToday();
  const nowMs = useDeferredValue(useNow().toMillis());
  const laneWidth = useWindowDimensions().width - NAME_COLUMN_WIDTH;
  const rows = useFleetRows(fleetItems, week?.fleetItems);
  const scroll = useGridScroll(scrollY);

  const days = useMemo(
    () => dates.map((day) => buildBusinessDay(day, business)),
    [dates, business],
  );
  const spansByItem = useMemo(
    () =>
      new Map(
        week?.fleetItems.map(({ fleetItemId, occupancies }) => [
          fleetItemId,
          occupancies.map((occupancy) => getOccupiedSpan(occupancy, nowMs)),
        ]),
      ),
    [week, nowMs],
  );
  const columns = useMemo(
    () => buildWeekColumns(days, [...spansByItem.values()].flat(), laneWidth),
    [days, spansByItem, laneWidth],
  );

  return (
    <FleetGrid
      rows={rows}
      scroll={scroll}
      date={date}
      legend={<Legend view="week" />}
      onRefresh={onRefresh}
    >
      <View style={styles.lanes}>
        {columns.map(({ x, width }, index) => (
          <View
            key={index}
            style={[
              styles.column,
              { left: x, width },
              days[index]?.isOpen === false && styles.closed,
            ]}
          >
            {dates[index] === today && <View style={styles.today} />}
          </View>
        ))}
        <GroupBands rows={rows} />
        <MountedRows
          renderRow={(row) => (
            <WeekLane
              key={row.key}
              row={row}
              dates={dates}
              today={today}
              columns={columns}
              width={laneWidth}
              spans={spansByItem.get(row.key)}
              periods={week?.periods}
              onOpenDay={onOpenDay}
            />
          )}
        />
      </View>
      {!week && <LaneSkeleton />}
    </FleetGrid>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lanes: { flex: 1 },
  column: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  closed: { backgroundColor: colors.background },
  today: { flex: 1, opacity: 0.4, backgroundColor: colors.accentTint },
}));
