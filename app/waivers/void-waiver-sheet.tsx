import { useState } from "react";

import { Banner, Button, Sheet, showToast, Text, TextField } from "@/components/ui";
import { useVoidWaiverMutation } from "@/hooks/use-waivers";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { WaiverResponse } from "@/lib/api/schema";
import { MAX_SHORT_TEXT_LENGTH } from "@/lib/form-schemas";

interface VoidWaiverSheetProps {
  waiver: WaiverResponse;
  isOpen: boolean;
  onClose: () => void;
}

export function VoidWaiverSheet({ waiver, ...sheetProps }: VoidWaiverSheetProps) {
  return (
    <Sheet title="Void this waiver?" subtitle={waiver.riderName} {...sheetProps}>
      <VoidForm waiver={waiver} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function VoidForm({ waiver, onClose }: Omit<VoidWaiverSheetProps, "isOpen">) {
  const voidMutation = useVoidWaiverMutation(waiver.id);
  const [reason, setReason] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function voidWaiver() {
    setHasSubmitted(true);
    if (!reason.trim()) return;
    voidMutation.mutate(reason.trim(), {
      onSuccess: () => {
        showToast({ message: "Waiver voided" });
        onClose();
      },
    });
  }

  return (
    <>
      <Text color="muted">
        The rider will need to sign again
        {waiver.cardLabel ? ", and their card on file can no longer be charged" : ""}. The PDF is
        kept. This can’t be undone.
      </Text>
      <TextField
        label="Reason"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        value={reason}
        error={hasSubmitted && !reason.trim() ? "Enter a reason." : undefined}
        onChangeText={setReason}
      />
      {voidMutation.error && <Banner tone="error" message={getErrorMessage(voidMutation.error)} />}
      <Button
        variant="destructive"
        label="Void waiver"
        isLoading={voidMutation.isPending}
        onPress={voidWaiver}
      />
    </>
  );
}
