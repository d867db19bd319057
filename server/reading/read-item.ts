import type { CompanyDirectory } from '../model/company';
import type { Reading } from '../model/reading';
import { isOfficialItem, type SourceItem } from '../model/source-item';
import { findCompanies } from './companies/find-companies';
import { resolvePressParties } from './deal-parties';
import { readFiling } from './filings/read-filing';
import { parseItemText } from './item-text';
import { classifyPressItem } from './press/classify-press-item';
import { readFacts } from './topics/read-facts';

/** Reads an item into its companies, topic, stage and facts. Pure. */
export function readItem(item: SourceItem, directory: CompanyDirectory): Reading {
  return isOfficialItem(item) ? readFiling(item, directory) : readPressItem(item, directory);
}

function readPressItem(item: SourceItem, directory: CompanyDirectory): Reading {
  const companies = findCompanies(item, directory);
  const { topic, stage } = classifyPressItem(item, companies);
  const companyIds = topic === 'off_topic' || topic === 'debt' ? [] : companies.map(({ id }) => id);
  const topicFacts = readFacts(parseItemText(item), { topic, stage });
  // Outlets republish old articles under a new date, which is nothing for an editor to review.
  delete topicFacts.hasImpossibleDate;
  return resolvePressParties({ ...topicFacts, stage, companyIds }, `${item.title}\n${item.body}`, directory);
}
