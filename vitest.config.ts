import { defineConfig } from 'vitest/config';
import { MAX_WORKER_COUNT } from './test/support/worker-count.ts';

export default defineConfig({
  // graphql's `main` has no extension. Vite would pick index.mjs, a second copy beside the index.js that Node loads.
  resolve: { alias: [{ find: /^graphql$/, replacement: 'graphql/index.js' }] },
  test: {
    include: ['test/{rules,server,dev}/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // A worker imports the server once for all its files, so a test must restore any global that it changes.
    isolate: false,
    restoreMocks: true,
    // Independent of the core count, because most server tests wait for the database or a timer.
    maxWorkers: MAX_WORKER_COUNT,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
