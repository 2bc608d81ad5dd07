import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button, Column, Icon, ListGroup, ListRow, Row, Skeleton, Text } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { useAlternativesQuery } from "@/hooks/use-availability";
import { useFormatters } from "@/hooks/use-formatters";
import { createThemedStyles } from "@/hooks/use-theme";
import type { BookingAlternatives, BookingConflict, QuoteRequest } from "@/lib/api/schema";
import { describeConflict } from "@/lib/booking-conflicts";
import { formatFleetItemNames } from "@/lib/booking-text";

import { useFormValue } from "./form-values";
import { applyReplacements } from "./line-selection";
import { shiftTime } from "./requests";

const MAX_LISTED_CONFLICT_COUNT = 4;

export function ConflictPanel({
  conflicts,
  request,
}: {
  conflicts: BookingConflict[];
  request: QuoteRequest;
}) {
  const styles = useStyles();
  const alternativesQuery = useAlternativesQuery(request);
  const hiddenCount = conflicts.length - MAX_LISTED_CONFLICT_COUNT;
  const hasBooking = conflicts.some(({ reason }) => reason === "booking");
  return (
    <View role="alert" aria-live="polite" style={styles.panel}>
      <Row>
        <Icon name="alert-circle" color="error" />
        <Text role="heading" variant="cardTitle" color="error">
          {hasBooking ? "Already booked" : "Not available"}
        </Text>
      </Row>
      <ListGroup>
        {conflicts.slice(0, MAX_LISTED_CONFLICT_COUNT).map((conflict, index) => (
          <ConflictRow key={index} conflict={conflict} />
        ))}
        {hiddenCount > 0 && <ListRow title={`and ${hiddenCount} more`} />}
      </ListGroup>
      {alternativesQuery.data && <Fixes alternatives={alternativesQuery.data} request={request} />}
      {alternativesQuery.isLoading && <Skeleton height={sizes.touchTarget} radius={radii.input} />}
    </View>
  );
}

function ConflictRow({ conflict }: { conflict: BookingConflict }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { bookingId, bookingNumber, customerName, fleetItemName, startsAt, endsAt, lineState } =
    conflict;
  if (!startsAt || !endsAt) return <ListRow title={describeConflict(conflict, formatters)} />;
  const time = formatters.formatTimeRange(startsAt, endsAt);
  if (!bookingId) return <ListRow title={`${fleetItemName} is closed`} subtitle={time} />;
  return (
    <ListRow
      title={`${customerName} · #${bookingNumber}`}
      subtitle={`${fleetItemName} · ${lineState === "out" ? "Out, " : ""}${time}`}
      onPress={() => navigation.navigate("BookingDetail", { bookingId })}
    />
  );
}

function Fixes({
  alternatives: { replacements, startTimes },
  request,
}: {
  alternatives: BookingAlternatives;
  request: QuoteRequest;
}) {
  const { formatDateTime, formatMoney, formatTime, toIsoDate } = useFormatters();
  const [lines, setLines] = useFormValue("lines");
  const [, setStartsAt] = useFormValue("startsAt");
  const [onlyReplacement] = replacements.length === 1 ? replacements : [];
  const isRepriced = onlyReplacement && lines[onlyReplacement.lineIndex]?.id === undefined;
  const price = isRepriced ? ` · ${formatMoney(onlyReplacement.price, { trimZeros: true })}` : "";

  if (replacements.length + startTimes.length === 0) {
    return <Text color="error">Try another craft, time or length.</Text>;
  }
  return (
    <Column gap="sm">
      {replacements.length > 0 && (
        <Button
          size="small"
          icon="swap-horizontal"
          label={`Use ${formatFleetItemNames(replacements)}${price}`}
          onPress={() => setLines(applyReplacements(lines, replacements))}
        />
      )}
      {startTimes.map((firstLineStart) => {
        const startsAt = shiftTime(firstLineStart, -(lines[0]?.offsetMs ?? 0));
        const isSameDay = toIsoDate(startsAt) === toIsoDate(request.startsAt ?? startsAt);
        return (
          <Button
            key={startsAt}
            size="small"
            variant="secondary"
            icon="clock-outline"
            label={
              isSameDay ? `Start at ${formatTime(startsAt)}` : `Start ${formatDateTime(startsAt)}`
            }
            onPress={() => setStartsAt(startsAt)}
          />
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.errorTint,
  },
}));
