const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Metro inlines the address, so a release bundle without one would crash on every launch.
if (process.env.NODE_ENV === "production" && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address for a release bundle");
}

const config = getDefaultConfig(__dirname);

// These directories hold no app code; the server's virtual environment is slow to crawl.
const blockedDirectoryPatterns = ["server", "test-results", "playwright-report"].map((name) => {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")}`);
});
config.resolver.blockList = [config.resolver.blockList, blockedDirectoryPatterns].flat();

module.exports = config;
