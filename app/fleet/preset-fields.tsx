import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { StyleSheet } from "react-native";

import {
  Button,
  Card,
  Chip,
  ChipRow,
  Column,
  Field,
  FormAmountField,
  IconButton,
  ListGroup,
  Row,
  Sheet,
  StepperRow,
  Text,
} from "@/components/ui";
import { formatDuration } from "@/lib/time";

import { MAX_PRESET_COUNT, type FleetItemFormControl } from "./fleet-item-form-values";

const SUGGESTED_DURATIONS_MINUTES = [30, 60, 120, 240, 480];

export function PresetFields({ control }: { control: FleetItemFormControl }) {
  const { fields, insert, remove } = useFieldArray({ control, name: "presets" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const usedDurations = fields.map((field) => field.durationMinutes);

  function addPreset(durationMinutes: number) {
    const index = usedDurations.filter((duration) => duration < durationMinutes).length;
    insert(index, { durationMinutes, price: "" }, { focusName: `presets.${index}.price` });
    setIsSheetOpen(false);
  }

  return (
    <Field
      label="Set prices (optional)"
      hint="A rental of exactly that length costs the set price instead of the hourly one."
    >
      <Column gap="sm">
        {fields.length > 0 && (
          <Card>
            {fields.map((field, index) => {
              const duration = formatDuration(field.durationMinutes);
              return (
                <Row key={field.id} align="flex-start" style={styles.preset}>
                  <Text variant="bodyStrong" style={styles.duration}>
                    {duration}
                  </Text>
                  <Column flex>
                    <FormAmountField
                      control={control}
                      name={`presets.${index}.price`}
                      label={`Price for ${duration}`}
                      hideLabel
                    />
                  </Column>
                  <Column style={styles.remove}>
                    <IconButton
                      icon="close"
                      label={`Remove ${duration} price`}
                      onPress={() => remove(index)}
                    />
                  </Column>
                </Row>
              );
            })}
          </Card>
        )}
        {fields.length < MAX_PRESET_COUNT && (
          <ChipRow>
            {SUGGESTED_DURATIONS_MINUTES.filter((minutes) => !usedDurations.includes(minutes)).map(
              (minutes) => (
                <Chip
                  key={minutes}
                  icon="plus"
                  label={formatDuration(minutes)}
                  accessibilityLabel={`Add a price for ${formatDuration(minutes)}`}
                  onPress={() => addPreset(minutes)}
                />
              ),
            )}
            <Chip
              icon="plus"
              label="Other"
              accessibilityLabel="Add a price for another length"
              onPress={() => setIsSheetOpen(true)}
            />
          </ChipRow>
        )}
      </Column>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Rental length">
        <DurationPicker usedDurations={usedDurations} onAdd={addPreset} />
      </Sheet>
    </Field>
  );
}

interface DurationPickerProps {
  usedDurations: number[];
  onAdd: (durationMinutes: number) => void;
}

function DurationPicker({ usedDurations, onAdd }: DurationPickerProps) {
  const [days, setDays] = useState(0);
  const [hours, setHours] = useState(3);
  const [minutes, setMinutes] = useState(0);
  const totalMinutes = (days * 24 + hours) * 60 + minutes;
  const isUsed = usedDurations.includes(totalMinutes);
  return (
    <>
      <Field
        label="Rental length"
        hideLabel
        error={isUsed ? "That length already has a price." : undefined}
      >
        <ListGroup>
          <StepperRow label="Days" value={days} max={29} onChange={setDays} />
          <StepperRow label="Hours" value={hours} max={23} onChange={setHours} />
          <StepperRow label="Minutes" value={minutes} max={55} step={5} onChange={setMinutes} />
        </ListGroup>
      </Field>
      <Button
        label={totalMinutes > 0 ? `Add ${formatDuration(totalMinutes)}` : "Add"}
        disabled={isUsed || totalMinutes === 0}
        onPress={() => onAdd(totalMinutes)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preset: { marginRight: -10 },
  duration: { width: 88, paddingTop: 14 },
  remove: { paddingTop: 3 },
});
