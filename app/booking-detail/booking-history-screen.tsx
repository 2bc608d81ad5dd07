import { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/types";
import {
  Card,
  Column,
  EmptyState,
  IconTile,
  QueryState,
  Row,
  Screen,
  StackHeader,
  Text,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useBookingHistoryQuery } from "@/hooks/use-bookings";
import { useFormatters } from "@/hooks/use-formatters";
import { createThemedStyles } from "@/hooks/use-theme";
import type { HistoryEntryResponse } from "@/lib/api/schema";

import { describeEntryAuthor, describeEntryDetails, ENTRY_STYLES } from "./history-text";

export function BookingHistoryScreen({ route }: ScreenProps<"BookingHistory">) {
  const styles = useStyles();
  const historyQuery = useBookingHistoryQuery(route.params.bookingId);
  return (
    <Screen header={<StackHeader title="History" />} onRefresh={historyQuery.refetch}>
      <QueryState
        query={historyQuery}
        isEmpty={(entries) => entries.length === 0}
        empty={
          <EmptyState
            illustration="history"
            title="No changes yet"
            message="Edits, payments and check-outs will be listed here."
          />
        }
      >
        {(entries) => (
          <Card style={styles.card}>
            {entries.map((entry, index) => (
              <HistoryEntry key={entry.id} entry={entry} isLast={index === entries.length - 1} />
            ))}
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}

function HistoryEntry({ entry, isLast }: { entry: HistoryEntryResponse; isLast: boolean }) {
  const styles = useStyles();
  const formatters = useFormatters();
  const { title, icon, tone } = ENTRY_STYLES[entry.kind];
  return (
    <Row accessible gap="md" align="stretch">
      <Column align="center" gap="xs">
        <IconTile icon={icon} tone={tone} size={36} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column flex style={!isLast && styles.spaced}>
        <Text variant="bodyStrong">{title}</Text>
        {describeEntryDetails(entry, formatters).map((text, index) => (
          <Text key={index} variant="caption">
            {text}
          </Text>
        ))}
        <Text variant="caption" color="muted">
          {describeEntryAuthor(entry)} · {formatters.formatDateTime(entry.createdAt)}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.lg },
}));
