import type { ScreenProps } from "@/app/navigation/types";
import {
  AddButton,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  QueryState,
  ReadOnlyNotice,
  Screen,
  StackHeader,
  Text,
} from "@/components/ui";
import { useDeliveryZonesQuery } from "@/hooks/use-delivery-zones";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOwner } from "@/hooks/use-session";
import { getAmountSign } from "@/lib/money";

import { summarizePostcodes } from "./postcodes";

export function ZonesScreen({ navigation }: ScreenProps<"Zones">) {
  const zonesQuery = useDeliveryZonesQuery();
  const isOwner = useIsOwner();
  const { formatMoney } = useFormatters();
  const openNewZone = () => navigation.navigate("ZoneForm");
  const hasAddButton = isOwner && Boolean(zonesQuery.data?.length);

  return (
    <Screen
      header={<StackHeader title="Delivery zones" />}
      onRefresh={zonesQuery.refetch}
      floating={hasAddButton && <AddButton label="Add zone" onPress={openNewZone} />}
    >
      {!isOwner && <ReadOnlyNotice message="Only an owner can change delivery zones." />}
      <QueryState
        query={zonesQuery}
        isEmpty={(zones) => zones.length === 0}
        empty={
          <EmptyState
            illustration="truck-outline"
            title="No delivery zones yet"
            message="A zone sets the fee for dropping craft off or picking them up, at the dock and online."
            action={isOwner ? { label: "Add your first zone", onPress: openNewZone } : undefined}
          />
        }
      >
        {(zones) => (
          <>
            <ListGroup>
              {zones.map((zone) => {
                const fee = getAmountSign(zone.fee) === 0 ? "Free" : formatMoney(zone.fee);
                return (
                  <ListRow
                    key={zone.id}
                    leading={<IconTile icon="map-marker-radius-outline" />}
                    title={zone.name}
                    subtitle={summarizePostcodes(zone.postcodes)}
                    accessibilityLabel={`${zone.name}, ${fee}`}
                    trailing={<Text variant="cardTitle">{fee}</Text>}
                    onPress={() => navigation.navigate("ZoneForm", { zoneId: zone.id })}
                  />
                );
              })}
            </ListGroup>
            <Text variant="caption" color="muted" align="center">
              The customer’s postcode picks the zone. A zone without postcodes is chosen by name.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
