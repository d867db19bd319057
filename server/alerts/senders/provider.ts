import type { PushMessage, PushOutcome } from '../../model/push-sender';

/** The push service of one platform. Both take one request per message. */
export interface PushProvider {
  /** Rejects when no response arrives. */
  sendMessage(message: PushMessage): Promise<PushOutcome>;
  close(): void;
}
