import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import type { HorizontalRange } from "../layout/time-axis";

const MIN_VISIBLE_WIDTH = 64;

interface StickyLabelProps {
  range: HorizontalRange;
  scrollX: SharedValue<number>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the label of a long block on screen while the block's start is scrolled out of view. */
export function StickyLabel({ range: { x, width }, scrollX, style, children }: StickyLabelProps) {
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.max(0, Math.min(scrollX.get() - x, width - MIN_VISIBLE_WIDTH)) },
    ],
  }));
  return <Animated.View style={[style, stickyStyle]}>{children}</Animated.View>;
}
