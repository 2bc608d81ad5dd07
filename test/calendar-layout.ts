import { buildBusinessDay } from "@/app/calendar/layout/business-day";
import type { TimeSpan } from "@/app/calendar/layout/occupancy";
import type { BusinessResponse } from "@/lib/api/schema";

import { getInstant } from "./factories/calendar";
import { buildBusiness } from "./factories/session";

export function getTimeMs(time: string, date?: string): number {
  return Date.parse(getInstant(time, date));
}

export function buildSpan(startTime: string, endTime: string, date?: string): TimeSpan {
  return { startMs: getTimeMs(startTime, date), endMs: getTimeMs(endTime, date) };
}

/** A day in New York that opens from 08:00 to 18:00. */
export function buildDay(date = "2027-06-12", business: Partial<BusinessResponse> = {}) {
  return buildBusinessDay(date, buildBusiness(business));
}
