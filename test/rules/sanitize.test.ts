import { sanitizeLine, sanitizeText, truncateText } from '@egx/rules/sanitize';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['NUL', 'a\u0000b', 'ab'],
  ['a bidi override', 'a\u202eb', 'ab'],
  ['a lone surrogate', 'a\ud800b', 'ab'],
  ['combining marks past the third', `a${'\u0301'.repeat(1000)}`, `a${'\u0301'.repeat(3)}`],
])('sanitizeText removes %s', (_name, input, expected) => {
  expect(sanitizeText(input)).toBe(expected);
});

test('sanitizeText keeps line breaks', () => {
  expect(sanitizeText('first\r\nsecond')).toBe('first\nsecond');
});

test('sanitizeLine joins lines', () => {
  expect(sanitizeLine('first\r\nsecond')).toBe('first second');
});

test('truncateText does not cut a number in half', () => {
  expect(truncateText('profit of 1,250,000 pounds', 15)).toBe('profit of…');
});

test('truncateText never exceeds maxLength', () => {
  fc.assert(
    fc.property(fc.lorem({ maxCount: 30 }), fc.integer({ min: 1, max: 80 }), (text, maxLength) => {
      expect(truncateText(text, maxLength).length).toBeLessThanOrEqual(maxLength);
    }),
    { seed: 1 },
  );
});
