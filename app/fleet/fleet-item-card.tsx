import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import {
  Badge,
  Card,
  Column,
  CraftTile,
  Divider,
  Icon,
  Row,
  Switch,
  Text,
  Touchable,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { FleetItem } from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { formatCount } from "@/lib/text";

import type { FleetItemState } from "./fleet-item-state";
import { useOnlineToggle } from "./use-online-toggle";

interface FleetItemCardProps {
  fleetItem: FleetItem;
  state: FleetItemState;
}

export function FleetItemCard({ fleetItem, state }: FleetItemCardProps) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const onlineToggle = useOnlineToggle(fleetItem);
  const { id, name, type, capacity, hourlyPrice } = fleetItem;
  const shownLabel = fleetItem.status === "active" ? "Online" : "Paused";
  const isRetired = state.kind === "retired";

  return (
    <Card padded={false}>
      <Touchable
        label={`${name}, ${state.label}`}
        feedback="highlight"
        style={styles.summary}
        onPress={() => navigation.navigate("FleetItemDetail", { fleetItemId: id })}
      >
        <CraftTile type={type} tone={isRetired ? "muted" : "primary"} />
        <Column flex>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {formatCount(capacity, "rider")} · {formatMoney(hourlyPrice, { trimZeros: true })}/h
          </Text>
        </Column>
        <Badge label={state.label} tone={state.tone} />
      </Touchable>
      {!isRetired && (
        <>
          <Divider />
          <Row style={styles.footer}>
            <Icon name={state.icon} size={16} />
            <Text variant="captionStrong" style={styles.detail}>
              {state.detail}
            </Text>
            <Text aria-hidden variant="caption" color="muted">
              {fleetItem.showOnline ? shownLabel : "Hidden"}
            </Text>
            <Switch key={id} label={`Show ${name} online`} {...onlineToggle} />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  footer: { paddingHorizontal: 14 },
  detail: { flex: 1, marginLeft: -2 },
});
