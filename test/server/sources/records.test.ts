import { parseItemRecord, parseQuoteRecord } from '@egx/server/sources/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const RECORD = {
  kind: 'disclosure',
  symbol: 'ABCD.CA',
  title: 'Board proposes cash dividend 0.50 EGP',
  publishedAt: '2026-06-18T09:02:00+02:00',
  url: '…',
};

function parseRecord(overrides) {
  return parseItemRecord({ ...RECORD, ...overrides }, 'EGX');
}

test('fills in the optional fields of a minimal record', () => {
  expect(parseRecord({})).toMatchObject({ sourceName: 'EGX', lang: 'en', body: '', url: null });
});

test.each([
  [
    'joins the lines that CRLF wraps between LF breaks',
    'Payment\r\nDate : 1\nSource : X',
    'Payment Date : 1\nSource : X',
  ],
  ['keeps the lines of a body that has only CRLF', 'Date : 1\r\nSource : X', 'Date : 1\nSource : X'],
])('%s', (_, body, expected) => {
  expect(parseRecord({ body }).body).toBe(expected);
});

test('reads a timestamp without an offset as Cairo time', () => {
  expect(parseRecord({ publishedAt: '2026-08-16T15:00:00' }).publishedAt).toEqual(
    new Date('2026-08-16T12:00:00Z'),
  );
});

test('drops a link that is not http or https', () => {
  expect(parseRecord({ url: 'javascript:alert(1)' }).url).toBeNull();
});

test('gives the language editions of an outlet one publisher', () => {
  expect(parseRecord({ sourceName: 'en.paper.example' }).publisher).toBe('paper.example');
});

test('keeps only the lead of a press item', () => {
  expect(parseRecord({ kind: 'news', body: 'word '.repeat(500) }).body.length).toBeLessThanOrEqual(400);
});

test.each([
  [{ kind: 'blog' }, 'kind must be one of'],
  [{ title: ' ' }, 'title is a required field'],
  [{ title: { text: 'nested' } }, 'title must be a string'],
  [{ publishedAt: '01/02/2026' }, 'publishedAt must be an ISO 8601 timestamp'],
  [{ publishedAt: '09:30' }, 'publishedAt must be an ISO 8601 timestamp'],
  [{ body: 'x'.repeat(10_000_000) }, 'body must be at most 100000 characters'],
])('rejects invalid item %# with the field name', (overrides, message) => {
  expect(() => parseRecord(overrides)).toThrow(message);
});

test('rejects a quote with a price of zero', () => {
  expect(() =>
    parseQuoteRecord({ symbol: 'ABCD.CA', last: 0, changePct: 0, asOf: RECORD.publishedAt }),
  ).toThrow('last must be a positive number');
});

test('returns a title without control characters for any input text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (text) => {
      expect(parseRecord({ title: `title ${text}` }).title).not.toMatch(/\p{Cc}/u);
    }),
    { seed: 1 },
  );
});
