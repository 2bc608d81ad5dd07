import { memo, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { Icon, Text, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import {
  HOUR_WIDTH,
  MAX_GRID_FONT_SCALE,
  NAME_COLUMN_WIDTH,
  RULER_HEIGHT,
} from "../layout/metrics";
import type { HourTick } from "../layout/time-axis";
import { LegendSheet } from "./legend-sheet";

const NOW_DOT_SIZE = 8;

interface HourRulerProps {
  ticks: HourTick[];
  nowX: number | null;
  scrollX: SharedValue<number>;
}

/** Pinned above the grid. It follows the timeline's offset on the UI thread. */
export const HourRuler = memo(function HourRuler({ ticks, nowX, scrollX }: HourRulerProps) {
  const styles = useStyles();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const hoursStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={styles.ruler}>
      <Touchable
        label="Legend"
        hitSlop={spacing.sm}
        style={styles.corner}
        onPress={() => setIsLegendOpen(true)}
      >
        <Icon name="information-outline" size={15} color="info" />
        <Text variant="micro" color="info" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          Legend
        </Text>
      </Touchable>
      <View aria-hidden style={styles.viewport}>
        <Animated.View style={[styles.hours, { width: ticks.length * HOUR_WIDTH }, hoursStyle]}>
          {ticks.map(({ x, label }) => (
            <Text
              key={x}
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.hour}
            >
              {label}
            </Text>
          ))}
          {nowX !== null && <View style={[styles.nowDot, { left: nowX - NOW_DOT_SIZE / 2 }]} />}
        </Animated.View>
      </View>
      <LegendSheet isOpen={isLegendOpen} onClose={() => setIsLegendOpen(false)} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  ruler: {
    height: RULER_HEIGHT,
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  corner: {
    width: NAME_COLUMN_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  viewport: { flex: 1, overflow: "hidden" },
  hours: { flex: 1, flexDirection: "row", alignItems: "center" },
  hour: { width: HOUR_WIDTH, paddingLeft: spacing.xs, fontSize: 12 },
  nowDot: {
    position: "absolute",
    bottom: -1,
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.error,
  },
}));
