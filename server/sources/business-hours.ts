import { getMarketDay, toMarketTime } from '@egx/rules/market-time';
import { isTradingDay, type TradingCalendar } from '@egx/rules/trading-calendar';

const FIRST_BUSINESS_HOUR = 8;
const LAST_BUSINESS_HOUR = 16;

/** 08:00 to 17:00 on a trading day. It is wider than the session, outside which a third of all filings appear. */
export function isWithinBusinessHours(instant: Date, calendar: TradingCalendar): boolean {
  const { hour } = toMarketTime(instant);
  return (
    hour >= FIRST_BUSINESS_HOUR && hour <= LAST_BUSINESS_HOUR && isTradingDay(getMarketDay(instant), calendar)
  );
}
