import { StyleSheet } from "react-native";

import { IconButton, Row, Text, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useToday } from "@/hooks/use-now";

import { formatPeriod, shiftPeriod, type ReportPeriod } from "./report-period";

interface PeriodStepperProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
  onPressLabel: () => void;
}

export function PeriodStepper({ period, onChange, onPressLabel }: PeriodStepperProps) {
  const today = useToday();
  const label = formatPeriod(period, today);
  const noun = period.unit === "custom" ? "period" : period.unit;
  return (
    <Row style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${noun}`}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Touchable label={`${label}. Change dates`} onPress={onPressLabel} style={styles.label}>
        <Text variant="cardTitle" align="center">
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={`Next ${noun}`}
        disabled={period.endDate >= today}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm, marginVertical: -spacing.sm },
  label: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
});
