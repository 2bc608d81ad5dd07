import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, ListGroup, Row, SectionTitle } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { BookingDetail } from "@/lib/api/schema";
import { isBookingOpen } from "@/lib/booking-status";
import { countMissingWaivers, describeSignedCount } from "@/lib/waivers/messages";

import { LinkQrSheet } from "./link-qr-sheet";
import { UnsignedRow, WaiverRow } from "./rider-rows";
import { SendLinkSheet } from "./send-link-sheet";
import { listSignedRiders } from "./signed-riders";

/** More unsigned riders than this share one row. */
const MAX_UNSIGNED_ROW_COUNT = 3;

export function BookingWaiversCard({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<"send" | "qr" | null>(null);
  const isOpen = isBookingOpen(booking);
  if (!isOpen && booking.waivers.length === 0) return null;

  const signedRiders = listSignedRiders(booking);
  const otherWaivers = booking.waivers.filter((waiver) => !signedRiders.includes(waiver));
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SectionTitle title="Waivers" detail={describeSignedCount(booking)} />
      <ListGroup>
        {signedRiders.map((waiver) => (
          <WaiverRow key={waiver.id} waiver={waiver} isCounted />
        ))}
        {listUnsignedTitles(booking).map((title) => (
          <UnsignedRow
            key={title}
            title={title}
            status={isOpen ? describeLinkState(booking) : "Not signed"}
          />
        ))}
        {otherWaivers.map((waiver) => (
          <WaiverRow key={waiver.id} waiver={waiver} isCounted={false} />
        ))}
        {isOpen && (
          <Row style={styles.actions}>
            <Button
              {...ACTION_PROPS}
              label="Sign here"
              onPress={() => navigation.navigate("SignWaiver", { bookingId: booking.id })}
            />
            <Button {...ACTION_PROPS} label="QR code" onPress={() => setOpenSheet("qr")} />
            <Button {...ACTION_PROPS} label="Send link" onPress={() => setOpenSheet("send")} />
          </Row>
        )}
      </ListGroup>
      <LinkQrSheet booking={booking} isOpen={openSheet === "qr"} onClose={closeSheet} />
      <SendLinkSheet booking={booking} isOpen={openSheet === "send"} onClose={closeSheet} />
    </>
  );
}

const ACTION_PROPS = { flex: true, size: "small", variant: "tonal" } as const;

function listUnsignedTitles(booking: BookingDetail): string[] {
  const missingCount = countMissingWaivers(booking);
  const firstNumber = booking.signedWaiverCount + 1;
  if (missingCount > MAX_UNSIGNED_ROW_COUNT) return [`Riders ${firstNumber}–${booking.riderCount}`];
  return Array.from({ length: missingCount }, (_, index) => `Rider ${firstNumber + index}`);
}

function describeLinkState({ waiverLinkSentAt, messages }: BookingDetail): string {
  if (waiverLinkSentAt) return "Sent";
  const status = messages.filter(({ kind }) => kind === "waiver_link").at(-1)?.status;
  if (status === "pending") return "Sending link";
  return status === "failed" ? "Link not delivered" : "Not signed";
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
