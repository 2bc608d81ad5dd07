import type { ScreenProps } from "@/app/navigation/types";
import {
  ActionBar,
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  StackHeader,
} from "@/components/ui";
import { useFleetItemsQuery, useUpcomingBookingsQuery } from "@/hooks/use-fleet-items";
import { useIsOwner } from "@/hooks/use-session";
import { FLEET_ITEM_TYPE_LABELS } from "@/lib/fleet-item-types";

import { FleetItemOverview } from "./fleet-item-overview";
import { PriceCard } from "./price-card";
import { UpcomingBookings } from "./upcoming-bookings";

export function FleetItemDetailScreen({ navigation, route }: ScreenProps<"FleetItemDetail">) {
  const { fleetItemId } = route.params;
  const isOwner = useIsOwner();
  const fleetQuery = useFleetItemsQuery();
  const bookingsQuery = useUpcomingBookingsQuery(fleetItemId);
  const fleetItem = fleetQuery.data?.find(({ id }) => id === fleetItemId);
  const isActive = fleetItem?.status === "active";

  return (
    <Screen
      onRefresh={() => Promise.all([fleetQuery.refetch(), bookingsQuery.refetch()])}
      header={
        <StackHeader
          title={fleetItem ? FLEET_ITEM_TYPE_LABELS[fleetItem.type].singular : "Craft"}
          actions={
            fleetItem &&
            isOwner && (
              <IconButton
                variant="header"
                icon="pencil-outline"
                label="Edit craft"
                onPress={() => navigation.navigate("FleetItemForm", { fleetItemId })}
              />
            )
          }
        />
      }
      footer={
        isActive && (
          <ActionBar>
            <Button
              flex
              variant="secondary"
              label="Add closure"
              onPress={() => navigation.navigate("ClosureForm", { fleetItemId })}
            />
            <Button
              flex
              label="New booking"
              onPress={() => navigation.navigate("BookingForm", { fleetItemId })}
            />
          </ActionBar>
        )
      }
    >
      <QueryState query={fleetQuery}>
        {() =>
          fleetItem ? (
            <>
              <FleetItemOverview fleetItem={fleetItem} />
              {isActive && <PriceCard fleetItem={fleetItem} />}
              <UpcomingBookings fleetItem={fleetItem} query={bookingsQuery} />
              {!isActive && <PriceCard fleetItem={fleetItem} />}
            </>
          ) : (
            <EmptyState
              illustration="other"
              title="This craft was deleted"
              action={{ label: "Back to fleet", onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
