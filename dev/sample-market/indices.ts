import type { IndexRecord } from '@egx/server/model/market-feed';
import { INDEX_CODES } from '@egx/server/model/market-index';
import { meanBy, round } from 'es-toolkit';
import type { DateTime } from 'luxon';
import { computePrice, getBasePrice, getClosingTime } from './quotes';

const BASE_LEVELS = { EGX30: 31_000, EGX70: 9400 };
const MEMBER_COUNT = 30;

/** Each index is the mean of some of the sample's prices, so that it moves with them. */
export function createIndexQuotes(
  companies: readonly { symbol: string; isEgx30: boolean }[],
  time: DateTime,
): IndexRecord[] {
  const previousClosingTime = getClosingTime(time, -1);
  return INDEX_CODES.map((indexCode) => {
    const members = companies
      .filter(({ isEgx30 }) => isEgx30 === (indexCode === 'EGX30'))
      .slice(0, MEMBER_COUNT);
    const computeLevel = (levelTime: DateTime): number =>
      BASE_LEVELS[indexCode] *
      meanBy(members, ({ symbol }) => computePrice(symbol, levelTime) / getBasePrice(symbol));
    const last = round(computeLevel(time), 2);
    const changePct = round((last / computeLevel(previousClosingTime) - 1) * 100, 2);
    return { indexCode, last, changePct, asOf: time.toJSDate().toISOString() };
  });
}
