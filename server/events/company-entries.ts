import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Tables } from '../platform/db/tables';

/**
 * Selects the feed entries that name `companyId`. With `company_ids && ...`, a page would either sort the company's
 * whole history or scan the entries of all companies.
 */
export function selectCompanyEntries(companyId: string): RawBuilder<Selectable<Tables['feedEntries']>> {
  // The first branch has no `where`: only then does PostgreSQL read it in the order of the outer query.
  return sql`(
    select * from (
      select *, company_ids[1] as company_id from feed_entries
      union all
      select *, ${companyId}::text from feed_entries
      where cardinality(company_ids) > 1 and company_ids[2:] && ${[companyId]}::text[]
    ) as entries
    where company_id = ${companyId}
  )`;
}
