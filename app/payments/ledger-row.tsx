import { StyleSheet } from "react-native";

import { Badge, Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { sizes } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";

import type { LedgerEntry } from "./ledger-entries";

interface LedgerRowProps {
  entry: LedgerEntry;
  onPress?: () => void;
}

export function LedgerRow({ entry, onPress }: LedgerRowProps) {
  const { label, detail, badge, isCounted = true } = entry;
  const amount = useFormatters().formatMoney(entry.amount);
  const content = (
    <Column>
      <Row gap="md" align="flex-start">
        <Row flex wrap gap="xs">
          <Text color="muted">{label}</Text>
          {onPress && <Icon name="dots-horizontal-circle-outline" size={16} color="info" />}
          {badge && <Badge {...badge} />}
        </Row>
        <Text color={isCounted ? "foreground" : "muted"} style={!isCounted && styles.struck}>
          {amount}
        </Text>
      </Row>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
  if (!onPress) return content;
  return (
    <Touchable label={`${label}, ${amount}, ${detail}`} onPress={onPress} style={styles.button}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: "center" },
  struck: { textDecorationLine: "line-through" },
});
