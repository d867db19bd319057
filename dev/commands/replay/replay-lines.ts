import { storeBatch } from '@egx/server/pipeline/intake';
import type { Runtime } from '@egx/server/runtime';
import { sortBy } from 'es-toolkit';
import { FEED_NAME, type FeedLine } from '../../stand-ins/feed-file';
import { waitForPipeline } from '../../tooling/pipeline';

interface TimedBatch {
  time: Date;
  items: unknown[];
  quotes: unknown[];
}

/** Feeds `lines` to the pipeline as a live feed would, calling `setTime` before each batch. */
export async function replayLines(
  runtime: Runtime,
  lines: FeedLine[],
  setTime: (time: Date) => void,
): Promise<void> {
  // An empty first import, so that the records count as live and not as a backfill.
  await storeBatch(runtime, FEED_NAME, { items: [], quotes: [] });
  for (const batch of groupIntoBatches(lines)) {
    setTime(batch.time);
    await storeBatch(runtime, FEED_NAME, batch);
    await waitForPipeline(runtime);
  }
}

/**
 * Items keep their file order and time never decreases, so an item older than its predecessor arrives late.
 * A quote arrives with the first batch at or after its `asOf`; later quotes cannot affect an event.
 */
function groupIntoBatches(lines: FeedLine[]): TimedBatch[] {
  const batches: TimedBatch[] = [];
  for (const { time, record } of lines.filter((line) => line.type === 'item')) {
    const lastBatch = batches.at(-1);
    if (lastBatch && time <= lastBatch.time) lastBatch.items.push(record);
    else batches.push({ time, items: [record], quotes: [] });
  }

  const quoteLines = lines.filter((line) => line.type === 'quote');
  let batchIndex = 0;
  for (const { time, record } of sortBy(quoteLines, ['time'])) {
    while (time > (batches[batchIndex]?.time ?? time)) batchIndex += 1;
    batches[batchIndex]?.quotes.push(record);
  }
  return batches;
}
