import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

const NOW = '2026-06-17T12:00:00+03:00';
const FINGERPRINT = Array(32).fill('AB').join(':');

let server;
beforeAll(async () => {
  server = await startTestServer({
    time: NOW,
    settings: { IOS_APP_ID: 'ABCDE12345.com.egxnews.app', ANDROID_CERT_FINGERPRINTS: FINGERPRINT },
  });
});
afterAll(() => server.stop());

async function publishEvent(symbol, title = 'Board proposes cash dividend 0.50 EGP') {
  await server.ingestRecords({ items: [{ kind: 'disclosure', symbol, title, publishedAt: NOW }] });
  const item = await server.db
    .selectFrom('sourceItems')
    .select('eventId')
    .where('symbol', '=', symbol)
    .executeTakeFirstOrThrow();
  return item.eventId;
}

function updateEvent(eventId, columns) {
  return server.db.updateTable('events').set(columns).where('id', '=', eventId).execute();
}

async function fetchPage(path) {
  const response = await fetch(`${server.url}${path}`);
  return { status: response.status, body: await response.text() };
}

test('the page is Arabic and right-to-left by default', async () => {
  const { body } = await fetchPage(`/event/${await publishEvent('COMI.CA')}`);
  expect(body).toContain('<html lang="ar" dir="rtl">');
});

test('a link with a trailing slash opens the same page', async () => {
  const eventId = await publishEvent('JUFO.CA');
  expect(await fetchPage(`/event/${eventId}/?lang=en`)).toEqual({
    status: 200,
    body: (await fetchPage(`/event/${eventId}?lang=en`)).body,
  });
});

test.each(['/event', '/event/1/2', '/event/1%D8', `/event/${'x'.repeat(200)}`])(
  'the broken link %s gives a page',
  async (path) => {
    expect(await fetchPage(path)).toEqual({ status: 404, body: expect.stringContaining('<html lang="ar"') });
  },
);

test('an Arabic title on the English page is marked as Arabic', async () => {
  const { body } = await fetchPage(`/event/${await publishEvent('SWDY.CA', 'بيان بشأن فرع جديد')}?lang=en`);
  expect(body).toContain('<h1 lang="ar"');
});

test('the link preview states the standing and the time', async () => {
  const { body } = await fetchPage(`/event/${await publishEvent('JUFO.CA')}?lang=en`);
  expect(body).toContain(
    '<meta property="og:description" content="Official filing · 17 June 2026, 12:00 PM Cairo time">',
  );
});

test('markup in a source title is escaped', async () => {
  const { body } = await fetchPage(
    `/event/${await publishEvent('FWRY.CA', 'Notice "><script>run()</script>')}`,
  );
  expect(body).toContain('&lt;script&gt;');
  expect(body).not.toContain('<script');
});

test.each([
  ['pending', 'ETEL.CA'],
  ['hidden', 'ABUK.CA'],
])('a %s event is answered like an unknown id', async (status, symbol) => {
  const eventId = await publishEvent(symbol);
  await updateEvent(eventId, { status });
  const { body } = await fetchPage('/event/unknown');
  expect(await fetchPage(`/event/${eventId}`)).toEqual({ status: 404, body });
});

test('the link of a merged event shows the surviving event', async () => {
  const [mergedId, survivorId] = [await publishEvent('TMGH.CA'), await publishEvent('EXPA.CA')];
  await updateEvent(mergedId, { status: 'hidden', mergedInto: survivorId });
  expect((await fetchPage(`/event/${mergedId}`)).body).toContain(`egxnews://event/${survivorId}`);
});

test('the preview image is served', async () => {
  const response = await fetch(`${server.url}/share-image.png`);
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/png']);
});

test('the iOS association file covers event links only', async () => {
  const { body } = await fetchPage('/.well-known/apple-app-site-association');
  expect(JSON.parse(body).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.egxnews.app'], components: [{ '/': '/event/*' }] },
  ]);
});

test('the Android association file names the package and its certificate', async () => {
  const { body } = await fetchPage('/.well-known/assetlinks.json');
  expect(JSON.parse(body)).toMatchObject([
    { target: { package_name: 'com.egxnews.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
