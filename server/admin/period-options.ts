import { parseMarketTime } from '@egx/rules/market-time';
import { InvalidArgumentError } from 'commander';
import type { DateTime } from 'luxon';

const DAY_LENGTH = 'YYYY-MM-DD'.length;

/** A day without a time means its start. */
export function parseStartTime(text: string): Date {
  return parseTimeOption(text).toJSDate();
}

/** A day without a time means its end. */
export function parseEndTime(text: string): Date {
  const time = parseTimeOption(text);
  return (text.length === DAY_LENGTH ? time.endOf('day') : time).toJSDate();
}

function parseTimeOption(text: string): DateTime {
  const time = parseMarketTime(text.replace(' ', 'T'));
  if (!/^\d{4}-\d{2}-\d{2}/.test(text) || !time.isValid)
    throw new InvalidArgumentError('Expected YYYY-MM-DD or YYYY-MM-DDTHH:mm, in Cairo time.');
  return time;
}
