import { Fragment } from "react";
import { View } from "react-native";

import { spacing, type ColorName, type Tone } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";

/** The most characters that fit in one row at the large size on a 360-point screen. */
const MAX_LARGE_CHARACTER_COUNT = 16;
/** Four columns no longer fit side by side above this scale. */
const MAX_ROW_FONT_SCALE = 1.15;

interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

/** Divided row of figures. Cells grow with their content so that a long amount is not cut. */
export function StatRow({ stats }: { stats: Stat[] }) {
  const styles = useStyles();
  const characterCount = stats.map(({ value }) => value).join("").length;
  const valueVariant = characterCount > MAX_LARGE_CHARACTER_COUNT ? "cardTitle" : "title";
  return (
    <Row gap="xs" align="stretch" style={styles.row}>
      {stats.map(({ label, value, color }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.separator} />}
          <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.cell}>
            <Text
              variant={valueVariant}
              maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </Text>
            <Text
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

interface StatCardProps extends Omit<Stat, "color"> {
  caption?: string;
  icon?: IconName;
  tone?: Tone;
}

export function StatCard({ label, value, caption, icon, tone = "primary" }: StatCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        {icon && <Icon name={icon} size={16} color={tone} />}
        <Text variant="caption" color="muted" style={styles.cardLabel}>
          {label}
        </Text>
      </Row>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginHorizontal: -spacing.sm, marginVertical: -2 },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 56, alignItems: "center" },
  separator: { width: 1, marginVertical: 2, backgroundColor: colors.border },
  card: { flex: 1, gap: 2 },
  cardLabel: { flexShrink: 1 },
}));
