export const INDEX_CODES = ['EGX30', 'EGX70'] as const;
export type IndexCode = (typeof INDEX_CODES)[number];

export interface IndexQuote {
  indexCode: IndexCode;
  last: number;
  /** From the previous close. */
  changePct: number;
  asOf: Date;
}

/** The shares that have traded in the session so far. */
export interface MarketSummary {
  risingCount: number;
  fallingCount: number;
  unchangedCount: number;
  turnoverEgp: number | null;
  asOf: Date;
}
