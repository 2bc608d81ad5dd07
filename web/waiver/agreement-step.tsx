import type { AgreementBlock } from "../../lib/api/schema";
import { ACCEPTANCE_LABEL, AGREEMENT_CHANGED_MESSAGE } from "../../lib/waivers/messages";
import type { StepProps } from "../../lib/waivers/signing-flow";
import { Button } from "../shared/button";
import { Card } from "../shared/card";
import { Notice } from "../shared/notice";
import { Checkbox } from "../shared/toggles";

import { SignatureCanvas } from "./signature-canvas";

export function AgreementStep({ flow, state }: StepProps) {
  const { agreement, values, errors } = state;
  return (
    <>
      {state.hasAgreementChanged && <Notice tone="warning">{AGREEMENT_CHANGED_MESSAGE}</Notice>}
      <article className="card agreement">{agreement?.blocks.map(renderBlock)}</article>
      <Card isCompact>
        <Checkbox
          label={ACCEPTANCE_LABEL}
          isChecked={values.hasAccepted}
          error={errors.hasAccepted}
          onChange={(hasAccepted) => flow.setValues({ hasAccepted })}
        />
      </Card>
      <div className="row title-row section-title">
        <h2 className="grow">Sign with your finger</h2>
        <Button variant="link" onClick={() => flow.setValues({ signature: [] })}>
          Clear
        </Button>
      </div>
      <SignatureCanvas
        signerName={values.signer.name}
        strokes={values.signature}
        error={errors.signature}
        onChange={(signature) => flow.setValues({ signature })}
      />
    </>
  );
}

function renderBlock({ kind, text }: AgreementBlock, index: number) {
  if (kind === "heading") return <h2 key={index}>{text}</h2>;
  return (
    <p key={index} className={kind === "bullet" ? "agreement-bullet" : undefined}>
      {text}
    </p>
  );
}
