import { expect, test } from 'vitest';
import { readRelease } from '../../../support/reading';
import { deriveFromFiling } from '../../../support/reports';

const SHARE_COUNTS = 'عدد الأسهم قبل الاكتتاب : 4,000,000 سهم\nعدد الأسهم بعد الاكتتاب : 6,000,000 سهم';

function readDividendForm(lines) {
  return readRelease(`Type of Dividend : Cash\nDividend per Share : EGP 0.60\n${lines}`).facts;
}

test.each([
  ['Net Profit : –45,300', -45_300],
  ['Net Profit : 45,300 (Loss)', -45_300],
  ['صافي الربح : 45,300 خسارة', -45_300],
  ['Net Profit : (EGP 45,300)', -45_300],
  ['Net Profit : (EGP) 45,300', 45_300],
  ['Net Profit : 45,300 -', undefined],
  ['Net Profit :- 45,300', undefined],
  ['Net Profit : 45,300\nAll figures in thousands', 45_300_000],
])('reads the results line %j as %s', (line, netProfit) => {
  const reading = readRelease(`Currency : EGP\nF/S Period : From 01/01/2026 To 30/09/2026\n${line}`);
  expect([reading.topic, reading.facts.netProfit]).toEqual(['results', netProfit]);
});

test('keeps a cut-off that the payment date confirms against a mistyped ex-date', () => {
  const facts = readDividendForm(
    'Payment Date : 18/02/2027\nDividend Date : 15/02/2027\nEx-Dividend Date : 16/01/2027',
  );
  expect([facts.cutOffDate, facts.exDate]).toEqual(['2027-02-15', undefined]);
});

test.each([
  'Shareholders as of 25/01/2027 are entitled to it',
  'The right to the distribution passes to the buyer of the share until the end of the session on 25/01/2027',
])('reads the cut-off of "%s"', (line) => {
  expect(readDividendForm(line).cutOffDate).toBe('2027-01-25');
});

test('the day on which shareholders are paid is no cut-off', () => {
  const facts = readDividendForm('Payable to shareholders on 28/01/2027');
  expect([facts.cutOffDate, facts.paymentDate]).toEqual([undefined, '2027-01-28']);
});

test('does not divide two equal instalments among three payment dates', () => {
  const facts = readDividendForm(
    'Payable to individuals on 28/01/2027\nOthers get two equal instalments\nPayable on 25/02/2027\nPayable on 25/03/2027',
  );
  expect([facts.perShare, facts.instalments]).toEqual([0.6, undefined]);
});

test('does not deduct "premium fees" from a subscription price', () => {
  const price = 'Subscription Price : EGP 7 (par value EGP 2 + premium fees EGP 5)';
  expect(readRelease(`${price}\n${SHARE_COUNTS}`).facts.pricePerShare).toBe(7);
});

test('words the form of a second round as one, with no ratio', () => {
  const body = `سعر الاكتتاب : 3 جنيهات\n${SHARE_COUNTS}\nعدد الأسهم المتبقية : 90,000 سهم`;
  const { reading, text } = deriveFromFiling({ ar: ['بيان من X', body] });
  expect([text.title.en, reading.facts.shareRatio]).toEqual([
    'Oasis Glass announces second round of rights issue at EGP 3 a share',
    undefined,
  ]);
});
