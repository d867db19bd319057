import { findSpelledAmounts } from '@egx/server/reading/documents/spelled-amounts';
import { compact, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readScannedPage, readTypedPage } from '../../support/document-pages';

const BOARD = { titles: ['قرارات مجلس الإدارة'] };
const ENGLISH_PROPOSAL = 'The board proposed a cash dividend of EGP 2.75 per share for the year.';

const createProposal = (terms) => `اقتراح توزيع أرباح نقدية على المساهمين بواقع ${terms} عن العام`;
const getFacts = ({ findings }) => findings.actions[0].facts;

test.each([
  ['(جنيه وتسعون قرشًا)', 1.9],
  ['(فقط خمسة وسبعون قرشاً لا غير)', 0.75],
  ['(جنيه واحد وخمسة عشر قرشا)', 1.15],
  ['فقط ثلاثة جنيهات ونصف لاغير', 3.5],
  ['(جنيهان)', 2],
  ['بواقع نصف جنيه للسهم', 0.5],
  ['(مليار ومائتان وواحد وأربعون مليون وخمسمائة ألف جنيه مصري)', 1_241_500_000],
])('reads the amount in words %s', (text, expectedValue) => {
  expect(findSpelledAmounts(text)).toMatchObject([{ value: expectedValue }]);
});

test('reads every sum of up to three pounds in words', () => {
  const units = ['', 'واحد', 'اثنان', 'ثلاثة', 'أربعة', 'خمسة', 'ستة', 'سبعة', 'ثمانية', 'تسعة'];
  const teens = ['عشرة', 'أحد عشر', 'اثنا عشر', ...units.slice(3).map((unit) => `${unit} عشر`)];
  const tens = ['', '', 'عشرون', 'ثلاثون', 'أربعون', 'خمسون', 'ستون', 'سبعون', 'ثمانون', 'تسعون'];
  const pounds = ['', 'جنيه واحد', 'جنيهان', 'ثلاثة جنيهات'];
  for (const piastres of range(400).filter((count) => count % 100 > 0)) {
    const [pound, ten, unit] = String(piastres).padStart(3, '0');
    const parts = [pounds[pound], ...(ten === '1' ? [teens[unit]] : [units[unit], tens[ten]])];
    expect(findSpelledAmounts(`(${compact(parts).join(' و')} قرشا)`)).toMatchObject([
      { value: piastres / 100 },
    ]);
  }
});

test.each([
  ['a misread first word', '(خسة وعشرون قرشا)'],
  ['a misread last word', '(جنيه وتسعون فرشا)'],
  ['a lost number', '(جنيه قرشا)'],
  ['no marked start', 'وعشرون قرشا)'],
  ['an impossible order', '(تسعون وعشرون قرشا)'],
])('reads no amount in words with %s', (_description, text) => {
  expect(findSpelledAmounts(text)).toEqual([]);
});

test('publishes a figure of a text layer', async () => {
  const { findings } = await readTypedPage([createProposal('٢٫٣٥ جنيه للسهم')], BOARD);
  expect(findings.actions).toEqual([
    { topic: 'dividend', stage: 'proposed', facts: { perShare: 2.35, currency: 'EGP' } },
  ]);
});

test('does not read an amount in words as instalments', async () => {
  const reading = await readTypedPage([createProposal('1.90 جنيه للسهم (جنيه وتسعون قرشًا)')], BOARD);
  expect(getFacts(reading)).toEqual({ perShare: 1.9, currency: 'EGP' });
});

test('withholds a figure whose words and digits differ', async () => {
  const reading = await readTypedPage([createProposal('1.70 جنيه للسهم (جنيه وتسعون قرشًا)')], BOARD);
  expect(getFacts(reading).perShare).toBeUndefined();
});

test('withholds a decimal number that is typed with the letter ر', async () => {
  expect(
    getFacts(await readTypedPage([createProposal('75 ر 2 جنيه للسهم')], BOARD)).perShare,
  ).toBeUndefined();
});

test('never publishes the digits of an Arabic scan alone', async () => {
  const digitsArbitrary = fc.stringMatching(/^[1-9١-٩][0-9٠-٩]{0,2}(?:[.,][0-9٠-٩]{1,3})?$/);
  await fc.assert(
    fc.asyncProperty(digitsArbitrary, async (digits) => {
      const { findings, passages, text } = await readScannedPage(
        [createProposal(`${digits} جنيه للسهم`)],
        BOARD,
      );
      expect(findings).toMatchObject({ actions: [{ topic: 'dividend' }], hasUnconfirmedFigure: true });
      expect(JSON.stringify([findings, passages[0].text, text])).not.toMatch(/\p{Nd}/u);
    }),
    { seed: 16, numRuns: 50 },
  );
});

test('does not read a number that OCR lost as one pound', async () => {
  expect(getFacts(await readScannedPage([createProposal('جنيه للسهم')], BOARD)).perShare).toBeUndefined();
});

test('does not read a number that OCR lost as one billion', async () => {
  const { findings } = await readScannedPage(['أظهرت قائمة الدخل عن التسعة أشهر صافي ربح قدره مليار جنيه']);
  expect(findings.actions).toEqual([]);
});

