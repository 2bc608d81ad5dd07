import { useState } from "preact/hooks";

import { describeError, hasErrorCode } from "../shared/api";
import { useQuery } from "../shared/use-query";
import { getQuote } from "./api";
import { buildQuoteRequest, type Draft } from "./draft";
import { OUTSIDE_AREA_MESSAGE } from "./errors";
import type { DeliveryErrors } from "./parts/delivery-fields";

const OUTSIDE_AREA_CODE = "outside_delivery_area";

/** The live quote of `draft`, and the errors of its delivery fields. */
export function useDeliveryQuote(draft: Draft, isEnabled: boolean) {
  const [errors, setErrors] = useState<DeliveryErrors>({});
  const [isPostcodeComplete, setIsPostcodeComplete] = useState(false);

  const request = buildQuoteRequest(draft);
  const baseRequest = { lines: request.lines };
  const base = useQuery(isEnabled ? JSON.stringify(baseRequest) : null, () =>
    getQuote(baseRequest),
  );
  const withDelivery = useQuery(
    isEnabled && request.delivery ? JSON.stringify(request) : null,
    () => getQuote(request),
  );
  const isOutsideArea = isPostcodeComplete && hasErrorCode(withDelivery.error, OUTSIDE_AREA_CODE);

  async function findAreaError(): Promise<string | undefined> {
    if (!request.delivery) return "Tell us where to deliver.";
    try {
      if (!withDelivery.data) await getQuote(request);
    } catch (error) {
      return describeError(error, {
        [OUTSIDE_AREA_CODE]: OUTSIDE_AREA_MESSAGE,
        not_found: OUTSIDE_AREA_MESSAGE,
      });
    }
  }

  async function validateDelivery(): Promise<boolean> {
    if (!draft.delivery.isEnabled) return true;
    const address = draft.delivery.address.trim() ? undefined : "Enter the address.";
    const area = await findAreaError();
    setErrors({ address, area });
    return !address && !area;
  }

  return {
    quote: withDelivery.data ?? base.latestData,
    errors: isOutsideArea ? { ...errors, area: OUTSIDE_AREA_MESSAGE } : errors,
    validateDelivery,
    markPostcodeComplete: () => setIsPostcodeComplete(true),
    clearErrors() {
      setErrors({});
      setIsPostcodeComplete(false);
    },
  };
}
