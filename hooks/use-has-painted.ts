import { useDeferredValue } from "react";

/** False in a component's first render, so that parts outside the viewport can mount after it. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}
