import { setUpTestDatabases } from './test-databases';

/** Vitest's global setup. Returns the teardown. */
export default async function setUpServerTests() {
  // `startServerProcess` runs the production build.
  await import('../../server/build.js');
  return setUpTestDatabases();
}
