import { ExpandableList } from "@/components/expandable-list";
import { Banner, ListGroup, SectionTitle } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { EndOfDayResponse, CashEntry } from "@/lib/api/schema";
import { joinDetails } from "@/lib/text";

import { BalanceRow, BookingAmountRow } from "./balance-row";
import { MethodBreakdown, StaffBreakdown } from "./payment-breakdowns";

function CashEntryRow({ entry }: { entry: CashEntry }) {
  const { formatTime } = useFormatters();
  const isRefund = entry.kind === "refund";
  const details = [isRefund && "Refund", formatTime(entry.occurredAt), entry.staffName];
  return (
    <BookingAmountRow
      bookingId={entry.bookingId}
      title={entry.customerName}
      subtitle={joinDetails(...details)}
      amount={entry.amount}
      amountColor={isRefund ? "error" : undefined}
    />
  );
}

export function EndOfDaySections({ day }: { day: EndOfDayResponse }) {
  const { formatMoney } = useFormatters();
  const { cash, cashByStaff, cashEntries, allPayments, unpaid, outFleetItemCount } = day;
  return (
    <>
      {outFleetItemCount > 0 && (
        <Banner
          tone="checkedOut"
          icon="waves"
          message={`${outFleetItemCount} craft ${outFleetItemCount === 1 ? "is" : "are"} still out.`}
        />
      )}
      {unpaid.bookingCount > 0 && (
        <>
          <SectionTitle title="Still to collect" detail={formatMoney(unpaid.totalAmount)} />
          <ListGroup>
            <ExpandableList
              items={unpaid.bookings}
              noun="bookings"
              renderItem={(booking) => <BalanceRow booking={booking} />}
            />
          </ListGroup>
        </>
      )}
      <StaffBreakdown title="Cash by staff member" byStaff={cashByStaff} totals={cash} />
      {cashEntries.length > 0 && (
        <>
          <SectionTitle title="Cash in and out" detail={formatMoney(cash.netAmount)} />
          <ListGroup>
            <ExpandableList
              items={cashEntries}
              noun="entries"
              renderItem={(entry) => <CashEntryRow entry={entry} />}
            />
          </ListGroup>
        </>
      )}
      {allPayments && <MethodBreakdown title="All payments" payments={allPayments} />}
    </>
  );
}
