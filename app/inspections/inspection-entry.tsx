import { Badge, Column, Icon, Row, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { usePendingChanges } from "@/hooks/use-pending-changes";
import type { InspectionResponse } from "@/lib/api/schema";
import { formatLateness } from "@/lib/booking-status";
import { joinDetails } from "@/lib/text";

import { describeProblems, formatReadings } from "./findings";
import { InspectionPhotos } from "./inspection-photos";

export function InspectionEntry({ inspection }: { inspection: InspectionResponse }) {
  const { formatDateTime } = useFormatters();
  const isPending = usePendingChanges().some(({ id }) => id === inspection.id);
  const { phase, occurredAt, staffName, lateMinutes, notes } = inspection;
  const problems = describeProblems(inspection.missingVestCount, inspection.hasDamage);
  return (
    <Row gap="md" align="flex-start">
      <Icon name={phase === "out" ? "logout" : "login"} />
      <Column flex gap="xs">
        <Column>
          <Text>
            {phase === "out" ? "Out" : "In"} · {formatReadings(inspection)}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(staffName, formatDateTime(occurredAt))}
          </Text>
        </Column>
        {(isPending || problems || lateMinutes > 0) && (
          <Row wrap gap="xs">
            {isPending && <Badge tone="warning" label="Pending" />}
            {problems && <Badge tone="warning" label={problems} />}
            {lateMinutes > 0 && <Badge tone="error" label={formatLateness(lateMinutes)} />}
          </Row>
        )}
        {notes ? <Text variant="caption">{notes}</Text> : null}
        <InspectionPhotos inspection={inspection} />
      </Column>
    </Row>
  );
}
