import { union, without, xor } from 'es-toolkit';
import { COMPANY_COLUMNS, createCompanyFromRow, type CompanyRow } from '../../market/company-rows';
import type { Company } from '../../model/company';
import { CsvInputError } from '../../platform/csv/errors';
import { sendNotifications } from '../../platform/db/notifications';
import type { Importer } from './import-rows';

export const companyImporter: Importer<CompanyRow> = {
  columns: COMPANY_COLUMNS,
  async saveRow({ transaction }, row) {
    const matches = await transaction
      .selectFrom('companies')
      .selectAll()
      .where((filter) => filter.or({ isin: row.isin, symbol: row.symbol }))
      .forNoKeyUpdate()
      .execute();
    // A company that was first seen in a filing has a symbol but no ISIN.
    const stored = matches.find(({ isin }) => isin === row.isin) ?? matches.find(({ isin }) => isin === null);
    const company = stored ? applyRow(stored, row) : createCompanyFromRow(row);
    if (!company.nameAr && !company.nameEn) throw new CsvInputError('a new company needs name_ar or name_en');
    const symbolOwner = matches.find((match) => match !== stored && match.isListed && match.isin !== null);
    if (symbolOwner && company.isListed) {
      throw new CsvInputError(
        `symbol ${row.symbol} belongs to ${symbolOwner.isin}. Check isin, or change that company in an earlier row`,
      );
    }

    await transaction
      .insertInto('companies')
      .values(company)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(company))
      .execute();
    await sendNotifications(transaction, 'companies_changed', ['']);
    return { id: company.id, previous: stored, current: company };
  },
};

/** An empty cell keeps the stored value. A replaced symbol stays known, because older filings use it. */
function applyRow(stored: Company, row: CompanyRow): Company {
  const formerSymbols = union(stored.formerSymbols, [stored.symbol, ...(row.formerSymbols ?? [])]);
  return {
    ...stored,
    ...row,
    aliases: replaceList(stored.aliases, row.aliases),
    ambiguousAliases: replaceList(stored.ambiguousAliases, row.ambiguousAliases),
    formerSymbols: without(formerSymbols, row.symbol),
  };
}

/** Another order of the same items is not a change. */
function replaceList(storedItems: string[], newItems = storedItems): string[] {
  return xor(storedItems, newItems).length === 0 ? storedItems : newItems;
}
