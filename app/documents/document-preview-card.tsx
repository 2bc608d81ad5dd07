import type { ComponentProps } from "react";
import { View } from "react-native";

import { Card, Column, Divider, Row, Text, ValueRow } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createThemedStyles } from "@/hooks/use-theme";
import type { ChargeItem, Statement } from "@/lib/api/schema";
import { getAmountSign, negateAmount } from "@/lib/money";

import { DocumentLetterhead } from "./document-letterhead";

interface DocumentPreviewCardProps extends ComponentProps<typeof DocumentLetterhead> {
  statement: Statement;
  customerLabel: string;
}

/** The content of the PDF, laid out to be readable at a phone's width. */
export function DocumentPreviewCard({
  statement,
  customerLabel,
  ...letterheadProps
}: DocumentPreviewCardProps) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <Card padded={false} testID="document-preview">
      <DocumentLetterhead {...letterheadProps} />
      <View style={styles.body}>
        <Row gap="lg" align="flex-start">
          <Column flex>
            <Text variant="caption" color="muted">
              {customerLabel}
            </Text>
            <Text variant="bodyStrong">{statement.customer.name}</Text>
          </Column>
          <Column align="flex-end">
            <Text variant="caption" color="muted">
              {`Booking #${statement.bookingNumber}`}
            </Text>
            <Text>{formatDate(statement.issuedAt, "full")}</Text>
          </Column>
        </Row>
        <Divider />
        {statement.charges.items.map((item, index) => (
          <ChargeRow key={index} item={item} />
        ))}
        <Divider />
        <Totals statement={statement} />
        {statement.footer ? (
          <Text variant="caption" color="muted">
            {statement.footer}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

function ChargeRow({ item }: { item: ChargeItem }) {
  const { formatDate, formatMoney, formatTimeRange, toIsoDate } = useFormatters();
  const { startsAt, endsAt } = item;
  let detail = item.detail;
  if (startsAt && endsAt) {
    // A range across days already names both dates.
    const isOneDay = toIsoDate(startsAt) === toIsoDate(endsAt);
    const datePrefix = isOneDay ? `${formatDate(startsAt, "short")}, ` : "";
    detail = datePrefix + formatTimeRange(startsAt, endsAt);
  }
  return (
    <Row gap="md" align="flex-start">
      <Column flex>
        <Text variant="bodyStrong">{item.title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text>{formatMoney(item.amount)}</Text>
    </Row>
  );
}

function Totals({ statement }: { statement: Statement }) {
  const styles = useStyles();
  const { formatDate, formatMoney } = useFormatters();
  const { charges, ledgerEntries, balance } = statement;
  const taxPct = Number(charges.taxPct);
  const balanceSign = getAmountSign(balance);
  return (
    <Column gap="sm">
      <ValueRow label="Subtotal" value={formatMoney(charges.subtotal)} />
      {charges.deliveryFee !== null && (
        <ValueRow label="Delivery" value={formatMoney(charges.deliveryFee)} />
      )}
      {taxPct > 0 && <ValueRow label={`Tax ${taxPct}%`} value={formatMoney(charges.tax)} />}
      <ValueRow label="Total" value={formatMoney(charges.total)} emphasis="strong" />
      {ledgerEntries.map((entry, index) => (
        <ValueRow
          key={index}
          label={`${entry.label}, ${formatDate(entry.occurredAt, "short")}`}
          value={formatMoney(negateAmount(entry.amount))}
        />
      ))}
      <View style={[styles.balance, balanceSign <= 0 && styles.settledBalance]}>
        <ValueRow
          label={balanceSign < 0 ? "Credit" : "Balance due"}
          value={formatMoney(balanceSign < 0 ? negateAmount(balance) : balance)}
          emphasis="strong"
        />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { gap: spacing.md, padding: spacing.lg },
  balance: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.badge,
    backgroundColor: colors.warningTint,
  },
  settledBalance: { backgroundColor: colors.successTint },
}));
