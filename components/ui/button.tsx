import { useRef } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, sizes, spacing, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface LabeledAction {
  label: string;
  onPress: () => unknown;
}

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const VARIANT_COLORS = {
  primary: { content: "onPrimary", fill: "primary" },
  secondary: { content: "primary", outline: "primary" },
  tonal: { content: "primary", fill: "primaryTint" },
  destructive: { content: "onStatus", fill: "error" },
  destructiveTonal: { content: "error", fill: "errorTint" },
  link: { content: "info" },
  header: { content: "onHeader", fill: "headerControl" },
} satisfies Record<string, VariantColors>;

export interface ButtonProps extends LabeledAction {
  variant?: keyof typeof VARIANT_COLORS;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares the width of a row with its siblings. */
  flex?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Ignores presses while `isLoading` is true or a promise returned by `onPress` is pending. */
export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  disabled = false,
  flex = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const isPressPending = useRef(false);
  const { content, fill, outline }: VariantColors = VARIANT_COLORS[variant];
  const isSmall = size === "small" || variant === "link";
  // A word that is wider than the button would otherwise break between two letters.
  const isSingleWord = !label.includes(" ");

  function handlePress() {
    if (isPressPending.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      isPressPending.current = true;
      void result.finally(() => {
        isPressPending.current = false;
      });
    }
  }

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      testID={testID}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === "link" && styles.link,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1.5, borderColor: colors[outline] },
        flex && styles.flex,
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={isSmall ? 18 : 20} color={content} />}
        <Text
          variant={isSmall ? "label" : "cardTitle"}
          color={content}
          align="center"
          numberOfLines={isSingleWord ? 1 : 2}
          adjustsFontSizeToFit={isSingleWord}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  label: { flexShrink: 1 },
  flex: { flex: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  hidden: { opacity: 0 },
});
