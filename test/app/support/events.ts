export const COMPANY = {
  __typename: 'Company',
  id: 'company-1',
  isin: null,
  symbol: 'ABCD.CA',
  currency: 'EGP',
  shortNameAr: null,
  shortNameEn: null,
  isEgx30: true,
};

/** An event with the fields of a feed card. */
export function createEvent(overrides = {}) {
  return {
    __typename: 'Event',
    id: 'event-1',
    titleAr: 'توزيع نقدي',
    titleEn: 'Cash dividend declared',
    sourceCount: 1,
    companies: [COMPANY],
    importance: 3,
    topic: 'dividend',
    action: null,
    stage: 'declared',
    hasWithdrawnTerms: false,
    facts: null,
    keyFacts: null,
    quarterlyProfits: [],
    isPaperwork: false,
    otherActions: [],
    standing: 'official',
    rankedAt: '2026-06-18T06:02:00Z',
    day: '2026-06-18',
    ...overrides,
  };
}
