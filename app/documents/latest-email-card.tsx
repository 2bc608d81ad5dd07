import { ListGroup } from "@/components/ui";
import { useBookingQuery } from "@/hooks/use-bookings";
import type { DocumentKind } from "@/hooks/use-documents";

import { MessageRow } from "./message-row";

/** The state of the most recent email of one document, if it has been emailed. */
export function LatestEmailCard({ bookingId, kind }: { bookingId: string; kind: DocumentKind }) {
  const booking = useBookingQuery(bookingId).data;
  const message = booking?.messages.filter((candidate) => candidate.kind === kind).at(-1);
  if (!booking || !message) return null;
  return (
    <ListGroup>
      <MessageRow booking={booking} message={message} />
    </ListGroup>
  );
}
