import { Badge, Column, HeaderCard, IconTile, Row, Text } from "@/components/ui";
import { useNow } from "@/hooks/use-now";
import { useBusiness } from "@/hooks/use-session";
import type { UnavailabilityPeriodResponse } from "@/lib/api/schema";
import type { StatusLabel } from "@/lib/booking-status";
import { CLOSURE_REASONS, formatClosureRange } from "@/lib/closure-text";

import { useClosureTitle } from "./use-closure-title";

export type ClosurePhase = "upcoming" | "current" | "ended";

const PHASE_LABELS: Record<ClosurePhase, StatusLabel> = {
  upcoming: { label: "Coming up", tone: "info" },
  current: { label: "Closed now", tone: "warning" },
  ended: { label: "Ended", tone: "muted" },
};

export function getClosurePhase(
  { startsAt, endsAt }: UnavailabilityPeriodResponse,
  nowMs: number,
): ClosurePhase {
  if (nowMs < Date.parse(startsAt)) return "upcoming";
  return nowMs < Date.parse(endsAt) ? "current" : "ended";
}

export function ClosureCard({ closure }: { closure: UnavailabilityPeriodResponse }) {
  const { timeZone } = useBusiness();
  const title = useClosureTitle(closure);
  const phase = getClosurePhase(closure, useNow().toMillis());
  return (
    <HeaderCard>
      <Row gap="md">
        <IconTile icon={CLOSURE_REASONS[closure.reason].icon} />
        <Column flex>
          <Text variant="heading">{title}</Text>
          <Text color="muted">{formatClosureRange(closure, timeZone)}</Text>
        </Column>
      </Row>
      <Row gap="md">
        <Badge {...PHASE_LABELS[phase]} />
        <Column flex>
          <Text variant="caption" color="muted">
            {closure.notes}
          </Text>
        </Column>
      </Row>
    </HeaderCard>
  );
}
