import { once } from 'es-toolkit';
import type { Logger } from 'pino';
import type { ErrorReporter } from './monitoring/error-reporter';
import { createLogger } from './monitoring/logger';

/** With the error reporter's flush, it stays below the 30 seconds after which Kubernetes sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

interface RunningServer {
  runtime: { log: Logger; errorReporter?: ErrorReporter };
  stop: () => Promise<void>;
}

/** Logs and reports an uncaught exception or unhandled rejection, then exits with code 1. */
export function exitOnCrash(errorReporter: ErrorReporter | undefined): void {
  const log = createLogger('fatal', { errorReporter });
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'server crashed');
    void exitProcess(1, errorReporter);
  });
}

/** Stops the server on SIGINT or SIGTERM. A job that the timeout interrupts is retried by another process. */
export function exitOnSignal({ runtime: { log, errorReporter }, stop }: RunningServer): void {
  // On Ctrl-C, both the terminal and npm send the signal.
  const handleSignal = once((signal: NodeJS.Signals) => {
    log.info({ signal }, 'server stopping');
    setTimeout(() => {
      log.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
      void exitProcess(1, errorReporter);
    }, SHUTDOWN_TIMEOUT_MS);
    void stop().then(() => {
      log.info('server stopped');
      return exitProcess(0, errorReporter);
    });
  });
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}

async function exitProcess(exitCode: number, errorReporter: ErrorReporter | undefined): Promise<void> {
  await errorReporter?.flushReports();
  process.exit(exitCode);
}
