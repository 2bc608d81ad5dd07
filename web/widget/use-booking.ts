import { useCallback, useEffect, useState } from "preact/hooks";

import { hasErrorCode } from "../shared/api";
import { type Booking, getBooking } from "./api";

const POLL_INTERVAL_MS = 3000;

/**
 * The booking that `token` names. It is loaded after a page reload and polled while a charge is
 * being processed. `onRelease` is called when the booking no longer holds its slot.
 */
export function useBooking(token: string | undefined, onRelease: () => void) {
  const [latestBooking, setLatestBooking] = useState<Booking>();
  const [error, setError] = useState<unknown>();
  const booking = token ? latestBooking : undefined;
  const isLoaded = booking !== undefined;
  const isProcessing = booking?.isPaymentProcessing;

  const setBooking = useCallback(
    (next: Booking | undefined) => {
      const isReleased = next?.status === "cancelled" || next?.status === "no_show";
      setError(undefined);
      setLatestBooking(isReleased ? undefined : next);
      if (isReleased) onRelease();
    },
    [onRelease],
  );

  const refresh = useCallback(async () => {
    if (!token) return;
    try {
      setBooking(await getBooking(token));
    } catch (failure) {
      if (hasErrorCode(failure, "not_found", "invalid_token", "expired_token")) onRelease();
      else setError(failure);
    }
  }, [token, setBooking, onRelease]);

  useEffect(() => {
    if (!isLoaded) void refresh();
  }, [isLoaded, refresh]);

  useEffect(() => {
    if (!isProcessing) return;
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isProcessing, refresh]);

  return { booking, error, setBooking, refresh };
}
