import { getNamedType, GraphQLString, Kind, type DocumentNode } from 'graphql';
import { getComplexity, type ComplexityEstimatorArgs } from 'graphql-query-complexity';
import { ApiError } from '../../platform/errors';
import { API_LIMITS } from '../../platform/http/limits';
import { evaluateFieldLimit, FIELD_COSTS } from '../field-limits';
import { schema } from '../schema';

/** Validation limits the depth of introspection, so without aliases the size of the schema bounds its result. */
const INTROSPECTION_COST = 50_000;
const INTROSPECTION_FIELD_NAMES = ['__schema', '__type'];

const MAX_CACHED_COSTS_PER_DOCUMENT = 500;
const costCache = new WeakMap<DocumentNode, Map<string, number>>();

type Variables = Record<string, unknown>;

/** Returns the cost of `document` if every list is full. It is computed once for each size of the variables. */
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
  assertAliasAllowed(selection);
  const { type, field, args, childComplexity } = selection;
  if (INTROSPECTION_FIELD_NAMES.includes(field.name)) return INTROSPECTION_COST;

  const valueType = getNamedType(field.type);
  const valueCost =
    valueType === GraphQLString && field.name !== '__typename' ? FIELD_COSTS.shortText : FIELD_COSTS.value;
  const { cost = type.name === 'Mutation' ? FIELD_COSTS.mutation : valueCost, maxItems } = field.extensions;
  const resolverCost = evaluateFieldLimit(cost, args);
  if (maxItems === undefined) return resolverCost + childComplexity;
  const itemCost = Math.max(valueCost, childComplexity);
  return resolverCost + evaluateFieldLimit(maxItems, args) * itemCost;
}

/** A response repeats an alias for each item of the lists around it. */
function assertAliasAllowed({ type, node: { alias } }: ComplexityEstimatorArgs): void {
  if (!alias) return;
  if (alias.value.length > API_LIMITS.aliasLength)
    throw new ApiError('INVALID_INPUT', `An alias has at most ${API_LIMITS.aliasLength} characters`);
  if (type.name.startsWith('__'))
    throw new ApiError('INVALID_INPUT', `A field of ${type.name} must not have an alias`);
}
