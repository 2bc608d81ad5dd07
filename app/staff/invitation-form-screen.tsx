import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import {
  Field,
  FormEmailField,
  FormPhoneField,
  FormScreen,
  FormTextField,
  RadioGroup,
  SegmentedControl,
} from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useFormatters } from "@/hooks/use-formatters";
import { useSession } from "@/hooks/use-session";
import { useInviteStaffMutation } from "@/hooks/use-staff";
import { createPhoneSchema, emailSchema, MAX_NAME_LENGTH, nameSchema } from "@/lib/form-schemas";
import type { Formatters } from "@/lib/formatters";

import { STAFF_ERROR_MESSAGES } from "./error-messages";
import { ROLE_OPTIONS } from "./roles";

const CHANNEL_OPTIONS = [
  { value: "email", label: "Email" },
  { value: "phone", label: "Text message" },
] as const;

function createInvitationSchema(parsePhone: Formatters["parsePhone"]) {
  const commonFields = {
    name: nameSchema,
    role: z.enum(["owner", "staff"]),
    email: z.string(),
    phone: z.string(),
  };
  return z.discriminatedUnion("channel", [
    z.object({ ...commonFields, channel: z.literal("email"), email: emailSchema }),
    z.object({
      ...commonFields,
      channel: z.literal("phone"),
      phone: createPhoneSchema(parsePhone),
    }),
  ]);
}

type InvitationValues = z.infer<ReturnType<typeof createInvitationSchema>>;

const DEFAULT_VALUES: InvitationValues = {
  name: "",
  channel: "email",
  email: "",
  phone: "",
  role: "staff",
};

export function InvitationFormScreen() {
  const { services } = useSession();
  const { parsePhone } = useFormatters();
  const inviteMutation = useInviteStaffMutation();
  const form = useForm<InvitationValues, unknown, InvitationValues>({
    resolver: zodResolver(createInvitationSchema(parsePhone)),
    defaultValues: DEFAULT_VALUES,
  });
  const { control } = form;
  const { value: channel, onChange: changeChannel } = useController({
    control,
    name: "channel",
  }).field;
  const { value: role, onChange: changeRole } = useController({ control, name: "role" }).field;

  const { submitProps } = useFormSubmit(form, {
    save: (values) =>
      inviteMutation.mutateAsync({
        name: values.name,
        role: values.role,
        [values.channel]: values[values.channel],
      }),
    successMessage: ({ name }) => `${name} is invited`,
    errorMessages: STAFF_ERROR_MESSAGES,
    fieldsByErrorCode: { already_on_staff: channel, sms_unavailable: "phone" },
  });

  return (
    <FormScreen title="Invite someone" submitLabel="Send invitation" {...submitProps}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      {services.sms && (
        <Field label="Send by">
          <SegmentedControl
            label="Send by"
            options={CHANNEL_OPTIONS}
            value={channel}
            onChange={changeChannel}
          />
        </Field>
      )}
      {channel === "email" ? (
        <FormEmailField
          control={control}
          name="email"
          label="Email address"
          hint="They sign in with this address and accept."
          autoComplete="off"
        />
      ) : (
        <FormPhoneField
          control={control}
          name="phone"
          label="Mobile number"
          hint="They sign in with this number and accept."
          autoComplete="off"
        />
      )}
      <Field label="Role">
        <RadioGroup label="Role" options={ROLE_OPTIONS} value={role} onSelect={changeRole} />
      </Field>
    </FormScreen>
  );
}
