import { useWatch, type UseFormReturn } from "react-hook-form";

import {
  Field,
  FormAmountField,
  FormTextField,
  ListGroup,
  StepperRow,
  SwitchRow,
} from "@/components/ui";
import type { FleetItemType } from "@/lib/fleet-item-types";
import { MAX_NAME_LENGTH } from "@/lib/form-schemas";

import {
  MAX_BATCH_COUNT,
  MAX_CAPACITY,
  MAX_VESTS_PER_RIDER,
  TYPE_DEFAULTS,
  type FleetItemFormValues,
} from "./fleet-item-form-values";
import { PresetFields } from "./preset-fields";
import { StatusControl } from "./status-control";
import { TypePicker } from "./type-picker";

const MARK_DIRTY = { shouldDirty: true };

interface FleetItemFieldsProps {
  form: UseFormReturn<FleetItemFormValues, unknown, FleetItemFormValues>;
  isNew: boolean;
}

export function FleetItemFields({ form: { control, setValue }, isNew }: FleetItemFieldsProps) {
  const [type, count, capacity, vestCount, status, showOnline] = useWatch({
    control,
    name: ["type", "count", "capacity", "standardVestCount", "status", "showOnline"],
  });

  function changeCapacity(newCapacity: number) {
    const newVestCount =
      vestCount === capacity ? newCapacity : Math.min(vestCount, newCapacity * MAX_VESTS_PER_RIDER);
    setValue("capacity", newCapacity, MARK_DIRTY);
    setValue("standardVestCount", newVestCount, MARK_DIRTY);
  }

  function changeType(newType: FleetItemType) {
    setValue("type", newType, MARK_DIRTY);
    if (isNew && capacity === TYPE_DEFAULTS[type].capacity)
      changeCapacity(TYPE_DEFAULTS[newType].capacity);
  }

  return (
    <>
      <TypePicker value={type} onChange={changeType} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={TYPE_DEFAULTS[type].exampleName}
        hint={count > 1 ? "Each one gets a number after this name." : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormAmountField
        control={control}
        name="hourlyPrice"
        label="Hourly price"
        suffix="per hour"
      />
      <ListGroup>
        {isNew && (
          <StepperRow
            icon="content-copy"
            label="How many"
            subtitle="Add several alike"
            value={count}
            min={1}
            max={MAX_BATCH_COUNT}
            onChange={(value) => setValue("count", value, MARK_DIRTY)}
          />
        )}
        <StepperRow
          icon="account-multiple-outline"
          label="Riders"
          value={capacity}
          min={1}
          max={MAX_CAPACITY}
          onChange={changeCapacity}
        />
        <StepperRow
          icon="lifebuoy"
          label="Life vests"
          value={vestCount}
          max={capacity * MAX_VESTS_PER_RIDER}
          onChange={(value) => setValue("standardVestCount", value, MARK_DIRTY)}
        />
        <SwitchRow
          icon="web"
          label="Show online"
          value={showOnline}
          onChange={(value) => setValue("showOnline", value, MARK_DIRTY)}
        />
      </ListGroup>
      <PresetFields control={control} />
      <Field
        label="Status"
        hint={status === "active" ? undefined : "It can’t be booked until it’s active."}
      >
        <StatusControl value={status} onChange={(value) => setValue("status", value, MARK_DIRTY)} />
      </Field>
    </>
  );
}
