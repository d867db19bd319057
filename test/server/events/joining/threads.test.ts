import { describe, expect, it } from 'vitest';
import { setUpJoiningHarness } from './harness';
import { createArticle, createFiling } from './records';

const harness = setUpJoiningHarness();

const SUSPENSION_TITLE = 'Suspension of Trading on Lotusia Glass (LOTS.CA)';
const RESUMPTION_TITLE = 'Resume of Trading on Lotusia Glass (LOTS.CA)';
const assemblyCall = createFiling(0, 'لوتسيا للزجاج (LOTS.CA) - الدعوة للجمعية العامة العادية');
const talksReport = createArticle(0, 'مصادر: لوتسيا للزجاج تتفاوض للاستحواذ على «رمال سيناء»');
const talksDenial = createArticle(24, 'لوتسيا للزجاج تنفي التفاوض للاستحواذ على «رمال سيناء»');

const THREADS = {
  'a suspension and its resumption': [createFiling(0, SUSPENSION_TITLE), createFiling(1, RESUMPTION_TITLE)],
  'an assembly call and its correction': [
    assemblyCall,
    createFiling(2, 'استدراك من لوتسيا للزجاج (LOTS.CA) بشأن الدعوة للجمعية العامة العادية'),
  ],
  'an assembly call and its repeat under a correction prefix': [
    assemblyCall,
    createFiling(2, `استدراك: ${assemblyCall.title}`),
  ],
  'a routine filing and its correction': [
    createFiling(0, 'Release from Lotusia Glass (LOTS.CA) Regarding a Disclosure Form'),
    createFiling(26, 'Correction from Lotusia Glass (LOTS.CA) Regarding a Disclosure Form'),
  ],
  'an assembly call and its postponement': [
    assemblyCall,
    createFiling(240, 'لوتسيا للزجاج (LOTS.CA) - تأجيل انعقاد الجمعية العامة العادية'),
  ],
  'the stages of a dividend over two months': [
    createFiling(0, 'Board proposes cash dividend 0.50 EGP'),
    createFiling(30, 'General assembly approves cash dividend 0.50 EGP'),
    createFiling(1400, 'Lotusia Glass (LOTS.CA) Declares Cash Dividends', {
      body: 'Dividend per Share : EGP 0.500\nDividend Date : 19/10/2026\nPayment Date : 22/10/2026',
    }),
  ],
  'talks and the completed deal': [
    talksReport,
    createArticle(900, 'لوتسيا للزجاج تتم الاستحواذ على «رمال سيناء»'),
  ],
  'a report of talks and its denial': [talksReport, talksDenial],
};

const REPLY_TITLE = 'بيان من لوتسيا للزجاج (LOTS.CA) ردًا على استفسارات البورصة';

const DENIALS = {
  'a filed denial with further assurances': createFiling(24, REPLY_TITLE, {
    body: 'تؤكد الشركة عدم وجود مفاوضات استحواذ، وأنه لا توجد أحداث جوهرية غير معلنة.',
  }),
  'a filed denial that cites an outlet': createFiling(24, REPLY_TITLE, {
    body: 'بالإشارة إلى الخبر المنشور بجريدة الصباح تحت عنوان «لوتسيا تدرس صفقة استحواذ»، تنفي الشركة صحته.',
  }),
  'a denial in the press': talksDenial,
  'a denial that names no counterparty': createArticle(24, 'لوتسيا للزجاج تنفي وجود أي مفاوضات للاستحواذ'),
  'a denial that names no subject': createArticle(24, 'لوتسيا للزجاج تنفي'),
  'a denial in the body of a filing': createFiling(24, 'بيان من لوتسيا للزجاج (LOTS.CA) بشأن خبر منشور', {
    body: 'اسم الشركة : لوتسيا للزجاج\nمضمون الإعلان : تنفي الشركة ما نشر عن تفاوضها لشراء شركة رمال سيناء.',
  }),
};

const UNRELATED_DENIALS = {
  'a filed denial of another deal': createFiling(24, REPLY_TITLE, {
    body: 'تنفي الشركة أي اتفاق مع مرايا الشرق بشأن الاستحواذ.',
  }),
  'a denial of another matter': createArticle(24, 'لوتسيا للزجاج تنفي توقف الإنتاج في مصنعها'),
  'a denial of another deal': createArticle(24, 'لوتسيا للزجاج تنفي التفاوض للاستحواذ على «مرايا الشرق»'),
  'a denial of another kind of plan': createArticle(24, 'لوتسيا للزجاج تنفي دراسة زيادة رأس المال'),
  'a denial whose lead recalls the report': createArticle(24, 'لوتسيا للزجاج تنفي تسريح عمال', {
    body: 'وكانت الشركة تتفاوض للاستحواذ على «رمال سيناء».',
  }),
  "another company's denial": createArticle(24, 'سندالة للتغليف تنفي وجود أي مفاوضات للاستحواذ'),
  'a denial that predates the report': createArticle(-240, talksDenial.title),
};

