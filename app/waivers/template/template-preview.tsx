import { Banner, QueryState, Skeleton, Text } from "@/components/ui";
import { useWaiverPreviewQuery } from "@/hooks/use-waiver-template";
import { getErrorMessage } from "@/lib/api/error-messages";
import { isApiError } from "@/lib/api/errors";

import { AgreementText } from "../agreement-text";

import { TEMPLATE_ERROR_MESSAGES } from "./template-messages";

const PREVIEW_ERROR_MESSAGES = {
  ...TEMPLATE_ERROR_MESSAGES,
  validation_failed: "Write the agreement first, then preview it here.",
};

export function TemplatePreview({ text }: { text: string }) {
  const previewQuery = useWaiverPreviewQuery(text);
  const { error } = previewQuery;
  if (isApiError(error) && error.status === 422) {
    return <Banner tone="warning" message={getErrorMessage(error, PREVIEW_ERROR_MESSAGES)} />;
  }
  return (
    <QueryState query={previewQuery} skeleton={<Skeleton height={420} />}>
      {(blocks) => (
        <>
          <Text variant="caption" color="muted">
            What a rider reads, filled in with an example booking.
          </Text>
          <AgreementText blocks={blocks} />
        </>
      )}
    </QueryState>
  );
}
