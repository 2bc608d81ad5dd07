import type { InspectionCreate, PaymentCreate } from "@/lib/api/schema";

export type ChangeRequest =
  | { kind: "payment"; body: PaymentCreate }
  | { kind: "inspection"; lineId: string; body: InspectionCreate };

export interface QueuedPhoto {
  /** The key of the copy in the device's file storage. */
  fileKey: string;
  /** Set once uploaded, so that a replay sends the same request body. */
  mediaKey?: string;
}

/** The server's error response. Empty when the change failed on the device. */
export interface ChangeFailure {
  status?: number;
  details?: Record<string, unknown>;
}

export interface QueueOwner {
  accountId: string;
  businessId: string;
}

export interface QueuedChange extends QueueOwner {
  /** Also the request's idempotency key. */
  id: string;
  bookingId: string;
  /** Names for the list of changes, since the booking may have left the cache by then. */
  customerName: string;
  fleetItemName?: string;
  occurredAt: string;
  request: ChangeRequest;
  photos: QueuedPhoto[];
  /** A change that has failed is sent again only on request. */
  failure?: ChangeFailure;
}

export type ChangeStatus = "pending" | "held" | "failed";

function getLineId({ request }: QueuedChange): string | undefined {
  return request.kind === "inspection" ? request.lineId : undefined;
}

/** An inspection is held while an earlier inspection of the same line has failed. */
export function getChangeStatus(change: QueuedChange, queue: QueuedChange[]): ChangeStatus {
  if (change.failure) return "failed";
  const lineId = getLineId(change);
  const isHeld =
    lineId !== undefined &&
    queue
      .slice(0, queue.indexOf(change))
      .some((earlierChange) => earlierChange.failure && getLineId(earlierChange) === lineId);
  return isHeld ? "held" : "pending";
}

export function selectOwnChanges(changes: QueuedChange[], owner: QueueOwner): QueuedChange[] {
  return changes.filter(
    ({ accountId, businessId }) => accountId === owner.accountId && businessId === owner.businessId,
  );
}
