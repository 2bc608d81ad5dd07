import { memo } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/hooks/use-theme";

import type { BusinessDay } from "../layout/business-day";
import type { TimeSpan } from "../layout/occupancy";
import { listClosedRanges, type HourTick } from "../layout/time-axis";

interface TimelineBackgroundProps {
  axis: TimeSpan;
  day: BusinessDay;
  ticks: HourTick[];
}

/** The hour lines and the shading outside opening hours, drawn once behind all the lanes. */
export const TimelineBackground = memo(function TimelineBackground({
  axis,
  day,
  ticks,
}: TimelineBackgroundProps) {
  const styles = useStyles();
  return (
    <>
      {listClosedRanges(axis, day).map(({ x, width }) => (
        <View key={x} style={[styles.closedHours, { left: x, width }]} />
      ))}
      {ticks.slice(1).map(({ x }) => (
        <View key={x} style={[styles.hourLine, { left: x - 1 }]} />
      ))}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  closedHours: { position: "absolute", top: 0, bottom: 0, backgroundColor: colors.background },
  hourLine: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
}));
