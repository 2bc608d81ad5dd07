import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { DeviceEventEmitter } from "react-native";

import { Button, Sheet, Text } from "@/components/ui";
import { renderWithProviders } from "@/test/render";

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Extend rental">
        <Text>30 minutes</Text>
      </Sheet>
    </>
  );
}

async function openSheet() {
  const view = await renderWithProviders(<SheetOpener />);
  await view.user.press(screen.getByRole("button", { name: "Open" }));
  return view;
}

test("hides the screen behind an open sheet from TalkBack", async () => {
  await openSheet();
  expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
});

test("closes the sheet, and not the screen, on the back button", async () => {
  const { getCurrentRoute } = await openSheet();
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  expect(screen.getByRole("button", { name: "Open" })).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("Subject");
});
