import { useState } from "react";

import { Button, Chip, ChipRow, DateTimeField, Sheet } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import type { DateRange } from "@/lib/calendar-periods";
import { addDays } from "@/lib/time";

import { countDays, MAX_REPORT_DAY_COUNT } from "./report-period";

interface DateRangeSheetProps {
  isOpen: boolean;
  initialRange: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ isOpen, onClose, ...formProps }: DateRangeSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose dates">
      <DateRangeForm {...formProps} />
    </Sheet>
  );
}

function getRangeError(range: DateRange): string | undefined {
  const dayCount = countDays(range);
  if (dayCount < 1) return "The last day can’t be before the first.";
  return dayCount > MAX_REPORT_DAY_COUNT ? "Choose a year or less." : undefined;
}

function DateRangeForm({
  initialRange,
  onSelect,
}: Pick<DateRangeSheetProps, "initialRange" | "onSelect">) {
  const today = useToday();
  const [startDate, setStartDate] = useState(initialRange.startDate);
  const [endDate, setEndDate] = useState(initialRange.endDate);
  const error = getRangeError({ startDate, endDate });
  const shortcuts = [
    { label: "Last 30 days", startDate: addDays(today, -29) },
    { label: "Last 90 days", startDate: addDays(today, -89) },
    { label: "This year", startDate: `${today.slice(0, 4)}-01-01` },
  ];
  return (
    <>
      <ChipRow>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            onPress={() => onSelect({ startDate: shortcut.startDate, endDate: today })}
          />
        ))}
      </ChipRow>
      <DateTimeField label="First day" mode="date" value={startDate} onChange={setStartDate} />
      <DateTimeField
        label="Last day"
        mode="date"
        value={endDate}
        onChange={setEndDate}
        error={error}
      />
      <Button
        label="Show report"
        disabled={error !== undefined}
        onPress={() => onSelect({ startDate, endDate })}
      />
    </>
  );
}
