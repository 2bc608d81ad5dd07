import type { Agreement, FieldError } from "../api/schema";
import { describeDeclineReason } from "../card-declines";

import { FALLBACK_SUBMIT_MESSAGE, FIELD_MESSAGES, SUBMIT_MESSAGES } from "./messages";
import { UNSIGNED, type SigningState, type SigningStep } from "./signing-state";

/** The body of an error response. `code` is "network_error" when none arrived. */
export interface ErrorBody extends Record<string, unknown> {
  code?: unknown;
}

/** The step that shows a request path, by the path's first segment. */
const STEPS_BY_PATH: Partial<Record<string, SigningStep>> = {
  signer: "details",
  minors: "details",
  relationship: "details",
  signature: "agreement",
  file: "photo",
};

/** The state change that shows a failed request where the signer can correct it. */
export function showRequestError(state: SigningState, body: ErrorBody): Partial<SigningState> {
  const code = String(body.code);
  if (code === "waiver_closed") return { isClosed: true };
  if (code === "card_declined") return { submitError: describeDeclineReason(body.reason) };
  if (code === "card_required") {
    const form = { ...state.form, cardRequirement: "required" as const };
    return { form, step: "card", submitError: FIELD_MESSAGES.card_required };
  }
  if (code === "agreement_changed") {
    return {
      step: "agreement",
      agreement: body.agreement as Agreement,
      hasAgreementChanged: true,
      values: { ...state.values, ...UNSIGNED },
    };
  }

  const [field] = (body.fields ?? []) as FieldError[];
  if (field?.path.startsWith("card."))
    return { submitError: describeDeclineReason("invalid_card") };
  const step = STEPS_BY_PATH[field?.path.split(".")[0] ?? ""];
  if (!field || !step) return { submitError: SUBMIT_MESSAGES[code] ?? FALLBACK_SUBMIT_MESSAGE };
  const message = FIELD_MESSAGES[field.type] ?? "Check this and try again.";
  return { step, errors: { [field.path]: message } };
}
