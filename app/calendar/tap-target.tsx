import { useRef, type ComponentProps } from "react";

import { Touchable } from "@/components/ui";

const MAX_TAP_DISTANCE = 12;

/** A `Touchable` that ignores a release far from the touch-down, as after a swipe or a drag. */
export function TapTarget({ onPress, ...touchableProps }: ComponentProps<typeof Touchable>) {
  const originRef = useRef<{ pageX: number; pageY: number }>(null);
  return (
    <Touchable
      // Unlike `onPressIn`, this is never delayed, so it has the position of the touch-down.
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        originRef.current = { pageX, pageY };
        return false;
      }}
      onPress={(event) => {
        const { pageX, pageY } = event.nativeEvent;
        const origin = originRef.current ?? event.nativeEvent;
        originRef.current = null;
        const hasMoved = Math.hypot(pageX - origin.pageX, pageY - origin.pageY) > MAX_TAP_DISTANCE;
        if (!hasMoved) onPress?.(event);
      }}
      {...touchableProps}
    />
  );
}
