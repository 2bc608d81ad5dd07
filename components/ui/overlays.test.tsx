import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";

import { renderWithProviders } from "@/test/render";

import { ActionSheet } from "./action-sheet";
import { showToast } from "./toast";

function BookingMenu({ onEdit = () => {} }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title="Booking"
      actions={[{ label: "Edit", icon: "pencil", onPress: onEdit }]}
    />
  );
}

afterEach(() => jest.restoreAllMocks());

test("closes an action sheet and runs the chosen action", async () => {
  const onEdit = jest.fn();
  const { user } = await renderWithProviders(<BookingMenu onEdit={onEdit} />);

  await user.press(screen.getByRole("button", { name: "Edit" }));

  expect(onEdit).toHaveBeenCalled();
  expect(screen.queryByText("Booking")).not.toBeOnTheScreen();
});

test("closes a sheet instead of the screen on the Android back button", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const { getCurrentRoute } = await renderWithProviders(<BookingMenu />);
  const listeners = addListener.mock.calls.map(([, listener]) => listener as () => boolean);

  act(() => void listeners[0]?.());

  expect(screen.queryByText("Booking")).not.toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("Subject");
});

test("dismisses a toast when its action is pressed", async () => {
  const onPress = jest.fn();
  const { user } = await renderWithProviders(<></>);
  act(() => showToast({ message: "Booking saved", action: { label: "Undo", onPress } }));

  await user.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).toHaveBeenCalled();
  expect(screen.queryByText("Booking saved")).not.toBeOnTheScreen();
});
