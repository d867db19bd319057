import type { IsoDate } from '@egx/rules/market-time';
import type { ResultsFigures } from './facts';
import type { Matter } from './matter';

/** Null when the filing names none, as a company with one set of statements does. */
export type Basis = NonNullable<ResultsFigures['basis']> | null;

export type HistoryMatter = Pick<Matter, 'topic' | 'stage' | 'status' | 'terms' | 'statements'>;

export interface Provenance {
  eventId: string;
  filedOn: IsoDate;
}

export const STATEMENT_ORIGINS = ['filed', 'rescaled', 'summed', 'comparative'] as const;

/** The net profit from the start of a fiscal year to `end`, which is the last day of a month. */
export interface Statement extends Provenance {
  basis: Basis;
  currency: string;
  end: IsoDate;
  monthCount: number;
  netProfit: number;
  /** For the same months of the year before, as this filing states it. */
  priorNetProfit: number | null;
  /**
   * `rescaled`: the filing misstates its unit, and another filing proves by how much.
   * `summed`: the filing gives the last quarter alone, which was added to the statement before it.
   * `comparative`: the figure is the comparative of the next year's filing.
   */
  origin: (typeof STATEMENT_ORIGINS)[number];
}

export interface Quarter extends Pick<Statement, 'basis' | 'currency' | 'end' | 'netProfit'> {
  /** The position in the fiscal year. It exceeds 4 in a year that was extended to change its start. */
  number: number;
  statement: Statement;
  /** What was subtracted from `statement`. Null for a first quarter. */
  previousStatement: Statement | null;
}

export interface PerShareAmount {
  perShare: number;
  /** Per share of today, after later bonus issues and splits. */
  adjustedPerShare: number;
}

export interface Instalment extends PerShareAmount {
  /** Its own, or else the dividend's. */
  cutOffDate: IsoDate | null;
  /** Null until it is announced, and while it is postponed. */
  paymentDate: IsoDate | null;
}

export interface Dividend extends Provenance, PerShareAmount {
  currency: string;
  cutOffDate: IsoDate | null;
  exDate: IsoDate | null;
  /** The day that places it in a year: its cut-off, or else its payment or its filing. */
  date: IsoDate;
  /** A later filing corrected these terms, and its own could not be read. */
  hasWithdrawnTerms: boolean;
  /** At least one. */
  instalments: Instalment[];
}

export const SHARE_CHANGE_ACTIONS = ['bonus', 'split', 'reverse_split'] as const;

/** An action that changes every owner's share count at no cost. */
export interface ShareChange extends Provenance {
  action: (typeof SHARE_CHANGE_ACTIONS)[number];
  /** Shares after, for each share before. */
  factor: number;
  /** The first day of the new count. */
  exDate: IsoDate;
}

export interface RightsIssue extends Provenance {
  /** New shares per share held. */
  shareRatio: number | null;
  pricePerShare: number | null;
  currency: string | null;
  exDate: IsoDate | null;
  subscriptionEnd: IsoDate | null;
}

/** Every list is oldest first. */
export interface CompanyHistory {
  statements: Statement[];
  quarters: Quarter[];
  /** Declared dividends, in their present terms. */
  dividends: Dividend[];
  /** A recent proposal or approval that no declaration has followed yet. */
  proposedDividend: Dividend | null;
  shareChanges: ShareChange[];
  rightsIssues: RightsIssue[];
}
