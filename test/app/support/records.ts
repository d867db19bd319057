import { randomUUID } from 'node:crypto';
import { createEvent } from './events';

/** The clock at the start of a screen test: a Thursday noon in Cairo. */
export const TEST_TIME = '2026-06-18T12:00:00+03:00';

/** Its id is its ticker. */
export function createCompany(ticker, overrides = {}) {
  return {
    id: ticker,
    symbol: `${ticker}.CA`,
    currency: 'EGP',
    isListed: true,
    isEgx30: true,
    tradingState: 'open',
    ...overrides,
  };
}

/** An event of one company, with a new id. By default it is a dividend of importance 3. */
export function createStockEvent(ticker, overrides = {}) {
  return createEvent({
    id: randomUUID(),
    kind: 'dividend',
    companies: [createCompany(ticker)],
    ...overrides,
  });
}

export function createQuote(last, overrides = {}) {
  return { last, changePct: -1.2, currency: 'EGP', asOf: '2026-06-18T11:45:00+03:00', ...overrides };
}

export function createWatchItem(companyId, overrides = {}) {
  return {
    companyId,
    isOwned: false,
    alertLevel: 'high',
    lastReadAt: '2026-06-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createViewer(overrides = {}) {
  return {
    id: 'mona',
    email: 'mona@example.com',
    role: 'user',
    lang: 'en',
    timeZone: 'Africa/Cairo',
    alertThreshold: 4,
    quietStart: null,
    quietEnd: null,
    rateAlerts: false,
    cutOffReminders: true,
    briefingAlerts: false,
    largeMoveAlerts: false,
    ...overrides,
  };
}

export function createAd(overrides = {}) {
  return {
    id: 'summer',
    advertiserEn: 'Moon Dahabiya Cruises',
    textEn: 'Four nights on the Nile.',
    url: 'https://dahabiya.example/luxor-aswan',
    endDate: '2026-07-18',
    ...overrides,
  };
}
