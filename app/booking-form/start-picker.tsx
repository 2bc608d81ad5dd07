import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { Chip, ChipRow, Row, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useBusiness } from "@/hooks/use-session";
import { useServices } from "@/lib/services";
import { addDays } from "@/lib/time";

import { useFormValue } from "./form-values";
import { getDefaultStart, listStartTimes } from "./time-options";

/** Leaves a part of the previous chip visible, to show that the row scrolls both ways. */
const SELECTED_CHIP_INSET = 40;

export function StartPicker({ isEditing }: { isEditing: boolean }) {
  const [startsAt, setStartsAt] = useFormValue("startsAt");
  const { dateTimePicker } = useServices();
  const { combineDateAndTime, formatDate, toDateTime, toIsoDate } = useFormatters();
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

  return (
    <>
      <ChipRow wrap>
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
          icon="calendar-blank-outline"
          label={
            isOtherDate
              ? formatDate(date, toDateTime(date).year === now.year ? "medium" : "full")
              : "Date"
          }
          isSelected={isOtherDate}
          onPress={() => void pickDate()}
        />
      </ChipRow>
      {startsAt && date && (
        <Row gap="xs">
          <Chip
            icon="clock-outline"
            label="Time"
            accessibilityLabel="Other start time"
            onPress={() => void pickTime()}
          />
          <StartTimeChips
            key={date}
            startsAt={startsAt}
            times={listStartTimes(date, business, now)}
            onSelect={setStartsAt}
          />
        </Row>
      )}
      {startsAt && !isEditing && toDateTime(startsAt) < now && (
        <Text variant="caption" color="warning">
          This time has already passed. You can still book it.
        </Text>
      )}
    </>
  );
}

interface StartTimeChipsProps {
  startsAt: string;
  times: string[];
  onSelect: (startsAt: string) => void;
}

/** Includes `startsAt` among `times`, and keeps its chip in view. */
function StartTimeChips({ startsAt, times, onSelect }: StartTimeChipsProps) {
  const { formatTime } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const [selectedX, setSelectedX] = useState(0);
  const selectedTime = new Date(startsAt).toISOString();

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedX - SELECTED_CHIP_INSET, 0) });
  }, [selectedX]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {[...new Set([...times, selectedTime])].sort().map((time) =>
        time === selectedTime ? (
          <View
            key={`selected:${time}`}
            onLayout={(event) => setSelectedX(event.nativeEvent.layout.x)}
          >
            <Chip label={formatTime(time)} isSelected onPress={() => onSelect(time)} />
          </View>
        ) : (
          <Chip
            key={time}
            label={formatTime(time)}
            isSelected={false}
            onPress={() => onSelect(time)}
          />
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, marginRight: -spacing.gutter },
  scrollerContent: { gap: 6, paddingLeft: 2, paddingRight: spacing.gutter },
});
