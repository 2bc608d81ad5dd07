import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { showToast } from "@/components/ui";
import { getBookingQueryOptions, useQuoteMutation } from "@/hooks/use-bookings";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { BookingDetail, CalendarLine } from "@/lib/api/schema";
import { BOOKING_ERROR_MESSAGES, describeConflict } from "@/lib/booking-conflicts";
import { buildBookingUpdate, buildUpdateQuoteRequest } from "@/lib/booking-update";

import { buildMoveChanges, getTimeShiftMs, listOtherReservedLines } from "./line-move";
import { MoveSheet, type CheckedMove } from "./move-sheet";

interface MoveConfirmationProps {
  calendarLine: CalendarLine;
  fleetItem: FleetItem;
  startMs: number;
  onMoved: (booking: BookingDetail) => void;
  onCancel: () => void;
}

/** Mounted on a drop: checks the move with the server, then asks for it or refuses it. */
export function MoveConfirmation({
  calendarLine,
  fleetItem,
  startMs,
  onMoved,
  onCancel,
}: MoveConfirmationProps) {
  const queryClient = useQueryClient();
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const quoteMutation = useQuoteMutation();
  const [move, setMove] = useState<CheckedMove>();

  /** Resolves to the move, or to the reason why it is impossible. */
  const checkMove = useEffectEvent(async (): Promise<CheckedMove | string> => {
    if (!isOnline) return "Moving a booking needs a connection.";
    const booking = await queryClient.fetchQuery({
      ...getBookingQueryOptions(calendarLine.bookingId),
      staleTime: 0,
      networkMode: "always",
      retry: false,
    });
    const line = booking.lines.find(({ id }) => id === calendarLine.id);
    if (line?.state !== "reserved") return "This booking has just changed, so it wasn’t moved.";

    const target = { fleetItemId: fleetItem.id, startMs };
    const quoteMove = (includesOtherLines: boolean) => {
      const changes = buildMoveChanges(booking, line, target, {
        keepPrice: false,
        includesOtherLines,
      });
      return quoteMutation.mutateAsync(
        buildUpdateQuoteRequest(booking.id, buildBookingUpdate(booking, changes)),
      );
    };
    const otherLines =
      getTimeShiftMs(line, target) === 0 ? [] : listOtherReservedLines(booking, line);
    const [quote, groupQuote] = await Promise.all([
      quoteMove(false),
      otherLines.length > 0 ? quoteMove(true) : null,
    ]);
    if (quote.conflicts[0]) return describeConflict(quote.conflicts[0], formatters);
    return {
      booking,
      line,
      fleetItem,
      target,
      quote,
      otherLines,
      otherLinesConflict: groupQuote?.conflicts[0],
    };
  });

  function refuseMove(message: string) {
    showToast({ tone: "error", message });
    onCancel();
  }
  const showOutcome = useEffectEvent((outcome: CheckedMove | string) =>
    typeof outcome === "string" ? refuseMove(outcome) : setMove(outcome),
  );

  useEffect(() => {
    let isMounted = true;
    void checkMove()
      .catch((error: unknown) => getErrorMessage(error, BOOKING_ERROR_MESSAGES))
      .then((outcome) => isMounted && showOutcome(outcome));
    return () => {
      isMounted = false;
    };
  }, []);

  return (
    move && <MoveSheet move={move} onMoved={onMoved} onRefused={refuseMove} onCancel={onCancel} />
  );
}
