import { readSessionItem, writeSessionItem } from "../shared/session-storage";
import type { FrameMessage, HostMessage } from "./messages";

const INITIAL_HEIGHT = 560;

/** Light text means a dark site. A framed page takes its colour scheme from its frame. */
function getHostColorScheme(element: Element): "light" | "dark" {
  const [, red, green, blue] =
    /^rgba?\((\d+), (\d+), (\d+)/.exec(getComputedStyle(element).color) ?? [];
  return Number(red) + Number(green) + Number(blue) > 3 * 160 ? "dark" : "light";
}

/** Inserts the booking widget before `script` and keeps the frame as tall as its content. */
function embedWidget(script: HTMLScriptElement): void {
  const { origin } = new URL(script.src);
  const widgetKey = encodeURIComponent(script.dataset.widgetKey ?? "");
  const storageKey = `slipway:embed:1:${widgetKey}`;
  const draft = encodeURIComponent(readSessionItem(storageKey) ?? "");
  const frame = document.createElement("iframe");
  frame.src = `${origin}/book/${widgetKey}?embedded#${draft}`;
  frame.title = "Book online";
  frame.style.cssText =
    "display:block;box-sizing:content-box;width:100%;max-width:960px;margin:0 auto;" +
    `border:0;border-radius:16px;scroll-margin-top:80px;height:${INITIAL_HEIGHT}px`;
  frame.style.colorScheme = getHostColorScheme(script);

  function reportViewport(): void {
    const hiddenHeight = Math.max(0, frame.getBoundingClientRect().bottom - window.innerHeight);
    const message: HostMessage = { type: "slipway:viewport", hiddenHeight };
    frame.contentWindow?.postMessage(message, "*");
  }

  window.addEventListener("message", (event: MessageEvent<FrameMessage>) => {
    if (event.source !== frame.contentWindow || event.origin !== origin) return;
    if (event.data.type === "slipway:resize") {
      frame.style.height = `${event.data.height}px`;
    } else if (event.data.type === "slipway:save") {
      writeSessionItem(storageKey, event.data.draft);
    } else if (frame.getBoundingClientRect().top < 0) {
      frame.scrollIntoView({ behavior: "instant" });
    }
    reportViewport();
  });
  // The capture phase also reports scrolling of a container that holds the frame.
  window.addEventListener("scroll", reportViewport, { capture: true, passive: true });
  window.addEventListener("resize", reportViewport);
  script.before(frame);
}

embedWidget(document.currentScript as HTMLScriptElement);
