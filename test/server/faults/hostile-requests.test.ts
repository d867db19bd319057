import { once } from 'node:events';
import { request } from 'node:http';
import { ERROR_CODES } from '@egx/rules/errors';
import { toMerged, without } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { getNamedType, getNullableType, isInputObjectType, isLeafType, isListType } from 'graphql';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createUser, getErrorCode } from '../../support/accounts';
import { startTestServer } from '../../support/server';
import { createFixture, declarations } from '../access/fixture';
import { rootFields } from '../access/operations';
import {
  CONTROL_CHARACTERS,
  createCombiningMarks,
  createNestedJson,
  createNestedMarkup,
  listUnsanitizedTables,
  RIGHT_TO_LEFT_OVERRIDE,
} from './hostile-texts';

/** Each fits in a request, so it reaches a resolver. */
const HOSTILE_TEXTS = {
  'control characters': CONTROL_CHARACTERS,
  'bidi override': `a${RIGHT_TO_LEFT_OVERRIDE}b@example.com`,
  'combining marks': createCombiningMarks(30_000),
  'nested HTML': createNestedMarkup(8000),
  'integer overflow': '9'.repeat(20),
  'year out of range': '-200000-01-01',
};
const TEXT_TYPE_NAMES = ['String', 'ID', 'Date', 'DateTime'];
const REFUSAL_CODES = without(ERROR_CODES, 'INTERNAL', 'RATE_LIMITED');
const OFFER_WITH_TEXT_FACT = {
  topic: 'deal',
  stage: 'declared',
  facts: [{ name: 'bidder_en', value: 'Oasis Holding' }],
};
/** Added to the arguments of the access tests, where those would leave a text value unread. */
const ADDED_ARGUMENTS = {
  'entry.id': { entry: { sequence: 0 } },
  'edits[0].lastReadAt': { edits: [{ type: 'add' }] },
  'edits[0].afterCompanyId': { edits: [{ type: 'move' }] },
  'action.facts[0].name': { action: OFFER_WITH_TEXT_FACT },
  'action.facts[0].value': { action: OFFER_WITH_TEXT_FACT },
  'correction.facts[0].value': { correction: OFFER_WITH_TEXT_FACT },
};
const JSON_HEADERS = { 'content-type': 'application/json' };

let server;
let fixture;
let requestCount = 0;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-06-17T12:00:00+03:00' });
  fixture = await createFixture(server);
});
afterAll(() => server.stop());

/** Returns the path of every text value in `inputs`, which are arguments or the fields of an input type. */
function listTextPaths(inputs) {
  return inputs.flatMap(({ name, type }) => {
    const path = isListType(getNullableType(type)) ? `${name}[0]` : name;
    const namedType = getNamedType(type);
    if (isInputObjectType(namedType))
      return listTextPaths(Object.values(namedType.getFields())).map((childPath) => `${path}.${childPath}`);
    return TEXT_TYPE_NAMES.includes(namedType.name) ? [path] : [];
  });
}

/** Uses a new editor and client address each time, so that no attempt limit answers in place of the resolver. */
async function executeField({ operationType, field }, variables) {
  const usedArguments = field.args.filter(({ name }) => name in variables);
  const definitions = usedArguments.map(({ name, type }) => `$${name}: ${type}`);
  const assignments = usedArguments.map(({ name }) => `${name}: $${name}`);
  const selection = isLeafType(getNamedType(field.type)) ? '' : '{ __typename }';
  const { accessToken } = await createUser(server, { role: 'editor' });
  requestCount += 1;
  return server.executeQuery(
    `${operationType} (${definitions}) { ${field.name}(${assignments}) ${selection} }`,
    variables,
    {
      authorization: `Bearer ${accessToken}`,
      'x-forwarded-for': `2001:db8:${requestCount}::1`,
    },
  );
}

const textInputs = rootFields.flatMap((rootField) =>
  listTextPaths(rootField.field.args).map((path) => ({ ...rootField, path })),
);

test.each(textInputs)('$coordinate cleans or refuses hostile text in $path', async (input) => {
  for (const [textName, text] of Object.entries(HOSTILE_TEXTS)) {
    const validArguments = (await declarations[input.coordinate].getArguments?.(fixture)) ?? {};
    const variables = set(toMerged(validArguments, ADDED_ARGUMENTS[input.path] ?? {}), input.path, text);

    const response = await executeField(input, variables);

    expect(getErrorCode(response), textName).toBeOneOf([undefined, ...REFUSAL_CODES]);
    const isStored = input.operationType === 'mutation' && !response.errors;
    if (isStored) expect(await listUnsanitizedTables(server.db), textName).toEqual([]);
  }
});

test.each([
  ['10 MB', 10_000_000],
  ['100,000 combining marks', Buffer.byteLength(createCombiningMarks(100_000))],
])('a request of %s is refused before its body is read', async (_name, byteCount) => {
  const upload = request(`${server.url}/graphql`, {
    method: 'POST',
    headers: { ...JSON_HEADERS, 'content-length': byteCount },
  });
  upload.flushHeaders();

  const [response] = await once(upload, 'response');

  expect(response.resume().statusCode).toBe(413);
});

test.each([
  [
    'variables',
    `{"query":"query ($ids: [ID!]!) { events(ids: $ids) { id } }","variables":{"ids":${createNestedJson(30_000)}}}`,
  ],
  ['an argument', JSON.stringify({ query: `{ events(ids: ${createNestedJson(30_000)}) { id } }` })],
  ['the body', createNestedJson(30_000)],
])('deep nesting in %s is refused as a client error', async (_name, body) => {
  const response = await fetch(`${server.url}/graphql`, { method: 'POST', headers: JSON_HEADERS, body });

  expect(response.status).toBeLessThan(500);
  expect((await response.json()).errors[0].message).not.toMatch(/internal|call stack/i);
});

test.each([
  '/event/TEXT',
  '/calendar.ics?lang=en&symbols=TEXT',
  '/calendar/TEXT.ics?lang=en',
  '/privacy?lang=TEXT',
])('%s has no internal error for NUL', async (path) => {
  const response = await fetch(`${server.url}${path.replace('TEXT', 'a%00b')}`);

  expect(response.status).toBeLessThan(500);
});
