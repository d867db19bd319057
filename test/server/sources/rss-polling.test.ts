import { range } from 'es-toolkit';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createPoller, createTestFeed } from '../../support/polling';
import { createRssItem, renderRss, startRssServer } from '../../support/rss-server';
import { startTestServer } from '../../support/server';
import { BLOCK_PAGE } from '../../support/source-server';

const NOW = '2026-08-16T12:00:00+03:00';

let server, outlet, poller;

beforeAll(async () => {
  server = await startTestServer({ time: NOW, settings: { LOG_LEVEL: 'silent' } });
  return server.stop;
});

beforeEach(async () => {
  server.setTime(NOW);
  outlet = await startRssServer();
  poller = await createPoller(server, createTestFeed({ type: 'rss', url: outlet.url }));
  // An empty first import, so that later items count as live.
  await poller.pollNow();
  return outlet.stop;
});

async function pollItems(items) {
  outlet.items = items;
  await poller.pollNow();
  return poller.listItems();
}

test('stores a dated item as live news', async () => {
  expect(await pollItems([createRssItem(1)])).toMatchObject([
    {
      kind: 'news',
      publisher: poller.feed.publisher.id,
      publishedAt: new Date('2026-08-16T08:30:00Z'),
      isBackfill: false,
    },
  ]);
});

test('stores an item of an official feed as a disclosure', async () => {
  poller = await createPoller(server, createTestFeed({ type: 'rss', url: outlet.url, official: true }));
  expect(await pollItems([createRssItem(1)])).toMatchObject([{ kind: 'disclosure' }]);
});

test.each([
  ['guid', { guid: undefined }],
  ['guid, link or date', { guid: undefined, link: undefined, pubDate: undefined }],
])('an item with no %s is stored once in three polls', async (_name, overrides) => {
  outlet.override = { body: renderRss([createRssItem(1, overrides)]) };
  for (const minute of ['01', '02', '03']) {
    server.setTime(`2026-08-16T12:${minute}:00+03:00`);
    await poller.pollNow();
  }
  expect(await poller.listItems()).toHaveLength(1);
});

test('one guid on ten links gives ten items', async () => {
  const items = range(10).map((id) => createRssItem(id, { guid: 'https://paper.example/?p=1' }));
  expect(await pollItems(items)).toHaveLength(10);
});

test('a guid that a later poll reuses on another link gives another item', async () => {
  await pollItems([createRssItem(1, { guid: 'latest' })]);
  expect(await pollItems([createRssItem(2, { guid: 'latest' })])).toHaveLength(2);
});

test('one link on ten titles without guids gives ten items', async () => {
  const items = range(10).map((id) => createRssItem(id, { guid: undefined, link: 'https://paper.example/' }));
  expect(await pollItems(items)).toHaveLength(10);
});

test('a WordPress post with a new headline and link stays one item', async () => {
  await pollItems([createRssItem(1)]);
  const items = await pollItems([
    createRssItem(1, { title: 'Edited', link: 'https://paper.example/edited' }),
  ]);
  expect(items).toMatchObject([{ title: 'Edited' }]);
});

const EDIT = { title: 'Edited', link: 'https://paper.example/edited' };
const LATER_DATE = 'Sun, 16 Aug 2026 08:45:00 +0000';

test.each([
  [
    'a guid that turns https',
    { guid: 'http://paper.example/?p=1' },
    { guid: 'https://www.paper.example/?p=1' },
  ],
  ['a new headline and link, without a guid', { guid: undefined }, EDIT],
  [
    'a new headline, link and guid',
    { guid: 'https://paper.example/stories/1' },
    { ...EDIT, guid: EDIT.link },
  ],
  ['a new headline, link and lead', { guid: 'story-1' }, { ...EDIT, description: 'Another lead.' }],
  [
    'a new headline, slug and date',
    { guid: undefined, link: 'https://paper.example/3091264/first' },
    { title: 'Edited', link: 'https://paper.example/3091264/edited', pubDate: LATER_DATE },
  ],
])('a story with %s stays one item in later polls', async (_name, original, changes) => {
  await pollItems([createRssItem(1, original)]);
  const editedItem = createRssItem(1, { ...original, ...changes });
  await pollItems([editedItem]);
  expect(await pollItems([createRssItem(2), editedItem])).toMatchObject([
    { title: editedItem.title },
    { title: 'Story 2' },
  ]);
});

test.each([
  ['its date', {}],
  ['its headline and lead', { title: 'Story 1', description: 'The lead of story 1.', pubDate: LATER_DATE }],
])('a story that replaces another and shares only %s is a new item', async (_name, overrides) => {
  await pollItems([createRssItem(1)]);
  expect(await pollItems([createRssItem(2, overrides)])).toHaveLength(2);
});

test('a changed tracking parameter gives no new item', async () => {
  await pollItems([createRssItem(1, { guid: undefined, link: 'https://paper.example/1?utm_campaign=a' })]);
  const items = await pollItems([
    createRssItem(1, { guid: undefined, link: 'https://paper.example/1?utm_campaign=b' }),
  ]);
  expect(items).toHaveLength(1);
});

test.each([
  ['missing', undefined],
  ['unreadable', 'منذ 5 دقائق'],
  ['years ahead', 'Sat, 16 Aug 2036 08:30:00 +0000'],
])('an item whose date is %s is kept as backfill at the time of the poll', async (_name, pubDate) => {
  expect(await pollItems([createRssItem(1, { pubDate })])).toMatchObject([
    { publishedAt: new Date(NOW), isBackfill: true },
  ]);
});

test('a new item arrives after a 304', async () => {
  await pollItems([createRssItem(1)]);
  await pollItems([createRssItem(1)]);
  expect(await pollItems([createRssItem(2), createRssItem(1)])).toHaveLength(2);
});

test('the validators are still sent after a 304 that omits them', async () => {
  const lastModified = 'Sun, 16 Aug 2026 08:30:00 GMT';
  outlet.override = { headers: { etag: '"v1"', 'last-modified': lastModified }, body: renderRss([]) };
  await poller.pollNow();
  outlet.override = { status: 304 };
  await poller.pollNow(2);
  expect(outlet.requests.at(-1).headers).toMatchObject({
    'if-none-match': '"v1"',
    'if-modified-since': lastModified,
  });
  expect((await poller.getStatus()).failureCount).toBe(0);
});

test('a Last-Modified in the future is not sent back', async () => {
  outlet.override = { headers: { 'last-modified': 'Tue, 01 Jan 2041 00:00:00 GMT' }, body: renderRss([]) };
  await poller.pollNow(2);
  expect(outlet.requests.at(-1).headers).not.toHaveProperty('if-modified-since');
});

test('after an hour of 304s, a request is unconditional', async () => {
  server.setTime('2026-08-16T13:00:00+03:00');
  await poller.pollNow();
  expect(outlet.requests.at(-1).headers).not.toHaveProperty('if-none-match');
});

test('an HTML page with status 200 makes the source unhealthy', async () => {
  outlet.override = BLOCK_PAGE;
  await poller.pollNow(3);
  expect(await poller.getStatus()).toMatchObject({
    health: 'failing',
    lastError: 'Request refused: received HTML, expected RSS or Atom',
  });
});

test('an item that is published during a block arrives after it', async () => {
  await pollItems([createRssItem(1)]);
  outlet.override = BLOCK_PAGE;
  await pollItems([createRssItem(2)]);
  outlet.override = undefined;
  await poller.pollNow();
  expect(await poller.listItems()).toMatchObject([{ title: 'Story 1' }, { title: 'Story 2' }]);
});
