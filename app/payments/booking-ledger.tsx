import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionSheet, Button, Divider, Row, ValueRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { usePendingChanges } from "@/hooks/use-pending-changes";
import { useIsOwner } from "@/hooks/use-session";
import type { BookingDetail, PaymentResponse } from "@/lib/api/schema";
import { isBookingCancelled } from "@/lib/booking-status";
import { PAYMENT_METHOD_LABELS, type AdjustmentKind } from "@/lib/payment-labels";

import { describeBalance } from "./balance-card";
import { ChargeRows } from "./charge-rows";
import { listMoneyMovements } from "./ledger-entries";
import { LedgerRow } from "./ledger-row";
import { usePaymentActions } from "./use-payment-actions";

/** Everything below the lines in a booking's money card. */
export function BookingLedger({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isOwner = useIsOwner();
  const listPaymentActions = usePaymentActions(booking);
  const movements = listMoneyMovements(booking, usePendingChanges(booking.id), formatters);
  const [selectedPayment, setSelectedPayment] = useState<PaymentResponse | null>(null);
  const balance = describeBalance(booking.balance);

  const openAdjustment = (kind: AdjustmentKind) =>
    navigation.navigate("Adjustment", { bookingId: booking.id, kind });

  return (
    <>
      <ChargeRows booking={booking} />
      {movements.map(({ id, payment, ...entry }) => (
        <LedgerRow
          key={id}
          entry={entry}
          onPress={
            payment && listPaymentActions(payment).length > 0
              ? () => setSelectedPayment(payment)
              : undefined
          }
        />
      ))}
      <Divider />
      <ValueRow
        emphasis="total"
        label={balance.label}
        value={formatters.formatMoney(balance.amount)}
        valueColor={balance.color}
      />
      {!isBookingCancelled(booking) && (
        <Row>
          <Button
            flex
            variant="tonal"
            size="small"
            icon="plus"
            label="Add charge"
            onPress={() => openAdjustment("fuel")}
          />
          {isOwner && (
            <Button
              flex
              variant="tonal"
              size="small"
              icon="tag-outline"
              label="Discount"
              onPress={() => openAdjustment("discount")}
            />
          )}
        </Row>
      )}
      {selectedPayment && (
        <ActionSheet
          isOpen
          title={`${PAYMENT_METHOD_LABELS[selectedPayment.method]} · ${formatters.formatMoney(selectedPayment.amount)}`}
          actions={listPaymentActions(selectedPayment)}
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </>
  );
}
