/** The steps of signing a waiver. The app and the web page only draw its state. */

import { createStore, type StoreApi } from "zustand/vanilla";

import type {
  Agreement,
  CardInput,
  SignaturePoint,
  WaiverConfirmation,
  WaiverCreate,
  WaiverForm,
  WaiverParty,
} from "../api/schema";
import { parseCard } from "../card-entry";

import { FIELD_MESSAGES } from "./messages";
import { EMPTY_PERSON, parseParty, type FieldErrors, type PersonValues } from "./party";
import { showRequestError, type ErrorBody } from "./signing-errors";
import {
  canGoBack,
  createSigningState,
  isGuardianNeeded,
  listSteps,
  NO_ERRORS,
  UNSIGNED,
  type IdPhoto,
  type SigningState,
  type SigningValues,
} from "./signing-state";

export interface SigningApi {
  readForm(): Promise<WaiverForm>;
  prepareAgreement(party: WaiverParty): Promise<Agreement>;
  uploadPhoto(file: Blob): Promise<string>;
  createWaiver(request: WaiverCreate, idempotencyKey: string): Promise<WaiverConfirmation>;
  createIdempotencyKey(): string;
  getErrorBody(error: unknown): ErrorBody;
}

export interface StepProps {
  flow: SigningFlow;
  state: SigningState;
}

export class SigningFlow {
  readonly store: StoreApi<SigningState>;
  /** The party that `agreement` was prepared for. */
  private party: WaiverParty | undefined;
  private upload: { photo: IdPhoto; mediaKey: string } | undefined;
  private attempt: { fingerprint: string; idempotencyKey: string } | undefined;

  constructor(
    private readonly api: SigningApi,
    form: WaiverForm,
    signerName?: string,
  ) {
    this.store = createStore(() => createSigningState(form, signerName));
  }

  private get state(): SigningState {
    return this.store.getState();
  }

  setValues = (changes: Partial<SigningValues>): void => {
    const { values, errors, cardErrors } = this.state;
    const updatedValues = { ...values, ...changes };
    this.store.setState({
      values: updatedValues,
      errors: keepUncorrected(errors, findErrors({ ...this.state, values: updatedValues })),
      cardErrors: keepUncorrected(cardErrors, parseCard(updatedValues.card).errors),
    });
  };

  addStroke = (stroke: SignaturePoint[]): void =>
    this.setValues({ signature: [...this.state.values.signature, stroke] });

  addMinor = (): void => this.setValues({ minors: [...this.state.values.minors, EMPTY_PERSON] });

  updateMinor = (index: number, minor: PersonValues): void => {
    const { minors } = this.state.values;
    this.setValues({
      minors: minors.map((other, position) => (position === index ? minor : other)),
    });
  };

  removeMinor = (index: number): void => {
    const { minors } = this.state.values;
    this.setValues({ minors: minors.filter((_, position) => position !== index) });
  };

  goBack = (): void => {
    const { form, step, isSubmitting } = this.state;
    if (isSubmitting || !canGoBack(this.state)) return;
    const steps = listSteps(form);
    this.store.setState({ step: steps[steps.indexOf(step) - 1], ...NO_ERRORS });
  };

  /** Validates the current step, then advances or signs. */
  submitStep = async (): Promise<void> => {
    if (isGuardianNeeded(this.state)) return this.switchToGuardian();
    const { step, values, form } = this.state;
    const errors = findErrors(this.state);
    const { card, errors: cardErrors } = parseCard(values.card);
    this.store.setState({ ...NO_ERRORS, errors, ...(step === "card" && { cardErrors }) });
    if (Object.keys(errors).length > 0) return;

    if (step === "details") await this.runRequest(() => this.loadAgreement());
    else if (step === "agreement") this.showPhotoStep();
    else if (step === "photo" && form.cardRequirement !== "unavailable") this.showCardStep();
    else if (step === "photo") await this.runRequest(() => this.sign());
    else if (card) await this.runRequest(() => this.sign(card));
  };

