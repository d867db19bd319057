import { schema } from '@egx/server/api/schema';
import { getDocumentCost } from '@egx/server/api/transport/cost';
import { API_LIMITS } from '@egx/server/platform/http/limits';
import { partition } from 'es-toolkit';
import { buildSchema, findBreakingChanges, print, validate } from 'graphql';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLargeVariables, parseDocuments } from '../../support/graphql-documents';
import { startTestServer } from '../../support/server';
import { readReleaseFile } from './release';

const documents = parseDocuments(readReleaseFile('app-documents.graphql'));
const [subscriptions, requests] = partition(
  documents,
  ({ operation }) => operation.operation === 'subscription',
);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('the schema has no breaking change since release 1.0.0', () => {
  expect(findBreakingChanges(buildSchema(readReleaseFile('schema.graphql')), schema)).toEqual([]);
});

test.each(documents)('$name of release 1.0.0 is valid', ({ document }) => {
  expect(validate(schema, document)).toEqual([]);
});

test.each(requests)(
  '$name of release 1.0.0 is within the request limits',
  async ({ document, operation }) => {
    const { errors = [] } = await server.executeQuery(print(document), createLargeVariables(operation));
    // A resolver may refuse the guest or the generated values. Only its errors have a path.
    expect(errors.filter((error) => !error.path)).toEqual([]);
  },
);

test.each(subscriptions)('$name of release 1.0.0 is within the cost limit', ({ document, operation }) => {
  expect(getDocumentCost(document, createLargeVariables(operation))).toBeLessThan(
    API_LIMITS.subscriptionCost,
  );
});
