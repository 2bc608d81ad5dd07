import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useState, type ReactNode } from "react";
import {
  Button,
  Keyboard,
  Modal,
  Platform,
  PlatformColor,
  Pressable,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import type { DateTimePicker, TimePickerOptions } from "../types";

interface PickerProps {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval?: TimePickerOptions["minuteInterval"];
  timeZoneName?: string;
}

interface IosPickerRequest {
  title: string;
  pickerProps: PickerProps;
  resolve: (value: Date | null) => void;
}

const useIosPickerRequest = create<IosPickerRequest | null>(() => null);

function parseLocalDate(isoDateTime: string): Date {
  return DateTime.fromISO(isoDateTime).toJSDate();
}

function openPicker(title: string, pickerProps: PickerProps): Promise<Date | null> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        ...pickerProps,
        onValueChange: (_event, value) => resolve(value),
        onDismiss: () => resolve(null),
      });
    } else {
      useIosPickerRequest.setState({ title, pickerProps, resolve }, true);
    }
  });
}

export const dateTimePicker: DateTimePicker = {
  // The date picker runs in the device's zone. Noon keeps the date through any error in the offset.
  async pickDate({ title, value, minDate, maxDate }) {
    const date = await openPicker(title, {
      mode: "date",
      value: parseLocalDate(`${value}T12:00`),
      minimumDate: minDate ? parseLocalDate(`${minDate}T00:00`) : undefined,
      maximumDate: maxDate ? parseLocalDate(`${maxDate}T23:59`) : undefined,
    });
    return date && DateTime.fromJSDate(date).toISODate();
  },
  // The time picker runs in UTC, where every wall-clock time exists and where Hermes, which applies
  // the device's current standard offset to any date, agrees with the system.
  async pickTime({ title, value, minuteInterval }) {
    const date = await openPicker(title, {
      mode: "time",
      value: DateTime.fromISO(value, { zone: "utc" }).toJSDate(),
      timeZoneName: "UTC",
      minuteInterval,
    });
    return date && DateTime.fromJSDate(date, { zone: "utc" }).toFormat("HH:mm");
  },
};

function IosPickerPanel({ title, pickerProps, resolve }: IosPickerRequest): ReactNode {
  const [value, setValue] = useState(pickerProps.value);
  const { bottom } = useSafeAreaInsets();

  function closePanel(result: Date | null): void {
    useIosPickerRequest.setState(null, true);
    resolve(result);
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={() => closePanel(null)}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Close"
        style={[styles.backdrop, { backgroundColor: PlatformColor("darkText") }]}
        onPress={() => closePanel(null)}
      />
      <View
        style={[
          styles.panel,
          { paddingBottom: bottom, backgroundColor: PlatformColor("tertiarySystemBackground") },
        ]}
      >
        <View style={styles.toolbar}>
          <Button title="Cancel" onPress={() => closePanel(null)} />
          <Text style={[styles.title, { color: PlatformColor("label") }]}>{title}</Text>
          <Button title="Done" onPress={() => closePanel(value)} />
        </View>
        <NativeDateTimePicker
          {...pickerProps}
          value={value}
          display={pickerProps.mode === "date" ? "inline" : "spinner"}
          onValueChange={(_event, nextValue) => setValue(nextValue)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

/** iOS has no picker dialog, so the native picker is shown in a panel. */
export function IosPickerOverlay(): ReactNode {
  const request = useIosPickerRequest();
  return request && <IosPickerPanel {...request} />;
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.4 },
  panel: { marginTop: "auto", borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  toolbar: { flexDirection: "row", alignItems: "center", padding: 12 },
  title: { flex: 1, textAlign: "center", fontSize: 17, fontWeight: "600" },
  picker: { alignSelf: "center" },
});
