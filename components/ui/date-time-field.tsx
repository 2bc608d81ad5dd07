import { DateTime } from "luxon";

import { useServices, type TimePickerOptions } from "@/lib/services";

import { PickerField, type PickerFieldProps } from "./field";

const MODES = {
  date: {
    valueFormat: "yyyy-MM-dd",
    textFormat: "ccc, LLL d, yyyy",
    icon: "calendar-blank-outline",
  },
  time: { valueFormat: "HH:mm", textFormat: "h:mm a", icon: "clock-outline" },
} as const;

interface DateTimeFieldProps
  extends Omit<PickerFieldProps, "text" | "onPress">, Pick<TimePickerOptions, "minuteInterval"> {
  mode: keyof typeof MODES;
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string | null;
  /** Where the picker opens while `value` is null. Defaults to the device's clock. */
  initialValue?: string;
  minDate?: string;
  maxDate?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  initialValue,
  minDate,
  maxDate,
  minuteInterval,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { dateTimePicker } = useServices();
  const { valueFormat, textFormat, icon } = MODES[mode];
  const text =
    value && DateTime.fromISO(value, { zone: "utc", locale: "en-US" }).toFormat(textFormat);

  async function openPicker() {
    const options = {
      title: fieldProps.label,
      value: value || initialValue || DateTime.now().toFormat(valueFormat),
    };
    const pickedValue = await (mode === "date"
      ? dateTimePicker.pickDate({ ...options, minDate, maxDate })
      : dateTimePicker.pickTime({ ...options, minuteInterval }));
    if (pickedValue !== null) onChange(pickedValue);
  }

  return <PickerField text={text} icon={icon} onPress={() => void openPicker()} {...fieldProps} />;
}
