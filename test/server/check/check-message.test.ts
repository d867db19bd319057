import { checkMessage } from '@egx/server/check/check-message';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';
import { findTablesContaining } from '../../support/table-scan';

const CHECK_QUERY = `query ($text: String!) {
  checkMessage(text: $text) {
    verdict checkedAt companies { symbol } highlights { start end }
    differences { claimedEn publishedEn } event { titleEn } thread { titleEn }
  }
}`;
const CHECK_TIME = '2026-06-18T12:00:00+03:00';

function formatDividend(perShare, cutOffDate, paymentDate) {
  return `Coupon No. : 12\nDividend per Share : EGP ${perShare}\nDividend Date : ${cutOffDate}\nPayment Date : ${paymentDate}`;
}

const RESULTS_FORM = `Currency : EGP
F/S Consolidated Period : From 01/01/2026 To 31/03/2026
Net Profit : 1,240,000,000
F/S Consolidated Period : From 01/01/2025 To 31/03/2025
Net Comparative Profit : 1,000,000,000`;
const OFFER_TEXT = 'FRA approved the mandatory tender offer for up to 90% of the shares at EGP 48 per share.';

/** The day, the symbol, the title and the body. */
const FILINGS = [
  ['03-01', 'EAST', 'Declares Cash Dividends', formatDividend('3.00', '10/03/2026', '15/03/2026')],
  ['04-20', 'ETEL', 'Declares Cash Dividends', formatDividend('1.50', '22/06/2026', '25/06/2026')],
  ['06-01', 'JUFO', 'Declares Cash Dividends', formatDividend('0.75', '08/06/2026', '11/06/2026')],
  ['06-02', 'SCEM', '- Mandatory Tender Offer', OFFER_TEXT],
  ['06-02', 'DOMT', '- Mandatory Tender Offer', OFFER_TEXT],
  [
    '06-03',
    'RMDA',
    '- Resume of Trading',
    'EGX decided to resume trading on the company effective 03/06/2026.',
  ],
  ['06-09', 'DOMT', '- Cancellation of the Tender Offer'],
  ['06-10', 'EFID', 'Reports 3 Months Consolidated Results', RESULTS_FORM],
  ['06-14', 'ABUK', 'Declares Cash Dividends', formatDividend('35.00', '22/06/2026', '20/07/2026')],
  [
    '06-15',
    'ABUK',
    '- Correction of the Cash Dividends Announcement',
    formatDividend('3.50', '22/06/2026', '20/07/2026'),
  ],
  [
    '06-15',
    'COMI',
    '- Release Concerning a Circulated News',
    'The bank denies the acquisition of 30% of Fanar Finance.',
  ],
  ['06-16', 'ORWE', '- Release Concerning the Cash Dividends'],
  [
    '06-16',
    'MFPC',
    '- Release Concerning a Circulated News',
    'Referring to the news published under the title "Mopco builds an ammonia terminal", a release was sent from the company.',
  ],
  [
    '06-17',
    'RMDA',
    '- Suspension of Trading',
    'EGX decided to suspend trading on the company effective 17/06/2026.',
  ],
];

const logLines = [];
let server;

beforeAll(async () => {
  server = await startTestServer({
    time: CHECK_TIME,
    settings: { LOG_LEVEL: 'debug' },
    services: { logDestination: { write: (line) => logLines.push(line) } },
  });
  const filings = FILINGS.map(([day, ticker, title, body = ''], index) => ({
    kind: 'disclosure',
    sourceId: `filing-${index}`,
    symbol: `${ticker}.CA`,
    title: `(${ticker}.CA) ${title}`,
    body,
    publishedAt: `2026-${day}T10:00:00+03:00`,
  }));
  const article = {
    kind: 'news',
    sourceName: 'paper.example',
    title: 'شركة «فوري» تستحوذ على «السنابل للتمويل»',
    publishedAt: '2026-06-17T10:00:00+03:00',
  };
  await server.ingestRecords({ items: [...filings, article] });
});
afterAll(() => server.stop());

async function requestCheck(text) {
  const { data, errors } = await server.executeQuery(CHECK_QUERY, { text });
  expect(errors).toBeUndefined();
  return data.checkMessage;
}

