/**
 * Wraps `task` so that one run is active at a time. Any number of calls during a run share exactly
 * one more run, so each caller's promise covers a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let queuedRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    queuedRun = null;
    // Deferred, so that activeRun is set when `task` synchronously causes another call.
    activeRun = Promise.resolve()
      .then(task)
      .finally(() => {
        activeRun = null;
      });
    return activeRun;
  }

  return () => {
    if (activeRun) queuedRun ??= activeRun.then(startRun, startRun);
    return queuedRun ?? startRun();
  };
}
