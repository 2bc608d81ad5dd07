import { act, screen } from "@testing-library/react-native";

import { renderWithProviders } from "@/test/render";

import { Button } from "./button";

test("ignores a second press until the promise from onPress settles", async () => {
  let resolveSave = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolve) => (resolveSave = resolve)));
  const { user } = await renderWithProviders(<Button label="Save" onPress={onPress} />);
  const button = screen.getByRole("button", { name: "Save" });

  await user.press(button);
  await user.press(button);
  expect(onPress).toHaveBeenCalledTimes(1);

  await act(async () => resolveSave());
  await user.press(button);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("reports itself busy and ignores presses while loading", async () => {
  const onPress = jest.fn();
  const { user } = await renderWithProviders(<Button label="Save" isLoading onPress={onPress} />);

  await user.press(screen.getByRole("button", { name: "Save", busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
