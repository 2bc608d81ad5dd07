import { CardFields } from "@/components/card-fields";
import { Button, Card, Column, Text } from "@/components/ui";
import { describeCardOnFile } from "@/lib/waivers/messages";
import type { StepProps } from "@/lib/waivers/signing-flow";

export function CardStep({ flow, state }: StepProps) {
  return (
    <>
      {state.form.cardRequirement === "optional" && (
        <Card>
          <CardHeading
            title="This booking already has a card"
            text="You don’t need to add yours."
          />
          <Button
            variant="secondary"
            label="Skip card and finish"
            disabled={state.isSubmitting}
            onPress={flow.skipCard}
          />
        </Card>
      )}
      <Card>
        <CardHeading title="Card on file" text={describeCardOnFile(state.form)} />
        <CardFields
          values={state.values.card}
          errors={state.cardErrors}
          onChange={(card) => flow.setValues({ card })}
        />
      </Card>
    </>
  );
}

function CardHeading({ title, text }: { title: string; text: string }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <Text color="muted">{text}</Text>
    </Column>
  );
}
