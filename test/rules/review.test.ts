import { containsAdvice } from '@egx/rules/advice';
import { createTextEditSchema, listChangedFields } from '@egx/rules/review';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const EVENT = {
  importance: 3,
  titleAr: 'سنابل الدلتا تبيع حصتها في مطاحن الوادي',
  titleEn: null,
  whyAr: 'تغيّر الصفقة أصول الشركة.',
  whyEn: 'The deal changes the company’s assets.',
  summaryAr: 'ارتفع الربح \u2066+12%\u2069',
  summaryEn: null,
};

function validateEdit(changes, event = EVENT) {
  return createTextEditSchema(event).validateSync({ ...event, ...changes });
}

test("a kept headline may report the company's own trade", () => {
  expect(validateEdit({}).titleAr).toBe(EVENT.titleAr);
});

test.each([
  ['titleAr', 'سنابل الدلتا تبيع حصتها في شركة تابعة'],
  ['whyEn', 'The company will hold its general meeting on 3 March.'],
])("an editor's %s may report the company's own act", (field, text) => {
  expect(validateEdit({ [field]: text })[field]).toBe(text);
});

test("an editor's headline may not tell the reader to trade", () => {
  expect(() => validateEdit({ titleAr: 'يمكنك أن تبيع بعد الصفقة' })).toThrow('contains_advice');
});

test('an explanation with advice fails even when it is unchanged', () => {
  expect(() => validateEdit({}, { ...EVENT, whyEn: 'Time to buy.' })).toThrow('contains_advice');
});

test('an event needs a title in one language', () => {
  expect(() => validateEdit({ titleAr: ' ' })).toThrow('required');
  expect(validateEdit({ titleAr: ' ', titleEn: 'Stake sale' }).titleAr).toBeNull();
});

test('an explanation of 400 characters passes', () => {
  expect(validateEdit({ whyEn: 'a'.repeat(400) }).whyEn).toHaveLength(400);
});

test('composed text with bidi controls does not count as changed', () => {
  expect(listChangedFields(EVENT, validateEdit({ whyEn: 'New text.' }))).toEqual(['whyEn']);
});

test('an accepted explanation has no advice, whatever invisible characters split its words', () => {
  const schema = createTextEditSchema(EVENT);
  const part = fc.constantFrom('b', 'uy', 'se', 'll', ' ', '\n', '\u0000', '\u200b', '\u202e', 'ننص', 'ح');
  fc.assert(
    fc.property(fc.string({ unit: part, maxLength: 6 }), (whyEn) => {
      const edit = { ...EVENT, whyEn };
      return !schema.isValidSync(edit) || !containsAdvice(schema.cast(edit).whyEn ?? '');
    }),
    { seed: 7, numRuns: 500 },
  );
});
