import { useState } from "react";

import { showToast } from "@/components/ui";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useSubmitChangeMutation } from "@/hooks/use-pending-changes";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { BookingDetail, BookingLineDetail, InspectionCreate } from "@/lib/api/schema";
import { formatFleetItemNames } from "@/lib/booking-text";
import { playHaptic } from "@/lib/haptics";
import { REFUSAL_MESSAGES } from "@/lib/offline/refusal-messages";
import type { SubmitResult } from "@/lib/offline/submit-change";

import { getDefaultFindings, type Findings } from "./findings";

type Phase = InspectionCreate["phase"];

interface InspectionFlowOptions {
  booking: BookingDetail;
  phase: Phase;
  firstLineId?: string;
  /** The request fields besides the findings. */
  getRequestFields?: (line: BookingLineDetail) => Partial<InspectionCreate>;
  /** Leaves the screen. `savedBooking` is the server's last answer, if there was one. */
  onFinished: (savedBooking?: BookingDetail) => void;
}

function listLinesToInspect(booking: BookingDetail, phase: Phase, firstLineId?: string) {
  return booking.lines
    .filter(({ state }) => state === (phase === "out" ? "reserved" : "out"))
    .sort((left, right) => Number(right.id === firstLineId) - Number(left.id === firstLineId));
}

/** Steps through the lines that were waiting for `phase` when the screen opened. */
export function useInspectionFlow({
  booking,
  phase,
  firstLineId,
  getRequestFields,
  onFinished,
}: InspectionFlowOptions) {
  const submitMutation = useSubmitChangeMutation();
  const [lines] = useState(() => listLinesToInspect(booking, phase, firstLineId));
  const [index, setIndex] = useState(0);
  const [edits, setEdits] = useState<Partial<Findings>>({});
  const [submittingScope, setSubmittingScope] = useState<"line" | "all" | null>(null);
  const [error, setError] = useState<string | null>(null);
  const hasEdits = Object.keys(edits).length > 0;
  const { allowLeaving } = useDiscardGuard(hasEdits);
  const remainingLines = lines.slice(index);
  const [line, nextLine] = remainingLines;

  function advancePast(finishedLine: BookingLineDetail, savedBooking?: BookingDetail) {
    const nextIndex = lines.indexOf(finishedLine) + 1;
    if (nextIndex === lines.length) {
      allowLeaving();
      onFinished(savedBooking);
      return;
    }
    setIndex(nextIndex);
    setEdits({});
  }

  function submitLine(submittedLine: BookingLineDetail): Promise<SubmitResult> {
    const { photoUris, ...findings } = {
      ...getDefaultFindings(booking, submittedLine),
      ...(submittedLine === line && edits),
    };
    const body = { ...findings, ...getRequestFields?.(submittedLine), phase };
    const request = { kind: "inspection", lineId: submittedLine.id, body } as const;
    return submitMutation.mutateAsync({ booking, request, photoUris });
  }

  /** Stops at the first refusal, which leaves that line on screen with its reason. */
  async function submitLines(scope: "line" | "all") {
    if (submittingScope) return;
    const submittedLines = scope === "all" ? remainingLines : remainingLines.slice(0, 1);
    setSubmittingScope(scope);
    setError(null);
    try {
      for (const submittedLine of submittedLines) {
        const result = await submitLine(submittedLine);
        advancePast(submittedLine, result.status === "saved" ? result.booking : undefined);
      }
      showToast({ message: `${formatFleetItemNames(submittedLines)} checked ${phase}` });
    } catch (submitError) {
      playHaptic("error");
      setError(getErrorMessage(submitError, REFUSAL_MESSAGES));
    } finally {
      setSubmittingScope(null);
    }
  }

  if (!line) return null;
  return {
    line,
    hasEdits,
    remainingCount: remainingLines.length,
    progress: lines.length > 1 ? `${index + 1} of ${lines.length}` : undefined,
    findings: { ...getDefaultFindings(booking, line), ...edits },
    changeFindings: (changes: Partial<Findings>) =>
      setEdits((current) => ({ ...current, ...changes })),
    skipLine: () => advancePast(line),
    submitAll: () => submitLines("all"),
    isSubmittingAll: submittingScope === "all",
    submitProps: {
      submitLabel: nextLine ? `Check ${phase} · next ${nextLine.fleetItemName}` : `Check ${phase}`,
      onSubmit: () => submitLines("line"),
      isSubmitting: submittingScope === "line",
      isSubmitDisabled: submittingScope === "all",
      error,
    },
  };
}

export type InspectionFlow = NonNullable<ReturnType<typeof useInspectionFlow>>;
