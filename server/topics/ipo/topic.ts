import type { IpoFacts } from '../../model/facts';
import type { TopicDefinition } from '../definition';
import { readIpo } from './read';
import { composeIpoWording } from './wording';

export const IPO_TOPIC: TopicDefinition<IpoFacts> = {
  subjects: ['publicOffering', 'listing', 'tradingStart'],
  nouns: ['floated', 'subscription'],
  resolveStage: (stated) => stated,
  readStatement: readIpo,
  keyFacts: ['pricePerShare', 'subscriptionStart'],
  getWeightCode: () => 'ipo',
  composeWording: composeIpoWording,
  getCalendarType: () => 'ipo',
};
