import { useCallback, useLayoutEffect, useState } from "preact/hooks";

import { readSessionItem, writeSessionItem } from "../shared/session-storage";
import { widgetKey } from "./api";
import { type Draft, EMPTY_DRAFT, removePersonalDetails, type UpdateDraft } from "./draft";
import { isEmbedded, sendToHost } from "./embedding";

const STORAGE_KEY = `slipway:draft:1:${widgetKey}`;

function readDraft(): Draft {
  try {
    const hostCopy = isEmbedded ? decodeURIComponent(location.hash.slice(1)) : "";
    return { ...EMPTY_DRAFT, ...JSON.parse(readSessionItem(STORAGE_KEY) ?? (hostCopy || "{}")) };
  } catch {
    return EMPTY_DRAFT;
  }
}

function writeDraft(draft: Draft): void {
  writeSessionItem(STORAGE_KEY, JSON.stringify(draft));
  sendToHost({ type: "slipway:save", draft: JSON.stringify(removePersonalDetails(draft)) });
}

/**
 * The draft of this tab, which survives a reload without a cookie. Where third-party frames have
 * no storage, the embed script's copy still finds the customer's booking again.
 */
export function useDraft(): [Draft, UpdateDraft] {
  const [draft, setDraft] = useState(readDraft);
  useLayoutEffect(() => writeDraft(draft), [draft]);
  const updateDraft = useCallback<UpdateDraft>(
    (changes) => setDraft((current) => ({ ...current, ...changes })),
    [],
  );
  return [draft, updateDraft];
}
