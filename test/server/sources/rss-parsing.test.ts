import { checkSource } from '@egx/server/sources/check-source';
import { parseEntryDate } from '@egx/server/sources/rss/dates';
import { extractLead } from '@egx/server/sources/rss/lead';
import { escape } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { createRssItem, renderRss, startRssServer } from '../../support/rss-server';

const NOW = new Date('2026-08-16T12:00:00+03:00');
/** "أرباح البنك" in windows-1256, one character for each byte. */
const WINDOWS_1256_TITLE = '\xc3\xd1\xc8\xc7\xcd \xc7\xe1\xc8\xe4\xdf';

let outlet;

beforeAll(async () => {
  outlet = await startRssServer();
  return outlet.stop;
});

function checkFeed(body, contentType = 'text/xml') {
  outlet.override = { headers: { 'content-type': contentType }, body };
  return checkSource({ protocol: 'rss', url: outlet.url, now: NOW });
}

async function readItem(overrides) {
  const { records } = await checkFeed(renderRss([createRssItem(1, overrides)]));
  return records[0];
}

function createWindows1256Feed(declaredEncoding) {
  return Buffer.from(
    renderRss([createRssItem(1, { title: WINDOWS_1256_TITLE })], declaredEncoding),
    'latin1',
  );
}

test('decodes windows-1256 that only the XML prolog declares', async () => {
  const { records } = await checkFeed(createWindows1256Feed('windows-1256'));
  expect(records).toMatchObject([{ title: 'أرباح البنك', lang: 'ar' }]);
});

test('prefers the charset of Content-Type to that of the prolog', async () => {
  const { records } = await checkFeed(createWindows1256Feed('UTF-8'), 'text/xml; charset="windows-1256"');
  expect(records).toMatchObject([{ title: 'أرباح البنك' }]);
});

test('reports a feed that is not in its declared encoding', async () => {
  const { errors } = await checkFeed(createWindows1256Feed('UTF-8'));
  expect(errors).toEqual(['rss: Feed is not in its declared character encoding']);
});

test('reads UTF-8 that the server labels ISO-8859-1', async () => {
  const feed = renderRss([createRssItem(1, { title: 'أرباح البنك' })]);
  expect((await checkFeed(feed, 'text/xml; charset=ISO-8859-1')).records).toMatchObject([
    { title: 'أرباح البنك' },
  ]);
});

test.each(['ISO-8859-1', 'windows-1256'])('reports UTF-8 whose prolog declares %s', async (encoding) => {
  const { errors } = await checkFeed(renderRss([createRssItem(1, { title: 'أرباح البنك' })], encoding));
  expect(errors).toEqual(['rss: Feed is UTF-8, but declares another character encoding']);
});

test.each([
  ['Food & Beverages', 'Food & Beverages'],
  ['M&A deals rise', 'M&A deals rise'],
  ['Profit&nbsp;rises', 'Profit rises'],
  ['&#8220;Delta&#8221; expands', '“Delta” expands'],
  ['&amp;#8220;Delta&amp;#8221; expands', '“Delta” expands'],
  ['Profit <b>rises</b>', 'Profit rises'],
  ['Profit &lt;b&gt;rises&lt;/b&gt;', 'Profit rises'],
  ['<![CDATA[<h1>Profit<br>rises &amp; more</h1><script>run()</script>]]>', 'Profit rises & more'],
  ['Inflation &lt; 10%', 'Inflation < 10%'],
  ['Edita sells a unit for &lt;EGP 50m after review', 'Edita sells a unit for <EGP 50m after review'],
  ['<![CDATA[Offers of <USD 5m and >USD 1m]]>', 'Offers of <USD 5m and >USD 1m'],
  ['Sold for &lt;a third of its &lt;b&gt;value&lt;/b&gt;', 'Sold for <a third of its value'],
  ['&lt;COMI&gt; rises', '<COMI> rises'],
  ['<![CDATA[<FONT color=red>Profit</FONT><o:p></o:p><amp-img src="a"> rises]]>', 'Profit rises'],
])('cleans the title %s', async (title, expected) => {
  expect((await readItem({ title })).title).toBe(expected);
});

test('uses the description of an item that has no title', async () => {
  expect((await readItem({ title: undefined })).title).toBe('The lead of story 1.');
});

