import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { PdfLink } from "@/lib/api/schema";

export type DocumentKind = "invoice" | "receipt";

/** `id` is the booking's ID for a `DocumentKind`, and otherwise the invoice's or the waiver's. */
export type PdfSource =
  { kind: DocumentKind | "earlierInvoice" | "waiver"; id: string } | { kind: "sample" };

const DOCUMENTS_KEY = ["bookings", "documents"] as const;

export function useBookingDocumentsQuery(id: string) {
  return useQuery({
    queryKey: [...DOCUMENTS_KEY, id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/bookings/{id}/documents", { params: { path: { id } }, signal })),
    staleTime: 0,
  });
}

export function useSampleInvoiceQuery() {
  return useQuery({
    queryKey: ["sample-invoice"],
    queryFn: ({ signal }) => unwrapResponse(api.GET("/business/sample-invoice", { signal })),
    staleTime: 0,
  });
}

function requestPdfLink(source: PdfSource): Promise<PdfLink> {
  if (source.kind === "sample") return unwrapResponse(api.GET("/business/sample-invoice/link"));
  const params = { path: { id: source.id } };
  switch (source.kind) {
    case "invoice":
      return unwrapResponse(api.POST("/bookings/{id}/invoices", { params }));
    case "receipt":
      return unwrapResponse(api.GET("/bookings/{id}/receipt/link", { params }));
    case "earlierInvoice":
      return unwrapResponse(api.GET("/invoices/{id}/link", { params }));
    case "waiver":
      return unwrapResponse(api.GET("/waivers/{id}/pdf-link", { params }));
  }
}

/** Links expire, so each use requests a new one. Requesting an invoice's link issues it. */
export function usePdfLinkMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: requestPdfLink,
    onSuccess: (_link, { kind }) => {
      if (kind === "invoice") void queryClient.invalidateQueries({ queryKey: DOCUMENTS_KEY });
    },
  });
}

export function useReplaceInvoiceMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        api.POST("/bookings/{id}/invoices", {
          params: { path: { id } },
          body: { refreshDetails: true },
        }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DOCUMENTS_KEY }),
  });
}
