import { MAX_PAGE_SIZE } from '@egx/rules/limits';
import { clamp, mapValues } from 'es-toolkit';
import { defaultFieldResolver, isObjectType, type GraphQLField, type GraphQLSchema } from 'graphql';
import type { RequestContext } from './builder';

type Arguments = Record<string, unknown>;
type FieldLimit<Args> = number | ((args: Args) => number);

declare module 'graphql' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- A merged declaration repeats every parameter.
  interface GraphQLFieldExtensions<_TSource, _TContext, _TArgs> {
    /** The cost of resolving the field once, without its selections. */
    cost?: FieldLimit<_TArgs>;
    /** The maximum length of the list, or of the list in a `…Page`, that the field returns. */
    maxItems?: FieldLimit<_TArgs>;
  }
}

/** The unit of cost is one number or id in a response, which takes about a microsecond of CPU time. */
export const FIELD_COSTS = {
  value: 1,
  /** A name or a title. */
  shortText: 3,
  /** One key of a loader, which reads all its keys in one statement. */
  batchedLookup: 20,
  row: 10,
  /** One SQL statement that uses an index. */
  query: 2000,
  mutation: 10_000,
  passwordHash: 50_000,
};

const CHARACTERS_PER_COST_UNIT = 50;

/** The cost of one SQL statement that reads up to `rowCount` rows. */
export function getQueryCost(rowCount: number): number {
  return FIELD_COSTS.query + rowCount * FIELD_COSTS.row;
}

export function getTextCost(characterCount: number): number {
  return Math.ceil(characterCount / CHARACTERS_PER_COST_UNIT);
}

/** The resolver refuses a `first` outside this range, with a more precise error than that of the cost limit. */
export function getPageSize({ first }: { first: number }): number {
  return clamp(first, 1, MAX_PAGE_SIZE);
}

export function evaluateFieldLimit(limit: FieldLimit<Arguments>, args: Arguments): number {
  return typeof limit === 'function' ? limit(args) : limit;
}

type SchemaField = GraphQLField<unknown, RequestContext, Arguments>;

/** Makes each field of `schema` truncate its result to its `maxItems`, so that no response exceeds its cost. */
export function enforceListBounds(schema: GraphQLSchema): GraphQLSchema {
  for (const type of Object.values(schema.getTypeMap()).filter(isObjectType)) {
    for (const field of Object.values<SchemaField>(type.getFields()))
      enforceListBound(field, `${type.name}.${field.name}`);
  }
  return schema;
}

function enforceListBound(field: SchemaField, coordinate: string): void {
  const { resolve = defaultFieldResolver, extensions } = field;
  const { maxItems } = extensions;
  if (maxItems === undefined) return;
  let hasLoggedTruncation = false;

  field.resolve = (source, args, context, info) => {
    const maxLength = evaluateFieldLimit(maxItems, args);
    function truncateList(value: unknown): unknown {
      if (!Array.isArray(value) || value.length <= maxLength) return value;
      if (!hasLoggedTruncation)
        context.runtime.log.warn({ field: coordinate, length: value.length }, 'list truncated to maxItems');
      hasLoggedTruncation = true;
      return value.slice(0, maxLength);
    }
    const truncateResult = (result: unknown): unknown =>
      result && !Array.isArray(result) ? mapValues(result, truncateList) : truncateList(result);

    const result = resolve(source, args, context, info);
    return result instanceof Promise ? result.then(truncateResult) : truncateResult(result);
  };
}
