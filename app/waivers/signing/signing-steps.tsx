import { useRef, useState } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { EmptyState, FormScreen, Screen } from "@/components/ui";
import { useSigningApi, type SigningTarget } from "@/hooks/use-waivers";
import type { WaiverForm } from "@/lib/api/schema";
import { playHaptic } from "@/lib/haptics";
import { countMissingWaivers } from "@/lib/waivers/messages";
import { SigningFlow } from "@/lib/waivers/signing-flow";
import { canGoBack, getSubmitLabel } from "@/lib/waivers/signing-state";

import { AgreementStep } from "./agreement-step";
import { CardStep } from "./card-step";
import { Confirmation } from "./confirmation";
import { DetailsStep } from "./details-step";
import { PhotoStep } from "./photo-step";
import { SigningHeader } from "./signing-header";
import { useRiderLock } from "./use-rider-lock";

const SIGNER_FIELDS_OFFSET = 160;

interface SigningStepsProps {
  target: SigningTarget;
  form: WaiverForm;
  signerName: string | undefined;
  /** `isComplete` tells whether every rider has signed. */
  onHandBack: (isComplete: boolean) => void;
}

export function SigningSteps({ target, form, signerName, onHandBack }: SigningStepsProps) {
  const signingApi = useSigningApi(target);
  const [flow] = useState(() => new SigningFlow(signingApi, form, signerName));
  const state = useStore(flow.store);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isDrawing, setIsDrawing] = useState(false);

  const onBack = canGoBack(state) ? flow.goBack : undefined;
  const requestHandBack = useRiderLock(
    () => onHandBack(!state.isClosed && countMissingWaivers(state.form) === 0),
    { hasUnsignedInput: canGoBack(state) || state.values.signer.year !== "", onBack },
  );
  const header = <SigningHeader state={state} onBack={onBack} onHandBack={requestHandBack} />;

  async function submitStep() {
    await flow.submitStep();
    const { errors, cardErrors, submitError } = flow.store.getState();
    const errorPaths = Object.keys({ ...errors, ...cardErrors });
    if (errorPaths.length > 0 || submitError) playHaptic("error");
    if (errorPaths.length === 0) return;
    // Only a guardian's own fields are too far from the end of their step to be seen from there.
    const isAtTop = state.values.mode !== "self" && errorPaths[0]?.startsWith("signer");
    requestAnimationFrame(() =>
      isAtTop
        ? scrollRef.current?.scrollTo({ y: SIGNER_FIELDS_OFFSET })
        : scrollRef.current?.scrollToEnd(),
    );
  }

  if (state.isClosed) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="calendar-remove-outline"
          title="There’s nothing to sign"
          message="This booking was cancelled or is over. Please hand the phone back."
          action={{ label: "Hand back to staff", onPress: requestHandBack }}
        />
      </Screen>
    );
  }
  if (state.confirmation) {
    return (
      <Confirmation
        header={header}
        confirmation={state.confirmation}
        onNextRider={flow.startNextRider}
        onHandBack={requestHandBack}
      />
    );
  }
  return (
    <FormScreen
      key={state.step}
      header={header}
      scrollRef={scrollRef}
      scrollEnabled={!isDrawing}
      submitLabel={getSubmitLabel(state)}
      onSubmit={submitStep}
      isSubmitting={state.isSubmitting}
      error={state.submitError}
    >
      {state.step === "details" && <DetailsStep flow={flow} state={state} />}
      {state.step === "agreement" && (
        <AgreementStep flow={flow} state={state} onDrawingChange={setIsDrawing} />
      )}
      {state.step === "photo" && <PhotoStep flow={flow} state={state} />}
      {state.step === "card" && <CardStep flow={flow} state={state} />}
    </FormScreen>
  );
}
