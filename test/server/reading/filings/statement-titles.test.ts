import { expect, test } from 'vitest';
import { deriveFromFiling } from '../../../support/reports';

test('a title that only names the company is composed', () => {
  expect(deriveFromFiling({ en: ['Release from X', ''] }).text.title.en).toBe(
    'Oasis Glass – statement to the exchange',
  );
});

test('a subject that both languages give is composed', () => {
  const { text } = deriveFromFiling({
    ar: ['بيان من X بشأن فرع جديد', ''],
    en: ['Release from X Concerning a New Branch', ''],
  });
  expect(text.title.en).toBe('Oasis Glass – statement on a New Branch');
});

test("a title in unknown wording keeps the source's words", () => {
  expect(deriveFromFiling({ en: ['Fire at the Warehouse', ''] }).text.title.en).toBe('Fire at the Warehouse');
});
