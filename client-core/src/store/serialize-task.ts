/**
 * Returns a function that runs `task` one run at a time. The calls made during
 * a run share one following run, so each call sees the state that preceded it.
 */
export function serializeTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= lastRun.then(startRun, startRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
