import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from '../platform/db/database';
import { sendNotifications } from '../platform/db/notifications';
import type { Tables } from '../platform/db/tables';
import { loadBundledCompanies } from './bundled-companies';

export type NewCompany = Insertable<Tables['companies']>;

/** Adds the bundle's companies, aliases and short names. Values that a feed or an operator set are kept. */
export async function seedBundledCompanies(db: Database): Promise<void> {
  await db
    .insertInto('companies')
    .values(loadBundledCompanies())
    .onConflict((conflict) =>
      conflict.column('isin').doUpdateSet({
        shortNameAr: keepStoredValue('shortNameAr'),
        shortNameEn: keepStoredValue('shortNameEn'),
        aliases: mergeArrays('aliases'),
        ambiguousAliases: mergeArrays('ambiguousAliases'),
      }),
    )
    .execute();
}

/** Adds a company that a filing or a quote names before the company list has it, or fills in its missing names. */
export async function registerCompany(db: Database, company: NewCompany): Promise<void> {
  await db
    .insertInto('companies')
    .values(company)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ nameAr: keepStoredValue('nameAr'), nameEn: keepStoredValue('nameEn') }),
    )
    .execute();
  await sendNotifications(db, 'companies_changed', ['']);
}

function keepStoredValue(column: keyof NewCompany): RawBuilder<string | null> {
  return sql`coalesce(companies.${sql.ref(column)}, excluded.${sql.ref(column)})`;
}

function mergeArrays(column: keyof NewCompany): RawBuilder<string[]> {
  return sql`array(select distinct unnest(companies.${sql.ref(column)} || excluded.${sql.ref(column)}) order by 1)`;
}
