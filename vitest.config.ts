import { defineConfig } from 'vitest/config';

export default defineConfig({
  // graphql's `main` has no extension. Vite would pick index.mjs, a second copy beside the index.js that Node loads.
  resolve: { extensions: ['.ts', '.js', '.mjs'] },
  test: {
    include: ['test/{rules,server,dev}/**/*.test.ts'],
    globalSetup: 'test/support/build-server.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
