import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import type { TabScreenProps } from "@/app/navigation/types";
import { NotificationBell } from "@/app/notifications/notification-bell";
import {
  AddButton,
  Chip,
  ChipRow,
  Column,
  IconButton,
  QueryState,
  Screen,
  TabHeader,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useBookingsQuery, useFlaggedBookingsQuery } from "@/hooks/use-bookings";
import { useFleetItemsQuery } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow, useToday } from "@/hooks/use-now";
import { useListWithPendingChanges } from "@/hooks/use-pending-changes";

import { TodayEmptyState } from "./today-empty-state";
import { TodayList } from "./today-list";
import { buildTodayRows, groupBookings, type TodayFilter } from "./today-rows";
import { TodaySummary } from "./today-summary";

const FILTER_CHIPS = [
  { value: "all", label: "All", group: "rentals" },
  { value: "dueOut", label: "Due out", group: "dueOut" },
  { value: "outNow", label: "Out now", group: "outNow" },
] as const;

export function TodayScreen({ navigation }: TabScreenProps<"Today">) {
  const now = useNow();
  const today = useToday();
  const { formatDate } = useFormatters();
  const bookingsQuery = useBookingsQuery(today, today);
  const flaggedQuery = useFlaggedBookingsQuery();
  const hasNoFleet = useFleetItemsQuery().data?.length === 0;
  const bookings = useListWithPendingChanges(bookingsQuery.data);
  const [filter, setFilter] = useState<TodayFilter>("all");
  const [showFinished, setShowFinished] = useState(false);

  const groups = useMemo(
    () => bookings && groupBookings(bookings, flaggedQuery.data ?? [], now),
    [bookings, flaggedQuery.data, now],
  );
  const needsAttention = groups !== undefined && groups.overdue.length + groups.flagged.length > 0;
  if (filter === "attention" && !needsAttention) setFilter("all");
  const rows = groups && buildTodayRows(groups, { filter, showFinished, now });
  const isDayEmpty = filter === "all" && rows?.length === 0;

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          eyebrow={formatDate(today)}
          title="Today"
          actions={
            <>
              <IconButton
                variant="header"
                icon="magnify"
                label="Search bookings"
                onPress={() => navigation.navigate("BookingSearch")}
              />
              <NotificationBell />
            </>
          }
        />
      }
      floating={
        !hasNoFleet && (
          <AddButton label="New booking" onPress={() => navigation.navigate("BookingForm")} />
        )
      }
    >
      <Column gap="sm" style={styles.controls}>
        <TodaySummary
          groups={groups}
          isAttentionShown={filter === "attention"}
          onToggleAttention={() => setFilter(filter === "attention" ? "all" : "attention")}
        />
        {groups && !isDayEmpty && (
          <ChipRow>
            {FILTER_CHIPS.map(({ value, label, group }) => (
              <Chip
                key={value}
                label={`${label} ${groups[group].length}`}
                isSelected={filter === value}
                onPress={() => setFilter(filter === value ? "all" : value)}
              />
            ))}
          </ChipRow>
        )}
      </Column>
      <QueryState
        padded
        query={{ ...bookingsQuery, data: rows }}
        isEmpty={(loadedRows) => loadedRows.length === 0}
        empty={<TodayEmptyState filter={filter} hasNoFleet={hasNoFleet} />}
      >
        {(loadedRows) => (
          <TodayList
            key={`${today}:${filter}`}
            rows={loadedRows}
            showFinished={showFinished}
            onToggleFinished={() => setShowFinished(!showFinished)}
            onRefresh={() => Promise.all([bookingsQuery.refetch(), flaggedQuery.refetch()])}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { overflow: "hidden", padding: spacing.gutter, paddingBottom: spacing.sm },
});
