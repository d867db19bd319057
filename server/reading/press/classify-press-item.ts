import { isMaterialTopic } from '@egx/rules/events';
import type { Company } from '../../market/company';
import type { SourceItem } from '../../sources/source-item';
import type { Classification } from '../reading';
import { readPassage } from './cues';
import { classifyStage } from './stage';
import { classifyTopic } from './topic';

/** لـ«البورصة» credits the newspaper of that name and does not refer to the exchange. */
const NEWSPAPER_CREDIT = /لـ? ?["«“”]البورصة["»“”]/g;

/** `companies` are the listed companies that are a party to the item. */
export function classifyPressItem(
  item: Pick<SourceItem, 'title' | 'body'>,
  companies: readonly Company[],
): Classification {
  const headline = readPassage(item.title.replace(NEWSPAPER_CREDIT, ''));
  const lead = readPassage(item.body.replace(NEWSPAPER_CREDIT, ''));
  const hasCompany = companies.length > 0;
  const topic = classifyTopic(headline, lead, hasCompany);
  const stage = classifyStage(headline, topic);
  // A denied deal is no deal: it must not be ranked or worded as one.
  if (stage === 'denial' && isMaterialTopic(topic))
    return { topic: hasCompany ? 'company' : 'market', stage };
  return { topic, stage };
}
