import { useState } from "react";

import { CardFields } from "@/components/card-fields";
import { Banner, Button, RadioGroup, Sheet, showToast } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useChargeCardMutation } from "@/hooks/use-payments";
import { useIsOwner } from "@/hooks/use-session";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import type { BookingDetail, CardChargeCreate } from "@/lib/api/schema";
import { describeDeclineReason } from "@/lib/card-declines";
import { EMPTY_CARD, parseCard, type CardErrors } from "@/lib/card-entry";
import { playHaptic } from "@/lib/haptics";

import { listCardsOnFile } from "./cards-on-file";

const NEW_CARD = "new";
const ERROR_MESSAGES: ErrorMessages = {
  network_error: "No answer yet. Try again: the card won’t be charged twice.",
  charge_pending: "An earlier charge is still waiting for the bank. Check the booking in a minute.",
  card_gateway_unavailable: "The card service isn’t answering. Nothing was charged.",
  card_gateway_not_connected: "Card payments aren’t connected.",
  no_card_on_file: "That card is no longer on file.",
};

interface ChargeCardProps {
  booking: BookingDetail;
  charge: Pick<CardChargeCreate, "amount" | "reference" | "receiptEmail">;
  /** Preselects the first card on file instead of a new card. */
  prefersCardOnFile?: boolean;
  onClose: () => void;
  onCharged?: () => void;
}

export function ChargeCardSheet(props: ChargeCardProps) {
  const { booking, onClose } = props;
  const subtitle = `Booking #${booking.number} · ${booking.customer.name}`;
  return (
    <Sheet isOpen title="Charge card" subtitle={subtitle} onClose={onClose}>
      <ChargeCardForm {...props} />
    </Sheet>
  );
}

function ChargeCardForm({
  booking,
  charge: { amount, reference, receiptEmail },
  prefersCardOnFile,
  onClose,
  onCharged,
}: ChargeCardProps) {
  const { formatMoney } = useFormatters();
  const chargeMutation = useChargeCardMutation(booking.id);
  const cardsOnFile = useIsOwner() ? listCardsOnFile(booking) : [];
  const [source, setSource] = useState((prefersCardOnFile && cardsOnFile[0]?.id) || NEW_CARD);
  const [cardValues, setCardValues] = useState({
    ...EMPTY_CARD,
    holderName: booking.customer.name,
  });
  const [cardErrors, setCardErrors] = useState<CardErrors>({});
  const [error, setError] = useState<string | null>(null);

  function showError(message: string) {
    playHaptic("error");
    setError(message);
  }

  async function sendCharge(cardSource: Pick<CardChargeCreate, "card" | "waiverId">) {
    setError(null);
    try {
      const body = { amount, reference, receiptEmail, ...cardSource };
      const { status, declineReason } = await chargeMutation.mutateAsync(body);
      if (declineReason) return showError(describeDeclineReason(declineReason));
      showToast(
        status === "pending"
          ? { tone: "info", message: "Waiting for the bank. The booking will update by itself." }
          : { message: `${formatMoney(amount)} charged` },
      );
      onClose();
      onCharged?.();
    } catch (chargeError) {
      showError(getErrorMessage(chargeError, ERROR_MESSAGES));
    }
  }

  async function submitCharge() {
    if (source !== NEW_CARD) return sendCharge({ waiverId: source });
    const { card, errors } = parseCard(cardValues);
    setCardErrors(errors);
    if (card) await sendCharge({ card });
  }

  return (
    <>
      {cardsOnFile.length > 0 && (
        <RadioGroup
          label="Card to charge"
          value={source}
          onSelect={setSource}
          options={[
            ...cardsOnFile.map(({ id, cardLabel, cardholderName }) => ({
              value: id,
              label: cardLabel ?? "",
              description: `Card on file · ${cardholderName}`,
            })),
            { value: NEW_CARD, label: "Another card" },
          ]}
        />
      )}
      {source === NEW_CARD && (
        <CardFields values={cardValues} errors={cardErrors} onChange={setCardValues} />
      )}
      {error && <Banner tone="error" message={error} />}
      <Button
        icon="lock-outline"
        label={`Charge ${formatMoney(amount)}`}
        isLoading={chargeMutation.isPending}
        onPress={submitCharge}
      />
    </>
  );
}
