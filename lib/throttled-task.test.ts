import { createThrottledTask } from "@/lib/throttled-task";

const INTERVAL_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("merges requests during the interval into one later run", async () => {
  const task = jest.fn(async () => {});
  const { requestRun } = createThrottledTask(task, INTERVAL_MS);
  [1, 2, 3].forEach(requestRun);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(INTERVAL_MS * 5);
  expect(task).toHaveBeenCalledTimes(2);
});

test("repeats a run that rejects until it is cancelled", async () => {
  const task = jest.fn(() => Promise.reject(new Error("offline")));
  const { requestRun, cancel } = createThrottledTask(task, INTERVAL_MS);
  requestRun();
  await jest.advanceTimersByTimeAsync(INTERVAL_MS);
  cancel();
  await jest.advanceTimersByTimeAsync(INTERVAL_MS * 5);
  expect(task).toHaveBeenCalledTimes(2);
});
