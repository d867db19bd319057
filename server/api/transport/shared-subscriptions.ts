import { Repeater, SlidingBuffer } from '@repeaterjs/repeater';
import { subscribe, type DocumentNode, type ExecutionArgs, type ExecutionResult } from 'graphql';
import type { Logger } from 'pino';
import { maskUnexpectedError } from '../../platform/errors';

/** A subscriber that is further behind loses its oldest results. */
const MAX_BUFFERED_RESULTS = 1000;

interface SharedSubscription {
  listeners: Set<(result: ExecutionResult) => unknown>;
  controller: AbortController;
}

/** Returns a `subscribe` that runs each document once, and passes its results to all of that document's subscribers. */
export function createSharedSubscriber(log: Logger): (args: ExecutionArgs) => AsyncIterable<ExecutionResult> {
  const subscriptions = new Map<DocumentNode, SharedSubscription>();

  function startSubscription(args: ExecutionArgs): SharedSubscription {
    const subscription: SharedSubscription = { listeners: new Set(), controller: new AbortController() };
    subscriptions.set(args.document, subscription);
    broadcastResults(args, subscription, log).catch((err: unknown) =>
      log.error({ err }, 'subscription failed'),
    );
    return subscription;
  }

  return (args) =>
    new Repeater<ExecutionResult>(async (pushResult, unsubscription) => {
      const { listeners, controller } = subscriptions.get(args.document) ?? startSubscription(args);
      listeners.add(pushResult);
      await unsubscription;
      listeners.delete(pushResult);
      if (listeners.size > 0) return;
      subscriptions.delete(args.document);
      controller.abort();
    }, new SlidingBuffer(MAX_BUFFERED_RESULTS));
}

async function broadcastResults(
  args: ExecutionArgs,
  { listeners, controller: { signal } }: SharedSubscription,
  log: Logger,
): Promise<void> {
  function broadcastResult({ data, errors }: ExecutionResult): void {
    const result = { data, errors: errors?.map((error) => maskUnexpectedError(error, log)) };
    for (const pushResult of listeners) pushResult(result);
  }

  const results = await subscribe(args);
  if (!(Symbol.asyncIterator in results)) return broadcastResult(results);
  if (signal.aborted) await results.return();
  signal.addEventListener('abort', () => void results.return());
  for await (const result of results) broadcastResult(result);
}
