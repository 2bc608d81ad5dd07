import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { ScreenProps } from "@/app/navigation/types";
import { FormLoader } from "@/components/form-loader";
import { FormScreen, SectionTitle, showToast } from "@/components/ui";
import { useBookingQuery } from "@/hooks/use-bookings";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useSwapLineMutation } from "@/hooks/use-inspections";
import { useUploadMedia } from "@/hooks/use-upload-media";
import { getErrorMessage, type ErrorMessages } from "@/lib/api/error-messages";
import type { BookingDetail, BookingLineDetail } from "@/lib/api/schema";
import { playHaptic } from "@/lib/haptics";
import { REFUSAL_MESSAGES } from "@/lib/offline/refusal-messages";

import { findInspection, getDefaultFindings, type Findings } from "./findings";
import { FindingsFields } from "./findings-fields";
import { LineCard } from "./line-card";
import { ReplacementField } from "./replacement-field";

const TITLE = "Swap craft";
const ERROR_MESSAGES: ErrorMessages = {
  ...REFUSAL_MESSAGES,
  no_time_remaining: "This rental’s time is up. Check the craft in, or extend the booking first.",
  duplicate_fleet_item: "That craft is already on this booking.",
  network_error: "A swap needs a connection, to check that the other craft is free.",
};

export function SwapOutScreen({ navigation, route }: ScreenProps<"SwapOut">) {
  const { bookingId, lineId } = route.params;
  const bookingQuery = useBookingQuery(bookingId);

  function selectLine(booking: BookingDetail) {
    const line = booking.lines.find(({ id }) => id === lineId);
    return line && { booking, line };
  }

  return (
    <FormLoader title={TITLE} query={bookingQuery} select={selectLine}>
      {(bookingLine) => (
        <SwapOutForm
          {...bookingLine}
          onSwapped={(newLineId) =>
            navigation.replace("CheckOut", { bookingId, lineId: newLineId })
          }
        />
      )}
    </FormLoader>
  );
}

interface SwapOutFormProps {
  booking: BookingDetail;
  line: BookingLineDetail;
  onSwapped: (newLineId?: string) => void;
}

function SwapOutForm({ booking, line, onSwapped }: SwapOutFormProps) {
  const swapMutation = useSwapLineMutation(line.id);
  const uploadPhoto = useUploadMedia();
  const [replacementId, setReplacementId] = useState<string>();
  const [edits, setEdits] = useState<Partial<Findings>>({});
  const { allowLeaving } = useDiscardGuard(Object.keys(edits).length > 0);
  const findings = { ...getDefaultFindings(booking, line), ...edits };
  const checkOut = findInspection(booking, line, "out");

  const submitMutation = useMutation({
    mutationFn: async (fleetItemId: string) => {
      const { photoUris, ...fields } = findings;
      const photoKeys = await Promise.all(photoUris.map((uri) => uploadPhoto(uri)));
      return swapMutation.mutateAsync({ ...fields, photoKeys, fleetItemId });
    },
    onSuccess: ({ lines }) => {
      showToast({ message: `${line.fleetItemName} checked in` });
      allowLeaving();
      onSwapped(lines.at(-1)?.id);
    },
    onError: () => playHaptic("error"),
  });

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Check in and swap"
      isSubmitDisabled={!replacementId}
      isSubmitting={submitMutation.isPending}
      error={submitMutation.error && getErrorMessage(submitMutation.error, ERROR_MESSAGES)}
      onSubmit={() => replacementId && submitMutation.mutate(replacementId)}
    >
      <LineCard line={line} checkOut={checkOut} />
      <ReplacementField line={line} value={replacementId} onChange={setReplacementId} />
      <SectionTitle title={`How ${line.fleetItemName} came back`} />
      <FindingsFields
        line={line}
        findings={findings}
        checkOut={checkOut}
        onChange={(changes) => setEdits((current) => ({ ...current, ...changes }))}
      />
    </FormScreen>
  );
}
