import type { IpoFacts } from '../../model/facts';
import type { TopicDefinition } from '../definition';
import { readIpo } from './read';
import { composeIpoWording } from './wording';

const EXECUTION = /^(تنفيذ|execution)$/;

export const IPO_TOPIC: TopicDefinition<IpoFacts> = {
  subjects: ['publicOffering', 'listing', 'tradingStart'],
  nouns: ['floated', 'subscription'],
  // The notice of an execution goes on to recall the approvals that led to it.
  resolveStage: (stated, { title }) => (EXECUTION.test(title[0]?.tokens[0] ?? '') ? 'completed' : stated),
  readStatement: readIpo,
  keyFacts: ['pricePerShare', 'subscriptionStart'],
  getWeightCode: () => 'ipo',
  composeWording: composeIpoWording,
  getCalendarType: () => 'ipo',
};
