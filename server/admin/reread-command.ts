import { getMarketDay } from '@egx/rules/market-time';
import { TEXT_FIELDS } from '@egx/rules/review';
import type { Command } from 'commander';
import { isEqual, pick, pickBy } from 'es-toolkit';
import type { EventChange } from '../events/change';
import type { EventRow } from '../events/tables';
import { listActions } from '../model/reading';
import { rereadItems } from '../pipeline/reread';
import { runWithWorkers } from '../pipeline/workers/pool';
import { AdminError, runWithPipeline, type AdminContext } from './context';
import { createProgressPrinter } from './progress';

export function addRereadCommand(program: Command, context: AdminContext): void {
  program
    .command('reread')
    .description('read again the items that an earlier release has read, newest first and without alerts')
    .option('--dry-run', 'print each event that would change as a JSON line, and store nothing')
    .action(({ dryRun = false }: { dryRun?: boolean }) => runReread(context, dryRun));
}

async function runReread(context: AdminContext, isDryRun: boolean): Promise<void> {
  const { output } = context;
  const printProgress = createProgressPrinter(output);
  const changedEventIds = new Set<string>();
  let failureCount = 0;

  function recordChange(change: EventChange): void {
    const description = describeChange(change);
    if (!description || changedEventIds.has(change.current.id)) return;
    changedEventIds.add(change.current.id);
    if (isDryRun) output.log(JSON.stringify(description));
  }

  await runWithPipeline(context, (runtime) =>
    runWithWorkers(async (workers) => {
      for await (const { cursor, changes, failures } of rereadItems(runtime, { workers, isDryRun })) {
        changes.forEach(recordChange);
        for (const { location, reason } of failures) output.error(`Cannot reread ${location}: ${reason}`);
        failureCount += failures.length;
        printProgress(`At ${getMarketDay(cursor)}: ${changedEventIds.size} events differ`);
      }
    }),
  );
  // A pipe receives only the JSON lines of a dry run.
  if (isDryRun) output.error(`Dry run, nothing stored: ${changedEventIds.size} events would change.`);
  else output.log(`${changedEventIds.size} events changed.`);
  if (failureCount > 0) throw new AdminError(`${failureCount} items keep their earlier reading.`);
}

/** Returns null when the event is unchanged. `before` is null for an event that the reread creates. */
function describeChange({ previous, current }: EventChange): object | null {
  const before = selectComparedFields(previous);
  const after = selectComparedFields(current);
  const isChanged = (_value: unknown, field: string): boolean => !isEqual(before[field], after[field]);
  if (isEqual(before, after)) return null;
  const day = getMarketDay(current.rankedAt);
  return previous.scoredAt
    ? { day, eventId: current.id, before: pickBy(before, isChanged), after: pickBy(after, isChanged) }
    : { day, eventId: null, before: null, after };
}

function selectComparedFields(event: EventRow): Record<string, unknown> {
  return {
    ...pick(event, ['status', 'mergedInto', 'standing', 'importance', 'sourceCount', ...TEXT_FIELDS]),
    companyIds: event.reading.companyIds,
    actions: listActions(event.reading).map((action) => pick(action, ['topic', 'stage', 'facts'])),
  };
}
