import type { Agreement, WaiverConfirmation, WaiverForm, WaiverResponse } from "@/lib/api/schema";

export function buildWaiverForm(overrides: Partial<WaiverForm> = {}): WaiverForm {
  return {
    businessName: "Biscayne Watersports",
    country: "US",
    rentalDay: "Saturday, June 12",
    rentalTime: "11:00 AM – 1:00 PM",
    fleetItems: [{ name: "Spark 1", type: "jet_ski" }],
    riderCount: 1,
    signedWaiverCount: 0,
    cardRequirement: "required",
    ...overrides,
  };
}

export function buildAgreement(text = "I will wear a life vest."): Agreement {
  return { templateVersion: 1, sha256: `sha256 of ${text}`, blocks: [{ kind: "paragraph", text }] };
}

/** `form` overrides the state after signing. */
export function buildConfirmation(form: Partial<WaiverForm> = {}): WaiverConfirmation {
  return {
    riderNames: ["Elena Sousa"],
    copyUrl: "https://slipway.test/waiver-copy/token",
    form: buildWaiverForm({ signedWaiverCount: 1, cardRequirement: "optional", ...form }),
  };
}

/** A full waiver also serves where a summary is expected. */
export function buildWaiver(overrides: Partial<WaiverResponse> = {}): WaiverResponse {
  return {
    id: "waiver-1",
    riderId: "rider-1",
    riderName: "Elena Sousa",
    dateOfBirth: "1990-05-14",
    guardianName: null,
    guardianRelationship: null,
    status: "signed",
    signedAt: "2027-06-10T14:00:00Z",
    templateVersion: 1,
    agreementSha256: "0".repeat(64),
    ipAddress: "203.0.113.24",
    staffName: null,
    signatureKey: "signature.png",
    idPhotoKey: "id-photo.jpg",
    cardLabel: null,
    cardholderName: null,
    voidedAt: null,
    voidReason: null,
    ...overrides,
  };
}
