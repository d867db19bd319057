import { HOUR_MS } from '@egx/rules/durations';
import { countUnreadAlerts, getInboxPage } from '@egx/server/alerts/inbox';
import { describe, expect, test } from 'vitest';
import { createRecordingSender, createWatcher, waitForAlerts } from '../../support/alerts';
import {
  correctFacts,
  editText,
  fetchReviewEvent,
  generateSymbol,
  getEventVersion,
  mutateEvent,
  SUSPENSION_TITLE,
} from '../../support/review';
import { NOW, startReviewServer } from './setup';

const EXPIRED_TIME = new Date(Date.parse(NOW) - 13 * HOUR_MS).toISOString();
const REWRITE = { whyEn: 'The share cannot be traded for now.' };

const pushSender = createRecordingSender();
const { server, editor, createEvent, createHeldEvent, addPressReport } = await startReviewServer({
  pushSender,
});

async function listPushKinds(user) {
  await waitForAlerts(server);
  return pushSender.listNotifications(user).map(({ data }) => data.kind);
}

/** Registers a new company, and returns its symbol and a user who follows it. */
async function createFollowedStock(symbolPrefix) {
  const symbol = generateSymbol(symbolPrefix);
  await server.ingestRecords({ quotes: [{ symbol, last: 100, changePct: 0, asOf: EXPIRED_TIME }] });
  return { symbol, watcher: await createWatcher(server, { tickers: [symbol] }) };
}

describe('editors', () => {
  function createEditorWithDevice() {
    return createWatcher(server, { tickers: [], role: 'editor' });
  }

  test('get one push for a held event, however often it is rescored', async () => {
    const recipient = await createEditorWithDevice();
    await addPressReport(await createHeldEvent());
    expect(await listPushKinds(recipient)).toEqual(['held_event']);
  });

  test('get no push for a held event below importance 3', async () => {
    const recipient = await createEditorWithDevice();
    const event = await createEvent({
      symbol: null,
      title: 'Release regarding the target price of the share',
    });
    expect(event.review.status).toBe('pending');
    expect(event.importance).toBeLessThan(3);
    expect(await listPushKinds(recipient)).toEqual([]);
  });

  test('get no push for a held item that is over 12 hours old', async () => {
    const recipient = await createEditorWithDevice();
    await createHeldEvent({ publishedAt: EXPIRED_TIME });
    expect(await listPushKinds(recipient)).toEqual([]);
  });

  test('do not find that push in their inbox once the event is published', async () => {
    const recipient = await createEditorWithDevice();
    const event = await createHeldEvent();
    await waitForAlerts(server);
    await editText(editor, event, REWRITE);
    expect(await countUnreadAlerts(server.db, recipient.id)).toBe(0);
  });
});

describe('readers', () => {
  test('get no push while an event is held', async () => {
    const { symbol, watcher } = await createFollowedStock('HELD');
    await createEvent({ symbol, title: SUSPENSION_TITLE });
    expect(await listPushKinds(watcher)).toEqual([]);
  });

  test('get a push when an editor publishes an event that was held for over 12 hours', async () => {
    const { symbol, watcher } = await createFollowedStock('HELD');
    await editText(
      editor,
      await createEvent({ symbol, title: SUSPENSION_TITLE, publishedAt: EXPIRED_TIME }),
      REWRITE,
    );
    expect(await listPushKinds(watcher)).toEqual(['event']);
  });

  test('get a push when an editor raises the importance to their threshold', async () => {
    const { symbol, watcher } = await createFollowedStock();
    await mutateEvent(
      editor,
      'setEventImportance',
      await createEvent({ symbol, publishedAt: EXPIRED_TIME }),
      { importance: 4 },
    );
    expect(await listPushKinds(watcher)).toEqual(['event']);
  });

  test('get no second push after an edit', async () => {
    const { symbol, watcher } = await createFollowedStock();
    const { event } = await editText(editor, await createEvent({ symbol, title: SUSPENSION_TITLE }), REWRITE);
    await mutateEvent(editor, 'setEventImportance', event, { importance: 5 });
    expect(await listPushKinds(watcher)).toEqual(['event']);
  });

  test('get no push when an edit rescores an old dividend at a lower price', async () => {
    const { symbol, watcher } = await createFollowedStock();
    const oldEvent = await createEvent({ symbol, publishedAt: EXPIRED_TIME });
    await server.ingestRecords({ quotes: [{ symbol, last: 5, changePct: 0, asOf: '2026-06-17T08:00:00Z' }] });
    await editText(editor, oldEvent, { whyEn: 'The board has proposed a cash dividend.' });
    expect(await listPushKinds(watcher)).toEqual([]);
  });

  test('get no push when an old event is hidden and restored', async () => {
    const { symbol, watcher } = await createFollowedStock();
    const oldEvent = await createEvent({ symbol, title: SUSPENSION_TITLE, publishedAt: EXPIRED_TIME });
    const { event } = await mutateEvent(editor, 'setEventHidden', oldEvent, { isHidden: true });
    await mutateEvent(editor, 'setEventHidden', event, { isHidden: false });
    expect(await listPushKinds(watcher)).toEqual([]);
  });

  test('with rate alerts get a rise that an editor adds, and its correction to a cut', async () => {
    const subscriber = await createWatcher(server, { tickers: [], rateAlerts: true });
    for (const decision of ['raised', 'cut']) {
      await editor.executeQuery(`mutation {
        addRateDecision(input: {
          decision: ${decision}, changeBasisPoints: 100, depositRatePercent: 19, lendingRatePercent: 20, url: "https://cbe.example/1"
        }) { id }
      }`);
      await waitForAlerts(server);
    }
    expect(await listPushKinds(subscriber)).toEqual(['event', 'update']);
  });

  test('get an update when an editor corrects a pushed amount', async () => {
    const { symbol, watcher } = await createFollowedStock();
    const event = await createEvent({ symbol, title: 'Board proposes cash dividend 15 EGP' });
    await waitForAlerts(server);
    await correctFacts(editor, event, { perShare: 1.5 });
    expect(await listPushKinds(watcher)).toEqual(['event', 'update']);
    expect(JSON.stringify(pushSender.listNotifications(watcher)[1])).toContain('1.50');
  });
});

