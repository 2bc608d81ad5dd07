import { screen, waitFor, within } from "@testing-library/react-native";

import { pickPhoto, resizePhoto } from "@/lib/photos";
import { buildInvoicePreview } from "@/test/factories/documents";
import { buildSession } from "@/test/factories/session";
import { apiError, mockApi } from "@/test/mock-api";
import { renderScreen, type RenderOptions } from "@/test/render";

import { BusinessDetailsScreen } from "./business-details-screen";

jest.mock("@/lib/photos");

async function renderForm(options?: RenderOptions) {
  mockApi.GET("/business/sample-invoice", buildInvoicePreview());
  const updateBusiness = mockApi.PATCH("/business", buildSession().business);
  const view = await renderScreen(BusinessDetailsScreen, options);
  const preview = within(await screen.findByTestId("document-preview"));
  return {
    ...view,
    preview,
    updateBusiness,
    fillField: (label: string, text: string) => view.user.paste(screen.getByLabelText(label), text),
    pressButton: (name: string) => view.user.press(screen.getByRole("button", { name })),
  };
}

beforeEach(() => {
  jest.mocked(pickPhoto).mockResolvedValue("file:///picked.png");
  jest.mocked(resizePhoto).mockResolvedValue("file:///resized.png");
});

it("updates the preview while typing", async () => {
  const { preview, fillField } = await renderForm();

  await fillField("Tax ID", "99-1234567");
  await fillField("Invoice footer", "Zelle: pay@example.com");

  expect(preview.getByText("Tax ID 99-1234567")).toBeOnTheScreen();
  expect(preview.getByText("Zelle: pay@example.com")).toBeOnTheScreen();
});

it("saves only the changed fields, with the phone in E.164", async () => {
  const { fillField, pressButton, updateBusiness } = await renderForm();

  await fillField("Address", " 12 Marina Way ");
  await fillField("Phone", "305 555 0100");
  await pressButton("Save details");

  await screen.findByText("Business details saved");
  expect(updateBusiness.mock.calls[0]?.[0].body).toEqual({
    address: "12 Marina Way",
    phone: "+13055550100",
  });
});

it("shows an incomplete phone number at its field", async () => {
  const { fillField, pressButton, updateBusiness } = await renderForm();

  await fillField("Phone", "12345");
  await pressButton("Save details");

  expect(await screen.findByText(/Enter the full number/)).toBeOnTheScreen();
  expect(updateBusiness).not.toHaveBeenCalled();
});

it("uploads a chosen logo on save", async () => {
  mockApi.POST("/media", { key: "logo.png" });
  const { preview, pressButton, updateBusiness } = await renderForm();
  await pressButton("Add logo");
  await preview.findByLabelText("Business logo");

  await pressButton("Save details");

  await screen.findByText("Business details saved");
  expect(updateBusiness.mock.calls[0]?.[0].body).toEqual({ logoKey: "logo.png" });
});

it("keeps the form open when the logo is refused", async () => {
  mockApi.POST("/media", apiError(422, "invalid_image"));
  const { preview, pressButton, getCurrentRoute } = await renderForm();
  await pressButton("Add logo");
  await preview.findByLabelText("Business logo");

  await pressButton("Save details");

  expect(await screen.findByText(/That logo couldn’t be read/)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe("Subject");
});

it("removes the logo", async () => {
  const { pressButton, updateBusiness } = await renderForm({ business: { logoKey: "logo.png" } });

  await pressButton("Remove logo");
  await pressButton("Save details");

  await screen.findByText("Business details saved");
  expect(updateBusiness.mock.calls[0]?.[0].body).toEqual({ logoKey: null });
});

it("opens the sample PDF", async () => {
  const pdfUrl = "https://example.com/sample.pdf";
  mockApi.GET("/business/sample-invoice/link", { pdfUrl, fileName: "Sample-invoice.pdf" });
  const { pressButton, services } = await renderForm();

  await pressButton("Open sample PDF");

  await waitFor(() => expect(services.links.openInBrowser).toHaveBeenCalledWith(pdfUrl));
});

it("is read-only for staff", async () => {
  await renderForm({ role: "staff" });

  expect(screen.getByLabelText("Tax ID")).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Add logo" })).toBeNull();
  expect(screen.queryByRole("button", { name: "Save details" })).toBeNull();
});
