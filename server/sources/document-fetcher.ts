import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { Mutex } from 'es-toolkit';
import type { DocumentFetcher } from '../model/market-feed';
import { SourceError } from './errors';
import { sendRequest } from './http';

const MIN_REQUEST_INTERVAL_MS = SECOND_MS;
const DOWNLOAD_TIMEOUT_MS = MINUTE_MS;
const MAX_REDIRECTS = 3;

/**
 * Downloads from `origin` alone, one file at a time and with a pause after each. Links on `linkOrigin`, which
 * readers open, are fetched from the same path on `origin`.
 */
export function createDocumentFetcher(origin: string, linkOrigin = origin): DocumentFetcher {
  const mutex = new Mutex();
  let nextRequestMs = 0;

  async function download(
    url: URL,
    request: Parameters<DocumentFetcher>[1],
    redirectCount = 0,
  ): Promise<Uint8Array> {
    if (url.origin !== origin)
      throw new SourceError(
        `The ${redirectCount > 0 ? 'redirect' : 'link'} leaves the source's documentsOrigin`,
      );
    if (redirectCount > MAX_REDIRECTS) throw new SourceError(`More than ${MAX_REDIRECTS} redirects`);
    const { body, location } = await sendRequest({
      ...request,
      url: url.href,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
      redirect: 'manual',
      acceptsRedirect: true,
    });
    return location ? download(location, request, redirectCount + 1) : body;
  }

  return async (link, request) => {
    const url = new URL(link);
    await mutex.acquire();
    const delayMs = nextRequestMs - performance.now();
    let pauseMs = MIN_REQUEST_INTERVAL_MS;
    try {
      if (delayMs > MIN_REQUEST_INTERVAL_MS)
        throw new SourceError('The source asked for a pause with Retry-After', delayMs, true);
      if (delayMs > 0) await setTimeout(delayMs);
      return await download(
        url.origin === linkOrigin ? new URL(origin + url.pathname + url.search) : url,
        request,
      );
    } catch (error) {
      if (error instanceof SourceError) pauseMs = Math.max(pauseMs, error.retryAfterMs);
      throw error;
    } finally {
      nextRequestMs = performance.now() + pauseMs;
      mutex.release();
    }
  };
}
