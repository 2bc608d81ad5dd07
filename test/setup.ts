import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

import { DEFAULT_NOW, setNow } from "./clock";
import { fetchFromMockApi, resetMockApi } from "./mock-api";

process.env.EXPO_PUBLIC_API_URL = "https://api.slipway.test";

configure({ asyncUtilTimeout: 10_000 });

// React Query notifies its observers from a timer, outside any `act` scope of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  // Timers are real, so a debounce or a list's first frame can fire between any two awaits, where
  // no `act` scope can enclose it. `act`, `findBy` and `userEvent` still flush their own updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  setNow(DEFAULT_NOW);
  resetMockApi();
  globalThis.fetch = fetchFromMockApi;
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
