import { screen } from "@testing-library/react-native";

import { buildCustomer } from "@/test/factories/customer";
import { mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { CustomerFormScreen } from "./customer-form-screen";

const params = { customerId: "customer-1" };

beforeEach(() => {
  mockApi.GET("/customers/{id}", buildCustomer());
});

test("sends only the changed fields, with a cleared email as null", async () => {
  const update = mockApi.PATCH("/customers/{id}", buildCustomer());
  const { user } = await renderScreen(CustomerFormScreen, { params });

  await user.clear(await screen.findByLabelText("Email (optional)"));
  await user.paste(screen.getByLabelText("Notes"), "Left-handed");
  await user.press(screen.getByRole("button", { name: "Save customer" }));

  await screen.findByText("Customer saved");
  expect(update.mock.lastCall?.[0].body).toEqual({ email: null, notes: "Left-handed" });
});

test("rejects an incomplete phone number at its field", async () => {
  const { user } = await renderScreen(CustomerFormScreen);

  await user.paste(screen.getByLabelText("Phone"), "12345");
  await user.press(screen.getByRole("button", { name: "Save customer" }));

  expect(await screen.findByText("Enter the full number, with its area code.")).toBeOnTheScreen();
});

test("offers the customer who already has a typed phone number", async () => {
  mockApi.GET("/customers", [buildCustomer()]);
  const { user } = await renderScreen(CustomerFormScreen);

  await user.paste(screen.getByLabelText("Phone"), "305 555 0142");

  expect(await screen.findByRole("button", { name: "Open Elena Sousa" })).toBeOnTheScreen();
});

test("hides deletion from staff", async () => {
  await renderScreen(CustomerFormScreen, { params, role: "staff" });
  await screen.findByLabelText("Notes");

  expect(screen.queryByRole("button", { name: "Delete customer" })).not.toBeOnTheScreen();
});
