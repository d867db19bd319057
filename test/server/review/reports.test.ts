import { MAX_LISTED_REPORT_COUNT } from '@egx/server/review/reports';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createUser, getErrorCode, PASSWORD } from '../../support/accounts';
import { fetchListIds, fetchReviewEvent, mutateEvent, reportEvent } from '../../support/review';
import { startReviewServer } from './setup';

const { server, editor, createEvent, createHeldEvent } = await startReviewServer();

/** Creates an event with one report for each of `reasons`, each from another user. */
async function createReportedEvent(reasons) {
  const { id } = await createEvent();
  for (const reason of reasons) await reportEvent(await createUser(server), id, { reason });
  return fetchReviewEvent(editor, id);
}

test('advice reports from three users flag the event, which stays published', async () => {
  const event = await createReportedEvent(['advice', 'advice', 'advice']);
  expect(event.review).toMatchObject({ status: 'published', flagReasons: ['advice_reports'] });
  expect(await fetchListIds(editor, 'flagged')).toContain(event.id);
});

test('two advice reports and one of another reason do not flag the event', async () => {
  const event = await createReportedEvent(['advice', 'advice', 'wrong']);
  expect(event.review.flagReasons).toEqual([]);
  expect(await fetchListIds(editor, 'flagged')).not.toContain(event.id);
});

test('three advice reports from one user count as one', async () => {
  const { id } = await createEvent();
  const user = await createUser(server);
  await Promise.all(range(3).map(() => reportEvent(user, id)));
  expect((await fetchReviewEvent(editor, id)).review).toMatchObject({
    flagReasons: [],
    openReports: [{ reason: 'advice' }],
  });
});

test('editors see a single report with its note', async () => {
  const { id } = await createEvent();
  await reportEvent(await createUser(server), id, { reason: 'wrong', note: ' الرقم\u0000 غير صحيح ' });
  expect(await fetchListIds(editor, 'reported')).toContain(id);
  expect((await fetchReviewEvent(editor, id)).review.openReports).toMatchObject([{ note: 'الرقم غير صحيح' }]);
});

test("a user's second report keeps the note of the first", async () => {
  const { id } = await createEvent();
  const user = await createUser(server);
  for (const note of ['The amount is wrong', 'So is the date'])
    await reportEvent(user, id, { reason: 'wrong', note });
  expect((await fetchReviewEvent(editor, id)).review.openReports).toMatchObject([
    { note: 'So is the date' },
    { note: 'The amount is wrong' },
  ]);
});

test('an approval resolves the reports that the editor saw, and no later one', async () => {
  const reported = await createReportedEvent(['advice', 'advice', 'advice']);
  await reportEvent(await createUser(server), reported.id, { reason: 'duplicate' });

  const lastReportId = reported.review.openReports[0].id;
  const { event } = await mutateEvent(editor, 'approveEvent', reported, { lastReportId });

  expect(event.review).toMatchObject({ flagReasons: [], openReports: [{ reason: 'duplicate' }] });
});

test.each([
  [500, undefined],
  [501, 'INVALID_INPUT'],
])('a note of %i characters gets the error %s', async (length, expected) => {
  const { id } = await createEvent();
  const response = await reportEvent(await createUser(server), id, {
    reason: 'other',
    note: 'a'.repeat(length),
  });
  expect(getErrorCode(response)).toBe(expected);
});

test('a held event is not found', async () => {
  const { id } = await createHeldEvent();
  expect(getErrorCode(await reportEvent(await createUser(server), id))).toBe('NOT_FOUND');
});

test('the eleventh report in an hour is refused', async () => {
  const { id } = await createEvent();
  const user = await createUser(server);
  const responses = await Promise.all(range(11).map(() => reportEvent(user, id)));
  expect(responses.map(getErrorCode).filter(Boolean)).toEqual(['RATE_LIMITED']);
});

test("the export has the user's reports", async () => {
  const { id } = await createEvent();
  const user = await createUser(server);
  await reportEvent(user, id, { reason: 'other', note: 'The link is broken' });
  const { data } = await user.executeQuery('{ dataExport }');
  expect(JSON.parse(data.dataExport).reports).toMatchObject([{ eventId: id, note: 'The link is broken' }]);
});

test("deleting an account deletes the user's reports", async () => {
  const { id } = await createEvent();
  const user = await createUser(server);
  await reportEvent(user, id);
  await user.executeQuery(`mutation { deleteAccount(password: "${PASSWORD}") }`);
  expect((await fetchReviewEvent(editor, id)).review.openReports).toEqual([]);
});

test('an event lists a bounded number of its open reports', async () => {
  const { id: eventId } = await createEvent();
  const report = { userId: editor.id, eventId, reason: 'wrong', createdAt: server.runtime.now() };
  await server.db
    .insertInto('reports')
    .values(Array(MAX_LISTED_REPORT_COUNT + 1).fill(report))
    .execute();
  expect((await fetchReviewEvent(editor, eventId)).review.openReports).toHaveLength(MAX_LISTED_REPORT_COUNT);
});
