import type { CompanyDirectory } from '../model/company';
import type { Reading } from '../model/reading';
import { isOfficialItem, type SourceItem } from '../model/source-item';
import { parseItemText } from '../text/item-text';
import { readFacts } from '../topics/read-facts';
import { findCompanies } from './companies/find-companies';
import { resolvePressParties } from './deal-parties';
import { readFiling } from './filings/read-filing';
import { classifyPressItem } from './press/classify-press-item';

/** Reads the language versions of one report together. Returns a reading for each version, in order. Pure. */
export function readReport(versions: readonly SourceItem[], directory: CompanyDirectory): Reading[] {
  return versions.map((item) => (isOfficialItem(item) ? readFiling : readPressItem)(item, directory));
}

/** Reads `item` together with its translations among `relatedItems`. */
export function readItem(
  item: SourceItem,
  directory: CompanyDirectory,
  relatedItems: readonly SourceItem[] = [],
): Reading {
  const translations = relatedItems.filter(
    ({ publisher, sourceId, lang }) =>
      sourceId === item.sourceId && publisher === item.publisher && lang !== item.lang,
  );
  const [reading] = readReport([item, ...translations], directory);
  if (!reading) throw new Error(`readReport returned no reading for sourceId ${item.sourceId}`);
  return reading;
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
