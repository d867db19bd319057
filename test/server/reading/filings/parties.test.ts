import { expect, test } from 'vitest';
import { readRelease } from '../../../support/reading';
import { readFiling } from '../../../support/reports';

test.each([
  'The general assembly of Lotus Packaging Company approved a cash dividend of EGP 3 per share',
  'Lotus Packaging declared a dividend of EGP 3 per share',
  'وافق المجلس على زيادة رأس المال المصدر والمدفوع لشركة اللوتس إلى 90 مليون جنيه',
  'Lotus Company approved one bonus share for every two shares',
  'وافقت الجمعية العامة لشركة اللوتس للتغليف على زيادة رأس مالها من 50 مليون جنيه إلى 90 مليون جنيه',
  'وافق المجلس على الاكتتاب في زيادة رأس مال شركة اللوتس من 100 مليون جنيه إلى 200 مليون جنيه',
  'أحيط المجلس علماً بقرار شطب أسهم شركة اللوتس للتغليف من البورصة اعتباراً من 20/01/2027',
])('"%s" is no action of the issuer', (body) => {
  expect(['company', 'routine']).toContain(readRelease(body).topic);
});

test.each([
  'وافقت الجمعية العامة لشركة الواحة على توزيع كوبون بواقع 2 جنيه للسهم',
  'اسم الشركة : الواحة للزجاج\nوافقت الجمعية العامة لشركة الواحة للزجاج بالإجماع على توزيع كوبون بواقع 2 جنيه للسهم',
  'The general assembly of Oasis Glass Company approved a dividend of EGP 2 per share',
  'The Central Bank approved a dividend of EGP 2 per share',
])('"%s" is a dividend of the issuer', (body) => {
  expect(readRelease(body)).toMatchObject({ topic: 'dividend', facts: { perShare: 2 } });
});

test("a sentence keeps the issuer's decision that precedes another company's action", () => {
  const { facts, otherActions } = readRelease(
    'اقترح المجلس توزيع كوبون بواقع 2 جنيه للسهم والاكتتاب في زيادة رأس مال شركة اللوتس إلى 90 مليون جنيه',
  );
  expect([facts.perShare, otherActions]).toEqual([2, undefined]);
});

test("a translation that omits the other company's name does not give its action to the issuer", () => {
  const { topic } = readFiling({
    ar: ['بيان من X', 'وافق المجلس على زيادة رأس مال شركة اللوتس إلى 90 مليون جنيه'],
    en: ['Release from X', 'The board approved the capital increase to EGP 90 million'],
  });
  expect(['company', 'routine']).toContain(topic);
});

test.each([
  ['وافق المجلس على عرض شركة الخليج للاستحواذ على حصة الشركة في شركة اللوتس البالغة 40%', 'stake_sale'],
  ["The board accepted an offer from Gulf Fund to acquire the company's 30% stake in Lotus", 'stake_sale'],
  ['The company received an offer to acquire its entire 25% stake in Lotus', 'stake_sale'],
  ['ورد عرض للاستحواذ على 70% من شركة اللوتس وهي كل الأسهم المملوكة للشركة في شركة اللوتس', 'stake_sale'],
  ['وافق المجلس على الاستحواذ على حصة شركة الخليج في شركة اللوتس البالغة 40%', 'acquisition'],
  [
    'Gulf Fund, which owns 35% of the company, submitted a mandatory tender offer at EGP 22 per share',
    'tender_offer',
  ],
])('"%s" has the action %s', (body, action) => {
  expect(readRelease(body).facts.action).toBe(action);
});

test.each([
  ['Gull Holding for Investments up to 90% of the shares', { en: 'Gull Holding for Investments' }],
  ['the offering company', undefined],
  ['a number of companies and funds', undefined],
  ['Gull Holding for buying shares', undefined],
])('the bidder of an offer "submitted by %s" is a name or nothing', (words, expectedBidder) => {
  expect(readRelease(`FRA approved the tender offer submitted by ${words}`).facts.bidder).toEqual(
    expectedBidder,
  );
});
