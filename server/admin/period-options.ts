import { MARKET_TIME_ZONE } from '@egx/rules/market-time';
import { InvalidArgumentError } from 'commander';
import { DateTime } from 'luxon';

const DAY_LENGTH = 'YYYY-MM-DD'.length;

/** A day without a time means its start. */
export function parseStartTime(text: string): Date {
  return parseMarketTime(text).toJSDate();
}

/** A day without a time means its end. */
export function parseEndTime(text: string): Date {
  const time = parseMarketTime(text);
  return (text.length === DAY_LENGTH ? time.endOf('day') : time).toJSDate();
}

function parseMarketTime(text: string): DateTime {
  const time = DateTime.fromISO(text.replace(' ', 'T'), { zone: MARKET_TIME_ZONE });
  if (!/^\d{4}-\d{2}-\d{2}/.test(text) || !time.isValid)
    throw new InvalidArgumentError('Expected YYYY-MM-DD or YYYY-MM-DDTHH:mm, in Cairo time.');
  return time;
}
