import type { MaterialTopic, Stage, Topic } from '@egx/rules/events';
import type { FactsByTopic, ResultsFigures } from './facts';

/** A topic with its facts; checking `topic` narrows `facts`. */
export type TopicFacts =
  | { [Name in MaterialTopic]: { topic: Name; facts: FactsByTopic[Name] } }[MaterialTopic]
  // A fund files its results on the same form as a company.
  | { topic: 'debt'; facts: ResultsFigures }
  | { topic: Exclude<Topic, MaterialTopic | 'debt'>; facts: Record<string, never> };

export interface DateCheck {
  /** The source gave a date that cannot be right. The facts omit it, and the event goes to review. */
  hasImpossibleDate?: boolean;
}

/** What an item, or an event as a whole, says. Later steps use this and not the raw text. */
export type Reading = TopicFacts &
  DateCheck & {
    /** `Company.id` values, with the subject of the news first: for a tender offer, its target. */
    companyIds: string[];
    stage: Stage;
  };

export interface Classification {
  topic: Topic;
  stage: Stage;
}
