import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState, type ComponentProps, type ReactNode } from "react";

import type { ScreenProps, StackParamList } from "@/app/navigation/types";
import { EmptyState, FormSkeleton, QueryState, Screen, StackHeader } from "@/components/ui";
import { useBookingQuery } from "@/hooks/use-bookings";
import { useCustomerQuery } from "@/hooks/use-customers";
import { useFleetItemsQuery, type FleetItem } from "@/hooks/use-fleet-items";
import { useNow } from "@/hooks/use-now";
import { useBusiness, useIsOwner } from "@/hooks/use-session";
import type { BookingDetail, CustomerDetail } from "@/lib/api/schema";
import { isBookingOpen } from "@/lib/booking-status";

import { BookingForm } from "./booking-form";
import { buildEditValues, buildNewValues, buildRepeatValues } from "./initial-values";
import { getDefaultStart } from "./time-options";

const NEW_BOOKING_TITLE = "New booking";

type FormParams = NonNullable<StackParamList["BookingForm"]>;

export function BookingFormScreen({ route }: ScreenProps<"BookingForm">) {
  const params = route.params ?? {};
  const sourceBookingId = params.bookingId ?? params.repeatBookingId;
  const fleetQuery = useFleetItemsQuery();
  const bookingQuery = useBookingQuery(sourceBookingId);
  const customerQuery = useCustomerQuery(params.customerId);
  const fleetItems = useMemo(
    () => fleetQuery.data?.filter((item) => item.status !== "retired") ?? [],
    [fleetQuery.data],
  );

  const requiredQueries = [
    fleetQuery,
    ...(sourceBookingId ? [bookingQuery] : []),
    ...(params.customerId ? [customerQuery] : []),
  ];
  const pendingQuery: ComponentProps<typeof QueryState>["query"] | undefined = requiredQueries.find(
    (query) => query.data === undefined,
  );

  if (pendingQuery) {
    return (
      <MessageScreen title={params.bookingId ? "Edit booking" : NEW_BOOKING_TITLE}>
        {pendingQuery.fetchStatus === "paused" ? (
          <EmptyState
            illustration="wifi-off"
            title="You’re offline"
            message="New bookings need a connection, so that nothing is booked twice."
          />
        ) : (
          <QueryState query={pendingQuery} skeleton={<FormSkeleton />}>
            {() => null}
          </QueryState>
        )}
      </MessageScreen>
    );
  }
  if (params.bookingId && bookingQuery.data)
    return <EditBookingForm latestBooking={bookingQuery.data} fleetItems={fleetItems} />;
  if (fleetItems.length === 0) return <NoFleetScreen />;
  return (
    <NewBookingForm
      params={params}
      fleetItems={fleetItems}
      repeatedBooking={bookingQuery.data}
      customer={customerQuery.data}
    />
  );
}

interface NewBookingFormProps {
  params: FormParams;
  fleetItems: FleetItem[];
  repeatedBooking: BookingDetail | undefined;
  customer: CustomerDetail | undefined;
}

function NewBookingForm({ params, fleetItems, repeatedBooking, customer }: NewBookingFormProps) {
  const business = useBusiness();
  const now = useNow();
  const [initialValues] = useState(() => {
    if (repeatedBooking)
      return buildRepeatValues(
        repeatedBooking,
        fleetItems.map(({ id }) => id),
      );
    const startsAt =
      params.startsAt ?? (params.date && getDefaultStart(params.date, business, now));
    return buildNewValues({ customer, fleetItemId: params.fleetItemId, startsAt });
  });
  return (
    <BookingForm title={NEW_BOOKING_TITLE} initialValues={initialValues} fleetItems={fleetItems} />
  );
}

function EditBookingForm({
  latestBooking,
  fleetItems,
}: {
  latestBooking: BookingDetail;
  fleetItems: FleetItem[];
}) {
  const [booking, setBooking] = useState(latestBooking);
  const initialValues = useMemo(() => buildEditValues(booking), [booking]);
  const loadLatest = useCallback(() => setBooking(latestBooking), [latestBooking]);
  const title = `Edit booking #${booking.number}`;

  if (!isBookingOpen(booking)) {
    return (
      <MessageScreen title={title}>
        <EmptyState
          illustration="lock-outline"
          title="This booking is closed"
          message="Completed and cancelled bookings can’t be edited."
        />
      </MessageScreen>
    );
  }
  return (
    <BookingForm
      key={booking.version}
      title={title}
      initialValues={initialValues}
      fleetItems={fleetItems}
      editedBooking={booking}
      onLoadLatest={latestBooking.version > booking.version ? loadLatest : undefined}
    />
  );
}

function NoFleetScreen() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <MessageScreen title={NEW_BOOKING_TITLE}>
      <EmptyState
        illustration="jet_ski"
        title="No craft to book yet"
        message={
          isOwner
            ? "Add what you rent out, then book it here."
            : "An owner has to add the fleet first."
        }
        action={
          isOwner
            ? { label: "Add your first craft", onPress: () => navigation.navigate("FleetItemForm") }
            : undefined
        }
      />
    </MessageScreen>
  );
}

function MessageScreen({ title, children }: { title: string; children: ReactNode }) {
  return <Screen header={<StackHeader leading="close" title={title} />}>{children}</Screen>;
}
