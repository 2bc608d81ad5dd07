import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useTellCustomer } from "@/app/documents/use-tell-customer";
import { ExpandableList } from "@/components/expandable-list";
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipRow,
  Icon,
  ListRow,
  ListSkeleton,
  QueryState,
  Sheet,
  showToast,
} from "@/components/ui";
import { useMoveBookingsMutation, useMovePreviewQuery } from "@/hooks/use-closures";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { useBusiness } from "@/hooks/use-session";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { BookingMove, BookingSummary, UnavailabilityPeriodResponse } from "@/lib/api/schema";
import { formatFleetItemNames } from "@/lib/booking-text";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/lib/services";
import { formatCount } from "@/lib/text";

import { suggestMoveDates } from "./move-dates";
import { NotifySwitch } from "./notify-switch";

const FAILURE_MESSAGES: Record<NonNullable<BookingMove["failure"]>, string> = {
  no_free_fleet_item: "Can’t move: no similar craft is free then",
  not_movable: "Can’t move: it has gone out or been cancelled",
};

interface MoveBookingsSheetProps {
  closure: UnavailabilityPeriodResponse;
  bookings: BookingSummary[];
  onClose: () => void;
}

const listMovedIds = (moves: BookingMove[]) =>
  moves.filter(({ failure }) => !failure).map(({ bookingId }) => bookingId);

export function MoveBookingsSheet({ closure, bookings, onClose }: MoveBookingsSheetProps) {
  const navigation = useNavigation();
  const { dateTimePicker } = useServices();
  const { timeZone } = useBusiness();
  const { formatDate, formatDateTime } = useFormatters();
  const today = useToday();
  const tellCustomer = useTellCustomer();
  const suggestedDates = suggestMoveDates(closure, bookings, today, timeZone);
  // Null keeps each booking's date and finds it another fleet item.
  const [date, setDate] = useState(closure.fleetItemId ? null : suggestedDates[0]);
  const [shouldNotify, setShouldNotify] = useState(true);
  const previewQuery = useMovePreviewQuery({ bookingIds: bookings.map(({ id }) => id), date });
  const moveMutation = useMoveBookingsMutation();

  const movableIds = listMovedIds(previewQuery.data?.moves ?? []);
  const onlyBooking = bookings.length === 1 ? bookings[0] : undefined;
  const isCustomDate = date !== null && !suggestedDates.includes(date);

  async function pickDate() {
    const value = date ?? suggestedDates[0];
    const pickedDate = await dateTimePicker.pickDate({ title: "Move to", value, minDate: today });
    if (pickedDate) setDate(pickedDate);
  }

  function reportResult(movedCount: number) {
    if (movedCount === 0)
      showToast({ tone: "error", message: "That time has just been booked. Nothing was moved." });
    else if (onlyBooking) tellCustomer(onlyBooking.id, "change", "Booking moved");
    else {
      const total =
        movedCount < bookings.length
          ? `${movedCount} of ${bookings.length} bookings`
          : formatCount(movedCount, "booking");
      showToast({ message: `${total} moved` });
    }
  }

  function moveBookings() {
    moveMutation.mutate(
      { bookingIds: movableIds, date, notifyCustomers: !onlyBooking && shouldNotify },
      {
        onSuccess: ({ moves }) => {
          onClose();
          reportResult(listMovedIds(moves).length);
        },
        onError: () => playHaptic("error"),
      },
    );
  }

  function renderMove({ bookingId, lines, failure }: BookingMove) {
    const startsAt = lines.map((line) => line.startsAt).sort()[0];
    return (
      <ListRow
        leading={
          <Icon
            name={failure ? "alert" : "check-circle"}
            size={22}
            color={failure ? "warning" : "success"}
          />
        }
        title={bookings.find(({ id }) => id === bookingId)?.customer.name ?? ""}
        subtitle={
          failure
            ? FAILURE_MESSAGES[failure]
            : `${startsAt && formatDateTime(startsAt)} · ${formatFleetItemNames(lines)}`
        }
      />
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={onlyBooking ? "Move this booking" : `Move ${bookings.length} bookings`}
      subtitle="Times and prices stay the same. A craft that isn’t free is swapped for one like it."
      footer={
        <Button
          flex
          label={
            movableIds.length > 0 ? `Move ${formatCount(movableIds.length, "booking")}` : "Move"
          }
          disabled={movableIds.length === 0}
          isLoading={moveMutation.isPending}
          onPress={moveBookings}
        />
      }
    >
      <ChipRow>
        {closure.fleetItemId && (
          <Chip label="Same day" isSelected={date === null} onPress={() => setDate(null)} />
        )}
        {suggestedDates.map((suggestedDate) => (
          <Chip
            key={suggestedDate}
            label={formatDate(suggestedDate, "medium")}
            isSelected={date === suggestedDate}
            onPress={() => setDate(suggestedDate)}
          />
        ))}
        <Chip
          icon="calendar-blank-outline"
          label={isCustomDate ? formatDate(date, "medium") : "Other day"}
          isSelected={isCustomDate}
          onPress={() => void pickDate()}
        />
        {onlyBooking && (
          <Chip
            icon="clock-outline"
            label="Other time"
            onPress={() => {
              onClose();
              navigation.navigate("BookingForm", { bookingId: onlyBooking.id });
            }}
          />
        )}
      </ChipRow>
      <QueryState
        query={previewQuery}
        skeleton={<ListSkeleton count={Math.min(bookings.length, 3)} />}
      >
        {({ moves }) => (
          <Card padded={false}>
            <ExpandableList items={moves} noun="bookings" renderItem={renderMove} />
          </Card>
        )}
      </QueryState>
      {!onlyBooking && (
        <NotifySwitch
          bookings={bookings.filter(({ id }) => movableIds.includes(id))}
          value={shouldNotify}
          onChange={setShouldNotify}
        />
      )}
      {moveMutation.error && <Banner tone="error" message={getErrorMessage(moveMutation.error)} />}
    </Sheet>
  );
}
