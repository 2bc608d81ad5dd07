import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";

import type { ScreenProps } from "@/app/navigation/types";
import { useOpenTab } from "@/app/navigation/use-open-tab";
import { FormLoader } from "@/components/form-loader";
import { Button, FormScreen, ReadOnlyNotice, Screen, StackHeader } from "@/components/ui";
import { useConfirmedAction } from "@/components/use-confirmed-action";
import { useFormSubmit } from "@/components/use-form-submit";
import {
  useCreateFleetItemsMutation,
  useDeleteFleetItemMutation,
  useFleetItemsQuery,
  useUpdateFleetItemMutation,
  type FleetItem,
} from "@/hooks/use-fleet-items";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOwner } from "@/hooks/use-session";
import type { ErrorMessages } from "@/lib/api/error-messages";
import { pickChangedValues } from "@/lib/changed-values";
import { formatCount } from "@/lib/text";

import { FleetItemFields } from "./fleet-item-fields";
import { createFleetItemSchema, getDefaultValues } from "./fleet-item-form-values";

const ERROR_MESSAGES: ErrorMessages = {
  fleet_too_large: ({ maxCount }) => `A fleet can have up to ${maxCount} craft.`,
  fleet_item_in_use: ({ bookingCount }) =>
    `This craft has ${formatCount(Number(bookingCount), "open booking")}. Move or finish them before you delete it.`,
};

export function FleetItemFormScreen({ route }: ScreenProps<"FleetItemForm">) {
  const fleetItemId = route.params?.fleetItemId;
  const fleetQuery = useFleetItemsQuery();
  if (!useIsOwner()) {
    return (
      <Screen header={<StackHeader title="Craft" leading="close" />}>
        <ReadOnlyNotice message="Only an owner can add craft or change their details and prices." />
      </Screen>
    );
  }
  if (!fleetItemId) return <NewFleetItemForm />;
  return (
    <FormLoader
      title="Edit craft"
      query={fleetQuery}
      select={(fleetItems) => fleetItems.find(({ id }) => id === fleetItemId)}
    >
      {(fleetItem) => <EditFleetItemForm fleetItem={fleetItem} />}
    </FormLoader>
  );
}

function useFleetItemForm(fleetItem?: FleetItem) {
  const { parseAmount } = useFormatters();
  return useForm({
    resolver: zodResolver(createFleetItemSchema(parseAmount)),
    defaultValues: getDefaultValues(fleetItem),
  });
}

function NewFleetItemForm() {
  const form = useFleetItemForm();
  const count = useWatch({ control: form.control, name: "count" });
  const { submitProps } = useFormSubmit(form, {
    save: useCreateFleetItemsMutation().mutateAsync,
    successMessage: (fleetItems) =>
      `${fleetItems.length > 1 ? `${fleetItems.length} craft` : fleetItems[0]?.name} added`,
    errorMessages: ERROR_MESSAGES,
  });
  return (
    <FormScreen
      title="New craft"
      submitLabel={count > 1 ? `Add ${count} craft` : "Add craft"}
      {...submitProps}
    >
      <FleetItemFields form={form} isNew />
    </FormScreen>
  );
}

function EditFleetItemForm({ fleetItem }: { fleetItem: FleetItem }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const form = useFleetItemForm(fleetItem);
  const updateMutation = useUpdateFleetItemMutation();
  const deleteMutation = useDeleteFleetItemMutation();
  const runConfirmedAction = useConfirmedAction();
  const { id, name } = fleetItem;

  const { submitProps, allowLeaving } = useFormSubmit(form, {
    save: (values) =>
      updateMutation.mutateAsync({
        id,
        changes: pickChangedValues(values, getDefaultValues(fleetItem)),
      }),
    successMessage: (savedItem) => `${savedItem.name} saved`,
    // The detail screen lists the bookings that a change of status leaves without a fleet item.
    onSaved: () => navigation.dispatch(StackActions.popTo("FleetItemDetail", { fleetItemId: id })),
  });

  const deleteFleetItem = () =>
    runConfirmedAction({
      confirmation: {
        title: `Delete ${name}?`,
        message: "It leaves your fleet and website. Past bookings keep their records.",
        confirmLabel: "Delete",
      },
      run: () => deleteMutation.mutateAsync(id),
      successMessage: `${name} deleted`,
      errorMessages: ERROR_MESSAGES,
      onSuccess: () => {
        allowLeaving();
        openTab("Fleet");
      },
    });

  return (
    <FormScreen title="Edit craft" submitLabel="Save craft" {...submitProps}>
      <FleetItemFields form={form} isNew={false} />
      <Button
        variant="destructiveTonal"
        icon="trash-can-outline"
        label="Delete craft"
        isLoading={deleteMutation.isPending}
        onPress={deleteFleetItem}
      />
    </FormScreen>
  );
}
