const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").replaceAll("_", " ").toLowerCase();
}

/** Returns whether `text` contains every word of `search`, ignoring case and diacritics. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
