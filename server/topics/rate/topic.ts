import type { RateFacts } from '../../model/facts';
import type { TopicDefinition } from '../definition';
import { readRateFacts } from './read';
import { composeRateWording } from './wording';

export const RATE_TOPIC: TopicDefinition<RateFacts> = {
  // No company announces a rate decision. See `hasRateDecision`.
  subjects: [],
  resolveStage: (stated) => (stated === 'correction' ? stated : 'unstated'),
  readStatement: (text) => ({ facts: readRateFacts(text) }),
  keyFacts: ['decision'],
  getWeightCode: () => 'rate_decision',
  findSizeCue: ({ decision }) => (decision === 'raised' || decision === 'cut' ? 'rate_change' : null),
  composeWording: composeRateWording,
};
