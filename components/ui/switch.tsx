import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { playHaptic } from "@/lib/haptics";

import { Field } from "./field";
import { Icon } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Toggle({ value, onChange, ...touchableProps }: ToggleProps & TouchableProps) {
  return (
    <Touchable
      aria-checked={value}
      onPress={() => {
        playHaptic("selection");
        onChange(!value);
      }}
      {...touchableProps}
    />
  );
}

function SwitchTrack({ value, disabled }: Pick<ToggleProps, "value" | "disabled">) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

export function Switch(toggleProps: ToggleProps) {
  const styles = useStyles();
  return (
    <Toggle role="switch" style={styles.touchTarget} {...toggleProps}>
      <SwitchTrack value={toggleProps.value} disabled={toggleProps.disabled} />
    </Toggle>
  );
}

/** List row that toggles when any part of it is pressed. */
export function SwitchRow({
  icon,
  subtitle,
  ...toggleProps
}: ToggleProps & Pick<ListRowProps, "icon" | "subtitle">) {
  return (
    <Toggle role="switch" feedback="highlight" accessibilityHint={subtitle} {...toggleProps}>
      <ListRow
        title={toggleProps.label}
        icon={icon}
        subtitle={subtitle}
        trailing={<SwitchTrack value={toggleProps.value} disabled={toggleProps.disabled} />}
      />
    </Toggle>
  );
}

export function Checkbox({ error, ...toggleProps }: ToggleProps & { error?: string }) {
  const styles = useStyles();
  const { label, value } = toggleProps;
  const uncheckedColor = error ? "error" : "muted";
  return (
    <Field label={label} hideLabel error={error}>
      <Toggle role="checkbox" style={styles.checkbox} {...toggleProps}>
        <Icon
          name={value ? "checkbox-marked" : "checkbox-blank-outline"}
          size={26}
          color={value ? "primary" : uncheckedColor}
        />
        <Text style={styles.checkboxLabel}>{label}</Text>
      </Toggle>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  checkedTrack: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.paper,
    boxShadow: shadows.control,
  },
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  checkboxLabel: { flex: 1 },
}));
