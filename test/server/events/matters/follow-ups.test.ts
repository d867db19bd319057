import { reminderQueue } from '@egx/server/alerts/reminders';
import { describe, expect, test } from 'vitest';
import { createWatcher, waitForAlerts } from '../../../support/alerts';
import {
  advanceTime,
  applyEdit,
  createResults,
  publishItems,
  sender,
  server,
  setEventStatus,
  setUpAlertServer,
} from '../../alerts/fixtures';
import {
  createCutOffMove,
  createDividend,
  createDividendCancellation,
  createFiling,
  DIVIDEND_TITLE,
  fetchText,
  queryCalendar,
  queryEvent,
} from './filings';

setUpAlertServer();

const CORRECTION_TITLE = '(COMI.CA) - Correction of the Cash Dividends Announcement';

async function publishInOrder(...filings) {
  const eventIds = [];
  for (const filing of filings) eventIds.push(await publishItems(filing));
  return eventIds;
}

function publishCorrectedDividend() {
  return publishInOrder(createDividend(), createDividend({ perShare: 0.35 }, CORRECTION_TITLE));
}

describe('a cancelled tender offer', () => {
  function publishCancelledOffer() {
    return publishInOrder(
      createFiling(
        '(COMI.CA) - Mandatory Tender Offer',
        'FRA approved the mandatory tender offer for up to 90% of the shares at EGP 48 per share.',
      ),
      createFiling('(COMI.CA) - Cancellation of the Tender Offer'),
    );
  }

  test('says that it is cancelled, and no longer leads', async () => {
    const [offerId, cancellationId] = await publishCancelledOffer();
    expect(await queryEvent(offerId)).toMatchObject({
      state: 'cancelled',
      importance: 2,
      titleEn: expect.stringMatching(/^Now cancelled: Tender offer/),
      hasWithdrawnTerms: true,
      latestEventId: cancellationId,
    });
  });

  test('passes its importance to the cancellation', async () => {
    const [, cancellationId] = await publishCancelledOffer();
    expect(await queryEvent(cancellationId)).toMatchObject({ state: 'current', importance: 5 });
  });
});

describe('a corrected dividend', () => {
  test('shows the present terms on its first event', async () => {
    const [firstId] = await publishCorrectedDividend();
    expect(await queryEvent(firstId)).toMatchObject({
      state: 'revised',
      titleEn: expect.stringMatching(/^Revised: .* pays EGP.0\.35 a share/),
      reportedTitleEn: expect.stringContaining('3.50'),
      stateNoteAr: expect.stringContaining('تعديل نصيب السهم إلى 0.35 جنيه بدلًا من 3.50 جنيه.'),
      facts: { perShare: 0.35 },
      hasWithdrawnTerms: false,
    });
  });

  test('links the correction from the public page of its first event', async () => {
    const [firstId, correctionId] = await publishCorrectedDividend();
    expect(await fetchText(`/event/${firstId}`)).toContain(correctionId);
  });

  test('drops the text that an editor wrote for the old terms', async () => {
    const eventId = await publishItems(createDividend());
    const overrides = JSON.stringify({ text: { titleEn: 'A payout of EGP 3.50' } });
    await server.db.updateTable('events').set({ overrides }).execute();
    await publishItems(createDividend({ perShare: 0.35 }, CORRECTION_TITLE));
    expect((await queryEvent(eventId)).titleEn).toContain('0.35');
  });

  test('has its own terms again when the correction is hidden', async () => {
    const [firstId, correctionId] = await publishCorrectedDividend();
    await setEventStatus(correctionId, 'hidden');
    await applyEdit(() => [correctionId]);
    expect(await queryEvent(firstId)).toMatchObject({ state: 'current', facts: { perShare: 3.5 } });
  });

  test('withdraws its terms when the correction states none', async () => {
    const [firstId] = await publishInOrder(createDividend(), createFiling(CORRECTION_TITLE));
    expect(await queryEvent(firstId)).toMatchObject({
      state: 'revised',
      titleEn: expect.stringMatching(/^Since amended: /),
      hasWithdrawnTerms: true,
    });
  });
});

