import { describe, expect, test } from 'vitest';
import { createRateStory } from '../../../dev/sample-market/market-stories';
import { createArticle, OUTLETS } from '../../../dev/sample-market/records';
import { createWatcher, getServerTime } from '../../support/alerts';
import {
  createResults,
  listNotifiedEventIds,
  listResults,
  publishItems,
  sender,
  server,
  setUpAlertServer,
} from './fixtures';

setUpAlertServer();

test.each([
  { alertLevel: 'high', alertThreshold: 4, importance: 4, expectedCount: 1 },
  { alertLevel: 'high', alertThreshold: 4, importance: 3, expectedCount: 0 },
  { alertLevel: 'high', alertThreshold: 5, importance: 4, expectedCount: 0 },
  { alertLevel: 'all', alertThreshold: 5, importance: 3, expectedCount: 1 },
  { alertLevel: 'none', alertThreshold: 4, importance: 4, expectedCount: 0 },
])(
  'level $alertLevel with threshold $alertThreshold gets $expectedCount pushes for importance $importance',
  async ({ importance, expectedCount, ...settings }) => {
    const user = await createWatcher(server, settings);
    await publishItems(createResults({ changePercent: importance === 4 ? 50 : 5 }));
    expect(sender.listNotifications(user)).toHaveLength(expectedCount);
  },
);

test('a watcher of another stock is not alerted', async () => {
  const user = await createWatcher(server, { tickers: ['ETEL'] });
  await publishItems(createResults());
  expect(await listResults(user)).toEqual([]);
});

test('level all does not take a press-only event of importance 3', async () => {
  const user = await createWatcher(server, { alertLevel: 'all' });
  const title = 'أرباح البنك التجاري الدولي ترتفع 50% إلى 15 مليار جنيه في الربع الأول';
  const eventId = await publishItems(
    [OUTLETS.daftar, OUTLETS.jaras, OUTLETS.mizan].map((outlet) =>
      createArticle(getServerTime(server), outlet, title),
    ),
  );
  const { data } = await server.executeQuery(`{ event(id: "${eventId}") { importance } }`);
  expect(data.event.importance).toBe(3);
  expect(await listResults(user)).toEqual([]);
});

describe('a rate decision of importance 5', () => {
  test('reaches only the users who opted in', async () => {
    const optedIn = await createWatcher(server, { tickers: [], rateAlerts: true, alertThreshold: 5 });
    const optedOut = await createWatcher(server);
    const eventId = await publishItems(createRateStory(getServerTime(server).minus({ hours: 1 })));
    expect([optedIn, optedOut].map(listNotifiedEventIds)).toEqual([[eventId], []]);
  });

  test('is sent as a press report when two publishers carry it', async () => {
    const user = await createWatcher(server, { rateAlerts: true });
    const story = createRateStory(getServerTime(server).minus({ hours: 1 }));
    await publishItems(story.filter((item) => item.kind === 'news').slice(0, 2));
    expect(sender.listNotifications(user)).toMatchObject([{ title: 'Unconfirmed report' }]);
  });
});

describe('quiet hours, at 12:00 in Cairo', () => {
  test.each([
    ['11:00', '13:00', 'Africa/Cairo', 'suppressed'],
    ['12:00', '13:00', 'Africa/Cairo', 'suppressed'],
    ['11:00', '12:00', 'Africa/Cairo', 'sent'],
    ['22:00', '07:00', 'Africa/Cairo', 'sent'],
    ['22:00', '07:00', 'America/New_York', 'suppressed'],
    ['20:00', '07:00', 'Pacific/Auckland', 'suppressed'],
  ])('%s to %s in %s logs the alert as %s', async (quietStart, quietEnd, timeZone, expected) => {
    const user = await createWatcher(server, { quietStart, quietEnd, timeZone });
    await publishItems(createResults());
    expect(await listResults(user)).toEqual([expected]);
    expect(sender.listNotifications(user)).toHaveLength(expected === 'sent' ? 1 : 0);
  });
});
