import type { ComponentChildren } from "preact";
import { useEffect, useState } from "preact/hooks";

import { hasErrorCode } from "../../shared/api";
import { Button } from "../../shared/button";
import { Card } from "../../shared/card";
import { type CardErrors, EMPTY_CARD, parseCard } from "../../../lib/card-entry";
import { describeDecline, describeRejectedCardFields } from "../../shared/card-errors";
import { CardFields } from "../../shared/card-fields";
import { formatMoney } from "../../shared/format";
import { lockIcon } from "../../shared/icons";
import { Notice } from "../../shared/notice";
import { PageForm } from "../../shared/page";
import { SubmitError } from "../../shared/submit-error";
import { type Booking, payDeposit, type WidgetConfig } from "../api";
import type { Contact } from "../draft";
import { describeWidgetError } from "../errors";
import { CancellationTerms } from "../parts/cancellation-terms";
import { HoldCountdown } from "../parts/hold-countdown";
import { DueRows, PriceSummary } from "../parts/price-summary";

const LATE_DECLINE_MESSAGE = "That payment didn’t go through. Try again, or use another card.";

type DepositStepProps = {
  config: WidgetConfig;
  booking: Booking;
  contact: Contact;
  notice: ComponentChildren;
  onChange: (booking: Booking) => void;
  refresh: () => Promise<void>;
};

export function DepositStep({
  config,
  booking,
  contact,
  notice,
  onChange,
  refresh,
}: DepositStepProps) {
  const [values, setValues] = useState({ ...EMPTY_CARD, holderName: contact.name.trim() });
  const [errors, setErrors] = useState<CardErrors>({});
  const [submitError, setSubmitError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  // This step stays mounted after processing only if the charge was declined.
  const { isPaymentProcessing } = booking;
  useEffect(() => {
    if (isPaymentProcessing) return () => setSubmitError(LATE_DECLINE_MESSAGE);
  }, [isPaymentProcessing]);

  async function handleError(error: unknown) {
    const rejectedFields = describeRejectedCardFields(error);
    if (Object.keys(rejectedFields).length > 0) return setErrors(rejectedFields);
    if (hasErrorCode(error, "card_declined"))
      return setSubmitError(`${describeDecline(error)} You haven’t been charged.`);
    // The booking may have been released, or charged although the response was lost.
    await refresh();
    setSubmitError(describeWidgetError(error));
  }

  async function handleSubmit() {
    const { card, errors: incompleteFields } = parseCard(values);
    setErrors(incompleteFields);
    setSubmitError(undefined);
    if (!card) return;
    setIsSubmitting(true);
    await payDeposit(booking.token, { card }).then(onChange, handleError);
    setIsSubmitting(false);
  }

  return (
    <PageForm
      onSubmit={handleSubmit}
      actions={
        <>
          <SubmitError message={isPaymentProcessing ? undefined : submitError} />
          <Button type="submit" icon={lockIcon} isLoading={isSubmitting || isPaymentProcessing}>
            Pay {formatMoney(booking.depositAmount, config.currency)} deposit
          </Button>
        </>
      }
    >
      {notice}
      <div className="columns">
        <div className="stack">
          {isPaymentProcessing ? (
            <Notice title="Your payment is being processed.">
              This page updates by itself, and we’ll email you once it goes through.
            </Notice>
          ) : (
            <HoldCountdown expiresInSeconds={booking.expiresInSeconds ?? 0} onExpire={refresh} />
          )}
          <Card title="Pay by card">
            <CardFields
              values={values}
              errors={errors}
              onChange={(next) => {
                setErrors({});
                setValues(next);
              }}
            />
          </Card>
        </div>
        <div className="stack">
          <PriceSummary config={config} quote={booking} rental={booking}>
            <DueRows quote={booking} currency={config.currency} />
          </PriceSummary>
          <CancellationTerms terms={config.cancellationTerms} />
        </div>
      </div>
    </PageForm>
  );
}
