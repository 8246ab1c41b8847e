const MIN_UNREFERENCED_DELAY_MS = 60_000;

// RTK Query starts a one-hour timer for each unused response, also for one that
// arrives after its test has ended. Such a timer must not keep Jest running.
const setReferencedTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...callbackArguments) => {
  const timer = setReferencedTimeout(callback, delayMs, ...callbackArguments);
  return delayMs >= MIN_UNREFERENCED_DELAY_MS ? timer.unref() : timer;
};
