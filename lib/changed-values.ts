/** Keeps the entries that differ from `original`, so that a save does not undo a concurrent edit. */
export function pickChangedValues<Values extends object>(
  values: Values,
  original: Record<keyof Values, unknown>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
