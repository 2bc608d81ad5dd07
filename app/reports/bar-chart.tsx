import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";
import { playHaptic } from "@/lib/haptics";

import { buildBarPath, calculateGridValues, formatAxisValue, type ChartBar } from "./chart-layout";

export const CHART_HEIGHT = 168;
const PLOT_TOP = 8;
const BASELINE = CHART_HEIGHT - 24;
const VALUE_AXIS_WIDTH = 42;
const AXIS_LABEL_WIDTH = 56;
const MAX_BAR_WIDTH = 30;
const MIN_BAR_HEIGHT = 3;

interface BarChartProps {
  bars: ChartBar[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** Tap a bar, or slide across the chart, to select it. Tap it again to clear the selection. */
export function BarChart({ bars, selectedIndex, onSelect }: BarChartProps) {
  const { colors } = useTheme();
  const { currencySymbol, formatMoney } = useFormatters();
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(width - VALUE_AXIS_WIDTH, 0);
  const slotWidth = plotWidth / bars.length;
  const barWidth = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
  const gridValues = calculateGridValues(Math.max(...bars.map((bar) => bar.value)));
  const scale = (BASELINE - PLOT_TOP) / Math.max(...gridValues);
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];
  const axisPrefix = currencySymbol.length === 1 ? currencySymbol : "";

  function selectBar(index: number) {
    const boundedIndex = Math.min(Math.max(index, 0), bars.length - 1);
    if (boundedIndex === selectedIndex) return;
    playHaptic("selection");
    onSelect(boundedIndex);
  }

  // A vertical drag fails both gestures, so the screen scrolls without selecting a bar.
  const slide = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => selectBar(Math.floor(x / slotWidth)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => {
      const index = Math.floor(x / slotWidth);
      if (index === selectedIndex || index >= bars.length) onSelect(null);
      else selectBar(index);
    });

  return (
    <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS derives no adjustable trait from `role="slider"`, so VoiceOver could not step.
        accessibilityRole="adjustable"
        aria-label="Payments chart"
        aria-valuemin={0}
        aria-valuemax={bars.length}
        aria-valuenow={selectedIndex === null ? 0 : selectedIndex + 1}
        aria-valuetext={
          selectedBar
            ? `${selectedBar.title}: ${formatMoney(selectedBar.bucket.receivedAmount)}`
            : "Whole period"
        }
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectBar((selectedIndex ?? -1) + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden style={styles.drawing}>
          <Svg width={plotWidth} height={CHART_HEIGHT}>
            <Defs>
              <LinearGradient id="bar" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors.primary} />
                <Stop offset="1" stopColor={colors.primary} stopOpacity={0.72} />
              </LinearGradient>
            </Defs>
            {selectedIndex !== null && (
              <Rect
                x={selectedIndex * slotWidth}
                width={slotWidth}
                height={BASELINE}
                rx={Math.min(6, slotWidth / 2)}
                fill={colors.primaryTint}
              />
            )}
            {gridValues.map((value) => (
              <Line
                key={value}
                x2={plotWidth}
                y1={BASELINE - value * scale}
                y2={BASELINE - value * scale}
                stroke={value === 0 ? colors.track : colors.border}
                strokeDasharray={value === 0 ? undefined : [3, 4]}
              />
            ))}
            {bars.map(({ bucket, value }, index) =>
              value > 0 ? (
                <Path
                  key={bucket.startsAt}
                  d={buildBarPath(
                    (index + 0.5) * slotWidth - barWidth / 2,
                    barWidth,
                    Math.max(value * scale, MIN_BAR_HEIGHT),
                    BASELINE,
                  )}
                  fill={index === selectedIndex ? colors.accent : "url(#bar)"}
                />
              ) : null,
            )}
          </Svg>
          {gridValues.map((value) => (
            <Text
              key={value}
              color="muted"
              align="right"
              allowFontScaling={false}
              style={[styles.axisLabel, { right: 0, top: BASELINE - value * scale - 8 }]}
            >
              {axisPrefix + formatAxisValue(value)}
            </Text>
          ))}
          {bars.map(({ bucket, axisLabel }, index) =>
            axisLabel && width > 0 ? (
              <Text
                key={bucket.startsAt}
                color="muted"
                align="center"
                allowFontScaling={false}
                style={[
                  styles.axisLabel,
                  {
                    bottom: 0,
                    left: Math.max((index + 0.5) * slotWidth, 14) - AXIS_LABEL_WIDTH / 2,
                  },
                ]}
              >
                {axisLabel}
              </Text>
            ) : null,
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  drawing: { flex: 1, pointerEvents: "none" },
  axisLabel: { position: "absolute", width: AXIS_LABEL_WIDTH, fontSize: 12, lineHeight: 16 },
});
