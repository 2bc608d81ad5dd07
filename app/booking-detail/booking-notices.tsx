import { Banner } from "@/components/ui";
import { useFleetItemsQuery } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { findLinesAwaitingReturn } from "@/lib/booking-status";
import { formatAwaitedReturn } from "@/lib/booking-text";

import { canMarkNoShow } from "./booking-actions";

interface BookingNoticesProps {
  booking: BookingDetail;
  onSwapLine: (line: BookingLineDetail) => void;
  onMarkNoShow: () => void;
}

export function BookingNotices({ booking, onSwapLine, onMarkNoShow }: BookingNoticesProps) {
  const now = useNow();
  const { formatTime, formatDateTime, toIsoDate } = useFormatters();
  const formatDueTime = (time: string) =>
    toIsoDate(time) === toIsoDate(now) ? formatTime(time) : formatDateTime(time);
  const { data: fleetItems = [] } = useFleetItemsQuery();
  const inactiveIds = fleetItems.filter(({ status }) => status !== "active").map(({ id }) => id);
  const inactiveLines = booking.lines.filter(
    ({ state, fleetItemId }) => state === "reserved" && inactiveIds.includes(fleetItemId),
  );
  return (
    <>
      {inactiveLines.map((line) => (
        <Banner
          key={line.id}
          tone="warning"
          icon="wrench-outline"
          title={`${line.fleetItemName} is out of service`}
          message="It can’t go out until it is active again."
          action={{ label: "Choose another craft", onPress: () => onSwapLine(line) }}
        />
      ))}
      {findLinesAwaitingReturn(booking.lines, now).map((line) => (
        <Banner
          key={line.id}
          tone="warning"
          title={formatAwaitedReturn([line])}
          message={`It was due back from another rental at ${formatDueTime(line.fleetItemDueBackAt ?? line.startsAt)}.`}
          action={{ label: "Choose another craft", onPress: () => onSwapLine(line) }}
        />
      ))}
      {booking.status === "pending" && booking.expiresAt && (
        <Banner
          tone="warning"
          icon="timer-sand"
          title="Waiting for the deposit"
          message={`Held until ${formatTime(booking.expiresAt)}, then released unless a payment arrives.`}
        />
      )}
      {booking.cancellationReason === "deposit_expired" && (
        <Banner tone="muted" message="Released because the deposit wasn’t paid in time." />
      )}
      {canMarkNoShow(booking, now) && (
        <Banner
          tone="warning"
          icon="account-clock-outline"
          message="This booking started over an hour ago and nothing has gone out."
          action={{ label: "Mark no-show", onPress: onMarkNoShow }}
        />
      )}
    </>
  );
}
