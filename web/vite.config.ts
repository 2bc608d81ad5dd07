import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vite";

const rootDirectory = fileURLToPath(new URL(".", import.meta.url));
const outputDirectory = join(rootDirectory, "../server/slipway/pages/dist");

const pageEntries = readdirSync(rootDirectory)
  .map((name) => join(rootDirectory, name, "index.html"))
  .filter((path) => existsSync(path));

/** Builds each directory that has an index.html as a page, then the embed script. */
export default defineConfig({
  root: rootDirectory,
  publicDir: false,
  environments: {
    client: {
      build: {
        outDir: outputDirectory,
        emptyOutDir: true,
        modulePreload: { polyfill: false },
        rolldownOptions: { input: pageEntries },
      },
    },
    // A classic script with a fixed name, because other sites link to it.
    embed: {
      consumer: "client",
      build: {
        outDir: outputDirectory,
        emptyOutDir: false,
        rolldownOptions: {
          input: join(rootDirectory, "embed/embed.ts"),
          output: { format: "iife", entryFileNames: "embed.js" },
        },
      },
    },
  },
  builder: {},
});
