import { SECOND_MS } from '@egx/rules/durations';
import { getMarketDay } from '@egx/rules/market-time';
import type { ImportListener, ImportProgress } from '../pipeline/history/import-history';
import type { AdminContext } from './context';

const PROGRESS_INTERVAL_MS = 5 * SECOND_MS;

/** Returns a function that prints to standard error, and drops the lines that follow another too soon. */
export function createProgressPrinter(output: AdminContext['output']): (line: string) => void {
  let printedAtMs = -Infinity;
  return (line) => {
    if (performance.now() - printedAtMs < PROGRESS_INTERVAL_MS) return;
    printedAtMs = performance.now();
    output.error(line);
  };
}

export function createImportListener(output: AdminContext['output']): ImportListener {
  const printProgress = createProgressPrinter(output);
  return {
    onProgress(progress) {
      if (progress.position)
        printProgress(`At ${getMarketDay(progress.position)}: ${describeProgress(progress)}`);
    },
    onRejection: ({ location, reason }) => output.error(`Set aside ${location}: ${reason}`),
  };
}

export function describeProgress({ addedCount, knownCount, rejectedCount }: ImportProgress): string {
  return `${addedCount} items added, ${knownCount} stored already, ${rejectedCount} set aside`;
}
