import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './test/support/worker-count.ts';

export default defineConfig({
  // graphql's `main` has no extension. Vite would pick index.mjs, a second copy beside the index.js that Node loads.
  resolve: { extensions: ['.ts', '.js', '.mjs'] },
  test: {
    include: ['test/{rules,server,dev}/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // A worker imports the server once for all its files, so a test must restore any global that it changes.
    isolate: false,
    restoreMocks: true,
    maxWorkers: WORKER_COUNT,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
