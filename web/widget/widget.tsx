import { hasErrorCode } from "../shared/api";
import { alertIcon } from "../shared/icons";
import { MessageState } from "../shared/message-state";
import { Page, PageContent } from "../shared/page";
import { Skeleton } from "../shared/skeleton";
import { useQuery } from "../shared/use-query";
import { getCatalog } from "./api";
import { BookingFlow } from "./booking-flow";
import { LoadError } from "./parts/load-error";

export function Widget() {
  const catalog = useQuery("catalog", getCatalog);
  if (catalog.latestData)
    return <BookingFlow {...catalog.latestData} reloadCatalog={catalog.refetch} />;

  return (
    <Page title="Book online">
      <PageContent>
        {catalog.isLoading ? (
          <Skeleton heights={[44, 84, 84, 84]} />
        ) : hasErrorCode(catalog.error, "not_found") ? (
          <MessageState
            icon={alertIcon}
            tone="warning"
            title="This booking page doesn’t exist"
            message="Check the link, or contact the business to book."
          />
        ) : (
          <LoadError error={catalog.error} onRetry={catalog.refetch} />
        )}
      </PageContent>
    </Page>
  );
}
