export interface Quote {
  companyId: string;
  last: number;
  changePct: number;
  currency: string;
  marketValue: number | null;
  /** The session's highest and lowest trades so far. `last` can lie outside them. */
  high: number | null;
  low: number | null;
  previousClose: number | null;
  /** The number of shares traded in the session so far. */
  volume: number | null;
  /** In pounds, also for a share that trades in dollars. */
  turnoverEgp: number | null;
  asOf: Date;
}

/** A quote of a subscription right. `companyId` is that of the share. */
export interface RightQuote extends Pick<Quote, 'companyId' | 'last' | 'changePct' | 'currency' | 'asOf'> {
  symbol: string;
}
