import { EMPTY_CARD, formatCardNumber, formatExpiry, parseCard } from "./card-entry";

test.each([
  ["4242-4242-4242-4242", "4242 4242 4242 4242"],
  [" 42424", "4242 4"],
  ["378282246310005", "3782 822463 10005"],
  ["", ""],
])("formats card number %p as %p", (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ["7", "07"],
  ["1", "1"],
  ["1/29", "01/29"],
  ["1229", "12/29"],
  ["07 / 2029", "07/2029"],
  ["07/", "07"],
])("formats expiry %p as %p", (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

test.each(["07/29", "07/2029"])("parses a complete card with expiry %p", (expiry) => {
  const values = {
    holderName: " Elena Sousa ",
    number: "4242 4242 4242 4242",
    expiry,
    securityCode: "123",
  };

  expect(parseCard(values).card).toEqual({
    holderName: "Elena Sousa",
    number: "4242424242424242",
    expiryMonth: 7,
    expiryYear: 2029,
    securityCode: "123",
  });
});

test("reports each incomplete field", () => {
  const { card, errors } = parseCard({ ...EMPTY_CARD, expiry: "13/29" });

  expect(card).toBeUndefined();
  expect(Object.keys(errors)).toEqual(["holderName", "number", "expiry", "securityCode"]);
});
