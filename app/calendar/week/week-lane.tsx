import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon, Text, type IconName } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import type { UnavailabilityPeriodResponse } from "@/lib/api/schema";
import { CLOSURE_REASONS } from "@/lib/closure-text";
import { formatCount } from "@/lib/text";

import { BLOCK_STATUS_ORDER, BLOCK_STATUSES } from "../block-statuses";
import { HATCH_STYLES } from "../grid/hatch";
import type { ItemRow } from "../layout/fleet-rows";
import { MAX_GRID_FONT_SCALE, NAME_COLUMN_WIDTH, ROW_HEIGHT } from "../layout/metrics";
import { filterPeriodsByFleetItem, toTimeSpan, type OccupiedSpan } from "../layout/occupancy";
import { buildBarPath, buildHatchPath } from "../layout/svg-paths";
import { rangesIntersect, type HorizontalRange } from "../layout/time-axis";
import { findColumnIndex, projectWeekSpan, type WeekColumn } from "../layout/week-layout";
import { TapTarget } from "../tap-target";

const LANE_HEIGHT = ROW_HEIGHT - 1;
const BAR_HEIGHT = 29;
const BAR_TOP = (LANE_HEIGHT - BAR_HEIGHT) / 2;
const MIN_ICON_WIDTH = 28;
const MIN_LABEL_WIDTH = 104;

interface WeekLaneProps {
  row: ItemRow;
  dates: string[];
  today: string;
  columns: WeekColumn[];
  width: number;
  spans: OccupiedSpan[] | undefined;
  periods: UnavailabilityPeriodResponse[] | undefined;
  onOpenDay: (date: string) => void;
}

interface ClosedRange extends HorizontalRange {
  label: string;
  icon: IconName;
}

/** Maintenance has no start time, so it is drawn from today on. */
function listClosedRanges({
  row,
  dates,
  today,
  columns,
  width,
  periods = [],
}: WeekLaneProps): ClosedRange[] {
  const ranges: ClosedRange[] = filterPeriodsByFleetItem(periods, row.fleetItem.id).flatMap(
    (period) => {
      const range = projectWeekSpan(columns, toTimeSpan(period));
      return range ? { ...range, ...CLOSURE_REASONS[period.reason] } : [];
    },
  );
  const firstColumn = columns[dates.findIndex((date) => date >= today)];
  if (row.fleetItem.status !== "maintenance" || !firstColumn) return ranges;
  const { x } = firstColumn;
  const maintenance: ClosedRange = { x, width: width - x, label: "Maintenance", icon: "wrench" };
  return [...ranges.filter((range) => range.x < x), maintenance];
}

/** A week of one fleet item as a single drawing, with one path per status. */
export const WeekLane = memo(function WeekLane(props: WeekLaneProps) {
  const { row, dates, columns, width, spans = [], onOpenDay } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const closedRanges = listClosedRanges(props);
  const bars = spans.flatMap((span) => {
    const range = projectWeekSpan(columns, span);
    return range ? { ...range, status: span.status } : [];
  });
  const hatch = HATCH_STYLES.closure;
  const hatchPath = closedRanges
    .map((range) => buildHatchPath(range, LANE_HEIGHT, hatch.spacing))
    .join("");
  const label = [
    row.fleetItem.name,
    formatCount(bars.length, "rental"),
    ...closedRanges.map((range) => range.label),
  ];

  return (
    <TapTarget
      label={label.join(", ")}
      accessibilityHint="Opens the day view"
      feedback="highlight"
      style={[styles.lane, { top: row.top }]}
      onPress={({ nativeEvent }) => {
        const date = dates[findColumnIndex(columns, nativeEvent.pageX - NAME_COLUMN_WIDTH)];
        if (date) onOpenDay(date);
      }}
    >
      <Svg aria-hidden width={width} height={LANE_HEIGHT}>
        {hatchPath !== "" && (
          <Path d={hatchPath} stroke={colors[hatch.color]} strokeWidth={hatch.strokeWidth} />
        )}
        {BLOCK_STATUS_ORDER.map((status) => {
          const path = bars
            .filter((bar) => bar.status === status)
            .map((bar) => buildBarPath(bar, BAR_TOP, BAR_HEIGHT))
            .join("");
          return (
            path !== "" && (
              <Path
                key={status}
                d={path}
                fill={colors[BLOCK_STATUSES[status].bar]}
                stroke={colors.surface}
                strokeWidth={0.75}
              />
            )
          );
        })}
      </Svg>
      {closedRanges
        .filter(
          (range) =>
            range.width >= MIN_ICON_WIDTH && !bars.some((bar) => rangesIntersect(bar, range)),
        )
        .map((range, index) => (
          <View key={index} style={[styles.closedLabel, { left: range.x, width: range.width }]}>
            <Icon name={range.icon} size={15} />
            {range.width >= MIN_LABEL_WIDTH && (
              <Text
                variant="micro"
                color="muted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              >
                {range.label}
              </Text>
            )}
          </View>
        ))}
    </TapTarget>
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
  closedLabel: {
    position: "absolute",
    top: 0,
    bottom: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
}));
