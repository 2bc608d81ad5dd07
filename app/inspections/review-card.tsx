import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { listCardsOnFile } from "@/app/payments/cards-on-file";
import { ChargeCardSheet } from "@/app/payments/charge-card-sheet";
import { Button, Card, Column, IconTile, Row, Text } from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useResolveReviewMutation } from "@/hooks/use-inspections";
import { useIsOwner, useSession } from "@/hooks/use-session";
import type { BookingDetail } from "@/lib/api/schema";
import { getAmountSign } from "@/lib/money";

import { describeProblems } from "./findings";

function listProblems({ inspections, lines }: BookingDetail): string[] {
  return inspections.flatMap(({ phase, bookingLineId, missingVestCount, hasDamage }) => {
    const problems = phase === "in" && describeProblems(missingVestCount, hasDamage);
    const line = lines.find(({ id }) => id === bookingLineId);
    return problems ? [`${line?.fleetItemName}: ${problems}`] : [];
  });
}

export function ReviewCard({ booking }: { booking: BookingDetail }) {
  const isOwner = useIsOwner();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="flag" tone="warning" />
        <Column flex>
          <Text role="heading" variant="cardTitle">
            {isOwner ? "Needs your review" : "Flagged for the owner"}
          </Text>
          <Text variant="caption" color="warning">
            {listProblems(booking).join("\n")}
          </Text>
        </Column>
      </Row>
      {isOwner && <ReviewActions booking={booking} />}
    </Card>
  );
}

function ReviewActions({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const { services } = useSession();
  const resolveMutation = useResolveReviewMutation(booking.id);
  const runConfirmedAction = useConfirmedAction();
  const [chargedAmount, setChargedAmount] = useState<string | null>(null);
  const canChargeCard =
    services.cardGateway &&
    getAmountSign(booking.balance) > 0 &&
    listCardsOnFile(booking).length > 0;

  const resolveReview = () =>
    runConfirmedAction({
      confirmation: {
        title: "Resolve this review?",
        message: "The flag is removed. The notes and photos stay.",
        confirmLabel: "Resolve",
        isDestructive: false,
      },
      run: () => resolveMutation.mutateAsync(),
      successMessage: "Review resolved",
    });

  return (
    <>
      {canChargeCard && (
        <Button
          size="small"
          icon="credit-card-outline"
          label="Charge card on file"
          onPress={() => setChargedAmount(booking.balance)}
        />
      )}
      <Row>
        <Button
          flex
          variant="tonal"
          size="small"
          icon="plus"
          label="Bill damage"
          onPress={() =>
            navigation.navigate("Adjustment", { bookingId: booking.id, kind: "damage" })
          }
        />
        <Button
          flex
          variant="tonal"
          size="small"
          icon="check"
          label="Resolve"
          onPress={resolveReview}
        />
      </Row>
      {chargedAmount && (
        <ChargeCardSheet
          prefersCardOnFile
          booking={booking}
          charge={{ amount: chargedAmount }}
          onClose={() => setChargedAmount(null)}
        />
      )}
    </>
  );
}
