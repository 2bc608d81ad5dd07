import { z } from "zod";

import { createAmountSchema } from "@/lib/form-schemas";
import type { Formatters } from "@/lib/formatters";
import { getAmountSign } from "@/lib/money";

export const reasonSchema = z.string().trim().min(1, "Enter a reason.");

export function createPositiveAmountSchema(parseAmount: Formatters["parseAmount"]) {
  return createAmountSchema(parseAmount).refine(
    (amount) => getAmountSign(amount) > 0,
    "Enter an amount above zero.",
  );
}
