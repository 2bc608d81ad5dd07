import { ListGroup, SwitchRow } from "@/components/ui";
import type { BookingSummary } from "@/lib/api/schema";

const MAX_LISTED_NAME_COUNT = 3;

interface NotifySwitchProps {
  bookings: BookingSummary[];
  value: boolean;
  onChange: (value: boolean) => void;
}

function describeMissingEmails(bookings: BookingSummary[]): string | undefined {
  const names = bookings
    .filter(({ customer }) => !customer.email)
    .map(({ customer }) => customer.name);
  if (names.length === 0) return undefined;
  const subject =
    names.length > MAX_LISTED_NAME_COUNT ? `${names.length} customers` : names.join(", ");
  return `No email for ${subject}. Call or text them.`;
}

/** For several bookings. After a change to one, the toast offers to tell its customer. */
export function NotifySwitch({ bookings, value, onChange }: NotifySwitchProps) {
  return (
    <ListGroup>
      <SwitchRow
        label="Email the customers"
        icon="email-outline"
        subtitle={describeMissingEmails(bookings)}
        value={value}
        onChange={onChange}
      />
    </ListGroup>
  );
}
