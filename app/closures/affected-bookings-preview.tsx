import { ExpandableList } from "@/components/expandable-list";
import { Banner, Card, Column, ListRow } from "@/components/ui";
import { useClosurePreviewQuery } from "@/hooks/use-closures";
import { useFormatters } from "@/hooks/use-formatters";
import type { PeriodScope } from "@/lib/api/schema";
import { formatFleetItemNames } from "@/lib/booking-text";
import { formatCount } from "@/lib/text";

/** A closure saves whatever it affects, so nothing is shown while this cannot be loaded. */
export function AffectedBookingsPreview({ scope }: { scope: PeriodScope }) {
  const { formatDateTime } = useFormatters();
  const { data: bookings, fetchStatus } = useClosurePreviewQuery(scope);
  if (!bookings || fetchStatus === "paused") return null;
  if (bookings.length === 0) return <Banner tone="success" message="No bookings are affected." />;
  return (
    <Column gap="md">
      <Banner
        tone="warning"
        title={`${formatCount(bookings.length, "booking")} affected`}
        message="Nothing is cancelled by saving. Next you can move or cancel each booking, or all of them."
      />
      <Card padded={false}>
        <ExpandableList
          items={bookings}
          noun="bookings"
          renderItem={({ customer, lines, startsAt }) => (
            <ListRow
              title={customer.name}
              subtitle={`${formatDateTime(startsAt)} · ${formatFleetItemNames(lines)}`}
            />
          )}
        />
      </Card>
    </Column>
  );
}
