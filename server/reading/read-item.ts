import type { Company, CompanyDirectory } from '../market/company';
import { isOfficialItem, type SourceItem } from '../sources/source-item';
import { findCompanies } from './companies/find-companies';
import { classifyPressItem } from './press/classify-press-item';
import type { Classification, Reading } from './reading';

type ItemSubject = Classification & { companies: Company[] };

/** Reads an item into its companies, topic, stage and facts. Pure. */
export function readItem(item: SourceItem, directory: CompanyDirectory): Reading {
  const readSubject = isOfficialItem(item) ? readFilingSubject : readPressSubject;
  const { topic, stage, companies } = readSubject(item, directory);
  const companyIds = topic === 'off_topic' || topic === 'debt' ? [] : companies.map(({ id }) => id);
  return { topic, facts: {}, stage, companyIds };
}

function readPressSubject(item: SourceItem, directory: CompanyDirectory): ItemSubject {
  const companies = findCompanies(item, directory);
  return { ...classifyPressItem(item, companies), companies };
}

function readFilingSubject(item: SourceItem, directory: CompanyDirectory): ItemSubject {
  const company = item.symbol ? directory.findBySymbol(item.symbol) : undefined;
  return { topic: 'routine', stage: 'unstated', companies: company ? [company] : [] };
}
