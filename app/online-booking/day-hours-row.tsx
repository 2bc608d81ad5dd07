import { StyleSheet } from "react-native";

import { Button, Column, Row, Switch, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useServices } from "@/lib/services";

import { type DayHours, formatClockTime, hasOrderedTimes } from "./weekly-hours";

interface DayHoursRowProps {
  dayName: string;
  value: DayHours;
  isReadOnly: boolean;
  onChange: (value: DayHours) => void;
}

export function DayHoursRow({ dayName, value, isReadOnly, onChange }: DayHoursRowProps) {
  const { dateTimePicker } = useServices();
  const isValid = hasOrderedTimes(value);

  function renderTimeButton(name: "opensAt" | "closesAt", title: string) {
    const label = formatClockTime(value[name]);
    async function pickTime() {
      const time = await dateTimePicker.pickTime({ title, value: value[name], minuteInterval: 15 });
      if (time) onChange({ ...value, [name]: time });
    }
    return (
      <Button
        variant={isValid ? "tonal" : "destructiveTonal"}
        size="small"
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        onPress={pickTime}
        style={styles.timeButton}
      />
    );
  }

  function renderTimes() {
    if (!value.isOpen && isValid) return <Text color="muted">Closed</Text>;
    if (isReadOnly)
      return (
        <Text>{`${formatClockTime(value.opensAt)} – ${formatClockTime(value.closesAt)}`}</Text>
      );
    return (
      <>
        {renderTimeButton("opensAt", `${dayName} opens`)}
        {renderTimeButton("closesAt", `${dayName} closes`)}
      </>
    );
  }

  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <Text variant="bodyStrong" aria-label={dayName} style={styles.dayName}>
          {dayName.slice(0, 3)}
        </Text>
        <Row flex wrap gap="xs">
          {renderTimes()}
        </Row>
        <Switch
          label={`Open on ${dayName}`}
          value={value.isOpen}
          disabled={isReadOnly}
          onChange={(isOpen) => onChange({ ...value, isOpen })}
        />
      </Row>
      {!isValid && (
        <Text role="alert" variant="caption" color="error">
          Closing time must be later than opening time.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 6 },
  dayName: { minWidth: 42 },
  timeButton: { flexGrow: 1, minWidth: 84, paddingHorizontal: spacing.sm },
});
