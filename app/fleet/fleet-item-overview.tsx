import { useNavigation } from "@react-navigation/native";

import {
  Badge,
  Column,
  CraftTile,
  HeaderCard,
  ListGroup,
  ListRow,
  Row,
  showToast,
  SwitchRow,
  Text,
} from "@/components/ui";
import { useUpdateFleetItemMutation, type FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { FleetItemStatus } from "@/lib/fleet-item-statuses";
import { formatCount } from "@/lib/text";

import { getFleetItemState } from "./fleet-item-state";
import { StatusControl } from "./status-control";
import { useOnlineToggle } from "./use-online-toggle";

const STATUS_MESSAGES: Record<FleetItemStatus, string> = {
  active: "can be booked again",
  maintenance: "is in maintenance",
  retired: "is retired",
};

export function FleetItemOverview({ fleetItem }: { fleetItem: FleetItem }) {
  const navigation = useNavigation();
  const state = getFleetItemState(fleetItem, useNow(), useFormatters());
  const onlineToggle = useOnlineToggle(fleetItem);
  const updateMutation = useUpdateFleetItemMutation();
  const { id, name, type, status, capacity, standardVestCount, outBookingId } = fleetItem;
  const pendingStatus = updateMutation.isPending
    ? updateMutation.variables.changes.status
    : undefined;

  function changeStatus(newStatus: FleetItemStatus) {
    if (newStatus === status) return;
    updateMutation.mutateAsync({ id, changes: { status: newStatus } }).then(
      () => showToast({ message: `${name} ${STATUS_MESSAGES[newStatus]}` }),
      (error: unknown) => showToast({ tone: "error", message: getErrorMessage(error) }),
    );
  }

  return (
    <>
      <HeaderCard>
        <Row gap="md">
          <CraftTile type={type} size={56} />
          <Column flex gap="xs">
            <Text role="heading" variant="title" numberOfLines={3}>
              {name}
            </Text>
            <Row wrap gap="sm">
              <Badge label={state.label} tone={state.tone} />
              <Text variant="caption" color="muted">
                {formatCount(capacity, "rider")} · {formatCount(standardVestCount, "vest")}
              </Text>
            </Row>
          </Column>
        </Row>
        <StatusControl
          value={pendingStatus ?? status}
          onChange={changeStatus}
          disabled={updateMutation.isPending}
        />
      </HeaderCard>
      <ListGroup>
        {state.kind !== "free" && (outBookingId !== null || status === "active") && (
          <ListRow
            icon={state.icon}
            title={state.detail}
            onPress={
              outBookingId
                ? () => navigation.navigate("BookingDetail", { bookingId: outBookingId })
                : undefined
            }
          />
        )}
        <SwitchRow
          icon="web"
          label="Show online"
          subtitle={
            status === "active"
              ? "Bookable on your website"
              : "Stays off your website until it’s active"
          }
          {...onlineToggle}
        />
      </ListGroup>
    </>
  );
}
