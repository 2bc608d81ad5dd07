import { focusManager } from "@tanstack/react-query";

import { MINUTE_MS } from "./time";

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

export function getCurrentMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function scheduleTick(): void {
  timer = setTimeout(
    () => {
      scheduleTick();
      listeners.forEach((listener) => listener());
    },
    MINUTE_MS - (Date.now() % MINUTE_MS),
  );
}

/** Calls `listener` at the start of each minute, and when the app returns to the foreground. */
export function subscribeToMinutes(listener: () => void): () => void {
  if (listeners.size === 0) scheduleTick();
  listeners.add(listener);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    unsubscribeFromFocus();
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}
