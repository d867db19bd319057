import { expect, test } from 'vitest';
import { readRelease } from '../../../support/reading';
import { deriveFromFiling } from '../../../support/reports';

test.each([
  'Last year the company paid a dividend of EGP 2 per share',
  'سبق للشركة توزيع كوبون بواقع 2 جنيه للسهم',
  'The company expects to pay a dividend of EGP 2 per share',
  'قررت لجنة القيد إنذار الشركة بالشطب',
  'The listing committee decided to tell the company that it risks delisting',
])('"%s" announces no action', (body) => {
  expect(['company', 'routine']).toContain(readRelease(body).topic);
});

test('an amount with no decision and no date is not worded as a dividend in force', () => {
  const { text } = deriveFromFiling({
    en: ['Release from X', 'A letter mentions a dividend of EGP 5 per share'],
  });
  expect(text.title.en).toBe('Oasis Glass – notice on dividend of EGP 5 a share');
});

test.each([
  'رفضت الجمعية العامة مقترح توزيع 2 جنيه للسهم ووافقت على توزيع 1 جنيه للسهم',
  'The AGM rejected the proposed dividend of EGP 2 per share and approved a dividend of EGP 1 per share',
])('takes the approved amount of "%s", and not the rejected one', (body) => {
  expect(readRelease(body)).toMatchObject({ stage: 'approved', facts: { perShare: 1 } });
});

test('a dividend that is a part of the capital has no amount per share', () => {
  expect(readRelease('اقتراح توزيع أرباح نقدية بنسبة 20% من رأس المال').facts).toEqual({ percentOfPar: 20 });
});
