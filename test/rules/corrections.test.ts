import { createFactsSchema } from '@egx/rules/corrections';
import { expect, test } from 'vitest';

const RATE_CUT = {
  decision: 'cut',
  changeBasisPoints: '100',
  depositRatePercent: '19',
  lendingRatePercent: '20',
};

function validateRateCut(changes) {
  return createFactsSchema('rate', { isManual: true }).validateSync(
    { ...RATE_CUT, ...changes },
    { abortEarly: false },
  );
}

test.each(['19.25', ' 19.25 ', '١٩٫٢٥', '19,25'])('the typed rate "%s" is 19.25', (depositRatePercent) => {
  expect(validateRateCut({ depositRatePercent }).depositRatePercent).toBe(19.25);
});

test.each(['1,250', '-19', '0', '1925', 'Infinity'])(
  'the typed rate "%s" is refused',
  (depositRatePercent) => {
    expect(() => createFactsSchema('rate').validateSync({ depositRatePercent })).toThrow('number_invalid');
  },
);

test('a change in percentage points instead of basis points is refused', () => {
  expect(() => validateRateCut({ changeBasisPoints: '1' })).toThrow('number_invalid');
});

test('an invalid deposit rate is no error of the lending rate', () => {
  expect(() => validateRateCut({ depositRatePercent: 'abc' })).toThrow(/^number_invalid$/);
});

test('a manual cut needs its change', () => {
  expect(() => validateRateCut({ changeBasisPoints: '' })).toThrow('required');
});

test('unchanged rates drop a change that was typed earlier', () => {
  expect(validateRateCut({ decision: 'unchanged' }).changeBasisPoints).toBeNull();
});

test('a loss is a negative profit', () => {
  expect(createFactsSchema('results').validateSync({ netProfit: '-٥٠٠' }).netProfit).toBe(-500);
});

test.each([
  ['rate', { depositRatePercent: 19, lendingRatePercent: 18 }, 'lending_below_deposit'],
  ['ipo', { subscriptionStart: '2027-02-10', subscriptionEnd: '2027-02-09' }, 'end_before_start'],
  ['dividend', { cutOffDate: '2027-02-10', exDate: '2027-02-09' }, 'ex_date_mismatch'],
  ['dividend', { cutOffDate: '2027-02-10', exDate: '2027-03-10' }, 'ex_date_mismatch'],
  ['dividend', { cutOffDate: '2027-02-10', paymentDate: '2027-02-09' }, 'payment_before_cut_off'],
  [
    'dividend',
    { instalments_1_cutOffDate: '2027-02-10', instalments_1_paymentDate: '2027-02-09' },
    'payment_before_cut_off',
  ],
  [
    'dividend',
    { perShare: 3, instalments_0_perShare: 1, instalments_1_perShare: 1 },
    'instalment_sum_mismatch',
  ],
  ['assembly', { date: '2027-02-30' }, 'date_invalid'],
  ['deal', { action: 'bonus' }, 'required'],
])('a %s with %j fails with %s', (topic, values, message) => {
  expect(() => createFactsSchema(topic).validateSync(values)).toThrow(message);
});
