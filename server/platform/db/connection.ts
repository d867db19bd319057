import { Socket } from 'node:net';
import { SECOND_MS } from '@egx/rules/durations';
import type pg from 'pg';
import { waitForTimeout } from '../timers';

/** In a pool, it includes the wait for a free connection. */
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** Lets the error of `statement_timeout` arrive before the socket times out. */
const SOCKET_TIMEOUT_MARGIN_MS = SECOND_MS;
const HEARTBEATS_PER_TIMEOUT = 4;
/** PostgreSQL applies neither of its timeouts while a message is partly transferred, so TCP must detect the loss. */
const SERVER_TCP_OPTIONS = '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_user_timeout=30000';
/** PostgreSQL would compile a statement whose estimated cost is high, which takes longer than running any of ours. */
const PLANNER_OPTIONS = '-c jit=off';
const OPTIONS_PARAMETER = /(?<=[?&])options=[^&]*/;

/** Makes both ends close a connection that is silent for `timeoutMs`, which also releases its locks. */
export function createConnectionConfig(databaseUrl: string, timeoutMs: number): pg.ClientConfig {
  // pg would let the `options` of the URL replace ours, so they are moved after them.
  const urlOptions = new URLSearchParams(OPTIONS_PARAMETER.exec(databaseUrl)?.[0]).get('options');
  return {
    connectionString: databaseUrl.replace(OPTIONS_PARAMETER, ''),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    options: [SERVER_TCP_OPTIONS, PLANNER_OPTIONS, urlOptions].join(' '),
    // `query_timeout` would reject the query, but leave the dead connection in the pool.
    stream: () => createSocket(timeoutMs + SOCKET_TIMEOUT_MARGIN_MS),
  };
}

/** Keeps an otherwise idle connection within its `timeoutMs`, until `signal` aborts or the connection fails. */
export async function sendHeartbeats(
  client: pg.ClientBase,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await client.query('select');
    await waitForTimeout(timeoutMs / HEARTBEATS_PER_TIMEOUT, signal);
  }
}

function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () =>
    socket.destroy(new Error(`Database connection was silent for ${timeoutMs} ms`)),
  );
}
