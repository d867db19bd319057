import { runEventTransaction } from '@egx/server/events/write-lock';
import { refreshEvents } from '@egx/server/pipeline/pipeline';
import { mergeEvents } from '@egx/server/pipeline/regroup';
import { searchEvents } from '@egx/server/search/search-events';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { waitForPipeline } from '../../../dev/tooling/pipeline';
import { insertPublishedEvents, updatePublishedEvent } from '../../support/published-events';
import { startTestServer } from '../../support/server';

const SEARCH_QUERY = `query ($text: String!, $first: Int, $after: String) {
  searchEvents(text: $text, first: $first, after: $after) { events { id } nextCursor }
}`;

let server;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-18T12:00:00+03:00' });
});
afterAll(() => server.stop());
beforeEach(async () => {
  await waitForPipeline(server.runtime);
  await sql`truncate search_postings, search_documents`.execute(server.db);
});

async function searchIds(text) {
  const { data, errors } = await server.executeQuery(SEARCH_QUERY, { text });
  expect(errors).toBeUndefined();
  return data.searchEvents.events.map(({ id }) => id);
}

async function countPostingReads(transaction) {
  const { rows } = await sql`
    select pg_stat_get_xact_tuples_returned('search_postings'::regclass)
      + pg_stat_get_xact_tuples_returned('search_postings_pkey'::regclass) as count
  `.execute(transaction);
  return Number(rows[0].count);
}

it.each([
  ['a hamza variant', 'ارباح', 'ارتفاع أرباح الشركة'],
  ['a ta marbuta variant and diacritics', 'جَمعيه', 'دعوة إلى جمعية عامة'],
  ['an article in the text', 'توزيعات', 'موعد التوزيعات'],
  ['an article in the query', 'التوزيعات', 'إعلان توزيعات نقدية'],
  ['attached prefixes in the text', 'استحواذ', 'خطة للتوسع وللاستحواذ'],
  ['an attached prefix in the query', 'بأرباح', 'نمو الأرباح'],
  ['an unfinished word', 'الاستح', 'صفقة استحواذ'],
  ['words in any order', 'نقدية توزيعات', 'توزيعات أرباح نقدية'],
  ['English in any case', 'DIVID', 'Cash dividend declared'],
  ['Arabic-Indic digits', '٢٢٫٦', 'ربح 22.6 مليار'],
  ['a number without its separators', '1500', 'EGP 1,500 a share'],
  ['a subject in the other language', 'استحواذ', 'Company acquires a lender'],
  ['a single digit', '9 أشهر', 'نتائج 9 أشهر'],
])('matches %s', async (_description, text, titleAr) => {
  const [event] = await insertPublishedEvents(server, [{ titleAr }, { titleAr: 'خبر آخر' }]);
  expect(await searchIds(text)).toEqual([event.id]);
});

it.each([
  ['only one of two words', 'أرباح قياسية', 'تراجع الأرباح'],
  ['the middle of a word', 'rate', 'An integrated plan'],
  ['a word that differs in its first letter', 'فوري', 'مستثمر كوري'],
  ['the remainder of a name that starts like an article', 'فاليو', 'نتائج يونيو'],
  ['a longer number for a single digit', '9', 'نمو 95%'],
])('does not match %s', async (_description, text, titleAr) => {
  await insertPublishedEvents(server, [{ titleAr }]);
  expect(await searchIds(text)).toEqual([]);
});

it.each([
  ['COMI', 'comi'],
  ['COMI', 'COMI.CA'],
  ['COMI', 'CIB'],
  ['COMI', 'Commercial International Bank'],
  ['COMI', 'توزيعات التجاري الدولي'],
  ['ABUK', 'أبوقير'],
  ['ABUK', 'ابو قير'],
  ['FWRY', 'لفوري'],
  ['FWRY', 'سهم فوري'],
  ['FWRY', 'اخبار فوري'],
  ['FWRY', 'شركة فوري'],
  ['ABUK', 'أبو قير هتوزع كام'],
  ['EFID', 'اديتا'],
  ['RMDA', 'رميدا'],
])('finds an event of %s by "%s"', async (symbol, text) => {
  const [event] = await insertPublishedEvents(server, [
    { symbol, titleAr: 'توزيعات نقدية' },
    { symbol: 'JUFO', titleAr: 'توزيعات نقدية' },
  ]);
  expect(await searchIds(text)).toEqual([event.id]);
});

it('finds two common words that occur together only in an old event', async () => {
  const [event] = await insertPublishedEvents(server, [
    { titleEn: 'Profit after merger', minutesAgo: 100_000 },
    ...Array.from({ length: 40 }, (_value, index) => ({
      titleEn: index % 2 ? 'Profit' : 'Merger',
      minutesAgo: index,
    })),
  ]);
  expect(await searchIds('profit merger')).toEqual([event.id]);
});

