export const SERVER_TIME = '2026-06-18T12:00:00+03:00';

export const COMPANY_IDS = { COMI: 'EGS60121C018', JUFO: 'EGS30901C010' };

/** An item published at `time` (Cairo) on the day of `SERVER_TIME`. By default, a dividend filing of importance 3. */
export function createItem(ticker, time = '09:02', overrides = {}) {
  return {
    kind: 'disclosure',
    symbol: `${ticker}.CA`,
    title: 'Board proposes cash dividend 0.50 EGP',
    publishedAt: `2026-06-18T${time}:00+03:00`,
    url: `https://exchange.example/${ticker}/${time}`,
    ...overrides,
  };
}

export function createQuote(ticker, time, last) {
  return { symbol: `${ticker}.CA`, last, changePct: -1.2, asOf: `2026-06-18T${time}:00+03:00` };
}
