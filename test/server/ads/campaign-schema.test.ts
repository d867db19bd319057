import { campaignSchema } from '@egx/server/ads/campaign-schema';
import { expect, test } from 'vitest';
import { createSampleCampaign } from '../../../dev/sample-market/campaign';

function validateCampaign(fields) {
  return campaignSchema.validateSync({ ...createSampleCampaign('2026-06-18'), ...fields });
}

test('an id is trimmed and lowercased', () => {
  expect(validateCampaign({ id: ' Summer-26 ' }).id).toBe('summer-26');
});

test.each([
  [{ textEn: 'Buy COMI now' }, 'textEn reads as investment advice'],
  [{ textAr: 'ننصح بشراء السهم الآن' }, 'textAr reads as investment advice'],
  [{ advertiserEn: 'Strong Buy Signals' }, 'advertiserEn reads as investment advice'],
  [{ textAr: undefined }, 'textAr is a required field'],
  [{ textEn: 'a'.repeat(161) }, 'textEn must be at most 160 characters'],
  [{ startDate: '2026-02-30' }, 'startDate must be an existing date'],
  [{ endDate: '2026-06-17' }, 'endDate must not be before startDate'],
  [{ id: 'two words' }, 'id must be up to 64'],
])('%o is refused', (fields, expectedMessage) => {
  expect(() => validateCampaign(fields)).toThrow(expectedMessage);
});

test.each([
  'http://shop.example',
  'javascript:alert(1)',
  'https://bank.example@shop.example',
  'https://127.0.0.10/',
  'shop.example',
])('the link %s is refused', (url) => {
  expect(() => validateCampaign({ url })).toThrow('url must be an https:// link');
});

test.each([
  'Guaranteed 30% returns every month',
  'Risk-free profits',
  'Daily stock tips on Telegram',
  'أرباح مضمونة كل شهر',
  'توصيات يومية للبورصة',
  'ضاعف أموالك',
])('the investment claim "%s" is refused', (textEn) => {
  expect(() => validateCampaign({ textEn })).toThrow('reads as investment advice');
});

test.each(['Open a brokerage account in minutes', 'Guaranteed delivery in two days', 'جودة مضمونة'])(
  'the text "%s" is accepted',
  (textEn) => {
    expect(validateCampaign({ textEn }).textEn).toBe(textEn);
  },
);
