import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { schema } from '@egx/server/api/schema';
import {
  getNullableType,
  getOperationAST,
  isEnumType,
  isListType,
  parse,
  separateOperations,
  typeFromAST,
} from 'graphql';
import { formatDocument } from 'urql';

const SCALAR_VALUES = {
  Int: 50,
  Float: 1.5,
  Boolean: true,
  Date: '2026-08-16',
  DateTime: '2026-08-16T10:00:00Z',
};

/** Returns the operations in `source` as urql sends them: with their fragments and `__typename`. */
export function parseDocuments(source) {
  return Object.entries(separateOperations(parse(source))).map(([name, document]) => ({
    name,
    document: formatDocument(document),
    operation: getOperationAST(document),
  }));
}

/** Returns a value for each variable of `operation`, with lists as long as a full watchlist. */
export function createLargeVariables(operation) {
  return Object.fromEntries(
    operation.variableDefinitions.map(({ variable, type }) => [
      variable.name.value,
      createLargeValue(typeFromAST(schema, type)),
    ]),
  );
}

function createLargeValue(declaredType) {
  const type = getNullableType(declaredType);
  if (isListType(type)) return Array(MAX_USER_STOCKS).fill(createLargeValue(type.ofType));
  if (isEnumType(type)) return type.getValues()[0].name;
  if (!type.getFields) return SCALAR_VALUES[type.name] ?? 'text';
  return Object.fromEntries(
    Object.values(type.getFields()).map((field) => [field.name, createLargeValue(field.type)]),
  );
}
