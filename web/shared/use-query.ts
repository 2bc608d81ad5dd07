import { useEffect, useRef, useState } from "preact/hooks";

export type Query<Data> = {
  /** The result for the current key. */
  data: Data | undefined;
  /** The latest result for any key, for content that stays on screen while it reloads. */
  latestData: Data | undefined;
  error: unknown;
  isLoading: boolean;
  refetch: () => void;
};

/** Calls `load` whenever `key` changes, and ignores outdated responses. A null `key` disables it. */
export function useQuery<Data>(key: string | null, load: () => Promise<Data>): Query<Data> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ requestKey?: string; data?: Data; error?: unknown }>({});
  const requestKey = key === null ? null : `${attempt}:${key}`;
  const loadRef = useRef(load);

  useEffect(() => {
    loadRef.current = load;
  });

  useEffect(() => {
    if (requestKey === null) return;
    let isCurrent = true;
    loadRef.current().then(
      (data) => isCurrent && setResult({ requestKey, data }),
      (error: unknown) => isCurrent && setResult({ requestKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKey]);

  const isSettled = result.requestKey === requestKey;
  return {
    data: isSettled ? result.data : undefined,
    latestData: result.data,
    error: isSettled ? result.error : undefined,
    isLoading: requestKey !== null && !isSettled,
    refetch: () => setAttempt((count) => count + 1),
  };
}
