import pg from 'pg';
import { beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';
import { restoreReleaseDatabase } from './release';

/** What release 1.0.0 stored for the rows `CCAP_r2.CA` and `NDRL.CA.` of the exchange. */
const FAULTY_ROWS = `
  insert into companies (id, isin, symbol) values ('EGS92991C015', 'EGS92991C015', 'CCAP_R2.CA');
  update companies set symbol = 'NDRL.CA..CA', former_symbols = '{NDRL.CA}' where symbol = 'NDRL.CA';`;

let directory;

beforeAll(async () => {
  const server = await startTestServer({ createDatabase: restoreFaultyDatabase });
  directory = server.runtime.companies.getDirectory();
  return server.stop;
});

async function restoreFaultyDatabase() {
  const database = await restoreReleaseDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(FAULTY_ROWS).finally(() => client.end());
  return database;
}

test('a right that was stored as a company is no longer listed, and keeps its id for watchlists', () => {
  expect(directory.findById('EGS92991C015')).toMatchObject({ isListed: false, isin: null });
});

test('a symbol with a doubled suffix is repaired', () => {
  expect(directory.findBySymbol('NDRL')).toMatchObject({ symbol: 'NDRL.CA', formerSymbols: [] });
});
