const SUMMARY_POSTCODE_COUNT = 3;
/** Postcodes such as "SW1A 1AA" and "114 55" contain a space, so only ZIP-like runs split on one. */
const SPACE_SEPARATED_NUMBERS = /^\d{4,}(?: \d{4,})+$/;

/** Splits a typed or pasted list into upper-case postcodes without duplicates. */
export function parsePostcodes(text: string): string[] {
  const postcodes = text
    .toUpperCase()
    .split(/[,;\n\t]/)
    .map((entry) => entry.trim().replace(/\s+/g, " "))
    .flatMap((entry) => (SPACE_SEPARATED_NUMBERS.test(entry) ? entry.split(" ") : [entry]))
    .filter(Boolean);
  return [...new Set(postcodes)];
}

export function summarizePostcodes(postcodes: string[]): string {
  if (postcodes.length === 0) return "Chosen by name";
  const summary = postcodes.slice(0, SUMMARY_POSTCODE_COUNT).join(", ");
  const hiddenCount = postcodes.length - SUMMARY_POSTCODE_COUNT;
  return hiddenCount > 0 ? `${summary} +${hiddenCount}` : summary;
}
