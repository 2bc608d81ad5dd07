/** A Saturday morning in the test business's time zone. */
export const DEFAULT_NOW = "2027-06-12T10:42:00-04:00";

const readSystemTime = Date.now;

/** Moves `Date.now()`, which Luxon reads, to `instant`. Timers stay real and the clock runs on. */
export function setNow(instant: string): void {
  const offsetMs = Date.parse(instant) - readSystemTime();
  Date.now = () => readSystemTime() + offsetMs;
}
