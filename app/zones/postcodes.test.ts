import { parsePostcodes, summarizePostcodes } from "./postcodes";

test.each([
  ["33139, 33140;33141\n33154", ["33139", "33140", "33141", "33154"]],
  ["33139  33140", ["33139", "33140"]],
  [" sw1a  1aa, 114 55 ", ["SW1A 1AA", "114 55"]],
  ["33139,,33139,", ["33139"]],
  ["  ", []],
])("parses %j", (text, expected) => {
  expect(parsePostcodes(text)).toEqual(expected);
});

test("summarizes a long list with a count of the rest", () => {
  expect(summarizePostcodes(["1", "2", "3", "4", "5"])).toBe("1, 2, 3 +2");
});
