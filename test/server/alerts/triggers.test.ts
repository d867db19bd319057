import { runEventTransaction } from '@egx/server/events/write-lock';
import { storeBatch } from '@egx/server/pipeline/intake';
import { refreshEvents } from '@egx/server/pipeline/pipeline';
import { mergeEvents } from '@egx/server/pipeline/regroup';
import { describe, expect, test } from 'vitest';
import { createWatcher, waitForAlerts } from '../../support/alerts';
import {
  advanceTime,
  applyEdit,
  createCompanyRelease,
  createResults,
  createResumption,
  createSuspension,
  listNotifiedEventIds,
  listResults,
  publishItems,
  sender,
  server,
  setEventStatus,
  setUpAlertServer,
} from './fixtures';

setUpAlertServer();

async function publishResultsPair(standalonePercent, consolidatedPercent) {
  const eventId = await publishItems(
    createResults({ basis: 'standalone', changePercent: standalonePercent }),
  );
  advanceTime({ minutes: 30 });
  await publishItems(createResults({ basis: 'consolidated', changePercent: consolidatedPercent }));
  return eventId;
}

describe('one alert per event', () => {
  test('an edited filing sends no second push', async () => {
    const user = await createWatcher(server);
    const items = createResults();
    const eventId = await publishItems(items);
    await publishItems(items.map((item) => ({ ...item, title: `${item.title} (2026)` })));
    expect(listNotifiedEventIds(user)).toEqual([eventId]);
  });

  test('an event that an editor publishes again sends no second push', async () => {
    const user = await createWatcher(server);
    const eventId = await publishItems(createResults());
    await setEventStatus(eventId, 'pending');
    await applyEdit(() => [eventId]);
    expect(listNotifiedEventIds(user)).toEqual([eventId]);
  });

  test('an edit does not alert a user who followed the stock after the event', async () => {
    const eventId = await publishItems(createResults());
    const user = await createWatcher(server);
    await applyEdit(() => [eventId]);
    expect(await listResults(user)).toEqual([]);
  });

  test('a later rise alerts only the users who newly qualify', async () => {
    const users = [await createWatcher(server, { alertLevel: 'all' }), await createWatcher(server)];
    const eventId = await publishResultsPair(5, 50);
    expect(users.map(listNotifiedEventIds)).toEqual([[eventId], [eventId]]);
  });

  test('a merge that raises the survivor does not alert the recipients of the merged event', async () => {
    const user = await createWatcher(server);
    const survivorId = await publishItems(
      createCompanyRelease({ ar: 'افتتاح فرع جديد', en: 'Opening of a new branch' }),
    );
    const mergedId = await publishItems(createResults());
    const laterUser = await createWatcher(server);
    await applyEdit((transaction) => mergeEvents(transaction, survivorId, mergedId));
    expect([user, laterUser].map(listNotifiedEventIds)).toEqual([[mergedId], [survivorId]]);
  });

  test('a publication that rolls back sends nothing', async () => {
    const eventId = await publishItems(createResults());
    const user = await createWatcher(server);
    await setEventStatus(eventId, 'pending');
    const publication = runEventTransaction(server.db, async (transaction) => {
      await refreshEvents(transaction, server.runtime, [eventId]);
      throw new Error('rollback');
    });
    await expect(publication).rejects.toThrow('rollback');
    await waitForAlerts(server);
    expect(await listResults(user)).toEqual([]);
  });
});

describe('freshness', () => {
  test("a source's first import sends nothing", async () => {
    const user = await createWatcher(server);
    const items = createResults();
    await storeBatch(server.runtime, 'new source', { items, quotes: [] });
    await publishItems(items);
    expect(await listResults(user)).toEqual([]);
  });

  test.each([
    [719, ['sent']],
    [721, []],
  ])('a filing that is %i minutes old logs %j', async (minutes, expected) => {
    const user = await createWatcher(server);
    await publishItems(createResults({ age: { minutes } }));
    expect(await listResults(user)).toEqual(expected);
  });

  test('a fresh item that raises an old event alerts those whom it makes qualify', async () => {
    const users = [await createWatcher(server), await createWatcher(server, { alertLevel: 'all' })];
    const eventId = await publishItems(
      createResults({ basis: 'standalone', changePercent: 5, age: { days: 1 } }),
    );
    await publishItems(createResults());
    expect(users.map(listNotifiedEventIds)).toEqual([[eventId], []]);
  });

  test("an editor's approval counts as the qualifying time", async () => {
    const user = await createWatcher(server);
    const eventId = await publishItems(createResults({ age: { hours: 13 } }));
    await setEventStatus(eventId, 'pending');
    await applyEdit(() => [eventId]);
    expect(listNotifiedEventIds(user)).toEqual([eventId]);
  });

  test('the provider keeps a message for the rest of the 12 hours', async () => {
    await createWatcher(server);
    await publishItems(createResults({ age: { hours: 11 } }));
    expect(sender.batches).toMatchObject([[{ ttlSeconds: 3600 }]]);
  });
});

