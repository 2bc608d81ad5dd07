import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useMemo } from "react";
import { FlatList, View } from "react-native";

import { ClosureRow } from "@/app/closures/closure-row";
import { BookingCard } from "@/components/booking-card";
import {
  Banner,
  Column,
  EmptyState,
  Icon,
  ListGroup,
  ListSkeleton,
  QueryState,
  Text,
  Touchable,
  useRefreshControl,
} from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useBookingsQuery } from "@/hooks/use-bookings";
import { useCalendarDayQuery, useDayLoadsQuery } from "@/hooks/use-calendar";
import { useFormatters } from "@/hooks/use-formatters";
import { useListWithPendingChanges } from "@/hooks/use-pending-changes";
import { createThemedStyles } from "@/hooks/use-theme";
import type { BookingSummary } from "@/lib/api/schema";
import { isBookingCancelled } from "@/lib/booking-status";
import { getDayOfMonth } from "@/lib/calendar-periods";

import { formatLoad } from "../load-text";
import { PeriodSwipe } from "../period-swipe";
import type { CalendarViewProps } from "../view-props";
import { MonthGrid } from "./month-grid";

const FIRST_PAINT_CARD_COUNT = 2;

const renderBooking = ({ item }: { item: BookingSummary }) => <BookingCard booking={item} />;
const getBookingKey = (booking: BookingSummary) => booking.id;

export function MonthView({
  date,
  type,
  fleetItems,
  onDateChange,
  onOpenDay,
  onSwipe,
}: CalendarViewProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const loadsQuery = useDayLoadsQuery("month", date, type);
  const bookingsQuery = useBookingsQuery(date, date);
  const dayQuery = useCalendarDayQuery(date);

  const isFirstPaint = useDeferredValue(date) !== date;
  const load = loadsQuery.data?.[getDayOfMonth(date) - 1];
  const allBookings = useListWithPendingChanges(bookingsQuery.data);
  const bookings = useMemo(
    () =>
      allBookings?.filter(
        (booking) =>
          !isBookingCancelled(booking) &&
          (!type || booking.lines.some((line) => line.fleetItemType === type)),
      ),
    [allBookings, type],
  );
  const periods = (dayQuery.data?.periods ?? []).filter(
    ({ fleetItemId }) => !fleetItemId || fleetItems.some(({ id }) => id === fleetItemId),
  );
  const refresh = () =>
    Promise.all([loadsQuery.refetch(), bookingsQuery.refetch(), dayQuery.refetch()]);

  const refreshControl = useRefreshControl(refresh);

  const header = (
    <>
      <View style={styles.grid}>
        <PeriodSwipe testID="month-swipe" periodKey={date} onSwipe={onSwipe}>
          <MonthGrid
            selectedDate={date}
            loads={loadsQuery.data}
            onSelect={onDateChange}
            onOpenDay={onOpenDay}
          />
        </PeriodSwipe>
      </View>
      {loadsQuery.isError && !loadsQuery.data && bookings && (
        <Banner
          tone="error"
          message="This month’s totals didn’t load."
          action={{ label: "Retry", onPress: () => void loadsQuery.refetch() }}
        />
      )}
      <Touchable
        label={`Open ${formatDate(date)} in the day view`}
        style={styles.dayTitle}
        onPress={() => onOpenDay(date)}
      >
        <Column flex>
          <Text variant="cardTitle">{formatDate(date)}</Text>
          <Text variant="caption" color="muted">
            {load ? formatLoad(load) : " "}
          </Text>
        </Column>
        <Text variant="label" color="info">
          Day view
        </Text>
        <Icon name="chevron-right" color="info" />
      </Touchable>
      {periods.length > 0 && (
        <ListGroup>
          {periods.map((period) => (
            <ClosureRow key={period.id} period={period} />
          ))}
        </ListGroup>
      )}
    </>
  );

  return (
    // Unlike FlashList, it paints the grid and the first cards after a single layout pass.
    <FlatList
      initialNumToRender={FIRST_PAINT_CARD_COUNT}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      data={isFirstPaint ? bookings?.slice(0, FIRST_PAINT_CARD_COUNT) : bookings}
      renderItem={renderBooking}
      keyExtractor={getBookingKey}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState
          query={{ ...bookingsQuery, refetch: refresh }}
          skeleton={<ListSkeleton count={3} />}
        >
          {() => (
            <EmptyState
              illustration={type ?? "calendar-blank-outline"}
              title="No rentals on this day"
              action={{
                label: "Add a booking",
                onPress: () => navigation.navigate("BookingForm", { date }),
              }}
            />
          )}
        </QueryState>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.md, padding: spacing.gutter, paddingBottom: sizes.addButtonClearance },
  header: { gap: spacing.md },
  grid: {
    marginTop: -spacing.gutter,
    marginHorizontal: -spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dayTitle: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -2,
  },
}));
