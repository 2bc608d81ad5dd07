import {
  addAmounts,
  compareAmounts,
  formatMoney,
  multiplyAmount,
  parseAmount,
  subtractAmounts,
} from "@/lib/money";

describe("arithmetic", () => {
  test("adds without binary rounding errors", () => {
    expect(addAmounts("0.10", "0.20")).toBe("0.30");
  });

  test("keeps the sign of a result between zero and minus one", () => {
    expect(subtractAmounts("50", "50.05")).toBe("-0.05");
  });

  test("multiplies by a count", () => {
    expect(multiplyAmount("19.99", 3)).toBe("59.97");
  });

  test("compares by value, whatever the scale", () => {
    expect([compareAmounts("9.5", "10"), compareAmounts("1.50", "1.5")]).toEqual([-1, 0]);
  });
});

describe("formatMoney", () => {
  test.each([
    ["53.63", "USD", "$53.63"],
    ["123456.50", "USD", "$123,456.50"],
    ["-50.00", "USD", "−$50.00"],
    ["-0.00", "USD", "$0.00"],
    ["5000", "JPY", "¥5,000"],
  ])("formats %s %s as %s", (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });

  test("trims zeros only from whole amounts", () => {
    expect(formatMoney("95.00", "USD", { trimZeros: true })).toBe("$95");
    expect(formatMoney("95.50", "USD", { trimZeros: true })).toBe("$95.50");
  });
});

describe("parseAmount", () => {
  test.each([
    ["35,50", "USD", "35.50"],
    [" $35.50 ", "USD", "35.50"],
    ["35.5 usd", "USD", "35.50"],
    [".5", "USD", "0.50"],
    ["35.", "USD", "35.00"],
    ["1,234.50", "USD", "1234.50"],
    ["1,234,567", "USD", "1234567.00"],
    ["1.234,50 €", "EUR", "1234.50"],
    ["1 234,50", "EUR", "1234.50"],
    ["$20", "CAD", "20.00"],
    ["５，０００", "JPY", "5000"],
    ["1.250", "KWD", "1.250"],
  ])("parses %j in %s as %s", (input, currency, expected) => {
    expect(parseAmount(input, currency)).toEqual({ amount: expected });
  });

  test.each([
    ["", "USD", "Enter an amount."],
    ["1,250", "USD", "“1,250” could be thousands or decimals. Enter 1250 or 1.25."],
    ["-5", "USD", "Enter the amount without a minus sign."],
    ["35 50", "USD", "Enter an amount like 35.50."],
    ["1.2.3", "USD", "Enter an amount like 35.50."],
    ["€20", "USD", "Enter an amount like 35.50."],
    ["0.125", "USD", "Use at most 2 decimal places."],
    ["10.5", "JPY", "Enter a whole amount."],
    ["1234567890", "USD", "That amount is too large."],
  ])("rejects %j in %s", (input, currency, expected) => {
    expect(parseAmount(input, currency)).toEqual({ error: expected });
  });
});
