/** Vitest's global setup: `startServerProcess` runs the production build. */
export async function setup() {
  await import('../../server/build.js');
}
