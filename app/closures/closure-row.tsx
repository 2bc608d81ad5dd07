import { useNavigation } from "@react-navigation/native";

import { Badge, IconTile, ListRow } from "@/components/ui";
import { useBusiness } from "@/hooks/use-session";
import type { UnavailabilityPeriodResponse } from "@/lib/api/schema";
import { CLOSURE_REASONS, formatClosureRange } from "@/lib/closure-text";
import { formatCount } from "@/lib/text";

import { useClosureTitle } from "./use-closure-title";

interface ClosureRowProps {
  period: UnavailabilityPeriodResponse;
  affectedBookingCount?: number;
}

export function ClosureRow({ period, affectedBookingCount = 0 }: ClosureRowProps) {
  const navigation = useNavigation();
  const title = useClosureTitle(period);
  const range = formatClosureRange(period, useBusiness().timeZone);
  const affected =
    affectedBookingCount > 0 && `${formatCount(affectedBookingCount, "booking")} affected`;
  return (
    <ListRow
      leading={
        <IconTile
          icon={CLOSURE_REASONS[period.reason].icon}
          tone={affected ? "warning" : "muted"}
        />
      }
      title={title}
      subtitle={range}
      accessibilityLabel={[title, range, affected].filter(Boolean).join(", ")}
      trailing={
        affected ? (
          <Badge tone="warning" icon="alert" label={String(affectedBookingCount)} />
        ) : undefined
      }
      onPress={() => navigation.navigate("ClosureDetail", { closureId: period.id })}
    />
  );
}
