import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createConnectionConfig, sendHeartbeats } from './connection';
import type { Database } from './database';

const CHANNELS = ['job_queued', 'event_published', 'event_withdrawn', 'companies_changed'] as const;
type Channel = (typeof CHANNELS)[number];

const RECONNECT_DELAY_MS = 500;

export interface NotificationListener {
  onNotification(channel: Channel, handler: (payload: string) => unknown): void;
  /** PostgreSQL drops notifications while the connection is down, so caches reload here. */
  onReconnect(handler: () => unknown): void;
  close(): Promise<void>;
}

/** Sends one notification per payload to every server process. In a transaction, it is sent on commit. */
export async function sendNotifications(db: Database, channel: Channel, payloads: string[]): Promise<void> {
  if (payloads.length === 0) return;
  await sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
}

/** Listens on its own connection, and replaces it when it fails or is silent for `timeoutMs`. */
export async function startNotificationListener(
  databaseUrl: string,
  log: Logger,
  timeoutMs: number,
): Promise<NotificationListener> {
  const emitter = new EventEmitter({ captureRejections: true });
  emitter.on('error', (err: unknown) => log.error({ err }, 'notification handler failed'));
  let currentClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function openConnection(): Promise<void> {
    const client = new pg.Client(createConnectionConfig(databaseUrl, timeoutMs));
    currentClient = client;
    client.on('error', (err) => log.warn({ err }, 'LISTEN connection lost'));
    client.on('notification', ({ channel, payload }) => emitter.emit(channel, payload));
    await client.connect();
    await client.query(CHANNELS.map((channel) => `listen ${channel}`).join(';'));
    const heartbeat = new AbortController();
    sendHeartbeats(client, timeoutMs, heartbeat.signal).catch(() => client.end());
    client.once('end', () => {
      heartbeat.abort();
      scheduleReconnect();
    });
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      openConnection().then(() => emitter.emit('reconnect'), scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await openConnection();
  return {
    onNotification: (channel, handler) => void emitter.on(channel, handler),
    onReconnect: (handler) => void emitter.on('reconnect', handler),
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await currentClient?.end();
    },
  };
}
