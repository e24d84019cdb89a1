interface SerialTask {
  /** Runs the task now, or once more after the run in progress. Resolves when no run is left. */
  requestRun: () => Promise<void>;
  cancelRuns: () => void;
}

/** Wraps a task so that runs never overlap. `runTask` resolves to the delay before its next run, or null. */
export function createSerialTask(runTask: () => Promise<number | null>): SerialTask {
  let currentRun: Promise<void> | null = null;
  let isRunRequested = false;
  let isCancelled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    let delayMs: number | null = null;
    try {
      while (isRunRequested && !isCancelled) {
        isRunRequested = false;
        delayMs = await runTask();
      }
    } finally {
      currentRun = null;
    }
    if (delayMs !== null && !isCancelled) timer = setTimeout(() => void requestRun(), delayMs);
  }

  function requestRun(): Promise<void> {
    if (isCancelled) return Promise.resolve();
    clearTimeout(timer);
    isRunRequested = true;
    currentRun ??= runWhileRequested();
    return currentRun;
  }

  function cancelRuns(): void {
    isCancelled = true;
    clearTimeout(timer);
  }

  return { requestRun, cancelRuns };
}
