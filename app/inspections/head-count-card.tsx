import { StyleSheet, View } from "react-native";

import { listSignedRiders } from "@/app/waivers/signed-riders";
import { Icon, ListGroup, Row, StepperRow, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { BookingDetail } from "@/lib/api/schema";

interface HeadCountCardProps {
  booking: BookingDetail;
  riderCount: number;
  onChange: (riderCount: number) => void;
}

export function HeadCountCard({ booking, riderCount, onChange }: HeadCountCardProps) {
  const signedNames = listSignedRiders(booking).map(({ riderName }) => riderName);
  const capacity = booking.lines.reduce((sum, line) => sum + line.capacity, 0);
  // The customer is taken to be the first rider only while nobody has signed.
  const unsignedNames = Array.from({ length: riderCount - signedNames.length }, (_, index) =>
    signedNames.length + index === 0
      ? booking.customer.name
      : `Rider ${signedNames.length + index + 1}`,
  );
  return (
    <ListGroup>
      <StepperRow
        icon="account-multiple-outline"
        label="Riders"
        subtitle="Count heads"
        value={riderCount}
        min={1}
        max={capacity}
        onChange={onChange}
      />
      <View style={styles.names}>
        {signedNames.map((name, index) => (
          <RiderName key={`signed-${index}`} name={name} hasSigned />
        ))}
        {unsignedNames.map((name) => (
          <RiderName key={name} name={name} hasSigned={false} />
        ))}
      </View>
    </ListGroup>
  );
}

function RiderName({ name, hasSigned }: { name: string; hasSigned: boolean }) {
  const color = hasSigned ? "success" : "warning";
  return (
    <Row gap="md">
      <Icon name={hasSigned ? "check-decagram" : "draw"} size={22} color={color} />
      <Text numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="captionStrong" color={color}>
        {hasSigned ? "Signed" : "Not signed"}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  names: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  name: { flex: 1 },
});
