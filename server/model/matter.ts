import type { EventState, MaterialTopic, Stage } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { IsoDate, IsoTime } from '@egx/rules/market-time';
import type {
  AssemblyFacts,
  CapitalFacts,
  DealFacts,
  DividendFacts,
  HaltFacts,
  IpoFacts,
  RateFacts,
  ResultsFacts,
} from './facts';
import type { Reading } from './reading';

export type MatterTopic = MaterialTopic | 'board_meeting';

type ActionFacts = CapitalFacts | DealFacts | HaltFacts;

/** The facts of any topic. */
export interface Terms
  extends
    ResultsFacts,
    DividendFacts,
    AssemblyFacts,
    IpoFacts,
    RateFacts,
    Omit<CapitalFacts, 'action'>,
    Omit<DealFacts, 'action'>,
    Omit<HaltFacts, 'action'> {
  action?: ActionFacts['action'];
}

/** The terms that a reader acts on. A change to one of them revises a matter. */
const KEY_FIGURES = [
  'netProfit',
  'priorNetProfit',
  'perShare',
  'shareRatio',
  'pricePerShare',
  'newCapital',
  'value',
  'stakePercent',
  'decision',
  'changeBasisPoints',
  'depositRatePercent',
  'currency',
] as const satisfies (keyof Terms)[];
export const KEY_DATES = [
  'cutOffDate',
  'exDate',
  'paymentDate',
  'subscriptionStart',
  'subscriptionEnd',
  'offerStart',
  'offerEnd',
  'date',
] as const satisfies (keyof Terms)[];
export const KEY_TERMS = [...KEY_FIGURES, ...KEY_DATES, 'time'] as const;
export type TermName = (typeof KEY_TERMS)[number];

export interface TermChange {
  name: TermName;
  /** The basis of a results figure, or the number of an instalment. */
  part?: ResultsFacts['basis'] | number;
  from: string | number;
  to: string | number;
}

/** What one published event says of one action, with its editors' corrections. */
export interface Statement {
  eventId: string;
  /** Links statements that only their wording identifies, such as those of an acquisition. */
  threadId: string | null;
  filedAtMs: number;
  day: IsoDate;
  /** Orders the statements of one instant. */
  sequence: string;
  isOfficial: boolean;
  importance: number;
  companyIds: string[];
  topic: MatterTopic;
  stage: Stage;
  facts: Terms;
}

/**
 * `step`: it starts or advances the matter. `repeat`: it adds nothing. `revision`: it changes terms.
 * `unread_correction`: it announces a change that could not be read. `context`: it has no bearing on the terms.
 */
export type StatementEffect =
  'step' | 'repeat' | 'revision' | 'unread_correction' | 'postponement' | 'cancellation' | 'end' | 'context';

export interface AppliedStatement extends Statement {
  effect: StatementEffect;
  /** Set for a revision. */
  changes?: TermChange[];
}

export const STEP_KINDS = [
  'proposal',
  'request',
  'call',
  'assembly',
  'approval',
  'cut_off',
  'payment',
  'first_instalment',
  'last_instalment',
  'distribution',
  'subscription_start',
  'subscription_end',
  'offer_start',
  'offer_end',
  'completion',
  'suspension',
  'resumption',
  'delisting',
  'postponement',
  'cancellation',
] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export interface MatterStep {
  kind: StepKind;
  /** Absent until it is announced. */
  date?: IsoDate;
  time?: IsoTime;
  /** True when a filing says that it took place. A scheduled step passes with its date instead. */
  isDone?: boolean;
}

/** One company's one dividend, offer, assembly, suspension or period's results, after all of `statements`. */
export interface Matter {
  topic: MatterTopic;
  companyIds: string[];
  /** `reported` for a press report that no official matter covers. */
  standing: 'official' | 'reported';
  /** The furthest stage that it reached. */
  stage: Stage;
  status: 'active' | 'postponed' | 'cancelled' | 'ended';
  terms: Terms;
  /** Oldest first, and never empty. */
  statements: AppliedStatement[];
  steps: MatterStep[];
}

/** What the other events of its matters mean for one event. */
export interface Development {
  state: EventState;
  /** The events of its matters, itself included. */
  eventIds: string[];
  /** The later event that has the last word. */
  latestEventId?: string;
  steps: MatterStep[];
  /** The changes that a current event made, or that were made to a revised one. */
  changes: TermChange[];
  /** Why the event's own words no longer hold, and the day of the filing that said so. */
  cause?: { effect: StatementEffect; day: IsoDate };
  /** The earlier events that it revises, withdraws, denies or ends. */
  followedEventIds: string[];
  isRepeat: boolean;
  /** True when a later event says all that this one does, or its suspension is over. */
  isSuperseded: boolean;
  /** True when a later step of its matter has the highest importance. */
  isOvertaken: boolean;
  /** The importance of what it changes, or 0. */
  inheritedImportance: number;
  /** The title of the report that a denial answers. */
  deniedTitle?: Localized<string | null>;
  /** Set when the event's reading and title are no longer those of its own reports. */
  reported?: { reading: Reading; title: Localized<string | null> };
}

export interface PresentView {
  development: Development;
  /** The event's reading with the present terms of its matters. */
  reading: Reading;
}

/** A dividend's postponement concerns the payments that were not yet due, and always the last one. */
export function isPaymentPostponed(
  { status, terms, statements }: Pick<Matter, 'status' | 'terms' | 'statements'>,
  paymentDate: IsoDate,
): boolean {
  if (status !== 'postponed') return false;
  const postponement = statements.findLast(({ effect }) => effect === 'postponement');
  const lastPayment = terms.instalments?.at(-1) ?? terms;
  return !postponement || paymentDate >= postponement.day || paymentDate === lastPayment.paymentDate;
}
