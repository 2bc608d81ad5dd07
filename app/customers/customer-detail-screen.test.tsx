import { screen } from "@testing-library/react-native";

import { buildBooking } from "@/test/factories/booking";
import { buildCustomer } from "@/test/factories/customer";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { CustomerDetailScreen } from "./customer-detail-screen";

const params = { customerId: "customer-1" };

test("shows the notes, history and balance", async () => {
  mockApi.GET(
    "/customers/{id}",
    buildCustomer({ notes: "Prefers the tandem", balance: "82.50", bookings: [buildBooking()] }),
  );
  await renderScreen(CustomerDetailScreen, { params });

  expect(await screen.findByText("Prefers the tandem")).toBeOnTheScreen();
  expect(screen.getByLabelText("Balance: $82.50")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /#1048/ })).toBeOnTheScreen();
});

test("labels a negative balance as credit", async () => {
  mockApi.GET("/customers/{id}", buildCustomer({ balance: "-20.00" }));
  await renderScreen(CustomerDetailScreen, { params });

  expect(await screen.findByLabelText("Credit: $20")).toBeOnTheScreen();
});

test("dials the customer's number", async () => {
  mockApi.GET("/customers/{id}", buildCustomer());
  const { user, services } = await renderScreen(CustomerDetailScreen, { params });

  await user.press(await screen.findByRole("button", { name: "Call" }));

  expect(services.links.openExternally).toHaveBeenCalledWith("tel:+13055550142");
});

test("explains that a missing customer was deleted", async () => {
  mockApi.GET("/customers/{id}", apiError(404, "not_found"));
  await renderScreen(CustomerDetailScreen, { params });

  expect(await screen.findByText("This customer was deleted")).toBeOnTheScreen();
});
