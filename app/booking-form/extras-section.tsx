import { useNavigation } from "@react-navigation/native";
import { useController, useFormContext } from "react-hook-form";
import { StyleSheet } from "react-native";

import {
  Banner,
  Column,
  FormTextField,
  ListGroup,
  SegmentedControl,
  SelectField,
  StepperRow,
  SwitchRow,
  TextField,
} from "@/components/ui";
import { useDeliveryZonesQuery } from "@/hooks/use-delivery-zones";
import { useFormatters } from "@/hooks/use-formatters";
import type { DeliveryResponse } from "@/lib/api/schema";
import { DELIVERY_KIND_LABELS } from "@/lib/booking-text";
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from "@/lib/form-schemas";

import { useFormValue, type BookingFormValues } from "./form-values";
import { getRiderCount } from "./requests";
import { useDeliveryZone } from "./use-delivery-zone";

const MAX_POSTCODE_LENGTH = 20;

const KIND_OPTIONS = (["dropoff", "pickup"] as const).map((value) => ({
  value,
  label: DELIVERY_KIND_LABELS[value],
}));
const KIND_HINTS = {
  dropoff: "You bring the craft here.",
  pickup: "You collect the craft from here.",
};

interface ExtrasSectionProps {
  maxRiderCount: number;
  storedDelivery: DeliveryResponse | null | undefined;
}

/** Riders, delivery and the note for the dock. */
export function ExtrasSection({ maxRiderCount, storedDelivery }: ExtrasSectionProps) {
  const { control } = useFormContext<BookingFormValues>();
  const [lines] = useFormValue("lines");
  const [riderCount, setRiderCount] = useFormValue("riderCount");
  const [hasDelivery, setHasDelivery] = useFormValue("hasDelivery");
  return (
    <>
      <ListGroup>
        <StepperRow
          icon="account-multiple-outline"
          label="Riders"
          subtitle={maxRiderCount > 0 ? `Room for ${maxRiderCount}` : undefined}
          value={getRiderCount(riderCount, lines.length, maxRiderCount)}
          min={1}
          max={maxRiderCount}
          onChange={setRiderCount}
        />
        <SwitchRow
          icon="truck-outline"
          label="Delivery"
          value={hasDelivery}
          onChange={setHasDelivery}
        />
        {hasDelivery && <DeliveryFields storedDelivery={storedDelivery} />}
      </ListGroup>
      <FormTextField
        control={control}
        name="notes"
        label="Note for the dock"
        placeholder="Optional"
        multiline
        maxLength={MAX_LONG_TEXT_LENGTH}
      />
    </>
  );
}

function DeliveryFields({ storedDelivery }: Pick<ExtrasSectionProps, "storedDelivery">) {
  const navigation = useNavigation();
  const { control, clearErrors, setFocus } = useFormContext<BookingFormValues>();
  const { formatMoney } = useFormatters();
  const zones = useDeliveryZonesQuery().data;
  const [kind, setKind] = useFormValue("deliveryKind");
  const {
    field: { ref: postcodeRef, value: postcode, onChange: setPostcode },
    fieldState: postcodeState,
  } = useController({ control, name: "postcode" });
  const [, setZoneId, zoneError] = useFormValue("zoneId");
  const { zoneId, isOutsideArea } = useDeliveryZone(control);

  // A booking keeps its stored fee, even if that zone has been repriced or deleted.
  const zonesById = new Map(zones?.map(({ id, name, fee }) => [id, { name, fee }]));
  if (storedDelivery)
    zonesById.set(storedDelivery.zoneId, {
      name: storedDelivery.zoneName,
      fee: storedDelivery.fee,
    });
  const options = [...zonesById].map(([id, { name, fee }]) => ({
    value: id,
    label: `${name} · ${formatMoney(fee)}`,
  }));

  function changePostcode(text: string) {
    setPostcode(text);
    // Where zones are chosen only by name, a postcode has nothing to select.
    if (zones?.some((zone) => zone.postcodes.length > 0)) setZoneId(null);
  }

  function selectZone(id: string) {
    setZoneId(id);
    clearErrors("postcode");
  }

  return (
    <Column gap="md" style={styles.deliveryFields}>
      {zones && options.length === 0 && (
        <Banner
          tone="warning"
          message="Delivery needs a zone, and there are none yet."
          action={{ label: "Open delivery zones", onPress: () => navigation.navigate("Zones") }}
        />
      )}
      <SegmentedControl
        label="Delivery type"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        hint={KIND_HINTS[kind]}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("postcode")}
      />
      <TextField
        ref={postcodeRef}
        label="Postcode"
        value={postcode}
        onChangeText={changePostcode}
        error={isOutsideArea ? "Outside delivery area" : postcodeState.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_POSTCODE_LENGTH}
        returnKeyType="done"
      />
      <SelectField
        label="Zone"
        placeholder={isOutsideArea ? "Choose one to deliver anyway" : "From the postcode"}
        options={options}
        value={zoneId}
        onChange={selectZone}
        error={postcode.trim() ? undefined : zoneError}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ deliveryFields: { padding: 14 } });
