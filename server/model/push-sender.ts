import type { DevicePlatform, PushNotification } from '@egx/rules/alerts';

export const MAX_PUSH_BATCH_SIZE = 100;

export interface PushMessage {
  token: string;
  platform: DevicePlatform;
  notification: PushNotification;
  /** How long the provider keeps the message for a device that is offline. */
  ttlSeconds: number;
}

export type PushOutcome =
  | { status: 'accepted' }
  /** The token will never work again. */
  | { status: 'unregistered' }
  /** `retryAfterSeconds` is the shortest delay that the provider allows. */
  | { status: 'retryable'; reason: string; retryAfterSeconds?: number }
  | { status: 'rejected'; reason: string };

export interface PushSender {
  /** Returns one outcome per message, in order, for at most `MAX_PUSH_BATCH_SIZE` messages. */
  sendBatch(messages: PushMessage[]): Promise<PushOutcome[]>;
  /** Closes the connections. The server calls it after its last send. */
  close(): Promise<void>;
}
