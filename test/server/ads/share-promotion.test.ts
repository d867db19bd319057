import { findPromotedCompany } from '@egx/server/ads/share-promotion';
import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import { createCompanyDirectory } from '@egx/server/model/company';
import { expect, test } from 'vitest';

const directory = createCompanyDirectory(loadBundledCompanies());

test.each([
  ['invest in COMI today', 'COMI.CA'],
  ['Add comi.ca to your portfolio', 'COMI.CA'],
  ['Fawry shares: the chance of the year', 'FWRY.CA'],
  ['Put your savings in Telecom Egypt', 'ETEL.CA'],
  ['SWDY is about to soar', 'SWDY.CA'],
  ['استثمر في البنك التجاري الدولي اليوم', 'COMI.CA'],
  ['سهم فوري فرصتك', 'FWRY.CA'],
  ['حط فلوسك في طلعت مصطفى', 'TMGH.CA'],
])('"%s" promotes %s', (text, expectedSymbol) => {
  expect(findPromotedCompany(text, directory)?.symbol).toBe(expectedSymbol);
});

test.each([
  'Open an account and start investing',
  'Pay your bills at any Fawry outlet',
  'Trade stocks with EFG Hermes',
  'ابدأ الاستثمار في البورصة المصرية',
  'تداول الأسهم مع بلتون',
  'باقات إنترنت جديدة من المصرية للاتصالات',
])('"%s" promotes no share', (text) => {
  expect(findPromotedCompany(text, directory)).toBeUndefined();
});
