import { buildAgreement, buildConfirmation, buildWaiverForm } from "@/test/factories/waiver";

import type { WaiverForm } from "../api/schema";

import type { ErrorBody } from "./signing-errors";
import { SigningFlow, type SigningApi } from "./signing-flow";

const SIGNER = { name: "Elena Sousa", day: "14", month: "5", year: "1990" };
const CARD = {
  holderName: "E Sousa",
  number: "4242424242424242",
  expiry: "12/31",
  securityCode: "123",
};
const STROKE = [
  { x: 10, y: 10 },
  { x: 10, y: 90 },
];

function createFlow(formOverrides: Partial<WaiverForm> = {}) {
  const form = buildWaiverForm(formOverrides);
  let keyCount = 0;
  const api = jest.mocked<SigningApi>({
    readForm: jest.fn(async () => form),
    prepareAgreement: jest.fn(async () => buildAgreement()),
    uploadPhoto: jest.fn(async () => "photo-key"),
    createWaiver: jest.fn(async () => buildConfirmation()),
    createIdempotencyKey: () => `key-${(keyCount += 1)}`,
    getErrorBody: (error) => error as ErrorBody,
  });
  const flow = new SigningFlow(api, form);
  flow.setValues({ signer: SIGNER });

  async function completePhotoStep() {
    await flow.submitStep();
    flow.setValues({ hasAccepted: true, signature: [STROKE] });
    await flow.submitStep();
    flow.setValues({ photo: { uri: "file:///id.jpg", readFile: async () => new Blob() } });
    await flow.submitStep();
    if (flow.store.getState().step === "card") flow.setValues({ card: CARD });
  }
  return { api, flow, completePhotoStep, getState: flow.store.getState };
}

test("signs after the photo when the business has no card gateway", async () => {
  const { api, completePhotoStep, getState } = createFlow({ cardRequirement: "unavailable" });
  await completePhotoStep();
  expect(api.createWaiver.mock.calls[0]?.[0].card).toBeUndefined();
  expect(getState().confirmation).toBeDefined();
});

test("keeps no personal details once the waiver is signed", async () => {
  const { flow, completePhotoStep, getState } = createFlow();
  await completePhotoStep();
  await flow.submitStep();
  expect(JSON.stringify(getState().values)).not.toMatch(/Sousa|1990|4242|id\.jpg/);
});

test("retries a lost response with the same key and without a second upload", async () => {
  const { api, flow, completePhotoStep } = createFlow();
  await completePhotoStep();
  api.createWaiver.mockRejectedValueOnce({ code: "network_error" });
  await flow.submitStep();
  await flow.submitStep();
  expect(api.uploadPhoto).toHaveBeenCalledTimes(1);
  expect(api.createWaiver.mock.calls.map(([, key]) => key)).toEqual(["key-1", "key-1"]);
});

test("ignores a second submit while the first is pending", async () => {
  const { api, flow, completePhotoStep } = createFlow();
  await completePhotoStep();
  await Promise.all([flow.submitStep(), flow.submitStep()]);
  expect(api.createWaiver).toHaveBeenCalledTimes(1);
});

test("requires a new signature for a changed agreement but keeps the photo and card", async () => {
  const { api, flow, completePhotoStep, getState } = createFlow();
  await completePhotoStep();
  const agreement = buildAgreement("New terms.");
  api.createWaiver.mockRejectedValueOnce({ code: "agreement_changed", agreement });
  await flow.submitStep();
  expect(getState()).toMatchObject({
    step: "agreement",
    agreement,
    values: { hasAccepted: false, signature: [], card: CARD, photo: { uri: "file:///id.jpg" } },
  });
});

test.each([
  ["keeps", SIGNER, [STROKE]],
  ["clears", { ...SIGNER, name: "Tom Okafor" }, []],
])("%s the signature after going back to the details", async (_, signer, expectedSignature) => {
  const { flow, getState } = createFlow();
  await flow.submitStep();
  flow.addStroke(STROKE);
  flow.goBack();
  flow.setValues({ signer });
  await flow.submitStep();
  expect(getState().values.signature).toEqual(expectedSignature);
});

test("lets the card be skipped once another rider has saved one", async () => {
  const { api, completePhotoStep, getState } = createFlow();
  api.readForm.mockResolvedValue(buildWaiverForm({ cardRequirement: "optional" }));
  await completePhotoStep();
  expect(getState().form.cardRequirement).toBe("optional");
});

test("returns to the step of a field that the server refused", async () => {
  const { api, flow, completePhotoStep, getState } = createFlow();
  await completePhotoStep();
  const fields = [{ path: "file", type: "invalid_image" }];
  api.uploadPhoto.mockRejectedValueOnce({ code: "invalid_image", fields });
  await flow.submitStep();
  expect(getState()).toMatchObject({
    step: "photo",
    errors: { file: expect.stringMatching(/photo/) },
  });
});

test("updates and then removes a field's error as it is corrected", async () => {
  const { flow, getState } = createFlow();
  flow.setValues({ signer: { ...SIGNER, year: "" } });
  await flow.submitStep();
  flow.setValues({ signer: { ...SIGNER, name: "", year: "19" } });
  expect(getState().errors).toEqual({ "signer.dateOfBirth": "Enter all four digits of the year." });
  flow.setValues({ signer: SIGNER });
  expect(getState().errors).toEqual({});
});

test("moves a rider under 18 to the children of a guardian", async () => {
  const { api, flow, getState } = createFlow();
  const fields = [{ path: "signer.dateOfBirth", type: "guardian_required" }];
  api.prepareAgreement.mockRejectedValueOnce({ code: "guardian_required", fields });
  await flow.submitStep();
  await flow.submitStep();
  expect(getState().values).toMatchObject({
    mode: "minors",
    signer: { name: "" },
    minors: [SIGNER],
  });
});
