import type { ScreenProps } from "@/app/navigation/types";
import { BookingCard } from "@/components/booking-card";
import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SectionTitle,
  StackHeader,
  Text,
} from "@/components/ui";
import { useCustomerQuery } from "@/hooks/use-customers";
import { isApiError } from "@/lib/api/errors";

import { CustomerOverview } from "./customer-overview";

export function CustomerDetailScreen({ navigation, route }: ScreenProps<"CustomerDetail">) {
  const { customerId } = route.params;
  const customerQuery = useCustomerQuery(customerId);
  const isLoaded = customerQuery.data !== undefined;

  if (isApiError(customerQuery.error, "not_found")) {
    return (
      <Screen header={<StackHeader title="Customer" />}>
        <EmptyState
          illustration="account-off-outline"
          title="This customer was deleted"
          message="Their past bookings are still in your records."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      onRefresh={customerQuery.refetch}
      header={
        <StackHeader
          title="Customer"
          actions={
            isLoaded && (
              <IconButton
                variant="header"
                icon="pencil-outline"
                label="Edit customer"
                onPress={() => navigation.navigate("CustomerForm", { customerId })}
              />
            )
          }
        />
      }
      footer={
        isLoaded && (
          <ActionBar>
            <Button
              flex
              label="New booking"
              onPress={() => navigation.navigate("BookingForm", { customerId })}
            />
          </ActionBar>
        )
      }
    >
      <QueryState query={customerQuery}>
        {(customer) => (
          <>
            <CustomerOverview customer={customer} />
            <SectionTitle
              title="Notes"
              action={{
                label: customer.notes ? "Edit notes" : "Add a note",
                onPress: () =>
                  navigation.navigate("CustomerForm", { customerId, shouldFocusNotes: true }),
              }}
            />
            <Card>
              <Text selectable color={customer.notes ? "foreground" : "muted"}>
                {customer.notes || "Anything your team should know next time."}
              </Text>
            </Card>
            <SectionTitle
              title="History"
              detail={
                customer.bookings.length < customer.rentalCount
                  ? `Latest ${customer.bookings.length}`
                  : undefined
              }
            />
            {customer.bookings.length === 0 && (
              <Card>
                <Text color="muted">No bookings yet.</Text>
              </Card>
            )}
            {customer.bookings.map((booking) => (
              <BookingCard key={booking.id} booking={booking} showDate />
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
