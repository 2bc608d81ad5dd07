import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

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
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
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
