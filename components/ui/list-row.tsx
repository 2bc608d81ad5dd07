import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type ColorName } from "@/constants/theme";

import { Button, type LabeledAction } from "./button";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  destructive = false,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(", "),
  testID,
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined && !destructive;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={destructive ? "error" : "muted"} />}
      <Column flex>
        <Text variant="bodyStrong" color={destructive ? "error" : "foreground"} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="muted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={accessibilityLabel}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  emphasis?: "strong" | "total";
  valueColor?: ColorName;
}

export function ValueRow({ label, value, emphasis, valueColor }: ValueRowProps) {
  const variant = emphasis ? "bodyStrong" : "body";
  const isTotal = emphasis === "total";
  return (
    <Row gap="md" justify="space-between">
      <Text variant={variant} color={emphasis ? "foreground" : "muted"} style={styles.shrink}>
        {label}
      </Text>
      <Text
        variant={isTotal ? "title" : variant}
        color={valueColor ?? (isTotal ? "primary" : "foreground")}
        align="right"
        style={styles.rowValue}
      >
        {value}
      </Text>
    </Row>
  );
}

interface SectionTitleProps {
  title: string;
  detail?: string;
  action?: LabeledAction;
}

export function SectionTitle({ title, detail, action }: SectionTitleProps) {
  return (
    <Row justify="space-between" style={styles.section}>
      <Text role="heading" variant="bodyStrong" style={styles.shrink}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted" align="right" style={styles.shrink}>
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="link" style={styles.sectionAction} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  value: { maxWidth: "45%" },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  shrink: { flexShrink: 1 },
  rowValue: { maxWidth: "58%", flexShrink: 0 },
  section: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  sectionAction: { marginVertical: -spacing.md },
});
