import { constants } from 'node:os';
import { ArchiveError } from '@egx/server/pipeline/history/errors';
import { runCleanups } from '@egx/server/platform/cleanups';
import { SettingsError } from '@egx/server/platform/environment';
import { CommandError, getErrorCode } from './errors';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
/** By shell convention, an interrupted command exits with this value plus the signal's number. */
const SIGNAL_EXIT_CODE_BASE = 128;
const PARENT_CHECK_INTERVAL_MS = 200;

interface CommandContext {
  /** Aborts on a stop signal, which does not end the process by itself. */
  signal: AbortSignal;
  /** Registers a function to run after `main`, in reverse order of registration. */
  addCleanup: (cleanUp: () => Promise<unknown>) => void;
}

/** Runs a command's main function, and prints a stack trace only for an unexpected error. */
export async function runCommand(main: (context: CommandContext) => Promise<void>): Promise<void> {
  const controller = new AbortController();
  let failureExitCode = 1;
  for (const signalName of STOP_SIGNALS) {
    // Not `once`: on Ctrl-C, both the terminal and npm send the signal.
    process.on(signalName, () => {
      failureExitCode = SIGNAL_EXIT_CODE_BASE + constants.signals[signalName];
      controller.abort();
    });
  }
  // npm forwards SIGTERM to the script's shell, and dash exits without passing it on.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) controller.abort();
  }, PARENT_CHECK_INTERVAL_MS).unref();
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', (error) => {
    if (getErrorCode(error) !== 'EPIPE') throw error;
  });

  const cleanups: (() => Promise<unknown>)[] = [];
  const addCleanup: CommandContext['addCleanup'] = (cleanUp) => cleanups.unshift(cleanUp);
  try {
    await runCleanups([() => main({ signal: controller.signal, addCleanup }), () => runCleanups(cleanups)]);
  } catch (error) {
    process.exitCode = failureExitCode;
    if (controller.signal.aborted) return;
    const isExpected =
      error instanceof CommandError || error instanceof SettingsError || error instanceof ArchiveError;
    console.error(isExpected ? error.message : error);
  }
}
