import { useWatch, type Control } from "react-hook-form";

import { useZoneMatchQuery } from "@/hooks/use-availability";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

import type { BookingFormValues } from "./form-values";

/** Long enough that a half-typed postcode is rarely reported as outside the area. */
const POSTCODE_DELAY_MS = 500;

/** The zone chosen by name, or else the one that the server selects for the postcode. */
export function useDeliveryZone(control: Control<BookingFormValues>) {
  const [hasDelivery, chosenZoneId, postcode] = useWatch({
    control,
    name: ["hasDelivery", "zoneId", "postcode"],
  });
  const typedPostcode = hasDelivery && !chosenZoneId ? postcode.trim() : "";
  const settledPostcode = useDebouncedValue(typedPostcode, POSTCODE_DELAY_MS);
  const matchedZoneId = useZoneMatchQuery(
    settledPostcode === typedPostcode ? typedPostcode : "",
  ).data;
  return {
    zoneId: hasDelivery ? (chosenZoneId ?? matchedZoneId ?? null) : null,
    isOutsideArea: matchedZoneId === null,
  };
}