describe('the calendar', () => {
  test.each(['', ' (Amended)'])('has one cut-off for a coupon that is declared again%s', async (suffix) => {
    await publishInOrder(
      createDividend(),
      createDividend({ cutOffDate: '2026-06-29' }, DIVIDEND_TITLE + suffix),
    );
    expect(await queryCalendar()).toMatchObject([
      { type: 'dividend_cutoff', date: '2026-06-29' },
      { type: 'dividend_payment', date: '2026-07-20' },
    ]);
  });

  test('has one cut-off for a coupon that is declared again in Arabic as amended', async () => {
    const createForm = (suffix, date) =>
      createFiling(
        `(COMI.CA) تعلن عن توزيعات نقدية${suffix}`,
        `قيمة الكوبون : 3.5 جنيه للسهم\nتاريخ نهاية الحق : ${date}`,
      );
    await publishInOrder(createForm('', '22/06/2026'), createForm(' (معدل)', '29/06/2026'));
    expect(await queryCalendar()).toMatchObject([{ date: '2026-06-29' }]);
  });

  test('has one date for an assembly that is called again', async () => {
    const createCall = (date) =>
      createFiling(
        '(COMI.CA) - AGM Invitation',
        `The company invites its shareholders to the AGM on ${date}.`,
      );
    await publishInOrder(createCall('05/07/2026'), createCall('12/07/2026'));
    expect(await queryCalendar()).toMatchObject([{ type: 'agm', date: '2026-07-12' }]);
  });

  test('keeps the payment after the cut-off has passed', async () => {
    await publishItems(createDividend());
    advanceTime({ days: 20 });
    expect(await queryCalendar()).toMatchObject([{ type: 'dividend_payment', date: '2026-07-20' }]);
  });
});

describe('pushes', () => {
  test('a moved cut-off is pushed with its new date', async () => {
    const user = await createWatcher(server, { alertLevel: 'all', lang: 'en' });
    const [firstId] = await publishInOrder(
      createDividend({ cutOffDate: '2026-07-06' }),
      createCutOffMove('2026-06-29', '2026-07-06'),
    );
    expect(sender.listNotifications(user)).toMatchObject([
      { id: firstId },
      { id: firstId, body: expect.stringContaining('Cut-off moved to 29 June') },
    ]);
  });

  test('results that are filed again replace their push', async () => {
    const user = await createWatcher(server, { lang: 'en' });
    const firstId = await publishItems(createResults({ changePercent: 80 }));
    advanceTime({ hours: 1 });
    await publishItems(createResults({ changePercent: -2 }));
    expect(sender.listNotifications(user)).toMatchObject([
      { id: firstId, body: expect.stringContaining('80%') },
      { id: firstId, body: expect.stringMatching(/^Revised: .* 2%/) },
    ]);
  });

  test('results that are edited to a loss replace their push', async () => {
    const user = await createWatcher(server, { lang: 'en' });
    const items = createResults({ changePercent: 80 });
    const eventId = await publishItems(items);
    await publishItems(
      createResults({ changePercent: -130 }).map((item) => ({ ...item, sourceId: items[0].sourceId })),
    );
    expect(sender.listNotifications(user)).toMatchObject([
      { id: eventId },
      { id: eventId, body: expect.stringContaining('loss'), data: { kind: 'update' } },
    ]);
  });

  test('a correction that arrives a day late is still told', async () => {
    const user = await createWatcher(server, { alertLevel: 'all' });
    await publishItems(createDividend());
    const correction = createDividend({ perShare: 0.35 }, CORRECTION_TITLE);
    advanceTime({ days: 1 });
    await publishItems(correction);
    expect(sender.listNotifications(user).at(-1).body).toContain('0.35');
  });

  test.each([
    ['cancelled', createDividendCancellation, 'not going ahead'],
    ['moved', () => createCutOffMove('2026-06-29', '2026-06-18'), 'moved to 29 June'],
  ])('an owner who was reminded is told that the dividend is %s', async (_name, createFollowUp, expected) => {
    const owner = await createWatcher(server, { lang: 'en', cutOffReminders: true });
    await server.db.updateTable('watchItems').set({ isOwned: true }).execute();
    await publishItems(createDividend({ cutOffDate: '2026-06-18' }));
    await reminderQueue.handleJobs(server.runtime, []);
    await waitForAlerts(server);
    await publishItems(createFollowUp());
    const [reminder, ...later] = sender.listNotifications(owner);
    expect(later).toMatchObject([{ id: reminder.id, body: expect.stringContaining(expected) }]);
  });

  test('the push of a denial says what was denied', async () => {
    const user = await createWatcher(server, { alertLevel: 'all', lang: 'en' });
    await publishInOrder(
      createFiling('(COMI.CA) - Acquisition of 30% of Fanar Finance for EGP 750 million'),
      createFiling(
        'Release from (COMI.CA) Concerning a Circulated News',
        'The bank denies the acquisition of 30% of Fanar Finance.',
      ),
    );
    expect(sender.listNotifications(user)[1].body).toMatch(/What was denied: .*acquisition of 30%/);
  });
});

