import { IconTile, ListGroup, ListRow, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import type { PaymentResponse } from "@/lib/api/schema";

import { describePayment } from "./ledger-entries";

export function PaymentCard({ payment }: { payment: PaymentResponse }) {
  const formatters = useFormatters();
  const { label, detail } = describePayment(payment, formatters);
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={payment.method === "cash" ? "cash" : "credit-card-outline"} />}
        title={label}
        subtitle={detail}
        trailing={<Text variant="cardTitle">{formatters.formatMoney(payment.amount)}</Text>}
      />
    </ListGroup>
  );
}
