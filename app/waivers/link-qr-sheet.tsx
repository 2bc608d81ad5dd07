import { Badge, Banner, QrCode, QueryState, Row, Sheet, Skeleton } from "@/components/ui";
import { useWaiverLinkQuery } from "@/hooks/use-waivers";
import { getErrorMessage } from "@/lib/api/error-messages";
import { isApiError } from "@/lib/api/errors";
import type { BookingDetail } from "@/lib/api/schema";
import { countMissingWaivers, describeSignedCount } from "@/lib/waivers/messages";

import { LINK_ERROR_MESSAGES } from "./link-messages";
import { LinkShareButtons } from "./link-share-buttons";

export interface LinkSheetProps {
  booking: BookingDetail;
  isOpen: boolean;
  onClose: () => void;
}

export function LinkQrSheet({ booking, ...sheetProps }: LinkSheetProps) {
  return (
    <Sheet title="Scan to sign" subtitle="One code for the whole party" {...sheetProps}>
      <LinkQrCode booking={booking} />
    </Sheet>
  );
}

function LinkQrCode({ booking }: { booking: BookingDetail }) {
  const linkQuery = useWaiverLinkQuery(booking.id);
  const isComplete = countMissingWaivers(booking) === 0;
  if (isApiError(linkQuery.error, "waiver_closed")) {
    return (
      <Banner tone="warning" message={getErrorMessage(linkQuery.error, LINK_ERROR_MESSAGES)} />
    );
  }
  return (
    <QueryState query={linkQuery} skeleton={<Skeleton height={346} />}>
      {({ url }) => (
        <>
          <QrCode value={url} label="QR code of the waiver link" size={220} />
          <Row justify="center" aria-live="polite">
            <Badge
              label={describeSignedCount(booking)}
              tone={isComplete ? "success" : "warning"}
              icon={isComplete ? "check-decagram" : "signature-freehand"}
            />
          </Row>
          <LinkShareButtons bookingId={booking.id} url={url} />
        </>
      )}
    </QueryState>
  );
}
