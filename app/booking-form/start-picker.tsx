import { Chip, ChipRow, IconButton, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useBusiness } from "@/hooks/use-session";
import { useServices } from "@/lib/services";
import { addDays } from "@/lib/time";

import { ChoiceRow } from "./choice-row";
import { useFormValue } from "./form-values";
import { getDefaultStart, listStartTimes } from "./time-options";

export function StartPicker({ isEditing }: { isEditing: boolean }) {
  const [startsAt, setStartsAt] = useFormValue("startsAt");
  const { dateTimePicker } = useServices();
  const { combineDateAndTime, formatDate, formatTime, toDateTime, toIsoDate } = useFormatters();
  const business = useBusiness();
  const now = useNow();
  const today = toIsoDate(now);
  const tomorrow = addDays(today, 1);
  const date = startsAt && toIsoDate(startsAt);
  const isOtherDate = date !== null && date !== today && date !== tomorrow;
  const clockTime = toDateTime(startsAt ?? now).toFormat("HH:mm");

  /** Keeps the chosen time of day, unless that has already passed today. */
  function selectDate(newDate: string) {
    if (newDate === date) return;
    const sameClockTime = combineDateAndTime(newDate, clockTime);
    const hasPassed = newDate === today && toDateTime(sameClockTime) < now;
    setStartsAt(startsAt && !hasPassed ? sameClockTime : getDefaultStart(newDate, business, now));
  }

  async function pickDate() {
    const pickedDate = await dateTimePicker.pickDate({ title: "Date", value: date ?? today });
    if (pickedDate) selectDate(pickedDate);
  }

  async function pickTime() {
    const pickedTime = await dateTimePicker.pickTime({ title: "Start time", value: clockTime });
    if (pickedTime) setStartsAt(combineDateAndTime(date ?? today, pickedTime));
  }

  function listTimeChoices(selectedStart: string) {
    const selectedTime = new Date(selectedStart).toISOString();
    const times = [...listStartTimes(toIsoDate(selectedStart), business, now), selectedTime].sort();
    // The hour that a daylight-saving change repeats has two instants with one label.
    const timesByLabel = new Map([...times, selectedTime].map((time) => [formatTime(time), time]));
    return [...timesByLabel].map(([label, time]) => ({
      label,
      isSelected: time === selectedTime,
      onPress: () => setStartsAt(time),
    }));
  }

  return (
    <>
      <ChipRow fill>
        <Chip
          icon="lightning-bolt"
          label={isEditing ? "Now" : "Walk-up"}
          isSelected={date === null}
          onPress={() => setStartsAt(null)}
        />
        <Chip label="Today" isSelected={date === today} onPress={() => selectDate(today)} />
        <Chip
          label="Tomorrow"
          isSelected={date === tomorrow}
          onPress={() => selectDate(tomorrow)}
        />
        <Chip
          icon={isOtherDate ? undefined : "calendar-blank-outline"}
          label={isOtherDate ? formatDate(date, "short") : "Date"}
          isSelected={isOtherDate}
          onPress={() => void pickDate()}
        />
      </ChipRow>
      {startsAt && (
        <ChoiceRow
          key={date}
          leading={
            <IconButton
              variant="tonal"
              icon="clock-edit-outline"
              label="Other start time"
              onPress={() => void pickTime()}
            />
          }
          choices={listTimeChoices(startsAt)}
        />
      )}
      {startsAt && !isEditing && toDateTime(startsAt) < now && (
        <Text variant="caption" color="warning">
          This time has already passed. You can still book it.
        </Text>
      )}
    </>
  );
}
