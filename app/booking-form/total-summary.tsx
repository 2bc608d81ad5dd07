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
  hasConflict: boolean;
}

export function TotalSummary({ lineCount, quote, isOutdated, hasConflict }: TotalSummaryProps) {
  const { formatMoney } = useFormatters();
  const tax = quote && getAmountSign(quote.tax) > 0 ? ` · incl. ${formatMoney(quote.tax)} tax` : "";
  const lineCaption = lineCount === 0 ? "No craft yet" : `${lineCount} craft${tax}`;
  const caption = hasConflict ? "Not free at that time" : lineCaption;
  const total = lineCount === 0 ? formatMoney("0") : quote && formatMoney(quote.total);
  return (
    <Column
      accessible
      role="status"
      aria-label={`Total ${total ?? "not known yet"}, ${caption}`}
      style={styles.summary}
    >
      <Text variant="caption" color={hasConflict ? "error" : "muted"} numberOfLines={1}>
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
