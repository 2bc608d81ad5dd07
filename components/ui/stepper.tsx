import { AccessibilityInfo, StyleSheet } from "react-native";

import { playHaptic } from "@/lib/haptics";

import { IconButton } from "./icon-button";
import { Row } from "./layout";
import { ListRow, type ListRowProps } from "./list-row";
import { Text } from "./text";

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
  disabled = false,
}: StepperProps) {
  function changeBy(delta: number) {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    playHaptic("selection");
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }
  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        variant="outline"
        icon="minus"
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => changeBy(-step)}
      />
      <Text aria-live="polite" variant="cardTitle" align="center" tabular style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        variant="outline"
        icon="plus"
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}

export function StepperRow({
  icon,
  subtitle,
  ...stepperProps
}: StepperProps & Pick<ListRowProps, "icon" | "subtitle">) {
  return (
    <ListRow
      title={stepperProps.label}
      icon={icon}
      subtitle={subtitle}
      trailing={<Stepper {...stepperProps} />}
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28, paddingHorizontal: 3 } });
