import { useNavigation } from "@react-navigation/native";

import { Icon, ListRow, Row, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { WaiverSummary } from "@/lib/api/schema";
import { joinDetails } from "@/lib/text";

export function UnsignedRow({ title, status }: { title: string; status: string }) {
  return (
    <ListRow
      leading={<Icon name="signature-freehand" size={22} color="warning" />}
      title={title}
      trailing={
        <Text variant="captionStrong" color="warning">
          {status}
        </Text>
      }
    />
  );
}

/** `isCounted` is false for a void waiver and for a rider's second one. */
export function WaiverRow({ waiver, isCounted }: { waiver: WaiverSummary; isCounted: boolean }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isVoid = waiver.status === "void";
  const uncountedIcon = isVoid ? "cancel" : "check-decagram-outline";
  const uncountedStatus = isVoid ? "Void" : "Signed again";
  const status = isCounted ? `Signed ${formatDate(waiver.signedAt, "short")}` : uncountedStatus;
  const subtitle = joinDetails(
    waiver.guardianName && `By ${waiver.guardianName}`,
    !isVoid && waiver.cardLabel,
  );
  return (
    <ListRow
      leading={
        <Icon
          name={isCounted ? "check-decagram" : uncountedIcon}
          size={22}
          color={isCounted ? "success" : "muted"}
        />
      }
      title={waiver.riderName}
      subtitle={subtitle}
      accessibilityLabel={[waiver.riderName, subtitle, status].filter(Boolean).join(", ")}
      trailing={
        <Row gap="xs">
          <Text variant="caption" color="muted">
            {status}
          </Text>
          <Icon name="chevron-right" />
        </Row>
      }
      onPress={() => navigation.navigate("WaiverDetail", { waiverId: waiver.id })}
    />
  );
}
