import { Repeater, SlidingBuffer } from '@repeaterjs/repeater';
import { minBy } from 'es-toolkit';
import { subscribe, type ExecutionArgs, type ExecutionResult } from 'graphql';
import type { Logger } from 'pino';
import { ApiError, maskUnexpectedError } from '../../platform/errors';
import { API_LIMITS } from '../../platform/http/limits';

/** A subscriber that is further behind loses its oldest results. */
const MAX_BUFFERED_RESULTS = 1000;

interface Listener {
  pushResult: (result: ExecutionResult) => unknown;
  stop: () => void;
}

interface SharedSubscription {
  source: string;
  listeners: Set<Listener>;
  controller: AbortController;
}

/** Returns a `subscribe` that runs each document once, and passes its results to all of that document's subscribers. */
export function createSharedSubscriber(log: Logger): (args: ExecutionArgs) => AsyncIterable<ExecutionResult> {
  const subscriptions = new Map<string, SharedSubscription>();

  function startSubscription(source: string, args: ExecutionArgs): SharedSubscription {
    if (subscriptions.size >= API_LIMITS.distinctSubscriptions) displaceSubscription();
    const subscription: SharedSubscription = {
      source,
      listeners: new Set(),
      controller: new AbortController(),
    };
    subscriptions.set(source, subscription);
    broadcastResults(args, subscription, log).catch((err: unknown) =>
      log.error({ err }, 'subscription failed'),
    );
    return subscription;
  }

  function endSubscription({ source, controller }: SharedSubscription): void {
    if (controller.signal.aborted) return;
    subscriptions.delete(source);
    controller.abort();
  }

  /** Ends the document with the fewest subscribers. Refusing the new one would let one client keep the app's out. */
  function displaceSubscription(): void {
    const subscription = minBy([...subscriptions.values()], ({ listeners }) => listeners.size);
    if (!subscription) return;
    endSubscription(subscription);
    const message = `The server runs at most ${API_LIMITS.distinctSubscriptions} distinct subscriptions`;
    for (const { pushResult, stop } of subscription.listeners) {
      pushResult({ errors: [new ApiError('RATE_LIMITED', message)] });
      stop();
    }
  }

  return (args) =>
    new Repeater<ExecutionResult>(async (pushResult, stop) => {
      const source = args.document.loc?.source.body ?? '';
      const subscription = subscriptions.get(source) ?? startSubscription(source, args);
      const listener = { pushResult, stop };
      subscription.listeners.add(listener);
      await stop;
      subscription.listeners.delete(listener);
      if (subscription.listeners.size === 0) endSubscription(subscription);
    }, new SlidingBuffer(MAX_BUFFERED_RESULTS));
}

async function broadcastResults(
  args: ExecutionArgs,
  { listeners, controller: { signal } }: SharedSubscription,
  log: Logger,
): Promise<void> {
  function broadcastResult({ data, errors }: ExecutionResult): void {
    const result = { data, errors: errors?.map((error) => maskUnexpectedError(error, log)) };
    for (const { pushResult } of listeners) pushResult(result);
  }

  const results = await subscribe(args);
  if (!(Symbol.asyncIterator in results)) return broadcastResult(results);
  if (signal.aborted) await results.return();
  signal.addEventListener('abort', () => void results.return());
  for await (const result of results) broadcastResult(result);
}
