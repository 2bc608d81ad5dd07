import { useState } from "react";

import type { FleetItem } from "@/hooks/use-fleet-items";
import { formatDuration } from "@/lib/time";

import { ChoiceRow } from "./choice-row";
import { DurationSheet } from "./duration-sheet";
import { useFormValue } from "./form-values";
import { listDurations } from "./time-options";

/** Sets the duration of every line. */
export function DurationPicker({
  fleetItems,
  startsAt,
}: {
  fleetItems: FleetItem[];
  startsAt: string;
}) {
  const [durationMinutes, setDurationMinutes] = useFormValue("durationMinutes");
  const [lines, setLines] = useFormValue("lines");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedItems = fleetItems.filter(({ id }) =>
    lines.some((line) => line.fleetItemId === id),
  );

  function selectDuration(minutes: number) {
    setDurationMinutes(minutes);
    if (lines.length > 0) setLines(lines.map((line) => ({ ...line, durationMinutes: minutes })));
  }

  return (
    <>
      <ChoiceRow
        choices={[
          ...listDurations(fleetItems, selectedItems, durationMinutes).map((minutes) => ({
            label: formatDuration(minutes),
            isSelected: minutes === durationMinutes,
            onPress: () => selectDuration(minutes),
          })),
          {
            label: "Other",
            accessibilityLabel: "Other length",
            onPress: () => setIsSheetOpen(true),
          },
        ]}
      />
      {isSheetOpen && (
        <DurationSheet
          title="Length"
          startsAt={startsAt}
          initialMinutes={durationMinutes}
          onSelect={selectDuration}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
