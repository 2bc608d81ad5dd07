import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import { ROLE_OPTIONS } from "@/app/staff/roles";
import { Avatar, Column, FormScreen, FormTextField, TextField } from "@/components/ui";
import { useFormSubmit } from "@/components/use-form-submit";
import { useSession } from "@/hooks/use-session";
import { useUpdateProfileMutation } from "@/hooks/use-staff";
import { MAX_NAME_LENGTH, nameSchema } from "@/lib/form-schemas";

import { useSignInAddress } from "./use-sign-in-address";

const profileSchema = z.object({ name: nameSchema });

export function ProfileScreen() {
  const { staffMember } = useSession();
  const address = useSignInAddress();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: staffMember.name },
  });
  const name = useWatch({ control: form.control, name: "name" });
  const role = ROLE_OPTIONS.find(({ value }) => value === staffMember.role);
  const { submitProps } = useFormSubmit(form, {
    save: useUpdateProfileMutation().mutateAsync,
    successMessage: "Profile saved",
  });

  return (
    <FormScreen title="Your profile" submitLabel="Save profile" {...submitProps}>
      <Column align="center">
        <Avatar name={name} size={72} />
      </Column>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="Shown on the payments and check-outs you record."
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField label="You sign in with" value={address} editable={false} />
      <TextField label="Role" value={role?.label} hint={role?.description} editable={false} />
    </FormScreen>
  );
}
