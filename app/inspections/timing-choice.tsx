import { Field, RadioGroup } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { BookingLineDetail } from "@/lib/api/schema";
import { formatDuration, getMinutesBetween, type TimeInput } from "@/lib/time";

import type { Timing } from "./start-timing";

interface TimingChoiceProps {
  line: BookingLineDetail;
  value: Timing;
  onChange: (timing: Timing) => void;
}

export function TimingChoice({ line, value, onChange }: TimingChoiceProps) {
  const now = useNow();
  const { formatTime, formatDateTime, toIsoDate } = useFormatters();
  const lateMinutes = getMinutesBetween(line.startsAt, now);
  const label = `Leaving ${formatDuration(Math.abs(lateMinutes))} ${lateMinutes > 0 ? "late" : "early"}`;
  const describeReturn = (time: TimeInput) =>
    `Due back ${toIsoDate(time) === toIsoDate(now) ? formatTime(time) : formatDateTime(time)}`;
  return (
    <Field label={label}>
      <RadioGroup<Timing>
        label={label}
        value={value}
        onSelect={onChange}
        options={[
          {
            value: "start_now",
            label: "Start now, same length",
            description: describeReturn(now.plus({ minutes: line.durationMinutes })),
          },
          {
            value: "keep_return_time",
            label: "Keep return time",
            description: describeReturn(line.endsAt),
          },
        ]}
      />
    </Field>
  );
}
