import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Banner, StepperRow, TextField } from "@/components/ui";
import { renderWithProviders } from "@/test/render";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test("announces a field's error with its label", async () => {
  await renderWithProviders(<TextField label="Amount" value="" error="Enter an amount." />);
  expect(announce.mock.calls).toEqual([["Amount: Enter an amount."]]);
});

test("announces an error banner, and no other", async () => {
  await renderWithProviders(
    <>
      <Banner message="Held until 11:00 AM." />
      <Banner tone="error" message="Already booked." />
    </>,
  );
  expect(announce.mock.calls).toEqual([["Already booked."]]);
});

test("announces a stepper's new value", async () => {
  const { user } = await renderWithProviders(
    <StepperRow label="Riders" value={2} onChange={() => {}} />,
  );
  await user.press(screen.getByRole("button", { name: "Increase Riders" }));
  expect(announce.mock.calls).toEqual([["3"]]);
});
