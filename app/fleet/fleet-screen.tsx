import { useState } from "react";

import type { TabScreenProps } from "@/app/navigation/types";
import {
  AddButton,
  Chip,
  ChipRow,
  EmptyState,
  HeaderCard,
  QueryState,
  Screen,
  ScreenList,
  StatRow,
  TabHeader,
} from "@/components/ui";
import { useFleetItemsQuery, type FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useBusiness, useIsOwner } from "@/hooks/use-session";
import {
  FLEET_ITEM_TYPE_LABELS,
  FLEET_ITEM_TYPES,
  type FleetItemType,
} from "@/lib/fleet-item-types";

import { FleetItemCard } from "./fleet-item-card";
import { getFleetItemState, type FleetItemState } from "./fleet-item-state";

export function FleetScreen({ navigation }: TabScreenProps<"Fleet">) {
  const fleetQuery = useFleetItemsQuery();
  const business = useBusiness();
  const isOwner = useIsOwner();
  const openNewFleetItem = () => navigation.navigate("FleetItemForm");
  const hasAddButton = isOwner && Boolean(fleetQuery.data?.length);

  const emptyState = isOwner ? (
    <EmptyState
      illustration="jet_ski"
      title="No craft yet"
      message="Add the jet skis, boats, kayaks and paddleboards you rent, and you can start taking bookings."
      action={{ label: "Add your first craft", onPress: openNewFleetItem }}
      secondaryAction={{
        label: "Ask the assistant",
        onPress: () => navigation.navigate("Assistant"),
      }}
    />
  ) : (
    <EmptyState
      illustration="jet_ski"
      title="No craft yet"
      message="Ask an owner to add the fleet. It will show up here."
    />
  );

  return (
    <Screen
      scroll={false}
      header={<TabHeader title="Fleet" eyebrow={business.name} />}
      floating={hasAddButton && <AddButton label="Add craft" onPress={openNewFleetItem} />}
    >
      <QueryState
        padded
        query={fleetQuery}
        isEmpty={(fleetItems) => fleetItems.length === 0}
        empty={emptyState}
      >
        {(fleetItems) => (
          <FleetList
            fleetItems={fleetItems}
            hasAddButton={hasAddButton}
            onRefresh={fleetQuery.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}

interface FleetListProps {
  fleetItems: FleetItem[];
  hasAddButton: boolean;
  onRefresh: () => unknown;
}

function FleetList({ fleetItems, ...listProps }: FleetListProps) {
  const now = useNow();
  const formatters = useFormatters();
  const [chosenType, setChosenType] = useState<FleetItemType | null>(null);

  const countByType = (type: FleetItemType) =>
    fleetItems.filter((item) => item.type === type).length;
  const types = FLEET_ITEM_TYPES.filter((type) => countByType(type) > 0);
  const selectedType = types.find((type) => type === chosenType);

  const rows = fleetItems
    .filter((fleetItem) => !selectedType || fleetItem.type === selectedType)
    .map((fleetItem) => ({ fleetItem, state: getFleetItemState(fleetItem, now, formatters) }))
    .sort(
      (left, right) =>
        Number(left.state.kind === "retired") - Number(right.state.kind === "retired"),
    );
  const countByKind = (kind: FleetItemState["kind"]) =>
    rows.filter(({ state }) => state.kind === kind).length;
  const onlineCount = rows.filter(
    ({ fleetItem }) => fleetItem.showOnline && fleetItem.status === "active",
  ).length;

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ fleetItem }) => fleetItem.id}
      renderItem={({ item }) => <FleetItemCard {...item} />}
      ListHeaderComponent={
        <>
          <HeaderCard>
            <StatRow
              stats={[
                { label: "Free", value: countByKind("free") },
                { label: "Out now", value: countByKind("out") },
                { label: "Unavailable", value: countByKind("unavailable") },
                { label: "Online", value: onlineCount },
              ]}
            />
          </HeaderCard>
          <ChipRow>
            <Chip
              label={`All ${fleetItems.length}`}
              isSelected={!selectedType}
              onPress={() => setChosenType(null)}
            />
            {types.map((type) => (
              <Chip
                key={type}
                label={`${FLEET_ITEM_TYPE_LABELS[type].plural} ${countByType(type)}`}
                isSelected={type === selectedType}
                onPress={() => setChosenType(type)}
              />
            ))}
          </ChipRow>
        </>
      }
      {...listProps}
    />
  );
}
