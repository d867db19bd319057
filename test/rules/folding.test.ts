import { foldText, normalizeDigits, tokenizeText } from '@egx/rules/folding';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['hamza on alef', 'الإسكندرية', 'الأسكندرية'],
  ['ta marbuta', 'جهينة', 'جهينه'],
  ['alef maqsura', 'فوري', 'فورى'],
  ['diacritics', 'جنيهًا', 'جنيها'],
  ['tatweel', 'البورصـــة', 'البورصة'],
  ['presentation forms', 'ﺑﻨﻚ', 'بنك'],
  ['bidi marks', '\u200fبنك\u200e', 'بنك'],
  ['letter case and spacing', ' CIB  Egypt ', 'cib egypt'],
])('foldText ignores %s', (_difference, first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test('foldText is idempotent', () => {
  const text = fc.string({ unit: fc.constantFrom(...'أإآاىيةهؤئءبنك ًّـAb٣5.') });
  fc.assert(
    fc.property(text, (value) => {
      expect(foldText(foldText(value))).toBe(foldText(value));
    }),
    { seed: 1 },
  );
});

test('normalizeDigits converts Arabic-Indic and Persian numbers', () => {
  expect(normalizeDigits('١٬٢٣٤٫٥٪ ۶۷۸۹۰')).toBe('1,234.5% 67890');
});

test('tokenizeText keeps a decimal number in one token', () => {
  expect(tokenizeText('لـ«فوري»: 22.6 مليار')).toEqual(['ل', 'فوري', '22.6', 'مليار']);
});
