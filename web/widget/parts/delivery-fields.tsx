import { Card } from "../../shared/card";
import { ChipGroup } from "../../shared/chip-group";
import { SelectField, TextField } from "../../shared/field";
import { formatMoney } from "../../shared/format";
import { truckIcon } from "../../shared/icons";
import { Switch } from "../../shared/toggles";
import type { Quote, WidgetConfig } from "../api";
import type { DeliveryDraft } from "../draft";

export type DeliveryErrors = { address?: string; area?: string };

type DeliveryFieldsProps = {
  config: WidgetConfig;
  value: DeliveryDraft;
  errors: DeliveryErrors;
  /** The quote for the current zone, once the server has matched one. */
  quote: Quote | undefined;
  onChange: (value: DeliveryDraft) => void;
  onPostcodeBlur: () => void;
};

const KIND_OPTIONS: { value: DeliveryDraft["kind"]; label: string }[] = [
  { value: "dropoff", label: "Drop-off" },
  { value: "pickup", label: "Pickup" },
];

const KIND_HINTS = {
  dropoff: "We bring the craft to this address.",
  pickup: "We collect the craft from this address.",
};

export function DeliveryFields({
  config,
  value,
  errors,
  quote,
  onChange,
  onPostcodeBlur,
}: DeliveryFieldsProps) {
  const { deliveryZones, currency } = config;
  const namedZones = deliveryZones.filter((zone) => !zone.hasPostcodes);
  const hasPostcodeZones = namedZones.length < deliveryZones.length;
  const usesPostcode = hasPostcodeZones && !value.zoneId;
  const updateDelivery = (changes: Partial<DeliveryDraft>) => onChange({ ...value, ...changes });
  const describeZone = (name: string, fee: string) => `${name} · ${formatMoney(fee, currency)}`;

  return (
    <Card isCompact>
      <Switch
        label="Add delivery"
        icon={truckIcon}
        isChecked={value.isEnabled}
        onChange={(isEnabled) => updateDelivery({ isEnabled })}
      />
      {value.isEnabled && (
        <div className="stack delivery-fields">
          <ChipGroup
            label="Kind of delivery"
            options={KIND_OPTIONS}
            value={value.kind}
            onChange={(kind) => updateDelivery({ kind })}
          />
          <TextField
            label="Address"
            autoComplete="street-address"
            maxLength={200}
            hint={KIND_HINTS[value.kind]}
            value={value.address}
            error={errors.address}
            onChange={(address) => updateDelivery({ address })}
          />
          {namedZones.length > 0 && (
            <SelectField
              label="Area"
              value={value.zoneId}
              error={usesPostcode ? undefined : errors.area}
              onChange={(zoneId) => updateDelivery({ zoneId })}
              options={[
                { value: "", label: hasPostcodeZones ? "Find by postcode" : "Choose an area" },
                ...namedZones.map((zone) => ({
                  value: zone.id,
                  label: describeZone(zone.name, zone.fee),
                })),
              ]}
            />
          )}
          {usesPostcode && (
            <TextField
              label="Postcode"
              autoComplete="postal-code"
              autoCapitalize="characters"
              maxLength={16}
              hint={
                quote?.deliveryZoneName
                  ? describeZone(quote.deliveryZoneName, quote.deliveryFee)
                  : "The postcode sets the delivery fee."
              }
              value={value.postcode}
              error={errors.area}
              onChange={(postcode) => updateDelivery({ postcode })}
              onBlur={onPostcodeBlur}
            />
          )}
        </div>
      )}
    </Card>
  );
}