async function listThreadIds(record) {
  return (await harness.getEvent(record)).thread.map(({ id }) => id);
}

async function listEventIds(records) {
  return (await Promise.all(records.map(harness.getItem))).map(({ eventId }) => eventId);
}

describe.each([
  ['in order', (records) => records],
  ['in reverse', (records) => records.toReversed()],
])('when items arrive %s', (_order, orderArrivals) => {
  it.each(Object.entries(THREADS))(
    '%s are separate events of one thread, oldest first',
    async (_name, records) => {
      await harness.ingestInOrder(orderArrivals(records));
      expect(await listThreadIds(records[0])).toEqual(await listEventIds(records));
    },
  );

  it.each(Object.entries(DENIALS))('%s marks the report as denied', async (_name, denial) => {
    await harness.ingestInOrder(orderArrivals([talksReport, denial]));
    expect((await harness.getEvent(talksReport)).standing).toBe('denied');
  });

  it.each(Object.entries(UNRELATED_DENIALS))('%s leaves the report standing', async (_name, denial) => {
    await harness.ingestInOrder(orderArrivals([talksReport, denial]));
    expect(await harness.getEvent(talksReport)).toMatchObject({ standing: 'reported', thread: [] });
  });
});

it('marks a report as denied when its denial arrives in the same poll', async () => {
  await harness.server.ingestRecords({ items: [talksReport, talksDenial] });
  expect((await harness.getEvent(talksReport)).standing).toBe('denied');
});

it('denies an English report of a tender offer with an Arabic filing', async () => {
  const report = createArticle(0, 'Gulf fund mulls tender offer for Lotusia Glass');
  await harness.ingestInOrder([
    report,
    createFiling(24, REPLY_TITLE, { body: 'لم تتلق الشركة أي عروض شراء.' }),
  ]);
  expect((await harness.getEvent(report)).standing).toBe('denied');
});

it('does not deny reported results with a denial that names no subject', async () => {
  const results = createArticle(0, 'أرباح لوتسيا للزجاج تقفز إلى 226 مليون جنيه');
  await harness.ingestInOrder([results, DENIALS['a denial that names no subject']]);
  expect((await harness.getEvent(results)).standing).toBe('reported');
});

it('gives each suspension a thread with its own resumption', async () => {
  const secondHalt = [createFiling(240, SUSPENSION_TITLE), createFiling(241, RESUMPTION_TITLE)];
  await harness.ingestInOrder([...THREADS['a suspension and its resumption'], ...secondHalt]);
  expect(await listThreadIds(secondHalt[0])).toEqual(await listEventIds(secondHalt));
});

it('does not link a resumption to a suspension that had already ended', async () => {
  const resumption = createFiling(240, RESUMPTION_TITLE);
  await harness.ingestInOrder([...THREADS['a suspension and its resumption'], resumption]);
  expect(await listThreadIds(resumption)).toEqual([]);
});

it.each(['pending', 'hidden'])('leaves a %s event out of the thread', async (status) => {
  const stages = THREADS['the stages of a dividend over two months'];
  await harness.ingestInOrder(stages);
  const [proposedId, approvedId, declaredId] = await listEventIds(stages);
  await harness.server.db.updateTable('events').set({ status }).where('id', '=', approvedId).execute();
  expect(await listThreadIds(stages[0])).toEqual([proposedId, declaredId]);
});

it('restores a report when its denial is edited into other news', async () => {
  await harness.ingestInOrder([
    talksReport,
    talksDenial,
    { ...talksDenial, title: 'لوتسيا للزجاج تفتتح مصنعًا' },
  ]);
  expect(await harness.getEvent(talksReport)).toMatchObject({ standing: 'reported', thread: [] });
});

it("links a refusal to its offer when a later notice is outside the offer's thread", async () => {
  const records = [
    createFiling(0, 'Lotusia Glass (LOTS.CA) - Mandatory Tender Offer'),
    createFiling(240, 'Lotusia Glass (LOTS.CA) - Financial Advisor on the «Nordica» Acquisition'),
    createFiling(480, 'Lotusia Glass (LOTS.CA) - FRA Refused the «Nordica» Tender Offer'),
  ];
  await harness.ingestInOrder(records);
  expect(await listThreadIds(records[2])).toEqual(await listEventIds(records));
});