test('publishes the amount in words of a scan, whatever OCR made of the digits', async () => {
  const reading = await readScannedPage([createProposal('78,5 جنيه للسهم (جنيه وتسعون قرشًا)')], BOARD);
  expect(getFacts(reading)).toEqual({ perShare: 1.9, currency: 'EGP' });
});

test('withholds an amount in words that the second reading changes', async () => {
  const reread = (text) => text.replace('تسعون', 'سبعون');
  const reading = await readScannedPage([createProposal('78,5 جنيه للسهم (جنيه وتسعون قرشًا)')], {
    ...BOARD,
    reread,
  });
  expect(getFacts(reading).perShare).toBeUndefined();
});

test("publishes the digits of an Arabic scan that the filing's text has too", async () => {
  const reading = await readScannedPage([createProposal('2.35 جنيه للسهم')], {
    ...BOARD,
    filingText: 'EGP 2.35',
  });
  expect(getFacts(reading).perShare).toBe(2.35);
});

test('publishes an English figure that both readings have', async () => {
  expect(getFacts(await readScannedPage([ENGLISH_PROPOSAL])).perShare).toBe(2.75);
});

test('masks an English figure that the second reading changes', async () => {
  const reading = await readScannedPage([ENGLISH_PROPOSAL], {
    reread: (text) => text.replace('2.75', '275'),
  });
  expect(getFacts(reading).perShare).toBeUndefined();
  expect(reading.passages[0].text).toContain('EGP […] per share');
});

test('withholds a dividend of which another part is unconfirmed', async () => {
  const text =
    'The board proposed a cash dividend of EGP 1.00 per share and a special dividend of EGP 1.50 per share.';
  const reading = await readScannedPage([text], { reread: (line) => line.replace('1.50', '150') });
  expect(getFacts(reading).perShare).toBeUndefined();
});

test('withholds an English figure that OCR split in two', async () => {
  expect(
    getFacts(await readScannedPage([ENGLISH_PROPOSAL.replace('2.75', '2 .75')])).perShare,
  ).toBeUndefined();
});

test.each([
  ['Sunday, December 13" 2026', [{ facts: { date: '2026-12-13' } }]],
  ['Sunday, December 18" 2026', []],
])('checks a doubtful day against its weekday in %s', async (date, expectedActions) => {
  const text = `The board approved calling the Ordinary General Assembly to convene on ${date}.`;
  expect((await readScannedPage([text], { reread: () => 'noise' })).findings.actions).toMatchObject(
    expectedActions,
  );
});

test('takes the terms of an action from the recital before its date', async () => {
  const reading = await readTypedPage([
    'Further to the decision to distribute one bonus share for every five shares, we would like to announce that the bonus shares will be distributed on 3 December 2026.',
  ]);
  expect(getFacts(reading)).toMatchObject({ action: 'bonus', shareRatio: 0.2 });
});

test('publishes a scanned bonus ratio that is wholly in words', async () => {
  const reading = await readScannedPage(
    ['اقتراح توزيع أسهم مجانية بواقع سهم مجاني لكل أربعة أسهم أصلية'],
    BOARD,
  );
  expect(getFacts(reading)).toEqual({ action: 'bonus', shareRatio: 0.25 });
});

test('does not read a bonus ratio whose number OCR lost as one for one', async () => {
  const reading = await readScannedPage(['اقتراح توزيع أسهم مجانية بواقع سهم مجاني لكل سهم أصلي'], BOARD);
  expect(getFacts(reading)).toEqual({ action: 'bonus' });
});

test('leaves out a figure that the two languages state differently', async () => {
  const reading = await readTypedPage([ENGLISH_PROPOSAL, createProposal('2.25 جنيه للسهم')], BOARD);
  expect(getFacts(reading)).toEqual({ currency: 'EGP' });
});

test("leads with a release's cumulative profit and not its last quarter's", async () => {
  const reading = await readTypedPage([
    'Earnings release',
    'In Q3 2026 the net profit of the company rose to EGP 210 million.',
    'In 9M 2026 the net profit of the company rose to EGP 560 million.',
  ]);
  expect(getFacts(reading)).toMatchObject({ netProfit: 560e6, period: { end: '2026-09-30', monthCount: 9 } });
});

test('takes the prior profit and the revenue from the columns of the stated period', async () => {
  const reading = await readTypedPage([
    'Earnings release',
    'In 9M 2026 the net profit of the company came to EGP 560 million.',
    'EGP 000s\tQ3 2026\tQ3 2025\t9M 2025\t9M 2026',
    'Total revenue\t1,100,000\t900,000\t2,500,000\t3,200,000',
    'Net profit\t210,000\t150,000\t400,300\t560,200',
  ]);
  expect(getFacts(reading)).toMatchObject({
    netProfit: 560_200_000,
    priorNetProfit: 400_300_000,
    revenue: 3.2e9,
  });
});

test.each([
  ['Oasis Glass', ['dividend']],
  ['Nile Packaging', []],
])('reads the dividend of %s only if that is the issuer', async (name, expectedTopics) => {
  const { findings } = await readTypedPage(
    [`The general assembly of ${name} approved a cash dividend of EGP 2.75 per share for the year.`],
    { issuerNames: ['Oasis Glass'] },
  );
  expect(findings.actions.map(({ topic }) => topic)).toEqual(expectedTopics);
});