test('a denial in the press takes the place of the report in the default feed', async () => {
  const createArticle = (title, sourceName) => createFiling(title, '', { kind: 'news', sourceName });
  const eventIds = await publishInOrder(
    createArticle('البنك التجاري الدولي يستحوذ على «الفنار للتمويل»', 'first.example'),
    createArticle('البنك التجاري الدولي ينفي الاستحواذ على «الفنار للتمويل»', 'second.example'),
  );
  expect(await Promise.all(eventIds.map(queryEvent))).toMatchObject([
    { state: 'denied', importance: 1 },
    { state: 'current', importance: 2 },
  ]);
});

test('an ended suspension is one line with its reason and both times', async () => {
  const [suspensionId] = await publishInOrder(
    createFiling(
      'Suspension of Trading on (COMI.CA)',
      'EGX decided to suspend trading on the company effective 17/06/2026 at 10:05 AM until the company replies to EGX inquiries.',
    ),
    createFiling(
      'Resume of Trading on (COMI.CA)',
      'EGX decided to resume trading on the company effective 17/06/2026 at 11:20 AM.',
    ),
  );
  expect(await queryEvent(suspensionId)).toMatchObject({
    state: 'ended',
    importance: 2,
    titleEn: expect.stringMatching(
      /was suspended from 10:05.* until 11:20.* on 17 June after an official query$/,
    ),
  });
});

test('a proposal, its approval and its declaration are one thread with their steps', async () => {
  const eventIds = await publishInOrder(
    createFiling('(COMI.CA) - Board proposes cash dividend of EGP 3.50 per share'),
    createFiling('(COMI.CA) - General assembly approves cash dividend of EGP 3.50 per share'),
    createDividend(),
  );
  expect(await queryEvent(eventIds[0])).toMatchObject({
    state: 'current',
    thread: eventIds.map((id) => ({ id })),
    steps: [{ kind: 'proposal' }, { kind: 'assembly' }, { date: '2026-06-22' }, { date: '2026-07-20' }],
  });
});

test('only the latest step of a delisting has the highest importance', async () => {
  const eventIds = await publishInOrder(
    createFiling('(COMI.CA) - The Board of Directors approved the voluntary delisting of the shares'),
    createFiling('(COMI.CA) - The EGM approved the voluntary delisting of the shares'),
  );
  expect(await Promise.all(eventIds.map(queryEvent))).toMatchObject([{ importance: 4 }, { importance: 5 }]);
});
