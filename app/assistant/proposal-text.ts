import type {
  AgreementBlock,
  AgreementChange,
  FleetItemChange,
  Proposal,
  ProposedFleetItem,
} from "@/lib/api/schema";
import { FLEET_ITEM_STATUS_LABELS } from "@/lib/fleet-item-statuses";
import { formatCount, joinDetails } from "@/lib/text";
import { formatDuration } from "@/lib/time";

export interface ValueChange {
  label: string;
  /** Null for a value that did not exist. */
  before: string | null;
  after: string;
}

export interface ChangeGroup {
  type: ProposedFleetItem["type"];
  names: string[];
  valueChanges: ValueChange[];
}

export function formatProposalTitle(proposal: Proposal): string {
  const { newFleetItems, fleetItemChanges, newZones, agreement } = proposal;
  return joinDetails(
    newFleetItems.length > 0 && `Add ${newFleetItems.length} craft`,
    fleetItemChanges.length > 0 && `Update ${fleetItemChanges.length} craft`,
    newZones.length > 0 && `Add ${formatCount(newZones.length, "delivery zone")}`,
    agreement && "New rental agreement",
  );
}

function listValueChanges(
  { before, after }: FleetItemChange,
  formatPrice: (amount: string) => string,
): ValueChange[] {
  function describeValues(item: ProposedFleetItem): Map<string, string> {
    return new Map([
      ["Per hour", formatPrice(item.hourlyPrice)],
      ...item.presets.map(
        (preset) => [formatDuration(preset.durationMinutes), formatPrice(preset.price)] as const,
      ),
      ["Status", FLEET_ITEM_STATUS_LABELS[item.status]],
      ["Website", item.showOnline ? "Shown" : "Hidden"],
    ]);
  }

  const previousValues = describeValues(before);
  return [...describeValues(after)]
    .map(([label, value]) => ({ label, before: previousValues.get(label) ?? null, after: value }))
    .filter((change) => change.before !== change.after);
}

/** Merges the fleet items of one type whose before and after values are all equal. */
export function groupFleetItemChanges(
  changes: FleetItemChange[],
  formatPrice: (amount: string) => string,
): ChangeGroup[] {
  const groups = new Map<string, ChangeGroup>();
  for (const change of changes) {
    const { type, name } = change.after;
    const valueChanges = listValueChanges(change, formatPrice);
    const key = JSON.stringify([type, valueChanges]);
    groups.set(key, { type, valueChanges, names: [...(groups.get(key)?.names ?? []), name] });
  }
  return [...groups.values()];
}

function listHeadings(blocks: AgreementBlock[]): string[] {
  return blocks.filter((block) => block.kind === "heading").map((block) => block.text);
}

export function describeSectionChanges({ beforeBlocks, afterBlocks }: AgreementChange): string {
  const [before, after] = [listHeadings(beforeBlocks), listHeadings(afterBlocks)];
  const added = after.filter((heading) => !before.includes(heading));
  const removed = before.filter((heading) => !after.includes(heading));
  const lines = [
    added.length > 0 && `Adds: ${added.join(", ")}`,
    removed.length > 0 && `Removes: ${removed.join(", ")}`,
  ];
  return lines.filter(Boolean).join("\n") || "Same sections, different wording";
}
