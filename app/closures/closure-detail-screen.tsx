import { useState } from "react";

import type { ScreenProps } from "@/app/navigation/types";
import {
  ActionBar,
  Button,
  EmptyState,
  QueryState,
  Screen,
  ScreenList,
  SectionTitle,
  StackHeader,
} from "@/components/ui";
import { useClosureQuery } from "@/hooks/use-closures";
import { isApiError } from "@/lib/api/errors";
import type { BookingSummary, UnavailabilityPeriodDetail } from "@/lib/api/schema";
import { isBookingUnstarted } from "@/lib/booking-status";
import { formatCount } from "@/lib/text";

import { AffectedBookingRow } from "./affected-booking-row";
import { CancelBookingsSheet } from "./cancel-bookings-sheet";
import { ClosureCard } from "./closure-card";
import { ClosureMenu } from "./closure-menu";
import { MoveBookingsSheet } from "./move-bookings-sheet";

/** The server's limit for one request. */
const MAX_BATCH_SIZE = 200;

interface Batch {
  action: "move" | "cancel";
  bookings: BookingSummary[];
}

export function ClosureDetailScreen({ route }: ScreenProps<"ClosureDetail">) {
  const closureQuery = useClosureQuery(route.params.closureId);
  const isDeleted = isApiError(closureQuery.error, "not_found");
  if (closureQuery.data && !isDeleted) {
    return <ClosureDetail closure={closureQuery.data} onRefresh={closureQuery.refetch} />;
  }
  return (
    <Screen header={<StackHeader title="Closure" />}>
      {isDeleted ? (
        <EmptyState
          illustration="calendar-check-outline"
          title="This closure was removed"
          message="Its time can be booked again."
        />
      ) : (
        <QueryState query={closureQuery}>{() => null}</QueryState>
      )}
    </Screen>
  );
}

function ClosureDetail({
  closure,
  onRefresh,
}: {
  closure: UnavailabilityPeriodDetail;
  onRefresh: () => unknown;
}) {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [batch, setBatch] = useState<Batch | null>(null);
  const { affectedBookings } = closure;
  const changeableBookings = affectedBookings.filter(isBookingUnstarted);
  const checkedBookings = changeableBookings.filter(({ id }) => checkedIds.includes(id));
  const targets = (checkedBookings.length > 0 ? checkedBookings : changeableBookings).slice(
    0,
    MAX_BATCH_SIZE,
  );
  const isAll = targets.length === changeableBookings.length;
  const targetLabel =
    changeableBookings.length === 1 ? "booking" : `${isAll ? "all " : ""}${targets.length}`;

  const toggleBooking = (id: string) =>
    setCheckedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  return (
    <Screen
      scroll={false}
      header={<StackHeader title="Closure" actions={<ClosureMenu closure={closure} />} />}
      footer={
        targets.length > 0 && (
          <ActionBar>
            <Button
              flex
              variant="destructiveTonal"
              label={`Cancel ${targetLabel}`}
              onPress={() => setBatch({ action: "cancel", bookings: targets })}
            />
            <Button
              flex
              label={`Move ${targetLabel}`}
              onPress={() => setBatch({ action: "move", bookings: targets })}
            />
          </ActionBar>
        )
      }
    >
      <ScreenList
        data={affectedBookings}
        extraData={checkedIds}
        keyExtractor={(booking) => booking.id}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <>
            <ClosureCard closure={closure} />
            {affectedBookings.length > 0 && (
              <SectionTitle
                title={`${formatCount(affectedBookings.length, "booking")} affected`}
                detail={changeableBookings.length > 1 ? "Select some, or do all" : undefined}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="calendar-check-outline"
            title="No bookings affected"
            message="Nobody can book this time while it’s closed."
          />
        }
        renderItem={({ item: booking }) => (
          <AffectedBookingRow
            booking={booking}
            isChecked={checkedIds.includes(booking.id)}
            onToggle={isBookingUnstarted(booking) ? () => toggleBooking(booking.id) : undefined}
          />
        )}
      />
      {batch?.action === "move" && (
        <MoveBookingsSheet
          closure={closure}
          bookings={batch.bookings}
          onClose={() => setBatch(null)}
        />
      )}
      {batch?.action === "cancel" && (
        <CancelBookingsSheet bookings={batch.bookings} onClose={() => setBatch(null)} />
      )}
    </Screen>
  );
}
