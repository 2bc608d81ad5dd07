import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { dateTimePicker } from "@/lib/services/native/date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

test("returns the time that the dialog shows", async () => {
  openDialog.mockImplementationOnce(({ value, onValueChange }) =>
    onValueChange?.(CHANGE_EVENT, new Date(value.getTime() + 90 * 60_000)),
  );
  expect(await dateTimePicker.pickTime({ title: "Start", value: "10:00" })).toBe("11:30");
});

test("returns null when the dialog is dismissed", async () => {
  openDialog.mockImplementationOnce(({ onDismiss }) => onDismiss?.());
  expect(await dateTimePicker.pickDate({ title: "Date", value: "2027-06-12" })).toBeNull();
});
