import { ValueRow } from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useRemoveAdjustmentMutation } from "@/hooks/use-payments";
import { useIsOwner } from "@/hooks/use-session";
import type { AdjustmentResponse, BookingDetail } from "@/lib/api/schema";
import { isBookingCancelled } from "@/lib/booking-status";
import { DELIVERY_KIND_LABELS } from "@/lib/booking-text";
import { getAmountSign } from "@/lib/money";
import { ADJUSTMENT_KIND_LABELS } from "@/lib/payment-labels";
import { joinDetails } from "@/lib/text";

import { LedgerRow } from "./ledger-row";

/** What the booking costs besides its lines, down to the total. */
export function ChargeRows({ booking }: { booking: BookingDetail }) {
  const { formatMoney, formatDateTime } = useFormatters();
  const isOwner = useIsOwner();
  const removeMutation = useRemoveAdjustmentMutation();
  const runConfirmedAction = useConfirmedAction();
  const { delivery, adjustments, taxPct, tax, total } = booking;

  if (isBookingCancelled(booking)) {
    const feeName = booking.status === "no_show" ? "No-show fee" : "Cancellation fee";
    const label = getAmountSign(tax) > 0 ? `${feeName} · incl. ${formatMoney(tax)} tax` : feeName;
    return <ValueRow label={label} value={formatMoney(total)} />;
  }

  const removeAdjustment = ({ id, kind, reason, amount }: AdjustmentResponse) =>
    runConfirmedAction({
      confirmation: {
        title: `Remove this ${kind === "discount" ? "discount" : "charge"}?`,
        message: joinDetails(reason, formatMoney(amount)),
        confirmLabel: "Remove",
      },
      run: () => removeMutation.mutateAsync(id),
      successMessage: "Removed from the booking",
      errorMessages: { subtotal_negative: "Remove the discount first." },
    });

  return (
    <>
      {adjustments.map((adjustment) => (
        <LedgerRow
          key={adjustment.id}
          entry={{
            label: ADJUSTMENT_KIND_LABELS[adjustment.kind],
            amount: adjustment.amount,
            detail: joinDetails(
              adjustment.reason,
              adjustment.staffName,
              formatDateTime(adjustment.createdAt),
            ),
          }}
          onPress={isOwner ? () => void removeAdjustment(adjustment) : undefined}
        />
      ))}
      {delivery && (
        <ValueRow
          label={`${DELIVERY_KIND_LABELS[delivery.kind]} · ${delivery.zoneName}`}
          value={formatMoney(delivery.fee)}
        />
      )}
      {getAmountSign(taxPct) > 0 && (
        <ValueRow label={`Tax ${Number(taxPct)}%`} value={formatMoney(tax)} />
      )}
      <ValueRow emphasis="strong" label="Total" value={formatMoney(total)} />
    </>
  );
}
