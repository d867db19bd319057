import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { QUOTE_DELAY_MINUTES } from '@egx/rules/limits';
import { toMarketTime } from '@egx/rules/market-time';
import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import type { IndexRecord, ItemRecord, MarketFeed, QuoteRecord } from '@egx/server/model/market-feed';
import { createDocumentFetcher } from '@egx/server/sources/document-fetcher';
import { partition, range, uniqBy } from 'es-toolkit';
import type { DateTime } from 'luxon';
import { createDocumentStories } from './document-stories';
import { listStoryFactories } from './generated-stories';
import { createHistoryItems, createHistoryQuotes } from './history';
import { createIndexQuotes } from './indices';
import { loadRealIssuers } from './issuers';
import { createPastWeekItems } from './past-week';
import { BASE_PRICES, createQuotes, getClosingTime, getLatestTradingTime, SESSION_MINUTES } from './quotes';
import { getSessionTime } from './sessions';
import { createTodayItems } from './today';

const HISTORY_SESSION_COUNT = 66;
const SESSIONS_PER_WEEK = 5;
const INTRADAY_STEP_MINUTES = 15;
/** Bounds the minutes that one poll catches up on, as after the computer has slept. */
const MAX_MINUTES_PER_POLL = 5;
const EXCHANGE = { id: 'egx', name: { ar: 'البورصة المصرية', en: 'Egyptian Exchange' } };

interface SampleBatch {
  items: ItemRecord[];
  quotes: QuoteRecord[];
  indexQuotes: IndexRecord[];
}

/**
 * An invented market. The first poll returns the week that ends at `createdAt`. Each later minute adds a story
 * and, during a session, a new quote for every company. Equal `createdAt` values give equal records.
 * With `documentsOrigin`, it also has filings whose PDFs are served there.
 */
export function createSampleFeed(createdAt: Date, now: () => Date, documentsOrigin?: string): MarketFeed {
  const startTime = toMarketTime(createdAt);
  const symbols = [...loadBundledCompanies().map(({ symbol }) => symbol), ...BASE_PRICES.keys()];
  // EGX30 companies come first because most watchlists hold them. Each has one story in the past week.
  const [egx30Issuers, otherIssuers] = partition(loadRealIssuers(), ({ isEgx30 }) => isEgx30);
  const storyFactories = [
    ...listStoryFactories(egx30Issuers, startTime),
    ...listStoryFactories(otherIssuers, startTime),
  ];
  const pastStoryFactories = storyFactories.slice(0, egx30Issuers.length);
  const liveStoryFactories = storyFactories.slice(egx30Issuers.length);

  function getQuoteTime(minuteIndex: number): DateTime {
    return getLatestTradingTime(startTime.plus({ minutes: minuteIndex - QUOTE_DELAY_MINUTES }));
  }

  function createQuotesAt(times: DateTime[]): Omit<SampleBatch, 'items'> {
    const distinctTimes = uniqBy(times, (time) => time.toMillis());
    const largeMoveTime = getQuoteTime(0).startOf('day');
    return {
      quotes: distinctTimes.flatMap((time) => createQuotes(symbols, time, largeMoveTime)),
      indexQuotes: distinctTimes.flatMap((time) => createIndexQuotes(loadBundledCompanies(), time)),
    };
  }

  function createHistoryBatch(minuteIndex: number): SampleBatch {
    const generatedItems = pastStoryFactories.flatMap((createStory, index) =>
      createStory(
        getSessionTime(startTime, -1 - (Math.floor(index / 2) % SESSIONS_PER_WEEK), 8, 45).plus({
          minutes: 13 * index,
        }),
      ),
    );
    const closingTimes = range(-HISTORY_SESSION_COUNT, 0).map((sessionCount) =>
      getClosingTime(startTime, sessionCount),
    );
    const latestTime = getQuoteTime(minuteIndex);
    const intradayTimes = range(-SESSION_MINUTES, 0, INTRADAY_STEP_MINUTES).map((minutes) =>
      getLatestTradingTime(latestTime.plus({ minutes })),
    );
    const { quotes, indexQuotes } = createQuotesAt([...closingTimes, ...intradayTimes, latestTime]);
    return {
      items: [
        ...createHistoryItems(startTime, loadRealIssuers()),
        ...createPastWeekItems(startTime),
        ...generatedItems,
        ...createTodayItems(startTime),
        ...(documentsOrigin ? createDocumentStories(startTime, documentsOrigin) : []),
      ],
      quotes: [
        ...createHistoryQuotes(startTime, getClosingTime(startTime, -HISTORY_SESSION_COUNT)),
        ...quotes,
      ],
      indexQuotes,
    };
  }

  function createLiveBatch(minuteIndexes: number[]): SampleBatch {
    return {
      items: minuteIndexes.flatMap((minuteIndex) => {
        const createStory = liveStoryFactories[minuteIndex % liveStoryFactories.length];
        return createStory?.(startTime.plus({ minutes: minuteIndex })) ?? [];
      }),
      ...createQuotesAt(minuteIndexes.map(getQuoteTime)),
    };
  }

  let lastMinuteIndex: number | undefined;
  return {
    name: 'Sample market',
    hasFilings: true,
    pollIntervalMs: 2 * SECOND_MS,
    ...(documentsOrigin && {
      publisher: EXCHANGE,
      isOfficial: true,
      fetchDocument: createDocumentFetcher(documentsOrigin),
    }),
    fetchBatch() {
      const minuteIndex = Math.floor((now().getTime() - createdAt.getTime()) / MINUTE_MS);
      const batch =
        lastMinuteIndex === undefined
          ? createHistoryBatch(minuteIndex)
          : createLiveBatch(range(lastMinuteIndex + 1, minuteIndex + 1).slice(-MAX_MINUTES_PER_POLL));
      lastMinuteIndex = minuteIndex;
      return Promise.resolve(batch);
    },
  };
}
