// RTK Query starts timers of up to one hour for a response, also for one that
// arrives after its test has ended. Such a timer must not keep Jest running.
const setReferencedTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...timerArguments) =>
  setReferencedTimeout(...timerArguments).unref();
