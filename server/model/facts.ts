import type { Localized } from '@egx/rules/language';
import type { IsoDate, IsoTime } from '@egx/rules/market-time';

// Every field is optional: an absent field means that the source did not state it.
// Amounts are in whole currency units, a loss is negative and `currency` is an ISO 4217 code.

export interface Period {
  start?: IsoDate;
  end?: IsoDate;
  monthCount?: number;
}

export interface ResultsFigures {
  basis?: 'consolidated' | 'standalone';
  period?: Period;
  priorPeriod?: Period;
  currency?: string;
  netProfit?: number;
  priorNetProfit?: number;
  revenue?: number;
  /** Kept apart from `revenue`: a developer's contracted sales are several times its revenue. */
  sales?: number;
  /** The direction of the net profit as the source words it. */
  direction?: 'up' | 'down' | 'turned_to_profit' | 'turned_to_loss';
  /** The signed profit change as the source words it; filings leave it to be computed. */
  statedChangePercent?: number;
}

export interface ResultsFacts extends ResultsFigures {
  /** Set on an event that has both bases; the top-level figures are then the consolidated ones. */
  standalone?: ResultsFigures;
}

export interface EntitlementDates {
  /** The last session in which the share carries the entitlement. */
  cutOffDate?: IsoDate;
  exDate?: IsoDate;
  paymentDate?: IsoDate;
}

/** The old dates of "changed to X instead of Y", under the names of the facts that hold the new ones. */
export interface DateChange {
  formerDates?: EntitlementDates &
    Pick<OfferTerms, 'subscriptionStart' | 'subscriptionEnd'> & { date?: IsoDate };
}

export interface DividendInstalment extends EntitlementDates {
  perShare: number;
}

export interface DividendFacts extends EntitlementDates, DateChange {
  /** The company's serial number of the dividend. Its instalments share it. */
  couponNumber?: number;
  /** The total of all instalments. */
  perShare?: number;
  /** What the company pays to all shareholders together. */
  totalAmount?: number;
  currency?: string;
  instalments?: DividendInstalment[];
  /** New shares per share held, when the same item also announces bonus shares. */
  bonusShareRatio?: number;
}

export interface OfferTerms {
  pricePerShare?: number;
  currency?: string;
  subscriptionStart?: IsoDate;
  subscriptionEnd?: IsoDate;
}

export interface CapitalFacts extends EntitlementDates, OfferTerms, DateChange {
  action?: 'bonus' | 'rights' | 'split' | 'reverse_split' | 'increase' | 'decrease';
  /** Bonus and rights: new shares per share held. Splits: shares after per share before. */
  shareRatio?: number;
  oldCapital?: number;
  newCapital?: number;
}

export interface DealFacts {
  action?: 'tender_offer' | 'acquisition' | 'merger' | 'stake_sale';
  pricePerShare?: number;
  value?: number;
  currency?: string;
  /** The stake that changes hands. For a tender offer, the most that the bidder seeks. */
  stakePercent?: number;
  /** The stake that the shareholder has after the trade. */
  resultingStakePercent?: number;
  /** A tender offer's bidder, as each language names it. */
  bidder?: Partial<Localized>;
  /** The first and the last session in which a tender offer can be accepted. */
  offerStart?: IsoDate;
  offerEnd?: IsoDate;
  /** A tender offer names two listed companies, and the text does not show which of them is the target. */
  hasUnknownTarget?: boolean;
}

export type HaltReason =
  | 'pending_reply'
  | 'pending_disclosure'
  | 'late_statements'
  | 'tender_offer'
  | 'capital_change'
  | 'regulator_decision';

export interface HaltFacts {
  action?: 'suspension' | 'resumption' | 'delisting' | 'price_limit_pause';
  reason?: HaltReason;
  date?: IsoDate;
  time?: IsoTime;
}

export interface IpoFacts extends OfferTerms, DateChange {
  stakePercent?: number;
}

export interface AssemblyFacts extends DateChange {
  type?: 'ordinary' | 'extraordinary' | 'both';
  date?: IsoDate;
  time?: IsoTime;
  isSecondMeeting?: boolean;
}

export interface RateFacts {
  decision?: 'raised' | 'cut' | 'unchanged';
  changeBasisPoints?: number;
  depositRatePercent?: number;
  lendingRatePercent?: number;
}

export interface FactsByTopic {
  results: ResultsFacts;
  dividend: DividendFacts;
  capital: CapitalFacts;
  deal: DealFacts;
  halt: HaltFacts;
  ipo: IpoFacts;
  assembly: AssemblyFacts;
  rate: RateFacts;
}
