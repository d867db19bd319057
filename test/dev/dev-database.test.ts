import pg from 'pg';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { prepareDevDatabase } from '../../dev/stand-ins/dev-database';
import { createSampleMarket } from '../../dev/stand-ins/markets';
import { createDatabaseName, dropDatabase, getDatabaseUrl, runAdminQuery } from '../../dev/tooling/databases';

const FIRST_RUN_TIME = new Date('2027-01-08T09:00:00+02:00');
const SAME_DAY_TIME = new Date('2027-01-08T23:00:00+02:00');
const NEXT_WEEK_TIME = new Date('2027-01-15T09:00:00+02:00');

let databaseName;

function prepareDatabase(time) {
  return prepareDevDatabase(
    databaseName,
    createSampleMarket(() => time),
  );
}

async function runQuery(text) {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  return client.query(text).finally(() => client.end());
}

async function countRows() {
  const { rows } = await runQuery(`
    select (select count(*)::int from quotes) as "quoteCount",
           (select count(*)::int from companies where id = 'added') as "addedCompanyCount"`);
  return rows[0];
}

beforeEach(async () => {
  databaseName = createDatabaseName('test');
  await prepareDatabase(FIRST_RUN_TIME);
  await runQuery(`
    insert into companies (id, symbol) values ('added', 'ADDED.CA');
    insert into quotes (company_id, last, change_pct, currency, as_of) values ('added', 1, 0, 'EGP', now())`);
});

afterEach(() => dropDatabase(databaseName));

test('a restart on the same day keeps the market', async () => {
  expect(await prepareDatabase(SAME_DAY_TIME)).toEqual(FIRST_RUN_TIME);
  expect(await countRows()).toEqual({ quoteCount: 1, addedCompanyCount: 1 });
});

test('a restart on another day replaces the market and keeps other data', async () => {
  expect(await prepareDatabase(NEXT_WEEK_TIME)).toEqual(NEXT_WEEK_TIME);
  expect(await countRows()).toEqual({ quoteCount: 0, addedCompanyCount: 1 });
});

test('an edited migration recreates the database', async () => {
  await runAdminQuery(`comment on database ${databaseName} is '{"migrationDigests":["outdated"]}'`);
  await prepareDatabase(SAME_DAY_TIME);
  expect(await countRows()).toEqual({ quoteCount: 0, addedCompanyCount: 0 });
});
