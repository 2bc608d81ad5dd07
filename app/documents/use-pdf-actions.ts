import { useState } from "react";

import { showToast } from "@/components/ui";
import { usePdfLinkMutation, type PdfSource } from "@/hooks/use-documents";
import { getErrorMessage } from "@/lib/api/error-messages";
import { useServices } from "@/lib/services";

import { EMAIL_ERROR_MESSAGES } from "./email-kinds";

export type PdfAction = "open" | "share" | "print";

/** Requests a signed link and passes it to the browser, the share sheet or the print dialog. */
export function usePdfActions() {
  const { links, sharing, printing } = useServices();
  const linkMutation = usePdfLinkMutation();
  const [pendingAction, setPendingAction] = useState<PdfAction | null>(null);

  async function runAction(action: PdfAction, source: PdfSource): Promise<void> {
    if (pendingAction) return;
    setPendingAction(action);
    try {
      const { pdfUrl: url, fileName } = await linkMutation.mutateAsync(source);
      if (action === "open") await links.openInBrowser(url);
      if (action === "print") await printing.printPdf({ url, fileName });
      if (action === "share")
        await sharing.shareFile({ url, fileName, mimeType: "application/pdf" });
    } catch (error) {
      showToast({ tone: "error", message: getErrorMessage(error, EMAIL_ERROR_MESSAGES) });
    } finally {
      setPendingAction(null);
    }
  }

  return { pendingAction, runAction };
}
