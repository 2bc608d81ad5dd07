import {
  Button,
  Card,
  Chip,
  ChipRow,
  Column,
  CraftTile,
  Field,
  Row,
  SegmentedControl,
  Text,
} from "@/components/ui";
import { describeFleetItems, describeSignedCount } from "@/lib/waivers/messages";
import { MAX_MINOR_COUNT, PARTY_MODE_OPTIONS, RELATIONSHIP_OPTIONS } from "@/lib/waivers/party";
import type { StepProps } from "@/lib/waivers/signing-flow";

import { PersonFields } from "./person-fields";

export function DetailsStep({ flow, state }: StepProps) {
  const { form, values, errors } = state;
  const isGuardian = values.mode !== "self";
  return (
    <>
      <Card>
        <Row gap="md">
          <CraftTile type={form.fleetItems[0]?.type ?? "other"} />
          <Column flex>
            <Text variant="cardTitle" numberOfLines={2}>
              {describeFleetItems(form)}
            </Text>
            <Text variant="caption" color="muted">
              {form.rentalTime} · {describeSignedCount(form)}
            </Text>
          </Column>
        </Row>
      </Card>
      <Field label="Who’s riding?">
        <SegmentedControl
          label="Who’s riding?"
          options={PARTY_MODE_OPTIONS}
          value={values.mode}
          onChange={(mode) => flow.setValues({ mode })}
        />
      </Field>
      <PersonFields
        title={isGuardian ? "Parent or guardian" : "Your details"}
        path="signer"
        country={form.country}
        values={values.signer}
        errors={errors}
        onChange={(signer) => flow.setValues({ signer })}
      >
        {isGuardian && (
          <Field label="You are their" error={errors.relationship}>
            <ChipRow wrap>
              {RELATIONSHIP_OPTIONS.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  isSelected={values.relationship === value}
                  onPress={() => flow.setValues({ relationship: value })}
                />
              ))}
            </ChipRow>
          </Field>
        )}
      </PersonFields>
      {isGuardian && <MinorList flow={flow} state={state} />}
    </>
  );
}

function MinorList({ flow, state }: StepProps) {
  const { minors } = state.values;
  return (
    <>
      {minors.map((minor, index) => (
        <PersonFields
          key={index}
          title={`Child ${index + 1}`}
          path={`minors.${index}`}
          country={state.form.country}
          values={minor}
          errors={state.errors}
          onChange={(values) => flow.updateMinor(index, values)}
          onRemove={minors.length > 1 ? () => flow.removeMinor(index) : undefined}
        />
      ))}
      {minors.length < MAX_MINOR_COUNT && (
        <Button variant="secondary" icon="plus" label="Add another child" onPress={flow.addMinor} />
      )}
    </>
  );
}
