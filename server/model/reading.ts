import type { FilingKind, MaterialTopic, Stage, Topic } from '@egx/rules/events';
import type { FactsByTopic, NoticeFacts, ResultsFigures } from './facts';

/** A topic with its facts; checking `topic` narrows `facts`. */
export type TopicFacts =
  | { [Name in MaterialTopic]: { topic: Name; facts: FactsByTopic[Name] } }[MaterialTopic]
  // A fund files its results on the same form as a company.
  | { topic: 'debt'; facts: ResultsFigures }
  | { topic: Exclude<Topic, MaterialTopic | 'debt'>; facts: NoticeFacts };

export interface DateCheck {
  /** The source gave a date that cannot be right. The facts omit it, and the event goes to review. */
  hasImpossibleDate?: boolean;
}

/** Character offsets, the second exclusive. For an item, they are into the text of `getSourceText`. */
export type SourceSpan = [start: number, end: number];

/** One thing that a report announces. */
export type Action = TopicFacts & {
  stage: Stage;
  /** Where this item states each fact, by the fact's name. A fact from the other language has no entry. */
  spans?: Record<string, SourceSpan>;
  /** The facts that the other language or the arithmetic contradicts. `facts` keep them, and events omit them. */
  disputedFacts?: string[];
};

/**
 * What an item, or an event as a whole, says: its main action, and the others beside it.
 * Later steps use this and not the raw text.
 */
export type Reading = Action &
  DateCheck & {
    /** `Company.id` values, with the subject of the news first: for a tender offer, its target. */
    companyIds: string[];
    /** The listed companies that a tip or an off-topic article names. Absent when it names none. */
    withheldCompanyIds?: string[];
    otherActions?: Action[];
    /** Absent for a press item. */
    kind?: FilingKind;
  };

/** Returns the main action first. */
export function listActions(reading: Reading): Action[] {
  return [reading, ...(reading.otherActions ?? [])];
}

/** Returns `action`, and its other actions, with only the facts that may be published. */
export function omitDisputedFacts<Read extends Action & Pick<Reading, 'otherActions'>>(action: Read): Read {
  const { disputedFacts = [], otherActions } = action;
  // The instalments repeat the amount and the dates.
  const names = disputedFacts.length > 0 ? [...disputedFacts, 'instalments'] : [];
  return {
    ...action,
    facts: Object.fromEntries(Object.entries(action.facts).filter(([name]) => !names.includes(name))),
    ...(otherActions && { otherActions: otherActions.map(omitDisputedFacts) }),
  };
}

export const SIZE_FACTS = [
  'perShare',
  'percentOfPar',
  'shareRatio',
  'newCapital',
  'pricePerShare',
  'stakePercent',
  'value',
];

/** True for a dividend, a capital change or a deal without any figure that says how large it is. */
export function lacksSize({ topic, facts }: Action): boolean {
  return ['dividend', 'capital', 'deal'].includes(topic) && !SIZE_FACTS.some((name) => name in facts);
}

export function getSourceText({ title, body }: { title: string; body: string }): string {
  return `${title}\n${body}`;
}

export interface Classification {
  topic: Topic;
  stage: Stage;
}
