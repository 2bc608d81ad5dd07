import { StyleSheet } from "react-native";

import { Column, CraftTile, Icon, IconTile, ListRow, Row, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { ProposedFleetItem, ProposedZone } from "@/lib/api/schema";
import { formatCount } from "@/lib/text";
import { formatDuration } from "@/lib/time";

import type { ChangeGroup, ValueChange } from "./proposal-text";

const TILE_SIZE = 40;

interface PricedRowProps {
  formatPrice: (amount: string) => string;
}

export function NewFleetItemRow({
  item,
  formatPrice,
}: PricedRowProps & { item: ProposedFleetItem }) {
  const equipment = [
    formatCount(item.capacity, "rider"),
    formatCount(item.standardVestCount, "vest"),
  ];
  const presets = item.presets.map(
    (preset) => `${formatDuration(preset.durationMinutes)} ${formatPrice(preset.price)}`,
  );
  return (
    <ListRow
      leading={<CraftTile type={item.type} size={TILE_SIZE} />}
      title={item.name}
      subtitle={[equipment.join(" · "), presets.join(" · ")].filter(Boolean).join("\n")}
      trailing={<Text variant="bodyStrong">{formatPrice(item.hourlyPrice)}/h</Text>}
    />
  );
}

export function NewZoneRow({ zone, formatPrice }: PricedRowProps & { zone: ProposedZone }) {
  return (
    <ListRow
      leading={<IconTile icon="truck-outline" size={TILE_SIZE} />}
      title={zone.name}
      subtitle={zone.postcodes.join(", ") || "No postcodes"}
      trailing={<Text variant="bodyStrong">{formatPrice(zone.fee)}</Text>}
    />
  );
}

export function ChangeGroupRow({ group }: { group: ChangeGroup }) {
  return (
    <Row gap="md" align="flex-start" style={styles.changeRow}>
      <CraftTile type={group.type} size={TILE_SIZE} />
      <Column flex>
        <Text variant="bodyStrong">{group.names.join(", ")}</Text>
        {group.valueChanges.map((valueChange) => (
          <ValueChangeRow key={valueChange.label} {...valueChange} />
        ))}
      </Column>
    </Row>
  );
}

function ValueChangeRow({ label, before, after }: ValueChange) {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: from ${before ?? "none"} to ${after}`}
      wrap
      gap="xs"
    >
      <Text variant="caption" color="muted" style={styles.changeLabel}>
        {label}
      </Text>
      <Text variant="caption" color="muted" style={before !== null && styles.replaced}>
        {before ?? "None"}
      </Text>
      <Icon name="arrow-right" size={14} />
      <Text variant="label">{after}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  changeRow: { paddingHorizontal: 14, paddingVertical: spacing.sm + 2 },
  changeLabel: { flexGrow: 1 },
  replaced: { textDecorationLine: "line-through" },
});
