import { DAY_MS, SECOND_MS } from '@egx/rules/durations';
import { fetch, Headers, type RequestInit, type Response } from 'undici';
import { describeError } from '../platform/errors';
import { parseRetryAfter } from '../platform/http/retry-after';
import { SourceError } from './errors';

const USER_AGENT = 'egx-news/1.0 (market news aggregator)';
const MAX_RESPONSE_BYTES = 5_000_000;
const MAX_RETRY_AFTER_MS = DAY_MS;
const NOT_MODIFIED_STATUS = 304;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** How an adapter reaches its source. */
export interface Endpoint {
  url: string;
  timeoutMs: number;
  headers?: Record<string, string>;
}

interface SourceRequest extends Endpoint, Pick<RequestInit, 'method' | 'body' | 'redirect'> {
  signal: AbortSignal;
  maxBytes?: number;
  /** With `redirect: 'manual'`, returns a redirect instead of failing with its status. */
  acceptsRedirect?: boolean;
}

export interface SourceResponse {
  /** The URL after redirects. */
  url: string;
  isNotModified: boolean;
  /** The target of a redirect, with `acceptsRedirect`. */
  location: URL | null;
  headers: Headers;
  body: Buffer;
}

/** @throws SourceError unless the status is 2xx or 304 and the whole body arrives within the limits. */
export async function sendRequest({
  url,
  timeoutMs,
  maxBytes = MAX_RESPONSE_BYTES,
  acceptsRedirect = false,
  ...request
}: SourceRequest): Promise<SourceResponse> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const signal = AbortSignal.any([request.signal, timeoutSignal]);
  const headers = new Headers(request.headers);
  // An operator's own User-Agent precedes ours and never replaces it.
  headers.set('user-agent', `${headers.get('user-agent') ?? ''} ${USER_AGENT}`);
  try {
    const response = await fetch(url, { ...request, headers, signal });
    const isNotModified = response.status === NOT_MODIFIED_STATUS;
    const target =
      acceptsRedirect && REDIRECT_STATUSES.includes(response.status) && response.headers.get('location');
    const location = target ? URL.parse(target, url) : null;
    if (!response.ok && !isNotModified && !location) {
      await response.body?.cancel();
      throw new SourceError(
        `HTTP status ${response.status}`,
        getRetryAfterMs(response.headers),
        response.status === 429 || response.status >= 500,
      );
    }
    return {
      url: response.url,
      isNotModified,
      location,
      headers: response.headers,
      body: await readBody(response, maxBytes),
    };
  } catch (error) {
    if (error instanceof SourceError) throw error;
    if (timeoutSignal.aborted) throw new SourceError(`Request timed out after ${timeoutMs} ms`, 0, true);
    const cause = error instanceof Error && error.cause ? error.cause : error;
    throw new SourceError(`Request failed: ${describeError(cause)}`, 0, true);
  }
}

/** `fetch` decompresses as the stream is read, so the limit applies to the decompressed size. */
async function readBody({ body }: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new SourceError(`Response exceeds ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** A date is measured from the response's own `Date`, so clock skew does not change the delay. */
function getRetryAfterMs(headers: Headers): number {
  const responseTime = new Date(Date.parse(headers.get('date') ?? '') || Date.now());
  const seconds = parseRetryAfter(headers.get('retry-after') ?? undefined, responseTime) ?? 0;
  return Math.min(seconds * SECOND_MS, MAX_RETRY_AFTER_MS);
}
