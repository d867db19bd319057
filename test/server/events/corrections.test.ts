import { applyCorrections } from '@egx/server/events/corrections';
import { expect, test } from 'vitest';

const DIVIDEND = { topic: 'dividend', stage: 'proposed', facts: { perShare: 2 }, companyIds: [] };
const BONUS = { topic: 'capital', stage: 'proposed', facts: { action: 'bonus' } };

function correctReading(reading, correction) {
  return applyCorrections(reading, [{ topic: reading.topic, values: {}, sourceValues: {}, ...correction }]);
}

test("a corrected profit drops the source's own words for its change", () => {
  const results = { topic: 'results', facts: { netProfit: 9, direction: 'up', statedChangePercent: 80 } };
  expect(correctReading(results, { values: { netProfit: -2 } }).facts).toEqual({ netProfit: -2 });
});

test('a corrected standalone profit stays standalone when consolidated results join', () => {
  const facts = { basis: 'consolidated', netProfit: 90, standalone: { basis: 'standalone', netProfit: 7 } };
  const correction = { values: { netProfit: 70 }, sourceValues: { basis: 'standalone', netProfit: 7 } };
  expect(correctReading({ topic: 'results', facts }, correction).facts).toMatchObject({
    netProfit: 90,
    standalone: { netProfit: 70 },
  });
});

test("the first instalment follows the dividend's corrected date", () => {
  const instalments = [
    { perShare: 1, paymentDate: '2026-07-01' },
    { perShare: 1, paymentDate: '2026-12-01' },
  ];
  const dividend = { ...DIVIDEND, facts: { perShare: 2, paymentDate: '2026-07-01', instalments } };
  expect(correctReading(dividend, { values: { paymentDate: '2026-07-08' } }).facts.instalments).toEqual([
    { perShare: 1, paymentDate: '2026-07-08' },
    instalments[1],
  ]);
});

test("a filing's other action is corrected without changing the main one", () => {
  const correction = { otherAction: 'capital', topic: 'capital', values: { shareRatio: 0.1 } };
  expect(correctReading({ ...DIVIDEND, otherActions: [BONUS] }, correction)).toEqual({
    ...DIVIDEND,
    otherActions: [{ ...BONUS, facts: { action: 'bonus', shareRatio: 0.1 } }],
  });
});

test('another action is removed by a topic that is not material', () => {
  expect(
    correctReading({ ...DIVIDEND, otherActions: [BONUS] }, { otherAction: 'capital', topic: 'company' }),
  ).toEqual(DIVIDEND);
});

test('another action that becomes the main one keeps its facts', () => {
  expect(correctReading({ ...DIVIDEND, otherActions: [BONUS] }, { topic: 'capital' })).toEqual({
    ...BONUS,
    companyIds: [],
  });
});
