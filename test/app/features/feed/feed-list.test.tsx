import { reportReachability } from '@egx/app/device/connectivity';
import { useEventStore } from '@egx/app/features/event/event-store';
import { FeedList } from '@egx/app/features/feed/feed-list';
import { CardList } from '@egx/app/ui/card-list';
import { ToastHost } from '@egx/app/ui/toast';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createEvent } from '../../support/events';
import { renderInApp } from '../../support/render';

jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useScrollToTop: jest.fn(),
  // An unfocused feed requests no briefing.
  useIsFocused: () => false,
  useNavigation: () => ({ isFocused: () => true }),
}));

const CRITERIA = { minImportance: 2, companyIds: null, ownedCompanyIds: [] };

function createPage(ids, nextCursor = null) {
  return {
    filingsBehindSince: null,
    ads: [],
    feed: { __typename: 'EventPage', events: ids.map((id) => createEvent({ id })), nextCursor },
  };
}

async function renderFeed(firstPage) {
  const handleRequest = jest.fn().mockResolvedValue(firstPage);
  const app = renderInApp(
    <>
      <FeedList criteria={CRITERIA} />
      <ToastHost />
    </>,
    { handleRequest },
  );
  await waitFor(() => expect(getListedIds()).toEqual(firstPage.feed.events.map(({ id }) => id)));
  return { ...app, handleRequest };
}

// Jest computes no layout, so the virtualised list mounts no rows; its input is inspected instead.
function getListedIds() {
  return screen
    .UNSAFE_getByType(CardList)
    .props.items.flatMap((row) => row.events?.map(({ id }) => id) ?? []);
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(CardList), 'endReached');
}

function saveEvents(overridesList) {
  useEventStore.setState({ events: overridesList.map((overrides) => ({ card: createEvent(overrides) })) });
}

async function restoreConnection() {
  await act(async () => reportReachability(false));
  await act(async () => reportReachability(true));
}

beforeEach(() => saveEvents([]));

it('appends the next page at the end of the list', async () => {
  const { handleRequest } = await renderFeed(createPage(['a'], 'cursor-1'));
  handleRequest.mockResolvedValue(createPage(['b']));
  scrollToEnd();
  await waitFor(() => expect(getListedIds()).toEqual(['a', 'b']));
  expect(handleRequest.mock.lastCall[0].variables.after).toBe('cursor-1');
});

it('replaces the pages of the older ranking on pull to refresh', async () => {
  const { handleRequest } = await renderFeed(createPage(['a'], 'cursor-1'));
  handleRequest.mockResolvedValue(createPage(['b']));
  scrollToEnd();
  await waitFor(() => expect(getListedIds()).toHaveLength(2));

  handleRequest.mockResolvedValue(createPage(['c'], 'cursor-2'));
  pullToRefresh();
  await waitFor(() => expect(getListedIds()).toEqual(['c']));
});

it('keeps the list when a refresh fails', async () => {
  const { handleRequest } = await renderFeed(createPage(['a']));
  handleRequest.mockRejectedValue(new Error('Network request failed'));
  pullToRefresh();
  await screen.findByText(/could not be updated/);
  expect(getListedIds()).toEqual(['a']);
});

it('offers a retry when the next page fails', async () => {
  const { handleRequest } = await renderFeed(createPage(['a'], 'cursor-1'));
  handleRequest
    .mockRejectedValueOnce(new Error('Network request failed'))
    .mockResolvedValue(createPage(['b']));
  scrollToEnd();
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(getListedIds()).toEqual(['a', 'b']));
});

it.each([
  ['an update to a listed event', { id: 'a' }],
  ['an event below the minimum importance', { id: 'b', importance: 1 }],
  ['an event older than the loaded pages', { id: 'b', rankedAt: '2026-06-01T06:00:00Z' }],
  ['a repeat of a new event', { id: 'new' }],
])('does not count %s as new', async (_description, overrides) => {
  const { emitSubscriptionData } = await renderFeed(createPage(['a'], 'cursor-1'));
  await act(async () => emitSubscriptionData({ eventPublished: createEvent(overrides) }));
  await act(async () => emitSubscriptionData({ eventPublished: createEvent({ id: 'new' }) }));
  expect(screen.getByRole('button', { name: '1 new event' })).toBeOnTheScreen();
});

it('ranks the saved events while the first request is pending', async () => {
  saveEvents([
    { id: 'routine', importance: 1 },
    { id: 'yesterday', importance: 5, day: '2026-06-17' },
    { id: 'larger' },
    { id: 'smaller', rankedAt: '2026-06-18T08:00:00Z' },
    { id: 'owned', companies: [{ id: 'owned-company', symbol: 'OWND.CA' }] },
    { id: 'important', importance: 4 },
  ]);
  renderInApp(<FeedList criteria={{ ...CRITERIA, ownedCompanyIds: ['owned-company'] }} />, {
    handleRequest: () => new Promise(() => {}),
  });
  await waitFor(() =>
    expect(getListedIds()).toEqual(['important', 'owned', 'larger', 'smaller', 'yesterday']),
  );
});

it('keeps the later pages on reconnecting', async () => {
  const { handleRequest } = await renderFeed(createPage(['a'], 'cursor-1'));
  handleRequest.mockResolvedValue(createPage(['b']));
  scrollToEnd();
  await waitFor(() => expect(getListedIds()).toHaveLength(2));
  await restoreConnection();
  expect(getListedIds()).toEqual(['a', 'b']);
});

it('pages past the saved events after reconnecting', async () => {
  saveEvents([{ id: 'a' }, { id: 'b' }]);
  const { handleRequest } = await renderFeed(createPage(['a'], 'cursor-1'));
  await waitFor(() => expect(getListedIds()).toEqual(['a']));
  await restoreConnection();
  handleRequest.mockResolvedValueOnce(createPage(['b'], 'cursor-2')).mockResolvedValueOnce(createPage(['c']));
  scrollToEnd();
  await waitFor(() => expect(getListedIds()).toEqual(['a', 'b', 'c']));
});

it('says since when filings may be missing', async () => {
  await renderFeed({ ...createPage(['a']), filingsBehindSince: '2026-06-18T06:30:00Z' });
  expect(screen.getByText(/Exchange filings since .*9:30.* may be missing/)).toBeOnTheScreen();
});

it('counts an event that is saved after reconnecting in the pill, without listing it', async () => {
  const { emitSubscriptionData } = await renderFeed(createPage(['a']));
  await restoreConnection();
  await act(async () => {
    emitSubscriptionData({ eventPublished: createEvent({ id: 'new' }) });
    saveEvents([{ id: 'a' }, { id: 'new' }]);
  });
  expect(getListedIds()).toEqual(['a']);
  expect(screen.getByRole('button', { name: '1 new event' })).toBeOnTheScreen();
});
