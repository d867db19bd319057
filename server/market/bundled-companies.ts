import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { resolveServerPath } from '../paths';
import { normalizeSymbol, type Company } from './company';

type RequiredColumn = 'symbol' | 'isin' | 'currency';
type CompanyRow = Record<RequiredColumn, string> & Partial<Record<string, string>>;

export function loadBundledCompanies(): Company[] {
  const rows = parse<CompanyRow>(readFileSync(resolveServerPath('data/companies.csv')), { columns: true });
  return rows.map((row) => ({
    id: row.isin,
    symbol: row.symbol,
    isin: row.isin,
    nameAr: row.name_ar || null,
    nameEn: row.name_en || null,
    shortNameAr: row.short_name_ar || null,
    shortNameEn: row.short_name_en || null,
    sectorAr: row.sector_ar || null,
    sectorEn: row.sector_en || null,
    currency: row.currency,
    isEgx30: row.egx30 === 'true',
    isListed: true,
    aliases: splitList(row.aliases),
    ambiguousAliases: splitList(row.ambiguous_aliases),
    formerSymbols: splitList(row.former_symbol).map(normalizeSymbol),
  }));
}

function splitList(cell: string | undefined): string[] {
  return cell ? cell.split('|') : [];
}
