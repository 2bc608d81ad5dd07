import { createContext, use, type ReactNode } from "react";
import { ScrollView } from "react-native-gesture-handler";

import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { playHaptic } from "@/lib/haptics";

import { Icon, type IconName } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

const FillRowContext = createContext(false);

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave undefined for a chip that runs an action instead of holding a state. */
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  disabled = false,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const fillsRow = use(FillRowContext);
  const color = isSelected ? "onPrimary" : "foreground";
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={disabled}
      style={[
        styles.chip,
        fillsRow && styles.filling,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  wrap?: boolean;
  /** Stretches a short, fixed set of chips across one line; they wrap only at large text sizes. */
  fill?: boolean;
}

/** Scrolls from edge to edge of gutter-padded content, unless `wrap` or `fill` is set. */
export function ChipRow({ children, wrap = false, fill = false }: ChipRowProps) {
  const styles = useStyles();
  if (wrap || fill) {
    return (
      <Row wrap style={styles.wrapper}>
        <FillRowContext value={fill}>{children}</FillRowContext>
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: 320,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  filling: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: 6 },
  wrapper: { gap: 6 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollerContent: { gap: 6, paddingHorizontal: spacing.gutter },
}));
