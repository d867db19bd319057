import { detectLanguage, selectText } from '@egx/rules/language';
import { expect, test } from 'vitest';

test('selectText returns the preferred language', () => {
  expect(selectText({ ar: 'خبر', en: 'News' }, 'en')).toEqual({ text: 'News', language: 'en' });
});

test('selectText falls back to the other language and tags it', () => {
  expect(selectText({ ar: 'خبر', en: null }, 'en')).toEqual({ text: 'خبر', language: 'ar' });
});

test.each([
  ['أرباح CIB (COMI.CA) ترتفع', 'ar'],
  ['Release from فوري regarding a disclosure form', 'en'],
])('detectLanguage reads "%s" as %s', (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});
