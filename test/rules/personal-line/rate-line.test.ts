import { describeRateHoldings } from '@egx/rules/personal-line/rate-line';
import { expect, test } from 'vitest';

const FOOD_HOLDING = { ticker: 'JUFO', sectorEn: 'Food, Beverages and Tobacco' };
const HOLDINGS = [
  { ticker: 'TMGH', sectorEn: 'Real Estate' },
  { ticker: 'COMI', sectorEn: 'Banks' },
  { ticker: 'ADIB', sectorEn: 'Banks' },
  { ticker: 'HRHO', sectorEn: 'Non-bank financial services' },
  FOOD_HOLDING,
];

test.each([
  [
    'en',
    'Your stocks in sectors whose income or funding follows the rate: banks (COMI, ADIB), non-bank finance (HRHO), real estate (TMGH)',
  ],
  [
    'ar',
    'أسهمك في القطاعات التي يرتبط دخلها أو تمويلها بالفائدة: البنوك (COMI، ADIB)، الخدمات المالية غير المصرفية (HRHO)، العقارات (TMGH)',
  ],
])('names the holdings in rate-sensitive sectors in %s', (language, expected) => {
  expect(describeRateHoldings(HOLDINGS, language).replace(/\p{Cf}/gu, '')).toBe(expected);
});

test('returns null without such a holding', () => {
  expect(describeRateHoldings([FOOD_HOLDING, { ticker: 'ABCD', sectorEn: null }], 'en')).toBeNull();
});
