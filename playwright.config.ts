import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/browser-path";
import {
  CLOCK_START,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_PORT,
  SERVER_URL,
  TIME_ZONE,
} from "./e2e/support/environment";

/** The tests use their own database on the PostgreSQL server that `DATABASE_URL` names. */
function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgresql:///slipway");
  url.pathname += "_e2e";
  return url.href;
}

// The server's clock restarts with each run, so rows from an earlier run would lie in its future.
const DROP_DATABASE_SCRIPT =
  "from dev.databases import drop_database, get_database_url; drop_database(get_database_url())";

const SERVER_COMMAND = [
  "npm run -s build:web -- --logLevel error",
  "cd server",
  `.venv/bin/python -c "${DROP_DATABASE_SCRIPT}"`,
  ".venv/bin/python -m dev",
].join(" && ");

const reuseExistingServer = process.env.E2E_REUSE_SERVERS === "1";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: "server",
      command: SERVER_COMMAND,
      url: `${SERVER_URL}/health`,
      env: {
        PORT: SERVER_PORT,
        DATABASE_URL: getTestDatabaseUrl(),
        HOST: "127.0.0.1",
        DEMO: "0",
        CLOCK_START,
      },
      reuseExistingServer,
      timeout: 180_000,
    },
    {
      name: "preview",
      command: `npx expo start --web --port ${PREVIEW_PORT} dev`,
      url: PREVIEW_URL,
      env: { EXPO_OFFLINE: "1", CI: "1", BROWSER: "none", EXPO_PUBLIC_API_URL: SERVER_URL },
      reuseExistingServer,
      timeout: 180_000,
    },
  ],
});
