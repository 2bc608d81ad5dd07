import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type GestureType } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { PeriodDirection } from "@/lib/calendar-periods";
import { playHaptic } from "@/lib/haptics";

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 44;
const VELOCITY_PROJECTION_SECONDS = 0.08;
const DRAG_RESISTANCE = 0.5;
const ENTRY_OFFSET = 72;
const SETTLE_TIMING = { duration: 180 };

interface PeriodSwipeProps {
  /** Identifies the period shown. A change after a swipe slides the content in. */
  periodKey: string;
  onSwipe: (direction: PeriodDirection) => void;
  /** A worklet that decides at touch-down, at `x`, whether a swipe may go in `direction`. */
  canSwipe?: (direction: PeriodDirection, x: number) => boolean;
  /** The gesture of a horizontal scroll view among the children. */
  scrollGesture?: GestureType;
  /** Fills the remaining height of the parent. */
  flex?: boolean;
  testID: string;
  children: ReactNode;
}

export function PeriodSwipe({
  periodKey,
  onSwipe,
  canSwipe,
  scrollGesture,
  flex = false,
  testID,
  children,
}: PeriodSwipeProps) {
  const offsetX = useSharedValue(0);
  const allowed = useSharedValue({ previous: true, next: true });
  const swipedDirection = useSharedValue<PeriodDirection | 0>(0);

  useLayoutEffect(() => {
    const direction = swipedDirection.get();
    if (direction === 0) return;
    swipedDirection.set(0);
    offsetX.set(
      withSequence(
        withTiming(direction * ENTRY_OFFSET, { duration: 0 }),
        withTiming(0, SETTLE_TIMING),
      ),
    );
  }, [periodKey, offsetX, swipedDirection]);

  const gesture = useMemo(() => {
    const commitSwipe = (direction: PeriodDirection) => {
      playHaptic("selection");
      onSwipe(direction);
    };
    return Gesture.Pan()
      .withTestId(testID)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .simultaneousWithExternalGesture(...(scrollGesture ? [scrollGesture] : []))
      .onBegin(({ x }) => {
        allowed.set({ previous: canSwipe?.(-1, x) ?? true, next: canSwipe?.(1, x) ?? true });
      })
      .onUpdate(({ translationX }) => {
        const isAllowed = translationX < 0 ? allowed.get().next : allowed.get().previous;
        offsetX.set(isAllowed ? translationX * DRAG_RESISTANCE : 0);
      })
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        const direction = translationX < 0 ? 1 : -1;
        const isAllowed = direction === 1 ? allowed.get().next : allowed.get().previous;
        const distance = -direction * (translationX + velocityX * VELOCITY_PROJECTION_SECONDS);
        if (isCompleted && isAllowed && distance > COMMIT_DISTANCE) {
          swipedDirection.set(direction);
          scheduleOnRN(commitSwipe, direction);
        } else {
          offsetX.set(withTiming(0, SETTLE_TIMING));
        }
      });
  }, [allowed, canSwipe, offsetX, onSwipe, scrollGesture, swipedDirection, testID]);

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.clip, flex && styles.flex]} testID={testID}>
        <Animated.View style={[flex && styles.flex, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ clip: { overflow: "hidden" }, flex: { flex: 1 } });
