import { getDocumentCost } from '@egx/server/api/transport/cost';
import { API_LIMITS } from '@egx/server/platform/http/limits';
import { parse, print } from 'graphql';
import { expect, test } from 'vitest';
import { listAppDocuments } from '../../support/app-documents';
import { createLargeVariables } from '../../support/graphql-documents';

test.each(listAppDocuments())("the app's $name is within the limits", ({ document, operation }) => {
  const variables = createLargeVariables(operation);
  const maxCost = operation.operation === 'query' ? API_LIMITS.documentCost : API_LIMITS.subscriptionCost;
  const receivedDocument = parse(print(document), { maxTokens: API_LIMITS.documentTokens });
  expect(getDocumentCost(receivedDocument, variables)).toBeLessThan(maxCost);
});
