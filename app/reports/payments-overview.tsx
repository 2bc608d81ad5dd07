import { useState } from "react";
import { StyleSheet } from "react-native";

import { Column, EmptyState, Skeleton, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { LedgerSummary, LedgerTotals } from "@/lib/api/schema";
import { formatCount } from "@/lib/text";

import { BarChart, CHART_HEIGHT } from "./bar-chart";
import { buildChartBars } from "./chart-layout";

interface HeadlineAmountProps {
  label: string;
  amount: string;
  caption: string;
}

export function HeadlineAmount({ label, amount, caption }: HeadlineAmountProps) {
  const text = useFormatters().formatMoney(amount);
  return (
    <Column accessible role="group" aria-label={`${label}: ${text}. ${caption}`}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.amount}>
        {text}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Column>
  );
}

export function HeadlineSkeleton({ hasChart = false }: { hasChart?: boolean }) {
  return (
    <Column gap="sm">
      <Skeleton width={120} height={12} />
      <Skeleton width={180} height={36} />
      <Skeleton width={90} height={12} />
      {hasChart && <Skeleton height={CHART_HEIGHT + 4} />}
    </Column>
  );
}

export function PaymentsOverview({ payments }: { payments: LedgerSummary }) {
  const { formatMoney, toDateTime } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  if (payments.totals.paymentCount === 0) {
    return (
      <EmptyState
        illustration="chart-bar"
        title="No payments"
        message="Payments show here as soon as they’re recorded."
      />
    );
  }
  const bars = buildChartBars(payments, toDateTime);
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];
  const totals: LedgerTotals = selectedBar?.bucket ?? payments.totals;
  const countText =
    totals.paymentCount === 0 ? "No payments" : formatCount(totals.paymentCount, "payment");
  const netText = totals.refundCount > 0 ? ` · ${formatMoney(totals.netAmount)} after refunds` : "";
  return (
    <Column gap="md">
      <HeadlineAmount
        label={selectedBar ? `Received ${selectedBar.title}` : "Payments received"}
        amount={totals.receivedAmount}
        caption={countText + netText}
      />
      <BarChart bars={bars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: 32, lineHeight: 40 },
});
