// Starts the dev server, Metro for phones and the browser preview, and stops them together.
// It imports only Node's own modules, so that it can report missing packages.

import { spawn, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

const ROOT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");
const EXPO_PATH = path.join(ROOT_DIRECTORY, "node_modules/.bin/expo");

const ports = {
  PORT: process.env.PORT ?? "8000",
  METRO_PORT: process.env.METRO_PORT ?? "8081",
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? "8082",
};
const serverUrl = `http://localhost:${ports.PORT}`;
const previewUrl = `http://localhost:${ports.PREVIEW_PORT}`;
const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanAddress();
const lanServerUrl = `http://${lanAddress}:${ports.PORT}`;

const childProcesses = [];
let isStopping = false;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkPackages() {
  if (!existsSync(EXPO_PATH)) exitWithError("The app's packages are missing. Run: npm ci");
  if (spawnSync(PYTHON_PATH, ["-c", "import alembic, psycopg, uvicorn"]).status !== 0) {
    exitWithError(
      "The server's packages are missing. Run: python3 -m venv server/.venv && " +
        "server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
  }
}

async function checkPorts() {
  for (const [variableName, port] of Object.entries(ports)) {
    const probe = createServer().on("error", () =>
      exitWithError(`Port ${port} is in use. Stop what is using it, or set ${variableName}.`),
    );
    await new Promise((resolve) => probe.listen(Number(port), () => probe.close(resolve)));
  }
}

/** Returns this computer's address on the network that a phone is most likely to share. */
function getLanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  const findByPrefix = (prefix) => addresses.find((address) => address.startsWith(prefix));
  return findByPrefix("192.168.") ?? findByPrefix("10.") ?? addresses[0] ?? "localhost";
}

function stopProcesses(exitCode) {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  for (const childProcess of childProcesses) childProcess.kill("SIGTERM");
}

function startProcess(command, commandArguments, { cwd = ROOT_DIRECTORY, env, stdio }) {
  const childProcess = spawn(command, commandArguments, {
    cwd,
    stdio,
    env: { ...process.env, ...env },
  });
  childProcess.on("exit", (exitCode) => stopProcesses(exitCode ?? 0));
  childProcesses.push(childProcess);
}

async function waitForUrl(url) {
  while (!isStopping && !(await fetch(url).catch(() => null))?.ok) await sleep(200);
}

function buildWebPages() {
  const { status } = spawnSync("npm", ["run", "-s", "build:web", "--", "--logLevel", "error"], {
    cwd: ROOT_DIRECTORY,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(status ?? 1);
}

async function startDevelopment() {
  checkPackages();
  await checkPorts();
  buildWebPages();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopProcesses(0));

  startProcess(PYTHON_PATH, ["-m", "dev"], {
    cwd: SERVER_DIRECTORY,
    env: { PORT: ports.PORT, PUBLIC_URL: process.env.PUBLIC_URL ?? lanServerUrl },
    stdio: ["ignore", "inherit", "inherit"],
  });
  await waitForUrl(`${serverUrl}/health`);
  if (isStopping) return;

  startProcess(EXPO_PATH, ["start", "--port", ports.PREVIEW_PORT, "--web", "dev"], {
    env: { EXPO_OFFLINE: "1", BROWSER: "none", EXPO_PUBLIC_API_URL: serverUrl },
    stdio: ["ignore", "ignore", "inherit"],
  });
  await waitForUrl(previewUrl);
  if (isStopping) return;

  console.log(`
  Browser preview  ${previewUrl}
  Phone (Expo Go)  exp://${lanAddress}:${ports.METRO_PORT}
  Server           ${serverUrl}
  Sent messages    ${serverUrl}/dev/

  Press Ctrl-C to stop.
`);

  // Expo prints its QR code and reads its keyboard commands only when it owns the terminal.
  startProcess(EXPO_PATH, ["start", "--port", ports.METRO_PORT], {
    env: {
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: lanServerUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    stdio: "inherit",
  });
}

await startDevelopment();
