import { storeBatch } from '@egx/server/pipeline/intake';
import { startServer } from '@egx/server/server';
import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { waitForPipeline } from '../../../../dev/tooling/pipeline';
import { setUpJoiningHarness } from './harness';
import { createArticle, createFiling, createResultsFiling } from './records';

const harness = setUpJoiningHarness();

describe('a late item that matches two events', () => {
  const reports = [
    createArticle(0, 'لوتسيا للزجاج تنشئ مصنعًا للألواح الشمسية في السخنة'),
    createArticle(1, 'Lotusia Glass invests USD 143 mn in new capacity'),
  ];
  const lateReport = createArticle(2, 'لوتسيا للزجاج تنشئ مصنع ألواح شمسية بالسخنة بتكلفة 143 مليون دولار');

  it('merges them', async () => {
    await harness.ingestInOrder([...reports, lateReport]);
    const { data } = await harness.server.executeQuery(
      '{ feed(minImportance: 1) { events { sourceCount } } }',
    );
    expect(data.feed.events).toEqual([{ sourceCount: 3 }]);
  });

  it('merges them when all three arrive in one poll', async () => {
    const records = [...reports, lateReport];
    await harness.server.ingestRecords({ items: records });
    expect(await harness.getGrouping(records)).toEqual([0, 0, 0]);
  });

  it('leads the links of both to the survivor', async () => {
    await harness.ingestInOrder(reports);
    const [first, second] = await Promise.all(reports.map(harness.getEvent));
    expect(first.id).not.toBe(second.id);

    await harness.ingestInOrder([lateReport]);
    const survivor = await harness.getEvent(lateReport);
    expect(await Promise.all([first.id, second.id].map(harness.getEventById))).toEqual([survivor, survivor]);
  });
});

describe('an edited item', () => {
  const filing = createFiling(0, 'Board proposes cash dividend 0.75 EGP');
  const article = createArticle(1, 'لوتسيا للزجاج تقترح توزيع كوبون نقدي 75 قرشًا للسهم');
  const tip = { ...article, title: 'توصية بشراء سهم لوتسيا للزجاج والسعر المستهدف 40 جنيهًا' };

  it('keeps its event when it is the only item, whatever it now says', async () => {
    await harness.ingestInOrder([filing]);
    const { id } = await harness.getEvent(filing);
    const edited = { ...filing, title: 'Board proposes cash dividend 0.90 EGP' };
    await harness.ingestInOrder([edited]);
    expect(await harness.getEvent(edited)).toMatchObject({ id, sourceCount: 1 });
  });

  it('keeps its event when it no longer resembles the other items', async () => {
    const edited = { ...article, title: 'أخبار سارة لمساهمي لوتسيا للزجاج' };
    await harness.ingestInOrder([filing, article, edited]);
    expect(await harness.getGrouping([filing, edited])).toEqual([0, 0]);
  });

  it('leaves an event that it now contradicts', async () => {
    const edited = { ...article, title: 'لوتسيا للزجاج تنفي توزيع كوبون نقدي' };
    await harness.ingestInOrder([filing, article, edited]);
    expect(await harness.getGrouping([filing, edited])).toEqual([0, 1]);
  });

  it('stops counting as a source when it becomes a tip', async () => {
    await harness.ingestInOrder([filing, article, tip]);
    expect((await harness.getEvent(filing)).sourceCount).toBe(1);
  });

  it('unpublishes its event when it was the only item and becomes a tip', async () => {
    await harness.ingestInOrder([article]);
    const { id } = await harness.getEvent(article);
    await harness.ingestInOrder([tip]);
    expect(await harness.getEventById(id)).toBeNull();
  });
});

it('makes one event when two servers receive one story at once', async () => {
  const { runtime } = harness.server;
  const secondServer = await startServer(runtime.config, runtime);
  onTestFinished(() => secondServer.stop());
  const runtimes = [runtime, secondServer.runtime];
  const records = Array.from({ length: 12 }, () => createArticle(0, 'Lotusia Glass net profit EGP 226 mn'));

  await Promise.all(
    records.map((record, index) => storeBatch(runtimes[index % 2], 'EGX', { items: [record], quotes: [] })),
  );
  await waitForPipeline(runtime);
  expect(await runtime.db.selectFrom('events').select('sourceCount').execute()).toEqual([
    { sourceCount: 12 },
  ]);
});

it('groups clear cases the same in any arrival order and batch size', async () => {
  const events = [
    [
      createResultsFiling(30, { basis: 'Consolidated' }),
      createResultsFiling(5, { basis: 'Standalone', netProfit: -4_100_000 }),
      createArticle(0, 'أرباح لوتسيا للزجاج ترتفع إلى 225.8 مليون جنيه في النصف الأول من 2026'),
    ],
    [createResultsFiling(5, { monthCount: 3, netProfit: 96_300_000 })],
    [
      createFiling(6, 'Board proposes cash dividend 0.75 EGP'),
      createArticle(8, 'لوتسيا للزجاج تقترح توزيع كوبون نقدي 75 قرشًا للسهم'),
    ],
    [
      createFiling(1, 'Suspension of Trading on Lotusia Glass (LOTS.CA)', { sourceId: 'suspension' }),
      createFiling(1, 'إيقاف التعامل على أسهم لوتسيا للزجاج (LOTS.CA)', { sourceId: 'suspension' }),
    ],
    [createFiling(2, 'Resume of Trading on Lotusia Glass (LOTS.CA)')],
  ];
  const records = events.flat();
  const expectedGrouping = events.flatMap((eventRecords, index) => eventRecords.map(() => index));

  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(records, { minLength: records.length }),
      fc.integer({ min: 1, max: records.length }),
      async (arrivals, batchSize) => {
        await harness.clearEvents();
        for (const items of chunk(arrivals, batchSize)) await harness.server.ingestRecords({ items });
        expect(await harness.getGrouping(records)).toEqual(expectedGrouping);
      },
    ),
    { seed: 3, numRuns: 12 },
  );
});
