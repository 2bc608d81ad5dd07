import { Badge, Button, Column, HeaderCard, Row, Text, type IconName } from "@/components/ui";
import type { PdfSource } from "@/hooks/use-documents";
import type { Statement } from "@/lib/api/schema";
import { getAmountSign } from "@/lib/money";

import { usePdfActions, type PdfAction } from "./use-pdf-actions";

const ACTIONS: { action: PdfAction; label: string; icon: IconName }[] = [
  { action: "open", label: "Open", icon: "file-eye-outline" },
  { action: "share", label: "Share", icon: "export-variant" },
  { action: "print", label: "Print", icon: "printer-outline" },
];

interface DocumentActionsCardProps {
  title: string;
  subtitle: string;
  statement: Statement;
  source: PdfSource;
}

export function DocumentActionsCard({
  title,
  subtitle,
  statement,
  source,
}: DocumentActionsCardProps) {
  const { pendingAction, runAction } = usePdfActions();
  return (
    <HeaderCard>
      <Column>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="title">{title}</Text>
          <PaymentBadge statement={statement} />
        </Row>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
      <Row>
        {ACTIONS.map(({ action, label, icon }) => (
          <Button
            key={action}
            flex
            variant="tonal"
            size="small"
            icon={icon}
            label={label}
            accessibilityLabel={`${label} PDF`}
            isLoading={pendingAction === action}
            onPress={() => runAction(action, source)}
          />
        ))}
      </Row>
    </HeaderCard>
  );
}

function PaymentBadge({ statement }: { statement: Statement }) {
  if (getAmountSign(statement.charges.total) === 0) return <Badge label="No charge" />;
  if (getAmountSign(statement.balance) <= 0)
    return <Badge label="Paid" tone="success" icon="check" />;
  const label = getAmountSign(statement.paidAmount) > 0 ? "Part paid" : "Unpaid";
  return <Badge label={label} tone="warning" />;
}
