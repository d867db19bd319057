import { ipoTermsSchema, manualEventSchema, rateDecisionSchema } from '@egx/rules/manual-events';
import { expect, test } from 'vitest';

const URL = 'https://cbe.example/statement';
const RATE_CUT = {
  decision: 'cut',
  changeBasisPoints: '100',
  depositRatePercent: '19',
  lendingRatePercent: '20',
  url: URL,
};

function validateRateCut(changes) {
  return rateDecisionSchema.validateSync({ ...RATE_CUT, ...changes });
}

test.each(['19.25', ' 19.25 ', '١٩٫٢٥', '19,25'])('the typed rate "%s" is 19.25', (depositRatePercent) => {
  expect(validateRateCut({ depositRatePercent }).depositRatePercent).toBe(19.25);
});

test.each(['1,250', '-19', '0', '1925', 'Infinity'])(
  'the typed rate "%s" is refused',
  (depositRatePercent) => {
    expect(() => rateDecisionSchema.validateSyncAt('depositRatePercent', { depositRatePercent })).toThrow(
      'number_invalid',
    );
  },
);

test('a change in percentage points instead of basis points is refused', () => {
  expect(() => validateRateCut({ changeBasisPoints: '1' })).toThrow('number_invalid');
});

test('a lending rate below the deposit rate is refused', () => {
  expect(() => validateRateCut({ lendingRatePercent: '18' })).toThrow('lending_below_deposit');
});

test('an invalid deposit rate is no error of the lending rate', () => {
  const values = { ...RATE_CUT, depositRatePercent: 'abc' };
  expect(() => rateDecisionSchema.validateSync(values, { abortEarly: false })).toThrow(/^number_invalid$/);
});

test('a cut needs its change', () => {
  expect(() => validateRateCut({ changeBasisPoints: '' })).toThrow('required');
});

test('unchanged rates drop a change that was typed earlier', () => {
  expect(validateRateCut({ decision: 'unchanged' }).changeBasisPoints).toBeNull();
});

test.each(['cbe.example/statement', 'javascript:alert(1)', 'https://', 'https://cbe.example/a b'])(
  'the link "%s" is refused',
  (url) => {
    expect(() => validateRateCut({ url })).toThrow('url_invalid');
  },
);

test('an English summary needs an English title', () => {
  const statement = { titleAr: 'عنوان', summaryEn: 'A summary.', companyIds: [], origin: 'egx', url: URL };
  expect(() => manualEventSchema.validateSync(statement)).toThrow('required');
});

test('a subscription cannot end before it starts', () => {
  const terms = { subscriptionStart: '2027-02-10', subscriptionEnd: '2027-02-09' };
  expect(() => ipoTermsSchema.validateSync(terms)).toThrow('end_before_start');
});
