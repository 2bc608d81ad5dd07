import { LineDockAction } from "@/app/inspections/line-dock-action";
import { Button, Column, CraftTile, Row, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { formatLateness, getOverdueMinutes, type StatusLabel } from "@/lib/booking-status";
import type { Formatters } from "@/lib/formatters";
import { formatDuration } from "@/lib/time";

interface BookingLineRowProps {
  booking: BookingDetail;
  line: BookingLineDetail;
  onSwap: () => void;
}

function getLineStateLabel(
  line: BookingLineDetail,
  overdueMinutes: number,
  { formatTime }: Formatters,
): StatusLabel {
  if (overdueMinutes > 0) return { label: formatLateness(overdueMinutes), tone: "error" };
  switch (line.state) {
    case "reserved":
      return { label: "Reserved", tone: "muted" };
    case "out":
      return { label: `Out until ${formatTime(line.endsAt)}`, tone: "checkedOut" };
    case "returned":
      return { label: `Returned ${formatTime(line.returnedAt ?? line.endsAt)}`, tone: "muted" };
    case "cancelled":
      return { label: "Not rented", tone: "muted" };
  }
}

export function BookingLineRow({ booking, line, onSwap }: BookingLineRowProps) {
  const formatters = useFormatters();
  const state = getLineStateLabel(line, getOverdueMinutes([line], useNow()), formatters);
  const isCancelled = line.state === "cancelled";
  const isOpen = line.state === "reserved" || line.state === "out";
  const hasOwnStart = Date.parse(line.startsAt) !== Date.parse(booking.startsAt);
  const time = hasOwnStart
    ? formatters.formatTimeRange(line.startsAt, line.endsAt)
    : formatDuration(line.durationMinutes);
  return (
    <Column gap="sm">
      <Row gap="md">
        <CraftTile
          type={line.fleetItemType}
          size={40}
          tone={line.state === "reserved" ? "primary" : state.tone}
        />
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={3}>
            {line.fleetItemName}
          </Text>
          <Text variant="caption" color="muted">
            {time} ·{" "}
            <Text variant="caption" color={state.tone}>
              {state.label}
            </Text>
          </Text>
        </Column>
        {!isCancelled && <Text variant="bodyStrong">{formatters.formatMoney(line.price)}</Text>}
      </Row>
      {isOpen && (
        <Row>
          <Column flex>
            <Button
              variant="tonal"
              size="small"
              icon="swap-horizontal"
              label="Swap"
              accessibilityLabel={`Swap ${line.fleetItemName}`}
              onPress={onSwap}
            />
          </Column>
          <Column flex>
            <LineDockAction booking={booking} line={line} />
          </Column>
        </Row>
      )}
    </Column>
  );
}
