export interface ThrottledTask {
  requestRun(): void;
  cancel(): void;
}

/**
 * Runs `task` on request, leaving at least `intervalMs` between runs. Requests in between are
 * merged into one later run, and a run that rejects is repeated.
 */
export function createThrottledTask(task: () => Promise<void>, intervalMs: number): ThrottledTask {
  let state: "idle" | "busy" | "cancelled" = "idle";
  let isRunRequested = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    isRunRequested = false;
    await task().catch(() => (isRunRequested = true));
    if (state === "cancelled") return;
    timer = setTimeout(() => {
      state = "idle";
      if (isRunRequested) requestRun();
    }, intervalMs);
  }

  function requestRun(): void {
    isRunRequested = true;
    if (state !== "idle") return;
    state = "busy";
    void runTask();
  }

  function cancel(): void {
    state = "cancelled";
    clearTimeout(timer);
  }

  return { requestRun, cancel };
}
