import { screen } from "@testing-library/react-native";
import type { FetchStatus } from "@tanstack/react-query";

import { renderWithProviders } from "@/test/render";

import { QueryState } from "./query-state";
import { Text } from "./text";

async function renderQueryState(state: {
  data?: string[];
  error?: Error;
  fetchStatus: FetchStatus;
}) {
  const query = { data: undefined, error: null, refetch: jest.fn(), ...state };
  const view = await renderWithProviders(
    <QueryState query={query} isEmpty={(names) => names.length === 0} empty={<Text>No craft</Text>}>
      {(names) => <Text>{names.join()}</Text>}
    </QueryState>,
  );
  return { ...view, query };
}

test("shows a skeleton during the first fetch", async () => {
  await renderQueryState({ fetchStatus: "fetching" });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("shows the offline state while the first fetch is paused", async () => {
  await renderQueryState({ fetchStatus: "paused" });

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});

test("refetches from the error state", async () => {
  const { user, query } = await renderQueryState({
    error: new Error("timeout"),
    fetchStatus: "idle",
  });

  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(query.refetch).toHaveBeenCalled();
});

test("prefers cached data to a refetch error", async () => {
  await renderQueryState({ data: ["Spark 1"], error: new Error("timeout"), fetchStatus: "idle" });

  expect(screen.getByText("Spark 1")).toBeOnTheScreen();
});

test("shows the empty state for empty data", async () => {
  await renderQueryState({ data: [], fetchStatus: "idle" });

  expect(screen.getByText("No craft")).toBeOnTheScreen();
});
