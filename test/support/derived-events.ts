import { deriveEvent } from '@egx/server/events/derive';
import { composeExplanation } from '@egx/server/events/wording/explanation';
import { uniq } from 'es-toolkit';

export function createCompany(ticker, overrides = {}) {
  return {
    id: ticker,
    symbol: `${ticker}.CA`,
    isin: null,
    nameAr: null,
    nameEn: null,
    shortNameAr: null,
    shortNameEn: null,
    currency: 'EGP',
    isListed: true,
    ...overrides,
  };
}

const COMPANIES = [
  createCompany('SNBL', { shortNameAr: 'سنابل الدلتا', shortNameEn: 'Delta Sanabel' }),
  createCompany('MNRA', { shortNameAr: 'بنك المنارة', shortNameEn: 'Manara Bank' }),
];

export const HALF_YEAR = {
  currency: 'EGP',
  period: { start: '2026-01-01', end: '2026-06-30' },
  priorPeriod: { start: '2025-01-01', end: '2025-06-30' },
};

let itemCount = 0;

/** Each created item is published a minute after the previous one. */
export function createFiling(topic, facts = {}, overrides = {}) {
  const {
    stage = 'unstated',
    companyIds = ['SNBL'],
    hasImpossibleDate,
    disputedFacts,
    otherActions,
    ...fields
  } = overrides;
  itemCount += 1;
  return {
    kind: 'disclosure',
    publisher: 'Exchange',
    sourceId: String(itemCount),
    lang: 'en',
    title: `Notice ${itemCount}`,
    body: '',
    publishedAt: new Date(Date.UTC(2027, 0, 7, 8, itemCount)),
    reading: { topic, facts, stage, companyIds, hasImpossibleDate, disputedFacts, otherActions },
    ...fields,
  };
}

export function createArticle(topic, facts = {}, overrides = {}) {
  return createFiling(topic, facts, { kind: 'news', publisher: `Paper ${itemCount}`, ...overrides });
}

export function createQuotes(overrides = {}) {
  const asOf = new Date('2027-01-07T10:00:00+02:00');
  return new Map([['SNBL', { last: 31.15, currency: 'EGP', marketValue: null, asOf, ...overrides }]]);
}

export function deriveFromItems(items, { explain = composeExplanation, ...inputs } = {}) {
  const defaults = {
    companies: COMPANIES,
    quotes: new Map(),
    priorResults: [],
    overrides: {},
  };
  const event = deriveEvent({ items, ...defaults, ...inputs }, explain);
  return { ...event, flagReasons: uniq(event.flags.map((flag) => flag.reason)) };
}
