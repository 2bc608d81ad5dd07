import { useState } from "react";

import { usePdfActions } from "@/app/documents/use-pdf-actions";
import type { ScreenProps } from "@/app/navigation/types";
import {
  ActionBar,
  Banner,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  StackHeader,
} from "@/components/ui";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOwner } from "@/hooks/use-session";
import { useWaiverQuery } from "@/hooks/use-waivers";
import type { WaiverResponse } from "@/lib/api/schema";

import { VoidWaiverSheet } from "./void-waiver-sheet";
import { WaiverRecord } from "./waiver-record";

export function WaiverDetailScreen({ route }: ScreenProps<"WaiverDetail">) {
  const { waiverId } = route.params;
  const waiverQuery = useWaiverQuery(waiverId);
  const { pendingAction, runAction } = usePdfActions();
  const source = { kind: "waiver", id: waiverId } as const;

  const printButton = waiverQuery.data && (
    <IconButton
      variant="header"
      icon="printer-outline"
      label="Print PDF"
      onPress={() => runAction("print", source)}
    />
  );
  const footer = waiverQuery.data && (
    <ActionBar>
      <Button
        flex
        variant="secondary"
        label="Open PDF"
        isLoading={pendingAction === "open"}
        onPress={() => runAction("open", source)}
      />
      <Button
        flex
        label="Download PDF"
        isLoading={pendingAction === "share"}
        onPress={() => runAction("share", source)}
      />
    </ActionBar>
  );
  return (
    <Screen
      header={<StackHeader title="Waiver" actions={printButton} />}
      footer={footer}
      onRefresh={waiverQuery.refetch}
    >
      <QueryState query={waiverQuery}>{(waiver) => <WaiverContent waiver={waiver} />}</QueryState>
    </Screen>
  );
}

function WaiverContent({ waiver }: { waiver: WaiverResponse }) {
  const isOwner = useIsOwner();
  const { formatDateTime } = useFormatters();
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  return (
    <>
      {waiver.voidedAt && (
        <Banner
          tone="warning"
          icon="cancel"
          title={`Voided ${formatDateTime(waiver.voidedAt)}`}
          message={waiver.voidReason ?? ""}
        />
      )}
      <WaiverRecord waiver={waiver} />
      {isOwner && waiver.status === "signed" && (
        <ListGroup>
          <ListRow
            destructive
            icon="cancel"
            title="Void waiver"
            onPress={() => setIsVoidSheetOpen(true)}
          />
        </ListGroup>
      )}
      <VoidWaiverSheet
        waiver={waiver}
        isOpen={isVoidSheetOpen}
        onClose={() => setIsVoidSheetOpen(false)}
      />
    </>
  );
}
