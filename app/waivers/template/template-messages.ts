import type { ErrorMessages } from "@/lib/api/error-messages";

export const TEMPLATE_ERROR_MESSAGES: ErrorMessages = {
  unknown_placeholder: ({ placeholder }) =>
    `${String(placeholder)} isn’t a detail that can be filled in. Correct it or remove it.`,
  template_changed: ({ currentVersion }) =>
    `Version ${String(currentVersion)} was saved while you were editing. Read it under Versions, or save again to replace it.`,
};
