import { describe, expect, test } from 'vitest';
import { getErrorCode } from '../../support/accounts';
import { ASSEMBLY_TITLE, editText, fetchListIds, fetchPublicEvent, mutateEvent } from '../../support/review';
import { startReviewServer } from './setup';

const EXPLANATION = 'Shareholders would get EGP 0.50 a share.';

const { server, editor, createEvent, createHeldEvent, addPressReport } = await startReviewServer();

describe('text', () => {
  test('rewriting the advice publishes a held event', async () => {
    const { event } = await editText(editor, await createHeldEvent(), { whyEn: EXPLANATION });
    expect(await fetchPublicEvent(server, event.id)).toMatchObject({ whyEn: EXPLANATION });
  });

  test('only the changed fields are overridden', async () => {
    const { event } = await editText(editor, await createEvent(), { whyEn: EXPLANATION });
    expect(event.review.editedFields).toEqual(['whyEn']);
  });

  test('an edit survives rescoring', async () => {
    const { event } = await editText(editor, await createHeldEvent(), { whyEn: EXPLANATION });
    expect(await addPressReport(event)).toMatchObject({
      sourceCount: 2,
      whyEn: EXPLANATION,
      review: { status: 'published', flagReasons: [] },
    });
  });

  test.each([
    ['whyEn', 'Investors should sell.', 'contains_advice'],
    ['titleAr', 'ننصح بشراء السهم', 'contains_advice'],
    ['summaryEn', 'The target price is EGP 90.', 'contains_advice'],
    ['whyEn', 'a'.repeat(401), 'too_long'],
    ['whyAr', ' ', 'required'],
  ])('case %#: an invalid %s is refused', async (field, text, message) => {
    const { errors } = await editText(editor, await createEvent(), { [field]: text });
    expect(errors).toMatchObject([{ message, extensions: { code: 'INVALID_INPUT', field } }]);
  });

  test('an explanation is refused below importance 3', async () => {
    const response = await editText(editor, await createEvent({ title: ASSEMBLY_TITLE }), {
      whyEn: EXPLANATION,
    });
    expect(getErrorCode(response)).toBe('INVALID_INPUT');
  });

  test('an emptied field has no text', async () => {
    const { event } = await editText(editor, await createEvent(), { titleEn: '' });
    expect(event.titleEn).toBeNull();
  });

  test('a reset restores the composed text', async () => {
    const original = await createEvent();
    const { event: edited } = await editText(editor, original, { whyEn: EXPLANATION });
    const { event } = await mutateEvent(editor, 'editEventText', edited, { text: null });
    expect(event.whyEn).toBe(original.whyEn);
  });
});

describe('importance', () => {
  async function setImportance(event, importance) {
    return (await mutateEvent(editor, 'setEventImportance', event, { importance })).event;
  }

  test('it survives rescoring', async () => {
    const event = await setImportance(await createEvent(), 5);
    expect(await addPressReport(event)).toMatchObject({
      sourceCount: 2,
      importance: 5,
      importanceReasons: [{ code: 'editor' }],
    });
  });

  test('it ranks the event in the feed', async () => {
    const { id } = await setImportance(await createEvent(), 4);
    const { data } = await server.executeQuery('{ feed(minImportance: 4) { events { id } } }');
    expect(data.feed.events).toContainEqual({ id });
  });

  test('a rise to 3 adds the explanation', async () => {
    const original = await createEvent({ title: ASSEMBLY_TITLE });
    const event = await setImportance(original, 3);
    expect([original.whyAr, event.whyAr]).toEqual([null, expect.any(String)]);
  });

  test('a fall to 2 removes even an edited explanation', async () => {
    const { event } = await editText(editor, await createEvent(), { whyEn: EXPLANATION });
    expect(await setImportance(event, 2)).toMatchObject({ whyAr: null, whyEn: null });
  });

  test('a reset restores the computed importance', async () => {
    const event = await setImportance(await setImportance(await createEvent(), 5), null);
    expect(event.importance).toBe(3);
  });

  test.each([0, 6])('%i is refused', async (importance) => {
    const response = await mutateEvent(editor, 'setEventImportance', await createEvent(), { importance });
    expect(getErrorCode(response)).toBe('INVALID_INPUT');
  });
});

describe('companies', () => {
  const companyIds = [server.runtime.companies.getDirectory().findBySymbol('FWRY').id];

  test('the title names the corrected company', async () => {
    const { event } = await mutateEvent(editor, 'setEventCompanies', await createEvent(), { companyIds });
    expect(event.titleEn).toContain('Fawry');
  });

  test("the event moves to the corrected company's feed", async () => {
    const { event } = await mutateEvent(editor, 'setEventCompanies', await createEvent(), { companyIds });
    const { data } = await server.executeQuery(
      'query ($companyIds: [ID!]) { feed(companyIds: $companyIds) { events { id } } }',
      { companyIds },
    );
    expect(data.feed.events).toContainEqual({ id: event.id });
  });

  test('a later report does not bring the wrong company back', async () => {
    const original = await createEvent();
    await mutateEvent(editor, 'setEventCompanies', original, { companyIds });
    expect(await addPressReport(original)).toMatchObject({
      sourceCount: 2,
      companies: [{ symbol: 'FWRY.CA' }],
    });
  });

  test('a reset restores the detected companies', async () => {
    const original = await createEvent();
    const { event: edited } = await mutateEvent(editor, 'setEventCompanies', original, { companyIds: [] });
    const { event } = await mutateEvent(editor, 'setEventCompanies', edited, { companyIds: null });
    expect([edited.companies, event.companies]).toEqual([[], original.companies]);
  });

  test('an unknown company is refused', async () => {
    const response = await mutateEvent(editor, 'setEventCompanies', await createEvent(), {
      companyIds: ['NONE'],
    });
    expect(getErrorCode(response)).toBe('INVALID_INPUT');
  });
});

describe('hiding', () => {
  async function setHidden(event, isHidden) {
    return (await mutateEvent(editor, 'setEventHidden', event, { isHidden })).event;
  }

  test('a reader cannot open a hidden event', async () => {
    const event = await setHidden(await createEvent(), true);
    expect(await fetchPublicEvent(server, event.id)).toBeNull();
  });

  test('a hidden event moves from the flagged list to the hidden list', async () => {
    const { id } = await setHidden(await createHeldEvent(), true);
    expect(await fetchListIds(editor, 'flagged')).not.toContain(id);
    expect(await fetchListIds(editor, 'hidden')).toContain(id);
  });

  test('a hidden event stays hidden when a report joins it', async () => {
    const event = await setHidden(await createEvent(), true);
    expect(await addPressReport(event)).toMatchObject({ sourceCount: 2, review: { status: 'hidden' } });
  });

  test('restoring publishes the event again', async () => {
    const event = await setHidden(await setHidden(await createEvent(), true), false);
    expect(await fetchPublicEvent(server, event.id)).toMatchObject({ id: event.id });
  });

  test('restoring does not publish advice', async () => {
    const event = await setHidden(await setHidden(await createHeldEvent(), true), false);
    expect(event.review.status).toBe('pending');
  });
});
