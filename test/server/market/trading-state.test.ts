import { createTradingCalendar } from '@egx/rules/trading-calendar';
import { getMarketStatus, getTradingState } from '@egx/server/market/trading-state';
import { expect, test } from 'vitest';

// 2026-06-16 is a Tuesday.
const calendar = createTradingCalendar([
  { day: '2026-06-18', earlyCloseTime: null },
  { day: '2026-06-22', earlyCloseTime: '13:30' },
]);

function parseTime(dayAndTime) {
  return dayAndTime && new Date(`2026-06-${dayAndTime}:00+03:00`);
}

test.each([
  ['a current quote in the session', '16T12:00', '16T11:45', '16T11:45', 'open'],
  ["yesterday's quote before the first delayed one is due", '17T10:14', '16T14:30', '16T14:30', 'open'],
  ['the evening', '16T20:00', '16T14:30', '16T14:30', 'closed'],
  ['a holiday', '18T12:00', '17T14:30', '17T14:30', 'closed'],
  ['a weekend', '20T12:00', '17T14:30', '17T14:30', 'closed'],
  ['the hour after an early close', '22T14:00', '22T13:30', '22T13:30', 'closed'],
  ['a session with quotes only for other shares', '17T12:00', '17T11:45', '16T14:30', 'not_traded'],
  ['a weekend after a session without a trade', '20T12:00', '17T14:30', '16T14:30', 'not_traded'],
  ['a share that was never quoted', '17T12:00', '17T11:45', null, 'not_traded'],
  ['an outage since yesterday', '17T12:00', '16T14:30', '16T14:30', 'outdated'],
  ["an outage before the share's first trade", '17T12:00', '17T10:02', '16T14:30', 'outdated'],
  ['the evening after such an outage', '17T20:00', '17T10:02', '16T14:30', 'closed'],
  ['a server with no quotes', '17T12:00', null, null, 'outdated'],
])('%s', (_name, now, newestQuoteAt, quotedAt, expected) => {
  const market = getMarketStatus(parseTime(now), parseTime(newestQuoteAt), calendar);
  const share = { isListed: true, isSuspended: false, quotedAt: parseTime(quotedAt) };
  expect(getTradingState(share, market)).toBe(expected);
});

test('a delisting outranks a suspension', () => {
  const share = { isListed: false, isSuspended: true, quotedAt: null };
  expect(getTradingState(share, { state: 'open', quotedDay: null })).toBe('delisted');
});
