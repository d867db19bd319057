import { createDocumentFetcher } from '@egx/server/sources/document-fetcher';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startSourceServer } from '../../support/source-server';

const REQUEST = { maxBytes: 100, signal: new AbortController().signal };
let site, otherSite, fetchDocument;

const createRedirect = (location) => ({ status: 302, headers: { location } });

beforeEach(async () => {
  otherSite = await startSourceServer(() => ({ body: 'other' }));
  const replies = {
    '/moved.pdf': createRedirect('/file.pdf'),
    '/away.pdf': createRedirect(`${otherSite.url}file.pdf`),
    '/loop.pdf': createRedirect('/loop.pdf'),
    '/large.pdf': { body: 'x'.repeat(101) },
    '/busy.pdf': { status: 429, headers: { 'retry-after': '120' } },
  };
  site = await startSourceServer(({ url }) => replies[url.pathname] ?? { body: 'content' });
  fetchDocument = createDocumentFetcher(new URL(site.url).origin);
});
afterEach(() => Promise.all([site.stop(), otherSite.stop()]));

test('follows a redirect within the origin', async () => {
  expect(String(await fetchDocument(`${site.url}moved.pdf`, REQUEST))).toBe('content');
});

test('sends no request for a link to another origin', async () => {
  await expect(fetchDocument(`${otherSite.url}file.pdf`, REQUEST)).rejects.toThrow('The link leaves');
  expect(otherSite.requests).toEqual([]);
});

test('does not follow a redirect to another origin', async () => {
  await expect(fetchDocument(`${site.url}away.pdf`, REQUEST)).rejects.toThrow('The redirect leaves');
  expect(otherSite.requests).toEqual([]);
});

test("fetches a link to the publisher's site from the configured origin", async () => {
  const fetchFromMirror = createDocumentFetcher(new URL(site.url).origin, new URL(otherSite.url).origin);
  expect(String(await fetchFromMirror(`${otherSite.url}file.pdf`, REQUEST))).toBe('content');
});

test('ends a redirect loop', async () => {
  await expect(fetchDocument(`${site.url}loop.pdf`, REQUEST)).rejects.toThrow('More than 3 redirects');
});

test('refuses a file above maxBytes', async () => {
  await expect(fetchDocument(`${site.url}large.pdf`, REQUEST)).rejects.toThrow('Response exceeds 100 bytes');
});

test('sends no request during the pause of a Retry-After', async () => {
  await expect(fetchDocument(`${site.url}busy.pdf`, REQUEST)).rejects.toThrow('HTTP status 429');
  await expect(fetchDocument(`${site.url}file.pdf`, REQUEST)).rejects.toMatchObject({ isTemporary: true });
  expect(site.requests).toHaveLength(1);
});
