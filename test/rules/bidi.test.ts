import { formatBidiLine } from '@egx/rules/bidi';
import fc from 'fast-check';
import { expect, test } from 'vitest';

/** Shows the right-to-left mark as `^` and an isolate as brackets. */
function formatBidiControls(text) {
  return text.replaceAll('\u200f', '^').replaceAll('\u2066', '[').replaceAll('\u2069', ']');
}

test.each([
  ['تراجع ABCD (-1.2%)', '^تراجع [ABCD] ([-1.2%])'],
  ['Nile Ledger تنشر نتائج الشركة', '^[Nile Ledger] تنشر نتائج الشركة'],
  ['موازنة 2025-2026 بنمو 5%-7%', '^موازنة 2025-2026 بنمو 5%-7%'],
  ['سهم \u2066COMI\u2069 \u2066+1.20%\u2069', '^سهم [COMI] [+1.20%]'],
  ['ABCD falls (-1.2%)', 'ABCD falls (-1.2%)'],
])('%s becomes %s', (line, expected) => {
  expect(formatBidiControls(formatBidiLine(line))).toBe(expected);
});

test('only bidi controls are added', () => {
  const lines = fc.string({ unit: fc.constantFrom('سهم', 'AB', ' ', '-', '+', '1', '.', '%', '(') });
  fc.assert(
    fc.property(lines, (line) => formatBidiLine(line).replace(/\p{Bidi_Control}/gu, '') === line),
    { seed: 1 },
  );
});
