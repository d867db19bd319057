import type { IsoDate } from '@egx/rules/market-time';
import { initGraphQLTada } from 'gql.tada';
import type { introspection } from './graphql-env';

/** Parses a GraphQL document and infers its types from server/schema.graphql. */
export const graphql = initGraphQLTada<{
  introspection: introspection;
  disableMasking: true;
  scalars: { ID: string; Date: IsoDate; DateTime: string };
}>();

export type { ResultOf, VariablesOf } from 'gql.tada';
