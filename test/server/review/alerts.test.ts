import { HOUR_MS } from '@egx/rules/durations';
import { countUnreadAlerts } from '@egx/server/alerts/inbox';
import { describe, expect, test } from 'vitest';
import { createRecordingSender, createWatcher, waitForAlerts } from '../../support/alerts';
import {
  editText,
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
    const event = await createEvent({ title: 'Release regarding the target price of the share' });
    expect(event).toMatchObject({ importance: 2, review: { status: 'pending' } });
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

  test('with rate alerts get a rate change that an editor adds', async () => {
    const subscriber = await createWatcher(server, { tickers: [], rateAlerts: true });
    await editor.executeQuery(`mutation {
      addRateDecision(input: {
        decision: cut, changeBasisPoints: 100, depositRatePercent: 19, lendingRatePercent: 20, url: "https://cbe.example/1"
      }) { id }
    }`);
    expect(await listPushKinds(subscriber)).toEqual(['event']);
  });
});

describe('after a split', () => {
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

  test.each(FILING_TITLES)('readers get no second push for "%s"', async (title) => {
    const { symbol, watcher } = await createFollowedStock();
    await splitSource(await createMergedEvent(symbol), title);
    expect(await listPushKinds(watcher)).toEqual(['event', 'event']);
  });

  test('readers get a push for a source that had none of its own', async () => {
    const { symbol, watcher } = await createFollowedStock();
    await splitSource(await createMergedEvent(symbol, { publishedAt: EXPIRED_TIME }), FILING_TITLES[1]);
    expect(await listPushKinds(watcher)).toEqual(['event', 'event']);
  });
});
