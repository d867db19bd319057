import { runEventTransaction } from '@egx/server/events/write-lock';
import { refreshEvents } from '@egx/server/pipeline/pipeline';
import { mergeEvents, moveItem } from '@egx/server/pipeline/regroup';
import { describe, expect, it } from 'vitest';
import { setUpJoiningHarness } from './harness';
import { createArticle, createFiling } from './records';

const harness = setUpJoiningHarness();

const filing = createFiling(0, 'Board proposes cash dividend 0.75 EGP');
const article = createArticle(1, 'لوتسيا للزجاج تقترح توزيع كوبون نقدي 75 قرشًا للسهم');
const results = createArticle(2, 'أرباح لوتسيا للزجاج ترتفع إلى 226 مليون جنيه');

function applyEdit(edit) {
  const { db, runtime } = harness.server;
  return runEventTransaction(db, async (transaction) =>
    refreshEvents(transaction, runtime, await edit(transaction)),
  );
}

async function mergeRecords(survivorRecord, mergedRecord) {
  const [survivor, merged] = await Promise.all([survivorRecord, mergedRecord].map(harness.getItem));
  await applyEdit((transaction) => mergeEvents(transaction, survivor.eventId, merged.eventId));
  return { survivorId: survivor.eventId, mergedId: merged.eventId };
}

async function moveRecord(record, targetId) {
  const { id } = await harness.getItem(record);
  await applyEdit((transaction) => moveItem(transaction, id, targetId, harness.server.runtime.now()));
}

describe('mergeEvents', () => {
  it('leads the merged event to the survivor', async () => {
    await harness.ingestInOrder([filing, results]);
    const { survivorId, mergedId } = await mergeRecords(filing, results);
    expect(await harness.getEventById(mergedId)).toMatchObject({ id: survivorId, sourceCount: 2 });
  });

  it('rejects a merge into an event that was itself merged', async () => {
    await harness.ingestInOrder([filing, results]);
    const { survivorId, mergedId } = await mergeRecords(filing, results);
    await expect(applyEdit((transaction) => mergeEvents(transaction, mergedId, survivorId))).rejects.toThrow(
      'not merged',
    );
  });

  it('rejects a merge of an event into itself', async () => {
    await harness.ingestInOrder([filing]);
    await expect(mergeRecords(filing, filing)).rejects.toThrow('distinct events');
  });

  it('carries a denial over to the survivor', async () => {
    const survivor = createArticle(0, 'Lotusia Glass opens a furnace in Sokhna');
    const report = createArticle(0, 'لوتسيا للزجاج تتفاوض للاستحواذ على «رمال سيناء»');
    const denial = createArticle(5, 'لوتسيا للزجاج تنفي الاستحواذ على «رمال سيناء»');
    await harness.ingestInOrder([survivor, report, denial]);
    await mergeRecords(survivor, report);
    expect((await harness.getEvent(survivor)).standing).toBe('denied');
  });
});

describe('moveItem', () => {
  it('moves the translations of the item too', async () => {
    const translation = { ...filing, title: 'مجلس الإدارة يقترح توزيع كوبون نقدي 0.75 جنيه للسهم' };
    await harness.ingestInOrder([filing, translation, article]);
    await moveRecord(filing, null);
    expect(await harness.getGrouping([filing, translation, article])).toEqual([0, 0, 1]);
  });

  it('keeps a split when a later item matches both events', async () => {
    await harness.ingestInOrder([filing, article]);
    await moveRecord(article, null);
    await harness.ingestInOrder([createArticle(3, article.title)]);
    expect(await harness.getGrouping([filing, article])).toEqual([0, 1]);
  });

  it('keeps the item in place when an edit contradicts its event', async () => {
    const story = createArticle(0, 'لوتسيا للزجاج تفتتح مصنعًا');
    await harness.ingestInOrder([filing, story]);
    await moveRecord(story, (await harness.getItem(filing)).eventId);
    const edited = { ...story, title: results.title };
    await harness.ingestInOrder([edited]);
    expect(await harness.getGrouping([filing, edited])).toEqual([0, 0]);
  });

  it('leads an event that lost its last item to the target', async () => {
    await harness.ingestInOrder([filing, results]);
    const [target, source] = await Promise.all([filing, results].map(harness.getEvent));
    await moveRecord(results, target.id);
    expect((await harness.getEventById(source.id)).id).toBe(target.id);
  });
});

describe('a hidden press event', () => {
  async function ingestAfterHiddenArticle(record) {
    await harness.ingestInOrder([article]);
    await harness.server.db.updateTable('events').set({ status: 'hidden' }).execute();
    await harness.ingestInOrder([record]);
    return harness.getEvent(record);
  }

  it('hides its later repeats', async () => {
    expect(await ingestAfterHiddenArticle(createArticle(3, article.title))).toBeNull();
  });

  it('does not hide the filing that confirms it', async () => {
    expect(await ingestAfterHiddenArticle(filing)).toMatchObject({ standing: 'official' });
  });
});
