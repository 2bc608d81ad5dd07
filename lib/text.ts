/** `formatCount(2, "vest")` is "2 vests"; `formatCount(2, "craft", "craft")` is "2 craft". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "Full tank · 2 vests". Empty details are left out. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}
