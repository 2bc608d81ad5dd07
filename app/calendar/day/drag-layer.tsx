import { useQueryClient } from "@tanstack/react-query";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { storeMovedLines } from "@/hooks/use-calendar";
import { useFormatters } from "@/hooks/use-formatters";
import { useBusiness } from "@/hooks/use-session";
import { createThemedStyles } from "@/hooks/use-theme";

import { overlapsOtherBlocks } from "../layout/drag-geometry";
import type { ItemRow } from "../layout/fleet-rows";
import { BLOCK_HEIGHT, BLOCK_INSET, MAX_GRID_FONT_SCALE } from "../layout/metrics";
import { convertXToTime } from "../layout/time-axis";
import { formatShortName } from "./line-text";
import { MoveConfirmation } from "./move-confirmation";
import type { DayLayout } from "./use-day-layout";
import type { Drag, LineDrag } from "./use-line-drag";
import type { TimelineScroll } from "./use-timeline-scroll";

/** Above the row, clear of the finger. */
const TIME_TAG_OFFSET = 40;

interface DragLayerProps {
  date: string;
  drag: Drag;
  lineDrag: LineDrag;
  layout: DayLayout;
  rows: ItemRow[];
  timelineScroll: TimelineScroll;
}

/** The lifted block, the outline of where it would land, and the confirmation after its drop. */
export function DragLayer({ date, drag, lineDrag, layout, rows, timelineScroll }: DragLayerProps) {
  const { scrollX, viewportWidth } = timelineScroll;
  const { source, startX, rowTop, phase } = drag;
  const { translateX, translateY, returnToOrigin, clearDrag } = lineDrag;
  const styles = useStyles();
  const queryClient = useQueryClient();
  const { bufferMinutes } = useBusiness();
  const { formatTimeRange } = useFormatters();
  const liftedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }],
  }));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  const { line, startMs: originMs, endMs: originEndMs } = source.span;
  const fleetItem = rows.find((row) => row.top === rowTop)?.fleetItem;
  const startMs = convertXToTime(layout.axis, startX);
  const span = { startMs, endMs: startMs + originEndMs - originMs };
  const time = formatTimeRange(
    new Date(span.startMs).toISOString(),
    new Date(span.endMs).toISOString(),
  );
  const isBlocked =
    fleetItem !== undefined &&
    overlapsOtherBlocks(layout, line.id, fleetItem.id, span, bufferMinutes);
  const left = source.x + startX - source.startX;
  const frame = { width: source.width, height: BLOCK_HEIGHT };

  return (
    <>
      {phase === "dragging" && (
        <View
          style={[
            styles.outline,
            isBlocked && styles.blockedOutline,
            frame,
            { left, top: rowTop + BLOCK_INSET },
          ]}
        />
      )}
      <Animated.View
        testID="lifted-block"
        style={[
          styles.lifted,
          frame,
          { left: source.x, top: source.rowTop + BLOCK_INSET },
          liftedStyle,
        ]}
      >
        <Text
          variant="micro"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {formatShortName(line.customerName)}
        </Text>
      </Animated.View>
      {phase !== "returning" && (
        <Animated.View
          style={[
            styles.tagRow,
            { width: viewportWidth, top: Math.max(0, rowTop - TIME_TAG_OFFSET) },
            pinnedStyle,
          ]}
        >
          <View style={[styles.tag, isBlocked && styles.blockedTag]}>
            <Text
              aria-live="polite"
              variant="captionStrong"
              color={isBlocked ? "onStatus" : "onAccent"}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            >
              {isBlocked ? `${time} · Not free` : time}
            </Text>
          </View>
        </Animated.View>
      )}
      {phase === "dropped" && fleetItem && (
        <MoveConfirmation
          calendarLine={line}
          fleetItem={fleetItem}
          startMs={startMs}
          onCancel={returnToOrigin}
          onMoved={(booking) => {
            storeMovedLines(queryClient, date, booking);
            clearDrag();
          }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  outline: {
    position: "absolute",
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.badge,
    backgroundColor: colors.accentTint,
  },
  blockedOutline: { borderColor: colors.error, backgroundColor: colors.errorTint },
  lifted: {
    position: "absolute",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  tagRow: { position: "absolute", left: 0, alignItems: "center" },
  tag: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.control,
  },
  blockedTag: { backgroundColor: colors.error },
}));
