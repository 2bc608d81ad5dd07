import { useMemo } from "react";

import { createFormatters, type Formatters } from "@/lib/formatters";

import { useBusiness } from "./use-session";

/** Money, time and phone functions in the business's currency, time zone and country. */
export function useFormatters(): Formatters {
  const { country, currency, timeZone } = useBusiness();
  return useMemo(
    () => createFormatters({ country, currency, timeZone }),
    [country, currency, timeZone],
  );
}
