import { isMaterialTopic } from '@egx/rules/events';
import type { Company } from '../../model/company';
import type { Classification } from '../../model/reading';
import type { SourceItem } from '../../model/source-item';
import { readArticle } from './cues';
import { classifyStage } from './stage';
import { classifyTopic } from './topic';

/** `companies` are the listed companies that are a party to the item. */
export function classifyPressItem(
  item: Pick<SourceItem, 'title' | 'body'>,
  companies: readonly Company[],
): Classification {
  const article = readArticle(item.title, item.body);
  const hasCompany = companies.length > 0;
  const topic = classifyTopic(article, hasCompany);
  const stage = classifyStage(article, topic);
  // A denied deal is no deal: it must not be ranked or worded as one.
  if (stage === 'denial' && isMaterialTopic(topic))
    return { topic: hasCompany ? 'company' : 'market', stage };
  return { topic, stage };
}
