import { describeCardOnFile } from "../../lib/waivers/messages";
import type { StepProps } from "../../lib/waivers/signing-flow";
import { Button } from "../shared/button";
import { Card } from "../shared/card";
import { CardFields } from "../shared/card-fields";

export function CardStep({ flow, state }: StepProps) {
  return (
    <>
      {state.form.cardRequirement === "optional" && (
        <Card title="This booking already has a card">
          <p className="muted">You don’t need to add yours.</p>
          <Button variant="secondary" isDisabled={state.isSubmitting} onClick={flow.skipCard}>
            Skip card and finish
          </Button>
        </Card>
      )}
      <Card title="Card on file">
        <p className="muted">{describeCardOnFile(state.form)}</p>
        <CardFields
          values={state.values.card}
          errors={state.cardErrors}
          onChange={(card) => flow.setValues({ card })}
        />
      </Card>
    </>
  );
}
