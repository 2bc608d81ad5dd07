import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Uses equal-width digits, for columns of numbers and values that change in place. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  color = "foreground",
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && { textAlign: align },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
        // A fixed line height does not shrink with the font, so a frame that is rounded down by a
        // pixel never fits, and iOS then reduces the text to its minimum size.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
      ]}
      {...textProps}
    />
  );
}

// Registered styles are resolved once, which matters in a list with hundreds of texts.
const variantStyles = StyleSheet.create(typography);
const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
