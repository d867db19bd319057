export function createQueryExecutor(serverUrl) {
  return async (query, variables = {}, headers = {}) => {
    const response = await fetch(`${serverUrl}/graphql`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ query, variables }),
    });
    return response.json();
  };
}
