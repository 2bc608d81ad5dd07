import type { ReactNode } from "react";

import { Avatar, IconTile, ListGroup, SectionTitle, type IconName } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { LedgerSummary, LedgerTotals, StaffTotals } from "@/lib/api/schema";
import { PAYMENT_METHOD_LABELS, type PaymentMethod } from "@/lib/payment-labels";
import { formatCount } from "@/lib/text";

import { BarRow, calculateShare } from "./bar-row";

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: "cash",
  card: "credit-card-outline",
  zelle: "bank-transfer",
  clover: "cash-register",
};

interface TotalsRowProps {
  leading: ReactNode;
  label: string;
  part: LedgerTotals;
  whole: LedgerTotals;
}

function TotalsRow({ leading, label, part, whole }: TotalsRowProps) {
  const { formatMoney } = useFormatters();
  const refundText = part.refundCount > 0 ? ` · ${formatMoney(part.refundedAmount)} refunded` : "";
  return (
    <BarRow
      leading={leading}
      label={label}
      value={formatMoney(part.receivedAmount)}
      caption={formatCount(part.paymentCount, "payment") + refundText}
      percentage={calculateShare(part.receivedAmount, whole.receivedAmount)}
    />
  );
}

export function MethodBreakdown({ title, payments }: { title: string; payments: LedgerSummary }) {
  const { formatMoney } = useFormatters();
  if (payments.byMethod.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} detail={formatMoney(payments.totals.receivedAmount)} />
      <ListGroup>
        {payments.byMethod.map((part) => (
          <TotalsRow
            key={part.method}
            leading={<IconTile icon={METHOD_ICONS[part.method]} size={40} />}
            label={PAYMENT_METHOD_LABELS[part.method]}
            part={part}
            whole={payments.totals}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface StaffBreakdownProps {
  title: string;
  byStaff: StaffTotals[];
  totals: LedgerTotals;
}

export function StaffBreakdown({ title, byStaff, totals }: StaffBreakdownProps) {
  if (byStaff.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ListGroup>
        {byStaff.map((part) => (
          <TotalsRow
            key={part.staffId ?? "online"}
            leading={
              part.staffName ? (
                <Avatar name={part.staffName} size={40} />
              ) : (
                <IconTile icon="web" size={40} />
              )
            }
            label={part.staffName ?? "Paid online"}
            part={part}
            whole={totals}
          />
        ))}
      </ListGroup>
    </>
  );
}
