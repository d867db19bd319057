import { DAY_MS } from '@egx/rules/durations';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database } from '../platform/db/database';
import { sendNotifications } from '../platform/db/notifications';
import type { Tables } from '../platform/db/tables';
import { loadBundledCompanies } from './bundled-companies';

export type NewCompany = Insertable<Tables['companies']>;

/** A mandatory delisting takes effect up to a month after it is announced. */
const MAX_REMOVAL_DELAY_MS = 45 * DAY_MS;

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

/** Unlists each company only the first time, so a later decision of the operator or the exchange is kept. */
export async function unlistCompanies(db: Database, companyIds: string[], announcedAt: Date): Promise<void> {
  await db
    .with('added', (query) =>
      query
        .insertInto('delistings')
        .values(companyIds.map((companyId) => ({ companyId, announcedAt })))
        .onConflict((conflict) => conflict.doNothing())
        .returning('companyId'),
    )
    .updateTable('companies')
    .set({ isListed: false })
    .where('id', 'in', (query) => query.selectFrom('added').select('companyId'))
    .execute();
  await sendNotifications(db, 'companies_changed', ['']);
}

/** For a delisting that was cancelled or misread. The exchange's next company list then lists the companies again. */
export async function deleteDelistings(db: Database, companyIds: string[]): Promise<void> {
  if (companyIds.length > 0) await db.deleteFrom('delistings').where('companyId', 'in', companyIds).execute();
}

/** Returns the ISINs that the exchange's list may still have although their final delisting was announced. */
export async function listRecentlyDelistedIsins(db: Database, now: Date): Promise<(string | null)[]> {
  const rows = await db
    .selectFrom('delistings')
    .innerJoin('companies', 'companies.id', 'delistings.companyId')
    .select('isin')
    .where('announcedAt', '>', new Date(now.getTime() - MAX_REMOVAL_DELAY_MS))
    .execute();
  return rows.map(({ isin }) => isin);
}

function keepStoredValue(column: keyof NewCompany): RawBuilder<string | null> {
  return sql`coalesce(companies.${sql.ref(column)}, excluded.${sql.ref(column)})`;
}

function mergeArrays(column: keyof NewCompany): RawBuilder<string[]> {
  return sql`array(select distinct unnest(companies.${sql.ref(column)} || excluded.${sql.ref(column)}) order by 1)`;
}
