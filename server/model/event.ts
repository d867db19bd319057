import type { FactValues } from '@egx/rules/corrections';
import type { ImportanceReasonCode, Stage, Standing, Topic } from '@egx/rules/events';
import type { Localized } from '@egx/rules/language';
import type { FlagReason, TextValues } from '@egx/rules/review';
import type { Company } from './company';
import type { ResultsFigures } from './facts';
import type { CompanyHistory } from './history';
import type { Development, PresentView } from './matter';
import type { Quote } from './quote';
import type { Reading } from './reading';
import type { SourceItem } from './source-item';

/** A stored source item with its reading. */
export interface StoredItem extends SourceItem {
  id: string;
  reading: Reading;
  /** Null for a tip or an off-topic item, and until the item is joined. */
  eventId: string | null;
  /** True for an item that must not trigger an alert. */
  isBackfill: boolean;
}

export interface Flag {
  reason: FlagReason;
  /** The JSON values that caused the flag. An approval covers equal evidence only. */
  evidence: object;
}

/** How an editor's version of one action differs from its sources. What it leaves out keeps following them. */
export interface Correction {
  /** The topic of the corrected action in `Reading.otherActions`. Absent for the main action. */
  otherAction?: Topic;
  topic: Topic;
  stage?: Stage;
  /** Null removes a fact. */
  values: FactValues;
  /** The facts that the sources gave when the editor saved. */
  sourceValues: FactValues;
  /** Whether the event had a filing then. */
  isOfficial: boolean;
}

/** Editors' decisions on an event. Every derivation applies them, so they survive rescoring. */
export interface EventOverrides {
  importance?: number;
  companyIds?: string[];
  corrections?: Correction[];
  /** An absent field keeps its composed text, and null removes it. */
  text?: Partial<TextValues>;
  approvedFlags?: Flag[];
  /** The `implausible_figures` flags whose figures are right, and are therefore shown. */
  confirmedFlags?: Flag[];
}

/** One term of the importance score, as the detail screen lists it. */
export interface ImportanceReason {
  code: ImportanceReasonCode;
  points: number;
}

/** The input of scoring and wording. */
export interface EventSubject {
  /** The merged reading of `items`, without any figure that failed the plausibility check. */
  reading: Reading;
  /** What the press items of an official event say of its companies. */
  pressReading?: Reading;
  standing: Standing;
  /** The companies of `reading.companyIds`, in the same order. */
  companies: Company[];
  /** Oldest first. */
  items: StoredItem[];
  /** The first company's delayed quote as of the event. */
  quote: Quote | null;
  /** True when the plausibility check removed a figure. The items' text still contains it. */
  hasWithheldFigures: boolean;
  /** The first company's history on the event's day. Set for official results and dividends. */
  history?: CompanyHistory;
  development?: Development;
}

/** Writes "why it matters". `startServer` takes one, so another implementation can replace the default. */
export type Explainer = (subject: EventSubject) => Localized<string | null>;

/** A text that exists in one language only is null in the other. */
export interface EventText {
  title: Localized<string | null>;
  summary: Localized<string | null>;
  why: Localized<string | null>;
}

/** The input of `deriveEvent`. */
export interface EventInputs {
  /** Oldest first, and never empty. */
  items: StoredItem[];
  /** Every company that an item or `overrides` names. */
  companies: Company[];
  /** The delayed quotes as of the event, by company id. */
  quotes: ReadonlyMap<string, Quote>;
  /** The figures of the company's latest results filings before this event, in each of their languages. */
  priorResults: ResultsFigures[];
  /** Without it, the event is derived from its own items alone. */
  present?: PresentView;
  history?: CompanyHistory;
  overrides: EventOverrides;
}

/** The output of `deriveEvent`: every column of an event that follows from its items. */
export interface DerivedEvent {
  reading: Reading;
  standing: Standing;
  importance: number;
  importanceReasons: ImportanceReason[];
  /** The `publishedAt` of the item that last raised `importance`. */
  rankedAt: Date;
  sourceCount: number;
  development: Development | null;
  text: EventText;
  flags: Flag[];
}