test.each(['javascript:alert(1)', ' JaVa\tScript:alert(1)', 'data:text/html,x', 'file:///etc/passwd'])(
  'keeps an item without its link %j',
  async (link) => {
    expect(await readItem({ link })).toMatchObject({ title: 'Story 1', url: null });
  },
);

test('resolves a relative link against the feed URL', async () => {
  expect((await readItem({ link: '/stories/1' })).url).toBe(`${outlet.url}stories/1`);
});

test.each([
  ['https://paper.example/1', 'https://paper.example/1'],
  ['story-1', null],
])('an item with no link and the guid %s has the URL %s', async (guid, expected) => {
  expect((await readItem({ link: undefined, guid })).url).toBe(expected);
});

test('reads an Atom entry', async () => {
  const { records } = await checkFeed(`<feed xmlns="http://www.w3.org/2005/Atom"><title>Paper</title><entry>
    <id>urn:story:1</id><title type="html"><![CDATA[&#8220;Delta&#8221; expands]]></title>
    <link rel="replies" href="https://paper.example/1#comments"/><link href="https://paper.example/1"/>
    <updated>2026-08-16T08:50:00Z</updated><published>2026-08-16T08:30:00Z</published>
    <summary type="html">&lt;p&gt;A new plant.&lt;/p&gt;</summary></entry></feed>`);
  expect(records).toMatchObject([
    {
      kind: 'news',
      title: '“Delta” expands',
      body: 'A new plant.',
      url: 'https://paper.example/1',
      publishedAt: new Date('2026-08-16T08:30:00Z'),
    },
  ]);
});

test('reads an RSS 1.0 item', async () => {
  const { records } = await checkFeed(`<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
    xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
    <channel><title>Paper</title></channel><item><title>Story 1</title><link>https://paper.example/1</link>
    <dc:date>2026-08-16T08:30:00Z</dc:date></item></rdf:RDF>`);
  expect(records).toMatchObject([{ title: 'Story 1', publishedAt: new Date('2026-08-16T08:30:00Z') }]);
});

test('accepts a feed without items', async () => {
  expect(await checkFeed(renderRss([]))).toEqual({ records: [], rejections: [], errors: [] });
});

test('reports a feed that ends in the middle of a title', async () => {
  const [truncatedFeed] = renderRss([createRssItem(1, { title: 'Profit of 125 million' })]).split(
    '5 million',
  );
  expect((await checkFeed(truncatedFeed)).errors).toEqual(['rss: Response is not a valid RSS or Atom feed']);
});

test('reports a feed with more than 1000 items', async () => {
  const items = Array.from({ length: 1001 }, (_, index) => ({ title: `Story ${index}` }));
  expect((await checkFeed(renderRss(items))).errors).toEqual(['rss: Feed exceeds 1000 items']);
});

test('reports a feed in which every item is invalid', async () => {
  const { errors } = await checkFeed(renderRss([{ link: 'https://paper.example/1' }]));
  expect(errors).toEqual(['rss: Every record is invalid: title is a required field']);
});

test('keeps an item whose description is deeply nested', async () => {
  const description = `<![CDATA[${'<div>'.repeat(9000)}text]]>`;
  expect((await readItem({ description })).title).toBe('Story 1');
});

test.each([
  'Sun, 16 Aug 2026 08:30:00 GMT',
  'Sun, 16 Aug 2026 08:30:00 UTC',
  'Mon, 16 Aug 2026 11:30:00 +0300',
  'Sun, 16 Aug 2026 11:30:00 +03:00',
  'Sunday, 16 Aug 2026 11:30 EEST',
  'Sun, 16 August 2026 08:30:00 Z',
  'Sun, 16 Aug 2026 11:30:00',
  'Sun, 16 Aug 2026 10:30:00 GMT+2',
  'Sun, 16 Aug 2026 10:30:00 GMT+0200',
  'Sun, 16 Aug 2026 11:30:00 UTC +03:00',
  'Sun, 16 Aug 2026 18:30:00 GMT+10',
  'Sun Aug 16 2026 11:30:00 GMT+0300 (Eastern European Summer Time)',
  'August 16, 2026 11:30 AM',
  '2026/08/16 11:30',
  '2026-08-16 10:30:00 +0200',
  '2026-08-16T10:30:00 GMT+2',
  '2026-08-16T08:30:00Z',
  '2026-08-16 11:30:00',
  'الأحد, 16 أغسطس 2026 11:30:00 +0300',
  'الأحد، 16 أغسطس 2026 11:30 ص',
  'الاحد ١٦ اغسطس، ٢٠٢٦ - ١١:٣٠ صباحًا',
  'أحد, 16 آب 2026 08:30:00 GMT',
  '٢٠٢٦-٠٨-١٦T١١:٣٠:٠٠+٠٣:٠٠',
])('reads the date %s', (text) => {
  expect(parseEntryDate(text)).toEqual(new Date('2026-08-16T08:30:00Z'));
});

