import { useEffect } from "preact/hooks";

import { isEmbedded } from "./embedding";

const INNER_STEP_STATE = "inner-step";

/** Makes the browser's Back button call `onBack`. An embedded widget leaves the history alone. */
export function useBrowserBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (isEmbedded) return;
    if (onBack && history.state !== INNER_STEP_STATE) history.pushState(INNER_STEP_STATE, "");

    function handlePopState(event: PopStateEvent) {
      if (event.state === INNER_STEP_STATE) return;
      if (onBack) onBack();
      else history.back();
    }
    window.addEventListener("popstate", handlePopState);
    return () => window.removeEventListener("popstate", handlePopState);
  }, [onBack]);
}
