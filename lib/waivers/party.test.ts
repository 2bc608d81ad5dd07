import { EMPTY_PERSON, parseParty, type PartyValues, type PersonValues } from "./party";

const ELENA = { name: " Elena Sousa ", day: "4", month: "5", year: "1990" };

function buildValues(signer: Partial<PersonValues>, overrides?: Partial<PartyValues>): PartyValues {
  const values = { mode: "self", minors: [EMPTY_PERSON], relationship: undefined } as const;
  return { ...values, minors: [...values.minors], signer: { ...ELENA, ...signer }, ...overrides };
}

test("pads the date and leaves out children when a rider signs alone", () => {
  expect(parseParty(buildValues({})).party).toEqual({
    signer: { name: "Elena Sousa", dateOfBirth: "1990-05-04" },
  });
});

test.each([
  [{ day: "" }, "Enter the date of birth."],
  [{ year: "90" }, "Enter all four digits of the year."],
  [{ month: "14" }, "That date doesn’t exist. Check the day and month."],
  [{ month: "2", day: "29" }, "That date doesn’t exist. Check the day and month."],
])("names what is wrong with %j", (signer, expectedMessage) => {
  expect(parseParty(buildValues(signer)).errors).toEqual({ "signer.dateOfBirth": expectedMessage });
});

test("requires each child's details and the guardian's relationship", () => {
  expect(Object.keys(parseParty(buildValues({}, { mode: "minors" })).errors)).toEqual([
    "minors.0.name",
    "minors.0.dateOfBirth",
    "relationship",
  ]);
});
