import { useState } from "react";

import { Badge, Button, ListGroup, ListRow, QueryState, Row, Sheet } from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useWaiverTemplateVersionsQuery } from "@/hooks/use-waiver-template";
import type { WaiverTemplateVersion } from "@/lib/api/schema";
import { joinDetails } from "@/lib/text";

import { TemplatePreview } from "./template-preview";

interface VersionsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onRestore: (version: WaiverTemplateVersion) => unknown;
}

export function VersionsSheet({ onRestore, ...sheetProps }: VersionsSheetProps) {
  return (
    <Sheet title="Versions" subtitle="Signed waivers keep their own text" {...sheetProps}>
      <VersionList onRestore={onRestore} />
    </Sheet>
  );
}

function VersionList({ onRestore }: Pick<VersionsSheetProps, "onRestore">) {
  const versionsQuery = useWaiverTemplateVersionsQuery();
  const { formatDate } = useFormatters();
  const [openVersion, setOpenVersion] = useState<WaiverTemplateVersion | null>(null);

  function describeOrigin({ createdAt, staffName }: WaiverTemplateVersion): string {
    if (!createdAt) return "Slipway’s standard text";
    return joinDetails(formatDate(createdAt, "full"), staffName);
  }

  if (openVersion) {
    return (
      <>
        <Row>
          <Button
            flex
            size="small"
            variant="tonal"
            label="All versions"
            onPress={() => setOpenVersion(null)}
          />
          <Button
            flex
            size="small"
            label={`Use version ${openVersion.version}`}
            onPress={() => onRestore(openVersion)}
          />
        </Row>
        <TemplatePreview text={openVersion.text} />
      </>
    );
  }
  return (
    <QueryState query={versionsQuery}>
      {(versions) => (
        <ListGroup>
          {versions.map((version, index) => (
            <ListRow
              key={version.version}
              title={`Version ${version.version}`}
              subtitle={describeOrigin(version)}
              trailing={index === 0 ? <Badge label="In use" tone="success" /> : undefined}
              onPress={() => setOpenVersion(version)}
            />
          ))}
        </ListGroup>
      )}
    </QueryState>
  );
}
