import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";

import type { ScreenProps } from "@/app/navigation/types";
import { FormLoader } from "@/components/form-loader";
import {
  Column,
  DateTimeField,
  Field,
  FormScreen,
  FormTextField,
  ListGroup,
  Row,
  SegmentedControl,
  SelectField,
  SwitchRow,
} from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useClosureQuery, useSaveClosureMutation } from "@/hooks/use-closures";
import { useFleetItemsQuery } from "@/hooks/use-fleet-items";
import { useToday } from "@/hooks/use-now";
import { useBusiness } from "@/hooks/use-session";
import type { UnavailabilityPeriodDetail } from "@/lib/api/schema";
import { CLOSURE_REASONS, type ClosureReason } from "@/lib/closure-text";
import { FLEET_ITEM_TYPE_LABELS } from "@/lib/fleet-item-types";

import { AffectedBookingsPreview } from "./affected-bookings-preview";
import {
  createClosureSchema,
  getNewClosureValues,
  getStoredClosureValues,
  MAX_NOTES_LENGTH,
  toClosureInput,
  WHOLE_FLEET,
  type ClosureFormValues,
} from "./closure-form-values";

const REASON_OPTIONS = (Object.keys(CLOSURE_REASONS) as ClosureReason[]).map((value) => ({
  value,
  label: CLOSURE_REASONS[value].label,
}));

export function NewClosureScreen({ navigation, route }: ScreenProps<"ClosureForm">) {
  const today = useToday();
  const { date = today, fleetItemId } = route.params ?? {};
  return (
    <ClosureForm
      defaultValues={getNewClosureValues(date < today ? today : date, fleetItemId)}
      onSaved={({ id, affectedBookings }) =>
        affectedBookings.length > 0
          ? navigation.replace("ClosureDetail", { closureId: id })
          : navigation.goBack()
      }
    />
  );
}

export function EditClosureScreen({ route }: ScreenProps<"EditClosure">) {
  const { timeZone } = useBusiness();
  const closureQuery = useClosureQuery(route.params.closureId);
  return (
    <FormLoader title="Edit closure" query={closureQuery} select={(closure) => closure}>
      {(closure) => (
        <ClosureForm
          closureId={closure.id}
          defaultValues={getStoredClosureValues(closure, timeZone)}
        />
      )}
    </FormLoader>
  );
}

interface ClosureFormProps {
  closureId?: string;
  defaultValues: ClosureFormValues;
  onSaved?: (closure: UnavailabilityPeriodDetail) => void;
}

function ClosureForm({ closureId, defaultValues, onSaved }: ClosureFormProps) {
  const { timeZone } = useBusiness();
  const fleetItems = useFleetItemsQuery().data ?? [];
  const saveMutation = useSaveClosureMutation(closureId);
  const form = useForm({ resolver: zodResolver(createClosureSchema(timeZone)), defaultValues });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const { submitProps } = useFormSubmit(form, {
    save: saveMutation.mutateAsync,
    successMessage: "Closure saved",
    errorMessages: { period_too_long: "A closure can last up to a year." },
    fieldsByErrorCode: { period_too_long: "endDate" },
    onSaved,
  });

  function changeValues(changes: Partial<ClosureFormValues>) {
    form.setValues({ ...values, ...changes }, { shouldDirty: true });
    void form.trigger("endDate");
  }

  const fleetOptions = [
    { value: WHOLE_FLEET, label: "Whole fleet" },
    ...fleetItems
      .filter(({ id, status }) => status !== "retired" || id === defaultValues.fleetItemId)
      .map(({ id, name, type }) => ({
        value: id,
        label: name,
        description: FLEET_ITEM_TYPE_LABELS[type].singular,
      })),
  ];
  const { fleetItemId, startsAt, endsAt } = toClosureInput(values, timeZone);
  const { isAllDay } = values;
  const endError = form.formState.errors.endDate?.message;
  const isTimeError = !isAllDay && values.startDate === values.endDate;

  return (
    <FormScreen
      title={closureId ? "Edit closure" : "New closure"}
      submitLabel="Save closure"
      {...submitProps}
    >
      <SelectField
        label="What closes"
        options={fleetOptions}
        value={values.fleetItemId}
        onChange={(id) => changeValues({ fleetItemId: id })}
      />
      <Field label="Reason">
        <SegmentedControl
          label="Reason"
          options={REASON_OPTIONS}
          value={values.reason}
          onChange={(reason) => changeValues({ reason })}
        />
      </Field>
      <ListGroup>
        <SwitchRow
          label="All day"
          icon="hours-24"
          value={isAllDay}
          onChange={(value) => changeValues({ isAllDay: value })}
        />
      </ListGroup>
      <DateTimeField
        mode="date"
        label="First day"
        value={values.startDate}
        onChange={(startDate) =>
          changeValues({
            startDate,
            endDate: values.endDate < startDate ? startDate : values.endDate,
          })
        }
      />
      <DateTimeField
        mode="date"
        label="Last day"
        value={values.endDate}
        minDate={values.startDate}
        error={isTimeError ? undefined : endError}
        onChange={(endDate) => changeValues({ endDate })}
      />
      {!isAllDay && (
        <Row gap="md" align="flex-start">
          <Column flex>
            <DateTimeField
              mode="time"
              label="Closes at"
              minuteInterval={5}
              value={values.startTime}
              onChange={(startTime) => changeValues({ startTime })}
            />
          </Column>
          <Column flex>
            <DateTimeField
              mode="time"
              label="Reopens at"
              minuteInterval={5}
              value={values.endTime}
              error={isTimeError ? endError : undefined}
              onChange={(endTime) => changeValues({ endTime })}
            />
          </Column>
        </Row>
      )}
      <FormTextField
        control={form.control}
        name="notes"
        label="Note (optional)"
        hint="Only your team sees it."
        maxLength={MAX_NOTES_LENGTH}
      />
      {startsAt < endsAt && <AffectedBookingsPreview scope={{ fleetItemId, startsAt, endsAt }} />}
    </FormScreen>
  );
}