describe('thread follow-ups', () => {
  test('a resumption reaches only the recipients of the suspension', async () => {
    const users = [await createWatcher(server), await createWatcher(server, { alertThreshold: 5 })];
    const suspensionId = await publishItems(createSuspension());
    advanceTime({ days: 1 });
    const resumptionId = await publishItems(createResumption());
    expect(users.map(listNotifiedEventIds)).toEqual([[suspensionId, resumptionId], []]);
  });

  test('a user who also qualifies for the resumption itself gets it once', async () => {
    const user = await createWatcher(server, { alertLevel: 'all' });
    await publishItems(createSuspension());
    advanceTime({ hours: 1 });
    await publishItems(createResumption());
    expect(sender.listNotifications(user)).toHaveLength(2);
  });

  test('a suspension that arrives after its resumption is not pushed', async () => {
    const user = await createWatcher(server);
    const suspension = createSuspension();
    advanceTime({ hours: 1 });
    await publishItems(createResumption());
    await publishItems(suspension);
    expect(listNotifiedEventIds(user)).toEqual([]);
  });

  test('a user who has since unfollowed the stock gets no follow-up', async () => {
    const user = await createWatcher(server);
    const suspensionId = await publishItems(createSuspension());
    await server.db.deleteFrom('watchItems').execute();
    advanceTime({ hours: 1 });
    await publishItems(createResumption());
    expect(listNotifiedEventIds(user)).toEqual([suspensionId]);
  });

  test('a user who has since muted the stock gets no follow-up', async () => {
    const user = await createWatcher(server);
    const suspensionId = await publishItems(createSuspension());
    await server.db.updateTable('watchItems').set({ alertLevel: 'none' }).execute();
    advanceTime({ hours: 1 });
    await publishItems(createResumption());
    expect(listNotifiedEventIds(user)).toEqual([suspensionId]);
  });

  test('a correction reaches the recipients of the corrected filing', async () => {
    const user = await createWatcher(server);
    const eventId = await publishItems(createResults());
    advanceTime({ hours: 1 });
    const prefixes = { ar: 'استدراك', en: 'Correction' };
    const correctionId = await publishItems(
      createResults({ changePercent: 5 }).map((item) => ({
        ...item,
        title: `${prefixes[item.lang]}: ${item.title}`,
      })),
    );
    expect(listNotifiedEventIds(user)).toEqual([eventId, correctionId]);
  });

  test('a denial reaches the recipients of the event that it answers', async () => {
    const user = await createWatcher(server, { alertLevel: 'all' });
    const eventId = await publishItems(
      createCompanyRelease({
        ar: 'الاستحواذ على 30% من شركة الفنار للتمويل بقيمة 750 مليون جنيه',
        en: 'Acquisition of 30% of Fanar Finance for EGP 750 million',
      }),
    );
    advanceTime({ hours: 1 });
    const denialId = await publishItems(
      createCompanyRelease({
        ar: 'البنك ينفي الاستحواذ على 30% من شركة الفنار للتمويل بقيمة 750 مليون جنيه',
        en: 'The bank denies the acquisition of 30% of Fanar Finance for EGP 750 million',
      }),
    );
    expect(listNotifiedEventIds(user)).toEqual([eventId, denialId]);
  });
});

describe('consolidated results after standalone ones', () => {
  test('a reversal replaces the notification', async () => {
    const user = await createWatcher(server);
    const eventId = await publishResultsPair(117, -9);
    expect(sender.listNotifications(user)).toMatchObject([
      { id: eventId, body: expect.stringContaining('117%'), data: { kind: 'event' } },
      { id: eventId, body: expect.stringContaining('9%'), data: { kind: 'results_reversal' } },
    ]);
  });

  test('the same direction sends nothing more', async () => {
    const user = await createWatcher(server);
    await publishResultsPair(117, 9);
    expect(sender.listNotifications(user)).toHaveLength(1);
  });

  test('a user whom the reversal makes qualify gets one push', async () => {
    const user = await createWatcher(server);
    await publishResultsPair(5, -40);
    expect(sender.listNotifications(user)).toMatchObject([{ data: { kind: 'event' } }]);
  });
});
