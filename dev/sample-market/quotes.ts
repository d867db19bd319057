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

export function getClosingTime(time: DateTime, sessionCount: number): DateTime {
  return getSessionTime(time, sessionCount, 14, 30);
}

/** Returns `time` during a session, and otherwise the latest closing time before it. */
export function getLatestTradingTime(time: DateTime): DateTime {
  const hasOpened = isSessionDay(time) && time.hour >= OPENING_HOUR;
  return hasOpened ? DateTime.min(time, getClosingTime(time, 0)) : getClosingTime(time, -1);
}

export function createQuotes(symbols: string[], time: DateTime): QuoteRecord[] {
  const previousClosingTime = getClosingTime(time, -1);
  return symbols.map((symbol) => {
    const last = computePrice(symbol, time);
    const changePct = round((last / computePrice(symbol, previousClosingTime) - 1) * 100, 2);
    return { symbol, last, changePct, asOf: time.toJSDate().toISOString() };
  });
}

/** A pure function of its arguments, so the quotes of separate runs form one continuous series. */
export function computePrice(symbol: string, time: DateTime): number {
  const basePrice = BASE_PRICES.get(symbol) ?? getSeededNumber(symbol, 2, 10) ** 2;
  const deviation = sumBy(
    NOISE_OCTAVES,
    ({ periodMs, amplitude }) =>
      amplitude * computeNoise(`${symbol}:${periodMs}`, time.toMillis() / periodMs),
  );
  const price = basePrice * (1 + deviation);
  return round(price, price < 2 ? 3 : 2);
}

/** Interpolates between seeded values in [-1, 1) at whole positions. */
function computeNoise(seed: string, position: number): number {
  const index = Math.floor(position);
  const startValue = getSeededNumber(`${seed}:${index}`, -1, 1);
  const endValue = getSeededNumber(`${seed}:${index + 1}`, -1, 1);
  return startValue + (endValue - startValue) * (position - index);
}
