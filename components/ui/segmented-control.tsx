import { View } from "react-native";

import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { playHaptic } from "@/lib/haptics";

import { Text } from "./text";
import { Touchable } from "./touchable";

const MAX_EQUAL_WIDTH_LABEL_LENGTH = 8;
const SURFACE_COLORS = { fill: "primary", selectedText: "onPrimary", text: "muted" } as const;
const HEADER_COLORS = { fill: "onHeader", selectedText: "header", text: "onHeaderMuted" } as const;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onHeader?: boolean;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  onHeader = false,
  disabled = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, selectedText, text } = onHeader ? HEADER_COLORS : SURFACE_COLORS;
  const hasLongLabel =
    options.length > 2 &&
    options.some((option) => option.label.length > MAX_EQUAL_WIDTH_LABEL_LENGTH);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, onHeader && styles.headerTrack]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isChecked}
            disabled={disabled}
            style={[styles.segment, hasLongLabel && styles.contentSizedSegment]}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
          >
            <View style={[styles.thumb, isChecked && { backgroundColor: colors[fill] }]}>
              <Text
                variant="label"
                color={isChecked ? selectedText : text}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  headerTrack: { borderWidth: 0, backgroundColor: colors.headerControl },
  contentSizedSegment: { flexBasis: "auto" },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 3,
  },
  thumb: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: 11,
  },
}));
