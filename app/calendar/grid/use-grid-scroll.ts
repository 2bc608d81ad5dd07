import { startTransition, useLayoutEffect, useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import type Animated from "react-native-reanimated";
import { useAnimatedRef, type SharedValue } from "react-native-reanimated";

/** A lower bound for the header, date strip and tab bar, used until the first layout. */
const SURROUNDING_HEIGHT = 270;

export type GridScroll = ReturnType<typeof useGridScroll>;

/** The grid's vertical scroll view, which opens at the offset in `scrollY`. */
export function useGridScroll(scrollY: SharedValue<number>) {
  const estimatedHeight = useWindowDimensions().height - SURROUNDING_HEIGHT;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [contentOffset] = useState(() => ({ x: 0, y: scrollY.get() }));
  const [measuredHeight, setMeasuredHeight] = useState<number>();

  useLayoutEffect(() => {
    if (contentOffset.y > 0) scrollRef.current?.scrollTo({ ...contentOffset, animated: false });
  }, [contentOffset, scrollRef]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab can report an empty layout.
    if (layout.height > 0) startTransition(() => setMeasuredHeight(layout.height));
  }

  return {
    scrollRef,
    scrollY,
    contentOffset,
    viewportHeight: measuredHeight ?? estimatedHeight,
    onLayout,
  };
}
