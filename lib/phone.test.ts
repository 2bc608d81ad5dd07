import { formatPhone, parsePhone } from "@/lib/phone";

test.each([
  ["(202) 555-0142", "+12025550142"],
  [" +1 202 555 0142 ", "+12025550142"],
  ["+44 20 7946 0958", "+442079460958"],
  ["12345", null],
  ["", null],
])("parses %j in the US as %s", (input, expected) => {
  expect(parsePhone(input, "US")).toBe(expected);
});

test("formats a domestic number nationally", () => {
  expect(formatPhone("+13055550142", "US")).toBe("(305) 555-0142");
});

test("formats a foreign number with its calling code", () => {
  expect(formatPhone("+442079460958", "US")).toBe("+44 20 7946 0958");
});
