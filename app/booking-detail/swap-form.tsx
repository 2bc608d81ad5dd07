import { Fragment, useState } from "react";

import {
  Banner,
  Button,
  CraftTile,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  RadioGroup,
  Row,
  SectionTitle,
  Text,
} from "@/components/ui";
import { useAvailabilityQuery } from "@/hooks/use-availability";
import { useFleetItemsQuery, type FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { isFleetItemOverdue, sortOverdueLast } from "@/lib/fleet-item-overdue";
import { FLEET_ITEM_TYPE_LABELS, FLEET_ITEM_TYPES } from "@/lib/fleet-item-types";
import { compareAmounts } from "@/lib/money";
import { formatCount } from "@/lib/text";

import { getOpenLines } from "./booking-actions";
import { useChangeLines } from "./use-change-lines";

interface SwapFormProps {
  booking: BookingDetail;
  line: BookingLineDetail;
  onClose: () => void;
}

type Candidate = FleetItem & { price: string };

export function SwapForm(formProps: SwapFormProps) {
  const [candidate, setCandidate] = useState<Candidate | null>(null);
  if (!candidate) return <CandidateList {...formProps} onSelect={setCandidate} />;
  return (
    <SwapConfirmation {...formProps} candidate={candidate} onBack={() => setCandidate(null)} />
  );
}

function CandidateList({
  booking,
  line,
  onSelect,
}: SwapFormProps & { onSelect: (candidate: Candidate) => void }) {
  const { formatMoney } = useFormatters();
  const now = useNow();
  const fleetQuery = useFleetItemsQuery();
  const availabilityQuery = useAvailabilityQuery({
    startsAt: line.startsAt,
    durationMinutes: line.durationMinutes,
    bookingId: booking.id,
  });
  const usedIds = new Set(getOpenLines(booking).map(({ fleetItemId }) => fleetItemId));
  const candidates =
    availabilityQuery.data &&
    fleetQuery.data?.flatMap((fleetItem) => {
      const availability = availabilityQuery.data.get(fleetItem.id);
      const isOffered = availability?.status === "free" && !usedIds.has(fleetItem.id);
      return isOffered ? [{ ...fleetItem, price: availability.price }] : [];
    });

  function renderType(type: FleetItem["type"], loadedCandidates: Candidate[]) {
    const candidatesOfType = loadedCandidates.filter((candidate) => candidate.type === type);
    if (candidatesOfType.length === 0) return null;
    return (
      <Fragment key={type}>
        <SectionTitle title={FLEET_ITEM_TYPE_LABELS[type].plural} />
        <ListGroup>
          {sortOverdueLast(candidatesOfType, now).map((candidate) => (
            <ListRow
              key={candidate.id}
              leading={<CraftTile type={type} size={36} />}
              title={candidate.name}
              subtitle={
                isFleetItemOverdue(candidate, now)
                  ? "Overdue, not back yet"
                  : `Up to ${formatCount(candidate.capacity, "rider")}`
              }
              value={formatMoney(candidate.price)}
              onPress={() => onSelect(candidate)}
            />
          ))}
        </ListGroup>
      </Fragment>
    );
  }

  return (
    <QueryState
      query={{ ...(fleetQuery.data ? availabilityQuery : fleetQuery), data: candidates }}
      isEmpty={(loadedCandidates) => loadedCandidates.length === 0}
      empty={
        <EmptyState
          illustration={line.fleetItemType}
          title="Nothing else is free"
          message="Edit the booking to try another time."
        />
      }
    >
      {(loadedCandidates) =>
        [...new Set([line.fleetItemType, ...FLEET_ITEM_TYPES])].map((type) =>
          renderType(type, loadedCandidates),
        )
      }
    </QueryState>
  );
}

function SwapConfirmation({
  booking,
  line,
  candidate,
  onBack,
  onClose,
}: SwapFormProps & { candidate: Candidate; onBack: () => void }) {
  const { formatMoney } = useFormatters();
  const [pricing, setPricing] = useState<"keep" | "reprice">("keep");
  const { changeLines, isSaving, errorMessage } = useChangeLines(booking, onClose);
  const seatCount = booking.lines.reduce(
    (sum, { capacity }) => sum + capacity,
    candidate.capacity - line.capacity,
  );

  function swapLine() {
    const change = { fleetItemId: candidate.id, keepPrice: pricing === "keep" };
    return changeLines({ [line.id]: change }, `Swapped to ${candidate.name}`);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<CraftTile type={candidate.type} />}
          title={candidate.name}
          subtitle={`Instead of ${line.fleetItemName}`}
        />
      </ListGroup>
      {compareAmounts(candidate.price, line.price) === 0 ? (
        <Text color="muted">The price stays {formatMoney(line.price)}.</Text>
      ) : (
        <RadioGroup
          label="Price"
          value={pricing}
          onSelect={setPricing}
          options={[
            {
              value: "keep",
              label: `Keep ${formatMoney(line.price)}`,
              description: "The price that was agreed",
            },
            {
              value: "reprice",
              label: `Charge ${formatMoney(candidate.price)}`,
              description: `The usual price of ${candidate.name}`,
            },
          ]}
        />
      )}
      {seatCount < booking.riderCount && (
        <Banner
          tone="warning"
          message={`There will only be room for ${seatCount} of the ${booking.riderCount} riders.`}
        />
      )}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Row gap="md">
        <Button flex variant="secondary" label="Choose another" onPress={onBack} />
        <Button flex label="Swap craft" isLoading={isSaving} onPress={swapLine} />
      </Row>
    </>
  );
}
