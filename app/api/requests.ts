import type { AnyVariables, Client, DocumentInput, OperationResult } from 'urql';

/** Resolves to the mutation's data, or rejects with urql's `CombinedError`. */
export async function runMutation<Data, Variables extends AnyVariables>(
  client: Client,
  mutation: DocumentInput<Data, Variables>,
  variables: Variables,
): Promise<Data> {
  return getResultData(await client.mutation(mutation, variables));
}

/** Like `runMutation`, for a query that bypasses the cache. */
export async function fetchQuery<Data, Variables extends AnyVariables>(
  client: Client,
  query: DocumentInput<Data, Variables>,
  variables: Variables,
): Promise<Data> {
  return getResultData(await client.query(query, variables, { requestPolicy: 'network-only' }));
}

export function getResultData<Data>({ data, error }: Pick<OperationResult<Data>, 'data' | 'error'>): Data {
  if (error || !data) throw error ?? new Error('The response has neither data nor errors');
  return data;
}
