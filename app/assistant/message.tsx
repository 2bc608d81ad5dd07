import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { ExpandableList } from "@/components/expandable-list";
import { Badge, Card, Column, Row, Text, Touchable } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { AssistantMessageResponse, BookingLink } from "@/lib/api/schema";

import { ReplyBubble, UserBubble } from "./bubbles";
import { splitLinkSegments } from "./link-segments";
import { ProposalCard } from "./proposal-card";

const BULLET = "• ";

export const Message = memo(function Message({ message }: { message: AssistantMessageResponse }) {
  const { id, role, text, bookings, proposal, proposalStatus } = message;
  if (role === "user") return <UserBubble text={text} />;
  return (
    <Column gap="sm">
      <ReplyBubble>
        <Column gap="xs">
          {text.split(/\n+/).map((line, index) => (
            <ReplyLine key={index} line={line} bookings={bookings} />
          ))}
        </Column>
      </ReplyBubble>
      {bookings.length > 0 && (
        <Card padded={false}>
          <ExpandableList
            items={bookings}
            noun="bookings"
            renderItem={(booking) => <BookingLinkRow booking={booking} />}
          />
        </Card>
      )}
      {proposal && proposalStatus && (
        <ProposalCard messageId={id} proposal={proposal} status={proposalStatus} />
      )}
    </Column>
  );
});

function ReplyLine({ line, bookings }: { line: string; bookings: BookingLink[] }) {
  const navigation = useNavigation();
  const isListItem = line.startsWith(BULLET);
  const segments = splitLinkSegments(isListItem ? line.slice(BULLET.length) : line, bookings);
  return (
    <Row align="flex-start">
      {isListItem && (
        <Text aria-hidden color="muted">
          •
        </Text>
      )}
      <Text style={styles.shrink}>
        {segments.map(({ text, bookingId }, index) =>
          bookingId ? (
            <Text
              key={index}
              role="link"
              variant="bodyStrong"
              color="info"
              onPress={() => navigation.navigate("BookingDetail", { bookingId })}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Row>
  );
}

function BookingLinkRow({ booking }: { booking: BookingLink }) {
  const navigation = useNavigation();
  const { bookingId, customerName, description, badgeLabel, badgeTone } = booking;
  return (
    <Touchable
      label={`${customerName}, ${description}, ${badgeLabel}`}
      feedback="highlight"
      style={styles.bookingRow}
      onPress={() => navigation.navigate("BookingDetail", { bookingId })}
    >
      <Row justify="space-between">
        <Text variant="bodyStrong" numberOfLines={1} style={styles.shrink}>
          {customerName}
        </Text>
        <Badge label={badgeLabel} tone={badgeTone} />
      </Row>
      <Text variant="caption" color="muted">
        {description}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, minWidth: 0 },
  bookingRow: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.sm + 2 },
});
