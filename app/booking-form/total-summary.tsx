import { StyleSheet } from "react-native";

import { Column, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { Quote } from "@/lib/api/schema";
import { getAmountSign } from "@/lib/money";

interface TotalSummaryProps {
  lineCount: number;
  quote: Quote | undefined;
  /** Whether `quote` is for earlier values of the form. */
  isOutdated: boolean;
}

export function TotalSummary({ lineCount, quote, isOutdated }: TotalSummaryProps) {
  const { formatMoney } = useFormatters();
  const tax = quote && getAmountSign(quote.tax) > 0 ? ` · incl. ${formatMoney(quote.tax)} tax` : "";
  const caption = lineCount === 0 ? "No craft yet" : `${lineCount} craft${tax}`;
  const total = lineCount === 0 ? formatMoney("0") : quote && formatMoney(quote.total);
  return (
    <Column
      accessible
      role="status"
      aria-label={`Total ${total ?? "not known yet"}, ${caption}`}
      style={styles.summary}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {caption}
      </Text>
      <Text
        variant="title"
        color={quote && !isOutdated ? "foreground" : "muted"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {total ?? "–"}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { minWidth: "36%", maxWidth: "54%" } });
