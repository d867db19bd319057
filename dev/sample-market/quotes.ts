import { DAY_MS, MINUTE_MS } from '@egx/rules/durations';
import type { QuoteRecord } from '@egx/server/model/market-feed';
import { round, sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { LOTUS, MANARA, MARSA, MASHRABIYA, NAWL, QANDIL, SANABEL, WAHA } from './issuers';
import { getSeededNumber } from './random';
import { getSessionTime, isSessionDay } from './sessions';

/** Prices that the sample's dividends and offers are sized for. Other shares get a seeded price. */
export const BASE_PRICES = new Map([
  [SANABEL.symbol, 31],
  [MANARA.symbol, 84],
  [LOTUS.symbol, 1.7],
  [MARSA.symbol, 0.65],
  [WAHA.symbol, 39],
  [MASHRABIYA.symbol, 7.4],
  [NAWL.symbol, 4.2],
  [QANDIL.symbol, 18],
]);

/** Octaves of value noise; `amplitude` is a fraction of the base price. */
const NOISE_OCTAVES = [
  { periodMs: 40 * DAY_MS, amplitude: 0.11 },
  { periodMs: 7 * DAY_MS, amplitude: 0.04 },
  { periodMs: 90 * MINUTE_MS, amplitude: 0.012 },
  { periodMs: 3 * MINUTE_MS, amplitude: 0.002 },
];

const OPENING_HOUR = 10;
export const SESSION_MINUTES = 270;
const DAILY_TRADED_FRACTION = 0.001;
const DAY_RANGE_MARGIN = 0.015;

/** One share falls heavily in the sample's latest session. Its price before that session is higher by `factor`. */
const LARGE_MOVE = { symbol: LOTUS.symbol, factor: 1.11, volumeFactor: 4 };

export function getClosingTime(time: DateTime, sessionCount: number): DateTime {
  return getSessionTime(time, sessionCount, 14, 30);
}

/** Returns `time` during a session, and otherwise the latest closing time before it. */
export function getLatestTradingTime(time: DateTime): DateTime {
  const hasOpened = isSessionDay(time) && time.hour >= OPENING_HOUR;
  return hasOpened ? DateTime.min(time, getClosingTime(time, 0)) : getClosingTime(time, -1);
}

/** `largeMoveTime` is the start of the day of the large move. */
export function createQuotes(symbols: string[], time: DateTime, largeMoveTime: DateTime): QuoteRecord[] {
  const previousClosingTime = getClosingTime(time, -1);
  const elapsedFraction = ((time.hour - OPENING_HOUR) * 60 + time.minute + 1) / SESSION_MINUTES;
  const isLargeMoveSession = time >= largeMoveTime && previousClosingTime < largeMoveTime;
  const day = time.toISODate();
  return symbols.map((symbol) => {
    const hasLargeMove = symbol === LARGE_MOVE.symbol;
    const getPrice = (priceTime: DateTime): number =>
      computePrice(symbol, priceTime, hasLargeMove && priceTime < largeMoveTime ? LARGE_MOVE.factor : 1);
    const [last, previousClose] = [getPrice(time), getPrice(previousClosingTime)];
    const shareCount = getShareCount(symbol);
    const activity =
      hasLargeMove && isLargeMoveSession
        ? LARGE_MOVE.volumeFactor
        : getSeededNumber(`${symbol}:${day}`, 0.6, 1.4);
    const volume = Math.round(shareCount * DAILY_TRADED_FRACTION * activity * elapsedFraction);
    return {
      symbol,
      last,
      previousClose,
      low: round(Math.min(last, previousClose) * (1 - DAY_RANGE_MARGIN), 3),
      high: round(Math.max(last, previousClose) * (1 + DAY_RANGE_MARGIN), 3),
      changePct: round((last / previousClose - 1) * 100, 2),
      volume,
      turnoverEgp: Math.round(volume * last),
      marketValue: Math.round(shareCount * last),
      asOf: time.toJSDate().toISOString(),
    };
  });
}

export function getBasePrice(symbol: string): number {
  return BASE_PRICES.get(symbol) ?? getSeededNumber(symbol, 2, 10) ** 2;
}

/** Every market value exceeds the sample's profits, which would otherwise be withheld as implausible. */
function getShareCount(symbol: string): number {
  return Math.round(getSeededNumber(`${symbol}:value`, 15e9, 45e9) / getBasePrice(symbol));
}

/** A pure function of its arguments, so the quotes of separate runs form one continuous series. */
export function computePrice(symbol: string, time: DateTime, factor = 1): number {
  const deviation = sumBy(
    NOISE_OCTAVES,
    ({ periodMs, amplitude }) =>
      amplitude * computeNoise(`${symbol}:${periodMs}`, time.toMillis() / periodMs),
  );
  const price = getBasePrice(symbol) * (1 + deviation) * factor;
  return round(price, price < 2 ? 3 : 2);
}

/** Interpolates between seeded values in [-1, 1) at whole positions. */
function computeNoise(seed: string, position: number): number {
  const index = Math.floor(position);
  const startValue = getSeededNumber(`${seed}:${index}`, -1, 1);
  const endValue = getSeededNumber(`${seed}:${index + 1}`, -1, 1);
  return startValue + (endValue - startValue) * (position - index);
}
