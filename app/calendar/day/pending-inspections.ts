import type { CalendarLine } from "@/lib/api/schema";
import type { QueuedChange } from "@/lib/offline/queued-change";

function applyInspection(line: CalendarLine, { request, occurredAt }: QueuedChange): CalendarLine {
  if (request.kind !== "inspection" || request.lineId !== line.id) return line;
  const { phase, timing } = request.body;
  if (phase === "in") {
    return line.status === "out"
      ? { ...line, status: "returned", endsAt: occurredAt, dueAt: null }
      : line;
  }
  if (line.status === "out" || line.status === "returned") return line;

  const delayMs = Date.parse(occurredAt) - Date.parse(line.startsAt);
  const startsNow = timing === "start_now";
  const endsAt = startsNow
    ? new Date(Date.parse(line.endsAt) + delayMs).toISOString()
    : line.endsAt;
  const startsAt = startsNow || delayMs < 0 ? occurredAt : line.startsAt;
  return { ...line, status: "out", startsAt, endsAt, dueAt: endsAt };
}

/** The lines as they will be once the check-outs and check-ins queued offline are sent. */
export function applyPendingInspections(
  lines: CalendarLine[],
  changes: QueuedChange[],
): CalendarLine[] {
  return lines.map((line) => changes.reduce(applyInspection, line));
}
