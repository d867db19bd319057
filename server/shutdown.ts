import { once } from 'es-toolkit';
import type { RunningServer } from './server';

/** Below the 30 seconds after which common process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Stops `server` on SIGINT or SIGTERM. A job that the timeout interrupts is retried by the next process. */
export function stopOnSignal({ runtime: { log }, stop }: RunningServer): void {
  // On Ctrl-C, both the terminal and npm send the signal.
  const handleSignal = once((signal: NodeJS.Signals) => {
    log.info({ signal }, 'server stopping');
    setTimeout(() => {
      throw new Error(`Shutdown exceeded its timeout of ${SHUTDOWN_TIMEOUT_MS} ms`);
    }, SHUTDOWN_TIMEOUT_MS);
    void stop().then(() => {
      log.info('server stopped');
      process.exit(0);
    });
  });
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
