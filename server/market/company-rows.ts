import { normalizeDigits } from '@egx/rules/folding';
import { sanitizeLine } from '@egx/rules/sanitize';
import { ISIN_PATTERN, normalizeSymbol, type Company } from '../model/company';
import { parseBooleanCell, parseListCell } from '../platform/csv/cells';
import { CsvInputError } from '../platform/csv/errors';
import type { Columns } from '../platform/csv/rows';

export type CompanyRow = Partial<Omit<Company, 'id'>> & { symbol: string; isin: string };

/** The format of the bundled company list and of an operator's import. */
export const COMPANY_COLUMNS: Columns<CompanyRow> = {
  symbol: { header: 'symbol', isRequired: true, parseCell: parseSymbol },
  isin: {
    header: 'isin',
    isRequired: true,
    parseCell: (text) => parseCode(text, ISIN_PATTERN, 'EGS60121C018'),
  },
  nameAr: { header: 'name_ar', parseCell: sanitizeLine },
  nameEn: { header: 'name_en', parseCell: sanitizeLine },
  shortNameAr: { header: 'short_name_ar', parseCell: sanitizeLine },
  shortNameEn: { header: 'short_name_en', parseCell: sanitizeLine },
  sectorAr: { header: 'sector_ar', parseCell: sanitizeLine },
  sectorEn: { header: 'sector_en', parseCell: sanitizeLine },
  currency: { header: 'currency', parseCell: (text) => parseCode(text, /^[A-Z]{3}$/, 'EGP') },
  isEgx30: { header: 'egx30', parseCell: parseBooleanCell },
  isEgx70: { header: 'egx70', parseCell: parseBooleanCell },
  isInShariaIndex: { header: 'sharia_index', parseCell: parseBooleanCell },
  isListed: { header: 'listed', parseCell: parseBooleanCell },
  aliases: { header: 'aliases', parseCell: parseListCell },
  ambiguousAliases: { header: 'ambiguous_aliases', parseCell: parseListCell },
  formerSymbols: { header: 'former_symbol', parseCell: (text) => parseListCell(text).map(parseSymbol) },
};

export function createCompanyFromRow(row: CompanyRow): Company {
  return {
    id: row.isin,
    nameAr: null,
    nameEn: null,
    shortNameAr: null,
    shortNameEn: null,
    sectorAr: null,
    sectorEn: null,
    currency: 'EGP',
    isEgx30: false,
    isEgx70: false,
    isInShariaIndex: false,
    isListed: true,
    aliases: [],
    ambiguousAliases: [],
    formerSymbols: [],
    ...row,
  };
}

function parseSymbol(text: string): string {
  return parseCode(normalizeSymbol(text), /^\w{2,12}\.CA$/, 'COMI.CA');
}

function parseCode(text: string, pattern: RegExp, example: string): string {
  const code = normalizeDigits(text).toUpperCase();
  if (!pattern.test(code)) throw new CsvInputError(`must be a code such as ${example}`);
  return code;
}
