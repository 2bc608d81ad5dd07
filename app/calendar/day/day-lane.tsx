import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { useFormatters } from "@/hooks/use-formatters";
import { useBusiness } from "@/hooks/use-session";
import { createThemedStyles } from "@/hooks/use-theme";
import type { UnavailabilityPeriodResponse } from "@/lib/api/schema";
import { CLOSURE_REASONS, formatClosureRange } from "@/lib/closure-text";

import { Hatch } from "../grid/hatch";
import { addTurnaround, EMPTY_LANE, getSlotStart, type LaneLayout } from "../layout/day-layout";
import type { ItemRow } from "../layout/fleet-rows";
import { BLOCK_HEIGHT, BLOCK_INSET, NAME_COLUMN_WIDTH, ROW_HEIGHT } from "../layout/metrics";
import { filterPeriodsByFleetItem, toTimeSpan, type TimeSpan } from "../layout/occupancy";
import {
  convertXToTime,
  getAxisWidth,
  projectSpan,
  rangesIntersect,
  type HorizontalRange,
} from "../layout/time-axis";
import { TapTarget } from "../tap-target";
import { ClosedBlock } from "./closed-block";
import { LineBlock } from "./line-block";

export interface LaneActions {
  openBooking: (bookingId: string) => void;
  openClosure: (closureId: string) => void;
  openFleetItem: (fleetItemId: string) => void;
  startBooking: (fleetItemId: string, startMs: number) => void;
}

interface DayLaneProps {
  row: ItemRow;
  axis: TimeSpan;
  layout: LaneLayout | undefined;
  periods: UnavailabilityPeriodResponse[];
  /** Maintenance has no start time, so it is not drawn on past days. */
  isPastDay: boolean;
  liftedLineId: string | undefined;
  /** Limits the blocks to those in this range. */
  renderedRange: HorizontalRange | undefined;
  scrollX: SharedValue<number>;
  actions: LaneActions;
}

export const DayLane = memo(function DayLane({
  row: { fleetItem, top },
  axis,
  layout = EMPTY_LANE,
  periods,
  isPastDay,
  liftedLineId,
  renderedRange,
  scrollX,
  actions,
}: DayLaneProps) {
  const styles = useStyles();
  const formatters = useFormatters();
  const { bufferMinutes, timeZone } = useBusiness();
  const isInMaintenance = fleetItem.status === "maintenance" && !isPastDay;
  const itemPeriods = isInMaintenance ? [] : filterPeriodsByFleetItem(periods, fleetItem.id);

  const isRendered = (range: HorizontalRange) =>
    !renderedRange || rangesIntersect(range, renderedRange);

  function startBookingAt(pageX: number) {
    const tappedMs = convertXToTime(axis, scrollX.get() + Math.max(0, pageX - NAME_COLUMN_WIDTH));
    const blockedSpans = [
      ...layout.blocks.map((block) => addTurnaround(block, bufferMinutes)),
      ...itemPeriods.map(toTimeSpan),
    ];
    actions.startBooking(fleetItem.id, getSlotStart(axis, tappedMs, blockedSpans));
  }

  return (
    <View style={[styles.lane, { top }]}>
      {fleetItem.status === "active" && (
        <TapTarget
          label={`Book ${fleetItem.name}`}
          feedback="highlight"
          style={StyleSheet.absoluteFill}
          // A press from the keyboard has no position.
          onPress={({ nativeEvent }) => startBookingAt(nativeEvent.pageX || 0)}
        />
      )}
      {isInMaintenance && (
        <ClosedBlock
          range={{ x: 0, width: getAxisWidth(axis) }}
          text="Maintenance"
          icon="wrench"
          label={`${fleetItem.name}, in maintenance`}
          scrollX={scrollX}
          onPress={() => actions.openFleetItem(fleetItem.id)}
        />
      )}
      {itemPeriods.map((period) => {
        const range = projectSpan(axis, toTimeSpan(period));
        const { label, icon } = CLOSURE_REASONS[period.reason];
        return (
          range && (
            <ClosedBlock
              key={period.id}
              range={range}
              text={label}
              icon={icon}
              label={`${fleetItem.name}, closed: ${label}, ${formatClosureRange(period, timeZone)}`}
              scrollX={scrollX}
              onPress={() => actions.openClosure(period.id)}
            />
          )
        );
      })}
      {layout.turnarounds.filter(isRendered).map(({ x, width }) => (
        <Hatch
          key={x}
          variant="turnaround"
          x={x}
          y={BLOCK_INSET + 2}
          width={width}
          height={BLOCK_HEIGHT - 4}
        />
      ))}
      {layout.blocks.filter(isRendered).map((block) => (
        <LineBlock
          key={block.line.id}
          block={block}
          fleetItemName={fleetItem.name}
          isLifted={block.line.id === liftedLineId}
          scrollX={scrollX}
          formatters={formatters}
          onOpenBooking={actions.openBooking}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  lane: {
    position: "absolute",
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
