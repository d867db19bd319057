import type { CompanyDirectory } from '../../model/company';
import { getLead } from '../../model/lead';
import type { Reading } from '../../model/reading';
import type { SourceItem } from '../../model/source-item';
import { parseItemText } from '../../text/item-text';
import { readFacts } from '../../topics/read-facts';
import { findCompanies, findNameSpans } from '../companies/find-companies';
import { resolvePressParties } from '../deal-parties';
import { classifyPressItem } from './classify-press-item';

export function readPressItem(item: SourceItem, directory: CompanyDirectory): Reading {
  const story = { ...item, body: getLead(item) };
  const companies = findCompanies(story, directory).filter(({ isListed }) => isListed);
  const { topic, stage } = classifyPressItem(story, companies, findNameSpans(item.title, companies, directory));
  const companyIds = topic === 'off_topic' || topic === 'debt' ? [] : companies.map(({ id }) => id);
  const topicFacts = readFacts(parseItemText(story), { topic, stage });
  // Outlets republish old articles under a new date, which is nothing for an editor to review.
  delete topicFacts.hasImpossibleDate;
  return resolvePressParties({ ...topicFacts, stage, companyIds }, `${story.title}\n${story.body}`, directory);
}
