import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createUser, getErrorCode, PASSWORD } from '../../support/accounts';
import { editText, fetchReviewEvent, generateSymbol, mutateEvent } from '../../support/review';
import { NOW, startReviewServer } from './setup';

const { server, editor, createEvent, addPressReport } = await startReviewServer();

describe('versions', () => {
  test('of two concurrent edits of one version, one is refused', async () => {
    const event = await createEvent();
    const otherEditor = await createUser(server, { role: 'editor' });
    const responses = await Promise.all([
      editText(editor, event, { titleEn: 'First title' }),
      editText(otherEditor, event, { titleEn: 'Second title' }),
    ]);
    expect(responses.map(getErrorCode).sort()).toEqual(['VERSION_CONFLICT', undefined]);
  });

  test('an approval is refused when a source has changed the text since it was loaded', async () => {
    const filing = { symbol: generateSymbol(), sourceId: 'edited-filing' };
    const event = await createEvent(filing);
    await createEvent({ ...filing, title: 'Board proposes cash dividend 0.75 EGP' });
    expect(getErrorCode(await mutateEvent(editor, 'approveEvent', event))).toBe('VERSION_CONFLICT');
  });

  test('a report that changes nothing but the source count causes no conflict', async () => {
    const event = await addPressReport(await createEvent());
    const updated = await addPressReport(event, { title: 'Board proposes a cash dividend of 0.50 EGP' });
    expect(updated).toMatchObject({ sourceCount: 3, review: { version: event.review.version } });
  });

  test.each([randomUUID(), 'not-an-id'])('case %#: an unknown id is not found', async (id) => {
    const response = await mutateEvent(editor, 'approveEvent', { id, review: { version: 1 } });
    expect(getErrorCode(response)).toBe('NOT_FOUND');
  });
});

describe('history', () => {
  test('an edit is logged with its editor, time and values', async () => {
    const original = await createEvent();
    const { event } = await editText(editor, original, { titleEn: 'New title' });
    expect(event.review.history).toEqual([
      {
        type: 'edit_text',
        editorEmail: editor.email,
        createdAt: NOW,
        changes: [{ field: 'titleEn', oldValue: original.titleEn, newValue: 'New title' }],
      },
    ]);
  });

  test.each([
    ['approve', 'approveEvent', {}],
    ['reset_text', 'editEventText', { text: null }],
    ['set_importance', 'setEventImportance', { importance: 4 }],
    ['set_companies', 'setEventCompanies', { companyIds: [] }],
    ['hide', 'setEventHidden', { isHidden: true }],
  ])('%s is logged', async (type, mutationName, args) => {
    const { event } = await mutateEvent(editor, mutationName, await createEvent(), args);
    expect(event.review.history).toMatchObject([{ type }]);
  });

  test('a refused edit is not logged', async () => {
    const event = await createEvent();
    await editText(editor, event, { titleEn: 'Buy now' });
    expect((await fetchReviewEvent(editor, event.id)).review.history).toEqual([]);
  });

  test("the export has an editor's actions", async () => {
    const otherEditor = await createUser(server, { role: 'editor' });
    const { event } = await mutateEvent(otherEditor, 'approveEvent', await createEvent());
    const { data } = await otherEditor.executeQuery('{ dataExport }');
    expect(JSON.parse(data.dataExport).editorActions).toMatchObject([{ type: 'approve', eventId: event.id }]);
  });

  test("deleting an editor's account keeps the edit and its log entry, without the editor", async () => {
    const otherEditor = await createUser(server, { role: 'editor' });
    const { event } = await editText(otherEditor, await createEvent(), { titleEn: 'New title' });
    await otherEditor.executeQuery(`mutation { deleteAccount(password: "${PASSWORD}") }`);
    expect(await fetchReviewEvent(editor, event.id)).toMatchObject({
      titleEn: 'New title',
      review: { history: [{ type: 'edit_text', editorEmail: null }] },
    });
  });
});
