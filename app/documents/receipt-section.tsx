import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useBusiness } from "@/hooks/use-session";
import type { DocumentPreview } from "@/lib/api/schema";

import { DocumentActionsCard } from "./document-actions-card";
import { DocumentPreviewCard } from "./document-preview-card";
import { LatestEmailCard } from "./latest-email-card";
import { getStoredLogo } from "./logo-tile";

interface ReceiptSectionProps {
  bookingId: string;
  receipt: DocumentPreview | null;
}

export function ReceiptSection({ bookingId, receipt }: ReceiptSectionProps) {
  const navigation = useNavigation();
  const business = useBusiness();
  const { formatMoney } = useFormatters();

  if (!receipt) {
    return (
      <EmptyState
        illustration="receipt-text-outline"
        title="No payments yet"
        message="The receipt appears here as soon as the customer has paid something."
        action={{
          label: "Record payment",
          onPress: () => navigation.navigate("RecordPayment", { bookingId }),
        }}
      />
    );
  }
  const { seller, statement } = receipt;
  return (
    <>
      <DocumentActionsCard
        title={`${formatMoney(statement.paidAmount)} paid`}
        subtitle={`Receipt for booking #${statement.bookingNumber}`}
        statement={statement}
        source={{ kind: "receipt", id: bookingId }}
      />
      <LatestEmailCard bookingId={bookingId} kind="receipt" />
      <DocumentPreviewCard
        title="Receipt"
        reference={`#${statement.bookingNumber}`}
        customerLabel="Received from"
        seller={seller}
        logo={getStoredLogo(business)}
        statement={statement}
      />
    </>
  );
}
