import { Banner, QueryState, SelectField, Skeleton } from "@/components/ui";
import { sizes } from "@/constants/theme";
import { useAvailabilityQuery } from "@/hooks/use-availability";
import { useFleetItemsQuery } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { BookingLineDetail } from "@/lib/api/schema";
import { FLEET_ITEM_TYPE_LABELS } from "@/lib/fleet-item-types";
import { getMinutesBetween } from "@/lib/time";

const MIN_DURATION_MINUTES = 5;

interface ReplacementFieldProps {
  line: BookingLineDetail;
  value: string | undefined;
  onChange: (fleetItemId: string) => void;
}

/** Offers the fleet items that are free for the rest of `line`, those of its own type first. */
export function ReplacementField({ line, value, onChange }: ReplacementFieldProps) {
  const now = useNow().startOf("minute");
  const { formatTime } = useFormatters();
  const remainingMinutes = getMinutesBetween(now, line.endsAt);
  const { data: fleetItems = [] } = useFleetItemsQuery();
  const availabilityQuery = useAvailabilityQuery({
    startsAt: now.toJSDate().toISOString(),
    durationMinutes: Math.max(remainingMinutes, MIN_DURATION_MINUTES),
  });
  if (remainingMinutes < MIN_DURATION_MINUTES) {
    return (
      <Banner
        tone="warning"
        message="This rental’s time is up. Check the craft in, or extend the booking first."
      />
    );
  }

  const isSameType = ({ type }: { type: string }) => Number(type === line.fleetItemType);
  return (
    <QueryState query={availabilityQuery} skeleton={<Skeleton height={sizes.button} />}>
      {(availability) => {
        const options = fleetItems
          .filter(({ id }) => availability.get(id)?.status === "free")
          .sort((left, right) => isSameType(right) - isSameType(left))
          .map(({ id, name, type }) => ({
            value: id,
            label: name,
            description: FLEET_ITEM_TYPE_LABELS[type].singular,
          }));
        const dueTime = formatTime(line.endsAt);
        return options.length === 0 ? (
          <Banner tone="warning" message={`No other craft is free until ${dueTime}.`} />
        ) : (
          <SelectField
            label="Swap for"
            placeholder="Choose a free craft"
            hint={`Until ${dueTime}, at no extra charge.`}
            options={options}
            value={value}
            onChange={onChange}
          />
        );
      }}
    </QueryState>
  );
}
