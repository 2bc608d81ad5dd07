import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useFocusEffect } from "@react-navigation/native";
import { use, useCallback, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { playHaptic } from "@/lib/haptics";

import type { LabeledAction } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 7000;
/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 86;

const TONE_ICONS = { success: "check-circle", error: "alert-circle", info: "information" } as const;

export interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: LabeledAction;
}

interface ActiveToast extends ToastOptions {
  expiresAtMs: number;
}

const useToastStore = create<{ toast: ActiveToast | null }>(() => ({ toast: null }));

/** Replaces the current toast. The toast follows the user to the next screen. */
export function showToast({ message, tone = "success", action }: ToastOptions): void {
  const durationMs = action || tone === "error" ? EXTENDED_DURATION_MS : DURATION_MS;
  useToastStore.setState({
    toast: { message, tone, action, expiresAtMs: Date.now() + durationMs },
  });
  playHaptic(tone === "info" ? "impact" : tone);
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

const useClearanceStore = create(() => ({ minBottom: 0 }));

/** Keeps toasts above the add button of the focused tab, so that a tap meant for it hits no action. */
export function useAddButtonClearance(): void {
  const tabBarHeight = use(BottomTabBarHeightContext);
  useFocusEffect(
    useCallback(() => {
      if (tabBarHeight === undefined) return undefined;
      const clearance = { minBottom: tabBarHeight + sizes.addButtonClearance };
      useClearanceStore.setState(clearance, true);
      return () => {
        // A newly mounted tab registers before the previous tab loses focus.
        if (useClearanceStore.getState() === clearance)
          useClearanceStore.setState({ minBottom: 0 });
      };
    }, [tabBarHeight]),
  );
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  return toast && <Toast toast={toast} />;
}

function Toast({ toast }: { toast: ActiveToast }) {
  const { message, tone = "success", action } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { minBottom } = useClearanceStore();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: 180 }));
    const timeout = setTimeout(dismissToast, toast.expiresAtMs - Date.now());
    return () => clearTimeout(timeout);
  }, [toast, progress]);

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: Math.max(insets.bottom + BOTTOM_OFFSET, minBottom) }]}
    >
      <Animated.View role="status" pointerEvents="box-none" style={[styles.toast, entranceStyle]}>
        <View style={styles.content}>
          <Icon name={TONE_ICONS[tone]} color={tone === "error" ? "toastError" : "accent"} />
          <Text variant="label" color="onHeader" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text variant="label" color="accent" align="right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: { position: "absolute", right: spacing.gutter, left: spacing.gutter },
  toast: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: spacing.md,
    pointerEvents: "none",
  },
  message: { flex: 1 },
  action: { maxWidth: "45%", minHeight: sizes.touchTarget, justifyContent: "center" },
}));
