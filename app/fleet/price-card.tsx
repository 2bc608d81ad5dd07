import { Card, SectionTitle, ValueRow } from "@/components/ui";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { formatDuration } from "@/lib/time";

export function PriceCard({ fleetItem }: { fleetItem: FleetItem }) {
  const { formatMoney } = useFormatters();
  return (
    <>
      <SectionTitle title="Prices" />
      <Card>
        <ValueRow label="Per hour" value={formatMoney(fleetItem.hourlyPrice)} emphasis="strong" />
        {fleetItem.presets.map(({ durationMinutes, price }) => (
          <ValueRow
            key={durationMinutes}
            label={formatDuration(durationMinutes)}
            value={formatMoney(price)}
          />
        ))}
      </Card>
    </>
  );
}
