import { isMaterialTopic, type MaterialTopic, type Stage } from '@egx/rules/events';
import { omitBy } from 'es-toolkit';
import type { FactsByTopic } from '../model/facts';
import type { Classification, DateCheck, TopicFacts } from '../model/reading';
import { listApproximateFigures } from '../text/approximations';
import type { ItemText } from '../text/item-text';
import { concernsAffiliate } from './affiliates';
import { readAssemblyFacts } from './assembly/read';
import { readCapitalFacts } from './capital/read';
import { readDealFacts } from './deal/read';
import { readDividendFacts } from './dividend/read';
import { readHaltFacts } from './halt/read';
import { readIpoFacts } from './ipo/read';
import { readRateFacts } from './rate/read';
import { readResultsFacts } from './results/read';

type FactReaders = {
  [Name in MaterialTopic]: (text: ItemText, stage: Stage) => FactsByTopic[Name] & DateCheck;
};

const FACT_READERS: FactReaders = {
  results: readResultsFacts,
  dividend: readDividendFacts,
  capital: readCapitalFacts,
  deal: readDealFacts,
  halt: readHaltFacts,
  ipo: readIpoFacts,
  assembly: readAssemblyFacts,
  rate: readRateFacts,
};

/** Reads the facts of `topic` from a filing or a press item. */
export function readFacts(text: ItemText, { topic, stage }: Classification): TopicFacts & DateCheck {
  if (!isMaterialTopic(topic)) return { topic, facts: {} };
  // Composed text would state an affiliate's dividend or capital as the listed company's own.
  if ((topic === 'dividend' || topic === 'capital') && text.title.some(concernsAffiliate))
    return { topic, facts: {} };
  const { hasImpossibleDate, ...facts } = FACT_READERS[topic](text, stage);
  // Composed text states a fact as exact. Without the fact, the source's own words are shown.
  const approximateFigures = listApproximateFigures(text.sentences);
  const exactFacts = omitBy(
    facts as Record<string, unknown>,
    (fact) => fact === undefined || (typeof fact === 'number' && approximateFigures.includes(Math.abs(fact))),
  );
  // TypeScript cannot correlate `topic` with the return type of the reader that it selects.
  const topicFacts = { topic, facts: exactFacts } as TopicFacts;
  return hasImpossibleDate ? { ...topicFacts, hasImpossibleDate } : topicFacts;
}