it('orders the matches of several terms newest first, each once', async () => {
  const events = await insertPublishedEvents(server, [
    { titleEn: 'Profits', minutesAgo: 1 },
    { titleEn: 'Profit and profitability', minutesAgo: 2 },
    { titleEn: 'Profits', minutesAgo: 3 },
  ]);
  expect(await searchIds('prof')).toEqual(events.map(({ id }) => id));
});

it('pages through equal times without a gap or a repeat', async () => {
  const events = await insertPublishedEvents(
    server,
    range(7).map((index) => ({ titleEn: 'Cash dividend', minutesAgo: index % 2 })),
  );
  const pagedIds = [];
  let after = null;
  do {
    const { data } = await server.executeQuery(SEARCH_QUERY, { text: 'cash div', first: 2, after });
    pagedIds.push(...data.searchEvents.events.map(({ id }) => id));
    after = data.searchEvents.nextCursor;
  } while (after);
  expect(pagedIds.sort()).toEqual(events.map(({ id }) => id).sort());
});

it.each(['profit', 'profit merger'])('reads only a few of many postings for "%s"', async (text) => {
  await insertPublishedEvents(server, [
    ...range(1000).map((minutesAgo) => ({ titleEn: 'Profit', minutesAgo })),
    { titleEn: 'Profit after a merger', minutesAgo: 2000 },
  ]);
  await sql`analyze search_postings`.execute(server.db);
  const readCount = await server.db.transaction().execute(async (transaction) => {
    const initialReadCount = await countPostingReads(transaction);
    await searchEvents({ ...server.runtime, db: transaction }, { text, pageSize: 20, cursor: null });
    return (await countPostingReads(transaction)) - initialReadCount;
  });
  expect(readCount).toBeGreaterThan(0);
  expect(readCount).toBeLessThan(50);
});

it('finds an event by the name of its topic', async () => {
  const reading = JSON.stringify({ topic: 'dividend', stage: 'declared', companyIds: [], facts: {} });
  const [event] = await insertPublishedEvents(server, [{ titleAr: 'الشركة توزع جنيهًا للسهم', reading }]);
  expect(await searchIds('توزيعات')).toEqual([event.id]);
});

it('ignores the general words of an explanation', async () => {
  await insertPublishedEvents(server, [{ whyEn: 'Dividends come out of net profit.' }]);
  expect(await searchIds('dividends')).toEqual([]);
});

it('replaces the words of an edited text', async () => {
  const [event] = await insertPublishedEvents(server, [{ summaryEn: 'Original wording' }]);
  await updatePublishedEvent(server, event, { summaryEn: 'Corrected wording' });
  expect(await searchIds('corrected wording')).toEqual([event.id]);
  expect(await searchIds('original')).toEqual([]);
});

it.each(['hidden', 'pending'])('does not let a %s event take up a page', async (status) => {
  const [newerEvent, olderEvent] = await insertPublishedEvents(server, [
    { titleEn: 'Merger', minutesAgo: 1 },
    { titleEn: 'Merger', minutesAgo: 2 },
    { titleEn: 'Merger', minutesAgo: 3 },
  ]);
  await updatePublishedEvent(server, newerEvent, { status });
  const { data } = await server.executeQuery(SEARCH_QUERY, { text: 'merger', first: 1 });
  expect(data.searchEvents).toEqual({ events: [{ id: olderEvent.id }], nextCursor: expect.any(String) });
});

it('finds ingested filings, and only the survivor after a merge', async () => {
  const filing = { kind: 'disclosure', symbol: 'SWDY.CA', publishedAt: '2026-06-18T09:00:00+03:00' };
  await server.ingestRecords({
    items: [
      { ...filing, title: 'Board proposes cash dividend 0.50 EGP' },
      { ...filing, title: 'Invitation to the ordinary general assembly' },
    ],
  });
  const [survivorId, mergedId] = await searchIds('swdy');
  await runEventTransaction(server.db, async (transaction) =>
    refreshEvents(transaction, server.runtime, await mergeEvents(transaction, survivorId, mergedId)),
  );
  await waitForPipeline(server.runtime);
  expect(await searchIds('swdy')).toEqual([survivorId]);
});

it.each(['', '%', '_*', "'; drop table events; --", 'zz:* | !qq', '\u0000\\', '#EGS60121C018', '\ud800'])(
  'treats %j as text',
  async (text) => {
    await insertPublishedEvents(server, [{ symbol: 'COMI' }]);
    expect(await searchIds(text)).toEqual([]);
  },
);

it('finds an event by any text that it contains', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 12 }), async (randomText) => {
      const text = `sample ${randomText}`;
      const [event] = await insertPublishedEvents(server, [{ titleEn: text }]);
      expect(await searchIds(text)).toContain(event.id);
    }),
    { seed: 1, numRuns: 20 },
  );
});

it.each([{ text: 'a'.repeat(101) }, { text: 'bank', after: '1.x' }, { text: 'bank', first: 101 }])(
  'rejects %j',
  async (variables) => {
    const { errors } = await server.executeQuery(SEARCH_QUERY, variables);
    expect(errors[0].extensions.code).toBe('INVALID_INPUT');
  },
);
