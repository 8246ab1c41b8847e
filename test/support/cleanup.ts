const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.unshift(cleanup);
}

export async function runCleanups() {
  const errors = [];
  for (const cleanup of cleanups.splice(0)) {
    try {
      await cleanup();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
