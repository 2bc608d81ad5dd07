import { useQuery } from "@tanstack/react-query";

import { MediaImage } from "@/components/media-image";
import { Row } from "@/components/ui";
import { usePendingChanges } from "@/hooks/use-pending-changes";
import type { InspectionResponse } from "@/lib/api/schema";
import { useServices } from "@/lib/services";

/** The photos of a stored inspection, or the device's copies while it is still queued. */
export function InspectionPhotos({ inspection }: { inspection: InspectionResponse }) {
  const queuedPhotos = usePendingChanges().find(({ id }) => id === inspection.id)?.photos ?? [];
  if (queuedPhotos.length + inspection.photoKeys.length === 0) return null;
  const getLabel = (index: number) => `Check-${inspection.phase} photo ${index + 1}`;
  return (
    <Row wrap>
      {inspection.photoKeys.map((mediaKey, index) => (
        <MediaImage key={mediaKey} mediaKey={mediaKey} label={getLabel(index)} />
      ))}
      {queuedPhotos.map(({ fileKey }, index) => (
        <QueuedPhoto key={fileKey} fileKey={fileKey} label={getLabel(index)} />
      ))}
    </Row>
  );
}

function QueuedPhoto({ fileKey, label }: { fileKey: string; label: string }) {
  const { files } = useServices();
  const { data: uri } = useQuery({
    queryKey: ["stored-file", fileKey],
    queryFn: () => files.getStoredFileUri(fileKey),
    networkMode: "always",
    meta: { isLive: false },
  });
  return uri ? <MediaImage uri={uri} label={label} /> : null;
}
