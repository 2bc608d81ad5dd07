import { Banner, Card, Checkbox, Field, SectionTitle } from "@/components/ui";
import { ACCEPTANCE_LABEL, AGREEMENT_CHANGED_MESSAGE } from "@/lib/waivers/messages";
import type { StepProps } from "@/lib/waivers/signing-flow";

import { AgreementText } from "../agreement-text";

import { SignaturePad } from "./signature-pad";

interface AgreementStepProps extends StepProps {
  onDrawingChange: (isDrawing: boolean) => void;
}

export function AgreementStep({ flow, state, onDrawingChange }: AgreementStepProps) {
  const { agreement, values, errors } = state;
  return (
    <>
      {state.hasAgreementChanged && <Banner tone="warning" message={AGREEMENT_CHANGED_MESSAGE} />}
      <AgreementText blocks={agreement?.blocks ?? []} />
      <Card>
        <Checkbox
          label={ACCEPTANCE_LABEL}
          value={values.hasAccepted}
          error={errors.hasAccepted}
          onChange={(hasAccepted) => flow.setValues({ hasAccepted })}
        />
      </Card>
      <SectionTitle
        title="Sign with your finger"
        action={{ label: "Clear", onPress: () => flow.setValues({ signature: [] }) }}
      />
      <Field label="Signature" hideLabel error={errors.signature}>
        <SignaturePad
          signerName={values.signer.name}
          strokes={values.signature}
          isInvalid={Boolean(errors.signature)}
          onStroke={flow.addStroke}
          onDrawingChange={onDrawingChange}
        />
      </Field>
    </>
  );
}
