import { HOUR_MS, MINUTE_MS } from '@egx/rules/durations';
import { getMarketDay, toMarketTime } from '@egx/rules/market-time';
import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import { intersectionBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSampleFeed } from '../../dev/sample-market/feed';
import { INVENTED_ISSUERS } from '../../dev/sample-market/issuers';
import { createTodayItems } from '../../dev/sample-market/today';

const CREATED_AT = new Date('2027-01-08T12:00:00+02:00');
const firstBatch = await createSampleFeed(CREATED_AT, () => CREATED_AT).fetchBatch();

test("today's items are between midnight and now at any time", () => {
  const timeArbitrary = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(timeArbitrary, (now) =>
      createTodayItems(toMarketTime(now))
        .map(({ publishedAt }) => new Date(publishedAt))
        .every((time) => time <= now && getMarketDay(time) === getMarketDay(now)),
    ),
    // Midnight, and the first instant of the day on which summer time skips midnight.
    { seed: 1, examples: [[new Date('2027-01-08T00:00+02:00')], [new Date('2027-04-30T01:00+03:00')]] },
  );
});

test('a restart returns the same items', async () => {
  const restartedFeed = createSampleFeed(CREATED_AT, () => new Date(CREATED_AT.getTime() + 5 * HOUR_MS));
  expect((await restartedFeed.fetchBatch()).items).toEqual(firstBatch.items);
});

test('each minute adds a story and quotes, also after every story has been used', async () => {
  let now = new Date(CREATED_AT.getTime() + 100 * HOUR_MS);
  const feed = createSampleFeed(CREATED_AT, () => now);
  await feed.fetchBatch();
  expect(await feed.fetchBatch()).toEqual({ items: [], quotes: [], indexQuotes: [] });

  now = new Date(now.getTime() + MINUTE_MS);
  const { items, quotes } = await feed.fetchBatch();
  expect(new Date(items[0].publishedAt)).toEqual(now);
  expect(quotes.length).toBeGreaterThan(loadBundledCompanies().length);
});

test("on a Friday the newest quote is Thursday's close", () => {
  const newestTime = Math.max(...firstBatch.quotes.map(({ asOf }) => Date.parse(asOf)));
  expect(new Date(newestTime)).toEqual(new Date('2027-01-07T14:30:00+02:00'));
});

test('every link is on an example domain', () => {
  expect(firstBatch.items.filter(({ url }) => !new URL(url).hostname.endsWith('.example'))).toEqual([]);
});

test.for(['symbol', 'isin', 'shortNameAr'])('no invented company has the %s of a real one', (field) => {
  expect(intersectionBy(INVENTED_ISSUERS, loadBundledCompanies(), (company) => company[field])).toEqual([]);
});
