const MAX_ENTRY_COUNT = 2000;

/** Caches the results of a pure function of strings. A full cache starts again empty. */
export function memoize<Parameters extends string[], Result>(
  compute: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const results = new Map<string, Result>();
  return (...parameters) => {
    const key = parameters.join("\n");
    if (results.size >= MAX_ENTRY_COUNT) results.clear();
    const result = results.get(key) ?? compute(...parameters);
    results.set(key, result);
    return result;
  };
}
