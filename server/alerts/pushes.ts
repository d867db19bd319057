import type { DevicePlatform, PushNotification } from '@egx/rules/alerts';
import { SECOND_MS } from '@egx/rules/durations';
import type { Language } from '@egx/rules/language';
import { chunk, countBy, flatMapAsync, uniq, zipWith } from 'es-toolkit';
import type { Logger } from 'pino';
import { MAX_PUSH_BATCH_SIZE, type PushOutcome, type PushSender } from '../model/push-sender';
import type { AlertRow } from './tables';

/** Bounds the memory of the requests that wait for a provider. */
const MAX_CONCURRENT_BATCHES = 10;

export interface Recipient {
  userId: number;
  deviceId: number;
  token: string;
  lang: Language;
}

export interface Push {
  recipient: Recipient;
  alert: AlertRow;
  notification: PushNotification;
}

export interface Attempt {
  userId: number;
  deviceId: number;
  alertId: number;
  outcome: PushOutcome;
}

/** Once a provider has failed a whole batch, the batches that have not started get that outcome without a request. */
export function sendPushes(
  sender: PushSender,
  platform: DevicePlatform,
  pushes: Push[],
  now: Date,
): Promise<Attempt[]> {
  let outageOutcomes: PushOutcome[] | undefined;

  async function sendBatch(batch: Push[]): Promise<PushOutcome[]> {
    if (outageOutcomes) return outageOutcomes.slice(0, batch.length);
    const messages = batch.map(({ recipient: { token }, alert, notification }) => ({
      token,
      platform,
      notification,
      ttlSeconds: Math.floor((alert.expiresAt.getTime() - now.getTime()) / SECOND_MS),
    }));
    const outcomes = await sender
      .sendBatch(messages)
      .catch((error: unknown) =>
        batch.map((): PushOutcome => ({ status: 'retryable', reason: String(error) })),
      );
    if (outcomes.every(({ status }) => status === 'retryable')) outageOutcomes = outcomes;
    return outcomes;
  }

  return flatMapAsync(
    chunk(pushes, MAX_PUSH_BATCH_SIZE),
    async (batch) => zipWith(batch, await sendBatch(batch), createAttempt),
    { concurrency: MAX_CONCURRENT_BATCHES },
  );
}

export function logFailures(log: Logger, attempts: Attempt[], willRetry: boolean): void {
  const reasons = attempts.flatMap(({ outcome }) => ('reason' in outcome ? outcome.reason : []));
  if (reasons.length === 0) return;
  const alertIds = uniq(attempts.map(({ alertId }) => alertId));
  log[willRetry ? 'warn' : 'error'](
    { alertIds, reasons: countBy(reasons, String), willRetry },
    'pushes failed',
  );
}

function createAttempt({ recipient: { userId, deviceId }, alert }: Push, outcome: PushOutcome): Attempt {
  return { userId, deviceId, alertId: alert.id, outcome };
}
