import { useState } from "react";

import { Button, Chip, ChipRow, ListGroup, Sheet, StepperRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { formatDuration } from "@/lib/time";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTE_STEP = 5;
const MAX_DAY_COUNT = 30;

interface DurationSheetProps {
  title: string;
  startsAt: string;
  initialMinutes: number;
  /** Durations to offer as one-tap choices. */
  suggestions?: number[];
  onSelect: (minutes: number) => void;
  onClose: () => void;
}

export function DurationSheet({
  title,
  startsAt,
  initialMinutes,
  suggestions = [],
  onSelect,
  onClose,
}: DurationSheetProps) {
  const { formatTimeRange, toDateTime } = useFormatters();
  const [totalMinutes, setTotalMinutes] = useState(initialMinutes);
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;

  function addMinutes(delta: number) {
    setTotalMinutes(Math.min(totalMinutes + delta, MAX_DAY_COUNT * MINUTES_PER_DAY));
  }

  function selectDuration(selectedMinutes: number) {
    onClose();
    onSelect(selectedMinutes);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      subtitle={formatTimeRange(startsAt, toDateTime(startsAt).plus({ minutes: totalMinutes }))}
      footer={
        <Button
          flex
          label={`Set to ${formatDuration(totalMinutes)}`}
          disabled={totalMinutes < MINUTE_STEP}
          onPress={() => selectDuration(totalMinutes)}
        />
      }
    >
      {suggestions.length > 0 && (
        <ChipRow wrap>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={formatDuration(suggestion)}
              isSelected={suggestion === totalMinutes}
              onPress={() => selectDuration(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <ListGroup>
        <StepperRow
          label="Days"
          value={days}
          max={MAX_DAY_COUNT}
          onChange={(value) => addMinutes((value - days) * MINUTES_PER_DAY)}
        />
        <StepperRow
          label="Hours"
          value={hours}
          max={23}
          onChange={(value) => addMinutes((value - hours) * MINUTES_PER_HOUR)}
        />
        <StepperRow
          label="Minutes"
          value={minutes}
          max={MINUTES_PER_HOUR - MINUTE_STEP}
          step={MINUTE_STEP}
          onChange={(value) => addMinutes(value - minutes)}
        />
      </ListGroup>
    </Sheet>
  );
}
