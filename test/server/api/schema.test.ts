import { readFile } from 'node:fs/promises';
import { resolveServerPath } from '@egx/server/platform/paths';
import { buildClientSchema, getIntrospectionQuery, printSchema } from 'graphql';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.stop());

test('schema.graphql is the output of `npm run schema`', async () => {
  const { data } = await server.executeQuery(getIntrospectionQuery());
  expect(await readFile(resolveServerPath('schema.graphql'), 'utf8')).toBe(
    `${printSchema(buildClientSchema(data))}\n`,
  );
});

test('an invalid argument returns INVALID_INPUT with its name', async () => {
  const { errors } = await server.executeQuery('{ feed(first: 101) { nextCursor } }');
  expect(errors).toMatchObject([{ extensions: { code: 'INVALID_INPUT', field: 'first' } }]);
});

test('an unexpected error returns INTERNAL without its message', async () => {
  await sql`alter table quotes rename to renamed_quotes`.execute(server.db);
  const { errors } = await server.executeQuery('{ company(id: "COMI") { quote { last } } }');
  expect(errors).toMatchObject([{ message: 'Internal server error', extensions: { code: 'INTERNAL' } }]);
});
