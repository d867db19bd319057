import type { CompanyDirectory } from '../market/company';
import { isOfficialItem, type SourceItem } from '../sources/source-item';
import type { Reading } from './reading';

export function readItem(item: SourceItem, directory: CompanyDirectory): Reading {
  const company = item.symbol ? directory.findBySymbol(item.symbol) : undefined;
  return {
    topic: isOfficialItem(item) ? 'routine' : 'company',
    stage: 'unstated',
    facts: {},
    companyIds: company ? [company.id] : [],
  };
}