describe.each(
  Object.entries({
    official: [
      ['a question in dialect', 'أبو قير هتوزع كام'],
      ['a message without a verb', 'عاجل: عرض شراء على أسمنت سيناء 🔥'],
      ['Arabic-Indic digits and a short date', 'كوبون ابوقير ٣٫٥ ج والصرف ٢٠/٧'],
      ['piastres', 'جهينه وزعت 75 قرش'],
      ['Franco-Arabic', 'abu 2ir hatwaza3 3.5 gneh'],
      ['a rounded figure and its direction', 'Edita Q1 profit up 24% to 1.2bn'],
      ['a misspelled name', 'جوهينه وزعت كوبون'],
      ["a copied message's header", '[17/06, 9:41 pm] Samir: اديتا كسبت مليار و240 مليون'],
      ['an older matter that is still open', 'المصرية للاتصالات هتوزع جنيه ونص'],
      ['a cancellation that was filed', 'عرض الشراء على دومتي اتلغى'],
      ['a suspension in force', 'راميدا موقوفة'],
    ],
    differs: [
      ['another price', 'أسمنت سيناء جايلها عرض شراء ب 60 جنيه'],
      ['the figure before a correction', 'أبو قير هتوزع 35 جنيه'],
      ['another currency', 'أبو قير هتوزع 3.5 دولار'],
      ['another scale', 'ايديتا كسبت 1.24 مليون'],
      ['another date', 'صرف كوبون أبو قير بكره'],
      ['another period', 'ارباح ايديتا 1.24 مليار في 9 شهور'],
      ['another measure', 'ايرادات ايديتا 1.24 مليار'],
      ["the prior year's profit", 'ارباح ايديتا مليار جنيه'],
      ['the opposite direction', 'ارباح ايديتا وقعت'],
      ['a loss instead of a profit', 'ايديتا خسرت 1.24 مليار'],
      ['a negation', 'أبو قير مش هتوزع'],
      ['a negated verb', 'جهينة موزعتش'],
      ['a stage that was not reached', 'عرض الشراء على أسمنت سيناء اتنفذ'],
      ['a cancelled matter', 'عرض شراء على دومتي ب 48 جنيه'],
      ['a paid dividend told as coming', 'جهينة هتوزع 75 قرش'],
      ['the target told as the buyer', 'أسمنت سيناء هتستحوذ على شركة'],
      ['a bidder that the filing lacks', 'عرض شراء صيني على أسمنت سيناء'],
      ['an unknown word about the subject', 'ارباح ايديتا اتبخرت'],
      ['a resumption before the present suspension', 'راميدا رجعت للتداول'],
      ['a notice without terms', 'النساجون هتوزع'],
      ['a headline that a filing only quotes', 'Mopco builds an ammonia terminal'],
    ],
    reported: [['a deal in the press', 'فوري استحوذت على السنابل']],
    denied: [['a deal that the company denied', 'سمعت ان CIB هيستحوذ على الفنار']],
    nothing_found: [
      ['a subject without news', 'سهم فوري هيتجزأ'],
      ['bonus shares beside a cash dividend', 'أبو قير هتوزع أسهم مجانية'],
      ['an untrue claim after a true one', 'ايديتا كسبت 1.24 مليار وهتوزع 2 جنيه'],
      ['a second company without the same news', 'أبو قير وايديتا هيوزعوا'],
      ['a tip', 'ايديتا رايحة 50 جنيه'],
    ],
    unclear: [
      ['no company', 'السوق هيعمل ايه بكره'],
      ['a name used as an ordinary word', 'عايز تحويل فوري'],
      ['a name that several companies share', 'اوراسكوم هتوزع'],
      ['an empty text', ''],
    ],
  }),
)('%s', (verdict, cases) => {
  test.each(cases)('is the verdict for %s', async (_description, text) => {
    expect(await checkMessage(server.runtime, text)).toMatchObject({ verdict });
  });
});

test('a different figure is shown beside the filed one', async () => {
  const { differences } = await requestCheck('عرض شراء على أسمنت سيناء ب 60 جنيه');
  expect(differences).toEqual([{ claimedEn: 'EGP 60', publishedEn: 'EGP 48' }]);
});

test('the highlights are the company, the subject and the figure', async () => {
  const text = '🔥 يا جماعة أسمنت سيناء جايلها عرض شراء بسعر 60 جنيه';
  const { highlights } = await requestCheck(text);
  expect(highlights.map(({ start, end }) => text.slice(start, end))).toEqual([
    'أسمنت سيناء',
    'عرض شراء',
    '60 جنيه',
  ]);
});

test('the thread starts with the latest filing', async () => {
  const { event, thread } = await requestCheck('عرض شراء على دومتي');
  expect(thread).toEqual([event, expect.anything()]);
});

test('a closed matter older than 30 days is shown, but confirms nothing', async () => {
  expect(await requestCheck('الشرقية للدخان هتوزع 3 جنيه')).toMatchObject({
    verdict: 'nothing_found',
    companies: [{ symbol: 'EAST.CA' }],
    checkedAt: new Date(CHECK_TIME).toISOString(),
    event: { titleEn: expect.stringContaining('EGP 3') },
  });
});

test('no other dividend than the filed one is official', async () => {
  const otherPiastres = fc.integer({ min: 1, max: 5000 }).filter((piastres) => piastres !== 350);
  await fc.assert(
    fc.asyncProperty(otherPiastres, async (piastres) => {
      const { verdict } = await checkMessage(server.runtime, `أبو قير هتوزع ${piastres / 100} جنيه`);
      expect(verdict).toBe('differs');
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('the highlights of any text are ordered and inside it', async () => {
  const part = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.constantFrom('جهينة', 'هتوزع', '3/4', 'ربح', '%', 'مش'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(part), async (parts) => {
      const text = parts.join(' ');
      const offsets = [0, ...(await checkMessage(server.runtime, text)).highlights.flat(), text.length];
      expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a message is neither stored nor logged', async () => {
  await requestCheck('أبو قير هتوزع privateword');
  await server.executeQuery(CHECK_QUERY, { text: 'privateword '.repeat(100) });
  expect(await findTablesContaining(server.db, 'privateword')).toEqual([]);
  expect(logLines.join('')).not.toContain('privateword');
});

test('a message above the length limit is rejected', async () => {
  const { errors } = await server.executeQuery(CHECK_QUERY, { text: 'a'.repeat(1001) });
  expect(errors[0].extensions.code).toBe('INVALID_INPUT');
});
