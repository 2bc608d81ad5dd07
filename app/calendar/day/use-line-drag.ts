import { useCallback, useEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { scrollTo, useFrameCallback, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { dismissToast } from "@/components/ui";
import { playHaptic } from "@/lib/haptics";

import type { GridScroll } from "../grid/use-grid-scroll";
import {
  findDragSource,
  findNearestRowTop,
  getEdgeScrollSpeed,
  snapStartX,
  type DragSource,
} from "../layout/drag-geometry";
import type { TimelineScroll } from "./use-timeline-scroll";

export const LONG_PRESS_MS = 350;
const SNAP_TIMING = { duration: 120 };
const RETURN_TIMING = { duration: 240 };

/** A lifted block and the snapped position under it. */
export interface Drag {
  source: DragSource;
  startX: number;
  rowTop: number;
  phase: "dragging" | "dropped" | "returning";
}

interface Point {
  x: number;
  y: number;
}

/** The state of the gesture, which lives on the UI thread. */
interface Pointer {
  source: DragSource;
  /** At the lift: the finger on screen, the finger in the viewport, and the scroll offsets. */
  screenOrigin: Point;
  viewportOrigin: Point;
  scrollOrigin: Point;
  /** How far the finger has moved on screen. */
  offset: Point;
  startX: number;
  rowTop: number;
}

interface LineDragOptions {
  sources: DragSource[];
  /** The rows that accept a drop. */
  rowTops: number[];
  axisWidth: number;
  rowsHeight: number;
  timelineScroll: TimelineScroll;
  gridScroll: GridScroll;
}

export type LineDrag = ReturnType<typeof useLineDrag>;

/** Long-press and drag. React renders only when the snapped position changes. */
export function useLineDrag(options: LineDragOptions) {
  const { sources, rowTops, axisWidth, rowsHeight } = options;
  const { scrollRef: timelineRef, scrollX, maxScrollX, viewportWidth } = options.timelineScroll;
  const { scrollRef: gridRef, scrollY, viewportHeight } = options.gridScroll;
  const [drag, setDrag] = useState<Drag | null>(null);
  const pointer = useSharedValue<Pointer | null>(null);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const showDrag = useCallback((nextDrag: Drag, haptic: "impact" | "selection") => {
    dismissToast();
    playHaptic(haptic);
    setDrag(nextDrag);
  }, []);

  const followPointer = useCallback(
    (current: Pointer) => {
      "worklet";
      const { source, offset, scrollOrigin } = current;
      const x = offset.x + scrollX.get() - scrollOrigin.x;
      const y = offset.y + scrollY.get() - scrollOrigin.y;
      translateX.set(x);
      translateY.set(y);
      const startX = snapStartX(source.startX, x, axisWidth);
      const rowTop = findNearestRowTop([source.rowTop, ...rowTops], source.rowTop + y);
      pointer.set({ ...current, startX, rowTop });
      if (startX === current.startX && rowTop === current.rowTop) return;
      scheduleOnRN(showDrag, { source, startX, rowTop, phase: "dragging" }, "selection");
    },
    [axisWidth, pointer, rowTops, scrollX, scrollY, showDrag, translateX, translateY],
  );

  const edgeScroller = useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }) => {
        "worklet";
        const current = pointer.get();
        if (!current || !timeSincePreviousFrame) return;
        const { viewportOrigin: origin, offset } = current;
        const speedX = getEdgeScrollSpeed(origin.x + offset.x, offset.x, viewportWidth);
        const speedY = getEdgeScrollSpeed(origin.y + offset.y, offset.y, viewportHeight);
        if (speedX !== 0) {
          const x = Math.min(scrollX.get() + speedX * timeSincePreviousFrame, maxScrollX);
          scrollTo(timelineRef, Math.max(x, 0), 0, false);
        }
        if (speedY !== 0) {
          const maxY = Math.max(rowsHeight - viewportHeight, scrollY.get());
          const y = Math.min(scrollY.get() + speedY * timeSincePreviousFrame, maxY);
          scrollTo(gridRef, 0, Math.max(y, 0), false);
        }
        followPointer(current);
      },
      [
        followPointer,
        gridRef,
        maxScrollX,
        pointer,
        rowsHeight,
        scrollX,
        scrollY,
        timelineRef,
        viewportHeight,
        viewportWidth,
      ],
    ),
    false,
  );
  const phase = drag?.phase;
  useEffect(() => edgeScroller.setActive(phase === "dragging"), [edgeScroller, phase]);

  useEffect(() => {
    if (phase !== "returning") return undefined;
    translateX.set(withTiming(0, RETURN_TIMING));
    translateY.set(withTiming(0, RETURN_TIMING));
    const timer = setTimeout(() => setDrag(null), RETURN_TIMING.duration);
    return () => clearTimeout(timer);
  }, [phase, translateX, translateY]);

  const isIdle = phase === undefined;
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("line-drag")
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onTouchesDown(({ allTouches }, stateManager) => {
          const touch = allTouches[0];
          if (pointer.get()) return;
          if (!isIdle || !touch || !findDragSource(sources, touch.x, touch.y)) stateManager.fail();
        })
        .onStart(({ x, y, absoluteX, absoluteY }) => {
          const source = findDragSource(sources, x, y);
          if (!source) return;
          const { startX, rowTop } = source;
          translateX.set(0);
          translateY.set(0);
          pointer.set({
            source,
            screenOrigin: { x: absoluteX, y: absoluteY },
            viewportOrigin: { x: x - scrollX.get(), y: y - scrollY.get() },
            scrollOrigin: { x: scrollX.get(), y: scrollY.get() },
            offset: { x: 0, y: 0 },
            startX,
            rowTop,
          });
          scheduleOnRN(showDrag, { source, startX, rowTop, phase: "dragging" }, "impact");
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          const current = pointer.get();
          if (!current) return;
          const { x, y } = current.screenOrigin;
          followPointer({ ...current, offset: { x: absoluteX - x, y: absoluteY - y } });
        })
        .onEnd((_event, isCompleted) => {
          const current = pointer.get();
          if (!current) return;
          pointer.set(null);
          const { source, startX, rowTop } = current;
          const isMoved = isCompleted && (startX !== source.startX || rowTop !== source.rowTop);
          translateX.set(withTiming(startX - source.startX, SNAP_TIMING));
          translateY.set(withTiming(rowTop - source.rowTop, SNAP_TIMING));
          const nextPhase = isMoved ? "dropped" : "returning";
          scheduleOnRN(showDrag, { source, startX, rowTop, phase: nextPhase }, "impact");
        }),
    [followPointer, isIdle, pointer, scrollX, scrollY, showDrag, sources, translateX, translateY],
  );

  return {
    gesture,
    drag,
    translateX,
    translateY,
    returnToOrigin: useCallback(
      () => setDrag((current) => current && { ...current, phase: "returning" }),
      [],
    ),
    clearDrag: useCallback(() => setDrag(null), []),
  };
}
