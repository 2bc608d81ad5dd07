import { useState } from "react";

import { BookingMessagesCard } from "@/app/documents/booking-messages-card";
import { BookingInspectionsCard } from "@/app/inspections/booking-inspections-card";
import type { ScreenProps } from "@/app/navigation/types";
import { BookingLedger } from "@/app/payments/booking-ledger";
import { BookingWaiversCard } from "@/app/waivers/booking-waivers-card";
import {
  Card,
  dismissToast,
  EmptyState,
  HeaderCard,
  IconButton,
  ListSkeleton,
  QueryState,
  Screen,
  Skeleton,
  StackHeader,
} from "@/components/ui";
import { radii, sizes } from "@/constants/theme";
import { useBookingQuery } from "@/hooks/use-bookings";
import { useWithPendingChanges } from "@/hooks/use-pending-changes";
import { isApiError } from "@/lib/api/errors";
import type { BookingLineDetail } from "@/lib/api/schema";

import { BookingActionBar } from "./booking-action-bar";
import { BookingHeaderCard } from "./booking-header-card";
import { BookingInfoCard } from "./booking-info-card";
import { BookingLineRow } from "./booking-line-row";
import { BookingNotices } from "./booking-notices";
import { BookingSheets, type BookingSheet } from "./booking-sheets";

export function BookingDetailScreen({ navigation, route }: ScreenProps<"BookingDetail">) {
  const { bookingId } = route.params;
  const bookingQuery = useBookingQuery(bookingId);
  const booking = useWithPendingChanges(bookingQuery.data);
  const [sheet, setSheet] = useState<BookingSheet | null>(null);

  if (isApiError(bookingQuery.error) && bookingQuery.error.status === 404) {
    return (
      <Screen header={<StackHeader title="Booking" />}>
        <EmptyState
          illustration="calendar-remove-outline"
          title="This booking is gone"
          message="An owner has deleted it."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  function openSheet(newSheet: BookingSheet) {
    // The toast of the previous action would cover the sheet's controls.
    dismissToast();
    setSheet(newSheet);
  }

  function swapLine(line: BookingLineDetail) {
    if (line.state === "out") navigation.navigate("SwapOut", { bookingId, lineId: line.id });
    else openSheet({ kind: "swap", line });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={booking ? `Booking #${booking.number}` : "Booking"}
          actions={
            booking && (
              <IconButton
                variant="header"
                icon="dots-horizontal"
                label="More actions"
                onPress={() => openSheet({ kind: "menu" })}
              />
            )
          }
        />
      }
      footer={booking && <BookingActionBar booking={booking} />}
      onRefresh={bookingQuery.refetch}
    >
      <QueryState query={{ ...bookingQuery, data: booking }} skeleton={<DetailSkeleton />}>
        {(loadedBooking) => (
          <>
            <BookingHeaderCard booking={loadedBooking} />
            <BookingNotices
              booking={loadedBooking}
              onSwapLine={swapLine}
              onMarkNoShow={() => openSheet({ kind: "noShow" })}
            />
            {loadedBooking.reviewFlag && <BookingInspectionsCard booking={loadedBooking} />}
            <BookingInfoCard booking={loadedBooking} />
            <Card>
              {loadedBooking.lines.map((line) => (
                <BookingLineRow
                  key={line.id}
                  booking={loadedBooking}
                  line={line}
                  onSwap={() => swapLine(line)}
                />
              ))}
              <BookingLedger booking={loadedBooking} />
            </Card>
            <BookingWaiversCard booking={loadedBooking} />
            {!loadedBooking.reviewFlag && <BookingInspectionsCard booking={loadedBooking} />}
            <BookingMessagesCard booking={loadedBooking} />
            <BookingSheets booking={loadedBooking} sheet={sheet} onChange={setSheet} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function DetailSkeleton() {
  return (
    <>
      <HeaderCard>
        <Skeleton width="55%" height={20} />
        <Skeleton height={sizes.button} radius={radii.input} />
        <Skeleton height={sizes.touchTarget} radius={radii.input} />
      </HeaderCard>
      <ListSkeleton count={2} />
    </>
  );
}
