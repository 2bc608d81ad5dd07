import { useCallback, useDeferredValue, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import type Animated from "react-native-reanimated";
import { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";

import type { PeriodDirection } from "@/lib/calendar-periods";

import { NAME_COLUMN_WIDTH } from "../layout/metrics";
import { convertTimeToX, getAxisWidth, getInitialScrollX } from "../layout/time-axis";
import type { DayLayout } from "./use-day-layout";

export type TimelineScroll = ReturnType<typeof useTimelineScroll>;

/** The horizontal scroll view of the day. A new `resetKey` scrolls to the day's initial time. */
export function useTimelineScroll({ axis, day, spans, nowMs }: DayLayout, resetKey: string) {
  const viewportWidth = useWindowDimensions().width - NAME_COLUMN_WIDTH;
  const maxScrollX = Math.max(0, getAxisWidth(axis) - viewportWidth);
  const initialX = getInitialScrollX(axis, day, spans, nowMs, viewportWidth);
  const [contentOffset] = useState({ x: initialX, y: 0 });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(initialX);
  const onScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const previousRef = useRef<{ resetKey: string; startMs: number }>(null);

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { resetKey, startMs: axis.startMs };
    const isSameView = previous?.resetKey === resetKey;
    if (isSameView && previous.startMs === axis.startMs) return;
    // When an early booking extends the axis, the hours on screen stay where they are.
    const x = isSameView
      ? Math.max(0, scrollX.get() + convertTimeToX(axis, previous.startMs))
      : initialX;
    scrollX.set(x);
    scrollRef.current?.scrollTo({ x, animated: false });
  }, [axis, initialX, resetKey, scrollRef, scrollX]);

  // The first paint of a day has only the blocks in view. The others follow in a deferred render.
  const isFirstPaint = useDeferredValue(resetKey, "") !== resetKey;
  const renderedRange = useMemo(
    () => (isFirstPaint ? { x: initialX, width: viewportWidth } : undefined),
    [initialX, isFirstPaint, viewportWidth],
  );

  /** A swipe changes the day from the names, or from an end of the timeline. */
  const canSwipe = useCallback(
    (direction: PeriodDirection, x: number) => {
      "worklet";
      if (x < NAME_COLUMN_WIDTH) return true;
      return direction === 1 ? scrollX.get() >= maxScrollX - 1 : scrollX.get() <= 1;
    },
    [maxScrollX, scrollX],
  );

  return {
    scrollRef,
    scrollX,
    maxScrollX,
    viewportWidth,
    contentOffset,
    onScroll,
    canSwipe,
    renderedRange,
  };
}
