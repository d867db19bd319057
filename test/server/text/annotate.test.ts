import { parseItemText } from '@egx/server/text/item-text';
import { locateSpan } from '@egx/server/text/sentences';
import { annotateText, createFigureFinder } from '@egx/server/topics/lexicon';
import { expect, test } from 'vitest';

function annotate(body) {
  return annotateText(parseItemText({ title: '', body, publishedAt: new Date('2027-01-10T09:00Z') })).body;
}

function listTerms(body) {
  return annotate(body).flatMap(({ terms }) => terms);
}

test.each([
  'زيادة رأس المال من 40 مليون جنيه إلى 60 مليون جنيه',
  'A capital increase from EGP 40m to EGP 60m',
])('annotates "%s" with the same terms as its translation', (text) => {
  expect(listTerms(text).map(({ concept }) => concept)).toEqual([
    'increase',
    'from',
    'AMOUNT',
    'to',
    'AMOUNT',
  ]);
});

test.each([
  [undefined, 'وافقت الجمعية على زيادة رأس المال'],
  [undefined, 'Further to the letter of 3 January, the board decided on a capital increase'],
  ['past', 'بالإشارة إلى إعلان زيادة رأس المال، ورد بيان من الشركة'],
  ['past', 'With reference to the capital increase, the company sent a release'],
  ['conditional', 'دعوة الجمعية للنظر في زيادة رأس المال'],
  ['conditional', 'If the loan is refused, a capital increase follows'],
  ['negated', 'قررت الجمعية عدم زيادة رأس المال'],
  ['affiliate', 'The capital increase of its subsidiary'],
])('gives the context %s to the increase in "%s"', (expected, text) => {
  expect(listTerms(text).find(({ concept }) => concept === 'increase').context).toBe(expected);
});

test('locates a value in a source with diacritics, tatweel and Arabic-Indic digits', () => {
  const body = 'نوع التوزيع : نقدي\nقيمـــة الكُوبون ــ : ١٫٢٥ جنيهًا للسهم';
  const sentence = annotate(body)[1];
  const price = sentence.terms.find(({ concept }) => concept === 'PRICE');
  expect(`\n${body}`.slice(...locateSpan(sentence, price))).toBe('١٫٢٥ جنيهًا');
});

test('gives a value the role of the clause that skips the fewest terms', () => {
  const findFigures = createFigureFinder({ price: ['price ~6 [PRICE]'], fee: ['fee ~2 [PRICE]'] });
  expect(findFigures(annotate('The price excludes issuance fees of EGP 0.02'))).toMatchObject([
    { role: 'fee' },
  ]);
});

test('gives no role to a value outside every clause', () => {
  const findFigures = createFigureFinder({ price: ['price [PRICE]'] });
  expect(findFigures(annotate('The price was discussed over a lunch of EGP 90'))).toEqual([]);
});

test('rejects a clause with an unknown concept', () => {
  expect(() => createFigureFinder({ price: ['prize [PRICE]'] })).toThrow('unknown concept prize');
});
