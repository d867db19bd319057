import { MONTHS_PER_QUARTER, MONTHS_PER_YEAR } from '@egx/rules/months';
import type { ItemRecord, QuoteRecord } from '@egx/server/model/market-feed';
import { range, round, sortBy, sumBy } from 'es-toolkit';
import type { DateTime } from 'luxon';
import {
  createBonusFiling,
  createDividendFiling,
  createResultsFiling,
  getReportedPeriodEnd,
  SESSIONS_TO_BONUS_EX_DATE,
  type Results,
} from './filings';
import { getGeneratedResults } from './generated-stories';
import { LOTUS, MANARA, NAWL, QANDIL, SANABEL, type Issuer } from './issuers';
import { BASE_PRICES, computePrice, getClosingTime } from './quotes';
import { getSeededNumber } from './random';
import { getSessionTime, isSessionDay } from './sessions';

/** The results of the sample's week. Earlier filings are computed from them, so that the comparatives agree. */
export const LATEST_RESULTS = {
  manara: { basis: 'consolidated', netProfit: 4_203_518_640, priorNetProfit: 3_046_027_915 },
  manaraStandalone: { basis: 'standalone', netProfit: 3_968_410_225, priorNetProfit: 2_951_077_310 },
  sanabel: { basis: 'consolidated', netProfit: 612_447_030, priorNetProfit: 538_190_462 },
  lotus: { basis: 'consolidated', netProfit: 28_905_117, priorNetProfit: -9_364_280 },
  nawl: { basis: 'standalone', netProfit: -46_218_904, priorNetProfit: 12_730_551 },
} satisfies Record<string, Results>;

const QUARTER_COUNTS = { invented: 14, real: 5 };
const DIVIDEND_YEAR_COUNT = 3;
const SECTOR_PEER_COUNT = 6;
const YEARLY_GROWTH = 1.2;
const DAYS_PER_YEAR = 364;
const PRICE_YEAR_COUNT = 4;
const WEEKLY_CLOSE_WEEKDAY = 4;
const PAST_BONUS = { issuer: SANABEL, shareRatio: 0.25, ageMonths: 18 };

/** Returns a few years of results and dividends before the sample's week, oldest first. */
export function createHistoryItems(
  now: DateTime,
  realIssuers: (Issuer & { isEgx30: boolean })[],
): ItemRecord[] {
  const egx30Issuers = realIssuers.filter(({ isEgx30, currency }) => isEgx30 && currency === 'EGP');
  const sectorPeers = realIssuers.filter(
    ({ sectorEn, isEgx30, currency }) => sectorEn === MANARA.sectorEn && !isEgx30 && currency === 'EGP',
  );
  const items = [
    createPastResults(now, MANARA, LATEST_RESULTS.manara),
    createPastResults(now, MANARA, LATEST_RESULTS.manaraStandalone),
    createPastResults(now, SANABEL, LATEST_RESULTS.sanabel),
    createPastResults(now, LOTUS, LATEST_RESULTS.lotus),
    createPastResults(now, NAWL, LATEST_RESULTS.nawl),
    ...egx30Issuers.map((issuer) =>
      createPastResults(now, issuer, getGeneratedResults(issuer), QUARTER_COUNTS.real),
    ),
    ...sectorPeers
      .slice(0, SECTOR_PEER_COUNT)
      .map((issuer, index) =>
        createResultsFiling(getSessionTime(now, -6, 9, 7 * index), issuer, getGeneratedResults(issuer), now),
      ),
    createPastDividends(now, SANABEL, 340),
    createPastDividends(now, QANDIL, 330),
    ...[MANARA, ...egx30Issuers].map((issuer) =>
      createPastDividends(now, issuer, getSeededNumber(`${issuer.symbol}:season`, 90, 350)),
    ),
    createBonusFiling(getPastBonusTime(now), PAST_BONUS.issuer, PAST_BONUS.shareRatio),
  ];
  return sortBy(items.flat(), ['publishedAt']);
}

/** Returns the invented companies' closes before `endTime`: daily for a year, and weekly before that. */
export function createHistoryQuotes(now: DateTime, endTime: DateTime): QuoteRecord[] {
  const exTime = getSessionTime(getPastBonusTime(now), SESSIONS_TO_BONUS_EX_DATE, 0, 0);
  return range(1, PRICE_YEAR_COUNT * DAYS_PER_YEAR).flatMap((ageDays) => {
    const time = getClosingTime(endTime.minus({ days: ageDays }), 0);
    if (ageDays <= DAYS_PER_YEAR ? !isSessionDay(time) : time.weekday !== WEEKLY_CLOSE_WEEKDAY) return [];
    return [...BASE_PRICES.keys()].map((symbol) => {
      const bonusFactor =
        symbol === PAST_BONUS.issuer.symbol && time < exTime ? 1 + PAST_BONUS.shareRatio : 1;
      const last = (computePrice(symbol, time) * bonusFactor) / YEARLY_GROWTH ** (ageDays / DAYS_PER_YEAR);
      return { symbol, last: round(last, 3), changePct: 0, asOf: time.toJSDate().toISOString() };
    });
  });
}

function getPastBonusTime(now: DateTime): DateTime {
  return getSessionTime(now.minus({ months: PAST_BONUS.ageMonths }), 1, 9, 30);
}

function createPastResults(
  now: DateTime,
  issuer: Issuer,
  latest: Results,
  quarterCount = QUARTER_COUNTS.invented,
): ItemRecord[] {
  const latestEnd = getReportedPeriodEnd(now);
  const sumWeights = (year: number, quarter: number): number =>
    sumBy(
      range(quarter),
      (index) => getSeededNumber(`${issuer.symbol}:${year}:${index}`, 0.9, 1.1) + 0.06 * index,
    );
  const getProfit = ({ year, quarter }: DateTime): number => {
    const ageYears = latestEnd.year - year;
    const profitToLatestQuarter =
      ageYears === 0 ? latest.netProfit : latest.priorNetProfit / YEARLY_GROWTH ** (ageYears - 1);
    return (profitToLatestQuarter * sumWeights(year, quarter)) / sumWeights(year, latestEnd.quarter);
  };
  return range(1, quarterCount + 1).flatMap((ageQuarters) => {
    const end = latestEnd.minus({ months: ageQuarters * MONTHS_PER_QUARTER });
    const delayDays = Math.floor(getSeededNumber(`${issuer.symbol}:${end.toISODate()}`, 36, 50));
    return createResultsFiling(getSessionTime(end.plus({ days: delayDays }), 1, 9, 15), issuer, {
      basis: latest.basis,
      netProfit: getProfit(end),
      priorNetProfit: getProfit(end.minus({ months: MONTHS_PER_YEAR })),
    });
  });
}

function createPastDividends(now: DateTime, issuer: Issuer, latestAgeDays: number): ItemRecord[] {
  const latestAmount =
    computePrice(issuer.symbol, now.startOf('year')) *
    getSeededNumber(`${issuer.symbol}:past yield`, 0.03, 0.05);
  return range(DIVIDEND_YEAR_COUNT).flatMap((ageYears) => {
    const time = getSessionTime(
      now.minus({ days: Math.floor(latestAgeDays) + ageYears * DAYS_PER_YEAR }),
      1,
      10,
      5,
    );
    return createDividendFiling(time, issuer, {
      instalments: [round(latestAmount / YEARLY_GROWTH ** ageYears, 2)],
      sessionsToCutOff: 8,
    });
  });
}
