import type { Company, CompanyDirectory } from '../market/company';
import { isOfficialItem, type SourceItem } from '../sources/source-item';

export type Issuer = Pick<Company, 'id' | 'symbol'> & Partial<Pick<Company, 'isin' | 'nameAr' | 'nameEn'>>;

/** Returns the issuer of a filing when `directory` does not have it yet. */
export function readUnregisteredIssuer(item: SourceItem, directory: CompanyDirectory): Issuer | null {
  if (!isOfficialItem(item) || !item.symbol || directory.findBySymbol(item.symbol)) return null;
  return { id: item.symbol, symbol: item.symbol };
}
