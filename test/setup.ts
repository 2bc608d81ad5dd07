import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

import { DEFAULT_NOW, setNow } from "./clock";
import { fetchFromMockApi, resetMockApi } from "./mock-api";

process.env.EXPO_PUBLIC_API_URL = "https://api.slipway.test";

configure({ asyncUtilTimeout: 10_000 });

// React Query notifies its observers from a timer, outside any `act` scope of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));

// Timers are real, so a debounce or a list's first frame can fire between any two awaits, where no
// `act` scope can enclose it. Every other error is still printed.
const printError = console.error;
console.error = (message: unknown, ...details: unknown[]) => {
  if (!String(message).includes("was not wrapped in act(")) printError(message, ...details);
};

beforeEach(async () => {
  setNow(DEFAULT_NOW);
  resetMockApi();
  globalThis.fetch = fetchFromMockApi;
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
