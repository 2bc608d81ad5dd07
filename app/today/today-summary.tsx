import { View } from "react-native";

import { HeaderCard, Icon, StatRow, Text, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { joinDetails } from "@/lib/text";

import type { TodayGroups } from "./today-rows";

const LOADING_VALUE = "–";

interface TodaySummaryProps {
  groups: TodayGroups | undefined;
  isAttentionShown: boolean;
  onToggleAttention: () => void;
}

export function TodaySummary({ groups, ...attentionProps }: TodaySummaryProps) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const amountToCollect = groups && formatMoney(groups.amountToCollect, { trimZeros: true });
  return (
    <HeaderCard padded={false}>
      <View style={styles.stats}>
        <StatRow
          stats={[
            { label: "Rentals", value: groups?.rentals.length ?? LOADING_VALUE },
            { label: "Out now", value: groups?.outNow.length ?? LOADING_VALUE },
            { label: "Unsigned", value: groups?.unsigned.length ?? LOADING_VALUE },
            { label: "To collect", value: amountToCollect ?? LOADING_VALUE },
          ]}
        />
      </View>
      {groups && <AttentionStrip groups={groups} {...attentionProps} />}
    </HeaderCard>
  );
}

/** Keeps overdue and flagged bookings in sight wherever the list is scrolled. */
function AttentionStrip({
  groups: { overdue, flagged },
  isAttentionShown,
  onToggleAttention,
}: TodaySummaryProps & { groups: TodayGroups }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = overdue.length > 0 ? "error" : "warning";
  const text = joinDetails(
    overdue.length > 0 && `${overdue.length} overdue`,
    flagged.length > 0 && `${flagged.length} to review`,
  );
  if (!text) return null;
  return (
    <Touchable
      label={text}
      aria-selected={isAttentionShown}
      hitSlop={spacing.xs}
      onPress={onToggleAttention}
      style={[styles.strip, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={overdue.length > 0 ? "clock-alert-outline" : "flag"} size={18} color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.stripText}>
        {text}
      </Text>
      <Text variant="captionStrong" color={tone}>
        {isAttentionShown ? "Show all" : "Show"}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(() => ({
  stats: { padding: 14 },
  strip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderBottomLeftRadius: radii.card - 1,
    borderBottomRightRadius: radii.card - 1,
  },
  stripText: { flex: 1 },
}));
