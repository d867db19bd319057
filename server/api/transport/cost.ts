import { MAX_PAGE_SIZE, MAX_USER_STOCKS } from '@egx/rules/limits';
import { clamp } from 'es-toolkit';
import { getNamedType, getNullableType, isListType, Kind, type DocumentNode } from 'graphql';
import { getComplexity, type ComplexityEstimatorArgs } from 'graphql-query-complexity';
import { ApiError } from '../../platform/errors';
import { schema } from '../schema';

/** The unit of cost is one field of the response. */
const DATABASE_QUERY_COST = 2000;
const MUTATION_COST = 10_000;

const DEFAULT_LIST_LENGTH = 3;
/** The assumed length of a list that no argument bounds, by item type. */
const LIST_LENGTHS: Partial<Record<string, number>> = {
  Event: 20,
  PricePoint: 250,
  WatchItem: MAX_USER_STOCKS,
  __Type: 20,
};
const ROOT_LIST_LENGTH = 300;
/** Arguments that have one element for each item of the result. */
const LIST_ARGUMENT_NAMES = ['ids', 'markers'];

const MAX_CACHED_COSTS_PER_DOCUMENT = 500;
const costCache = new WeakMap<DocumentNode, Map<string, number>>();

type Variables = Record<string, unknown>;

/** Returns the total cost of the operations in `document`. It is computed once for each size of the variables. */
export function getDocumentCost(document: DocumentNode, variables: Variables): number {
  let costs = costCache.get(document);
  if (!costs || costs.size > MAX_CACHED_COSTS_PER_DOCUMENT) {
    costs = new Map();
    costCache.set(document, costs);
  }
  const cacheKey = getCacheKey(document, variables);
  const cost =
    costs.get(cacheKey) ??
    getComplexity({ schema, query: document, variables, estimators: [estimateFieldCost] });
  costs.set(cacheKey, cost);
  return cost;
}

export function assertCostWithinLimit(cost: number, maxCost: number): void {
  if (cost > maxCost) {
    throw new ApiError('INVALID_INPUT', `Document cost ${cost} exceeds the limit of ${maxCost}`, {
      cost,
      maxCost,
    });
  }
}

export function listVariableNames({ definitions }: DocumentNode): string[] {
  return definitions
    .flatMap((node) => (node.kind === Kind.OPERATION_DEFINITION ? (node.variableDefinitions ?? []) : []))
    .map(({ variable }) => variable.name.value);
}

/** Holds all that a cost depends on: page sizes, list lengths and the conditions of `@include` and `@skip`. */
function getCacheKey(document: DocumentNode, variables: Variables): string {
  return listVariableNames(document)
    .map((name) => {
      const value = variables[name];
      if (Array.isArray(value)) return `list of ${value.length}`;
      return value === null || typeof value === 'number' || typeof value === 'boolean' ? value : typeof value;
    })
    .join();
}

function estimateFieldCost(selection: ComplexityEstimatorArgs): number {
  return getResolverCost(selection) + getItemCount(selection) * selection.childComplexity;
}

function getResolverCost({ type, field, childComplexity }: ComplexityEstimatorArgs): number {
  if (field.name.startsWith('__') || type.name.startsWith('__')) return 1;
  if (type.name === 'Mutation') return MUTATION_COST;
  // Nested objects are loaded in batches, unless arguments select them.
  const hasOwnQuery = type.name === 'Query' || (field.args.length > 0 && childComplexity > 0);
  return hasOwnQuery ? DATABASE_QUERY_COST : 1;
}

function getItemCount({ type, field, args }: ComplexityEstimatorArgs): number {
  // The resolver refuses a page size outside this range, with a more precise error.
  if (typeof args.first === 'number') return clamp(args.first, 1, MAX_PAGE_SIZE);
  // The list of a page is counted by `first` on the parent field.
  if (!isListType(getNullableType(field.type)) || type.name.endsWith('Page')) return 1;
  const listArgument = LIST_ARGUMENT_NAMES.map((name): unknown => args[name]).find(Array.isArray);
  if (listArgument) return listArgument.length;
  if (type.name === 'Query') return ROOT_LIST_LENGTH;
  return LIST_LENGTHS[getNamedType(field.type).name] ?? DEFAULT_LIST_LENGTH;
}
