import {
  CraftTile,
  IconTile,
  ListGroup,
  Row,
  SectionTitle,
  StatCard,
  type IconName,
} from "@/components/ui";
import { ExpandableList } from "@/components/expandable-list";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingTotals, FleetUsage, ReportResponse, SourceTotals } from "@/lib/api/schema";
import { formatCount } from "@/lib/text";

import { BarRow, calculateShare, formatPercentage } from "./bar-row";

const SOURCES: Record<SourceTotals["source"], { label: string; icon: IconName }> = {
  manual: { label: "Booked by staff", icon: "phone-outline" },
  walkup: { label: "Walk-up", icon: "walk" },
  online: { label: "Online", icon: "web" },
};

export function ReportStats({ report }: { report: ReportResponse }) {
  const { formatMoney } = useFormatters();
  const { bookings, fleet, payments } = report;
  const lostCounts = [
    bookings.cancelledCount > 0 && `${bookings.cancelledCount} cancelled`,
    bookings.noShowCount > 0 && formatCount(bookings.noShowCount, "no-show"),
  ].filter(Boolean);
  return (
    <>
      <Row gap="md" align="stretch">
        <StatCard
          label="Bookings"
          icon="calendar-check-outline"
          value={bookings.bookingCount}
          caption={lostCounts.join(" · ") || "None cancelled"}
        />
        <StatCard
          label="Fleet in use"
          icon="speedometer"
          tone="checkedOut"
          value={formatPercentage(fleet.utilizationPct)}
          caption="of opening hours"
        />
      </Row>
      <Row gap="md" align="stretch">
        <StatCard
          label="Tax billed"
          icon="percent-outline"
          tone="info"
          value={formatMoney(bookings.taxAmount)}
          caption={`in ${formatMoney(bookings.billedAmount)} billed`}
        />
        <StatCard
          label="Refunds"
          icon="cash-refund"
          tone="error"
          value={formatMoney(payments.totals.refundedAmount)}
          caption={formatCount(payments.totals.refundCount, "refund")}
        />
      </Row>
    </>
  );
}

export function SourceBreakdown({ bookings }: { bookings: BookingTotals }) {
  const { formatMoney } = useFormatters();
  if (bookings.bookingCount === 0) return null;
  return (
    <>
      <SectionTitle title="Bookings by source" />
      <ListGroup>
        {bookings.bySource.map(({ source, bookingCount, billedAmount }) => (
          <BarRow
            key={source}
            leading={<IconTile icon={SOURCES[source].icon} size={40} />}
            label={SOURCES[source].label}
            value={String(bookingCount)}
            caption={`${formatMoney(billedAmount)} billed`}
            percentage={calculateShare(bookingCount, bookings.bookingCount)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function FleetBreakdown({ fleet }: { fleet: FleetUsage }) {
  const { formatMoney } = useFormatters();
  if (!fleet.fleetItems.some((item) => item.rentalCount + item.rentedMinutes > 0)) return null;
  return (
    <>
      <SectionTitle title="Revenue per craft" detail="Before tax" />
      <ListGroup>
        <ExpandableList
          items={fleet.fleetItems}
          noun="craft"
          renderItem={(item) => (
            <BarRow
              leading={<CraftTile type={item.type} size={40} />}
              label={item.name}
              value={formatMoney(item.revenueAmount)}
              caption={formatCount(item.rentalCount, "rental")}
              percentage={item.utilizationPct}
              percentageLabel="in use"
            />
          )}
        />
      </ListGroup>
    </>
  );
}
