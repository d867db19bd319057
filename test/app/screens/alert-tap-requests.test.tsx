import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../support/actions';
import { closeSockets, listRequests, listUrls, serverData, setOnline } from '../support/api';
import { API_URL, renderRoute, restartApp, seedSession, seedWatchlist } from '../support/app';
import { setAppState, tapNotification } from '../support/phone';
import { createStockEvent } from '../support/records';

const event = createStockEvent('COMI', { topic: 'company' });
const PUSH_DATA = { kind: 'event', eventId: event.id };
const TAP_OPERATION_NAMES = ['Event', 'MarkEventAlertsRead'];
const DEFERRED_OPERATION_NAMES = ['Calendar', 'EventManifest', 'Feed', 'RegisterDevice', 'SyncWatchlist'];

const listOperationNames = () => listRequests('*').map(({ operationName }) => operationName);

beforeEach(() => {
  serverData.events = [event];
  seedSession();
});

describe('a tap that starts the app', () => {
  beforeEach(async () => {
    seedWatchlist(['COMI']);
    await tapNotification(PUSH_DATA);
  });

  it('requests only the event, and marks its alert as read', async () => {
    await renderRoute('/');
    await advanceTime(30 * SECOND_MS);
    expect(listOperationNames().sort()).toEqual(TAP_OPERATION_NAMES);
  });

  it('sends the deferred requests when the user leaves the event', async () => {
    await renderRoute('/');
    await pressButton('Back');
    expect(listOperationNames()).toEqual(expect.arrayContaining([...DEFERRED_OPERATION_NAMES, 'Briefing']));
  });

  it('sends the deferred requests within five minutes on the event', async () => {
    await renderRoute('/');
    await advanceTime(5 * MINUTE_MS);
    expect(listOperationNames()).toEqual(expect.arrayContaining(DEFERRED_OPERATION_NAMES));
  });

  it('keeps deferring them after a tap on a second alert', async () => {
    const secondEvent = createStockEvent('JUFO', { topic: 'company' });
    serverData.events.push(secondEvent);
    await renderRoute('/');
    await tapNotification({ kind: 'event', eventId: secondEvent.id });
    await advanceTime(30 * SECOND_MS);
    expect(listOperationNames().sort()).toEqual([...TAP_OPERATION_NAMES, ...TAP_OPERATION_NAMES].sort());
  });

  it('loads the event when the network returns', async () => {
    await setOnline(false);
    await renderRoute('/');
    await setOnline(true);
    expect(await screen.findByRole('heading', { name: event.titleEn })).toBeOnTheScreen();
  });
});

it('a tap that resumes the app requests only the event, and marks its alert as read', async () => {
  seedWatchlist(['COMI']);
  await renderRoute('/');
  await setAppState('background');
  await advanceTime(10 * MINUTE_MS);
  const previousCount = listOperationNames().length;

  await tapNotification(PUSH_DATA);
  await setAppState('active');
  closeSockets();
  await advanceTime(30 * SECOND_MS);
  expect(listOperationNames().slice(previousCount).sort()).toEqual(TAP_OPERATION_NAMES);
});

describe('the request method', () => {
  it('is GET, without the token, for an event', async () => {
    // The first request registers the document.
    await renderRoute(`/event/${event.id}`);
    await restartApp(`/event/${event.id}`);
    const { method, headers } = listRequests('Event').at(-1);
    expect(method).toBe('GET');
    expect(headers).not.toHaveProperty('authorization');
  });

  it("is POST for every request with the user's stocks", async () => {
    seedWatchlist(['COMI'], { isOwned: true });
    await renderRoute('/');
    expect(listRequests('Feed')).toMatchObject([{ variables: { ownedCompanyIds: ['COMI'] } }]);
    expect(listUrls().filter((url) => url.includes('COMI'))).toEqual([]);
  });

  it('is POST for every request of an editor', async () => {
    seedSession({ role: 'editor' });
    await renderRoute(`/event/${event.id}`);
    expect(new Set(listUrls())).toEqual(new Set([`${API_URL}/graphql`]));
  });
});
