import { useState } from "react";

import type { ScreenProps } from "@/app/navigation/types";
import {
  ActionBar,
  Button,
  Column,
  QueryState,
  Screen,
  SegmentedControl,
  Skeleton,
  StackHeader,
} from "@/components/ui";
import { radii } from "@/constants/theme";
import { useBookingQuery } from "@/hooks/use-bookings";
import { useBookingDocumentsQuery, type DocumentKind } from "@/hooks/use-documents";

import { InvoiceSection } from "./invoice-section";
import { ReceiptSection } from "./receipt-section";

const KIND_OPTIONS: { value: DocumentKind; label: string }[] = [
  { value: "invoice", label: "Invoice" },
  { value: "receipt", label: "Receipt" },
];

export function BookingDocumentsScreen({ route, navigation }: ScreenProps<"BookingDocuments">) {
  const { bookingId } = route.params;
  const [kind, setKind] = useState(route.params.kind ?? "invoice");
  const documentsQuery = useBookingDocumentsQuery(bookingId);
  const bookingQuery = useBookingQuery(bookingId);

  const header = (
    <StackHeader title="Documents">
      <SegmentedControl
        onHeader
        label="Document"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
    </StackHeader>
  );
  const footer = documentsQuery.data?.[kind] && (
    <ActionBar>
      <Button
        flex
        icon="email-outline"
        label={`Email ${kind}`}
        onPress={() => navigation.navigate("SendEmail", { bookingId, kind })}
      />
    </ActionBar>
  );

  return (
    <Screen
      // Each document starts scrolled to its top.
      key={kind}
      header={header}
      footer={footer}
      onRefresh={() => Promise.all([documentsQuery.refetch(), bookingQuery.refetch()])}
    >
      <QueryState query={documentsQuery} skeleton={<DocumentSkeleton />}>
        {(documents) =>
          kind === "invoice" ? (
            <InvoiceSection bookingId={bookingId} documents={documents} />
          ) : (
            <ReceiptSection bookingId={bookingId} receipt={documents.receipt} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function DocumentSkeleton() {
  return (
    <Column gap="md" role="progressbar" aria-label="Loading">
      <Skeleton height={128} radius={radii.card} />
      <Skeleton height={380} radius={radii.card} />
    </Column>
  );
}
