import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { useBusiness } from "@/hooks/use-session";
import { createThemedStyles } from "@/hooks/use-theme";
import type { CalendarDay } from "@/lib/api/schema";

import { FleetGrid, GroupBands } from "../grid/fleet-grid";
import { LaneSkeleton } from "../grid/lane-skeleton";
import { Legend } from "../grid/legend";
import { MountedRows } from "../grid/mounted-rows";
import { useFleetRows } from "../grid/use-fleet-rows";
import { useGridScroll } from "../grid/use-grid-scroll";
import { listDragSources } from "../layout/drag-geometry";
import { getRowsHeight } from "../layout/fleet-rows";
import { convertTimeToX, getAxisWidth, listHourTicks } from "../layout/time-axis";
import { PeriodSwipe } from "../period-swipe";
import type { CalendarViewProps } from "../view-props";
import { DayLane, type LaneActions } from "./day-lane";
import { DragLayer } from "./drag-layer";
import { HourRuler } from "./hour-ruler";
import { TimelineBackground } from "./timeline-background";
import { useDayLayout } from "./use-day-layout";
import { useLineDrag } from "./use-line-drag";
import { useTimelineScroll } from "./use-timeline-scroll";

const NOW_LINE_WIDTH = 2;

interface DayGridProps extends CalendarViewProps {
  /** Undefined while it loads. */
  calendarDay: CalendarDay | undefined;
  resetCount: number;
  onRefresh: () => unknown;
}

function useLaneActions(): LaneActions {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openBooking: (bookingId) => navigation.navigate("BookingDetail", { bookingId }),
      openClosure: (closureId) => navigation.navigate("ClosureDetail", { closureId }),
      openFleetItem: (fleetItemId) => navigation.navigate("FleetItemForm", { fleetItemId }),
      startBooking: (fleetItemId, startMs) =>
        navigation.navigate("BookingForm", {
          fleetItemId,
          startsAt: new Date(startMs).toISOString(),
        }),
    }),
    [navigation],
  );
}

/** A horizontal scroll view of lanes inside the vertical one, so both scroll natively. */
export function DayGrid({
  date,
  calendarDay,
  fleetItems,
  scrollY,
  resetCount,
  onSwipe,
  onRefresh,
}: DayGridProps) {
  const styles = useStyles();
  const { timeZone } = useBusiness();
  const actions = useLaneActions();
  const layout = useDayLayout(date, calendarDay);
  const { axis, day, lanes, periods, nowMs } = layout;
  const rows = useFleetRows(fleetItems, calendarDay?.lines);
  const gridScroll = useGridScroll(scrollY);
  const timelineScroll = useTimelineScroll(layout, [date, resetCount, !calendarDay].join());
  const { scrollRef, scrollX, contentOffset, onScroll, canSwipe, renderedRange } = timelineScroll;
  const scrollGesture = useMemo(() => Gesture.Native(), []);

  const ticks = useMemo(() => listHourTicks(axis, timeZone), [axis, timeZone]);
  const axisWidth = getAxisWidth(axis);
  const rowsHeight = getRowsHeight(rows);
  const nowX = day.startMs <= nowMs && nowMs < day.endMs ? convertTimeToX(axis, nowMs) : null;
  const nowLineStyle = nowX !== null && [styles.nowLine, { left: nowX - NOW_LINE_WIDTH / 2 }];

  const itemRows = useMemo(() => rows.filter((row) => row.kind === "item"), [rows]);
  const sources = useMemo(() => listDragSources(itemRows, lanes, axis), [itemRows, lanes, axis]);
  const rowTops = useMemo(
    () => itemRows.filter((row) => row.fleetItem.status === "active").map((row) => row.top),
    [itemRows],
  );
  const lineDrag = useLineDrag({
    sources,
    rowTops,
    axisWidth,
    rowsHeight,
    timelineScroll,
    gridScroll,
  });
  const { drag } = lineDrag;
  const liftedLine = drag?.source.span.line;

  return (
    <PeriodSwipe
      flex
      testID="day-swipe"
      periodKey={date}
      onSwipe={onSwipe}
      canSwipe={canSwipe}
      scrollGesture={scrollGesture}
    >
      <HourRuler ticks={ticks} nowX={nowX} scrollX={scrollX} />
      <FleetGrid
        rows={rows}
        scroll={gridScroll}
        date={date}
        legend={<Legend view="day" />}
        onRefresh={onRefresh}
      >
        <GestureDetector gesture={scrollGesture} touchAction="manipulation">
          <Animated.ScrollView
            ref={scrollRef}
            testID="timeline"
            horizontal
            bounces={false}
            overScrollMode="never"
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            contentOffset={contentOffset}
            onScroll={onScroll}
          >
            <GestureDetector gesture={lineDrag.gesture} touchAction="manipulation">
              <View
                collapsable={false}
                style={[styles.lanes, { width: axisWidth, height: rowsHeight }]}
              >
                <TimelineBackground axis={axis} day={day} ticks={ticks} />
                <GroupBands rows={rows} />
                {nowLineStyle && <View testID="now-line" style={nowLineStyle} />}
                <MountedRows
                  renderRow={(row) => (
                    <DayLane
                      key={row.key}
                      row={row}
                      axis={axis}
                      layout={lanes.get(row.key)}
                      periods={periods}
                      isPastDay={day.endMs <= nowMs}
                      liftedLineId={liftedLine?.fleetItemId === row.key ? liftedLine.id : undefined}
                      scrollX={scrollX}
                      actions={actions}
                      renderedRange={renderedRange}
                    />
                  )}
                />
                {nowLineStyle && <View style={[nowLineStyle, styles.nowLineOverBlocks]} />}
                {drag && (
                  <DragLayer
                    date={date}
                    drag={drag}
                    lineDrag={lineDrag}
                    layout={layout}
                    rows={itemRows}
                    timelineScroll={timelineScroll}
                  />
                )}
              </View>
            </GestureDetector>
          </Animated.ScrollView>
        </GestureDetector>
        {!calendarDay && <LaneSkeleton />}
      </FleetGrid>
    </PeriodSwipe>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lanes: { overflow: "hidden" },
  nowLine: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: NOW_LINE_WIDTH,
    backgroundColor: colors.error,
    pointerEvents: "none",
  },
  // Faint where it crosses a block, so that the name stays readable.
  nowLineOverBlocks: { opacity: 0.3 },
}));
