import type { SigningApi } from "../../lib/waivers/signing-flow";
import { describeError, hasErrorCode } from "../shared/api";
import { Button } from "../shared/button";
import { alertIcon, offlineIcon } from "../shared/icons";
import { MessageState } from "../shared/message-state";
import { Page, PageContent } from "../shared/page";
import { Skeleton } from "../shared/skeleton";
import { useQuery } from "../shared/use-query";

import { ClosedState } from "./closed-state";
import { SigningSteps } from "./signing-steps";

export function WaiverPage({ api }: { api: SigningApi }) {
  const { data: form, error, isLoading, refetch } = useQuery("form", api.readForm);
  if (form) return <SigningSteps api={api} form={form} />;
  return (
    <Page title="Rental waiver" subtitle="Sign before you ride">
      <PageContent>
        {isLoading ? (
          <Skeleton heights={[86, 72, 200]} />
        ) : (
          <LoadError error={error} onRetry={refetch} />
        )}
      </PageContent>
    </Page>
  );
}

function LoadError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (hasErrorCode(error, "waiver_closed")) return <ClosedState />;
  if (hasErrorCode(error, "not_found")) {
    return (
      <MessageState
        icon={alertIcon}
        tone="warning"
        title="This link doesn’t work"
        message="It may be incomplete or have expired. Ask the rental company for a new one."
      />
    );
  }
  return (
    <MessageState icon={offlineIcon} title="This didn’t load" message={describeError(error)}>
      <Button onClick={onRetry}>Retry</Button>
    </MessageState>
  );
}
