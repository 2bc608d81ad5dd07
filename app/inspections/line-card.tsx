import { Badge, Card, Column, CraftTile, Row, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingLineDetail, InspectionResponse } from "@/lib/api/schema";

import { formatReadings } from "./findings";
import { InspectionPhotos } from "./inspection-photos";

interface LineCardProps {
  line: BookingLineDetail;
  /** Such as "1 of 2". */
  progress?: string;
  checkOut?: InspectionResponse;
}

/** The fleet item being inspected, with its check-out evidence if it is out. */
export function LineCard({ line, progress, checkOut }: LineCardProps) {
  const { formatTime, formatTimeRange } = useFormatters();
  return (
    <Card>
      <Row gap="md">
        <CraftTile type={line.fleetItemType} />
        <Column flex>
          <Text role="heading" variant="cardTitle" numberOfLines={2}>
            {line.fleetItemName}
          </Text>
          <Text variant="caption" color="muted">
            {checkOut
              ? `Out ${formatTime(checkOut.occurredAt)} · ${formatReadings(checkOut)}`
              : formatTimeRange(line.startsAt, line.endsAt)}
          </Text>
        </Column>
        {progress && <Badge label={progress} />}
      </Row>
      {checkOut && (checkOut.hasDamage || checkOut.notes) ? (
        <Text variant="caption" color="muted">
          {checkOut.hasDamage ? "Already damaged at check-out. " : "At check-out: "}
          {checkOut.notes}
        </Text>
      ) : null}
      {checkOut && <InspectionPhotos inspection={checkOut} />}
    </Card>
  );
}
