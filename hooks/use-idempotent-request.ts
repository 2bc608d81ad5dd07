import { randomUUID } from "expo-crypto";
import { useCallback, useRef } from "react";

import { isApiError, isTransientError } from "@/lib/api/errors";

export type IdempotencyHeaders = { "Idempotency-Key": string };

type SendIdempotently = <Result>(
  payload: unknown,
  sendRequest: (headers: IdempotencyHeaders) => Promise<Result>,
) => Promise<Result>;

/**
 * Supplies an `Idempotency-Key` that is reused while the same `payload` is retried without a
 * final answer, so that a lost response never creates a second record.
 */
export function useIdempotentRequest(): SendIdempotently {
  const unansweredKeys = useRef(new Map<string, string>());

  return useCallback(async (payload, sendRequest) => {
    const fingerprint = JSON.stringify(payload ?? null);
    const key = unansweredKeys.current.get(fingerprint) ?? randomUUID();
    unansweredKeys.current.set(fingerprint, key);
    try {
      const result = await sendRequest({ "Idempotency-Key": key });
      unansweredKeys.current.delete(fingerprint);
      return result;
    } catch (error) {
      if (isApiError(error) && !isTransientError(error)) unansweredKeys.current.delete(fingerprint);
      throw error;
    }
  }, []);
}
