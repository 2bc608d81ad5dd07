/** Amounts are decimal strings, as in the API. Arithmetic on them is exact. */

export interface MoneyFormatOptions {
  /** Omits the decimals of a whole amount: "$95" instead of "$95.00". */
  trimZeros?: boolean;
}

export type ParsedAmount =
  { amount: string; error?: undefined } | { amount?: undefined; error: string };

const MINUS_SIGN = "−";
const MAX_INTEGER_DIGIT_COUNT = 9;

const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(currency: string, fractionDigitCount?: number): Intl.NumberFormat {
  const cacheKey = `${currency}:${fractionDigitCount}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat("en-US", {
      style: "currency",
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

function countFractionDigits(amount: string): number {
  return /\.(\d+)/.exec(amount)?.[1]?.length ?? 0;
}

function toScaledInteger(amount: string, scale: number): bigint {
  const [integerPart = "", fractionPart = ""] = amount.split(".");
  return BigInt(integerPart + fractionPart.padEnd(scale, "0"));
}

function fromScaledInteger(value: bigint, scale: number): string {
  const digits = (value < 0n ? -value : value).toString().padStart(scale + 1, "0");
  const magnitude = scale === 0 ? digits : `${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
  return value < 0n ? `-${magnitude}` : magnitude;
}

export function addAmounts(...amounts: string[]): string {
  const scale = Math.max(0, ...amounts.map(countFractionDigits));
  const sum = amounts.reduce((total, amount) => total + toScaledInteger(amount, scale), 0n);
  return fromScaledInteger(sum, scale);
}

/** `factor` must be an integer. */
export function multiplyAmount(amount: string, factor: number): string {
  const scale = countFractionDigits(amount);
  return fromScaledInteger(toScaledInteger(amount, scale) * BigInt(factor), scale);
}

export function negateAmount(amount: string): string {
  return multiplyAmount(amount, -1);
}

export function subtractAmounts(minuend: string, subtrahend: string): string {
  return addAmounts(minuend, negateAmount(subtrahend));
}

export function getAmountSign(amount: string): -1 | 0 | 1 {
  if (!/[1-9]/.test(amount)) return 0;
  return amount.startsWith("-") ? -1 : 1;
}

export function compareAmounts(left: string, right: string): -1 | 0 | 1 {
  return getAmountSign(subtractAmounts(left, right));
}

function getCurrencyPrecision(currency: string): number {
  return countFractionDigits(getNumberFormat(currency).format(0));
}

export function getCurrencySymbol(currency: string): string {
  return getNumberFormat(currency, 0).format(0).replace("0", "").trim();
}

export function formatMoney(
  amount: string,
  currency: string,
  { trimZeros = false }: MoneyFormatOptions = {},
): string {
  const magnitude = Math.abs(Number(amount));
  const fractionDigitCount = trimZeros && Number.isInteger(magnitude) ? 0 : undefined;
  const formatted = getNumberFormat(currency, fractionDigitCount).format(magnitude);
  return getAmountSign(amount) < 0 ? MINUS_SIGN + formatted : formatted;
}

/** Splits digits and separators into integer and fraction digits, or returns null. */
function splitTypedNumber(text: string): [string, string] | null {
  const patterns = [
    /^(\d*)(?:[.,](\d*))?$/,
    /^(\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
    /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
  ];
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return null;
  return [(match[1] ?? "").replace(/\D/g, "") || "0", match[2] ?? ""];
}

/** Parses a typed, non-negative amount. Accepts a currency symbol and either decimal separator. */
export function parseAmount(input: string, currency: string): ParsedAmount {
  const precision = getCurrencyPrecision(currency);
  const symbol = getCurrencySymbol(currency).toUpperCase();
  // The bare symbol of "CA$" is "$".
  const currencyMarks = [currency, symbol, symbol.replace(/[A-Z]/g, "")];
  let text = currencyMarks
    .reduce((remainder, mark) => remainder.replace(mark, ""), input.normalize("NFKC").toUpperCase())
    .trim()
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, "$1");

  if (text === "") return { error: "Enter an amount." };
  if (/^[-−]/.test(text)) return { error: "Enter the amount without a minus sign." };

  const [, leadingDigits, separator, trailingDigits] =
    /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text) ?? [];
  if (separator && precision === 0) {
    text = `${leadingDigits}${trailingDigits}`;
  } else if (separator && (precision < 3 || separator === ",")) {
    const decimalReading = `${leadingDigits}.${trailingDigits?.slice(0, precision)}`;
    return {
      error: `“${text}” could be thousands or decimals. Enter ${leadingDigits}${trailingDigits} or ${decimalReading}.`,
    };
  }

  const parts = splitTypedNumber(text);
  if (!parts) return { error: `Enter an amount like ${(35.5).toFixed(precision)}.` };

  const integerDigits = parts[0].replace(/^0+(?=\d)/, "");
  const fractionDigits = parts[1].replace(/0+$/, "");
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return { error: "That amount is too large." };
  if (fractionDigits.length > precision) {
    return {
      error: precision === 0 ? "Enter a whole amount." : `Use at most ${precision} decimal places.`,
    };
  }
  const scaledAmount = toScaledInteger(`${integerDigits}.${fractionDigits}`, precision);
  return { amount: fromScaledInteger(scaledAmount, precision) };
}
