// Fails if an exported phone bundle contains development or test code.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|benchmarks)\/|node_modules\/react-native-web\//;

const exportDirectory = process.argv[2];
const sourceMapPaths = readdirSync(exportDirectory, { recursive: true }).filter((filePath) =>
  filePath.endsWith(".map"),
);
if (sourceMapPaths.length === 0) throw new Error(`no source map in directory=${exportDirectory}`);

for (const sourceMapPath of sourceMapPaths) {
  const { sources } = JSON.parse(readFileSync(path.join(exportDirectory, sourceMapPath), "utf8"));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`bundle=${sourceMapPath} contains sources=${forbiddenSources.join(", ")}`);
  }
  console.log(`${path.dirname(sourceMapPath)}: ${sources.length} modules, none for development`);
}
