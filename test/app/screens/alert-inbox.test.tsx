import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { pressButton, pressElement, queryEventCards, scrollToEnd, withinTopLayer } from '../support/actions';
import { api, interceptOperation, listRequests, serverData, stallRequest } from '../support/api';
import { renderRoute, seedSession } from '../support/app';
import { createCalendarEntry } from '../support/calendar';
import { receivePush, tapNotification } from '../support/phone';
import { createStockEvent } from '../support/records';
import { createErrorBody } from '../support/session';

const event = createStockEvent('COMI', { titleEn: 'Trading in CIB is suspended' });
const PUSH_DATA = { kind: 'event', eventId: event.id };

function createAlert(overrides = {}) {
  return { id: '1', kind: 'event', result: 'sent', event, ...overrides };
}

beforeEach(() => {
  seedSession();
  serverData.events = [event];
});

describe('the inbox', () => {
  it('fills when a push arrives', async () => {
    await renderRoute('/alerts');
    expect(screen.getByRole('heading', { name: 'No alerts yet' })).toBeOnTheScreen();
    serverData.alerts = [createAlert()];
    await receivePush(PUSH_DATA);
    expect(screen.getByRole('button', { name: event.titleEn })).toBeOnTheScreen();
  });

  it.each([
    [{ result: 'no_device' }, /Not sent: alerts were off on your phone/],
    [{ result: 'failed' }, /We could not deliver it to your phone/],
    [{ kind: 'cut_off_reminder' }, /Cut-off reminder/],
  ])('labels an alert with %j', async (overrides, expectedText) => {
    serverData.alerts = [createAlert(overrides)];
    await renderRoute('/alerts');
    expect(queryEventCards()[0]).toHaveTextContent(expectedText);
  });

  it("opens an alert's event", async () => {
    serverData.alerts = [createAlert()];
    await renderRoute('/alerts');
    await pressElement(queryEventCards()[0]);
    expect(screen).toHavePathname(`/event/${event.id}`);
  });

  it('opens the manual calendar entry of a reminder', async () => {
    const calendarEntry = createCalendarEntry();
    serverData.alerts = [createAlert({ kind: 'cut_off_reminder', event: null, calendarEntry })];
    await renderRoute('/alerts');
    await pressButton(calendarEntry.titleEn);
    expect(withinTopLayer().getByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
    expect(withinTopLayer().getByText(calendarEntry.titleEn)).toBeOnTheScreen();
  });

  it('loads the next page at its end', async () => {
    serverData.alerts = range(DEFAULT_PAGE_SIZE + 2).map((index) => createAlert({ id: String(index) }));
    await renderRoute('/alerts');
    await scrollToEnd();
    expect(queryEventCards()).toHaveLength(DEFAULT_PAGE_SIZE + 2);
  });

  it('loads on retry after a failure', async () => {
    serverData.alerts = [createAlert()];
    interceptOperation('Inbox', () => Response.json(createErrorBody('INTERNAL')), Infinity);
    await renderRoute('/alerts');
    interceptOperation('Inbox', (respond) => respond());
    await pressButton('Try again');
    expect(queryEventCards()).toHaveLength(1);
  });
});

it('the feed does not wait for the unread count', async () => {
  interceptOperation('UnreadAlertCount', stallRequest, Infinity);
  await renderRoute('/');
  expect(queryEventCards()).toHaveLength(1);
  expect(listRequests('UnreadAlertCount')).toHaveLength(1);
});

describe('a tap on a notification', () => {
  async function expectEventAboveFeed() {
    expect(screen.getByRole('heading', { name: event.titleEn })).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen).toHavePathname('/');
  }

  it('opens the event above the feed, from another screen', async () => {
    await renderRoute('/settings');
    await pressButton('Alerts for each stock');
    await tapNotification(PUSH_DATA);
    await expectEventAboveFeed();
  });

  it('opens the event above the feed when it starts the app', async () => {
    await tapNotification(PUSH_DATA);
    await renderRoute('/');
    await expectEventAboveFeed();
  });

  it('opens the surviving event of a merged one', async () => {
    api.event.mockReturnValue(event);
    await tapNotification({ kind: 'event', eventId: createStockEvent('COMI').id });
    await renderRoute('/');
    await expectEventAboveFeed();
  });

  it('opens the review screen of a held event', async () => {
    seedSession({ role: 'editor' });
    await tapNotification({ kind: 'held_event', eventId: event.id });
    await renderRoute('/');
    expect(screen).toHavePathname(`/review/event/${event.id}`);
  });

  it('marks only its alert as read', async () => {
    const olderEvent = createStockEvent('JUFO', { titleEn: 'An older event' });
    serverData.alerts = [createAlert({ id: '2' }), createAlert({ id: '1', event: olderEvent })];
    await renderRoute('/');
    expect(screen.getByRole('button', { name: 'Alerts, 2 unread' })).toBeOnTheScreen();
    await tapNotification(PUSH_DATA);
    await pressButton('Back');

    await pressButton('Alerts, 1 unread');
    expect(screen.getByRole('button', { name: 'New' })).toHaveTextContent(/An older event/);
  });
});
