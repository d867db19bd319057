import { readFileSync } from 'node:fs';
import { resolveServerPath } from '@egx/server/platform/paths';
import { buildSchema, getNamedType, isAbstractType, isLeafType } from 'graphql';
import { createClient } from 'graphql-ws';
import { vi } from 'vitest';
import WebSocket from 'ws';
import { declarations } from './fixture';

// schema.test.ts checks that this file matches the server.
const schema = buildSchema(readFileSync(resolveServerPath('schema.graphql'), 'utf8'));

const unionMembers = Object.values(schema.getTypeMap())
  .filter(isAbstractType)
  .flatMap((type) => schema.getPossibleTypes(type));

export const rootFields = ['query', 'mutation', 'subscription'].flatMap((operationType) => {
  const parentType = schema.getRootType(operationType);
  return Object.values(parentType.getFields()).map((field) => ({
    coordinate: `${parentType.name}.${field.name}`,
    operationType,
    parentType,
    field,
  }));
});

/**
 * Builds an operation that selects every field reachable from a root field.
 * A cycle ends with `__typename`.
 */
async function buildOperation({ operationType, parentType, field }, fixture) {
  const variables = {};
  const definitions = [];

  async function selectField(parentType, field, ancestorTypes) {
    const values = (await declarations[`${parentType.name}.${field.name}`]?.getArguments?.(fixture)) ?? {};
    const assignments = Object.entries(values).map(([name, value]) => {
      const variableName = `${name}${definitions.length}`;
      variables[variableName] = value;
      definitions.push(`$${variableName}: ${field.args.find((argument) => argument.name === name).type}`);
      return `${name}: $${variableName}`;
    });
    // Equally named fields of a union's members would conflict.
    const alias = unionMembers.includes(parentType) ? `${parentType.name}_${field.name}: ` : '';
    return `${alias}${field.name}${formatArgumentList(assignments)} ${await selectType(getNamedType(field.type), ancestorTypes)}`;
  }

  async function selectType(type, ancestorTypes) {
    if (isLeafType(type)) return '';
    if (ancestorTypes.includes(type)) return '{ __typename }';
    const selections = isAbstractType(type)
      ? schema
          .getPossibleTypes(type)
          .map(async (member) => `... on ${member.name} ${await selectType(member, ancestorTypes)}`)
      : Object.values(type.getFields()).map((child) => selectField(type, child, [...ancestorTypes, type]));
    return `{ ${(await Promise.all(selections)).join(' ')} }`;
  }

  const selection = await selectField(parentType, field, []);
  return { query: `${operationType} ${formatArgumentList(definitions)} { ${selection} }`, variables };
}

function formatArgumentList(items) {
  return items.length > 0 ? `(${items.join(', ')})` : '';
}

/** Requests `rootField` as `user`, or as a guest without one. */
export async function requestField(rootField, fixture, user) {
  const headers = user ? { authorization: `Bearer ${user.accessToken}` } : {};
  const operation = await buildOperation(rootField, fixture);
  return rootField.operationType === 'subscription'
    ? getFirstResult(rootField, fixture, operation, headers)
    : fixture.server.executeQuery(operation.query, operation.variables, headers);
}

async function getFirstResult(rootField, fixture, operation, headers) {
  const url = `${fixture.server.url.replace('http', 'ws')}/graphql`;
  const client = createClient({ url, webSocketImpl: WebSocket, connectionParams: headers });
  const results = [];
  client.subscribe(operation, {
    next: (result) => results.push(result),
    error: (errors) => results.push({ errors }),
    complete: () => {},
  });
  try {
    // The protocol does not acknowledge a subscription, so the event is repeated until it arrives.
    return await vi.waitUntil(
      async () => {
        await declarations[rootField.coordinate].triggerEvent(fixture);
        return results[0];
      },
      { timeout: 30_000 },
    );
  } finally {
    await client.dispose();
  }
}
