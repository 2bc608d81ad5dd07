import { useState } from "react";
import { StyleSheet } from "react-native";

import { Banner, Button, Column, IconButton, ListGroup, Row, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import type { Quote, QuoteLine } from "@/lib/api/schema";
import { formatDuration } from "@/lib/time";

import { DurationSheet } from "./duration-sheet";
import { useFormValue, type LineValue } from "./form-values";
import { shiftTime } from "./requests";
import { listDurations } from "./time-options";

interface SelectedLinesProps {
  fleetItems: FleetItem[];
  /** Includes items that have left the fleet but are still on the booking. */
  itemsById: Map<string, { name: string }>;
  startsAt: string;
  quote: Quote | undefined;
}

export function SelectedLines({ fleetItems, itemsById, startsAt, quote }: SelectedLinesProps) {
  const [lines, setLines] = useFormValue("lines");
  const [, setSharedDuration] = useFormValue("durationMinutes");
  const [editedLine, setEditedLine] = useState<LineValue | null>(null);
  if (lines.length === 0) return null;

  function setLineDuration({ id, fleetItemId }: LineValue, durationMinutes: number) {
    const newLines = lines.map((line) =>
      line.id === id && line.fleetItemId === fleetItemId ? { ...line, durationMinutes } : line,
    );
    setLines(newLines);
    if (newLines.every((line) => line.durationMinutes === durationMinutes))
      setSharedDuration(durationMinutes);
  }

  return (
    <>
      <ListGroup>
        {lines.map((line, index) => (
          <SelectedLine
            key={line.id ?? line.fleetItemId}
            line={line}
            name={itemsById.get(line.fleetItemId)?.name ?? "Deleted craft"}
            startsAt={shiftTime(startsAt, line.offsetMs)}
            quoteLine={quote?.lines.find(
              ({ fleetItemId }, quoteIndex) =>
                fleetItemId === line.fleetItemId && quoteIndex >= index,
            )}
            onEditDuration={() => setEditedLine(line)}
            onSetDuration={(minutes) => setLineDuration(line, minutes)}
            onRemove={() => setLines(lines.filter((other) => other !== line))}
          />
        ))}
      </ListGroup>
      {editedLine && (
        <DurationSheet
          title={`Length for ${itemsById.get(editedLine.fleetItemId)?.name ?? "this craft"}`}
          startsAt={shiftTime(startsAt, editedLine.offsetMs)}
          initialMinutes={editedLine.durationMinutes}
          suggestions={listDurations(
            fleetItems,
            fleetItems.filter(({ id }) => id === editedLine.fleetItemId),
            editedLine.durationMinutes,
          )}
          onSelect={(minutes) => setLineDuration(editedLine, minutes)}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

interface SelectedLineProps {
  line: LineValue;
  name: string;
  startsAt: string;
  quoteLine: QuoteLine | undefined;
  onEditDuration: () => void;
  onSetDuration: (minutes: number) => void;
  onRemove: () => void;
}

function SelectedLine({
  line,
  name,
  startsAt,
  quoteLine,
  onEditDuration,
  onSetDuration,
  onRemove,
}: SelectedLineProps) {
  const { formatMoney, formatTime } = useFormatters();
  const duration = formatDuration(line.durationMinutes);
  const cheaperPreset =
    quoteLine?.durationMinutes === line.durationMinutes ? quoteLine.cheaperPreset : null;
  return (
    <Column>
      <Row gap="xs" style={[styles.row, line.isOut && styles.rowWithoutRemove]}>
        <Column flex>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="muted">
            {quoteLine ? formatMoney(quoteLine.price) : "–"}
            {line.offsetMs !== 0 && ` · from ${formatTime(startsAt)}`}
          </Text>
        </Column>
        <Button
          variant="tonal"
          size="small"
          icon="timer-outline"
          label={duration}
          accessibilityLabel={`Length for ${name}: ${duration}`}
          onPress={onEditDuration}
        />
        {!line.isOut && <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />}
      </Row>
      {cheaperPreset && (
        <Column style={styles.suggestion}>
          <Banner
            tone="success"
            icon="tag-outline"
            message={`${formatDuration(cheaperPreset.durationMinutes)} costs less: ${formatMoney(cheaperPreset.price)}`}
            action={{
              label: `Make it ${formatDuration(cheaperPreset.durationMinutes)}`,
              onPress: () => onSetDuration(cheaperPreset.durationMinutes),
            }}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  rowWithoutRemove: { paddingRight: 14 },
  suggestion: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
