import type { Runtime } from '../runtime';
import { waitForTimeout } from '../timers';
import { storeBatch } from './intake';
import type { MarketFeed } from './market-feed';

/** Polls each feed in its own loop. Returns a function that stops the loops. */
export function startPolling(runtime: Runtime): () => Promise<void> {
  const controller = new AbortController();
  const loops = runtime.feeds.map((feed) => pollFeed(runtime, feed, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}

async function pollFeed(runtime: Runtime, feed: MarketFeed, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await storeBatch(runtime, feed.name, await feed.fetchBatch({ signal }));
    } catch (err) {
      if (!signal.aborted) runtime.log.error({ err, feed: feed.name }, 'feed poll failed');
    }
    await waitForTimeout(feed.pollIntervalMs, signal);
  }
}
