import { isPublishableTopic } from '@egx/rules/events';
import type { CompanyDirectory } from '../../model/company';
import { getLead } from '../../model/lead';
import type { Reading } from '../../model/reading';
import type { SourceItem } from '../../model/source-item';
import { parseItemText } from '../../text/item-text';
import { readFacts } from '../../topics/read-facts';
import { findCompanies, findNameSpans } from '../companies/find-companies';
import { resolvePressParties } from '../deal-parties';
import { isIndirectMention } from './assertion';
import { classifyPressItem } from './classify-press-item';

export function readPressItem(item: SourceItem, directory: CompanyDirectory): Reading {
  // Some feeds repeat the headline at the start of the lead.
  const story = { ...item, body: getLead(item).replace(item.title, '') };
  const companies = findCompanies(story, directory).filter(({ isListed }) => isListed);
  const text = parseItemText(story);
  const { topic: statedTopic, stage } = classifyPressItem(
    story,
    companies,
    findNameSpans(item.title, companies, directory),
  );
  const isCompanyNews = isPublishableTopic(statedTopic)
    ? isIndirectMention(text, statedTopic)
    : item.isRestored;
  const topic = companies.length > 0 && isCompanyNews ? 'company' : statedTopic;
  const namedIds = companies.map(({ id }) => id);
  const companyIds = topic === 'off_topic' || topic === 'debt' ? [] : namedIds;
  const withholding = namedIds.length > 0 && !isPublishableTopic(topic) && { withheldCompanyIds: namedIds };
  const topicFacts = readFacts(text, { topic, stage });
  // Outlets republish old articles under a new date, which is nothing for an editor to review.
  delete topicFacts.hasImpossibleDate;
  return resolvePressParties(
    { ...topicFacts, stage, companyIds, ...withholding },
    `${story.title}\n${story.body}`,
    directory,
  );
}
