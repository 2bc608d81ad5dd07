import { z } from "zod";

import type { UnavailabilityPeriodInput, UnavailabilityPeriodResponse } from "@/lib/api/schema";
import { coversWholeDays } from "@/lib/closure-text";
import { addDays, toDateTime, toIsoDate } from "@/lib/time";

export const WHOLE_FLEET = "whole-fleet";
export const MAX_NOTES_LENGTH = 200;

const DEFAULT_TIMES = { startTime: "12:00", endTime: "18:00" };

const valuesSchema = z.object({
  fleetItemId: z.string(),
  reason: z.enum(["weather", "repair", "private_use"]),
  isAllDay: z.boolean(),
  startDate: z.string(),
  startTime: z.string(),
  /** Inclusive when `isAllDay` is set. */
  endDate: z.string(),
  endTime: z.string(),
  notes: z.string().trim().max(MAX_NOTES_LENGTH),
});

export type ClosureFormValues = z.input<typeof valuesSchema>;

export function toClosureInput(
  values: ClosureFormValues,
  timeZone: string,
): UnavailabilityPeriodInput {
  const { fleetItemId, reason, notes, isAllDay, startDate, startTime, endDate, endTime } = values;
  const toInstant = (localTime: string) => toDateTime(localTime, timeZone).toJSDate().toISOString();
  return {
    fleetItemId: fleetItemId === WHOLE_FLEET ? null : fleetItemId,
    startsAt: toInstant(isAllDay ? startDate : `${startDate}T${startTime}`),
    endsAt: toInstant(isAllDay ? addDays(endDate, 1) : `${endDate}T${endTime}`),
    reason,
    notes,
  };
}

export function createClosureSchema(timeZone: string) {
  return valuesSchema
    .transform((values) => toClosureInput(values, timeZone))
    .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
      path: ["endDate"],
      message: "The end must be after the start.",
    });
}

export function getNewClosureValues(date: string, fleetItemId?: string): ClosureFormValues {
  return {
    fleetItemId: fleetItemId ?? WHOLE_FLEET,
    reason: fleetItemId ? "repair" : "weather",
    isAllDay: true,
    startDate: date,
    endDate: date,
    notes: "",
    ...DEFAULT_TIMES,
  };
}

export function getStoredClosureValues(
  closure: UnavailabilityPeriodResponse,
  timeZone: string,
): ClosureFormValues {
  const isAllDay = coversWholeDays(closure, timeZone);
  const endDate = toIsoDate(closure.endsAt, timeZone);
  const toTime = (instant: string) => toDateTime(instant, timeZone).toFormat("HH:mm");
  return {
    fleetItemId: closure.fleetItemId ?? WHOLE_FLEET,
    reason: closure.reason,
    isAllDay,
    startDate: toIsoDate(closure.startsAt, timeZone),
    endDate: isAllDay ? addDays(endDate, -1) : endDate,
    notes: closure.notes,
    ...(isAllDay
      ? DEFAULT_TIMES
      : { startTime: toTime(closure.startsAt), endTime: toTime(closure.endsAt) }),
  };
}
