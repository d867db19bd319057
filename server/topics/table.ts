import { isMaterialTopic, type MaterialTopic, type Topic } from '@egx/rules/events';
import type { FactsByTopic } from '../model/facts';
import { ASSEMBLY_TOPIC } from './assembly/topic';
import { CAPITAL_TOPIC } from './capital/topic';
import { DEAL_TOPIC } from './deal/topic';
import type { TopicDefinition } from './definition';
import { DIVIDEND_TOPIC } from './dividend/topic';
import { HALT_TOPIC } from './halt/topic';
import { IPO_TOPIC } from './ipo/topic';
import { RATE_TOPIC } from './rate/topic';
import { RESULTS_TOPIC } from './results/topic';

export const TOPIC_TABLE: { [Name in MaterialTopic]: TopicDefinition<FactsByTopic[Name]> } = {
  results: RESULTS_TOPIC,
  dividend: DIVIDEND_TOPIC,
  capital: CAPITAL_TOPIC,
  deal: DEAL_TOPIC,
  halt: HALT_TOPIC,
  ipo: IPO_TOPIC,
  assembly: ASSEMBLY_TOPIC,
  rate: RATE_TOPIC,
};

/** For a caller that passes an action's own facts, whose type TypeScript cannot correlate with its topic. */
export function findTopicDefinition(topic: Topic): Omit<TopicDefinition<object>, 'keyFacts'> | undefined {
  return isMaterialTopic(topic) ? TOPIC_TABLE[topic] : undefined;
}
