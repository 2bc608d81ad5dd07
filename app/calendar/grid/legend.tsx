import { memo, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { Row, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

import { BLOCK_STATUS_ORDER, BLOCK_STATUSES } from "../block-statuses";
import { Hatch } from "./hatch";

const SWATCH_SIZE = { width: 22, height: 16 };

export const Legend = memo(function Legend({ view }: { view: "day" | "week" }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row wrap role="list" aria-label="Legend" style={styles.legend}>
      {BLOCK_STATUS_ORDER.map((status) => {
        const { label, fill, bar } = BLOCK_STATUSES[status];
        const backgroundColor = colors[view === "day" ? fill : bar];
        const outline = view === "day" && status === "pending" && styles.pending;
        return <LegendEntry key={status} label={label} style={[{ backgroundColor }, outline]} />;
      })}
      {view === "day" && (
        <LegendEntry label="Turnaround">
          <Hatch variant="turnaround" {...SWATCH_SIZE} />
        </LegendEntry>
      )}
      <LegendEntry label="Closed or in maintenance">
        <Hatch variant="closure" {...SWATCH_SIZE} />
      </LegendEntry>
    </Row>
  );
});

interface LegendEntryProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function LegendEntry({ label, style, children }: LegendEntryProps) {
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.entry}>
      <View style={[styles.swatch, style]}>{children}</View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { columnGap: 14, rowGap: spacing.sm },
  entry: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: {
    ...SWATCH_SIZE,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: 5,
    backgroundColor: colors.surface,
  },
  pending: { borderColor: colors.warning, borderStyle: "dashed" },
}));
