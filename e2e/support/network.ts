import type { Page } from "@playwright/test";

import { SERVER_URL } from "./environment";

const SERVER_ROUTES = `${SERVER_URL}/**`;
const OFFLINE_STORAGE_KEY = "e2e.offline";

export interface Network {
  /** With `isDetected: false`, the device still reports a connection, as in a dead zone. */
  disconnect(options?: { isDetected?: boolean }): Promise<void>;
  reconnect(): Promise<void>;
}

/** Cuts the app off from the server only, so that a reload still loads it, like a cold start. */
export async function createNetwork(page: Page): Promise<Network> {
  await page.addInitScript((key) => {
    Object.defineProperty(navigator, "onLine", { get: () => !sessionStorage.getItem(key) });
  }, OFFLINE_STORAGE_KEY);

  const reportConnection = (isOnline: boolean) =>
    page.evaluate(
      ([key, eventName]) => {
        sessionStorage.setItem(key, eventName === "offline" ? "1" : "");
        window.dispatchEvent(new Event(eventName));
      },
      [OFFLINE_STORAGE_KEY, isOnline ? "online" : "offline"] as const,
    );

  return {
    async disconnect({ isDetected = true } = {}) {
      await page.route(SERVER_ROUTES, (route) => route.abort("internetdisconnected"));
      if (isDetected) await reportConnection(false);
    },
    async reconnect() {
      await page.unroute(SERVER_ROUTES);
      await reportConnection(true);
    },
  };
}
