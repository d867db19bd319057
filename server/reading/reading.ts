import type { MaterialTopic, Stage, Topic } from '@egx/rules/events';
import type { FactsByTopic } from './facts';

/** A topic with its facts; checking `topic` narrows `facts`. */
export type TopicFacts =
  | { [Name in MaterialTopic]: { topic: Name; facts: FactsByTopic[Name] } }[MaterialTopic]
  | { topic: Exclude<Topic, MaterialTopic>; facts: Record<string, never> };

/** What an item, or an event as a whole, says. Later steps use this and not the raw text. */
export type Reading = TopicFacts & {
  /** `Company.id` values, with the subject of the news first: for a tender offer, its target. */
  companyIds: string[];
  stage: Stage;
  /** The source gave a date that cannot be right. `facts` omit it, and the event goes to review. */
  hasImpossibleDate?: boolean;
};

export interface Classification {
  topic: Topic;
  stage: Stage;
}
