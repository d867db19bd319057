import { sortBy, uniq } from 'es-toolkit';
import type { Company, CompanyDirectory } from '../model/company';
import { isOfficialItem, type SourceItem } from '../model/source-item';
import { isDebtFiling } from './filings/classify';
import { parseFiling, type Filing } from './filings/filing';

export type Issuer = Pick<Company, 'id' | 'symbol'> & Partial<Pick<Company, 'isin' | 'nameAr' | 'nameEn'>>;

/** Returns the share lines whose ISIN, symbol or former symbol `filing` carries, those in pounds first. */
export function findIssuers({ isins, symbols }: Filing, directory: CompanyDirectory): Company[] {
  const linesByIsin = isins.flatMap((isin) => directory.findByIsin(isin) ?? []);
  const linesBySymbol = symbols.flatMap((symbol) => directory.findBySymbol(symbol) ?? []);
  // A mistyped symbol can be another company's, so symbols add lines only when they outnumber the known ISINs.
  const lines = symbols.length > linesByIsin.length ? uniq([...linesByIsin, ...linesBySymbol]) : linesByIsin;
  return sortBy(lines, [({ currency }) => Number(currency !== 'EGP')]);
}

/**
 * Returns the share issuer of a filing when `directory` lacks it, or lacks its name in the filing's language.
 * A bond or a fund is never returned.
 */
export function readUnregisteredIssuer(item: SourceItem, directory: CompanyDirectory): Issuer | null {
  if (!isOfficialItem(item)) return null;
  const filing = parseFiling(item);
  const nameField = item.lang === 'ar' ? 'nameAr' : 'nameEn';
  const name = filing.issuerName ? { [nameField]: filing.issuerName } : undefined;

  const [knownLine] = findIssuers(filing, directory);
  if (knownLine)
    return name && !knownLine[nameField] ? { id: knownLine.id, symbol: knownLine.symbol, ...name } : null;

  const [symbol] = filing.symbols;
  const [isin] = filing.isins;
  if (!symbol || isDebtFiling(filing)) return null;
  return { id: isin ?? symbol, symbol, ...(isin && { isin }), ...name };
}
