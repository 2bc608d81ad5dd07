import type { ReactNode } from "react";
import { View } from "react-native";

import { Column, Row, Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

interface BarRowProps {
  leading: ReactNode;
  label: string;
  value: string;
  caption: string;
  /** The filled part of the bar, from 0 to 100. */
  percentage: number;
  /** What `percentage` measures, when it is not a share of the section's total. */
  percentageLabel?: string;
}

export function calculateShare(part: number | string, whole: number | string): number {
  return Number(whole) > 0 ? (100 * Number(part)) / Number(whole) : 0;
}

export function formatPercentage(percentage: number): string {
  return percentage > 0 && percentage < 0.5 ? "<1%" : `${Math.round(percentage)}%`;
}

export function BarRow({
  leading,
  label,
  value,
  caption,
  percentage,
  percentageLabel,
}: BarRowProps) {
  const styles = useStyles();
  const percentageText = [formatPercentage(percentage), percentageLabel].filter(Boolean).join(" ");
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${caption}, ${percentageText}`}
      gap="md"
      style={styles.row}
    >
      {leading}
      <Column flex gap="xs">
        <Row>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {label}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${Math.min(percentage, 100)}%` }]} />
        </View>
        <Row align="flex-start">
          <Text variant="caption" color="muted" style={styles.fill}>
            {caption}
          </Text>
          <Text variant="caption" color="muted">
            {percentageText}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  fill: { flex: 1, minWidth: 0 },
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.mutedTint,
  },
  bar: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.primary },
}));
