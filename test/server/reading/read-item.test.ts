import { isPublishableTopic, MATERIAL_TOPICS } from '@egx/rules/events';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readOfficialItem, readTopic } from '../../support/reading';

const FRAGMENTS =
  `أرباح خسائر توزيع كوبون سهم لكل من إلى مليار جنيه قرش قسطين الساعة الفائدة خفض نقطة يناير الربع الأول
  EGP Net Profit Dividend Date per share from to for 0 1 12 2027 1,23,4 0.5 31/02/2027 24/01/2027 99/99/99999 % : - ( $`.split(
    /\s+/,
  );
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS, '\n'), { minLength: 1, maxLength: 30, size: 'max' })
  .map((words) => words.join(' '));

test('reads a record that has only a title and a symbol', () => {
  expect(readOfficialItem('Board proposes cash dividend 0.50 EGP', '', { symbol: 'GLAS.CA' })).toEqual({
    topic: 'dividend',
    stage: 'proposed',
    companyIds: ['GLAS'],
    kind: 'statement',
    facts: { perShare: 0.5, currency: 'EGP' },
    spans: { perShare: [29, 37] },
  });
});

test.each(['earnings', 'disclosure'])('reads an official %s record that is worded as a headline', (kind) => {
  const reading = readOfficialItem('Profit up 25% to EGP 90m', '', { kind, symbol: 'GLAS.CA' });
  expect(reading).toMatchObject({ topic: 'results', facts: { netProfit: 9e7, statedChangePercent: 25 } });
});

test('reads the facts of a press item', () => {
  const reading = readOfficialItem('أرباح الواحة للزجاج تقفز إلى 22.6 مليار', '', { kind: 'news' });
  expect(reading).toMatchObject({ topic: 'results', companyIds: ['GLAS'], facts: { netProfit: 22.6e9 } });
});

test('puts the target of a tender offer first in a press item', () => {
  const reading = readOfficialItem('البردي للورق تتقدم بعرض شراء إجباري على أسهم الواحة للزجاج', '', {
    kind: 'news',
  });
  expect(reading.companyIds).toEqual(['GLAS', 'PAPR']);
});

test('reads a filing whose fields are on one line', () => {
  const body = 'Company Name : Oasis Glass Dividend per Share : EGP 0.500 Payment Date : 24/01/2027';
  expect(readOfficialItem('Oasis Glass (GLAS.CA) Declares Cash Dividends', body).facts).toEqual({
    perShare: 0.5,
    currency: 'EGP',
    paymentDate: '2027-01-24',
  });
});

test('omits an impossible date of a press item without asking for review', () => {
  const reading = readOfficialItem('الواحة للزجاج تصرف كوبونًا نقديًا في 24 يناير 2019', '', { kind: 'news' });
  expect(reading.facts).toEqual({});
  expect(reading.hasImpossibleDate).toBeUndefined();
});

test('never withholds an official item', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (title, body) =>
      isPublishableTopic(readOfficialItem(`Notice ${title}`, body).topic),
    ),
    { seed: 1 },
  );
});

test('gives facts that survive JSON storage for any text', () => {
  fc.assert(
    fc.property(fc.constantFrom(...MATERIAL_TOPICS), textArbitrary, textArbitrary, (topic, title, body) => {
      const reading = readTopic(topic, title, { body });
      expect(JSON.parse(JSON.stringify(reading))).toEqual(reading);
    }),
    { seed: 1, numRuns: 500 },
  );
});
