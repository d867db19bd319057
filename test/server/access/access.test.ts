import { API_LIMITS } from '@egx/server/platform/http/limits';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createUser, getErrorCode } from '../../support/accounts';
import { startTestServer } from '../../support/server';
import { createFixture, declarations } from './fixture';
import { requestField, rootFields } from './operations';

const EXPECTED_ERROR_CODES = {
  public: {},
  user: { guest: 'UNAUTHENTICATED' },
  editor: { guest: 'UNAUTHENTICATED', owner: 'FORBIDDEN', 'other user': 'FORBIDDEN' },
};

const CALLER_FACTORIES = {
  guest: () => undefined,
  'other user': ({ server }) => createUser(server),
  editor: ({ server }) => createUser(server, { role: 'editor' }),
  // Last, because the callers of a field share a fixture, and only this one may change the owner's rows.
  owner: ({ owner }) => owner,
};

/** An operation that selects every reachable field exceeds the real limits, which test/server/api covers. */
const RAISED_LIMITS = {
  documentCost: 1e12,
  subscriptionCost: 1e12,
  documentTokens: 20_000,
  documentDepth: 32,
};
const REAL_LIMITS = { ...API_LIMITS };

let server;
beforeAll(async () => {
  Object.assign(API_LIMITS, RAISED_LIMITS);
  server = await startTestServer({
    time: '2026-06-17T12:00:00+03:00',
    settings: { MAX_COST_PER_MINUTE: `${RAISED_LIMITS.documentCost}` },
  });
});
afterAll(() => {
  Object.assign(API_LIMITS, REAL_LIMITS);
  return server.stop();
});

async function readUserRows(userId) {
  const { rows: keyColumns } = await sql`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and (column_name = 'user_id' or (table_name, column_name) = ('users', 'id'))
  `.execute(server.db);
  const selects = keyColumns.map(
    ({ tableName, columnName }) =>
      sql`select owned::text as content from ${sql.table(tableName)} as owned where ${sql.ref(columnName)} = ${userId}`,
  );
  return (await sql`${sql.join(selects, sql` union all `)} order by content`.execute(server.db)).rows;
}

test('every root field declares its access in declarations/', () => {
  const declaredFields = Object.keys(declarations).filter((coordinate) => declarations[coordinate].access);
  expect(declaredFields.sort()).toEqual(rootFields.map((field) => field.coordinate).sort());
});

describe.each(rootFields.filter((field) => field.coordinate in declarations))('$coordinate', (rootField) => {
  let fixture;
  beforeAll(async () => {
    fixture = await createFixture(server);
  });

  test.each(Object.keys(CALLER_FACTORIES))('grants the %s only the declared access', async (caller) => {
    const rowsBefore = await readUserRows(fixture.owner.id);

    const response = await requestField(rootField, fixture, await CALLER_FACTORIES[caller](fixture));

    expect(getErrorCode(response)).toBe(
      EXPECTED_ERROR_CODES[declarations[rootField.coordinate].access][caller],
    );
    const findLeaks = (secrets) => secrets.filter((secret) => JSON.stringify(response).includes(secret));
    if (caller !== 'editor') expect(findLeaks(fixture.editorSecrets)).toEqual([]);
    if (caller !== 'owner') {
      expect(findLeaks(fixture.ownerSecrets)).toEqual([]);
      expect(await readUserRows(fixture.owner.id)).toEqual(rowsBefore);
    }
  });
});
