import { useState } from "preact/hooks";

import { formatCount } from "../../../lib/text";
import { Button } from "../../shared/button";
import { ChipGroup } from "../../shared/chip-group";
import { calendarIcon } from "../../shared/icons";
import { MessageState } from "../../shared/message-state";
import { PageContent, PageForm } from "../../shared/page";
import type { FleetItem } from "../api";
import { sumCapacity } from "../draft";
import { TYPE_LABELS } from "../labels";
import { BusinessContact } from "../parts/business-contact";
import { FleetItemChoice } from "../parts/fleet-item-choice";
import type { StepProps } from "./step-props";

export function FleetStep({
  config,
  fleetItems,
  selectedItems,
  draft,
  updateDraft,
  goToStep,
  notice,
}: StepProps) {
  const [typeFilter, setTypeFilter] = useState<FleetItem["type"] | "all">("all");

  if (fleetItems.length === 0) {
    return (
      <PageContent>
        <MessageState
          icon={calendarIcon}
          title="Nothing to book online right now"
          message={`Check back soon, or contact ${config.businessName}.`}
        />
        <BusinessContact config={config} />
      </PageContent>
    );
  }

  const types = [...new Set(fleetItems.map((item) => item.type))];
  const selectedCount = selectedItems.length;
  const isAtLimit = selectedCount >= config.maxLineCount;

  function toggleItem(id: string, isSelected: boolean) {
    const otherIds = draft.fleetItemIds.filter((selectedId) => selectedId !== id);
    updateDraft({ fleetItemIds: isSelected ? [...otherIds, id] : otherIds, step: "fleet" });
  }

  return (
    <PageForm
      onSubmit={() => selectedCount > 0 && goToStep("time")}
      actions={
        <>
          <p className="action-summary" aria-live="polite">
            <span className="caption">
              {isAtLimit
                ? "The most you can book online"
                : selectedCount > 0
                  ? `Room for ${formatCount(sumCapacity(selectedItems), "rider")}`
                  : "Pick one or more"}
            </span>
            <strong>{selectedCount} selected</strong>
          </p>
          <Button type="submit" isDisabled={selectedCount === 0}>
            Continue
          </Button>
        </>
      }
    >
      {notice}
      {types.length > 1 && (
        <ChipGroup
          label="Type of craft"
          className="type-filter"
          value={typeFilter}
          onChange={setTypeFilter}
          options={[
            { value: "all", label: "All" },
            ...types.map((type) => ({ value: type, label: TYPE_LABELS[type].plural })),
          ]}
        />
      )}
      <div className="columns" role="group" aria-label="Craft">
        {fleetItems
          .filter((item) => typeFilter === "all" || item.type === typeFilter)
          .map((item) => {
            const isSelected = draft.fleetItemIds.includes(item.id);
            return (
              <FleetItemChoice
                key={item.id}
                fleetItem={item}
                currency={config.currency}
                isSelected={isSelected}
                isDisabled={isAtLimit && !isSelected}
                onChange={(isChecked) => toggleItem(item.id, isChecked)}
              />
            );
          })}
      </div>
    </PageForm>
  );
}
