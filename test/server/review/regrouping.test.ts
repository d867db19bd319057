import { describe, expect, test } from 'vitest';
import { createUser, getErrorCode } from '../../support/accounts';
import {
  ASSEMBLY_TITLE,
  editText,
  fetchListIds,
  fetchPublicEvent,
  generateSymbol,
  getEventVersion,
  mutateEvent,
  reportEvent,
} from '../../support/review';
import { openSocket } from '../../support/socket';
import { startReviewServer } from './setup';

const { server, editor, createEvent, addPressReport } = await startReviewServer();

describe('merging', () => {
  /** Creates a dividend, and a filing of the same company that did not join it. */
  async function createPair() {
    const symbol = generateSymbol();
    const target = await createEvent({ symbol });
    return { target, duplicate: await createEvent({ symbol, title: 'Release regarding a new factory' }) };
  }

  function mergeEvent(duplicate, target) {
    return mutateEvent(editor, 'mergeEvent', duplicate, { target: getEventVersion(target) });
  }

  test('the target gets the sources of both events', async () => {
    const { target, duplicate } = await createPair();
    expect((await mergeEvent(duplicate, target)).event).toMatchObject({ id: target.id, sourceCount: 2 });
  });

  test("the duplicate's link leads to the target", async () => {
    const { target, duplicate } = await createPair();
    await mergeEvent(duplicate, target);
    expect(await fetchPublicEvent(server, duplicate.id)).toMatchObject({ id: target.id });
  });

  test('subscribers are told that the duplicate is withdrawn, as of a hidden event', async () => {
    const { target, duplicate } = await createPair();
    const { messages, sendMessage, subscribe } = await openSocket(server.url);
    subscribe('1', 'subscription { eventWithdrawn }');
    sendMessage({ type: 'ping' });
    await expect.poll(() => messages).toEqual([{ type: 'pong' }]);

    await mutateEvent(editor, 'setEventHidden', (await mergeEvent(duplicate, target)).event, {
      isHidden: true,
    });

    await expect
      .poll(() => messages.slice(1).map(({ payload }) => payload.data.eventWithdrawn))
      .toEqual([duplicate.id, target.id]);
  });

  test.each(['published', 'hidden'])('the duplicate is not in the %s list', async (list) => {
    const { target, duplicate } = await createPair();
    await mergeEvent(duplicate, target);
    expect(await fetchListIds(editor, list)).not.toContain(duplicate.id);
  });

  test("the target's edits win, and the duplicate's fill the gaps", async () => {
    const pair = await createPair();
    const { event: target } = await editText(editor, pair.target, { titleEn: 'Target title' });
    const { event: duplicate } = await editText(editor, pair.duplicate, {
      titleEn: 'Other title',
      summaryEn: 'Other summary',
    });
    const { event } = await mergeEvent(duplicate, target);
    expect(event).toMatchObject({ titleEn: 'Target title', summaryEn: 'Other summary' });
  });

  test('an edit that was written for other facts is flagged after the merge', async () => {
    const pair = await createPair();
    const { event: duplicate } = await editText(editor, pair.duplicate, { titleEn: 'Other title' });
    const { event } = await mergeEvent(duplicate, pair.target);
    expect(event.review.flagReasons).toEqual(['facts_changed']);
  });

  test.each([
    [5, 5],
    [1, 3],
  ])('a duplicate that was set to importance %i leaves the target at %i', async (importance, expected) => {
    const pair = await createPair();
    const { event: duplicate } = await mutateEvent(editor, 'setEventImportance', pair.duplicate, {
      importance,
    });
    expect((await mergeEvent(duplicate, pair.target)).event.importance).toBe(expected);
  });

  test("the target gets the duplicate's open reports", async () => {
    const { target, duplicate } = await createPair();
    await reportEvent(await createUser(server), duplicate.id, { reason: 'wrong' });
    expect((await mergeEvent(duplicate, target)).event.review.openReports).toMatchObject([
      { reason: 'wrong' },
    ]);
  });

  test("the target's history has the merge and the duplicate's actions", async () => {
    const pair = await createPair();
    const { event: duplicate } = await mutateEvent(editor, 'setEventHidden', pair.duplicate, {
      isHidden: true,
    });
    const { event } = await mergeEvent(duplicate, pair.target);
    expect(event.review.history).toMatchObject([{ type: 'merge' }, { type: 'hide' }]);
  });

  test('an edit of the merged event is a conflict', async () => {
    const { target, duplicate } = await createPair();
    await mergeEvent(duplicate, target);
    expect(getErrorCode(await editText(editor, duplicate, { titleEn: 'Late title' }))).toBe(
      'VERSION_CONFLICT',
    );
  });

  test('a merge into an outdated version of the target is a conflict', async () => {
    const { target, duplicate } = await createPair();
    await editText(editor, target, { titleEn: 'Newer title' });
    expect(getErrorCode(await mergeEvent(duplicate, target))).toBe('VERSION_CONFLICT');
  });

  test('an event cannot be merged into itself', async () => {
    const event = await createEvent({ title: ASSEMBLY_TITLE });
    expect(getErrorCode(await mergeEvent(event, event))).toBe('INVALID_INPUT');
  });

  test('an event cannot be merged into a hidden one', async () => {
    const pair = await createPair();
    const { event: target } = await mutateEvent(editor, 'setEventHidden', pair.target, { isHidden: true });
    expect(getErrorCode(await mergeEvent(pair.duplicate, target))).toBe('INVALID_INPUT');
  });
});

describe('splitting', () => {
  function splitSource(event, publisherName) {
    const { source } = event.review.sourceTexts.find((text) => text.source.publisherNameEn === publisherName);
    return mutateEvent(editor, 'splitSource', event, { sourceId: source.id });
  }

  test('the source leaves the event', async () => {
    const { event } = await splitSource(await addPressReport(await createEvent()), 'paper.example');
    expect(event).toMatchObject({
      sourceCount: 1,
      standing: 'official',
      review: { history: [{ type: 'split' }] },
    });
  });

  test('the source stays in its own published event when its publisher edits it', async () => {
    const original = await addPressReport(await createEvent(), { sourceId: 'split-report' });
    await splitSource(original, 'paper.example');
    const event = await addPressReport(original, { sourceId: 'split-report', body: 'An added lead.' });
    expect(event).toMatchObject({
      sourceCount: 1,
      standing: 'reported',
      review: { status: 'published', history: [{ type: 'split' }] },
    });
  });

  test('the only source cannot be split off', async () => {
    expect(getErrorCode(await splitSource(await createEvent(), 'Egyptian Exchange'))).toBe('INVALID_INPUT');
  });

  test("another event's source cannot be split off", async () => {
    const event = await addPressReport(await createEvent());
    const sourceId = (await createEvent()).review.sourceTexts[0].source.id;
    expect(getErrorCode(await mutateEvent(editor, 'splitSource', event, { sourceId }))).toBe('INVALID_INPUT');
  });
});
