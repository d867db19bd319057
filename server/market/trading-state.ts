import { DAY_MS, MINUTE_MS } from '@egx/rules/durations';
import { getMarketDay, type IsoDate } from '@egx/rules/market-time';
import { getOpenDurationMs, isMarketOpen, type TradingCalendar } from '@egx/rules/trading-calendar';
import { getQuoteCutoff } from './quotes';

export const TRADING_STATES = ['open', 'closed', 'outdated', 'not_traded', 'suspended', 'delisted'] as const;
export type TradingState = (typeof TRADING_STATES)[number];

/** Trading time without a quote for any share, after which the quotes count as interrupted. */
const OUTAGE_THRESHOLD_MS = 10 * MINUTE_MS;
/** Longer than any closure of the exchange. It bounds the loop in `getOpenDurationMs`. */
const MAX_GAP_MS = 30 * DAY_MS;

export interface MarketStatus {
  state: Extract<TradingState, 'open' | 'closed' | 'outdated'>;
  /** The Cairo day of the market's newest quote. Null during an outage, when a missing quote proves nothing. */
  quotedDay: IsoDate | null;
}

interface ShareStatus {
  isListed: boolean;
  isSuspended: boolean;
  quotedAt: Date | null;
}

/** `newestQuoteAt` is the `asOf` of the newest delayed quote of any share. */
export function getMarketStatus(
  now: Date,
  newestQuoteAt: Date | null,
  calendar: TradingCalendar,
): MarketStatus {
  const isOpen = isMarketOpen(now, calendar);
  if (!newestQuoteAt || hasOutage(newestQuoteAt, getQuoteCutoff(now), calendar))
    return { state: isOpen ? 'outdated' : 'closed', quotedDay: null };
  return { state: isOpen ? 'open' : 'closed', quotedDay: getMarketDay(newestQuoteAt) };
}

export function getTradingState(
  { isListed, isSuspended, quotedAt }: ShareStatus,
  market: MarketStatus,
): TradingState {
  if (!isListed) return 'delisted';
  if (isSuspended) return 'suspended';
  // The exchange quotes only the shares that have traded in the session.
  if (market.quotedDay && (!quotedAt || getMarketDay(quotedAt) < market.quotedDay)) return 'not_traded';
  return market.state;
}

function hasOutage(newestQuoteAt: Date, cutoff: Date, calendar: TradingCalendar): boolean {
  if (cutoff.getTime() - newestQuoteAt.getTime() > MAX_GAP_MS) return true;
  return getOpenDurationMs(newestQuoteAt, cutoff, calendar) > OUTAGE_THRESHOLD_MS;
}
