/** How a tap in the craft grid or on a suggested fix changes the lines. */

import type { Replacement } from "@/lib/api/schema";

import type { LineValue } from "./form-values";

export type CreateLine = (fleetItemId: string) => LineValue;

export function toggleFleetItem(
  lines: LineValue[],
  fleetItemId: string,
  createLine: CreateLine,
): LineValue[] {
  if (!lines.some((line) => line.fleetItemId === fleetItemId))
    return [...lines, createLine(fleetItemId)];
  return lines.filter((line) => line.isOut || line.fleetItemId !== fleetItemId);
}

interface CountSelection {
  /** Every fleet item of one type, in display order. */
  typeIds: string[];
  freeIds: string[];
  count: number;
}

/** Selects exactly `count` items of a type, keeping the selected ones that are free or out. */
export function selectCount(
  lines: LineValue[],
  { typeIds, freeIds, count }: CountSelection,
  createLine: CreateLine,
): LineValue[] {
  const typeLines = lines.filter((line) => typeIds.includes(line.fleetItemId));
  const outLines = typeLines.filter((line) => line.isOut);
  const freeLines = typeLines.filter((line) => !line.isOut && freeIds.includes(line.fleetItemId));
  const keptLines = [...outLines, ...freeLines].slice(0, Math.max(count, outLines.length));
  const addedLines = freeIds
    .filter((id) => !typeLines.some((line) => line.fleetItemId === id))
    .slice(0, Math.max(count - keptLines.length, 0))
    .map(createLine);
  return [
    ...lines.filter((line) => !typeLines.includes(line) || keptLines.includes(line)),
    ...addedLines,
  ];
}

/** A stored line keeps its price, as in any swap. */
export function applyReplacements(lines: LineValue[], replacements: Replacement[]): LineValue[] {
  return lines.map((line, index) => {
    const replacement = replacements.find(({ lineIndex }) => lineIndex === index);
    return replacement
      ? { ...line, fleetItemId: replacement.fleetItemId, keepPrice: line.id !== undefined }
      : line;
  });
}
