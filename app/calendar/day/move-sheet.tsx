import { useState } from "react";

import { useTellCustomer } from "@/app/documents/use-tell-customer";
import {
  Banner,
  Button,
  CraftTile,
  ListGroup,
  ListRow,
  RadioGroup,
  Sheet,
  SwitchRow,
  Text,
} from "@/components/ui";
import { useUpdateBookingMutation } from "@/hooks/use-bookings";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { getErrorMessage } from "@/lib/api/error-messages";
import { isApiError } from "@/lib/api/errors";
import type { BookingConflict, BookingDetail, BookingLineDetail, Quote } from "@/lib/api/schema";
import { BOOKING_ERROR_MESSAGES, describeConflict } from "@/lib/booking-conflicts";
import { formatFleetItemNames } from "@/lib/booking-text";
import { buildBookingUpdate } from "@/lib/booking-update";
import { playHaptic } from "@/lib/haptics";
import { compareAmounts, getAmountSign, subtractAmounts } from "@/lib/money";

import { MINUTE_MS } from "../layout/metrics";
import { buildMoveChanges, type MoveTarget } from "./line-move";

export interface CheckedMove {
  booking: BookingDetail;
  line: BookingLineDetail;
  fleetItem: FleetItem;
  target: MoveTarget;
  /** The booking with the line at the price of its new fleet item. */
  quote: Quote;
  /** The lines that could shift with it, and what would stop them. */
  otherLines: BookingLineDetail[];
  otherLinesConflict: BookingConflict | undefined;
}

interface MoveSheetProps {
  move: CheckedMove;
  onMoved: (booking: BookingDetail) => void;
  onRefused: (message: string) => void;
  onCancel: () => void;
}

export function MoveSheet({ move, onMoved, onRefused, onCancel }: MoveSheetProps) {
  const { booking, line, fleetItem, target, quote, otherLines, otherLinesConflict } = move;
  const formatters = useFormatters();
  const { formatMoney, formatTime, formatTimeRange } = formatters;
  const tellCustomer = useTellCustomer();
  const updateMutation = useUpdateBookingMutation();
  const [pricing, setPricing] = useState<"keep" | "reprice">("keep");
  const [includesOtherLines, setIncludesOtherLines] = useState(false);

  const startsAt = new Date(target.startMs).toISOString();
  const endsAt = new Date(target.startMs + line.durationMinutes * MINUTE_MS).toISOString();
  const difference = subtractAmounts(quote.total, booking.total);

  async function saveMove() {
    const changes = buildMoveChanges(booking, line, target, {
      keepPrice: pricing === "keep",
      includesOtherLines,
    });
    try {
      onMoved(
        await updateMutation.mutateAsync({
          id: booking.id,
          body: buildBookingUpdate(booking, changes),
        }),
      );
      tellCustomer(booking.id, "change", `Moved to ${fleetItem.name} at ${formatTime(startsAt)}`);
    } catch (error) {
      // After any other failure the sheet stays open, and a retry reuses its idempotency key.
      if (isApiError(error) && error.status === 409)
        onRefused(getErrorMessage(error, BOOKING_ERROR_MESSAGES));
      else playHaptic("error");
    }
  }

  return (
    <Sheet
      isOpen
      onClose={onCancel}
      title="Move this rental?"
      subtitle={`${booking.customer.name} · #${booking.number}`}
      footer={
        <>
          <Button
            flex
            variant="secondary"
            label="Leave it"
            disabled={updateMutation.isPending}
            onPress={onCancel}
          />
          <Button flex label="Move" isLoading={updateMutation.isPending} onPress={saveMove} />
        </>
      }
    >
      <ListGroup>
        <ListRow
          leading={<CraftTile type={line.fleetItemType} tone="muted" size={40} />}
          title={line.fleetItemName}
          subtitle={formatTimeRange(line.startsAt, line.endsAt)}
          value="From"
        />
        <ListRow
          leading={<CraftTile type={fleetItem.type} tone="info" size={40} />}
          title={fleetItem.name}
          subtitle={formatTimeRange(startsAt, endsAt)}
          value="To"
        />
        {otherLines.length > 0 && (
          <SwitchRow
            label={`Move ${formatFleetItemNames(otherLines)} too`}
            subtitle={
              otherLinesConflict
                ? describeConflict(otherLinesConflict, formatters)
                : "On the same booking"
            }
            disabled={otherLinesConflict !== undefined}
            value={includesOtherLines}
            onChange={setIncludesOtherLines}
          />
        )}
      </ListGroup>
      {compareAmounts(quote.total, booking.total) === 0 ? (
        <Text color="muted">The total stays {formatMoney(booking.total)}.</Text>
      ) : (
        <RadioGroup
          label="Price"
          value={pricing}
          onSelect={setPricing}
          options={[
            {
              value: "keep",
              label: `Keep the total at ${formatMoney(booking.total)}`,
              description: "The price that was agreed",
            },
            {
              value: "reprice",
              label: `Change it to ${formatMoney(quote.total)}`,
              description: `${getAmountSign(difference) > 0 ? "+" : ""}${formatMoney(difference)} at the usual price of ${fleetItem.name}`,
            },
          ]}
        />
      )}
      {quote.maxRiderCount < booking.riderCount && (
        <Banner
          tone="warning"
          message={`There will only be room for ${quote.maxRiderCount} of the ${booking.riderCount} riders.`}
        />
      )}
      {updateMutation.error && (
        <Banner
          tone="error"
          message={getErrorMessage(updateMutation.error, BOOKING_ERROR_MESSAGES)}
        />
      )}
    </Sheet>
  );
}
