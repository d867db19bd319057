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
  /** Set, from 1, when the filing is about one instalment alone. Its amount and dates are then that instalment's. */
  instalmentNumber?: number;
  /** The total of all instalments. */
  perShare?: number;
  /** A dividend that is stated as a part of the capital, and so of each share's par value. */
  percentOfPar?: number;
  /** What the company pays to all shareholders together. */
  totalAmount?: number;
  currency?: string;
  instalments?: DividendInstalment[];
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
  /** A rights issue offers the shares that its first round left over. */
  isSecondRound?: boolean;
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
  | 'price_limit'
  | 'pending_reply'
  | 'pending_disclosure'
  | 'late_statements'
  | 'tender_offer'
  | 'capital_change'
  | 'regulator_decision';

export interface HaltFacts {
  action?: 'suspension' | 'resumption' | 'delisting';
  /** Set for a pause, which ends by itself, without a notice of resumption. */
  durationMinutes?: number;
  reason?: HaltReason;
  date?: IsoDate;
  time?: IsoTime;
  /** When a suspension was lifted. They come from its matter, and never from its own notice. */
  endDate?: IsoDate;
  endTime?: IsoTime;
}

export interface IpoFacts extends OfferTerms, DateChange {
  /** A step before or after the offering itself. */
  step?: 'listing' | 'trading_start';
  stakePercent?: number;
}

export interface AssemblyFacts extends DateChange {
  type?: 'ordinary' | 'extraordinary' | 'both';
  date?: IsoDate;
  time?: IsoTime;
  isSecondMeeting?: boolean;
  /** An authority announced the meeting, so the company may not be its caller. */
  isFromAuthority?: boolean;
}

export interface RateFacts {
  decision?: 'raised' | 'cut' | 'unchanged';
  changeBasisPoints?: number;
  depositRatePercent?: number;
  lendingRatePercent?: number;
}

/** The facts of a filing that announces no material action. Its kind decides which of them apply. */
export interface NoticeFacts {
  meeting?: 'board' | 'assembly' | 'ordinary' | 'extraordinary' | 'both';
  /** The day of a meeting, or the session of a trade. */
  date?: IsoDate;
  side?: 'purchase' | 'sale';
  /** A fine, with its reason or the articles of the listing rules that were broken. */
  amount?: number;
  currency?: string;
  reason?: 'late_statements';
  articles?: number[];
  /** The headline that a company answers, in each language that gives it. */
  quote?: Partial<Localized>;
  /** What the title says the statement concerns. */
  subject?: Partial<Localized>;
  /** The title says only "Release from" and the company's name. */
  hasBareTitle?: boolean;
  hasNoMaterialNews?: boolean;
  holidays?: IsoDate[];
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
