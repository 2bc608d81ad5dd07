import type {
  BookingDocuments,
  InvoicePreview,
  MessageSummary,
  Seller,
  Statement,
} from "@/lib/api/schema";

const SELLER: Seller = {
  name: "Harbor Watersports",
  address: "12 Marina Way",
  phone: "+13055550100",
  email: "hello@example.com",
  taxId: "12-3456789",
  country: "US",
  timeZone: "America/New_York",
  currency: "USD",
};

/** Two hours with a drop-off and 10% tax: 132.00, of which 50.00 is paid in cash. */
export function buildStatement(overrides: Partial<Statement> = {}): Statement {
  return {
    bookingNumber: 1048,
    issuedAt: "2027-06-12T14:00:00Z",
    customer: { name: "Elena Sousa", email: "elena@example.com", phone: "+13055550142" },
    charges: {
      items: [
        {
          title: "Spark 1",
          amount: "100.00",
          detail: null,
          fleetItemId: "fleet-item-1",
          startsAt: "2027-06-12T15:00:00Z",
          endsAt: "2027-06-12T17:00:00Z",
        },
        {
          title: "Drop-off",
          amount: "20.00",
          detail: "North Beach",
          fleetItemId: null,
          startsAt: null,
          endsAt: null,
        },
      ],
      subtotal: "100.00",
      deliveryFee: "20.00",
      taxPct: "10",
      tax: "12.00",
      total: "132.00",
    },
    ledgerEntries: [
      { label: "Cash", occurredAt: "2027-06-12T14:00:00Z", amount: "50.00", reference: null },
    ],
    footer: "",
    paidAmount: "50.00",
    balance: "82.00",
    ...overrides,
  };
}

export function buildInvoicePreview(overrides: Partial<InvoicePreview> = {}): InvoicePreview {
  return {
    seller: SELLER,
    statement: buildStatement(),
    invoiceNumber: "INV-000214",
    replacedNumber: null,
    hasOutdatedDetails: false,
    ...overrides,
  };
}

export function buildDocuments(overrides: Partial<BookingDocuments> = {}): BookingDocuments {
  return {
    invoice: buildInvoicePreview(),
    receipt: { seller: SELLER, statement: buildStatement() },
    earlierInvoices: [],
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<MessageSummary> = {}): MessageSummary {
  return {
    id: "message-1",
    channel: "email",
    kind: "invoice",
    recipient: "elena@example.com",
    status: "sent",
    attemptCount: 1,
    createdAt: "2027-06-12T14:00:00Z",
    sentAt: "2027-06-12T14:01:00Z",
    staffName: "Dana Reyes",
    ...overrides,
  };
}
