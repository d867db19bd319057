import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase, dropDatabase, runAdminQuery } from '../../dev/tooling/databases';
import { acquirePrefixLease, dropStaleDatabases } from '../support/test-databases';

async function createLeasedDatabase() {
  const lease = await acquirePrefixLease();
  const name = `${lease.prefix}_test`;
  await createEmptyDatabase(name);
  onTestFinished(() => dropDatabase(name));
  return { lease, name };
}

async function hasDatabase(name) {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

test('keeps an idle database of a test run that is in progress', async () => {
  const { lease, name } = await createLeasedDatabase();
  onTestFinished(() => lease.release());
  await dropStaleDatabases();
  expect(await hasDatabase(name)).toBe(true);
});

test('drops a database of a test run that has ended', async () => {
  const { lease, name } = await createLeasedDatabase();
  await lease.release();
  await dropStaleDatabases();
  expect(await hasDatabase(name)).toBe(false);
});
