/** What staff record about one fleet item at check-out or check-in. */

import type { BookingDetail, BookingLineDetail, InspectionResponse } from "@/lib/api/schema";
import { formatCount, joinDetails } from "@/lib/text";

export interface Findings {
  fuelPct: number | null;
  vestCount: number;
  hasDamage: boolean;
  notes: string;
  photoUris: string[];
}

export const FUEL_LEVELS = [
  { value: 0, label: "E", accessibilityLabel: "Empty tank" },
  { value: 25, label: "¼", accessibilityLabel: "¼ tank" },
  { value: 50, label: "½", accessibilityLabel: "½ tank" },
  { value: 75, label: "¾", accessibilityLabel: "¾ tank" },
  { value: 100, label: "F", accessibilityLabel: "Full tank" },
];

export function findInspection(
  booking: BookingDetail,
  line: BookingLineDetail,
  phase: InspectionResponse["phase"],
): InspectionResponse | undefined {
  return booking.inspections.find((item) => item.bookingLineId === line.id && item.phase === phase);
}

/** Nothing to report: it leaves full with the standard vests, and returns as it left. */
export function getDefaultFindings(booking: BookingDetail, line: BookingLineDetail): Findings {
  const checkOut = findInspection(booking, line, "out");
  const needsFuel = line.fleetItemType === "jet_ski" || line.fleetItemType === "boat";
  return {
    fuelPct: checkOut?.fuelPct ?? (needsFuel ? 100 : null),
    vestCount: checkOut?.vestCount ?? line.standardVestCount,
    hasDamage: false,
    notes: "",
    photoUris: [],
  };
}

export function formatFuel(fuelPct: number | null): string | undefined {
  return FUEL_LEVELS.find(({ value }) => value === fuelPct)?.accessibilityLabel;
}

/** "Full tank · 2 vests" */
export function formatReadings({ fuelPct, vestCount }: InspectionResponse): string {
  return joinDetails(formatFuel(fuelPct), formatCount(vestCount, "vest"));
}

/** Why a check-in flags its booking, or null if it does not. */
export function describeProblems(missingVestCount: number, hasDamage: boolean): string | null {
  const vests = missingVestCount > 0 ? `${formatCount(missingVestCount, "vest")} missing` : null;
  if (hasDamage) return vests ? `Damage and ${vests}` : "Damage reported";
  return vests;
}
