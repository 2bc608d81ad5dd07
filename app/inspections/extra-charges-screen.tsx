import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { ScreenProps } from "@/app/navigation/types";
import { BalanceCard } from "@/app/payments/balance-card";
import { BookingLoader } from "@/components/booking-loader";
import { Button, FormScreen, ListGroup, showToast, SwitchRow, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useDecideChargesMutation } from "@/hooks/use-inspections";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { BookingDetail } from "@/lib/api/schema";
import { playHaptic } from "@/lib/haptics";
import { addAmounts } from "@/lib/money";
import { ADJUSTMENT_KIND_LABELS } from "@/lib/payment-labels";

import { NothingToDoScreen } from "./flow-parts";
import { listSuggestedCharges, type OfferedCharge } from "./suggested-charges";

const TITLE = "Extra charges";
const KIND_ICONS = {
  late: "clock-alert-outline",
  fuel: "gas-station-outline",
  lost_item: "lifebuoy",
} as const;

export function ExtraChargesScreen({ route }: ScreenProps<"ExtraCharges">) {
  return (
    <BookingLoader title={TITLE} bookingId={route.params.bookingId}>
      {(booking) => <ExtraChargesForm booking={booking} />}
    </BookingLoader>
  );
}

function ExtraChargesForm({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const decideMutation = useDecideChargesMutation();
  const [charges] = useState(() => listSuggestedCharges(booking));
  const [skippedKeys, setSkippedKeys] = useState<Record<string, boolean>>({});
  const chosenCharges = charges.filter(({ key }) => !skippedKeys[key]);
  if (charges.length === 0) {
    return <NothingToDoScreen title={TITLE} message="There is nothing extra to charge." />;
  }

  async function saveDecision(addedCharges: OfferedCharge[]) {
    try {
      for (const id of new Set(charges.map(({ inspectionId }) => inspectionId))) {
        const kinds = addedCharges
          .filter((item) => item.inspectionId === id)
          .map(({ kind }) => kind);
        await decideMutation.mutateAsync({ id, kinds });
      }
    } catch {
      playHaptic("error");
      return;
    }
    showToast({
      message: addedCharges.length > 0 ? "Added to the balance" : "Nothing extra charged",
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={TITLE}
      error={decideMutation.error && getErrorMessage(decideMutation.error)}
      footer={
        <>
          <Button
            flex
            variant="secondary"
            label="Skip"
            disabled={decideMutation.isPending}
            onPress={() => saveDecision([])}
          />
          <Button
            flex
            label={`Add ${formatMoney(addAmounts(...chosenCharges.map(({ amount }) => amount)))}`}
            disabled={chosenCharges.length === 0}
            isLoading={decideMutation.isPending}
            onPress={() => saveDecision(chosenCharges)}
          />
        </>
      }
    >
      <BalanceCard booking={booking} />
      <ListGroup>
        {charges.map(({ key, kind, amount, reason }) => (
          <SwitchRow
            key={key}
            icon={KIND_ICONS[kind]}
            label={`${ADJUSTMENT_KIND_LABELS[kind]} · ${formatMoney(amount)}`}
            subtitle={reason}
            value={!skippedKeys[key]}
            onChange={(isChosen) => setSkippedKeys({ ...skippedKeys, [key]: !isChosen })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted">
        From the rates in Settings, before tax. Switch off any that you don’t want to charge.
      </Text>
    </FormScreen>
  );
}
