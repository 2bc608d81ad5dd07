const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// These directories hold no app code; the server's virtual environment is slow to crawl.
const blockedDirectoryPatterns = ["server", "test-results", "playwright-report"].map((name) => {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")}`);
});
config.resolver.blockList = [config.resolver.blockList, blockedDirectoryPatterns].flat();

module.exports = config;
