/** Runs `cleanups` in order, then throws the first error. A skipped one could keep the process from exiting. */
export async function runCleanups(cleanups: (() => unknown)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const cleanUp of cleanups) {
    try {
      await cleanUp();
    } catch (error) {
      errors.push(error);
    }
  }
  // Later errors are usually consequences of the first.
  if (errors.length > 0) throw errors[0];
}
