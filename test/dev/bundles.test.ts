import { expect, test } from 'vitest';
import { findViolations } from '../../dev/commands/bundles/violations';

const BUNDLE = { platform: 'ios', byteCount: 8_000_000, sources: ['/app/index.ts'] };

test("accepts a library's own dev directory", () => {
  expect(
    findViolations({ ...BUNDLE, sources: [...BUNDLE.sources, '/node_modules/library/dev/index.js'] }),
  ).toEqual([]);
});

test.for(['/dev/app/dev-frame.tsx', '/test/support/server.ts'])('rejects %s', (source) => {
  expect(findViolations({ ...BUNDLE, sources: [...BUNDLE.sources, source] })).toEqual([
    `The ios bundle contains ${source}`,
  ]);
});

test('rejects a bundle over the size limit', () => {
  expect(findViolations({ ...BUNDLE, byteCount: 8_000_001 })).toEqual([
    'The ios bundle is larger than 8.00 MB',
  ]);
});

test('rejects a source map whose paths have another form', () => {
  expect(findViolations({ ...BUNDLE, sources: ['index.ts'] })).toEqual([
    expect.stringContaining('without /app/index.ts'),
  ]);
});
