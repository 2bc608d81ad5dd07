import { screen } from "@testing-library/react-native";

import type { BookingDetail } from "@/lib/api/schema";
import { buildBooking } from "@/test/factories/booking";
import { buildPayment } from "@/test/factories/payment";
import { renderScreen, type RenderOptions } from "@/test/render";

import { BookingLedger } from "./booking-ledger";

function renderLedger(overrides: Partial<BookingDetail>, options?: RenderOptions) {
  return renderScreen(() => <BookingLedger booking={buildBooking(overrides)} />, options);
}

test("shows who took a payment and when", async () => {
  await renderLedger({ payments: [buildPayment()] });
  expect(screen.getByText("Maya Torres · Jun 12, 10:00 AM")).toBeVisible();
});

test("shows an overpayment as Credit", async () => {
  await renderLedger({ balance: "-5.00" });
  expect(screen.getByText("Credit")).toBeVisible();
  expect(screen.getByText("$5.00")).toBeVisible();
});

test("shows only the fee of a no-show", async () => {
  await renderLedger({ status: "no_show", tax: "2.00", total: "22.00" });
  expect(screen.getByText("No-show fee · incl. $2.00 tax")).toBeVisible();
});

test("lets staff void their own payment but not refund it", async () => {
  const { user } = await renderLedger({ payments: [buildPayment()] }, { role: "staff" });
  await user.press(screen.getByRole("button", { name: /^Paid · Cash/ }));
  expect(screen.getByRole("button", { name: /^Void/ })).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Refund/ })).toBeNull();
});

test("offers staff nothing on yesterday's payment", async () => {
  const payments = [buildPayment({ receivedAt: "2027-06-11T14:00:00Z" })];
  await renderLedger({ payments }, { role: "staff" });
  expect(screen.queryByRole("button", { name: /^Paid · Cash/ })).toBeNull();
});

test("offers a discount only to an owner", async () => {
  await renderLedger({}, { role: "staff" });
  expect(screen.queryByRole("button", { name: "Discount" })).toBeNull();
});
