import { Button, QueryState, Skeleton, Text } from "@/components/ui";
import { radii } from "@/constants/theme";
import { useSampleInvoiceQuery } from "@/hooks/use-documents";
import { useFormatters } from "@/hooks/use-formatters";

import type { BusinessDetailsValues } from "./business-details-form";
import { DocumentPreviewCard } from "./document-preview-card";
import { usePdfActions } from "./use-pdf-actions";

interface SampleInvoicePreviewProps {
  values: BusinessDetailsValues;
  hasUnsavedChanges: boolean;
}

/** The server's example invoice, with the form's unsaved values in place of the stored ones. */
export function SampleInvoicePreview({ values, hasUnsavedChanges }: SampleInvoicePreviewProps) {
  const { parsePhone } = useFormatters();
  const sampleQuery = useSampleInvoiceQuery();
  const { pendingAction, runAction } = usePdfActions();
  const { logo, invoiceFooter, phone, ...sellerValues } = values;

  return (
    <QueryState query={sampleQuery} skeleton={<Skeleton height={380} radius={radii.card} />}>
      {({ seller, statement }) => (
        <>
          <DocumentPreviewCard
            title="Invoice"
            reference="Sample"
            customerLabel="Billed to"
            seller={{ ...seller, ...sellerValues, phone: parsePhone(phone) }}
            logo={logo}
            statement={{ ...statement, footer: invoiceFooter }}
          />
          {hasUnsavedChanges ? (
            <Text variant="caption" color="muted" align="center">
              Save your changes to see them in the PDF.
            </Text>
          ) : (
            <Button
              variant="tonal"
              icon="file-eye-outline"
              label="Open sample PDF"
              isLoading={pendingAction === "open"}
              onPress={() => runAction("open", { kind: "sample" })}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
