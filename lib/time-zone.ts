import { FixedOffsetZone, IANAZone, type Zone } from "luxon";

const DAY_MS = 24 * 60 * 60 * 1000;

const FORMER_NAMES: Record<string, string> = {
  "America/Nuuk": "America/Godthab",
  "Asia/Ho_Chi_Minh": "Asia/Saigon",
  "Asia/Kathmandu": "Asia/Katmandu",
  "Asia/Kolkata": "Asia/Calcutta",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

/**
 * Hermes accepts only the zone names that the operating system lists. iOS lists some zones under
 * their former name, and an old system lacks the recent ones, which have the same rules as these.
 */
const EQUIVALENT_NAMES: Record<string, string> = {
  ...FORMER_NAMES,
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
};

/**
 * Luxon derives every offset from `Intl.DateTimeFormat`, which Hermes implements as a call into
 * Java or Foundation. This zone makes that call once per UTC day, except on the day of a transition.
 */
class CachingZone extends IANAZone {
  private readonly offsetsByDay = new Map<number, number>();

  private getOffsetAtDayStart(dayIndex: number): number {
    const offset = this.offsetsByDay.get(dayIndex) ?? super.offset(dayIndex * DAY_MS);
    this.offsetsByDay.set(dayIndex, offset);
    return offset;
  }

  override offset(timestampMs: number): number {
    const dayIndex = Math.floor(timestampMs / DAY_MS);
    const offset = this.getOffsetAtDayStart(dayIndex);
    return offset === this.getOffsetAtDayStart(dayIndex + 1) ? offset : super.offset(timestampMs);
  }
}

const zonesByName = new Map<string, Zone>([["utc", FixedOffsetZone.utcInstance]]);

/** The Luxon zone for an IANA name, or for "utc". */
export function getZone(timeZone: string): Zone {
  let zone = zonesByName.get(timeZone);
  if (!zone) {
    const isSupported = IANAZone.isValidZone(timeZone);
    zone = new CachingZone(isSupported ? timeZone : (EQUIVALENT_NAMES[timeZone] ?? timeZone));
    zonesByName.set(timeZone, zone);
  }
  return zone;
}

/** Whether a device's name for its zone, which may be a former one, denotes `timeZone`. */
export function isSameTimeZone(timeZone: string, deviceTimeZone: string | undefined): boolean {
  return (
    deviceTimeZone !== undefined && [timeZone, FORMER_NAMES[timeZone]].includes(deviceTimeZone)
  );
}
