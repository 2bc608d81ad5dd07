// Browsers deny storage to some frames. Reads then find nothing and writes are dropped.

export function readSessionItem(key: string): string | null {
  try {
    return sessionStorage.getItem(key);
  } catch {
    return null;
  }
}

export function writeSessionItem(key: string, value: string): void {
  try {
    sessionStorage.setItem(key, value);
  } catch {
    // The value then lasts only until the page reloads.
  }
}
