import type { FrameMessage, HostMessage } from "../embed/messages";

export const isEmbedded = new URLSearchParams(location.search).has("embedded");

/** The host may have any origin, so `message` must hold nothing that the customer typed. */
export function sendToHost(message: FrameMessage): void {
  if (isEmbedded) window.parent.postMessage(message, "*");
}

/** Reports the content height to the embed script and keeps the action bar in the host's view. */
export function connectToHost(): void {
  const root = document.documentElement;
  root.classList.add("is-embedded");
  new ResizeObserver(() => {
    sendToHost({
      type: "slipway:resize",
      height: Math.ceil(document.body.getBoundingClientRect().height),
    });
  }).observe(document.body);
  window.addEventListener("message", (event: MessageEvent<HostMessage | null>) => {
    if (event.source !== window.parent || event.data?.type !== "slipway:viewport") return;
    root.style.setProperty("--hidden-height", `${Math.round(event.data.hiddenHeight)}px`);
  });
}
