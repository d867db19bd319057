import { builder } from '@egx/server/api/builder';
import { enforceListBounds } from '@egx/server/api/field-limits';
import '@egx/server/api/schema';
import { range } from 'es-toolkit';
import { buildSchema, getNamedType, getNullableType, graphql, isListType, isObjectType } from 'graphql';
import { describe, expect, test, vi } from 'vitest';

// A second build has the resolvers as they were written, without the wrapper that truncates lists.
const FIELDS = Object.values(builder.toSchema().getTypeMap())
  .filter((type) => isObjectType(type) && !type.name.startsWith('__'))
  .flatMap((parentType) => Object.values(parentType.getFields()).map((field) => ({ ...field, parentType })));

const isPage = (type) => getNamedType(type).name.endsWith('Page');
const isList = (type) => isListType(getNullableType(type));

function listFieldNames(isMatch) {
  return FIELDS.filter(isMatch).map(({ parentType, name }) => `${parentType.name}.${name}`);
}

describe('in the whole schema', () => {
  test('a field that returns a list or a page declares its bound', () => {
    expect(
      listFieldNames(
        ({ parentType, type, extensions }) =>
          (isPage(type) || (isList(type) && !isPage(parentType))) && extensions.maxItems === undefined,
      ),
      "Add `extensions: { maxItems }` to each field's options: the constant that limits its query, `getPageSize` " +
        'with a `first` argument, or a function such as `({ ids }) => ids.length`. A longer list is truncated',
    ).toEqual([]);
  });

  test('no other field declares a bound', () => {
    expect(
      listFieldNames(({ type, extensions }) => !isPage(type) && !isList(type) && 'maxItems' in extensions),
    ).toEqual([]);
  });

  test('a resolver that takes the context declares its cost, unless it is a mutation', () => {
    expect(
      listFieldNames(
        ({ parentType, resolve, extensions }) =>
          parentType.name !== 'Mutation' && resolve?.length >= 3 && extensions.cost === undefined,
      ),
      "Add `extensions: { cost }` to each field's options, from server/api/field-limits.ts: `getQueryCost(rowCount)` " +
        'for each SQL statement, `FIELD_COSTS.batchedLookup` for a loader, or `FIELD_COSTS.value` if it reads only memory',
    ).toEqual([]);
  });

  test('no list has lists or pages as its items', () => {
    expect(
      listFieldNames(({ type }) => isList(type) && (isList(getNullableType(type).ofType) || isPage(type))),
      '`maxItems` bounds only the outer list. Make the inner one a field of an object type',
    ).toEqual([]);
  });
});

describe('a result that exceeds `maxItems`', () => {
  async function executeBoundedField(source, result) {
    const schema = buildSchema(
      'type NumberPage { numbers: [Int] } type Query { list: [Int], page: NumberPage }',
    );
    for (const field of Object.values(schema.getQueryType().getFields())) field.extensions = { maxItems: 2 };
    const log = { warn: vi.fn() };
    const { data } = await graphql({
      schema: enforceListBounds(schema),
      source,
      rootValue: { list: result, page: result },
      contextValue: { runtime: { log } },
    });
    return { data, log };
  }

  test.each([
    ['a list', range(5)],
    ['the promise of a list', Promise.resolve(range(5))],
  ])('is truncated if it is %s', async (_name, result) => {
    expect((await executeBoundedField('{ list }', result)).data).toEqual({ list: [0, 1] });
  });

  test('is truncated if it is a page', async () => {
    const { data } = await executeBoundedField('{ page { numbers } }', { numbers: range(5) });
    expect(data).toEqual({ page: { numbers: [0, 1] } });
  });

  test('is logged once for each field', async () => {
    const { log } = await executeBoundedField('{ first: list, second: list }', range(5));
    expect(log.warn.mock.calls).toEqual([[{ field: 'Query.list', length: 5 }, 'list truncated to maxItems']]);
  });
});
