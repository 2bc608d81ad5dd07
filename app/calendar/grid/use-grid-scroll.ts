import { startTransition, useCallback, useEffect, useLayoutEffect, useMemo, useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import type Animated from "react-native-reanimated";
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { selectVisibleRows, type FleetRow } from "../layout/fleet-rows";
import { ROW_HEIGHT } from "../layout/metrics";

const WINDOW_STEP = 2 * ROW_HEIGHT;
const OVERSCAN = 7 * ROW_HEIGHT;
/** A lower bound for the header, date strip and tab bar, used until the first layout. */
const SURROUNDING_HEIGHT = 260;

export type GridScroll = ReturnType<typeof useGridScroll>;

/**
 * Tracks the grid's vertical scroll view and selects the rows to mount. Rows outside the viewport
 * mount in transitions, so they delay neither the first paint nor a scroll frame.
 */
export function useGridScroll(rows: FleetRow[], scrollY: SharedValue<number>) {
  const window = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [initialOffset] = useState(() => ({ x: 0, y: scrollY.get() }));
  const [windowTop, setWindowTop] = useState(initialOffset.y);
  const [overscan, setOverscan] = useState(0);
  const [measuredHeight, setMeasuredHeight] = useState<number>();
  const height = measuredHeight ?? window.height - SURROUNDING_HEIGHT;

  useLayoutEffect(() => {
    if (initialOffset.y > 0) scrollRef.current?.scrollTo({ ...initialOffset, animated: false });
  }, [initialOffset, scrollRef]);
  useEffect(() => startTransition(() => setOverscan(OVERSCAN)), []);

  const moveWindow = useCallback((top: number) => startTransition(() => setWindowTop(top)), []);
  const reportedTop = useSharedValue(initialOffset.y);
  const onScroll = useAnimatedScrollHandler(({ contentOffset: { y } }) => {
    scrollY.set(y);
    const top = Math.round(y / WINDOW_STEP) * WINDOW_STEP;
    if (top === reportedTop.get()) return;
    reportedTop.set(top);
    scheduleOnRN(moveWindow, top);
  });

  const visibleRows = useMemo(
    () => selectVisibleRows(rows, windowTop, height, overscan),
    [rows, windowTop, height, overscan],
  );

  return {
    visibleRows,
    scrollRef,
    viewportHeight: height,
    scrollViewProps: {
      contentOffset: initialOffset,
      onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        // A hidden tab can report an empty layout.
        if (layout.height > 0) startTransition(() => setMeasuredHeight(layout.height));
      },
      onScroll,
    },
  };
}