  skipCard = (): Promise<void> => this.runRequest(() => this.sign());

  /** Forgets everything about the last signer. */
  startNextRider = (): void => {
    this.party = this.upload = this.attempt = undefined;
    this.store.setState(createSigningState(this.state.form));
  };

  private async runRequest(sendRequest: () => Promise<void>): Promise<void> {
    if (this.state.isSubmitting) return;
    this.store.setState({ isSubmitting: true, ...NO_ERRORS });
    try {
      await sendRequest();
    } catch (error) {
      this.store.setState(showRequestError(this.state, this.api.getErrorBody(error)));
    } finally {
      this.store.setState({ isSubmitting: false });
    }
  }

  /** Turns the details that a rider under 18 entered into those of a guardian's child. */
  private switchToGuardian(): void {
    this.setValues({ mode: "minors", signer: EMPTY_PERSON, minors: [this.state.values.signer] });
    this.store.setState(NO_ERRORS);
  }

  private async loadAgreement(): Promise<void> {
    const { party } = parseParty(this.state.values);
    if (!party) return;
    const agreement = await this.api.prepareAgreement(party);
    const isUnchanged =
      agreement.sha256 === this.state.agreement?.sha256 &&
      JSON.stringify(party) === JSON.stringify(this.party);
    if (!isUnchanged) this.setValues(UNSIGNED);
    this.party = party;
    this.store.setState({ step: "agreement", agreement });
  }

  private showPhotoStep(): void {
    this.store.setState({ step: "photo", hasAgreementChanged: false });
    // Another rider may have saved a card by now. Without an answer the card stays required.
    this.api.readForm().then(
      (form) => this.state.confirmation ?? this.store.setState({ form }),
      () => {},
    );
  }

  private showCardStep(): void {
    const { card, signer } = this.state.values;
    this.setValues({ card: { ...card, holderName: card.holderName || signer.name.trim() } });
    this.store.setState({ step: "card" });
  }

  private async sign(card?: CardInput): Promise<void> {
    const { agreement, values } = this.state;
    const { photo, signature } = values;
    if (!this.party || !agreement || !photo) return;
    if (this.upload?.photo !== photo) {
      this.upload = { photo, mediaKey: await this.api.uploadPhoto(await photo.readFile()) };
    }
    const request: WaiverCreate = {
      ...this.party,
      agreementSha256: agreement.sha256,
      hasAccepted: true,
      signature,
      idPhotoKey: this.upload.mediaKey,
    };
    // A retry after a lost response repeats the key, so that it cannot sign twice.
    const fingerprint = JSON.stringify(request);
    if (this.attempt?.fingerprint !== fingerprint) {
      this.attempt = { fingerprint, idempotencyKey: this.api.createIdempotencyKey() };
    }
    const { idempotencyKey } = this.attempt;
    const confirmation = await this.api.createWaiver({ ...request, card }, idempotencyKey);
    this.store.setState({ ...createSigningState(confirmation.form), confirmation });
  }
}

function findErrors({ step, values }: SigningState): FieldErrors {
  if (step === "details") return parseParty(values).errors;
  const errors: FieldErrors = {};
  if (step === "agreement") {
    if (!values.hasAccepted) errors.hasAccepted = "Check the box to agree.";
    if (!values.signature.some((stroke) => stroke.length > 1)) {
      errors.signature = FIELD_MESSAGES.empty_signature;
    }
  }
  if (step === "photo" && !values.photo) errors.file = "Add a photo of your ID to continue.";
  return errors;
}

/** While the signer types, errors disappear as they are corrected and no new ones appear. */
function keepUncorrected<Errors extends FieldErrors>(shown: Errors, current: Errors): Errors {
  return Object.fromEntries(Object.entries(current).filter(([path]) => path in shown)) as Errors;
}
