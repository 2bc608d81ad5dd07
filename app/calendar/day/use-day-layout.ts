import { useDeferredValue, useMemo } from "react";

import { useNow } from "@/hooks/use-now";
import { usePendingChanges } from "@/hooks/use-pending-changes";
import { useBusiness } from "@/hooks/use-session";
import type { CalendarDay } from "@/lib/api/schema";

import { buildBusinessDay } from "../layout/business-day";
import { calculateDayLayout, listLineSpans } from "../layout/day-layout";
import { MINUTE_MS } from "../layout/metrics";
import { toTimeSpan } from "../layout/occupancy";
import { getDayAxis } from "../layout/time-axis";
import { applyPendingInspections } from "./pending-inspections";

export type DayLayout = ReturnType<typeof useDayLayout>;

const EMPTY_DAY: CalendarDay = { lines: [], periods: [] };

export function useDayLayout(date: string, { lines, periods }: CalendarDay = EMPTY_DAY) {
  const business = useBusiness();
  const nowMs = useDeferredValue(useNow().toMillis());
  const day = useMemo(() => buildBusinessDay(date, business), [date, business]);
  const changes = usePendingChanges();
  const spans = useMemo(
    () => listLineSpans(applyPendingInspections(lines, changes), nowMs),
    [lines, changes, nowMs],
  );

  const { startMs, endMs } = getDayAxis(day, [
    ...spans,
    ...periods.map(toTimeSpan),
    { startMs: nowMs, endMs: nowMs + MINUTE_MS },
  ]);
  const axis = useMemo(() => ({ startMs, endMs }), [startMs, endMs]);
  const lanes = useMemo(
    () => calculateDayLayout(spans, axis, business.bufferMinutes),
    [spans, axis, business.bufferMinutes],
  );
  return { day, axis, spans, lanes, periods, nowMs };
}