test.each([
  ['5 يوليه 2026 3:05 م', '2026-07-05T15:05:00+03:00'],
  ['5 كانون الثاني 2027 12:05:00 ص', '2027-01-05T00:05:00+02:00'],
  ['5 يناير 2027 03:05 مساءً +0000', '2027-01-05T15:05:00Z'],
])('reads the 12-hour time in %s', (text, expected) => {
  expect(parseEntryDate(text)).toEqual(new Date(expected));
});

test.each([
  '',
  '3 ربيع الأول 1448 11:30',
  'منذ ٥ دقائق',
  '01/02/2026',
  'Thu, 01 Jan 1970 00:00:00 +0000',
  'story 5',
])('does not guess the date %j', (text) => {
  expect(parseEntryDate(text)).toBeNull();
});

test.each([
  ['a past day without a time', 'Tue, 15 Sep 2025', '2025-09-15T00:00:00+03:00'],
  ['today without a time', 'Sun, 16 Aug 2026', '2026-08-16T12:00:00+03:00'],
  ['Cairo time labelled GMT', 'Sun, 16 Aug 2026 11:58:00 GMT', '2026-08-16T11:58:00+03:00'],
  ['a clock that is minutes ahead', 'Sun, 16 Aug 2026 09:05:00 GMT', '2026-08-16T12:05:00+03:00'],
  ['the month first', '8/12/2026 4:26:13 PM', '2026-08-12T16:26:13+03:00'],
  ['the day first', '07/08/2026 16:26', '2026-08-07T16:26:00+03:00'],
])('dates an item with %s', async (_name, pubDate, expected) => {
  const { publishedAt, isUndated = false } = await readItem({ pubDate });
  expect([publishedAt, isUndated]).toEqual([new Date(expected), false]);
});

test('reads all numeric dates of a feed in one order', async () => {
  const items = ['8/15/2026', '3/8/2026'].map((pubDate, id) => createRssItem(id, { pubDate }));
  const { records } = await checkFeed(renderRss(items));
  expect(records[1].publishedAt).toEqual(new Date('2026-03-08T00:00:00+02:00'));
});

test('reads back any HTTP date', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1_000_000_000, max: 2_000_000_000 }), (seconds) => {
      const date = new Date(seconds * 1000);
      expect(parseEntryDate(date.toUTCString())).toEqual(date);
    }),
    { seed: 1 },
  );
});

test.each([
  [
    '<p>Profit rose.</p><p>The post <a href="/1">Delta grows</a> appeared first on <a href="/">Paper</a>.</p>',
    'Profit rose.',
  ],
  ['Profit rose. The post Delta grows first appeared on Paper.', 'Profit rose.'],
  ['<p>ارتفعت الأرباح.</p><p>ظهرت المقالة <a>نمو الدلتا</a> أولاً على <a>الجريدة</a>.</p>', 'ارتفعت الأرباح.'],
  ['Profit rose in the first [&#8230;]', 'Profit rose in the first…'],
  ['Profit rose. <a class="more-link" href="/1">More</a>', 'Profit rose.'],
  ['Profit rose… Continue reading Delta grows →', 'Profit rose…'],
  ['ارتفعت الأرباح. اقرأ أيضًا: تراجع أرباح شركة أخرى', 'ارتفعت الأرباح.'],
  [
    '<figure><img alt="Logo" src="/a.png"><figcaption>File photo</figcaption></figure>Profit rose.',
    'Profit rose.',
  ],
  ['The post office will sell a stake.', 'The post office will sell a stake.'],
])('extracts the lead of %s', (html, expected) => {
  expect(extractLead(html)).toBe(expected);
});

test('a lead keeps any escaped text', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[!-Z]{1,40}$/), (text) => {
      expect(extractLead(`<p>${escape(text)}</p>`)).toBe(text);
    }),
    { seed: 1 },
  );
});
