import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { minBy, Semaphore } from 'es-toolkit';

/** FCM asks for at least 10 seconds, the timeout of its own internal calls. */
export const PROVIDER_TIMEOUT_MS = 10 * SECOND_MS;
/** A request that has waited longer is not sent, so that the timeouts of a stalled provider do not add up. */
const STREAM_SLOT_TIMEOUT_MS = 4 * SECOND_MS;
/** FCM's limit. A session queues the streams that exceed the limit of its peer. */
const STREAMS_PER_SESSION = 100;
/** At 100 ms a request, 10 full sessions send 10,000 messages a second. */
const MAX_SESSION_COUNT = 10;
/** Keeps a NAT gateway from dropping an idle connection, which would delay the next alert by a timeout. */
const PING_INTERVAL_MS = 4 * MINUTE_MS;

export interface Http2Response {
  status: number;
  retryAfter: string | undefined;
  body: string;
}

interface Http2Client {
  /** Rejects when the connection fails or no complete response arrives in time. */
  postRequest(headers: OutgoingHttpHeaders, body: string): Promise<Http2Response>;
  close(): void;
}

interface Connection {
  session: ClientHttp2Session;
  streamCount: number;
}

/** Multiplexes requests over long-lived sessions: APNs treats frequent reconnection as an attack. */
export function createHttp2Client(origin: string): Http2Client {
  let connections: Connection[] = [];
  // A request that waits here takes far less memory than a stream that waits in its session.
  const streamSlots = new Semaphore(MAX_SESSION_COUNT * STREAMS_PER_SESSION);

  function selectConnection(): Connection {
    // A GOAWAY frame closes a session; its open streams still complete.
    connections = connections.filter(({ session }) => !session.closed && !session.destroyed);
    const leastBusy = minBy(connections, ({ streamCount }) => streamCount);
    if (leastBusy && (leastBusy.streamCount < STREAMS_PER_SESSION || connections.length >= MAX_SESSION_COUNT))
      return leastBusy;
    const connection = { session: openSession(origin), streamCount: 0 };
    connections.push(connection);
    return connection;
  }

  return {
    async postRequest(headers, body) {
      const slotDeadlineMs = performance.now() + STREAM_SLOT_TIMEOUT_MS;
      await streamSlots.acquire();
      try {
        if (performance.now() > slotDeadlineMs)
          throw new Error(`No stream slot within ${STREAM_SLOT_TIMEOUT_MS} ms`);
        const connection = selectConnection();
        connection.streamCount += 1;
        return await sendRequest(connection.session, headers, body).finally(() => {
          connection.streamCount -= 1;
        });
      } finally {
        streamSlots.release();
      }
    },
    close() {
      for (const { session } of connections) session.destroy();
    },
  };
}

function openSession(origin: string): ClientHttp2Session {
  // APNs allows a single stream until it has seen a valid token, so the session waits for the peer's limit.
  const session = connect(origin, { peerMaxConcurrentStreams: 1 });
  // A session's error is also emitted on each of its streams, and is handled there.
  const ignoreError = (): void => {};
  const pingTimer = setInterval(() => session.destroyed || session.ping(ignoreError), PING_INTERVAL_MS);
  return session.on('error', ignoreError).on('close', () => clearInterval(pingTimer));
}

function sendRequest(
  session: ClientHttp2Session,
  headers: OutgoingHttpHeaders,
  body: string,
): Promise<Http2Response> {
  return new Promise((resolve, reject) => {
    const stream = session.request({ ':method': 'POST', ...headers });
    // Ends the whole session: a dead connection would otherwise time out every later request too.
    const timer = setTimeout(
      () => session.destroy(new Error(`No response within ${PROVIDER_TIMEOUT_MS} ms`)),
      PROVIDER_TIMEOUT_MS,
    );
    const response: Http2Response = { status: 0, retryAfter: undefined, body: '' };
    stream.on('response', (responseHeaders) => {
      response.status = Number(responseHeaders[':status']);
      response.retryAfter = responseHeaders['retry-after'];
    });
    stream.setEncoding('utf8').on('data', (text: string) => (response.body += text));
    stream.on('error', reject);
    stream.on('close', () => {
      clearTimeout(timer);
      if (response.status) resolve(response);
      else reject(new Error(`Stream closed with code ${stream.rstCode} before a response`));
    });
    stream.end(body);
  });
}
