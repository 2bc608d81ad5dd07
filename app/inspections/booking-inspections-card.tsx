import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";

import { Banner, Card, Divider, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { BookingDetail } from "@/lib/api/schema";
import { addAmounts } from "@/lib/money";

import { findInspection } from "./findings";
import { InspectionEntry } from "./inspection-entry";
import { ReviewCard } from "./review-card";
import { listSuggestedCharges } from "./suggested-charges";

/** The evidence from each line's check-out and check-in, and what it still calls for. */
export function BookingInspectionsCard({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const suggestedAmounts = listSuggestedCharges(booking).map(({ amount }) => amount);
  const inspectedLines = booking.lines.flatMap((line) => {
    const checkOut = findInspection(booking, line, "out");
    return checkOut ? [{ line, checkOut, checkIn: findInspection(booking, line, "in") }] : [];
  });
  if (inspectedLines.length === 0) return null;

  return (
    <>
      {booking.reviewFlag && <ReviewCard booking={booking} />}
      {suggestedAmounts.length > 0 && (
        <Banner
          icon="cash-plus"
          message={`The check-in suggests ${formatMoney(addAmounts(...suggestedAmounts))} in extra charges.`}
          action={{
            label: "Add or skip",
            onPress: () => navigation.navigate("ExtraCharges", { bookingId: booking.id }),
          }}
        />
      )}
      <Card>
        {inspectedLines.map(({ line, checkOut, checkIn }, index) => (
          <Fragment key={line.id}>
            {index > 0 && <Divider />}
            <Text role="heading" variant="bodyStrong">
              {line.fleetItemName} at the dock
            </Text>
            <InspectionEntry inspection={checkOut} />
            {checkIn && <InspectionEntry inspection={checkIn} />}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
