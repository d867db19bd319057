import { expect, test } from 'vitest';
import { readTypedPage } from '../../support/document-pages';

const CONTRACT = 'The company signed a contract worth EGP 90 million to supply a port with cranes.';

async function listQuotes(texts) {
  return (await readTypedPage(texts)).passages.map(({ text }) => text);
}

test('skips the greeting, the attendance and the reference to an earlier letter', async () => {
  const quotes = await listQuotes([
    'Dear Sirs of the Disclosure Department of the Egyptian Exchange,',
    'With reference to our letter of last week on the tender of the port.',
    'The meeting was attended by all the members of the appointed committee.',
    CONTRACT,
  ]);
  expect(quotes).toEqual([CONTRACT]);
});

test('starts a passage after its opening formula', async () => {
  expect(
    await listQuotes(['نحيط سيادتكم علمًا بأن الشركة قررت إيقاف الإنتاج في مصنع الغزل لمدة شهر.']),
  ).toEqual(['الشركة قررت إيقاف الإنتاج في مصنع الغزل لمدة شهر.']);
});

test('quotes no advice', async () => {
  expect(
    await listQuotes(['We recommend buying the share, with a target price of EGP 9 after the dividend.']),
  ).toEqual([]);
});

test('finds no news in the approval of statements', async () => {
  const { findings } = await readTypedPage(['The board approved the financial statements of the period.']);
  expect(findings.hasNews).toBe(false);
});

test.each([
  ['a rule of the bylaws', 'يجوز للجمعية أن تقرر توزيع أرباح نقدية بواقع 5 جنيهات للسهم من الاحتياطي.'],
  ['an agenda', 'Agenda of the assembly', 'Approving a cash dividend of EGP 3 per share for the year.'],
  [
    'a budget',
    'اعتماد القوائم المالية عن 9 أشهر',
    'الموازنة التخطيطية',
    'صافي الربح عن العام يبلغ 300 مليون جنيه.',
  ],
  ["the staff's share", 'قرارات الجمعية', 'الموافقة على توزيع أرباح على العاملين بمبلغ 12 مليون جنيه.'],
  ['a distribution account', 'قرارات الجمعية', 'الموافقة على مشروع توزيع الأرباح عن السنة المالية.'],
  [
    'a year without a dividend',
    'The board decided not to distribute dividends and to carry forward the profits.',
  ],
  [
    "the company's history",
    `The company announces: ${CONTRACT}`,
    'It has paid dividends of EGP 2 per share in every year.',
  ],
  ["another company's profit", CONTRACT, 'The port recorded a net profit of EGP 150 million in 2025.'],
])('reads no action from %s', async (_description, ...texts) => {
  expect((await readTypedPage(texts)).findings.actions).toEqual([]);
});

test('reads no price from a range of prices', async () => {
  const { findings } = await readTypedPage([
    'The company announces a tender offer at a price in the range of EGP 5.10 to EGP 5.60 per share.',
  ]);
  expect(findings.actions[0].facts).not.toHaveProperty('pricePerShare');
});

test('reads a denial', async () => {
  const { findings } = await readTypedPage(['تنفي الشركة ما تردد عن وجود مفاوضات لبيع مصنعها في العاشر.']);
  expect(findings.actions).toMatchObject([{ topic: 'company', stage: 'denial' }]);
});

test('neither quotes nor keeps what follows the heading of a shareholder list', async () => {
  const { passages, text } = await readTypedPage([
    CONTRACT,
    'Names of the shareholders',
    'Mounira Abaza, who acquires the stake of her late husband in the company',
  ]);
  expect([text, ...passages.map((passage) => passage.text)]).toEqual([CONTRACT, CONTRACT]);
});

test('does not keep the names of a list that continues without its heading', async () => {
  expect((await readTypedPage(['منيرة علي عبد السلام محمود أباظة مصرية 15,000'])).text).toBe('');
});
