import { useState } from "preact/hooks";

import { Button } from "../../shared/button";
import { Card } from "../../shared/card";
import { ChipGroup } from "../../shared/chip-group";
import {
  formatDate,
  formatDuration,
  formatMoney,
  formatTime,
  formatTimeZone,
} from "../../shared/format";
import { accountIcon } from "../../shared/icons";
import { PageForm } from "../../shared/page";
import { Skeleton } from "../../shared/skeleton";
import { Stepper } from "../../shared/stepper";
import { useQuery } from "../../shared/use-query";
import { listDurations, listSlots } from "../api";
import { getRiderCount, sumCapacity } from "../draft";
import { useCatalogError } from "../errors";
import { ActionTotal } from "../parts/action-total";
import { Alternatives } from "../parts/alternatives";
import { DatePicker } from "../parts/date-picker";
import { DeliveryFields } from "../parts/delivery-fields";
import { InlineLoadError } from "../parts/load-error";
import { SelectedItems } from "../parts/selected-items";
import { useDeliveryQuote } from "../use-delivery-quote";
import type { StepProps } from "./step-props";

export function TimeStep({
  config,
  fleetItems,
  selectedItems,
  draft,
  updateDraft,
  goToStep,
  notice,
  onCatalogChange,
}: StepProps) {
  const { fleetItemIds, date } = draft;
  const [isTimeMissing, setIsTimeMissing] = useState(false);

  const durations = useQuery(fleetItemIds.join(), () => listDurations(fleetItemIds));
  const duration =
    durations.data?.find((option) => option.durationMinutes === draft.durationMinutes) ??
    durations.data?.[0];
  const durationMinutes = duration?.durationMinutes ?? draft.durationMinutes;

  const search = { fleetItemId: fleetItemIds, date, durationMinutes };
  const slots = useQuery(durations.data ? JSON.stringify(search) : null, () => listSlots(search));
  const startsAt = slots.data?.find((slot) => slot.startsAt === draft.startsAt)?.startsAt;
  const delivery = useDeliveryQuote({ ...draft, durationMinutes }, duration !== undefined);

  const failedQuery = [durations, slots].find((query) => query.error);
  useCatalogError(failedQuery?.error, onCatalogChange);

  async function handleSubmit() {
    setIsTimeMissing(!startsAt);
    const isDeliveryValid = await delivery.validateDelivery();
    if (startsAt && isDeliveryValid) goToStep("details", { durationMinutes, date });
  }

  function renderSlots() {
    if (failedQuery)
      return <InlineLoadError error={failedQuery.error} onRetry={failedQuery.refetch} />;
    // Keeps the height of the previous list, so the page does not jump between days.
    const rowCount = Math.ceil((slots.latestData?.length || 12) / 3);
    if (!slots.data) return <Skeleton heights={[rowCount * 52 - 8]} />;
    if (slots.data.length === 0)
      return (
        <Alternatives
          config={config}
          fleetItems={fleetItems}
          search={search}
          updateDraft={updateDraft}
        />
      );
    return (
      <ChipGroup
        label="Start time"
        className="slot-grid"
        value={startsAt}
        error={isTimeMissing && !startsAt ? "Pick a start time." : undefined}
        onChange={(value) => updateDraft({ startsAt: value, step: "time" })}
        options={slots.data.map((slot) => ({
          value: slot.startsAt,
          label: formatTime(slot.startsAt, config.timeZone),
        }))}
      />
    );
  }

  return (
    <PageForm
      onSubmit={handleSubmit}
      actions={
        <>
          <ActionTotal quote={delivery.quote} currency={config.currency} />
          <Button type="submit" isDisabled={!slots.data?.length}>
            Continue
          </Button>
        </>
      }
    >
      {notice}
      <div className="columns">
        <div className="stack">
          <SelectedItems fleetItems={selectedItems} onChange={() => goToStep("fleet")} />
          {durations.isLoading && <Skeleton heights={[52]} />}
          {durations.data && (
            <ChipGroup
              label="Duration"
              className="duration-grid"
              value={durationMinutes}
              onChange={(value) => updateDraft({ durationMinutes: value })}
              options={durations.data.map((option) => ({
                value: option.durationMinutes,
                label: formatDuration(option.durationMinutes),
                detail: formatMoney(option.price, config.currency, true),
              }))}
            />
          )}
          <DatePicker
            config={config}
            value={date}
            onChange={(value) => updateDraft({ date: value })}
          />
        </div>
        <div className="stack">
          <div className="row section-heading">
            <h2>{formatDate(date)}</h2>
            <span className="caption">{formatTimeZone(config.timeZone)}</span>
          </div>
          {renderSlots()}
          {sumCapacity(selectedItems) > selectedItems.length && (
            <Card isCompact>
              <Stepper
                label="Riders"
                icon={accountIcon}
                value={getRiderCount(draft, selectedItems)}
                min={selectedItems.length}
                max={sumCapacity(selectedItems)}
                onChange={(riderCount) => updateDraft({ riderCount })}
              />
            </Card>
          )}
          {config.deliveryZones.length > 0 && (
            <DeliveryFields
              config={config}
              value={draft.delivery}
              errors={delivery.errors}
              quote={delivery.quote}
              onPostcodeBlur={delivery.markPostcodeComplete}
              onChange={(value) => {
                delivery.clearErrors();
                updateDraft({ delivery: value, step: "time" });
              }}
            />
          )}
        </div>
      </div>
    </PageForm>
  );
}
