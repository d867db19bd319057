import { isMaterialTopic, type Topic } from '@egx/rules/events';
import type { Company } from '../../model/company';
import type { Classification } from '../../model/reading';
import type { SourceItem } from '../../model/source-item';
import type { Span } from '../../text/sentences';
import { readArticle } from './cues';
import { hasUnlistedOwner } from './owner';
import { classifyStage } from './stage';
import { classifyTopic } from './topic';

/** These are material only when they are the listed company's own. */
const ISSUER_TOPICS: readonly Topic[] = ['results', 'dividend', 'capital', 'halt', 'assembly'];

/** `companies` are the listed companies that are a party to the item, and `nameSpans` their names in its title. */
export function classifyPressItem(
  item: Pick<SourceItem, 'title' | 'body'>,
  companies: readonly Company[],
  nameSpans: readonly Span[] = [],
): Classification {
  const article = readArticle(item.title, item.body, nameSpans);
  const hasCompany = companies.length > 0;
  const statedTopic = classifyTopic(article, hasCompany);
  const isOtherCompanys =
    hasCompany && ISSUER_TOPICS.includes(statedTopic) && hasUnlistedOwner(article.headline, companies);
  const topic = isOtherCompanys ? 'company' : statedTopic;
  const stage = classifyStage(article, topic);
  // A denied deal is no deal: it must not be ranked or worded as one.
  if (stage === 'denial' && isMaterialTopic(topic))
    return { topic: hasCompany ? 'company' : 'market', stage };
  return { topic, stage };
}
