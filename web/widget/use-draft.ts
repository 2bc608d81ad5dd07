import { useCallback, useLayoutEffect, useState } from "preact/hooks";

import { widgetKey } from "./api";
import { type Draft, EMPTY_DRAFT, type UpdateDraft } from "./draft";

const STORAGE_KEY = `slipway:draft:1:${widgetKey}`;

function readDraft(): Draft {
  try {
    return { ...EMPTY_DRAFT, ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? "{}") };
  } catch {
    return EMPTY_DRAFT;
  }
}

function writeDraft(draft: Draft): void {
  try {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(draft));
  } catch {
    // A browser may deny storage to a third-party frame. The draft then lasts until a reload.
  }
}

/** The draft of this tab. It survives a reload and needs no cookie. */
export function useDraft(): [Draft, UpdateDraft] {
  const [draft, setDraft] = useState(readDraft);
  useLayoutEffect(() => writeDraft(draft), [draft]);
  const updateDraft = useCallback<UpdateDraft>(
    (changes) => setDraft((current) => ({ ...current, ...changes })),
    [],
  );
  return [draft, updateDraft];
}
