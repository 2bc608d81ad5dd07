import { splitAmount, suggestCashTenders } from "./payment-math";

test.each([
  ["82.00", ["85", "100"]],
  ["132.00", ["140", "150", "200"]],
  ["100.00", []],
  ["5506", ["6000", "10000"]],
])("suggests round sums above %s", (amount, expectedTenders) => {
  expect(suggestCashTenders(amount)).toEqual(expectedTenders);
});

test.each([
  ["100.00", 3, "33.34"],
  ["82.00", 1, "82.00"],
  ["5505", 2, "2753"],
])("splits %s into %i shares of %s", (amount, shareCount, expectedShare) => {
  expect(splitAmount(amount, shareCount)).toBe(expectedShare);
});
