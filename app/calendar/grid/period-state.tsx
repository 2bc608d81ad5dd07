import type { ReactNode } from "react";

import { QueryState, type QueryStatus } from "@/components/ui";

interface PeriodStateProps {
  query: QueryStatus<unknown>;
  /** The grid, which stays mounted and draws its own skeleton while the query loads. */
  children?: ReactNode;
}

export function isQueryUnavailable({ data, error, fetchStatus }: QueryStatus<unknown>): boolean {
  return data === undefined && (fetchStatus === "paused" || (fetchStatus === "idle" && !!error));
}

/** Replaces the grid with the offline or error state when its period cannot be loaded. */
export function PeriodState({ query, children }: PeriodStateProps) {
  if (!isQueryUnavailable(query)) return children;
  return (
    <QueryState padded query={query}>
      {() => null}
    </QueryState>
  );
}
