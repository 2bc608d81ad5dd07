import { screen, waitFor, within } from "@testing-library/react-native";

import type { BookingDocuments } from "@/lib/api/schema";
import { buildBooking } from "@/test/factories/booking";
import {
  buildDocuments,
  buildInvoicePreview,
  buildMessage,
  buildStatement,
} from "@/test/factories/documents";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { BookingDocumentsScreen } from "./booking-documents-screen";

const INVOICE_LINK = {
  id: "invoice-1",
  invoiceNumber: "INV-000214",
  pdfUrl: "https://example.com/invoice.pdf",
  fileName: "INV-000214.pdf",
};

function renderDocuments(documents: Partial<BookingDocuments> = {}, kind?: string) {
  mockApi.GET("/bookings/{id}/documents", buildDocuments(documents));
  return renderScreen(BookingDocumentsScreen, { params: { bookingId: "booking-1", kind } });
}

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

beforeEach(() => {
  mockApi.GET("/bookings/{id}", buildBooking());
});

it("previews the invoice with its charges, payments and balance", async () => {
  await renderDocuments();

  const preview = within(await screen.findByTestId("document-preview"));
  for (const text of ["INV-000214", "Jun 12, 11:00 AM – 1:00 PM", "$132.00", "−$50.00", "$82.00"])
    expect(preview.getByText(text)).toBeOnTheScreen();
  expect(screen.getByText("Part paid")).toBeOnTheScreen();
});

it("labels an overpayment as credit", async () => {
  const statement = buildStatement({ paidAmount: "140.00", balance: "-8.00" });
  await renderDocuments({ invoice: buildInvoicePreview({ statement }) });

  expect(await screen.findByText("Credit")).toBeOnTheScreen();
  expect(screen.getByText("$8.00")).toBeOnTheScreen();
});

it("issues the invoice only when it is opened", async () => {
  const issueInvoice = mockApi.POST("/bookings/{id}/invoices", INVOICE_LINK);
  const { user, services } = await renderDocuments({
    invoice: buildInvoicePreview({ invoiceNumber: null }),
  });
  await screen.findByText("Not issued");
  expect(issueInvoice).not.toHaveBeenCalled();
  mockApi.GET("/bookings/{id}/documents", buildDocuments());

  await user.press(await findButton("Open PDF"));

  expect(await screen.findAllByText("INV-000214")).toHaveLength(2);
  expect(services.links.openInBrowser).toHaveBeenCalledWith(INVOICE_LINK.pdfUrl);
});

it("shares the invoice under its file name", async () => {
  mockApi.POST("/bookings/{id}/invoices", INVOICE_LINK);
  const { user, services } = await renderDocuments();

  await user.press(await findButton("Share PDF"));

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      url: INVOICE_LINK.pdfUrl,
      fileName: "INV-000214.pdf",
      mimeType: "application/pdf",
    }),
  );
});

it("prints the receipt", async () => {
  const link = { pdfUrl: "https://example.com/receipt.pdf", fileName: "Receipt-1048.pdf" };
  mockApi.GET("/bookings/{id}/receipt/link", link);
  const { user, services } = await renderDocuments();

  await user.press(screen.getByRole("radio", { name: "Receipt" }));
  await user.press(await findButton("Print PDF"));

  await waitFor(() =>
    expect(services.printing.printPdf).toHaveBeenCalledWith({
      url: link.pdfUrl,
      fileName: link.fileName,
    }),
  );
});

it("reports a PDF that could not be requested", async () => {
  mockApi.POST("/bookings/{id}/invoices", networkFailure());
  const { user } = await renderDocuments();

  await user.press(await findButton("Open PDF"));

  expect(await screen.findByText(/Can’t reach Slipway/)).toBeOnTheScreen();
});

it("opens the email form for the selected document", async () => {
  const { user, getCurrentRoute } = await renderDocuments({}, "receipt");

  await user.press(await findButton("Email receipt"));

  expect(getCurrentRoute()).toEqual({
    name: "SendEmail",
    params: { bookingId: "booking-1", kind: "receipt" },
  });
});

it("shows the state of the latest email of the document", async () => {
  const messages = [buildMessage(), buildMessage({ id: "message-2", status: "pending" })];
  mockApi.GET("/bookings/{id}", buildBooking({ messages }));
  await renderDocuments();

  expect(await screen.findByText("Email pending")).toBeOnTheScreen();
});

it("offers to record a payment when there is no receipt", async () => {
  const { user, getCurrentRoute } = await renderDocuments({ receipt: null }, "receipt");

  await user.press(await findButton("Record payment"));

  expect(getCurrentRoute().name).toBe("RecordPayment");
  expect(screen.queryByRole("button", { name: "Email receipt" })).toBeNull();
});

it("reissues an invoice with outdated details after confirmation", async () => {
  const issueInvoice = mockApi.POST("/bookings/{id}/invoices", INVOICE_LINK);
  const { user, services } = await renderDocuments({
    invoice: buildInvoicePreview({ hasOutdatedDetails: true }),
  });

  await user.press(await findButton("Reissue with new details"));

  await screen.findByText("New invoice issued");
  expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(issueInvoice.mock.calls[0]?.[0].body).toEqual({ refreshDetails: true });
});

it("opens an earlier invoice", async () => {
  mockApi.GET("/invoices/{id}/link", INVOICE_LINK);
  const { user, services } = await renderDocuments({
    earlierInvoices: [
      { id: "old", invoiceNumber: "INV-000200", issuedAt: "2027-06-10T14:00:00Z", total: "55.00" },
    ],
  });

  await user.press(await findButton(/INV-000200/));

  await waitFor(() => expect(services.links.openInBrowser).toHaveBeenCalled());
});

it("retries after a failed load", async () => {
  mockApi.GET("/bookings/{id}/documents", apiError(500, "internal_error"));
  const { user } = await renderScreen(BookingDocumentsScreen, { params: { bookingId: "b" } });
  const retryButton = await findButton(/Retry|Try again/);
  mockApi.GET("/bookings/{id}/documents", buildDocuments());

  await user.press(retryButton);

  expect(await screen.findByText("$82.00 due")).toBeOnTheScreen();
});
