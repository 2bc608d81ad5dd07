import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, IconButton, IconTile, Text, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { playHaptic } from "@/lib/haptics";
import type { LocalNotification } from "@/lib/services";

import { EVENT_KINDS, type EventKind } from "./event-kinds";

const VISIBLE_DURATION_MS = 7000;

export interface Alert extends LocalNotification {
  kind: EventKind;
}

interface AlertBannerProps {
  alert: Alert;
  onPress: () => void;
  onDismiss: () => void;
}

/** Drops in from the top like a system notification, clear of the buttons under the thumb. */
export function AlertBanner({ alert, onPress, onDismiss }: AlertBannerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * spacing.xxl }],
  }));
  const label = `${alert.title}. ${alert.body}`;
  const dismissBanner = useEffectEvent(onDismiss);

  useEffect(() => {
    progress.set(withTiming(1, { duration: 220 }));
    playHaptic("impact");
    AccessibilityInfo.announceForAccessibility(label);
    const timer = setTimeout(() => dismissBanner(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [label, progress]);

  return (
    <Animated.View style={[styles.banner, { top: insets.top + spacing.sm }, entranceStyle]}>
      <Touchable label={label} onPress={onPress} style={styles.content}>
        <IconTile
          icon={EVENT_KINDS[alert.kind].icon}
          tone={EVENT_KINDS[alert.kind].tone}
          size={40}
        />
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={1}>
            {alert.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {alert.body}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon="close" label="Dismiss notification" onPress={onDismiss} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    position: "absolute",
    right: spacing.sm,
    left: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
}));
