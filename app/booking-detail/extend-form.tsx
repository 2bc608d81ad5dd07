import { useState } from "react";

import {
  Banner,
  Button,
  Card,
  Divider,
  QueryState,
  SegmentedControl,
  Skeleton,
  ValueRow,
} from "@/components/ui";
import { radii } from "@/constants/theme";
import { useQuoteQuery } from "@/hooks/use-availability";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingDetail, Quote } from "@/lib/api/schema";
import { describeConflict } from "@/lib/booking-conflicts";
import {
  buildBookingUpdate,
  buildUpdateQuoteRequest,
  type LineChanges,
} from "@/lib/booking-update";
import { getAmountSign, subtractAmounts } from "@/lib/money";
import { formatDuration } from "@/lib/time";

import { getOpenLines } from "./booking-actions";
import { useChangeLines } from "./use-change-lines";

const EXTENSION_OPTIONS = [
  { value: "30", label: "30 minutes" },
  { value: "60", label: "60 minutes" },
];
const PREVIEW_HEIGHT = 140;

export function ExtendForm({ booking, onClose }: { booking: BookingDetail; onClose: () => void }) {
  // The lines as they were on opening: extending the live booking would extend twice on a retry.
  const [initialLines] = useState(() => getOpenLines(booking));
  const [extraMinutes, setExtraMinutes] = useState(30);
  const formatters = useFormatters();
  const { changeLines, isSaving, errorMessage } = useChangeLines(booking, onClose);

  const lineChanges: LineChanges = Object.fromEntries(
    initialLines.map((line) => [line.id, { durationMinutes: line.durationMinutes + extraMinutes }]),
  );
  const quoteQuery = useQuoteQuery(
    buildUpdateQuoteRequest(booking.id, buildBookingUpdate(booking, lineChanges)),
  );
  const currentQuote = quoteQuery.isPlaceholderData ? undefined : quoteQuery.data;
  const conflicts = currentQuote?.conflicts ?? [];
  const duration = formatDuration(extraMinutes);

  return (
    <>
      <SegmentedControl
        label="Extra time"
        options={EXTENSION_OPTIONS}
        value={String(extraMinutes)}
        onChange={(value) => setExtraMinutes(Number(value))}
      />
      <QueryState
        query={quoteQuery}
        skeleton={<Skeleton height={PREVIEW_HEIGHT} radius={radii.card} />}
      >
        {(quote) => <ExtensionPreview booking={booking} quote={quote} />}
      </QueryState>
      {conflicts.length > 0 ? (
        <Banner
          tone="error"
          title="Already booked"
          message={conflicts.map((conflict) => describeConflict(conflict, formatters)).join("\n")}
        />
      ) : (
        errorMessage && <Banner tone="error" message={errorMessage} />
      )}
      <Button
        label={`Extend by ${duration}`}
        isLoading={isSaving}
        disabled={!currentQuote || conflicts.length > 0}
        onPress={() => changeLines(lineChanges, `Extended by ${duration}`)}
      />
    </>
  );
}

function ExtensionPreview({ booking, quote }: { booking: BookingDetail; quote: Quote }) {
  const { formatMoney, formatTime } = useFormatters();
  const endTimes = quote.lines.map((line) => line.endsAt);
  const endsAt = endTimes.reduce((latest, time) =>
    Date.parse(time) > Date.parse(latest) ? time : latest,
  );
  const difference = subtractAmounts(quote.total, booking.total);
  const sign = getAmountSign(difference);
  return (
    <Card>
      <ValueRow label="Due back" value={`${formatTime(booking.endsAt)} → ${formatTime(endsAt)}`} />
      <ValueRow label="New total" value={formatMoney(quote.total)} />
      <Divider />
      <ValueRow
        emphasis="total"
        label="Price difference"
        value={sign === 0 ? "None" : `${sign > 0 ? "+" : ""}${formatMoney(difference)}`}
      />
    </Card>
  );
}
