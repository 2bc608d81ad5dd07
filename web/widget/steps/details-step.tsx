import { useState } from "preact/hooks";

import { createIdempotencyKey, getRejectedPaths, hasErrorCode } from "../../shared/api";
import { Button } from "../../shared/button";
import { PageForm } from "../../shared/page";
import { Skeleton } from "../../shared/skeleton";
import { SubmitError } from "../../shared/submit-error";
import { useQuery } from "../../shared/use-query";
import { type Booking, type BookingRequest, createBooking, getQuote } from "../api";
import {
  type ContactErrors,
  describeRejectedContactFields,
  findMissingContactFields,
} from "../contact";
import { buildBookingRequest, buildQuoteRequest, getRiderCount } from "../draft";
import { describeWidgetError, isCatalogError, isSlotError, useCatalogError } from "../errors";
import { ActionTotal } from "../parts/action-total";
import { CancellationTerms } from "../parts/cancellation-terms";
import { ContactFields } from "../parts/contact-fields";
import { InlineLoadError } from "../parts/load-error";
import { NearestTimes } from "../parts/nearest-times";
import { DueRows, PriceSummary } from "../parts/price-summary";
import type { StepProps } from "./step-props";

export function DetailsStep({
  config,
  selectedItems,
  draft,
  updateDraft,
  goToStep,
  onCatalogChange,
  onBook,
}: StepProps & { onBook: (booking: Booking) => void }) {
  const [contactErrors, setContactErrors] = useState<ContactErrors>({});
  const [submitError, setSubmitError] = useState<string>();
  const [unavailableStartsAt, setUnavailableStartsAt] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  const quoteRequest = buildQuoteRequest(draft);
  const quote = useQuery(JSON.stringify(quoteRequest), () => getQuote(quoteRequest));
  useCatalogError(quote.error, onCatalogChange);
  const { startsAt = "", durationMinutes, contact } = draft;
  const endsAt = new Date(Date.parse(startsAt) + durationMinutes * 60_000).toISOString();
  const riderCount = getRiderCount(draft, selectedItems);

  function handleError(error: unknown) {
    const rejectedFields = describeRejectedContactFields(getRejectedPaths(error));
    if (Object.keys(rejectedFields).length > 0) return setContactErrors(rejectedFields);
    if (isSlotError(error)) return setUnavailableStartsAt(startsAt);
    if (isCatalogError(error)) return onCatalogChange();
    if (hasErrorCode(error, "price_changed")) quote.refetch();
    setSubmitError(describeWidgetError(error));
  }

  async function submitBooking(
    request: BookingRequest,
    idempotencyKey = draft.idempotencyKey ?? createIdempotencyKey(),
  ): Promise<Booking> {
    updateDraft({ idempotencyKey });
    try {
      return await createBooking(request, idempotencyKey);
    } catch (error) {
      // An earlier request was saved but its response was lost, and the draft has changed since.
      if (!hasErrorCode(error, "idempotency_key_reused")) throw error;
      return submitBooking(request, createIdempotencyKey());
    }
  }

  async function handleSubmit() {
    const missingFields = findMissingContactFields(contact);
    setContactErrors(missingFields);
    setSubmitError(undefined);
    if (!quote.data || Object.keys(missingFields).length > 0) return;

    const request = buildBookingRequest(draft, {
      startsAt,
      riderCount,
      expectedTotal: quote.data.total,
    });
    setIsSubmitting(true);
    await submitBooking(request).then(onBook, handleError);
    setIsSubmitting(false);
  }

  return (
    <PageForm
      onSubmit={handleSubmit}
      actions={
        <>
          <SubmitError message={submitError} />
          <ActionTotal quote={quote.data} currency={config.currency} />
          <Button
            type="submit"
            isLoading={isSubmitting}
            isDisabled={!quote.data || startsAt === unavailableStartsAt}
          >
            {Number(quote.data?.depositAmount) === 0 ? "Book now" : "Continue"}
          </Button>
        </>
      }
    >
      <div className="columns">
        <div className="stack">
          {unavailableStartsAt && (
            <NearestTimes
              search={{ fleetItemId: draft.fleetItemIds, date: draft.date, durationMinutes }}
              timeZone={config.timeZone}
              unavailableStartsAt={unavailableStartsAt}
              value={startsAt}
              onChange={(value) => updateDraft({ startsAt: value })}
              onShowAll={() => goToStep("time")}
            />
          )}
          <ContactFields
            key="contact"
            value={contact}
            errors={contactErrors}
            onChange={(name, text) => {
              setContactErrors({ ...contactErrors, [name]: undefined });
              updateDraft({ contact: { ...contact, [name]: text } });
            }}
          />
        </div>
        <div className="stack">
          {quote.isLoading && <Skeleton heights={[240]} />}
          {quote.error !== undefined && (
            <InlineLoadError error={quote.error} onRetry={quote.refetch} />
          )}
          {quote.data && (
            <PriceSummary
              config={config}
              quote={quote.data}
              rental={{ startsAt, endsAt, riderCount }}
            >
              <DueRows quote={quote.data} currency={config.currency} />
            </PriceSummary>
          )}
          <CancellationTerms terms={config.cancellationTerms} />
        </div>
      </div>
    </PageForm>
  );
}