describe("after two companies' suspensions are merged", () => {
  test.each([0, 1])(
    'splitting off source %i gives each old push its own story and importance',
    async (index) => {
      const stocks = [await createFollowedStock(), await createFollowedStock()];
      const target = await createEvent({ symbol: stocks[0].symbol, title: SUSPENSION_TITLE });
      const other = await createEvent({ symbol: stocks[1].symbol, title: SUSPENSION_TITLE });
      const { event: duplicate } = await mutateEvent(editor, 'setEventImportance', other, { importance: 5 });
      await waitForAlerts(server);
      const { event } = await mutateEvent(editor, 'mergeEvent', duplicate, {
        target: getEventVersion(target),
      });
      await mutateEvent(editor, 'splitSource', event, {
        sourceId: event.review.sourceTexts[index].source.id,
      });

      const pushedIds = stocks.map(({ watcher }) => pushSender.listNotifications(watcher)[0].data.eventId);
      expect(await Promise.all(pushedIds.map((id) => fetchReviewEvent(editor, id)))).toMatchObject([
        { companies: [{ symbol: stocks[0].symbol }], importance: 4, review: { status: 'published' } },
        { companies: [{ symbol: stocks[1].symbol }], importance: 5, review: { status: 'published' } },
      ]);
      for (const { watcher } of stocks) expect(await listPushKinds(watcher)).toEqual(['event']);
    },
  );
});

describe('a merge of one company’s events', () => {
  const FILING_TITLES = [SUSPENSION_TITLE, 'Board proposes cash dividend 9.50 EGP'];

  function splitSource(event, title) {
    const { source } = event.review.sourceTexts.find((text) => text.source.title === title);
    return mutateEvent(editor, 'splitSource', event, { sourceId: source.id });
  }

  async function createMergedEvent(symbol, duplicateFields = {}) {
    const target = await createEvent({ symbol, title: FILING_TITLES[0] });
    const duplicate = await createEvent({ symbol, title: FILING_TITLES[1], ...duplicateFields });
    await waitForAlerts(server);
    return (await mutateEvent(editor, 'mergeEvent', duplicate, { target: getEventVersion(target) })).event;
  }

  test('leaves one row in the inbox', async () => {
    const { symbol, watcher } = await createFollowedStock();
    const { id } = await createMergedEvent(symbol);
    await waitForAlerts(server);
    expect((await getInboxPage(server.db, watcher.id, 10)).entries).toMatchObject([{ eventId: id }]);
  });

  test.each(FILING_TITLES)('sends no second push when "%s" is split off', async (title) => {
    const { symbol, watcher } = await createFollowedStock();
    await splitSource(await createMergedEvent(symbol), title);
    expect(await listPushKinds(watcher)).toEqual(['event', 'event']);
  });

  test('sends a push for a split-off source that had none of its own', async () => {
    const { symbol, watcher } = await createFollowedStock();
    await splitSource(await createMergedEvent(symbol, { publishedAt: EXPIRED_TIME }), FILING_TITLES[1]);
    expect(await listPushKinds(watcher)).toEqual(['event', 'event']);
  });
});
