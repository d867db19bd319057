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

/** The operations whose ids the app sends in batches. */
const BATCH_SIZES = { OfflineEvents: 20 };

/** Returns the operations in `source` as urql sends them: with their fragments and `__typename`. */
export function parseDocuments(source) {
  return Object.entries(separateOperations(parse(source))).map(([name, document]) => ({
    name,
    document: formatDocument(document),
    operation: getOperationAST(document),
  }));
}

/** Returns a value for each variable of `operation`, with lists as long as a full watchlist or batch. */
export function createLargeVariables(operation) {
  const listLength = BATCH_SIZES[operation.name.value] ?? MAX_USER_STOCKS;
  return Object.fromEntries(
    operation.variableDefinitions.map(({ variable, type }) => [
      variable.name.value,
      createLargeValue(typeFromAST(schema, type), listLength),
    ]),
  );
}

function createLargeValue(declaredType, listLength) {
  const type = getNullableType(declaredType);
  if (isListType(type)) return Array(listLength).fill(createLargeValue(type.ofType, listLength));
  if (isEnumType(type)) return type.getValues()[0].name;
  if (!type.getFields) return SCALAR_VALUES[type.name] ?? 'text';
  return Object.fromEntries(
    Object.values(type.getFields()).map((field) => [field.name, createLargeValue(field.type, listLength)]),
  );
}
