import type { Control } from "react-hook-form";
import { z } from "zod";

import type { FleetItem } from "@/hooks/use-fleet-items";
import { FLEET_ITEM_STATUSES } from "@/lib/fleet-item-statuses";
import { FLEET_ITEM_TYPES, type FleetItemType } from "@/lib/fleet-item-types";
import { createAmountSchema, nameSchema } from "@/lib/form-schemas";
import type { Formatters } from "@/lib/formatters";

export const MAX_CAPACITY = 100;
export const MAX_VESTS_PER_RIDER = 2;
export const MAX_BATCH_COUNT = 50;
export const MAX_PRESET_COUNT = 12;

/** Starting values for a new fleet item of each type. */
export const TYPE_DEFAULTS: Record<FleetItemType, { capacity: number; exampleName: string }> = {
  jet_ski: { capacity: 2, exampleName: "Spark" },
  boat: { capacity: 8, exampleName: "Pontoon" },
  kayak: { capacity: 1, exampleName: "Kayak" },
  paddleboard: { capacity: 1, exampleName: "SUP" },
  other: { capacity: 2, exampleName: "Pedal boat" },
};

export function createFleetItemSchema(parseAmount: Formatters["parseAmount"]) {
  const amountSchema = createAmountSchema(parseAmount);
  return z.object({
    type: z.enum(FLEET_ITEM_TYPES),
    name: nameSchema,
    count: z.number(),
    capacity: z.number(),
    standardVestCount: z.number(),
    hourlyPrice: amountSchema,
    presets: z.array(z.object({ durationMinutes: z.number(), price: amountSchema })),
    status: z.enum(FLEET_ITEM_STATUSES),
    showOnline: z.boolean(),
  });
}

export type FleetItemFormValues = z.infer<ReturnType<typeof createFleetItemSchema>>;
export type FleetItemFormControl = Control<FleetItemFormValues, unknown, FleetItemFormValues>;

export function getDefaultValues(fleetItem: FleetItem | undefined): FleetItemFormValues {
  if (fleetItem) return { ...fleetItem, count: 1 };
  const { capacity } = TYPE_DEFAULTS.jet_ski;
  return {
    type: "jet_ski",
    name: "",
    count: 1,
    capacity,
    standardVestCount: capacity,
    hourlyPrice: "",
    presets: [],
    status: "active",
    showOnline: true,
  };
}
