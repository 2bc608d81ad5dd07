import { useCallback, useEffect, useRef, useState } from "preact/hooks";

import { describeError, hasErrorCode } from "../shared/api";
import { Notice } from "../shared/notice";
import { Page, PageContent } from "../shared/page";
import { Skeleton } from "../shared/skeleton";
import { type Booking, type FleetItem, releaseBooking, type WidgetConfig } from "./api";
import { type Draft, EMPTY_DRAFT, reconcileDraft } from "./draft";
import { sendToHost } from "./embedding";
import { LoadError } from "./parts/load-error";
import { ConfirmationStep } from "./steps/confirmation-step";
import { DepositStep } from "./steps/deposit-step";
import { DetailsStep } from "./steps/details-step";
import { FleetStep } from "./steps/fleet-step";
import type { StepProps } from "./steps/step-props";
import { TimeStep } from "./steps/time-step";
import { useBooking } from "./use-booking";
import { useBrowserBack } from "./use-browser-back";
import { useDraft } from "./use-draft";

const STEPS = {
  fleet: { number: 1, subtitle: "Choose your craft" },
  time: { number: 2, subtitle: "Pick a time" },
  details: { number: 3, subtitle: "Your details" },
  deposit: { number: 4, subtitle: "Pay the deposit" },
  confirmation: { number: 5, subtitle: "Booking confirmed" },
};

const RELEASED_MESSAGE = "Your time is no longer held. Pick a time to book again.";
const UNAVAILABLE_MESSAGE = "Something you chose is no longer available. Please choose again.";
const WITHOUT_BOOKING = { bookingToken: undefined, idempotencyKey: undefined };

function getStep(draft: Draft, booking: Booking | undefined): keyof typeof STEPS {
  if (draft.bookingToken)
    return !booking || booking.status === "pending" ? "deposit" : "confirmation";
  if (draft.fleetItemIds.length === 0) return "fleet";
  const isAddressMissing = draft.delivery.isEnabled && !draft.delivery.address;
  return draft.step === "details" && (!draft.startsAt || isAddressMissing) ? "time" : draft.step;
}

type BookingFlowProps = {
  config: WidgetConfig;
  fleetItems: FleetItem[];
  reloadCatalog: () => void;
};

export function BookingFlow({ config, fleetItems, reloadCatalog }: BookingFlowProps) {
  const [storedDraft, updateDraft] = useDraft();
  const [message, setMessage] = useState<string>();

  const handleRelease = useCallback(() => {
    setMessage(RELEASED_MESSAGE);
    updateDraft({ ...WITHOUT_BOOKING, step: "time" });
  }, [updateDraft]);
  const { booking, error, setBooking, refresh } = useBooking(
    storedDraft.bookingToken,
    handleRelease,
  );

  const { draft, selectedItems } = reconcileDraft(storedDraft, config, fleetItems);
  const step = getStep(draft, booking);

  const shownStepRef = useRef(step);
  useEffect(() => {
    if (shownStepRef.current !== step) sendToHost({ type: "slipway:scroll-to-top" });
    shownStepRef.current = step;
  }, [step]);

  function goToStep(nextStep: Draft["step"], changes: Partial<Draft> = {}) {
    setMessage(undefined);
    updateDraft({ ...changes, step: nextStep });
  }

  /** Frees the held slot, which would otherwise conflict with the customer's own changes. */
  async function leaveDeposit({ token }: Booking) {
    try {
      const result = await releaseBooking(token);
      if (result.status !== "cancelled") return setBooking(result);
    } catch (failure) {
      // A released booking is deleted, so a retry after a lost response finds none.
      if (!hasErrorCode(failure, "not_found")) return setMessage(describeError(failure));
    }
    setBooking(undefined);
    goToStep("details", WITHOUT_BOOKING);
  }

  const onBack = {
    fleet: undefined,
    time: () => goToStep("fleet"),
    details: () => goToStep("time"),
    deposit: booking && (() => void leaveDeposit(booking)),
    confirmation: undefined,
  }[step];
  useBrowserBack(onBack);

  const notice = message && <Notice tone="warning">{message}</Notice>;
  const stepProps: StepProps = {
    config,
    fleetItems,
    selectedItems,
    draft,
    updateDraft,
    goToStep,
    notice,
    onCatalogChange() {
      reloadCatalog();
      goToStep("fleet");
      setMessage(UNAVAILABLE_MESSAGE);
    },
  };

  function renderStep() {
    if (step === "fleet") return <FleetStep {...stepProps} />;
    if (step === "time") return <TimeStep {...stepProps} />;
    if (step === "details") {
      return (
        <DetailsStep
          {...stepProps}
          onBook={(created) => {
            updateDraft({ bookingToken: created.token });
            setBooking(created);
          }}
        />
      );
    }
    if (!booking) {
      return (
        <PageContent>
          {error ? (
            <LoadError error={error} onRetry={refresh} />
          ) : (
            <Skeleton heights={[220, 220]} />
          )}
        </PageContent>
      );
    }
    if (step === "deposit") {
      return (
        <DepositStep
          config={config}
          booking={booking}
          contact={draft.contact}
          notice={notice}
          onChange={setBooking}
          refresh={refresh}
        />
      );
    }
    return (
      <ConfirmationStep
        config={config}
        booking={booking}
        contact={draft.contact}
        onRestart={() => {
          setBooking(undefined);
          goToStep("fleet", {
            ...EMPTY_DRAFT,
            ...WITHOUT_BOOKING,
            startsAt: undefined,
            contact: draft.contact,
          });
        }}
      />
    );
  }

  const { number, subtitle } = STEPS[step];
  const hasCatalog = fleetItems.length > 0 || booking;
  return (
    <Page
      title={config.businessName}
      subtitle={subtitle}
      step={hasCatalog ? { number, count: config.isDepositRequired ? 4 : 3 } : undefined}
      onBack={onBack}
    >
      {renderStep()}
    </Page>
  );
}
