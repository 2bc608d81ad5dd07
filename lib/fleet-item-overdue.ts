import type { FleetItemResponse } from "./api/schema";
import { getMinutesBetween, type TimeInput } from "./time";

type TimedFleetItem = Pick<FleetItemResponse, "dueBackAt">;

/** An overdue fleet item can be booked for later, although nobody knows when it will be back. */
export function isFleetItemOverdue({ dueBackAt }: TimedFleetItem, now: TimeInput): boolean {
  return dueBackAt !== null && getMinutesBetween(dueBackAt, now) > 0;
}

export function sortOverdueLast<Item extends TimedFleetItem>(
  items: Item[],
  now: TimeInput,
): Item[] {
  return [...items].sort(
    (a, b) => Number(isFleetItemOverdue(a, now)) - Number(isFleetItemOverdue(b, now)),
  );
}
