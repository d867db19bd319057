import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit';
import type { Company } from '../model/company';
import { assertNoRowErrors } from '../platform/csv/errors';
import { parseCsvRows } from '../platform/csv/rows';
import { resolveServerPath } from '../platform/paths';
import { COMPANY_COLUMNS, createCompanyFromRow, type CompanyRow } from './company-rows';

export const loadBundledCompanies = once((): readonly Company[] => {
  const content = readFileSync(resolveServerPath('data/companies.csv'));
  const { rows, errors } = parseCsvRows<CompanyRow>(content, COMPANY_COLUMNS);
  assertNoRowErrors(errors);
  return rows.map(({ row }) => createCompanyFromRow(row));
});
