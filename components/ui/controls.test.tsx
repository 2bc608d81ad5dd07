import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test/fake-services";
import { renderWithProviders } from "@/test/render";

import { DateTimeField } from "./date-time-field";
import { SelectField } from "./select";
import { Stepper } from "./stepper";
import { SwitchRow } from "./switch";

test("clamps a step to the stepper's maximum", async () => {
  const onChange = jest.fn();
  const { user } = await renderWithProviders(
    <Stepper label="Minutes" value={58} max={60} step={5} onChange={onChange} />,
  );

  await user.press(screen.getByRole("button", { name: "Increase Minutes" }));

  expect(onChange).toHaveBeenCalledWith(60);
});

test("disables the decrease button at the stepper's minimum", async () => {
  await renderWithProviders(<Stepper label="Riders" value={1} min={1} onChange={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Decrease Riders" })).toBeDisabled();
});

test("toggles a switch row from its text", async () => {
  const onChange = jest.fn();
  const { user } = await renderWithProviders(
    <SwitchRow label="Delivery" value={false} onChange={onChange} />,
  );

  await user.press(screen.getByText("Delivery"));

  expect(onChange).toHaveBeenCalledWith(true);
});

test("filters a long select list regardless of case and diacritics", async () => {
  const cities = ["São Paulo", ...Array.from({ length: 80 }, (_, index) => `City ${index}`)];
  const options = cities.map((city) => ({ value: city, label: city }));
  const onChange = jest.fn();
  const { user } = await renderWithProviders(
    <SelectField label="City" options={options} value={null} onChange={onChange} />,
  );

  await user.press(screen.getByRole("button", { name: "City: Choose" }));
  await user.paste(screen.getByLabelText("Search"), " SAO ");
  await user.press(screen.getByRole("radio"));

  expect(onChange).toHaveBeenCalledWith("São Paulo");
  expect(screen.queryByLabelText("Search")).not.toBeOnTheScreen();
});

test("keeps the date when the picker is dismissed", async () => {
  const services = createFakeServices();
  services.dateTimePicker.pickDate.mockResolvedValue(null);
  const onChange = jest.fn();
  const { user } = await renderWithProviders(
    <DateTimeField label="Date" mode="date" value="2027-06-12" onChange={onChange} />,
    { services },
  );

  await user.press(screen.getByRole("button", { name: "Date: Sat, Jun 12, 2027" }));

  expect(services.dateTimePicker.pickDate).toHaveBeenCalledWith(
    expect.objectContaining({ value: "2027-06-12" }),
  );
  expect(onChange).not.toHaveBeenCalled();
});
