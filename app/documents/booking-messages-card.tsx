import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button, ListGroup, ListRow, SectionTitle } from "@/components/ui";
import type { BookingDetail } from "@/lib/api/schema";

import { MessageRow, needsResending } from "./message-row";

const COLLAPSED_MESSAGE_COUNT = 3;

/** What was sent to the customer, newest first. Pending and failed messages are never hidden. */
export function BookingMessagesCard({ booking }: { booking: BookingDetail }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { messages } = booking;
  const visibleMessages = [...messages]
    .reverse()
    .filter(
      (message, index) =>
        isExpanded ||
        index < COLLAPSED_MESSAGE_COUNT ||
        message.status === "pending" ||
        needsResending(message, messages),
    );

  return (
    <>
      <SectionTitle
        title="Messages"
        action={{
          label: "Send email",
          onPress: () => navigation.navigate("SendEmail", { bookingId: booking.id }),
        }}
      />
      <ListGroup>
        {messages.length === 0 && (
          <ListRow
            icon="email-outline"
            title="Nothing sent yet"
            subtitle="Confirmations, invoices and receipts show here."
          />
        )}
        {visibleMessages.map((message) => (
          <MessageRow key={message.id} booking={booking} message={message} />
        ))}
        {visibleMessages.length < messages.length && (
          <Button
            variant="link"
            label={`Show all ${messages.length} messages`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}
