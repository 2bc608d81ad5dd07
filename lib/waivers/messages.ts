/** The words that the app and the web page both show to a signer. */

import type { WaiverForm } from "../api/schema";
import { formatCount } from "../text";

export const ACCEPTANCE_LABEL = "I have read the agreement and agree to sign it electronically.";
export const AGREEMENT_CHANGED_MESSAGE =
  "The agreement has just been updated. Please read it and sign again.";
export const GUARDIAN_REQUIRED_MESSAGE = "Riders under 18 need a parent or guardian to sign.";
export const ID_PHOTO_HINT =
  "A driver’s license, passport or ID card, with your name and photo easy to read.";

/** By the `type` of a field error. */
export const FIELD_MESSAGES: Record<string, string> = {
  guardian_required: GUARDIAN_REQUIRED_MESSAGE,
  invalid_date_of_birth: "Check the year of birth.",
  rider_is_adult: "Riders who are 18 or older sign their own waiver.",
  duplicate_rider: "This child is already listed.",
  empty_signature: "Sign in the box to continue.",
  signature_too_long: "That’s too much ink. Clear the box and sign again.",
  invalid_image: "That file isn’t a photo we can read. Try another one.",
  image_too_large: "That photo is too large. Try another one.",
  card_required: "This booking needs a card on file.",
};

/** By error code, for a failure that belongs to no field. */
export const SUBMIT_MESSAGES: Record<string, string> = {
  network_error: "We couldn’t connect. Nothing you entered is lost. Please try again.",
  rate_limited: "Too many attempts. Try again later, or ask the staff for help.",
  card_gateway_unavailable: "Cards can’t be saved right now. Please try again in a moment.",
  too_many_waivers: "This booking can’t take more waivers. Please ask the staff for help.",
};
export const FALLBACK_SUBMIT_MESSAGE = "Something went wrong. Nothing is lost. Please try again.";

export function describeCardOnFile(form: WaiverForm): string {
  const purpose = `${form.businessName} may charge it for damage, loss or a late return.`;
  return `Nothing is charged or held now. ${purpose}`;
}

export function describeIdPrivacy(form: WaiverForm): string {
  return `Kept with your waiver. Only you and ${form.businessName} can see it.`;
}

export function describeFleetItems(form: WaiverForm): string {
  return form.fleetItems.map((fleetItem) => fleetItem.name).join(", ");
}

type RiderCounts = Pick<WaiverForm, "riderCount" | "signedWaiverCount">;

export function countMissingWaivers({ riderCount, signedWaiverCount }: RiderCounts): number {
  return Math.max(0, riderCount - signedWaiverCount);
}

/** More riders than were booked may sign. */
export function describeSignedCount({ riderCount, signedWaiverCount }: RiderCounts): string {
  return `${signedWaiverCount} of ${Math.max(riderCount, signedWaiverCount)} signed`;
}

export function describeProgress(form: WaiverForm): string {
  const missingCount = countMissingWaivers(form);
  if (missingCount === 0) return "Everyone on this booking has signed.";
  return `${formatCount(missingCount, "more rider needs", "more riders need")} to sign.`;
}
