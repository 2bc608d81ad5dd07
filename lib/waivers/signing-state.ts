import type { Agreement, SignaturePoint, WaiverConfirmation, WaiverForm } from "../api/schema";
import { EMPTY_CARD, type CardErrors, type CardValues } from "../card-entry";

import { GUARDIAN_REQUIRED_MESSAGE } from "./messages";
import { EMPTY_PERSON, type FieldErrors, type PartyValues } from "./party";

export type SigningStep = "details" | "agreement" | "photo" | "card";

export interface IdPhoto {
  /** A URI that an image element can show. */
  uri: string;
  readFile: () => Promise<Blob>;
}

export interface SigningValues extends PartyValues {
  hasAccepted: boolean;
  signature: SignaturePoint[][];
  photo: IdPhoto | undefined;
  card: CardValues;
}

/** Held in memory only: it contains card details. */
export interface SigningState {
  form: WaiverForm;
  step: SigningStep;
  values: SigningValues;
  agreement: Agreement | undefined;
  hasAgreementChanged: boolean;
  errors: FieldErrors;
  cardErrors: CardErrors;
  submitError: string | undefined;
  isSubmitting: boolean;
  confirmation: WaiverConfirmation | undefined;
  /** The booking was cancelled or completed during signing. */
  isClosed: boolean;
}

export const UNSIGNED = { hasAccepted: false, signature: [] };
export const NO_ERRORS = { errors: {}, cardErrors: {}, submitError: undefined };

export function createSigningState(form: WaiverForm, signerName = ""): SigningState {
  return {
    form,
    step: "details",
    values: {
      mode: "self",
      signer: { ...EMPTY_PERSON, name: signerName },
      minors: [EMPTY_PERSON],
      relationship: undefined,
      ...UNSIGNED,
      photo: undefined,
      card: EMPTY_CARD,
    },
    agreement: undefined,
    hasAgreementChanged: false,
    ...NO_ERRORS,
    isSubmitting: false,
    confirmation: undefined,
    isClosed: false,
  };
}

export function listSteps(form: WaiverForm): SigningStep[] {
  const steps: SigningStep[] = ["details", "agreement", "photo"];
  return form.cardRequirement === "unavailable" ? steps : [...steps, "card"];
}

/** `number` starts at 1, and is one more than `count` once the waiver is signed. */
export function getStepPosition(state: SigningState): { number: number; count: number } {
  const steps = listSteps(state.form);
  const index = state.confirmation ? steps.length : steps.indexOf(state.step);
  return { number: index + 1, count: steps.length };
}

export function canGoBack(state: SigningState): boolean {
  return state.step !== "details" && !state.confirmation && !state.isClosed;
}

/** Whether the server refused a rider who tried to sign alone as under 18. */
export function isGuardianNeeded({ errors, values }: SigningState): boolean {
  return values.mode === "self" && errors["signer.dateOfBirth"] === GUARDIAN_REQUIRED_MESSAGE;
}

const STEP_TITLES: Record<SigningStep, string> = {
  details: "Rider details",
  agreement: "Agreement",
  photo: "Photo ID",
  card: "Card on file",
};

export function getSubtitle({ step, form, confirmation }: SigningState): string {
  return `${confirmation ? "Waiver signed" : STEP_TITLES[step]} · ${form.rentalDay}`;
}

export function getSubmitLabel(state: SigningState): string {
  const { step, form } = state;
  if (isGuardianNeeded(state)) return "Sign as their guardian";
  if (step === "details") return "Next: read and sign";
  if (step === "agreement") return "Next: photo of your ID";
  if (step === "card") return "Save card and finish";
  return form.cardRequirement === "unavailable" ? "Finish" : "Next: card on file";
}
