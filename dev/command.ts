import { constants } from 'node:os';
import { SettingsError } from '@egx/server/settings';
import { getErrorCode, SetupError } from './errors';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
/** By shell convention, an interrupted command exits with this value plus the signal's number. */
const SIGNAL_EXIT_CODE_BASE = 128;

/**
 * Runs a command's main function, and prints a stack trace only for an unexpected error.
 * A stop signal aborts `signal` instead of ending the process, so that `main` can clean up.
 */
export async function runCommand(main: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const controller = new AbortController();
  let failureExitCode = 1;
  for (const signalName of STOP_SIGNALS) {
    // Not `once`: on Ctrl-C, both the terminal and npm send the signal.
    process.on(signalName, () => {
      failureExitCode = SIGNAL_EXIT_CODE_BASE + constants.signals[signalName];
      controller.abort();
    });
  }
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', (error) => {
    if (getErrorCode(error) !== 'EPIPE') throw error;
  });

  try {
    await main(controller.signal);
  } catch (error) {
    process.exitCode = failureExitCode;
    if (controller.signal.aborted) return;
    console.error(error instanceof SetupError || error instanceof SettingsError ? error.message : error);
  }
}
