import { useEffect, useLayoutEffect, useState } from "preact/hooks";

import type { WaiverForm } from "../../lib/api/schema";
import { SigningFlow, type SigningApi } from "../../lib/waivers/signing-flow";
import {
  canGoBack,
  getStepPosition,
  getSubmitLabel,
  getSubtitle,
} from "../../lib/waivers/signing-state";
import { Button } from "../shared/button";
import { Page, PageContent, PageForm } from "../shared/page";
import { SubmitError } from "../shared/submit-error";

import { AgreementStep } from "./agreement-step";
import { CardStep } from "./card-step";
import { ClosedState } from "./closed-state";
import { Confirmation } from "./confirmation";
import { DetailsStep } from "./details-step";
import { PhotoStep } from "./photo-step";

const STEP_COMPONENTS = {
  details: DetailsStep,
  agreement: AgreementStep,
  photo: PhotoStep,
  card: CardStep,
};

export function SigningSteps({ api, form }: { api: SigningApi; form: WaiverForm }) {
  const [flow] = useState(() => new SigningFlow(api, form));
  const [state, setState] = useState(flow.store.getState);
  useLayoutEffect(() => flow.store.subscribe(setState), [flow]);
  useUnloadWarning(canGoBack(state));
  const Step = STEP_COMPONENTS[state.step];

  function renderContent() {
    if (state.isClosed) {
      return (
        <PageContent>
          <ClosedState />
        </PageContent>
      );
    }
    if (state.confirmation) {
      return <Confirmation confirmation={state.confirmation} onNextRider={flow.startNextRider} />;
    }
    const actions = (
      <>
        <SubmitError message={state.submitError} />
        <Button type="submit" isLoading={state.isSubmitting}>
          {getSubmitLabel(state)}
        </Button>
      </>
    );
    return (
      <PageForm onSubmit={flow.submitStep} actions={actions}>
        <Step flow={flow} state={state} />
      </PageForm>
    );
  }

  return (
    <Page
      title={state.form.businessName}
      subtitle={getSubtitle(state)}
      step={getStepPosition(state)}
      onBack={canGoBack(state) ? flow.goBack : undefined}
    >
      {renderContent()}
    </Page>
  );
}

function useUnloadWarning(hasUnsavedInput: boolean): void {
  useEffect(() => {
    if (!hasUnsavedInput) return;
    const requestConfirmation = (event: Event) => event.preventDefault();
    addEventListener("beforeunload", requestConfirmation);
    return () => removeEventListener("beforeunload", requestConfirmation);
  }, [hasUnsavedInput]);
}
