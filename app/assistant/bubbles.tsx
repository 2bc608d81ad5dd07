import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Row, Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 6;
const DOT_DELAYS_MS = [0, 160, 320];

export function UserBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.userBubble]}>
      <Text color="onPrimary">{text}</Text>
    </View>
  );
}

export function ReplyBubble({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.bubble, styles.replyBubble]}>{children}</View>;
}

export function TypingBubble() {
  const styles = useStyles();
  return (
    <ReplyBubble>
      <Row accessible role="progressbar" aria-label="Working on it" gap="xs" style={styles.dots}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </ReplyBubble>
  );
}

function TypingDot({ delayMs }: { delayMs: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: 480 }), -1, true)));
  }, [delayMs, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: BUBBLE_RADIUS },
  userBubble: {
    maxWidth: "84%",
    alignSelf: "flex-end",
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  replyBubble: {
    maxWidth: "90%",
    alignSelf: "flex-start",
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  dots: { height: 21 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
}));
