import { useController, useForm } from "react-hook-form";

import { Button, FormScreen, ListGroup, SectionTitle, StepperRow, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useBusiness } from "@/hooks/use-session";

import { ClosedDates } from "./closed-dates";
import { DayHoursRow } from "./day-hours-row";
import { useBusinessForm } from "./use-business-form";
import {
  copyTimesToAllDays,
  type DayHours,
  dropSeconds,
  hasOrderedTimes,
  hasSameTimes,
  WEEKDAY_NAMES,
} from "./weekly-hours";

const MAX_BUFFER_MINUTES = 60;

export function HoursScreen() {
  const business = useBusiness();
  const today = useToday();
  const form = useForm({
    defaultValues: {
      weeklyHours: business.weeklyHours.map(dropSeconds),
      closedDates: business.closedDates.filter((date) => date >= today).sort(),
      bufferMinutes: business.bufferMinutes,
    },
  });
  const { control } = form;
  const { field: weeklyHours } = useController({ control, name: "weeklyHours" });
  const { field: closedDates } = useController({ control, name: "closedDates" });
  const { field: bufferMinutes } = useController({ control, name: "bufferMinutes" });
  const formScreenProps = useBusinessForm(form, "Hours saved");
  const { isReadOnly } = formScreenProps;

  const days = weeklyHours.value;
  const firstOpenIndex = days.findIndex((day) => day.isOpen);
  const firstOpenDay = days[firstOpenIndex];
  const canCopyTimes =
    firstOpenDay && days.some((day) => day.isOpen && !hasSameTimes(day, firstOpenDay));

  function updateDay(dayIndex: number, value: DayHours) {
    weeklyHours.onChange(days.map((day, index) => (index === dayIndex ? value : day)));
  }

  return (
    <FormScreen
      title="Hours"
      submitLabel="Save hours"
      isSubmitDisabled={!days.every(hasOrderedTimes)}
      {...formScreenProps}
    >
      <Text variant="caption" color="muted">
        Online bookings start and end within these hours. Staff can book at any time.
      </Text>
      <ListGroup>
        {days.map((day, index) => (
          <DayHoursRow
            key={index}
            dayName={WEEKDAY_NAMES[index] ?? ""}
            value={day}
            isReadOnly={isReadOnly}
            onChange={(value) => updateDay(index, value)}
          />
        ))}
      </ListGroup>
      {canCopyTimes && !isReadOnly && (
        <Button
          variant="secondary"
          size="small"
          icon="content-copy"
          label={`Use ${WEEKDAY_NAMES[firstOpenIndex]}’s hours every day`}
          onPress={() => weeklyHours.onChange(copyTimesToAllDays(days, firstOpenDay))}
        />
      )}

      <ClosedDates
        value={closedDates.value}
        isReadOnly={isReadOnly}
        onChange={closedDates.onChange}
      />

      <SectionTitle title="Between rentals" />
      <ListGroup>
        <StepperRow
          label="Turnaround"
          subtitle="Minutes kept free after every rental"
          value={bufferMinutes.value}
          onChange={bufferMinutes.onChange}
          max={MAX_BUFFER_MINUTES}
          step={5}
          disabled={isReadOnly}
        />
      </ListGroup>
    </FormScreen>
  );
}
