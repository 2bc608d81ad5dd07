import { screen } from "@testing-library/react-native";

import { buildBooking } from "@/test/factories/booking";
import { buildPayment } from "@/test/factories/payment";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { AdjustmentScreen } from "./adjustment-screen";
import { RefundScreen } from "./refund-screen";
import { VoidPaymentScreen } from "./void-payment-screen";

const booking = buildBooking({ payments: [buildPayment()], balance: "60.00" });
const params = { bookingId: booking.id, paymentId: "payment-1" };

beforeEach(() => {
  mockApi.GET("/bookings/{id}", booking);
});

describe("RefundScreen", () => {
  test("refunds the whole payment after a confirmation", async () => {
    mockApi.POST("/payments/{id}/refunds", { refundId: "refund-1", status: "succeeded", booking });
    const { user, services } = await renderScreen(RefundScreen, { params });
    await user.press(await screen.findByRole("button", { name: "Refund $50.00" }));
    expect(await screen.findByText("$50.00 refunded")).toBeOnTheScreen();
    expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
  });

  test("defaults to the credit when that is smaller", async () => {
    mockApi.GET("/bookings/{id}", { ...booking, balance: "-20.00" });
    await renderScreen(RefundScreen, { params });
    expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("20.00");
  });

  test("reports a refund that the bank refuses", async () => {
    mockApi.POST("/payments/{id}/refunds", { refundId: "refund-1", status: "failed", booking });
    const { user } = await renderScreen(RefundScreen, { params });
    await user.press(await screen.findByRole("button", { name: "Refund $50.00" }));
    expect(await screen.findByText(/The bank refused this refund/)).toBeVisible();
  });
});

describe("VoidPaymentScreen", () => {
  test("needs a reason", async () => {
    const { user } = await renderScreen(VoidPaymentScreen, { params });
    await user.press(await screen.findByRole("button", { name: "Void payment" }));
    expect(await screen.findByText("Enter a reason.")).toBeVisible();
  });

  test("sends the reason", async () => {
    const voidPayment = mockApi.POST("/payments/{id}/void", booking);
    const { user } = await renderScreen(VoidPaymentScreen, { params });
    await user.paste(await screen.findByLabelText("Reason"), " Typo ");
    await user.press(screen.getByRole("button", { name: "Void payment" }));
    await screen.findByText("Payment voided");
    expect(voidPayment.mock.calls[0]?.[0].body).toEqual({ reason: "Typo" });
  });
});

describe("AdjustmentScreen", () => {
  async function fillAdjustment(kind: string) {
    const { user } = await renderScreen(AdjustmentScreen, { params: { ...params, kind } });
    await user.paste(await screen.findByLabelText("Amount"), "150");
    await user.paste(screen.getByLabelText("Reason"), "Agreed at the dock");
    return user;
  }

  test("adds a charge of the chosen kind", async () => {
    const addAdjustment = mockApi.POST("/bookings/{id}/adjustments", booking);
    const user = await fillAdjustment("fuel");
    await user.press(screen.getByRole("button", { name: "Damage" }));
    await user.press(screen.getByRole("button", { name: "Add to booking" }));
    await screen.findByText(/Charge added/);
    expect(addAdjustment.mock.calls[0]?.[0].body).toMatchObject({
      kind: "damage",
      amount: "150.00",
    });
  });

  test("names the largest possible discount", async () => {
    mockApi.POST("/bookings/{id}/adjustments", apiError(422, "subtotal_negative"));
    const user = await fillAdjustment("discount");
    await user.press(screen.getByRole("button", { name: "Apply discount" }));
    expect(await screen.findByText("A discount can be at most $100.00.")).toBeVisible();
  });
});
