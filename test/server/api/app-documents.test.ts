import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { schema } from '@egx/server/api/schema';
import { getDocumentCost } from '@egx/server/api/transport/cost';
import { API_LIMITS } from '@egx/server/platform/http/limits';
import { getNullableType, isEnumType, isListType, parse, print, typeFromAST } from 'graphql';
import { expect, test } from 'vitest';
import { listAppDocuments } from '../../support/app-documents';

const SCALAR_VALUES = { Int: 50, Boolean: true, Date: '2026-08-16', DateTime: '2026-08-16T10:00:00Z' };

function createLargeValue(declaredType) {
  const type = getNullableType(declaredType);
  if (isListType(type)) return Array(MAX_USER_STOCKS).fill(createLargeValue(type.ofType));
  if (isEnumType(type)) return type.getValues()[0].name;
  if (!type.getFields) return SCALAR_VALUES[type.name] ?? 'text';
  return Object.fromEntries(
    Object.values(type.getFields()).map((field) => [field.name, createLargeValue(field.type)]),
  );
}

test.each(listAppDocuments())("the app's $name is within the limits", ({ document, operation }) => {
  const variables = Object.fromEntries(
    operation.variableDefinitions.map(({ variable, type }) => [
      variable.name.value,
      createLargeValue(typeFromAST(schema, type)),
    ]),
  );
  const maxCost = operation.operation === 'query' ? API_LIMITS.documentCost : API_LIMITS.subscriptionCost;
  const receivedDocument = parse(print(document), { maxTokens: API_LIMITS.documentTokens });
  expect(getDocumentCost(receivedDocument, variables)).toBeLessThan(maxCost);
});
