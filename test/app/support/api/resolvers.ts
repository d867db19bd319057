import { readFileSync } from 'node:fs';
import { memoize } from 'es-toolkit';
import {
  buildSchema,
  defaultFieldResolver,
  execute,
  GraphQLError,
  isEnumType,
  isListType,
  isNonNullType,
  isScalarType,
  parse,
  validate,
} from 'graphql';
import { createDefaultResolvers } from './default-resolvers';

const schema = buildSchema(readFileSync('server/schema.graphql', 'utf8'), { assumeValid: true });
const ROOT_TYPES = [schema.getQueryType(), schema.getMutationType(), schema.getSubscriptionType()];

/** A Jest mock for each root field of the schema. It is called with the field's arguments. */
export const api = {};

beforeEach(() => {
  const defaultResolvers = createDefaultResolvers();
  for (const fieldName of ROOT_TYPES.flatMap((type) => Object.keys(type.getFields())))
    api[fieldName] = jest.fn(defaultResolvers[fieldName]).mockName(`api.${fieldName}`);
});

/** The error for a resolver to reject with. */
export function createApiError(code, extensions = {}) {
  return new GraphQLError(code, { extensions: { code, ...extensions } });
}

/** Returns the response body. A document, variable or result that the schema refuses fails the test. */
export async function executeOperation({ query, variables }) {
  const document = parseDocument(query);
  const result = await execute({ schema, document, variableValues: variables, fieldResolver: resolveField });
  for (const error of result.errors ?? []) {
    if (!error.extensions.code) console.error(error);
  }
  return result;
}

const parseDocument = memoize((query) => {
  const document = parse(query);
  for (const error of validate(schema, document)) console.error(error);
  return document;
});

function resolveField(source, args, context, info) {
  const fillEmptyValue = (value) => value ?? getEmptyValue(info.returnType);
  if (ROOT_TYPES.includes(info.parentType))
    return Promise.resolve(api[info.fieldName](args)).then(fillEmptyValue);
  return fillEmptyValue(defaultFieldResolver(source, args, context, info));
}

/** Completes a record that omits a field, so that a test states only the fields that matter to it. */
function getEmptyValue(declaredType) {
  if (!isNonNullType(declaredType)) return null;
  const type = declaredType.ofType;
  if (isListType(type)) return [];
  if (isEnumType(type)) return type.getValues()[0].value;
  if (!isScalarType(type)) return {};
  const now = new Date().toISOString();
  return { Int: 0, Float: 0, Boolean: false, Date: now.slice(0, 10), DateTime: now }[type.name] ?? '';
}
