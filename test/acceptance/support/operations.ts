/** What Chromium logs for a request that a test aborts or fails. */
export const FAILED_REQUEST_MESSAGE = /Failed to load resource|WebSocket connection/;

/** Passes the first `times` requests of a GraphQL operation to `handleRoute`, and records the variables of all. */
export async function interceptOperation(page, operationName, handleRoute, times = 1) {
  const requestVariables = [];
  await page.route('**/graphql', (route) => {
    const body = route.request().postDataJSON();
    if (body?.operationName !== operationName) return route.fallback();
    requestVariables.push(body.variables);
    return requestVariables.length <= times ? handleRoute(route) : route.fallback();
  });
  return requestVariables;
}

/** Lets the server process the request, and withholds the response. */
export async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}
