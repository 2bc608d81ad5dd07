import { screen } from "@testing-library/react-native";

import { buildCustomer } from "@/test/factories/customer";
import { mockApi } from "@/test/mock-api";
import { renderScreen, setOnline } from "@/test/render";

import { CustomersScreen } from "./customers-screen";

beforeEach(() => {
  mockApi.GET("/customers", ({ query }) =>
    query.search ? [] : [buildCustomer({ rentalCount: 4 })],
  );
});

test("opens a customer from the list", async () => {
  const { user, getCurrentRoute } = await renderScreen(CustomersScreen);

  await user.press(
    await screen.findByRole("button", { name: "Elena Sousa, (305) 555-0142 · 4 rentals" }),
  );

  expect(getCurrentRoute()).toEqual({
    name: "CustomerDetail",
    params: { customerId: "customer-1" },
  });
});

test("says when a search matches no one", async () => {
  const { user } = await renderScreen(CustomersScreen);

  await user.paste(screen.getByLabelText("Search customers"), "Zed");

  expect(await screen.findByText("No one matches")).toBeOnTheScreen();
});

test("does not present earlier results as matches while offline", async () => {
  const { user } = await renderScreen(CustomersScreen);
  await screen.findByText("Elena Sousa");
  setOnline(false);

  await user.paste(screen.getByLabelText("Search customers"), "Zed");

  expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
});
