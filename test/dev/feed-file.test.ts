import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseFeedLines } from '../../dev/stand-ins/feed-file';
import { DIVIDEND_RECORD, QUOTE_RECORD } from './support';

const LINES = [JSON.stringify(DIVIDEND_RECORD), JSON.stringify(QUOTE_RECORD)];

test('distinguishes items from quotes', () => {
  expect(parseFeedLines(LINES.join('\n'))).toMatchObject([{ type: 'item' }, { type: 'quote' }]);
});

test.for([
  ['a byte order mark', `\uFEFF${LINES.join('\n')}`],
  ['CRLF line endings', LINES.join('\r\n')],
  ['blank lines', `\n${LINES.join('\n  \n')}\n\n`],
])('accepts %s', ([, text]) => {
  expect(parseFeedLines(text)).toEqual(parseFeedLines(LINES.join('\n')));
});

test('names the invalid field of a quote', () => {
  expect(parseFeedLines(`\n${JSON.stringify({ ...QUOTE_RECORD, last: -1 })}`)).toMatchObject([
    { type: 'invalid', lineNumber: 2, reason: expect.stringContaining('last') },
  ]);
});

test('returns one entry for each line of arbitrary JSON', () => {
  fc.assert(
    fc.property(fc.array(fc.json()), (lines) => {
      expect(parseFeedLines(lines.join('\n'))).toHaveLength(lines.length);
    }),
    { seed: 1 },
  );
});
