import { FeedList } from '@egx/app/features/feed/feed-list';
import { CardList } from '@egx/app/ui/card-list';
import { ToastHost } from '@egx/app/ui/toast';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createEvent } from '../../support/events';
import { renderInApp } from '../../support/render';

jest.mock('expo-router', () => ({ useScrollToTop: jest.fn() }));

const CRITERIA = { minImportance: 2, companyIds: null, ownedCompanyIds: [] };

function createPage(ids, nextCursor = null) {
  return { feed: { __typename: 'EventPage', events: ids.map((id) => createEvent({ id })), nextCursor } };
}

async function renderFeed(firstPage) {
  const respond = jest.fn().mockResolvedValue(firstPage);
  const app = renderInApp(
    <>
      <FeedList criteria={CRITERIA} />
      <ToastHost />
    </>,
    { respond },
  );
  await waitFor(getListedIds);
  return { ...app, respond };
}

// Jest computes no layout, so the virtualised list mounts no rows; its input is inspected instead.
function getListedIds() {
  return screen.UNSAFE_getByType(CardList).props.items.flatMap((row) => row.event?.id ?? []);
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(CardList), 'endReached');
}

it('appends the next page at the end of the list', async () => {
  const { respond } = await renderFeed(createPage(['a'], 'cursor-1'));
  respond.mockResolvedValue(createPage(['b']));
  scrollToEnd();
  await waitFor(() => expect(getListedIds()).toEqual(['a', 'b']));
  expect(respond.mock.lastCall[0].variables.after).toBe('cursor-1');
});

it('replaces the pages of the older ranking on pull to refresh', async () => {
  const { respond } = await renderFeed(createPage(['a'], 'cursor-1'));
  respond.mockResolvedValue(createPage(['b']));
  scrollToEnd();
  await waitFor(() => expect(getListedIds()).toHaveLength(2));

  respond.mockResolvedValue(createPage(['c'], 'cursor-2'));
  pullToRefresh();
  await waitFor(() => expect(getListedIds()).toEqual(['c']));
});

it('keeps the list when a refresh fails', async () => {
  const { respond } = await renderFeed(createPage(['a']));
  respond.mockRejectedValue(new Error('Network request failed'));
  pullToRefresh();
  await screen.findByText(/could not be updated/);
  expect(getListedIds()).toEqual(['a']);
});

it('offers a retry when the next page fails', async () => {
  const { respond } = await renderFeed(createPage(['a'], 'cursor-1'));
  respond.mockRejectedValueOnce(new Error('Network request failed')).mockResolvedValue(createPage(['b']));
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
