import { useNavigation } from "@react-navigation/native";

import { Banner, ListGroup, ListRow, SectionTitle } from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useReplaceInvoiceMutation } from "@/hooks/use-documents";
import { useFormatters } from "@/hooks/use-formatters";
import { useBusiness, useIsOwner } from "@/hooks/use-session";
import type { BookingDocuments, EarlierInvoice } from "@/lib/api/schema";
import { getAmountSign } from "@/lib/money";
import { joinDetails } from "@/lib/text";

import { DocumentActionsCard } from "./document-actions-card";
import { DocumentPreviewCard } from "./document-preview-card";
import { LatestEmailCard } from "./latest-email-card";
import { getStoredLogo } from "./logo-tile";
import { usePdfActions } from "./use-pdf-actions";

interface InvoiceSectionProps {
  bookingId: string;
  documents: BookingDocuments;
}

export function InvoiceSection({ bookingId, documents }: InvoiceSectionProps) {
  const navigation = useNavigation();
  const business = useBusiness();
  const isOwner = useIsOwner();
  const { formatMoney } = useFormatters();
  const { seller, statement, invoiceNumber, replacedNumber, hasOutdatedDetails } =
    documents.invoice;
  const isOwed = getAmountSign(statement.balance) > 0;
  const references = invoiceNumber
    ? [invoiceNumber, replacedNumber && `Replaces ${replacedNumber}`]
    : ["Issued when you open or send it"];

  return (
    <>
      <DocumentActionsCard
        title={isOwed ? `${formatMoney(statement.balance)} due` : "Nothing due"}
        subtitle={joinDetails(...references)}
        statement={statement}
        source={{ kind: "invoice", id: bookingId }}
      />
      {!invoiceNumber && replacedNumber && (
        <Banner
          tone="info"
          message={`The booking changed after ${replacedNumber} was issued. This invoice will replace it.`}
        />
      )}
      {invoiceNumber && hasOutdatedDetails && (
        <OutdatedDetailsBanner bookingId={bookingId} invoiceNumber={invoiceNumber} />
      )}
      {isOwner && !business.address && (
        <Banner
          tone="muted"
          icon="storefront-outline"
          message="Your invoices don’t show an address yet."
          action={{
            label: "Add business details",
            onPress: () => navigation.navigate("BusinessDetails"),
          }}
        />
      )}
      <LatestEmailCard bookingId={bookingId} kind="invoice" />
      <DocumentPreviewCard
        title="Invoice"
        reference={invoiceNumber ?? "Not issued"}
        customerLabel="Billed to"
        seller={seller}
        logo={getStoredLogo(business)}
        statement={statement}
      />
      <EarlierInvoices invoices={documents.earlierInvoices} />
    </>
  );
}

interface OutdatedDetailsBannerProps {
  bookingId: string;
  invoiceNumber: string;
}

function OutdatedDetailsBanner({ bookingId, invoiceNumber }: OutdatedDetailsBannerProps) {
  const replaceInvoice = useReplaceInvoiceMutation();
  const runConfirmedAction = useConfirmedAction();

  function confirmReplacement() {
    return runConfirmedAction({
      confirmation: {
        title: `Replace ${invoiceNumber}?`,
        message: "The new invoice gets the next number. The old one is kept, marked as replaced.",
        confirmLabel: "Replace",
        isDestructive: false,
      },
      run: () => replaceInvoice.mutateAsync(bookingId),
      successMessage: "New invoice issued",
    });
  }

  return (
    <Banner
      tone="info"
      message="Your details or the customer’s have changed since this invoice was issued."
      action={{ label: "Reissue with new details", onPress: confirmReplacement }}
    />
  );
}

function EarlierInvoices({ invoices }: { invoices: EarlierInvoice[] }) {
  const { formatDate, formatMoney } = useFormatters();
  const { runAction } = usePdfActions();
  if (invoices.length === 0) return null;
  return (
    <>
      <SectionTitle title="Earlier invoices" />
      <ListGroup>
        {invoices.map(({ id, invoiceNumber, issuedAt, total }) => (
          <ListRow
            key={id}
            icon="file-document-outline"
            title={invoiceNumber}
            subtitle={`Issued ${formatDate(issuedAt, "full")}`}
            value={formatMoney(total)}
            onPress={() => runAction("open", { kind: "earlierInvoice", id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
