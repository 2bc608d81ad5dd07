import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { z } from "zod";

import type { ScreenProps } from "@/app/navigation/types";
import { FormLoader } from "@/components/form-loader";
import { Button, FormAmountField, FormScreen, FormTextField } from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useFormSubmit } from "@/components/use-form-submit";
import {
  useDeleteDeliveryZoneMutation,
  useDeliveryZonesQuery,
  useSaveDeliveryZoneMutation,
  type DeliveryZone,
} from "@/hooks/use-delivery-zones";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOwner } from "@/hooks/use-session";
import type { ErrorMessages } from "@/lib/api/error-messages";
import { createAmountSchema, MAX_NAME_LENGTH, nameSchema } from "@/lib/form-schemas";

import { parsePostcodes } from "./postcodes";

const ERROR_MESSAGES: ErrorMessages = {
  postcode_in_use: ({ postcode, zoneName }) => `${postcode} is already in ${zoneName}.`,
};

export function ZoneFormScreen({ route }: ScreenProps<"ZoneForm">) {
  const zoneId = route.params?.zoneId;
  const zonesQuery = useDeliveryZonesQuery();
  if (!zoneId) return <ZoneForm />;
  return (
    <FormLoader
      title="Delivery zone"
      query={zonesQuery}
      select={(zones) => zones.find(({ id }) => id === zoneId)}
    >
      {(zone) => <ZoneForm zone={zone} />}
    </FormLoader>
  );
}

function ZoneForm({ zone }: { zone?: DeliveryZone }) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { parseAmount } = useFormatters();
  const saveMutation = useSaveDeliveryZoneMutation(zone?.id);
  const deleteMutation = useDeleteDeliveryZoneMutation();
  const runConfirmedAction = useConfirmedAction();

  const form = useForm({
    resolver: zodResolver(
      z.object({
        name: nameSchema,
        fee: createAmountSchema(parseAmount),
        postcodes: z.string().transform(parsePostcodes),
      }),
    ),
    defaultValues: {
      name: zone?.name ?? "",
      fee: zone?.fee ?? "",
      postcodes: zone?.postcodes.join(", ") ?? "",
    },
  });
  const { submitProps, allowLeaving } = useFormSubmit(form, {
    save: saveMutation.mutateAsync,
    successMessage: "Zone saved",
    errorMessages: ERROR_MESSAGES,
    fieldsByErrorCode: { postcode_in_use: "postcodes" },
  });

  const deleteZone = ({ id, name }: DeliveryZone) =>
    runConfirmedAction({
      confirmation: {
        title: `Delete ${name}?`,
        message: "Bookings already made keep their delivery and its fee.",
        confirmLabel: "Delete",
      },
      run: () => deleteMutation.mutateAsync(id),
      successMessage: "Zone deleted",
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
      },
    });

  return (
    <FormScreen
      title={zone ? "Delivery zone" : "New zone"}
      submitLabel="Save zone"
      isReadOnly={!isOwner}
      {...submitProps}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="North Beach"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("fee")}
      />
      <FormAmountField
        control={form.control}
        name="fee"
        label="Fee"
        hint="Before tax, once per booking. Enter 0 for free delivery."
      />
      <FormTextField
        control={form.control}
        name="postcodes"
        label="Postcodes (optional)"
        hint="Separate them with commas. Without any, the zone is chosen by name."
        autoCapitalize="characters"
        autoCorrect={false}
        multiline
      />
      {zone && isOwner && (
        <Button
          variant="destructiveTonal"
          icon="trash-can-outline"
          label="Delete zone"
          isLoading={deleteMutation.isPending}
          onPress={() => deleteZone(zone)}
        />
      )}
    </FormScreen>
  );
}
