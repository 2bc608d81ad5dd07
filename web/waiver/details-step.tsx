import { describeFleetItems, describeSignedCount } from "../../lib/waivers/messages";
import { MAX_MINOR_COUNT, PARTY_MODE_OPTIONS, RELATIONSHIP_OPTIONS } from "../../lib/waivers/party";
import type { StepProps } from "../../lib/waivers/signing-flow";
import { Button } from "../shared/button";
import { Card } from "../shared/card";
import { ChipGroup } from "../shared/chip-group";
import { FleetIcon } from "../shared/fleet-icon";
import { plusIcon } from "../shared/icons";

import { PersonFields } from "./person-fields";

export function DetailsStep({ flow, state }: StepProps) {
  const { form, values, errors } = state;
  const isGuardian = values.mode !== "self";
  return (
    <>
      <Card>
        <div className="row">
          <FleetIcon type={form.fleetItems[0]?.type ?? "other"} />
          <div className="grow">
            <h2>{describeFleetItems(form)}</h2>
            <p className="caption">
              {form.rentalTime} · {describeSignedCount(form)}
            </p>
          </div>
        </div>
      </Card>
      <h2 className="section-title">Who’s riding?</h2>
      <ChipGroup
        label="Who’s riding?"
        options={[...PARTY_MODE_OPTIONS]}
        value={values.mode}
        onChange={(mode) => flow.setValues({ mode })}
      />
      <PersonFields
        title={isGuardian ? "Parent or guardian" : "Your details"}
        path="signer"
        country={form.country}
        values={values.signer}
        errors={errors}
        onChange={(signer) => flow.setValues({ signer })}
      >
        {isGuardian && (
          <div className="field">
            <span className="field-label">You are their</span>
            <ChipGroup
              label="You are their"
              options={RELATIONSHIP_OPTIONS}
              value={values.relationship}
              error={errors.relationship}
              onChange={(relationship) => flow.setValues({ relationship })}
            />
          </div>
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
        <Button variant="secondary" icon={plusIcon} onClick={flow.addMinor}>
          Add another child
        </Button>
      )}
    </>
  );
}
