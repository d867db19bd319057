import { tokenizeText } from '@egx/rules/folding';
import { compact, difference, isSubset, union, without } from 'es-toolkit';
import type { Company } from '../model/company';
import type { CompanyRecord } from '../model/market-feed';
import type { ListedNames } from './tables';

const NAME_FIELDS = [
  { nameField: 'nameAr', shortNameField: 'shortNameAr' },
  { nameField: 'nameEn', shortNameField: 'shortNameEn' },
] as const;

/**
 * Returns `company` as `record` updates it. Stored names are better spelled than the exchange's, so one is
 * replaced only when the exchange changes its own: `previousNames` are those that it last used.
 */
export function applyCompanyRecord(
  company: Company,
  record: CompanyRecord,
  previousNames: ListedNames | undefined,
): Company {
  const hasNewSymbol = record.symbol !== company.symbol;
  let updatedCompany: Company = {
    ...company,
    isin: record.isin,
    symbol: record.symbol,
    formerSymbols: without(union(company.formerSymbols, [company.symbol]), record.symbol),
    sectorAr: company.sectorAr ?? (record.sectorAr || null),
    sectorEn: company.sectorEn ?? (record.sectorEn || null),
    currency: record.currency ?? company.currency,
    isEgx30: record.isEgx30 ?? company.isEgx30,
    isEgx70: record.isEgx70 ?? company.isEgx70,
    isInShariaIndex: record.isInShariaIndex ?? company.isInShariaIndex,
    isListed: true,
  };
  for (const fields of NAME_FIELDS) {
    const name = record[fields.nameField];
    const storedName = company[fields.nameField];
    if (!name || isSameName(name, storedName)) continue;
    const previousName = previousNames?.[fields.nameField];
    // Without a previous name, a new symbol is the evidence of a rename. An unlisted company may be
    // known only by the name in an old filing.
    const isRenamed = previousName ? !isSameName(name, previousName) : hasNewSymbol || !company.isListed;
    if (isRenamed || !storedName) updatedCompany = renameCompany(updatedCompany, fields, name);
  }
  return updatedCompany;
}

/** Ignores spelling variants, punctuation and spacing. */
export function isSameName(name: string, otherName: string | null): boolean {
  return tokenizeText(name).join('') === tokenizeText(otherName ?? '').join('');
}

/** The former names become aliases, because the press keeps using them. */
function renameCompany(
  company: Company,
  { nameField, shortNameField }: (typeof NAME_FIELDS)[number],
  name: string,
): Company {
  const shortName = company[shortNameField];
  const isShortNameOutdated = shortName !== null && !isSubset(tokenizeText(name), tokenizeText(shortName));
  const formerNames = difference(compact([company[nameField], shortName]), company.ambiguousAliases);
  return {
    ...company,
    [nameField]: name,
    // Not null: the next start would fill a null with the bundled short name.
    [shortNameField]: isShortNameOutdated ? name : shortName,
    aliases: union(company.aliases, formerNames),
  };
}
