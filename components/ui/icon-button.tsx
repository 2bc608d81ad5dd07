import { View } from "react-native";

import { radii, sizes, type ColorName } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { useAddButtonClearance } from "./toast";
import { Touchable } from "./touchable";

const ICON_COLORS = {
  plain: "muted",
  tonal: "primary",
  primary: "onPrimary",
  outline: "primary",
  header: "onHeader",
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** Marks unread items or an active filter. Mention the same state in `label`. */
  hasDot?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  variant = "plain",
  hasDot = false,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[variant], touchableProps.disabled && styles.disabled]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  useAddButtonClearance();
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.addButton}>
      <Icon name="plus" size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
  },
  plain: {},
  tonal: { backgroundColor: colors.primaryTint },
  primary: { backgroundColor: colors.primary, borderRadius: radii.pill },
  outline: { borderWidth: 1.5, borderColor: colors.primary, borderRadius: radii.pill },
  header: { backgroundColor: colors.headerControl },
  disabled: { opacity: 0.35 },
  dot: {
    position: "absolute",
    top: 8,
    right: 8,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  addButton: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
