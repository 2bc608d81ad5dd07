import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  buildBalances,
  buildLedgerSummary,
  buildLedgerTotals,
  buildReport,
} from "@/test/factories/report";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { BalancesScreen } from "./balances-screen";
import { ReportsScreen } from "./reports-screen";

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

function mockReport() {
  const getReport = mockApi.GET("/reports/summary", buildReport());
  return () => getReport.mock.calls.at(-1)?.[0].query;
}

beforeEach(() => {
  mockReport();
  mockApi.GET("/reports/balances", buildBalances());
});

it("shows the totals and each breakdown", async () => {
  await renderScreen(ReportsScreen);
  await screen.findByText("Elena Sousa");

  expect(await screen.findByLabelText("Payments received: $200.00. 2 payments")).toBeOnTheScreen();
  for (const label of [
    "Cash: $150.00, 1 payment, 75%",
    "Paid online: $200.00, 2 payments, 100%",
    "Walk-up: 2, $220.00 billed, 100%",
    "Spark 1: $200.00, 2 rentals, 40% in use",
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it("replaces the chart when there are no payments", async () => {
  const payments = buildLedgerSummary({ totals: buildLedgerTotals("0.00", 0) });
  mockApi.GET("/reports/summary", { ...buildReport(), payments });
  await renderScreen(ReportsScreen);

  await screen.findByText("Elena Sousa");
  expect(screen.getByText("No payments")).toBeOnTheScreen();
  expect(screen.queryByRole("adjustable")).toBeNull();
});

it("requests the previous calendar month", async () => {
  const getLastQuery = mockReport();
  const { user } = await renderScreen(ReportsScreen);

  await user.press(screen.getByRole("radio", { name: "Month" }));
  await user.press(await findButton("Previous month"));

  await waitFor(() =>
    expect(getLastQuery()).toEqual({ startDate: "2027-05-01", endDate: "2027-05-31" }),
  );
});

it("refuses a custom range that ends before it starts", async () => {
  const { user, services } = await renderScreen(ReportsScreen);
  jest.mocked(services.dateTimePicker.pickDate).mockResolvedValue("2027-06-01");

  await user.press(screen.getByRole("radio", { name: "Custom" }));
  await user.press(await findButton(/Last day/));

  expect(await screen.findByText("The last day can’t be before the first.")).toBeOnTheScreen();
  expect(await findButton("Show report")).toBeDisabled();
});

it("lets a screen reader step through the chart", async () => {
  await renderScreen(ReportsScreen);
  await screen.findByText("Elena Sousa");

  fireEvent(await screen.findByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(screen.getByLabelText("Received Mon, Jun 7: $150.00. 1 payment")).toBeOnTheScreen();
});

it("opens the booking of an outstanding balance", async () => {
  const { user, getCurrentRoute } = await renderScreen(ReportsScreen);

  await user.press(await findButton(/Elena Sousa/));

  expect(getCurrentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "booking-1" } });
});

it("shares an authenticated export of the selected period", async () => {
  const { user, services } = await renderScreen(ReportsScreen);

  await user.press(await findButton("Export"));
  await user.press(await findButton(/Payments and refunds/));

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    url: expect.stringContaining("/exports/payments?startDate=2027-06-07&endDate=2027-06-13"),
    fileName: "payments-2027-06-07-to-2027-06-13.csv",
    mimeType: "text/csv",
    headers: { Authorization: "Bearer test-token" },
  });
});

it("reports a failed export", async () => {
  const { user, services } = await renderScreen(ReportsScreen);
  jest.mocked(services.sharing.shareFile).mockRejectedValue(new Error("download failed"));

  await user.press(await findButton("Export"));
  await user.press(await findButton(/^Customers/));

  expect(await screen.findByText(/Couldn’t get the file/)).toBeOnTheScreen();
});

it("offers a retry when the report fails to load", async () => {
  mockApi.GET("/reports/summary", apiError(500, "internal_error"));
  await renderScreen(ReportsScreen);

  expect(await findButton("Retry")).toBeOnTheScreen();
});

it("requests no report for staff", async () => {
  const getLastQuery = mockReport();
  await renderScreen(ReportsScreen, { role: "staff" });

  expect(screen.getByText("Reports are for owners")).toBeOnTheScreen();
  expect(getLastQuery()).toBeUndefined();
});

it("says when the balance list is cut short", async () => {
  mockApi.GET("/reports/balances", buildBalances({ bookingCount: 3 }));
  await renderScreen(BalancesScreen);

  expect(await screen.findByText("3 bookings · latest 1 shown")).toBeOnTheScreen();
});
