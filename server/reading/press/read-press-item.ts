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
  const topic = companies.length > 0 && isIndirectMention(text, statedTopic) ? 'company' : statedTopic;
  const companyIds = topic === 'off_topic' || topic === 'debt' ? [] : companies.map(({ id }) => id);
  const topicFacts = readFacts(text, { topic, stage });
  // Outlets republish old articles under a new date, which is nothing for an editor to review.
  delete topicFacts.hasImpossibleDate;
  return resolvePressParties(
    { ...topicFacts, stage, companyIds },
    `${story.title}\n${story.body}`,
    directory,
  );
}
