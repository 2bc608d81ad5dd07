import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { act, render, screen, userEvent } from "@testing-library/react-native";

import { dateTimePicker, IosPickerOverlay } from "@/lib/services/native/date-time-picker";

async function answerPicker(openPicker: () => Promise<string | null>, value: Date, button: string) {
  render(<IosPickerOverlay />);
  let result: Promise<string | null> | undefined;
  act(() => void (result = openPicker()));
  act(() => screen.UNSAFE_getByType(NativeDateTimePicker).props.onValueChange({}, value));
  await userEvent.press(screen.getByRole("button", { name: button }));
  return result;
}

const pickDate = () => dateTimePicker.pickDate({ title: "Date", value: "2027-06-12" });
const pickTime = () => dateTimePicker.pickTime({ title: "Start", value: "10:00" });

test("returns the calendar date that the picker shows", async () => {
  expect(await answerPicker(pickDate, new Date(2027, 6, 10, 23, 30), "Done")).toBe("2027-07-10");
});

test("returns the wall-clock time that the picker shows", async () => {
  expect(await answerPicker(pickTime, new Date("2027-06-12T09:05Z"), "Done")).toBe("09:05");
});

test("shows a time in UTC, so that the device's offset cannot shift it", async () => {
  render(<IosPickerOverlay />);
  act(() => void pickTime());
  const { value, timeZoneName } = screen.UNSAFE_getByType(NativeDateTimePicker).props;
  expect([value.getUTCHours(), timeZoneName]).toEqual([10, "UTC"]);
  await userEvent.press(screen.getByRole("button", { name: "Cancel" }));
});

test("returns null when cancelled", async () => {
  expect(await answerPicker(pickTime, new Date("2027-06-12T09:05Z"), "Cancel")).toBeNull();
});
