import type { CustomerDetail } from "@/lib/api/schema";

/** A detail also serves where a summary is expected. */
export function buildCustomer(overrides: Partial<CustomerDetail> = {}): CustomerDetail {
  return {
    id: "customer-1",
    name: "Elena Sousa",
    phone: "+13055550142",
    email: "elena@example.com",
    notes: "",
    rentalCount: 0,
    balance: "0.00",
    paidAmount: "0.00",
    bookings: [],
    ...overrides,
  };
}
